import { useAct, useStore } from '@/context/data';
import { useToast } from '@/context/toast';
import { handOverToVial } from '@/src/lib/calculators/handover';
import { savedVials } from '@/src/lib/calculators/saved-vials';
import { valueIn } from '@/src/lib/draw/amounts';
import { savedUseBy } from '@/src/lib/vials/use-by';
import { thud } from '@/src/services/haptics';
import { addBlendVial } from '@/src/store/actions/blends';
import { addVials, saveMix } from '@/src/store/actions/vials';
import { useSyringe } from './syringe-context';

/** Gives a function that saves the answer's mix, and resolves to the saved vial if it did. */
export function useSaveMix({ answer, saved, target, asks, today }) {
  const act = useAct();
  const store = useStore();
  const toast = useToast();
  const { syringe } = useSyringe();
  const { unit, total, parts } = answer.mix;

  function commit(values) {
    const filledFromIt = saved?.vial.id === target?.vial.id;
    const mix = {
      ...handOverToVial(answer, syringe, target, filledFromIt),
      ...(asks.useBy && savedUseBy(values.useBy, today)),
    };
    if (target) return act(saveMix, { vialId: target.vial.id, unit, total, mix });
    const vial = { unit, total: total ?? valueIn(values.total, unit), mix };
    return asks.blendName
      ? act(addBlendVial, { ...vial, name: values.blendName, parts })
      : act(addVials, { ...vial, peptideId: values.peptideId });
  }

  return async function save(values) {
    const { ok, result } = await commit(values);
    if (!ok) return null;
    thud();
    toast({ text: target ? 'Saved to the vial' : 'Saved as a new vial' });
    return savedVials(store.getState(), Date.now()).withUsualDose(result.vialId);
  };
}
