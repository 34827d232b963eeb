import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { OpenRow } from '@/components/ui/OpenRow';
import { describeWhen } from '@/src/lib/doses/form/describe';
import { whenOf } from '@/src/lib/doses/form/values';

/** The date and time of a dose, which keep up with the clock until the user sets them. */
export function WhenRow({ form, review, now }) {
  const { field, fieldState } = useController({ control: form.control, name: 'when' });
  const { error } = fieldState;
  const when = field.value ?? whenOf(now);
  return (
    <OpenRow
      icon="time-outline"
      title="When"
      detail={describeWhen(field.value, review, now)}
      forceOpen={Boolean(error)}
    >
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
    </OpenRow>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 130 } });
