import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { handOverToLog } from '@/src/lib/calculators/handover';

export function LogButton({ plan, saved, title = 'Log this dose', ...props }) {
  const navigation = useNavigation();
  return (
    <Button
      title={title}
      disabled={!plan}
      onPress={() => navigation.navigate('Log', handOverToLog(plan, saved).params)}
      {...props}
    />
  );
}
