import { StyleSheet, useWindowDimensions } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { tick } from '@/src/services/haptics';
import { Button } from './Button';
import { Field } from './Field';
import { Row } from './layout';
import { Text } from './Text';
import { TextBox } from './TextField';

const WHOLE_NUMBER = /^\d{0,4}$/;

/** A small count, stepped or typed. A blank gives null, and only the buttons stop at the limits. */
export function Stepper({ label, value, onChange, min = 1, max = Infinity, error, ref }) {
  const { fontScale } = useWindowDimensions();

  const stepBy = (step) => () => {
    tick();
    onChange(Math.min(max, Math.max(min, (value ?? 0) + step)));
  };

  function type(text) {
    if (WHOLE_NUMBER.test(text)) onChange(text ? Number(text) : null);
  }

  return (
    <Field error={error}>
      <Row>
        <Text variant="strong" grow>
          {label}
        </Text>
        <Row nowrap>
          <Button
            round
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            disabled={value <= min}
            onPress={stepBy(-1)}
          />
          <TextBox
            ref={ref}
            label={label}
            value={String(value ?? '')}
            onChangeText={type}
            invalid={Boolean(error)}
            inputMode="numeric"
            selectTextOnFocus
            style={[styles.count, { width: (TOUCH_TARGET + space.sm) * fontScale }]}
          />
          <Button
            round
            icon="add"
            label={`Increase ${label.toLowerCase()}`}
            disabled={value >= max}
            onPress={stepBy(1)}
          />
        </Row>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xs, textAlign: 'center', fontWeight: '600' },
});
