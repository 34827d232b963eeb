import { useNavigation } from '@react-navigation/native';
import { DrawWarnings } from '@/components/draw/DrawWarnings';
import { IuNote } from '@/components/draw/IuNote';
import { NearestMarks } from '@/components/draw/NearestMarks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useDoseActions } from '@/hooks/useDoseActions';
import { nameScale, writeDraw } from '@/src/lib/draw/syringes';
import { writeBlendBreakdown, writeNamedDose } from '@/src/lib/draw/describe-dose';
import { draftOf, newValues } from '@/src/lib/doses/form';
import { reviewDose } from '@/src/lib/doses/review';
import { writeDerived } from '@/src/lib/numbers/write';
import { dueTimeOf } from '@/src/lib/schedule/days';
import { siteById, suggestedSite } from '@/src/lib/sites/rotation';
import { dayOf } from '@/src/lib/time/days';
import { writeNearDay } from '@/src/lib/time/write';
import { writeLeft, writeMixed } from '@/src/lib/vials/describe';
import { capitalise, factLine } from '@/src/lib/words';
import { useSkip } from '../useSkip';

/**
 * A due dose, showing exactly what Done will record. Its `place` among the cards gives it a site of
 * its own, which stays as shown when the others are done.
 */
export function DueCard({ reminder, state, now, place, held, onAnswer }) {
  const navigation = useNavigation();
  const doses = useDoseActions();
  const skip = useSkip();
  const given = { reminderId: reminder.id, takenNow: true, siteId: suggestedSite(state, place).id };
  const draft = { ...draftOf(newValues(state, given, now), { given }), takenAt: null };
  const { peptide, vial, plan, syringe, warnings } = reviewDose(
    state,
    { ...draft, takenAt: now },
    now,
  );
  const time = dueTimeOf(reminder);
  const day = reminder.date === dayOf(now) ? '' : `${writeNearDay(reminder.date, now)} `;
  const subject = `${peptide.name} ${day}at ${time}`;
  const source = vial
    ? factLine(`${writeLeft(vial)} in the vial`, writeMixed(vial, now))
    : 'no vial';
  const openForm = () => navigation.navigate('Log', given);

  function done() {
    if (draft.vialUndecided) return openForm();
    onAnswer();
    return doses.save(draft);
  }

  function skipIt() {
    onAnswer();
    return skip(reminder);
  }

  return (
    <Card testID="due-card">
      <Column gap="xs">
        <Row spread>
          <Text variant="heading" level={2} grow>
            {writeNamedDose(draft, peptide)}
          </Text>
          <Pill text={capitalise(day + time)} />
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
        <Button title="Skip" label={`Skip ${subject}`} grow disabled={held} onPress={skipIt} />
        <Button title="Log" label={`Log ${subject}`} grow onPress={openForm} />
      </Row>
    </Card>
  );
}
