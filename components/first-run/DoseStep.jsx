import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { FirstRunSteps } from './FirstRunSteps';

/**
 * Heads Log Dose in the first run. No one should log a dose only to get to the next step, so the
 * `draft` typed so far can go on to a protocol instead.
 */
export function DoseStep({ draft, leaveFor }) {
  const navigation = useNavigation();
  const { peptideId, amount, unit, part } = draft ?? {};
  const params = { peptideId, dose: amount ? { amount, unit, part } : undefined };
  return (
    <>
      <FirstRunSteps current="dose" />
      <Button
        title="Not taken yet? Set a reminder first"
        kind="quiet"
        onPress={() => leaveFor(() => navigation.replace('ProtocolEditor', params))}
      />
    </>
  );
}
