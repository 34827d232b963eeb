import { memo, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { useStableCallback } from '@/hooks/useStableCallback';
import { noteTyping, useTypingPause } from '@/hooks/useTypingPause';
import { readNumber, withUnit } from '@/src/lib/numbers/read';
import { Button } from './Button';
import { Field, FieldError } from './Field';
import { Row } from './layout';
import { Segmented } from './Segmented';
import { Text } from './Text';
import { TextBox } from './TextField';

const BOX_FONT_SIZE = 17;
const DIGIT_WIDTH = 10.5;
const LEAST_DIGITS = 5;
const BOX_EDGES = 2 * (space.sm + 1);
// The margins, the label and the units, which share a screen's width with an inline box.
const BESIDE_INLINE_BOX = 304;
// "0." is on its way to "0.5", and "2 m" to "2 mg", so their errors wait for a pause in the typing.
const UNFINISHED = /^\s*0?[.,]?0*$|[a-z/]$/i;

// The units are most of a field's cost to render, and a key seldom changes them.
const StillSegmented = memo(Segmented);

/**
 * The state of one number input, for NumberBox, UnitChoice and NumberProblem. It takes NumberField's
 * props; a `reading` stands in for readNumber's where the field has more rules.
 */
export function useNumberEntry(props) {
  const { field, value, onChange, optional, error, label = field.label } = props;
  const { reading = readNumber(value, field) } = props;
  const [lastTyped, setLastTyped] = useState(null);
  const isUnfinished = reading.status === 'error' && UNFINISHED.test(value.text);
  const hasPaused = useTypingPause(isUnfinished);
  const chooseUnit = useStableCallback((unit) => onChange(withUnit(value, unit, field)));

  function type(text) {
    noteTyping(value.text, text);
    setLastTyped(text);
    onChange({ text, unit: readNumber({ text, unit: value.unit }, field).unit });
  }

  // A field that the app cleared counts as untouched.
  const quiet =
    reading.status === 'empty' ? optional || lastTyped !== value.text : isUnfinished && !hasPaused;
  const message = (!quiet && reading.message) || error;
  const offers =
    reading.offers?.map((offer) => ({ label: offer.label, take: () => onChange(offer.entry) })) ??
    reading.choices?.map((text) => ({ label: text, take: () => type(text) }));
  return { field, label, text: value.text, unit: reading.unit, message, offers, type, chooseUnit };
}

// A hidden digit would read as another number, so a box is as wide as its text.
const widthOfBox = (text, fontScale, leastDigits = LEAST_DIGITS) =>
  BOX_EDGES + Math.max(text.length, leastDigits) * DIGIT_WIDTH * fontScale;

// A browser has no font scale to tell, so there the digits are measured in the box's own font.
const shownWidthOfBox = Platform.select({
  web: (text, _, leastDigits = LEAST_DIGITS) =>
    `calc(${BOX_EDGES}px + ${(Math.max(text.length, leastDigits) * DIGIT_WIDTH) / BOX_FONT_SIZE}em)`,
  default: widthOfBox,
});

export function NumberBox({ entry, leastDigits, style, ref }) {
  const { fontScale } = useWindowDimensions();
  return (
    <TextBox
      ref={ref}
      label={entry.label}
      value={entry.text}
      onChangeText={entry.type}
      invalid={Boolean(entry.message)}
      inputMode={entry.field.whole ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      style={[styles.box, { width: shownWidthOfBox(entry.text, fontScale, leastDigits) }, style]}
    />
  );
}

export function UnitChoice({ entry, units = entry.field.units }) {
  return (
    <StillSegmented
      label={`Unit of ${entry.label.toLowerCase()}`}
      options={units}
      value={entry.unit}
      onChange={entry.chooseUnit}
      snug
    />
  );
}

export function NumberProblem({ entry: { message, offers } }) {
  return (
    <>
      <FieldError message={message} />
      {offers ? (
        <Row>
          {offers.map(({ label, take }) => (
            <Button key={label} title={label} grow onPress={take} />
          ))}
        </Row>
      ) : null}
    </>
  );
}

/**
 * The one number input. `field` says what it accepts (see readNumber) and `value` is {text, unit}.
 * It shows its own reading's error; an emptied field is an error unless `optional`. `error` adds a
 * message from outside, `inline` puts the label beside the box, and `accessory` follows the unit.
 * `units` narrows the units on offer; the field's others can still be typed.
 */
export function NumberField(props) {
  const { field, inline, hint, accessory, ref, units = field.units ?? [] } = props;
  const entry = useNumberEntry(props);
  const { width, fontScale } = useWindowDimensions();
  const needed = widthOfBox(entry.text, fontScale) + BESIDE_INLINE_BOX * fontScale;
  const labelBeside = inline && needed <= Math.min(width, COLUMN_WIDTH);

  return (
    <Field label={labelBeside ? null : entry.label} hint={entry.message ? null : hint}>
      <Row>
        {labelBeside ? <Text style={styles.label}>{entry.label}</Text> : null}
        <NumberBox ref={ref} entry={entry} />
        {units.length > 1 ? <UnitChoice entry={entry} units={units} /> : null}
        {units.length === 1 || (!units.length && (inline || accessory)) ? (
          <Row spread nowrap style={(inline || units.length > 0) && styles.unit}>
            {units.length ? <Text tone="muted">{units[0]}</Text> : null}
            {accessory}
          </Row>
        ) : null}
      </Row>
      <NumberProblem entry={entry} />
    </Field>
  );
}

const styles = StyleSheet.create({
  label: { width: 88 },
  box: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingHorizontal: space.sm },
  unit: { minWidth: 134 },
});
