import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Field } from './Field';
import { Column, Row } from './layout';
import { MomentInput } from './MomentInput';

/** A calendar day ("2027-01-06"), or with mode "time" a time of day ("08:00"). Blank is ''. */
export function MomentField({ label, mode = 'date', value, onChange, optional, hint, error }) {
  return (
    <Field label={label} hint={hint} error={error} style={styles.field}>
      <Row nowrap>
        <Column grow>
          <MomentInput
            label={label}
            mode={mode}
            value={value}
            onChange={onChange}
            invalid={Boolean(error)}
          />
        </Column>
        {optional && value ? (
          <Button
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange('')}
          />
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, minWidth: 130 } });
