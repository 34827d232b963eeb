import { exact, exactOrNull } from '../numbers/exact';
import { countsAgainst, withoutDose } from '../vials/ledger';
import { concentrationAt, mixOf, sameStrength } from '../vials/mix';
import { stockUnit, withdrawal } from '../draw/amounts';

function vialMix(vial, peptide, draft, edited) {
  const mix = mixOf(edited ? withoutDose(vial, edited) : vial, peptide);
  const known = countsAgainst(vial, draft) ? null : { left: mix.total };
  return { ...mix, concentration: concentrationAt(vial, draft.takenAt), ...known };
}

// With no vial, a dose can still come with the figures of a calculator.
const looseMix = (peptide, draft, edited) => ({
  unit: draft.mixUnit ?? stockUnit((edited?.volumeMl ? edited : draft).unit),
  concentration: exactOrNull(draft.concentration),
  total: null,
  left: null,
  iuPerMg: null,
  deadSpaceMl: null,
  parts: peptide.parts,
});

/** The mix as it was when a log was drawn, whatever has happened to its vial since. */
function asDrawn(mix, log) {
  const amount = withdrawal(log, { ...mix, iuPerMg: log.iuPerMg })?.amount;
  if (!amount || !log.volumeMl) return mix;
  const concentration = amount.div(exact(log.volumeMl));
  const lost = exact(log.deducted ?? amount).sub(amount);
  return { ...mix, concentration, deadSpaceMl: lost.div(concentration) };
}

/** The mix that a draft of a dose is drawn from. `edited` is the saved log that it replaces. */
export function sourceOf({ draft, edited, vial, peptide }) {
  const mix = vial ? vialMix(vial, peptide, draft, edited) : looseMix(peptide, draft, edited);
  const sameSource = edited?.vialId === draft.vialId && edited.peptideId === draft.peptideId;
  const source = sameSource ? asDrawn(mix, edited) : mix;
  return { ...source, iuPerMg: exactOrNull(draft.iuPerMg) ?? source.iuPerMg };
}

export const differsFromCalculated = (vial, { concentration, mixUnit }) =>
  Boolean(vial?.concentration && concentration) &&
  !sameStrength(vial, { unit: mixUnit, concentration });
