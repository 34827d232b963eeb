import { useState } from 'react';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { TelemetryToggles } from '@/components/TelemetryToggles';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { MomentField } from '@/components/ui/MomentField';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useData } from '@/context/data';
import { isTime } from '@/src/lib/time/days';
import { updateSettings } from '@/src/store/actions/settings';
import { AccountCard } from './components/AccountCard';
import { useDataActions } from './useDataActions';

function UsualTime({ saved, onSave }) {
  // A browser's time box is blank while it is half typed, and that is never saved.
  const [typed, setTyped] = useState(null);

  async function type(time) {
    setTyped(time);
    if (!isTime(time)) return;
    await onSave(time);
    setTyped((latest) => (latest === time ? null : latest));
  }

  return (
    <MomentField
      label="Usual time"
      mode="time"
      hint="A new protocol starts with this time."
      value={typed ?? saved}
      onChange={type}
    />
  );
}

export function SettingsScreen() {
  const settings = useData((state) => state.settings);
  const act = useAct();
  const { exportData, restoreData, deleteData } = useDataActions();
  const change = (fields) => act(updateSettings, fields);

  return (
    <Screen title="Settings">
      <PermissionNotice />
      <Card title="Reminders">
        <UsualTime saved={settings.usualTime} onSave={(usualTime) => change({ usualTime })} />
        <Toggle
          label="Show details in notifications"
          detail="The peptide and amount can then appear on your lock screen."
          value={settings.detailedNotifications}
          onChange={(detailedNotifications) => change({ detailedNotifications })}
        />
      </Card>
      <Card title="Units">
        <Field label="Body weight">
          <Segmented
            label="Body weight unit"
            options={['kg', 'lb']}
            value={settings.weightUnit}
            onChange={(weightUnit) => change({ weightUnit })}
          />
        </Field>
      </Card>
      <Card title="Privacy">
        <TelemetryToggles values={settings} onChange={change} />
      </Card>
      <AccountCard />
      <Card title="Your data">
        <Text tone="muted">
          Your records are only on this device. Export a copy to keep them safe or to move to a new
          phone. Anyone with the file can read it.
        </Text>
        <Button
          title="Export to JSON"
          icon="download-outline"
          kind="primary"
          onPress={exportData}
        />
        <Button title="Restore from JSON" icon="folder-open-outline" onPress={restoreData} />
        <Button
          title="Delete all local data"
          icon="trash-outline"
          kind="danger"
          onPress={deleteData}
        />
      </Card>
    </Screen>
  );
}
