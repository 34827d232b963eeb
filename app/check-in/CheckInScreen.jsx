import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { MomentField } from '@/components/ui/MomentField';
import { NumberField } from '@/components/ui/NumberField';
import { Screen } from '@/components/ui/Screen';
import { RatingField } from '@/components/wellness/RatingField';
import { useAct, useData } from '@/context/data';
import { useToast } from '@/context/toast';
import { useNow } from '@/hooks/useNow';
import { useScreenForm } from '@/hooks/useScreenForm';
import { dayOf, isDay } from '@/src/lib/time/days';
import { entryOn } from '@/src/lib/wellness/entries';
import { RATINGS, SLEEP, WEIGHT } from '@/src/lib/wellness/fields';
import { checkInInput, checkInSchema, checkInValues } from '@/src/lib/wellness/form';
import { saveCheckIn } from '@/src/store/actions/wellness';
import { SymptomsField } from './components/SymptomsField';

export function CheckInScreen() {
  const state = useData();
  const act = useAct();
  const toast = useToast();
  const now = useNow();
  const [defaultValues] = useState(() => checkInValues(state, dayOf(now)));

  async function save(values) {
    const { ok } = await act(saveCheckIn, checkInInput(values));
    if (ok) toast({ text: 'Check-in saved' });
    return ok;
  }

  const { form, submit } = useScreenForm({ schema: checkInSchema, defaultValues, save });
  const date = form.watch('date');
  const replaces = isDay(date) && entryOn(state.wellnessEntries, date);
  const typedIn = Object.keys(form.formState.dirtyFields).some((name) => name !== 'date');

  // What was typed moves to the new date; an untouched form shows that date's entry.
  function showDate(day) {
    if (isDay(day) && !typedIn) form.reset(checkInValues(state, day));
  }

  return (
    <Screen
      title="Wellness check-in"
      footer={<Button title="Save check-in" kind="primary" onPress={submit} />}
    >
      <Card>
        <FormField
          as={MomentField}
          form={form}
          name="date"
          label="Date"
          hint={replaces ? 'Saving replaces this date’s check-in.' : 'Fill in as much as you like.'}
          onChange={showDate}
        />
        <FormField as={NumberField} form={form} name="weight" field={WEIGHT} optional />
        <FormField as={NumberField} form={form} name="sleep" field={SLEEP} optional />
      </Card>
      <Card title="From 1 (low) to 5 (high)">
        {Object.entries(RATINGS).map(([name, label]) => (
          <FormField key={name} as={RatingField} form={form} name={name} label={label} />
        ))}
      </Card>
      <Card title="Symptoms">
        <FormField as={SymptomsField} form={form} name="symptoms" />
      </Card>
    </Screen>
  );
}
