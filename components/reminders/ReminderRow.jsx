import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';
import { Pill } from '@/components/ui/Pill';
import { dueTimeOf } from '@/src/lib/schedule/days';
import { nameReminder } from '@/src/lib/schedule/describe';
import { isLoggable } from '@/src/lib/schedule/matching';
import { factLine } from '@/src/lib/words';
import { STATUSES } from './statuses';

/** A reminder, which opens its dose, or Log Dose if it can still be logged. */
export function ReminderRow({ reminder, state, now, ...props }) {
  const navigation = useNavigation();
  const { id, doseLogId, status } = reminder;
  const loggable = isLoggable(reminder, now);
  const params = doseLogId ? { doseId: doseLogId } : loggable && { reminderId: id };
  return (
    <CardRow
      testID="reminder-row"
      title={nameReminder(state, reminder)}
      detail={factLine(dueTimeOf(reminder), loggable && 'tap to log it')}
      onPress={params ? () => navigation.navigate('Log', params) : undefined}
      {...props}
    >
      <Pill text={STATUSES[status].text} tone={STATUSES[status].tone} />
    </CardRow>
  );
}
