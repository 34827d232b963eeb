import { usualDose } from '../schedule/usual-dose';
import { sealedGroups } from '../vials/groups';
import { mixOf } from '../vials/mix';
import { vialOption } from '../vials/names';
import { isExpired, openVials } from '../vials/stock';

function stockedVial(state, vial, now) {
  const peptide = state.peptides.get(vial.peptideId);
  const { value, label, detail } = vialOption(state, vial, now);
  return {
    vial,
    peptide,
    mix: mixOf(vial, peptide),
    hasExpired: isExpired(vial, now),
    option: { value, label: peptide.name, detail: `${label}\n${detail}` },
  };
}

/** The open vials, each as {vial, peptide, mix, hasExpired, option}. */
export function stockedVials(state, now) {
  const all = openVials(state).map((vial) => stockedVial(state, vial, now));
  const find = (vialId) => all.find(({ vial }) => vial.id === vialId) ?? null;
  const withUsualDose = (vialId) => {
    const stocked = find(vialId);
    return stocked && { ...stocked, usual: usualDose(state, stocked.vial.peptideId) };
  };
  return { all, find, withUsualDose };
}

/** Whether there is liquid of a known concentration to draw. */
export const holdsLiquid = (stocked) =>
  Boolean(stocked?.mix.concentration && stocked.mix.left.gt(0));

export const canTopUp = (stocked) => holdsLiquid(stocked) && stocked.vial.state === 'in_use';

export const liquidIn = (stocked) => (holdsLiquid(stocked) ? stocked.mix : null);

/** These vials as a picker's options, in which one stands for each group of like sealed vials. */
export function vialOptions(stocked, chosenId) {
  const spares = sealedGroups(stocked.map(({ vial }) => vial)).flatMap((group) => {
    const shown = group.find(({ id }) => id === chosenId) ?? group[0];
    return group.filter((vial) => vial !== shown);
  });
  return stocked.filter(({ vial }) => !spares.includes(vial)).map(({ option }) => option);
}
