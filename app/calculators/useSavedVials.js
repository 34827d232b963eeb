import { useMemo } from 'react';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { usualDose } from '@/src/lib/doses/history';
import { describeVial } from '@/src/lib/vials/describe';
import { mixOf } from '@/src/lib/vials/mix';
import { isExpired, openVials } from '@/src/lib/vials/stock';
import { factLine } from '@/src/lib/words';

/** The open vials, each as {vial, peptide, mix, hasExpired}. Never worked out per key. */
export function useSavedVials() {
  const state = useData();
  const now = useNow();
  return useMemo(() => {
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
  }, [state, now]);
}

/** Whether there is liquid of a known concentration to draw or dilute. */
export const holdsLiquid = (saved) => Boolean(saved?.mix.concentration && saved.mix.left.gt(0));

export const liquidIn = (saved) => (holdsLiquid(saved) ? saved.mix : null);

export const asVialOption = ({ vial, peptide, hasExpired }) => ({
  value: vial.id,
  label: peptide.name,
  detail: factLine(hasExpired && 'Expired', describeVial(vial)),
});
