import { AmountField } from '@/components/AmountField';
import { FIELDS } from '@/src/lib/numbers/fields';

export function VialAmountField({ form, change, ...props }) {
  return (
    <AmountField
      field={FIELDS.vialAmount}
      usualUnit="mg"
      value={form.vialAmount}
      onChange={(vialAmount) => change({ vialAmount })}
      {...props}
    />
  );
}

/** Always restated: labels give mg/mL, and the field starts in mcg/mL. */
export function ConcentrationField({ form, change, field = FIELDS.concentration }) {
  return (
    <AmountField
      field={field}
      value={form.concentration}
      onChange={(concentration) => change({ concentration })}
    />
  );
}
