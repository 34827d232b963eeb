import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { space } from '@/constants/tokens';
import { useAct, useData } from '@/context/data';
import { entryOn } from '@/src/lib/wellness/entries';
import { RATINGS, SCORES } from '@/src/lib/wellness/fields';
import { rateToday } from '@/src/store/actions/wellness';

const SHORT_LABELS = { ...RATINGS, sleepQuality: 'Sleep' };

const Rating = memo(function Rating({ name, score }) {
  const act = useAct();
  const isNarrow = useIsNarrow();
  const scores = (
    <Chips
      fill
      label={RATINGS[name]}
      options={SCORES}
      value={score}
      onChange={(chosen) => act(rateToday, { [name]: chosen === score ? null : chosen })}
    />
  );
  const label = (
    <Text variant="caption" tone="muted" style={!isNarrow && styles.label}>
      {SHORT_LABELS[name]}
    </Text>
  );
  return isNarrow ? (
    <Column gap="xs">
      {label}
      {scores}
    </Column>
  ) : (
    <Row nowrap>
      {label}
      <Column grow>{scores}</Column>
    </Row>
  );
});

/** The ratings of one `day`. Each tap is saved, and a second tap on a score clears it. */
export const QuickCheck = memo(function QuickCheck({ day }) {
  const navigation = useNavigation();
  const entries = useData((state) => state.wellnessEntries);
  const entry = entryOn(entries, day);
  return (
    <Card
      title="How are you today?"
      action={
        <Button title="Check in" kind="quiet" onPress={() => navigation.navigate('CheckIn')} />
      }
      style={styles.card}
    >
      {Object.keys(RATINGS).map((name) => (
        <Rating key={name} name={name} score={entry?.[name]} />
      ))}
      <Text variant="caption" tone="muted">
        1 is low and 5 is high. Each tap is saved.
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.xs },
  label: { width: 48 },
});
