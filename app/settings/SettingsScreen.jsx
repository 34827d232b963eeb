import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { TelemetryToggles } from '@/components/TelemetryToggles';
import { SpreadsheetCard } from '@/components/transfer/SpreadsheetCard';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { SecondFrame } from '@/components/ui/SecondFrame';
import { Segmented } from '@/components/ui/Segmented';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useData } from '@/context/data';
import { updateSettings } from '@/src/store/actions/settings';
import { AccountCard } from './components/AccountCard';
import { DataCard } from './components/DataCard';
import { ReorderLead, UsualTime } from './components/TypedSettings';

export function SettingsScreen() {
  const settings = useData((state) => state.settings);
  const act = useAct();
  const change = (fields) => act(updateSettings, fields);

  return (
    <Screen title="Settings">
      <PermissionNotice />
      <Card title="Reminders">
        <UsualTime time={settings.usualTime} onSave={(usualTime) => change({ usualTime })} />
        <Toggle
          label="Show details in notifications"
          detail="The peptide and amount can then appear on your lock screen."
          value={settings.detailedNotifications}
          onChange={(detailedNotifications) => change({ detailedNotifications })}
        />
      </Card>
      <Card title="Stock">
        <ReorderLead
          days={settings.reorderLeadDays}
          onSave={(reorderLeadDays) => change({ reorderLeadDays })}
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
      <SecondFrame>
        <DataCard />
        <SpreadsheetCard />
        <Card title="Privacy">
          <TelemetryToggles values={settings} onChange={change} />
        </Card>
        <AccountCard />
      </SecondFrame>
    </Screen>
  );
}
