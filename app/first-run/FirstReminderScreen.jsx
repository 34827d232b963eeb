import { useState } from 'react';
import { FirstRunSteps } from '@/components/first-run/FirstRunSteps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { MomentField } from '@/components/ui/MomentField';
import { OpenRow } from '@/components/ui/OpenRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAct, useData } from '@/context/data';
import { useAskForAlerts } from '@/hooks/useAskForAlerts';
import { writeNamedDose } from '@/src/lib/draw/describe-dose';
import { activeProtocols } from '@/src/lib/schedule/protocols';
import { isTime } from '@/src/lib/time/days';
import { doseToRepeat, reminderTimeFor, simpleSchedules } from '@/src/lib/today/first-run';
import { saveProtocol } from '@/src/store/actions/protocols';

/** No schedule is chosen for the user, so each is one tap and none stands out. */
function Schedules({ log, navigation }) {
  const act = useAct();
  const askForAlerts = useAskForAlerts();
  const peptide = useData((state) => state.peptides.get(log.peptideId));
  const [time, setTime] = useState(reminderTimeFor(log));
  const isValid = isTime(time);

  async function save(protocol) {
    const { ok } = await act(saveProtocol, protocol, { done: 'Reminder set' });
    if (!ok) return;
    navigation.goBack();
    askForAlerts();
  }

  return (
    <>
      <Card title={writeNamedDose(log, peptide)}>
        <Text tone="muted">
          Your dose is logged. With a reminder, the next one takes a single tap on Today.
        </Text>
        <MomentField
          label="Remind me at"
          mode="time"
          value={time}
          onChange={setTime}
          error={isValid ? undefined : 'Choose a time.'}
        />
      </Card>
      <Text variant="heading" level={2}>
        How often do you take it?
      </Text>
      <RowGroup>
        {simpleSchedules(log, time).map(({ title, icon, protocol }) => (
          <OpenRow
            key={title}
            icon={icon}
            title={title}
            disabled={!isValid}
            onPress={() => save(protocol)}
          />
        ))}
        <OpenRow
          icon="options-outline"
          title="Another schedule"
          detail="Cycles, steps or several times a day"
          onPress={() => navigation.replace('ProtocolEditor', { peptideId: log.peptideId })}
        />
      </RowGroup>
    </>
  );
}

/** The last step of the first run: it repeats the dose that was just logged. */
export function FirstReminderScreen({ navigation, route: { params } }) {
  const state = useData();
  const log = doseToRepeat(state, params?.peptideId);

  // A browser can come back to this address, and a second protocol would ask for every dose twice.
  if (log && activeProtocols(state, log.peptideId).length) {
    return (
      <Screen title="Reminder">
        <EmptyState
          icon="alarm-outline"
          title="Your reminder is set"
          text="You can change it in Protocols."
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const openLog = () => navigation.replace('Log', { firstRun: true });
  return (
    <Screen title="Reminder" footer={<Button title="No reminder" onPress={navigation.goBack} />}>
      {params?.firstRun ? <FirstRunSteps current="reminder" /> : null}
      {log ? (
        <Schedules key={log.id} log={log} navigation={navigation} />
      ) : (
        <EmptyState
          icon="alarm-outline"
          title="No dose is logged"
          text="A reminder repeats your dose, so that comes first."
          action={{ title: 'Enter your dose', onPress: openLog }}
        />
      )}
    </Screen>
  );
}
