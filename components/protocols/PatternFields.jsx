import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { Segmented } from '@/components/ui/Segmented';
import { allDates, SCHEDULE_FIELDS } from '@/src/lib/protocols/schedule-form';
import { weekdayOptions } from '@/src/lib/schedule/patterns';
import { isDay } from '@/src/lib/time/days';
import { writeFullDay } from '@/src/lib/time/write';
import { capitalise } from '@/src/lib/words';

const TYPES = ['daily', 'weekly', 'cycling', 'custom'].map((value) => ({
  value,
  label: capitalise(value),
}));
const CUSTOM = [
  { value: 'interval', label: 'Every N days' },
  { value: 'dates', label: 'On dates' },
];

const Weekdays = ({ value, onChange, error }) => (
  <Field label="Weekdays" error={error}>
    <Chips label="Weekdays" options={weekdayOptions()} value={value} onChange={onChange} multiple />
  </Field>
);

function Dates({ value, onChange, error }) {
  const { added, picked } = value;
  return (
    <>
      <MomentField
        label="Date to add"
        value={picked}
        onChange={(day) => onChange({ added, picked: day })}
        error={error}
      />
      <Button
        title="Add this date"
        disabled={!isDay(picked)}
        onPress={() => onChange({ added: allDates(value), picked: '' })}
      />
      <Row>
        {added.map((date) => (
          <Button
            key={date}
            icon="close"
            title={writeFullDay(date)}
            label={`Remove ${writeFullDay(date)}`}
            onPress={() => onChange({ added: added.filter((other) => other !== date), picked })}
          />
        ))}
      </Row>
    </>
  );
}

/** Which days a protocol falls on. */
export function PatternFields({ form }) {
  const [type, customBy] = form.watch(['scheduleType', 'customBy']);
  const count = (name) => (
    <FormField key={name} as={NumberField} form={form} name={name} field={SCHEDULE_FIELDS[name]} />
  );
  return (
    <>
      <FormField as={Segmented} form={form} name="scheduleType" label="Schedule" options={TYPES} />
      {type === 'weekly' ? <FormField as={Weekdays} form={form} name="weekdays" /> : null}
      {type === 'cycling' ? ['cycleOnDays', 'cycleOffDays'].map(count) : null}
      {type === 'custom' ? (
        <>
          <FormField
            as={Segmented}
            form={form}
            name="customBy"
            label="Custom schedule"
            options={CUSTOM}
          />
          {customBy === 'dates' ? (
            <FormField as={Dates} form={form} name="customDates" />
          ) : (
            count('everyNDays')
          )}
        </>
      ) : null}
    </>
  );
}
