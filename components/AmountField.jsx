import { useState } from 'react';
import { NumberField } from '@/components/ui/NumberField';
import { inBothUnits } from '@/src/lib/draw/wording';
import { readNumber } from '@/src/lib/numbers/read';

/** A number field that restates mcg as mg and mg as mcg; given a `usualUnit`, once it has left it. */
export function AmountField({ usualUnit, hint, ...props }) {
  const reading = readNumber(props.value, props.field);
  const [restates, setRestates] = useState(false);
  if (!restates && reading.unit !== usualUnit) setRestates(true);
  return <NumberField hint={(restates && inBothUnits(reading)) || hint} {...props} />;
}
