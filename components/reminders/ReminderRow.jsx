import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';
import { Pill } from '@/components/ui/Pill';
import { useData } from '@/context/data';
import { GRACE } from '@/src/lib/schedule/agenda';
import { STATUSES } from './statuses';

/** A reminder, which opens its dose, or Log Dose if it can still be logged. */
export function ReminderRow({ reminder, now }) {
  const navigation = useNavigation();
  const protocol = useData((state) => state.protocols.get(reminder.protocolId));
  const { id, doseLogId, dueAt, time, status } = reminder;
  const loggable = id && protocol && status !== 'completed' && dueAt - now <= GRACE;
  const params = doseLogId ? { doseId: doseLogId } : loggable && { reminderId: id };
  return (
    <CardRow
      testID="reminder-row"
      title={protocol?.name ?? 'Deleted protocol'}
      detail={loggable ? `${time} · tap to log it` : time}
      onPress={params ? () => navigation.navigate('Log', params) : undefined}
    >
      <Pill text={STATUSES[status].text} tone={STATUSES[status].tone} />
    </CardRow>
  );
}
