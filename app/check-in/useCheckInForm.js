import { useRef, useState } from 'react';
import { useAct, useStore } from '@/context/data';
import { useToast } from '@/context/toast';
import { useScreenForm } from '@/hooks/useScreenForm';
import { dayOf, isDay } from '@/src/lib/time/days';
import { withSymptoms } from '@/src/lib/wellness/entries';
import { checkInInput, checkInSchema, checkInValues } from '@/src/lib/wellness/form';
import { saveCheckIn } from '@/src/store/actions/wellness';

/** The form shows the chosen date's entry, under whatever the user has entered. */
export function useCheckInForm(now) {
  const store = useStore();
  const act = useAct();
  const toast = useToast();
  const today = dayOf(now);
  const [defaultValues] = useState(() => checkInValues(store.getState(), today));
  const entered = useRef({});

  async function save(values) {
    const { ok, result } = await act(saveCheckIn, checkInInput(values));
    if (ok) toast({ text: result.removed ? 'Check-in removed' : 'Check-in saved' });
    return ok;
  }

  const { form, submit } = useScreenForm({
    schema: checkInSchema,
    defaultValues,
    context: { today },
    save,
  });

  function showEntry() {
    const { date, weight } = form.getValues();
    if (!isDay(date)) return;
    form.reset(checkInValues(store.getState(), date, weight.unit));
    for (const [name, value] of Object.entries(entered.current)) {
      const shown = name === 'symptoms' ? withSymptoms(form.getValues(name), value) : value;
      form.setValue(name, shown, { shouldDirty: true });
    }
  }

  // Only the symptoms that the user touched move to another date.
  function noteSymptoms(symptoms, previous) {
    entered.current.symptoms = symptoms.filter(
      ({ tag, severity }) =>
        entered.current.symptoms?.some((own) => own.tag === tag) ||
        !previous.some((old) => old.tag === tag && old.severity === severity),
    );
  }

  function noteChange(name, value, previous) {
    // A saved weight is restated in the other unit, whereas a typed figure keeps its digits.
    const restates = name === 'weight' && !entered.current.weight && value.text === previous.text;
    if (name === 'date' || restates) showEntry();
    else if (name === 'symptoms') noteSymptoms(value, previous);
    else entered.current[name] = value;
  }

  const fieldProps = (name) => ({
    form,
    name,
    onChange: (value, previous) => noteChange(name, value, previous),
  });

  return { date: form.watch('date'), fieldProps, submit };
}
