import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { MomentField } from '@/components/ui/MomentField';
import { NumberBox, NumberProblem, useNumberEntry } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { FIELDS } from '@/src/lib/numbers/fields';
import { describeUseBy, readUseBy } from '@/src/lib/vials/use-by';

const LEAST_DIGITS = 4;

function WithinDays({ value, onChange }) {
  const entry = useNumberEntry({ field: FIELDS.useWithin, value, onChange, optional: true });
  return (
    <>
      <Row nowrap>
        <Text variant="strong" grow>
          {entry.label}
        </Text>
        <NumberBox entry={entry} leastDigits={LEAST_DIGITS} style={styles.days} />
        <Text tone="muted">days</Text>
      </Row>
      <NumberProblem entry={entry} />
    </>
  );
}

/** The label's use-by after mixing. Start `value` with entryOfUseBy; read it with readUseBy. */
export function UseByField({ value, onChange, mixedOn, printedExpiry }) {
  const { day, error } = readUseBy(value, mixedOn);
  const isInDays = value.given === 'days';
  return (
    <Column gap="xs">
      {isInDays ? (
        <WithinDays value={value.days} onChange={(days) => onChange({ ...value, days })} />
      ) : (
        <MomentField
          optional
          label="Use-by date"
          value={value.day}
          error={error}
          onChange={(picked) => onChange({ ...value, day: picked })}
        />
      )}
      <Row>
        <Text variant="caption" tone="muted" grow style={styles.hint}>
          {describeUseBy(day, printedExpiry)}
        </Text>
        <Button
          kind="quiet"
          title={isInDays ? 'Give a date' : 'Give days'}
          onPress={() => onChange({ ...value, given: isInDays ? 'date' : 'days' })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ days: { flexGrow: 0 }, hint: { flexBasis: 140 } });
