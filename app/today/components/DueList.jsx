import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { CardRow } from '@/components/ui/CardRow';
import { todaysReminders } from '@/src/lib/schedule/agenda';
import { DueCard } from './DueCard';

// The next card slides under the thumb, so a double tap must not answer it too.
const HOLD_MS = 500;

export function DueList({ state, now }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(false);
  const reminders = todaysReminders(state, now);

  useEffect(() => {
    const timer = held && setTimeout(setHeld, HOLD_MS, false);
    return () => clearTimeout(timer);
  }, [held]);

  if (!reminders.length) {
    return (
      <CardRow
        icon="sunny-outline"
        title="Nothing is due today"
        detail="Doses on a schedule appear here, to record with one tap."
        onPress={() => navigation.navigate('Protocols')}
      />
    );
  }
  return reminders.map((reminder) =>
    reminder.status === 'pending' ? (
      <DueCard
        key={reminder.id}
        reminder={reminder}
        state={state}
        now={now}
        held={held}
        onAnswer={() => setHeld(true)}
      />
    ) : (
      <ReminderRow key={reminder.id} reminder={reminder} now={now} />
    ),
  );
}
