import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DoseRow } from '@/components/doses/DoseRow';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { agendaOn } from '@/src/lib/schedule/agenda';
import { dosesOn, firstOfLastMonth, firstOfNextMonth, monthGrid } from '@/src/lib/schedule/month';
import { dayOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';
import { MonthGrid } from './components/MonthGrid';

export function CalendarScreen() {
  const state = useData();
  const now = useNow();
  const [day, setDay] = useState(dayOf(now));
  const reminders = agendaOn(state, day);
  const logs = dosesOn(state, day);
  return (
    <Screen title="Calendar">
      <Card style={styles.card}>
        <Row nowrap>
          <Button
            icon="chevron-back"
            label="Previous month"
            kind="quiet"
            onPress={() => setDay(firstOfLastMonth(day))}
          />
          <Text variant="heading" level={2} centred grow>
            {writeDayAs(day, 'MMMM yyyy')}
          </Text>
          <Button
            icon="chevron-forward"
            label="Next month"
            kind="quiet"
            onPress={() => setDay(firstOfNextMonth(day))}
          />
        </Row>
        <MonthGrid
          weeks={monthGrid(state, day)}
          selected={day}
          today={dayOf(now)}
          onSelect={setDay}
        />
      </Card>
      <Text variant="heading" level={2}>
        {writeDayAs(day, 'EEEE d MMMM')}
      </Text>
      {reminders.map((reminder) => (
        <ReminderRow
          key={reminder.id ?? reminder.protocolId + reminder.time}
          reminder={reminder}
          now={now}
        />
      ))}
      {logs.map((log) => (
        <DoseRow key={log.id} log={log} now={now} />
      ))}
      {reminders.length || logs.length ? null : <Text tone="muted">No reminders or doses.</Text>}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm, paddingBottom: space.lg } });
