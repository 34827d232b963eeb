import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { possibleMates } from '@/src/lib/protocols/syringe';
import { nameOf } from '@/src/lib/schedule/protocols';
import { tidyTime } from '@/src/lib/time/typed';

const LABEL = 'Share a syringe with';

const Mates = ({ value, onChange, error, options }) => (
  <Field
    label={LABEL}
    error={error}
    hint="When they are due together, they have one card and one Done."
  >
    <Chips label={LABEL} options={options} value={value} onChange={onChange} multiple />
  </Field>
);

/** The other protocols that are due at one of this one's times. It is nothing if there are none. */
export function SyringeMates({ form, state, id }) {
  const [peptideId, typed, sharesWith] = form.watch(['peptideId', 'times', 'sharesWith']);
  const times = typed.map(({ time }) => tidyTime(time));
  const options = possibleMates(state, { id, peptideId, times, sharesWith }).map((mate) => ({
    value: mate.id,
    label: nameOf(state, mate),
  }));
  if (!options.length) return null;
  return (
    <Card>
      <FormField as={Mates} form={form} name="sharesWith" options={options} />
    </Card>
  );
}
