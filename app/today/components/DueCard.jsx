import { useNavigation } from '@react-navigation/native';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { IuNote } from '@/components/draw/IuNote';
import { NearestMarks } from '@/components/draw/NearestMarks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAct } from '@/context/data';
import { useToast } from '@/context/toast';
import { useDoseActions } from '@/hooks/useDoseActions';
import { nameScale, writeDraw } from '@/src/lib/calculators/syringes';
import { writeBlendBreakdown, writeDose } from '@/src/lib/doses/describe';
import { draftOf, newValues } from '@/src/lib/doses/form';
import { reviewDose } from '@/src/lib/doses/review';
import { writeDerived } from '@/src/lib/numbers/write';
import { siteById } from '@/src/lib/sites/rotation';
import { dayOf } from '@/src/lib/time/days';
import { writeLeft, writeMixed } from '@/src/lib/vials/describe';
import { factLine } from '@/src/lib/words';
import { reopenReminder, skipReminder } from '@/src/store/actions/reminders';

/** A due dose, showing exactly what Done will record. */
export function DueCard({ reminder, state, now, held, onAnswer }) {
  const navigation = useNavigation();
  const doses = useDoseActions();
  const act = useAct();
  const toast = useToast();
  const given = { reminderId: reminder.id };
  const draft = draftOf(newValues(state, given, now), { given });
  const { peptide, vial, plan, syringe, warnings } = reviewDose(
    state,
    { ...draft, takenAt: now },
    now,
  );
  const subject = `${peptide.name} at ${reminder.time}`;
  const source = vial ? factLine(`vial with ${writeLeft(vial)}`, writeMixed(vial, now)) : 'no vial';
  const openForm = () => navigation.navigate('Log', given);

  function done() {
    if (draft.vialUndecided) return openForm();
    onAnswer();
    return doses.save(draft);
  }

  async function skip() {
    onAnswer();
    if (!(await act(skipReminder, reminder)).ok) return;
    toast({
      text: 'Skipped',
      action: { title: 'Undo', onPress: () => act(reopenReminder, reminder) },
    });
  }

  return (
    <Card testID="due-card">
      <Column gap="xs">
        <Row spread nowrap>
          <Text
            variant="heading"
            level={2}
            grow
          >{`${peptide.name} · ${writeDose(draft, peptide)}`}</Text>
          <Pill
            text={reminder.date === dayOf(now) ? reminder.time : `Yesterday ${reminder.time}`}
          />
        </Row>
        {plan?.volumeMl ? (
          <Row baseline>
            <Text variant="figure">{writeDraw(plan.volumeMl, syringe)}</Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${writeDerived(plan.volumeMl, 'mL')} on ${nameScale(syringe)}`}</Text>
          </Row>
        ) : null}
        <Text variant="caption" tone="muted">
          {factLine(
            siteById(draft.siteId).label,
            draft.vialUndecided ? 'choose a vial' : source,
            writeBlendBreakdown(draft, peptide),
          )}
        </Text>
      </Column>
      {plan?.volumeMl ? (
        <>
          <NearestMarks plan={plan} />
          <IuNote units={[draft.unit, plan.mix.unit]} syringe={syringe} />
        </>
      ) : null}
      <DrawWarnings warnings={warnings} />
      <Row>
        <Button
          title="Done"
          label={`Done: ${subject}`}
          icon="checkmark"
          kind="primary"
          grow
          disabled={held}
          onPress={done}
        />
        <Button title="Skip" label={`Skip ${subject}`} grow disabled={held} onPress={skip} />
        <Button title="Log" label={`Log ${subject}`} grow onPress={openForm} />
      </Row>
    </Card>
  );
}
