import { useNavigation } from '@react-navigation/native';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { useAct } from '@/context/data';
import { dueTimeOf } from '@/src/lib/schedule/days';
import { nameReminder } from '@/src/lib/schedule/describe';
import { shownStatus } from '@/src/lib/schedule/month';
import { skipReminder } from '@/src/store/actions/reminders';

const OWED_AN_ANSWER = ['missed', 'due'];

/** A day's reminder. One that is missed or due can be logged or skipped. */
export function AgendaRow({ reminder, state, now }) {
  const navigation = useNavigation();
  const act = useAct();
  const { id } = reminder;
  const which = `${nameReminder(state, reminder)} at ${dueTimeOf(reminder)}`;
  return (
    <Column gap="xs">
      <ReminderRow reminder={reminder} state={state} now={now} />
      {OWED_AN_ANSWER.includes(shownStatus(reminder, now)) ? (
        <Row>
          <Button
            title="Log it"
            label={`Log it: ${which}`}
            grow
            onPress={() => navigation.navigate('Log', { reminderId: id })}
          />
          <Button
            title="Skip it"
            label={`Skip it: ${which}`}
            grow
            onPress={() => act(skipReminder, { id }, { done: 'Marked as skipped' })}
          />
        </Row>
      ) : null}
    </Column>
  );
}
