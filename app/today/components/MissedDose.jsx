import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { writeDue, writeProtocolDose } from '@/src/lib/schedule/describe';
import { useSkip } from '../useSkip';
import { DueCard } from './DueCard';

/** A missed reminder, which asks what became of its dose. It never says to take it. */
export function MissedDose(props) {
  const { reminder, state, now } = props;
  const navigation = useNavigation();
  const skip = useSkip();
  const [asking, setAsking] = useState(false);
  const [takingNow, setTakingNow] = useState(false);
  if (takingNow) return <DueCard {...props} />;

  const due = writeDue(reminder, now);
  const answer = (then) => () => {
    setAsking(false);
    return then();
  };
  return (
    <>
      <ReminderRow
        reminder={reminder}
        state={state}
        now={now}
        detail={`Was due ${due}. Tap to record what happened.`}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <Sheet
          title={writeProtocolDose(state, state.protocols.get(reminder.protocolId))}
          onClose={() => setAsking(false)}
        >
          <Text tone="muted">
            {`This was due ${due}. Whether to take a late dose is a question for your clinician.`}
          </Text>
          <Column gap="sm">
            <ListRow
              icon="time-outline"
              title="I took it earlier"
              detail="Check the date and time, then save."
              onPress={answer(() => navigation.navigate('Log', { reminderId: reminder.id }))}
            />
            <ListRow
              icon="checkmark-circle-outline"
              title="I am taking it now"
              detail="See the draw, then record it."
              onPress={answer(() => setTakingNow(true))}
            />
            <ListRow
              icon="remove-circle-outline"
              title="I skipped it"
              detail="Nothing comes off your vial."
              onPress={answer(() => skip(reminder))}
            />
          </Column>
        </Sheet>
      ) : null}
    </>
  );
}
