import { useAct, useStore } from '@/context/data';
import { vialInput } from '@/src/lib/calculators/forms/save';
import { stockedVials } from '@/src/lib/calculators/stocked-vials';
import { thud } from '@/src/services/haptics';
import { addBlendVial } from '@/src/store/actions/blends';
import { addVials, saveOpening } from '@/src/store/actions/vials';
import { useSyringe } from './syringe-context';

function actionFor({ vialId, blend }) {
  if (vialId) return saveOpening;
  return blend ? addBlendVial : addVials;
}

/** Gives a function that saves the sheet's values, and resolves to the stocked vial if it did. */
export function useSaveToVial({ form, ...context }) {
  const act = useAct();
  const store = useStore();
  const { syringe } = useSyringe();

  return async function save(values) {
    const done = context.target ? 'Saved to the vial' : 'Saved as a new vial';
    const input = vialInput(values, { ...context, syringe });
    const { ok, result } = await act(actionFor(input), input, { form, done });
    if (!ok) return null;
    thud();
    return stockedVials(store.getState(), Date.now()).withUsualDose(result.vialId);
  };
}
