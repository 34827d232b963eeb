import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';
import { describeTaken } from '@/src/lib/today/describe';

/** An injection as it was recorded. It opens to be changed. */
export function TakenRow({ logs, state, now }) {
  const navigation = useNavigation();
  return (
    <CardRow
      testID="taken-dose"
      icon="checkmark-circle"
      iconTone="goodFill"
      {...describeTaken(state, logs, now)}
      onPress={() => navigation.navigate('Log', { doseId: logs[0].id })}
    />
  );
}
