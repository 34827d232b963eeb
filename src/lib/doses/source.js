import { crossesIu, stockUnit, withdrawal } from '../draw/amounts';
import { injectionOf, splitByVial, totalVolumeOf } from '../history/injections';
import { exact, exactOrNull, roundToSignificant, sum, ZERO } from '../numbers/exact';
import { dayOf } from '../time/days';
import { wasStartedAfter } from '../vials/default-vial';
import { mixForDose } from '../vials/mix';

// The split of a dose between two vials can be rounded, which shows only far beyond these digits.
const DEAD_SPACE_DIGITS = 6;

// With no vial, a dose can still come with the `figures` of a calculator.
const looseMix = (peptide, { unit, figures }, drawn) => ({
  unit: figures?.mixUnit ?? stockUnit(drawn?.volumeMl ? drawn.unit : unit),
  concentration: exactOrNull(figures?.concentration),
  statedUnit: figures?.statedUnit ?? null,
  total: null,
  left: null,
  iuPerMg: null,
  deadSpaceMl: null,
  parts: peptide.parts,
});

/** The mix as it was for the part of a saved `log` that was `drawn` from it, whatever came after. */
function asDrawn(state, mix, log, drawn) {
  const then = { ...mix, iuPerMg: exactOrNull(drawn.iuPerMg) };
  const amount = withdrawal(drawn, then)?.amount;
  // A dose that was never deducted must not start to be because its vial has learnt its IU per mg.
  if (!amount) return drawn.deducted ? mix : then;
  if (!drawn.volumeMl) return { ...mix, iuPerMg: then.iuPerMg ?? mix.iuPerMg };
  const syringeMl = sum(injectionOf(state, log).map((each) => totalVolumeOf(each) ?? ZERO));
  // Its draw bore a share of the syringe's dead space, by volume.
  const lostShare = exact(drawn.deducted ?? amount)
    .div(amount)
    .sub(1);
  const deadSpaceMl = lostShare.mul(syringeMl);
  return {
    ...mix,
    iuPerMg: then.iuPerMg ?? mix.iuPerMg,
    concentration: amount.div(exact(drawn.volumeMl)),
    deadSpaceMl: log.secondAmount
      ? roundToSignificant(deadSpaceMl, DEAD_SPACE_DIGITS)
      : deadSpaceMl,
  };
}

/**
 * The mix that a dose draws from a vial, or from none. An IU per mg typed with the dose fills a
 * gap, or mends the value that it was saved with; otherwise the vial's own stands.
 */
export function sourceOf({ state, draft, edited, peptide, now }, vial) {
  const drawn =
    edited?.peptideId === draft.peptideId &&
    splitByVial(edited).find(({ vialId }) => vialId === (vial?.id ?? null));
  const typed = exactOrNull(draft.iuPerMg);
  const mix = vial
    ? mixForDose(state, vial, { id: draft.id, takenAt: draft.takenAt, edited }, now)
    : looseMix(peptide, draft, drawn);
  if (!drawn) return { ...mix, iuPerMg: mix.iuPerMg ?? typed };
  const source = asDrawn(state, mix, edited, drawn);
  return { ...source, iuPerMg: typed ?? source.iuPerMg };
}

/** Whether a calculator's figures are for another mix, or another size of vial, than this one. */
export function differsFromFigures(vial, figures) {
  if (!vial?.concentration || !figures?.concentration) return false;
  const differs = (name) => figures[name] && !exact(figures[name]).equals(exact(vial[name]));
  return vial.unit !== figures.mixUnit || differs('concentration') || differs('total');
}

/** A vial of a reviewed dose that was started after its day, unless it was saved that way. */
export function vialStartedLater({ draft, edited, vial, secondVial, now }) {
  const isSameDay = edited && dayOf(edited.takenAt) === dayOf(draft.takenAt);
  const settledIds = isSameDay ? [edited.vialId, edited.secondVialId] : [];
  return [vial, secondVial].find(
    (each) => each && !settledIds.includes(each.id) && wasStartedAfter(each, draft.takenAt, now),
  );
}

/** Whether a dose needs an IU per mg that only the user can give, or was saved with one. */
export const takesIuPerMg = ({ draft, edited, vial, mix }) =>
  crossesIu(draft.unit, mix.unit) && (!vial?.iuPerMg || edited?.vialId === vial.id);

/** The params that open the start form for a dose's sealed vial, with any mix from a calculator. */
export function startParams({ draft: { figures, takenAt }, now }, sealed) {
  const { sealedVialId, diluentMl, concentration, statedUnit, syringeId, deadSpaceMl } =
    figures ?? {};
  return {
    vialId: sealedVialId ?? sealed.id,
    ...(figures && { diluentMl, syringeId, deadSpaceMl }),
    ...(statedUnit && { concentration, statedUnit }),
    ...(dayOf(takenAt) < dayOf(now) && { mixedOn: dayOf(takenAt) }),
  };
}
