import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';
import { Pill } from '@/components/ui/Pill';
import { describeOutcome } from '@/src/lib/schedule/completion';
import { nameReminder } from '@/src/lib/schedule/describe';
import { isLoggable } from '@/src/lib/schedule/matching';
import { shownStatus } from '@/src/lib/schedule/month';
import { STATUSES } from './statuses';

/** A reminder, which opens its dose, or Log Dose if it can still be logged. */
export function ReminderRow({ reminder, state, now, ...props }) {
  const navigation = useNavigation();
  const { id, doseLogId } = reminder;
  const params = doseLogId
    ? { doseId: doseLogId }
    : isLoggable(reminder, now) && { reminderId: id };
  const { text, tone } = STATUSES[shownStatus(reminder, now)];
  return (
    <CardRow
      testID="reminder-row"
      title={nameReminder(state, reminder)}
      detail={describeOutcome(state, reminder, now)}
      onPress={params ? () => navigation.navigate('Log', params) : undefined}
      {...props}
    >
      <Pill text={text} tone={tone} />
    </CardRow>
  );
}
