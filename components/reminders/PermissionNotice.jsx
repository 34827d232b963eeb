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

  const [granted, denied] = [status === 'granted', status === 'denied'];
  if (!status || (granted && !PLATFORM_NOTE)) return null;
  const text = [
    !granted &&
      'Notifications are off, so reminders will not alert you. They still show in the app.',
    denied && !openSystemSettings && 'You can allow them in your browser’s settings.',
    PLATFORM_NOTE,
  ];
  const mayAsk = !granted && !denied;
  return (
    <Notice tone={granted ? 'accent' : 'caution'} text={text.filter(Boolean).join(' ')}>
      {mayAsk ? <Button title="Allow reminders" onPress={allow} /> : null}
      {!mayAsk && openSystemSettings ? (
        <Button title="Open phone settings" onPress={openSystemSettings} />
      ) : null}
    </Notice>
  );
}
