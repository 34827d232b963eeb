import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStore } from '@/context/data';
import { allowAlerts, allowExactAlarms } from '@/src/services/push/alerts';
import { ALERTS_WHEN_CLOSED, openSystemSettings } from '@/src/services/push/local';
import { watchObstacle } from '@/src/services/push/obstacle';

const OFF = 'Notifications are off, so reminders will not alert you. They still show in the app.';
const PAGE_ONLY = 'In a browser, reminders can alert you only while this page is open.';
const IN_BROWSER = 'You can allow them in your browser’s settings.';

const NOTICES = {
  undetermined: {
    text: ALERTS_WHEN_CLOSED ? OFF : `${OFF} ${PAGE_ONLY}`,
    brief: 'Reminders will not alert you.',
    remedy: { title: 'Allow reminders', run: allowAlerts },
  },
  denied: openSystemSettings
    ? {
        text: OFF,
        brief: 'Reminders will not alert you.',
        remedy: { title: 'Open phone settings', run: openSystemSettings },
      }
    : {
        text: `${OFF} ${IN_BROWSER} ${PAGE_ONLY}`,
        brief: 'Reminders will not alert you. This browser blocks notifications.',
      },
  inexact: {
    text: 'Reminders can come late unless “Alarms & reminders” is allowed for this app.',
    brief: 'Reminders may come late.',
    remedy: { title: 'Allow exact alarms', run: allowExactAlarms },
  },
  'page-only': { tone: 'accent', text: PAGE_ONLY, brief: 'Alerts need this page to be open.' },
};

/** Says why reminders cannot alert or may be late. The `compact` one is itself the remedy's button. */
export function PermissionNotice({ compact }) {
  const { getState } = useStore();
  const [obstacle, setObstacle] = useState(null);

  useEffect(() => watchObstacle(setObstacle), []);

  if (!obstacle) return null;
  const { tone, text, brief, remedy } = NOTICES[obstacle];
  const mend = () => remedy.run(getState);

  if (compact && remedy) {
    return <Notice tone={tone} text={`${brief} ${remedy.title}.`} onPress={mend} />;
  }
  return (
    <Notice tone={tone} text={compact ? brief : text}>
      {remedy ? <Button title={remedy.title} onPress={mend} /> : null}
    </Notice>
  );
}
