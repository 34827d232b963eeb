import { useEffect, useState } from 'react';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { looseEnds, todaysReminders } from '@/src/lib/schedule/agenda';
import { DueCard } from './DueCard';
import { MissedDose } from './MissedDose';
import { NextUp } from './NextUp';

// The next card slides under the thumb, so a double tap must not answer it too.
const HOLD_MS = 500;

const CARDS = { pending: DueCard, missed: MissedDose };

export function DueList({ state, now }) {
  const [held, setHeld] = useState(false);
  const todays = todaysReminders(state, now);
  const reminders = [...looseEnds(state, now), ...todays];

  const waiting = Object.keys(CARDS).flatMap((status) =>
    reminders.filter((reminder) => reminder.status === status),
  );

  useEffect(() => {
    const timer = held && setTimeout(setHeld, HOLD_MS, false);
    return () => clearTimeout(timer);
  }, [held]);

  return (
    <>
      {reminders.map((reminder) => {
        const Answerable = CARDS[reminder.status];
        const shown = { reminder, state, now };
        return Answerable ? (
          <Answerable
            key={reminder.id}
            {...shown}
            place={waiting.indexOf(reminder)}
            held={held}
            onAnswer={() => setHeld(true)}
          />
        ) : (
          <ReminderRow key={reminder.id} {...shown} />
        );
      })}
      {reminders.some(({ status }) => status === 'pending') ? null : (
        <NextUp
          state={state}
          now={now}
          title={todays.length ? 'Nothing else is due today' : 'Nothing is due today'}
        />
      )}
    </>
  );
}
