import { describeVial, vialStatus, writeVialDates } from '../vials/describe';
import { vialsInUse } from '../vials/stock';
import { factLine } from '../words';
import { lastDose } from './history';

/** The vials a dose can come from: those in use, the last one drawn from, and the one chosen. */
export function vialChoices(state, { peptideId, vialId }, now) {
  const inUse = vialsInUse(state, peptideId);
  const others = [vialId, lastDose(state, peptideId)?.vialId].map((id) => state.vials.get(id));
  const vials = [...new Set([...inUse, ...others])].filter(Boolean);
  return [
    ...vials.map((vial) => ({
      value: vial.id,
      label: describeVial(vial),
      detail: factLine(vialStatus(vial, now).text, writeVialDates(vial, now)),
    })),
    { value: null, label: 'No vial' },
  ];
}
