import { createContext, useContext, useMemo, useState } from 'react';
import { useAct, useData } from '@/context/data';
import { syringeById } from '@/src/lib/draw/syringes';
import { rememberSyringe } from '@/src/store/actions/settings';

export const SyringeContext = createContext(null);

export const useSyringe = () => useContext(SyringeContext);

/** The user's own choice is remembered. A vial's syringe is only shown, while the screen is open. */
export function useSyringeChoice() {
  const act = useAct();
  const rememberedId = useData((state) => state.settings.syringeId);
  const [shownId, showSyringe] = useState(null);
  return useMemo(
    () => ({
      syringe: syringeById(shownId ?? rememberedId),
      showSyringe,
      chooseSyringe(syringeId, vialId) {
        showSyringe(syringeId);
        act(rememberSyringe, { syringeId, vialId });
      },
    }),
    [act, rememberedId, shownId],
  );
}
