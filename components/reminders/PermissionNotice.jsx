import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStore } from '@/context/data';
import { onTimePassing } from '@/src/services/clock';
import { allowAlerts } from '@/src/services/push/alerts';
import { openSystemSettings, permission, PLATFORM_NOTE } from '@/src/services/push/local';

export function PermissionNotice() {
  const store = useStore();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const check = () => permission().then(setStatus);
    check();
    return onTimePassing(check);
  }, []);

  async function allow() {
    await allowAlerts(store.getState);
    setStatus(await permission());
  }

  if (!status) return null;
  if (status === 'granted') return PLATFORM_NOTE && <Notice tone="accent" text={PLATFORM_NOTE} />;
  const denied = status === 'denied';
  const text = [
    'Notifications are off, so reminders will not alert you. They still show in the app.',
    denied && !openSystemSettings && 'You can allow them in your browser’s settings.',
    PLATFORM_NOTE,
  ];
  return (
    <Notice text={text.filter(Boolean).join(' ')}>
      {denied ? null : <Button title="Allow reminders" onPress={allow} />}
      {denied && openSystemSettings ? (
        <Button title="Open phone settings" onPress={openSystemSettings} />
      ) : null}
    </Notice>
  );
}
