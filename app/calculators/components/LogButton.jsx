import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Button } from '@/components/ui/Button';
import { useStableCallback } from '@/hooks/useStableCallback';
import { handOverToLog } from '@/src/lib/calculators/handover';

const StillButton = memo(Button);

export function LogButton({ plan, saved, title = 'Log this dose', ...props }) {
  const navigation = useNavigation();
  const log = useStableCallback(() =>
    navigation.navigate('Log', handOverToLog(plan, saved).params),
  );
  return <StillButton title={title} disabled={!plan} onPress={log} {...props} />;
}
