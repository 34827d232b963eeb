import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { SCORES } from '@/src/lib/wellness/fields';

/** A score from 1 to 5. Choosing it again clears it. */
export function RatingField({ label, value, onChange }) {
  return (
    <Field label={label}>
      <Chips
        fill
        label={label}
        options={SCORES}
        value={value}
        onChange={(score) => onChange(score === value ? null : score)}
      />
    </Field>
  );
}
