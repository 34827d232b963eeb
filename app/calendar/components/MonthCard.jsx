import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { firstOf, monthGrid, nextMonth, previousMonth } from '@/src/lib/schedule/month';
import { dayOf, monthOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';
import { MonthGrid } from './MonthGrid';

// Below this width, seven days of 44 pt fit only if the card takes up the screen's margins.
const NARROW = 360;

export function MonthCard({ state, selected, now, onSelect }) {
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? monthOf(selected);
  const narrow = useWindowDimensions().width < NARROW;
  return (
    <Card style={[styles.card, narrow && styles.wide]}>
      <Row nowrap>
        <Button
          icon="chevron-back"
          label="Previous month"
          kind="quiet"
          onPress={() => setTurnedTo(previousMonth(month))}
        />
        <Text variant="heading" level={2} centred grow aria-live="polite">
          {writeDayAs(firstOf(month), 'MMMM yyyy')}
        </Text>
        <Button
          icon="chevron-forward"
          label="Next month"
          kind="quiet"
          onPress={() => setTurnedTo(nextMonth(month))}
        />
      </Row>
      <MonthGrid
        weeks={monthGrid(state, month, now)}
        selected={selected}
        today={dayOf(now)}
        onSelect={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingHorizontal: space.sm },
  wide: { marginHorizontal: -space.md, paddingHorizontal: 0 },
});
