import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LABEL_HEIGHT } from '@/constants/tokens';
import { MAX_TIMES } from '@/src/lib/protocols/form';
import { tidyTime, timeMask } from '@/src/lib/time/typed';

function TimeField({ value, onChange, ...props }) {
  return (
    <TextField
      {...props}
      as={MaskInput}
      mask={timeMask}
      inputMode="numeric"
      enterKeyHint="done"
      placeholder="HH:mm"
      maxLength={5}
      value={value}
      onChange={(masked) => onChange(masked)}
      onBlur={() => onChange(tidyTime(value))}
    />
  );
}

export function TimeFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'times' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Row key={id} nowrap style={styles.row}>
          <Column grow>
            <FormField
              as={TimeField}
              form={form}
              name={`times.${index}.time`}
              label={`Time ${index + 1}`}
              hint={index === fields.length - 1 && '24-hour clock: 8 pm is 20:00.'}
            />
          </Column>
          {fields.length > 1 ? (
            <Button
              icon="close"
              label={`Remove time ${index + 1}`}
              kind="quiet"
              style={styles.remove}
              onPress={() => remove(index)}
            />
          ) : null}
        </Row>
      ))}
      {fields.length < MAX_TIMES ? (
        <Button title="Add a time" icon="add" onPress={() => append({ time: '' })} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  remove: { marginTop: FIELD_LABEL_HEIGHT },
});
