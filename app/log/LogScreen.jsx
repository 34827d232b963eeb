import { useState } from 'react';
import { DoseFields } from '@/components/doses/DoseFields';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useData } from '@/context/data';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { doseSchema, draftOf, editValues, newValues } from '@/src/lib/doses/form';
import { reviewDose } from '@/src/lib/doses/review';
import { DrawPreview } from './components/DrawPreview';
import { ReminderField } from './components/ReminderField';
import { SiteCard } from './components/SiteCard';
import { SourceFields } from './components/SourceFields';
import { WhenField } from './components/WhenField';

function LogForm({ dose: edited, navigation, route }) {
  const given = route.params ?? {};
  const state = useData();
  const now = useNow();
  const doses = useDoseActions();
  const [defaultValues] = useState(() =>
    edited ? editValues(state, edited) : newValues(state, given, now),
  );
  const [nextDraw, ...laterDraws] = given.laterDraws ?? [];

  // Draws that share a syringe share its site and time.
  function openNextDraw() {
    const { siteId, when } = form.getValues();
    navigation.replace('Log', { ...nextDraw, siteId, when, laterDraws });
  }

  const { form, submit, leave } = useScreenForm({
    schema: doseSchema,
    defaultValues,
    context: { now },
    save: () => doses.save(draftOf(form.getValues(), { given, edited })),
    exit: nextDraw && openNextDraw,
  });

  const draft = draftOf(form.watch(), { given, edited });
  const peptide = state.peptides.get(draft.peptideId);
  const review = peptide && reviewDose(state, { ...draft, takenAt: draft.takenAt ?? now }, now);

  function remove() {
    leave();
    return doses.remove(edited.id);
  }

  return (
    <Screen
      title={edited ? 'Edit dose' : 'Log Dose'}
      overline={nextDraw && `Then ${laterDraws.length + 1} more from this syringe`}
      action={edited && <Button title="Delete dose" kind="danger" onPress={remove} />}
      footer={<Button title="Save dose" kind="primary" onPress={submit} />}
    >
      <Card>
        <SourceFields form={form} state={state} draft={draft} given={given} now={now} />
        <DoseFields form={form} peptide={peptide} />
        {review ? <DrawPreview form={form} review={review} /> : null}
      </Card>
      <SiteCard form={form} warnings={review?.warnings} />
      <Card>
        <WhenField form={form} now={now} />
        {review ? <ReminderField form={form} review={review} /> : null}
        <FormField as={TextField} form={form} name="note" label="Note" multiline />
      </Card>
    </Screen>
  );
}

export const LogScreen = screenOfRecord('dose', 'doseLogs', LogForm);
