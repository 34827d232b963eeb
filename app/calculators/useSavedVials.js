import { useMemo } from 'react';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { savedVials } from '@/src/lib/calculators/saved-vials';

/** Memoised, so that a key typed into a calculator never reads the inventory. */
export function useSavedVials() {
  const state = useData();
  const now = useNow();
  return useMemo(() => savedVials(state, now), [state, now]);
}
