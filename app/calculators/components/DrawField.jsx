import { NumberField } from '@/components/ui/NumberField';
import { drawEntry, drawField } from '@/src/lib/calculators/forms/draw';
import { useSyringe } from '../syringe-context';

/** A volume, in mL or in the units of the chosen syringe. */
export function DrawField({ field, value, ...props }) {
  const { syringe } = useSyringe();
  const entry = drawEntry(value, syringe);
  const hint = entry.unit === 'units' ? `Units on a ${syringe.scale} syringe` : null;
  return <NumberField field={drawField(field, syringe)} value={entry} hint={hint} {...props} />;
}
