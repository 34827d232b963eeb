import { useState } from 'react';
import { TelemetryToggles } from '@/components/TelemetryToggles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useAct } from '@/context/data';
import { acceptNotice } from '@/src/store/actions/settings';

export function NoticeScreen() {
  const act = useAct();
  const [choices, setChoices] = useState({ analyticsOptIn: false, crashOptIn: false });
  return (
    <Screen
      overline="Welcome to"
      title="Peptide Tracker"
      footer={
        <Button
          title="Accept and continue"
          kind="primary"
          onPress={() => act(acceptNotice, choices)}
        />
      }
    >
      <Card title="Before you start">
        <ListRow
          icon="school-outline"
          title="Education only, not medical advice"
          detail="The app never suggests a dose. Ask a clinician what to take, and whether to take it."
        />
        <ListRow
          icon="calculator-outline"
          title="It converts the figures you type"
          detail="Check each one against your vial’s label and your syringe before you inject."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your records stay on this device"
          detail="Tracking works offline, with no account. Your data is never sold."
        />
      </Card>
      <Card title="Optional">
        <TelemetryToggles
          values={choices}
          onChange={(change) => setChoices({ ...choices, ...change })}
        />
      </Card>
    </Screen>
  );
}
