import { useState } from 'react';
import { DoseStep } from '@/components/first-run/DoseStep';
import { useFirstRun } from '@/components/first-run/useFirstRun';
import { screenOfRecord } from '@/components/screenOfRecord';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAct, useData, useStore } from '@/context/data';
import { useDoseActions } from '@/hooks/useDoseActions';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { hasProtocolChoice } from '@/src/lib/doses/form/choices';
import { readForm } from '@/src/lib/doses/form/read';
import { injectionSchema } from '@/src/lib/doses/form/schema';
import { editValues, newValues } from '@/src/lib/doses/form/values';
import { rememberSyringe } from '@/src/store/actions/settings';
import { AboutButton } from './components/AboutButton';
import { DoseCard } from './components/DoseCard';
import { InjectionPreview } from './components/InjectionPreview';
import { NoteRow } from './components/NoteRow';
import { ProtocolRow } from './components/ProtocolRow';
import { SaveFooter } from './components/SaveFooter';
import { SiteRow } from './components/SiteRow';
import { VialRow } from './components/VialRow';
import { WhenRow } from './components/WhenRow';
import { doseSlots } from './dose-slots';

function LogForm({ dose: edited, route }) {
  const state = useData();
  const store = useStore();
  const now = useNow();
  const act = useAct();
  const doses = useDoseActions();
  const { isFirstRun, exit } = useFirstRun();
  const [defaultValues] = useState(() =>
    edited ? editValues(state, edited) : newValues(state, route.params ?? {}, now),
  );

  const readNow = () => readForm(store.getState(), form.getValues(), edited, now);
  const sourceOf = (key) =>
    readNow().sources[form.getValues('doses').findIndex((dose) => dose.key === key)];
  const { form, submit, leave, leaveFor } = useScreenForm({
    schema: injectionSchema,
    defaultValues,
    context: { now, sourceOf },
    save: () => doses.save(readNow().injection, { form }),
    exit,
  });

  const { review, ...read } = readForm(state, form.watch(), edited, now);
  const slots = doseSlots(form, read);
  const only = slots.length === 1 ? slots[0] : null;

  function chooseSyringe(syringeId) {
    form.setValue('syringeId', syringeId, { shouldDirty: Boolean(edited) });
    if (!edited) act(rememberSyringe, { syringeId, vialId: only?.reviewed?.vial?.id });
  }

  function remove() {
    leave();
    return doses.remove(edited.id);
  }

  const isInUnits = slots.some(({ values }) => values.dose.unit === 'units');
  const preview = (
    <InjectionPreview review={review} isInUnits={isInUnits} onSyringe={chooseSyringe} />
  );
  return (
    <FormScreen
      form={form}
      title={edited ? 'Edit dose' : 'Log Dose'}
      action={
        edited ? (
          <Button title={only ? 'Delete dose' : 'Delete all'} kind="danger" onPress={remove} />
        ) : (
          <AboutButton peptide={only?.reviewed?.peptide} />
        )
      }
      footer={<SaveFooter slots={slots} review={review} onSave={submit} />}
    >
      {isFirstRun ? <DoseStep draft={only?.reviewed?.draft} leaveFor={leaveFor} /> : null}
      {!only && (review.plans.length > 1 || isInUnits) ? <Card>{preview}</Card> : null}
      {slots.map((slot) => (
        <DoseCard key={slot.values.key} slot={slot} now={now}>
          {only ? preview : <VialRow slot={slot} />}
        </DoseCard>
      ))}
      <RowGroup>
        {only?.reviewed ? <VialRow slot={only} /> : null}
        <WhenRow form={form} review={review} now={now} />
        <SiteRow form={form} review={review} isEdit={Boolean(edited)} />
        <NoteRow form={form} />
        {only && hasProtocolChoice(state, only.values) ? (
          <ProtocolRow slot={only} review={review} />
        ) : null}
      </RowGroup>
    </FormScreen>
  );
}

export const LogScreen = screenOfRecord('dose', 'doseLogs', LogForm);
