import { useMemo } from 'react';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { stockedVials } from '@/src/lib/calculators/stocked-vials';

/** Memoised, so that a key typed into a calculator never reads the inventory. */
export function useStockedVials() {
  const state = useData();
  const now = useNow();
  return useMemo(() => stockedVials(state, now), [state, now]);
}
