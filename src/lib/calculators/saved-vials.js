import { usualDose } from '../schedule/usual-dose';
import { describeVial } from '../vials/describe';
import { mixOf } from '../vials/mix';
import { isExpired, openVials } from '../vials/stock';
import { factLine } from '../words';

/** The open vials, each as {vial, peptide, mix, hasExpired}. */
export function savedVials(state, now) {
  const all = openVials(state).map((vial) => {
    const peptide = state.peptides.get(vial.peptideId);
    return { vial, peptide, mix: mixOf(vial, peptide), hasExpired: isExpired(vial, now) };
  });
  const find = (vialId) => all.find(({ vial }) => vial.id === vialId) ?? null;
  const withUsualDose = (vialId) => {
    const saved = find(vialId);
    return saved && { ...saved, usual: usualDose(state, saved.vial.peptideId) };
  };
  return { all, find, withUsualDose };
}

/** Whether there is liquid of a known concentration to draw or dilute. */
export const holdsLiquid = (saved) => Boolean(saved?.mix.concentration && saved.mix.left.gt(0));

export const liquidIn = (saved) => (holdsLiquid(saved) ? saved.mix : null);

export const asVialOption = ({ vial, peptide, hasExpired }) => ({
  value: vial.id,
  label: peptide.name,
  detail: factLine(hasExpired && 'Expired', describeVial(vial)),
});
