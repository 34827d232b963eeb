import { useRef, useState } from 'react';
import { useAct, useStore } from '@/context/data';
import { useToast } from '@/context/toast';
import { useScreenForm } from '@/hooks/useScreenForm';
import { dayOf, isDay } from '@/src/lib/time/days';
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
      form.setValue(name, value, { shouldDirty: true });
    }
  }

  function noteChange(name, value, previous) {
    // A saved weight is restated in the other unit, whereas a typed figure keeps its digits.
    const restates = name === 'weight' && !entered.current.weight && value.text === previous.text;
    if (name === 'date' || restates) showEntry();
    else entered.current[name] = value;
  }

  const fieldProps = (name) => ({
    form,
    name,
    onChange: (value, previous) => noteChange(name, value, previous),
  });

  return { date: form.watch('date'), fieldProps, submit };
}
