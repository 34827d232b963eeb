import { useMemo } from 'react';
import { useData } from '@/context/data';
import { usualDose } from '@/src/lib/doses/history';
import { describeVial } from '@/src/lib/vials/describe';
import { mixOf } from '@/src/lib/vials/mix';
import { openVials } from '@/src/lib/vials/stock';

/** The open vials, each as {vial, peptide, mix}. Worked out when data changes, never per key. */
export function useSavedVials() {
  const state = useData();
  return useMemo(() => {
    const all = openVials(state).map((vial) => {
      const peptide = state.peptides.get(vial.peptideId);
      return { vial, peptide, mix: mixOf(vial, peptide) };
    });
    const find = (vialId) => all.find(({ vial }) => vial.id === vialId) ?? null;
    const withUsualDose = (vialId) => {
      const saved = find(vialId);
      return saved && { ...saved, usual: usualDose(state, saved.vial.peptideId) };
    };
    return { all, find, withUsualDose };
  }, [state]);
}

/** Whether there is liquid of a known concentration to draw or dilute. */
export const holdsLiquid = (saved) => Boolean(saved?.mix.concentration && saved.mix.left.gt(0));

export const liquidIn = (saved) => (holdsLiquid(saved) ? saved.mix : null);

export const asVialOption = ({ vial, peptide }) => ({
  value: vial.id,
  label: peptide.name,
  detail: describeVial(vial),
});
