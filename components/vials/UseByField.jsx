import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { FIELDS } from '@/src/lib/numbers/fields';
import { writeFullDay } from '@/src/lib/time/write';
import { earlierDay } from '@/src/lib/vials/stock';
import { readUseBy } from '@/src/lib/vials/use-by';

const WAYS = [
  { value: 'days', label: 'Number of days' },
  { value: 'date', label: 'Date' },
];

function hintFor(day, printedExpiry) {
  const expiry = earlierDay(day, printedExpiry);
  if (!day) return 'Optional. Labels run from immediate use to weeks, so the app proposes none.';
  return `Use by ${writeFullDay(expiry)}${expiry === day ? '' : ', the printed expiry'}.`;
}

/** The label's use-by after mixing. Start `value` with entryOfUseBy; read it with readUseBy. */
export function UseByField({ value, onChange, mixedOn, printedExpiry }) {
  const { day, error } = readUseBy(value, mixedOn);
  const shared = { optional: true, hint: hintFor(day, printedExpiry) };
  return (
    <Column gap="sm">
      <Field label="Use-by on the label">
        <Segmented
          label="Use-by given as"
          options={WAYS}
          value={value.given}
          onChange={(given) => onChange({ ...value, given })}
        />
      </Field>
      {value.given === 'days' ? (
        <NumberField
          {...shared}
          field={FIELDS.useWithin}
          value={value.days}
          onChange={(days) => onChange({ ...value, days })}
        />
      ) : (
        <MomentField
          {...shared}
          label="Use-by date"
          value={value.day}
          error={error}
          onChange={(picked) => onChange({ ...value, day: picked })}
        />
      )}
    </Column>
  );
}
