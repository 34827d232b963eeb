import { NumberField } from '@/components/ui/NumberField';
import { inBothUnits } from '@/src/lib/calculators/facts';
import { readNumber } from '@/src/lib/numbers/read';

/** A number field that restates mcg as mg and mg as mcg, unless it is in its `usualUnit`. */
export function AmountField({ usualUnit, hint, ...props }) {
  const reading = readNumber(props.value, props.field);
  const restated = reading.unit === usualUnit ? null : inBothUnits(reading);
  return <NumberField hint={restated ?? hint} {...props} />;
}
