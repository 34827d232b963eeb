import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardRow } from '@/components/ui/CardRow';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { nameReminder, writeDue, writeReminderDose } from '@/src/lib/schedule/describe';
import { useSkip } from '../useSkip';
import { WaitingDose } from './WaitingDose';

/** A missed reminder, which asks what became of its dose. It never says to take it. */
export function MissedDose(props) {
  const { reminders, state, now } = props;
  const [reminder] = reminders;
  const navigation = useNavigation();
  const skip = useSkip();
  const [asking, setAsking] = useState(false);
  const [takingNow, setTakingNow] = useState(false);
  if (takingNow) return <WaitingDose {...props} />;

  const due = writeDue(reminder, now);
  // A reminder saved by an older version may not know its dose, which the form then asks for.
  const dose = writeReminderDose(state, reminder);
  const title = dose ?? nameReminder(state, reminder);
  const openForm = (params) => navigation.navigate('Log', { reminderId: reminder.id, ...params });
  const answer = (then) => () => {
    setAsking(false);
    return then();
  };
  return (
    <>
      <CardRow
        testID="reminder-row"
        icon="close-circle"
        iconTone="alarmFill"
        title={title}
        detail={`Missed ${due}. Tap to record what happened.`}
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <Sheet title={title} onClose={() => setAsking(false)}>
          <Text tone="muted">
            {`This was due ${due}. Whether to take a late dose is a question for your clinician.`}
          </Text>
          <Column gap="sm">
            <ListRow
              icon="time-outline"
              title="I took it earlier"
              detail="Check the date and time, then save."
              onPress={answer(openForm)}
            />
            <ListRow
              icon="checkmark-circle-outline"
              title="I am taking it now"
              detail="See the draw, then record it."
              onPress={answer(dose ? () => setTakingNow(true) : () => openForm({ takenNow: true }))}
            />
            <ListRow
              icon="remove-circle-outline"
              title="I skipped it"
              detail="Nothing comes off your vial."
              onPress={answer(() => skip(reminders))}
            />
          </Column>
        </Sheet>
      ) : null}
    </>
  );
}
