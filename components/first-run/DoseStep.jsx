import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { FirstRunSteps } from './FirstRunSteps';

/** Heads Log Dose in the first run. No one should log a dose only to get to the next step. */
export function DoseStep() {
  const navigation = useNavigation();
  return (
    <>
      <FirstRunSteps current="dose" />
      <Button
        title="Not taken yet? Set a reminder first"
        kind="quiet"
        onPress={() => navigation.replace('ProtocolEditor')}
      />
    </>
  );
}
