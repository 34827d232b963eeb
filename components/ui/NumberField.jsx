import { memo, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/useStableCallback';
import { readNumber, withUnit } from '@/src/lib/numbers/read';
import { Button } from './Button';
import { Field, FieldError } from './Field';
import { Row } from './layout';
import { Segmented } from './Segmented';
import { Text } from './Text';
import { TextBox } from './TextField';

const DIGIT_WIDTH = 10.5;
const LEAST_DIGITS = 5;
const BOX_EDGES = 2 * (space.sm + 1);
// The margins, the label and the units, which share a screen's width with an inline box.
const BESIDE_INLINE_BOX = 304;
const TYPING_PAUSE_MS = 700;
// "0." is on its way to "0.5", so its error waits for a pause in the typing.
const UNFINISHED = /^\s*0?[.,]?0*$/;

// The units are most of a field's cost to render, and a key seldom changes them.
const UnitChoice = memo(Segmented);

function useSettled(text) {
  const [settledText, setSettledText] = useState(text);
  const unfinished = text !== '' && UNFINISHED.test(text);
  useEffect(() => {
    if (!unfinished) return undefined;
    const timer = setTimeout(setSettledText, TYPING_PAUSE_MS, text);
    return () => {
      clearTimeout(timer);
      setSettledText(null);
    };
  }, [text, unfinished]);
  return !unfinished || settledText === text;
}

/**
 * The one number input. `field` says what it accepts (see readNumber) and `value` is {text, unit}.
 * It shows its own reading's error; an emptied field is an error unless `optional`. `error` adds a
 * message from outside, `inline` puts the label beside the box, and `accessory` follows the unit.
 */
export function NumberField(props) {
  const { field, value, onChange, optional, inline, hint, accessory, error, ref } = props;
  const { label = field.label } = props;
  const { width, fontScale } = useWindowDimensions();
  const [lastTyped, setLastTyped] = useState(null);
  const settled = useSettled(value.text);

  const reading = readNumber(value, field);
  // A field that the app cleared counts as untouched.
  const quiet = reading.status === 'empty' ? optional || lastTyped !== value.text : !settled;
  const message = (!quiet && reading.message) || error;
  // A hidden digit would read as another number, so the label and the units make way for it.
  const boxWidth = BOX_EDGES + Math.max(value.text.length, LEAST_DIGITS) * DIGIT_WIDTH * fontScale;
  const labelBeside =
    inline && boxWidth + BESIDE_INLINE_BOX * fontScale <= Math.min(width, COLUMN_WIDTH);
  const { units = [] } = field;

  const chooseUnit = useStableCallback((unit) => onChange(withUnit(value, unit, field)));

  function type(text) {
    setLastTyped(text);
    onChange({ text, unit: readNumber({ ...value, text }, field).unit });
  }

  return (
    <Field label={labelBeside ? null : label} hint={message ? null : hint}>
      <Row nowrap={labelBeside}>
        {labelBeside ? <Text style={styles.label}>{label}</Text> : null}
        <TextBox
          ref={ref}
          label={label}
          value={value.text}
          onChangeText={type}
          invalid={Boolean(message)}
          inputMode={field.whole ? 'numeric' : 'decimal'}
          enterKeyHint="done"
          autoComplete="off"
          autoCorrect={false}
          style={[styles.box, { width: boxWidth }]}
        />
        {units.length > 1 ? (
          <UnitChoice
            label={`Unit of ${label.toLowerCase()}`}
            options={units}
            value={reading.unit}
            onChange={chooseUnit}
            snug
          />
        ) : null}
        {units.length === 1 || (!units.length && (inline || accessory)) ? (
          <Row spread nowrap style={(inline || units.length > 0) && styles.unit}>
            {units.length ? <Text tone="muted">{units[0]}</Text> : null}
            {accessory}
          </Row>
        ) : null}
      </Row>
      <FieldError message={message} />
      {reading.choices ? (
        <Row>
          {reading.choices.map((choice) => (
            <Button key={choice} title={choice} grow onPress={() => type(choice)} />
          ))}
        </Row>
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  label: { width: 88 },
  box: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingHorizontal: space.sm },
  unit: { minWidth: 134 },
});
