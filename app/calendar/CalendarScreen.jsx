import { useState } from 'react';
import { DoseRow } from '@/components/doses/DoseRow';
import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { agendaOn } from '@/src/lib/schedule/agenda';
import { dosesOn } from '@/src/lib/schedule/month';
import { dayOf } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';
import { AgendaRow } from './components/AgendaRow';
import { MonthCard } from './components/MonthCard';

export function CalendarScreen() {
  const state = useData();
  const now = useNow();
  const [picked, setPicked] = useState(null);
  const day = picked ?? dayOf(now);
  const reminders = agendaOn(state, day, now);
  const logs = dosesOn(state, day);
  return (
    <Screen title="Calendar">
      <MonthCard state={state} selected={day} now={now} onSelect={setPicked} />
      <Text variant="heading" level={2}>
        {writeDayAs(day, 'EEEE d MMMM yyyy')}
      </Text>
      {reminders.map((reminder) => (
        <AgendaRow
          key={reminder.id ?? reminder.protocolId + reminder.time}
          reminder={reminder}
          state={state}
          now={now}
        />
      ))}
      <LoggedIuNote logs={logs} />
      {logs.map((log) => (
        <DoseRow key={log.id} log={log} now={now} />
      ))}
      {reminders.length || logs.length ? null : <Text tone="muted">No reminders or doses.</Text>}
    </Screen>
  );
}
