import { memo } from 'react';
import { Button } from '@/components/ui/Button';
import { useStableCallback } from '@/hooks/useStableCallback';

const StillButton = memo(Button);

export function LogButton({ plan, title = 'Log this dose', onPress, ...props }) {
  const press = useStableCallback(onPress);
  return <StillButton title={title} disabled={!plan} onPress={press} {...props} />;
}
