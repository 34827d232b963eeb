import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { FIELD_LABEL_HEIGHT } from '@/constants/tokens';
import { MAX_TIMES } from '@/src/lib/protocols/schedule-form';
import { habits } from '@/src/lib/time/habits';
import { rewriteTime, timeMask } from '@/src/lib/time/typed';

const LONGEST_TYPED_TIME = 12;

function TimeField({ value, onChange, ...props }) {
  const { uses24Hours } = habits();
  return (
    <TextField
      {...props}
      as={MaskInput}
      mask={timeMask}
      // A number pad has no way to type "pm".
      inputMode={uses24Hours ? 'numeric' : 'text'}
      autoCorrect={false}
      enterKeyHint="done"
      placeholder={uses24Hours ? 'HH:mm' : '8:00 PM'}
      maxLength={LONGEST_TYPED_TIME}
      value={value}
      onChange={(masked) => onChange(masked)}
      onBlur={() => onChange(rewriteTime(value))}
    />
  );
}

export function TimeFields({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'times' });
  const hint = habits().uses24Hours ? '24-hour clock: 8 pm is 20:00.' : 'With AM or PM.';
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
              hint={index === fields.length - 1 && hint}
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
