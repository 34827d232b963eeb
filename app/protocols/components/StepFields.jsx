import { useFieldArray } from 'react-hook-form';
import { DoseField } from '@/components/draw/DoseField';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { MAX_STEPS, STEP_LENGTH } from '@/src/lib/protocols/form';
import { blankStep } from '@/src/lib/protocols/form-values';
import { PlannedDraw } from './PlannedDraw';

const LENGTHS = Array.from({ length: MAX_STEPS }, (_, index) => ({
  ...STEP_LENGTH,
  label: `Step ${index + 1} length`,
}));

/** The doses that follow a protocol's first. `doses` and `starts` begin with that first one. */
export function StepFields({ form, source, doses, starts }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'laterSteps' });
  const count = fields.length + 1;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Column key={id}>
          <FormField
            as={NumberField}
            form={form}
            name={`laterSteps.${index}.after`}
            field={LENGTHS[index]}
            hint={starts[index]}
          />
          <Divider />
          <FormField
            as={DoseField}
            form={form}
            name={`laterSteps.${index}.dose`}
            label={`Step ${index + 2} dose`}
            mix={source.mix}
            syringe={source.syringe}
          />
          <PlannedDraw dose={doses[index + 1]} source={source} brief />
        </Column>
      ))}
      {fields.length ? (
        <Text variant="caption" tone="muted">
          {`${starts.at(-1) ?? ''} The last step goes on until the protocol ends.`.trim()}
        </Text>
      ) : null}
      <Row>
        {count < MAX_STEPS ? (
          <Button
            title="Add a step"
            icon="add"
            grow
            onPress={() => append(blankStep(form.getValues()))}
          />
        ) : null}
        {fields.length ? (
          <Button title={`Remove step ${count}`} grow onPress={() => remove(fields.length - 1)} />
        ) : null}
      </Row>
    </>
  );
}
