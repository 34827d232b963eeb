import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RunningMarks } from '@/components/doses/RunningMarks';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { StepNotice } from '@/components/reminders/StepNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/tokens';
import { useAct } from '@/context/data';
import { writeNamedDose } from '@/src/lib/draw/describe-dose';
import { describeSnooze } from '@/src/lib/schedule/describe';
import { writeStage } from '@/src/lib/schedule/stages';
import { describeLastDoses, writeWhen } from '@/src/lib/today/describe';
import { capitalise, factLine } from '@/src/lib/words';
import { snoozeReminder } from '@/src/store/actions/reminders';
import { DoseSources } from './DoseSources';
import { SiteAndLast } from './SiteAndLast';

/** The dose to take now, showing exactly what Done will record. */
export function DueCard({ due, reminder, state, now, answers, onSite }) {
  const navigation = useNavigation();
  const act = useAct();
  const { doses } = due;
  const isShared = doses.length > 1;
  const when = capitalise(writeWhen(reminder.dueAt, now));
  return (
    <Card
      testID="due-card"
      title={isShared ? 'In one syringe' : writeNamedDose(doses[0].draft, doses[0].peptide)}
      action={<Pill text={factLine(when, !isShared && writeStage(state, reminder))} />}
      style={styles.card}
    >
      <RunningMarks review={due} />
      <DoseSources due={due} state={state} now={now} />
      {doses.map((dose) => (
        <StepNotice key={dose.reminder.id} reminder={dose.reminder} state={state} />
      ))}
      <DrawWarnings warnings={due.warnings} />
      {doses
        .filter(({ sealed }) => sealed)
        .map(({ sealed, peptide }) => (
          <Button
            key={sealed.id}
            icon="flask-outline"
            title={isShared ? `Start the next ${peptide.name} vial` : 'Start the next vial'}
            onPress={() => navigation.navigate('StartVial', { vialId: sealed.id })}
          />
        ))}
      <SiteAndLast
        site={due.site}
        note={due.siteNote}
        last={describeLastDoses(
          state,
          doses.map(({ peptide }) => peptide),
          now,
        )}
        onSite={onSite}
      />
      {answers}
      {reminder.status === 'pending' && reminder.dueAt <= now ? (
        <Button
          title="Remind me later"
          kind="quiet"
          style={styles.snooze}
          onPress={() => act(snoozeReminder, { id: reminder.id }, { done: describeSnooze })}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  // Its touch target is taller than its words, and can use the card's own padding.
  snooze: { marginTop: -space.xs, marginBottom: -space.md },
});
