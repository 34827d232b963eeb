import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStore } from '@/context/data';
import { onTimePassing } from '@/src/services/clock';
import { syncAlerts } from '@/src/services/push/alerts';
import { permission, PLATFORM_NOTE, requestPermission } from '@/src/services/push/local';

export function PermissionNotice() {
  const store = useStore();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const check = () => permission().then(setStatus);
    check();
    return onTimePassing(check);
  }, []);

  async function allow() {
    await requestPermission();
    setStatus(await permission());
    syncAlerts(store.getState);
  }

  if (!status) return null;
  if (status === 'granted') return PLATFORM_NOTE && <Notice tone="accent" text={PLATFORM_NOTE} />;
  const advice =
    status === 'denied' && 'You can allow them in your device’s or browser’s settings.';
  const text = [
    'Notifications are off, so reminders will not alert you. They still show in the app.',
    advice,
    PLATFORM_NOTE,
  ];
  return (
    <Notice text={text.filter(Boolean).join(' ')}>
      {status === 'denied' ? null : <Button title="Allow reminders" onPress={allow} />}
    </Notice>
  );
}
