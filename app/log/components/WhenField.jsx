import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { whenOf } from '@/src/lib/doses/form';

/** The date and time of a dose, which keep up with the clock until the user sets them. */
export function WhenField({ form, now }) {
  const { field, fieldState } = useController({ control: form.control, name: 'when' });
  const { error } = fieldState;
  const when = field.value ?? whenOf(now);
  return (
    <Column gap="xs">
      <Row>
        <MomentField
          label="Date"
          style={styles.half}
          value={when.day}
          onChange={(day) => field.onChange({ ...when, day })}
        />
        <MomentField
          label="Time"
          style={styles.half}
          mode="time"
          value={when.time}
          onChange={(time) => field.onChange({ ...when, time })}
        />
      </Row>
      <FieldError message={(error?.day ?? error?.time ?? error)?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });
