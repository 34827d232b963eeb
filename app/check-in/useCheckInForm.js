import { useState } from 'react';
import { useAct, useStore } from '@/context/data';
import { useScreenForm } from '@/hooks/useScreenForm';
import { isDay } from '@/src/lib/time/days';
import { checkInValues, editsOn, valuesWithEdits, withChange } from '@/src/lib/wellness/edits';
import { checkInSchema } from '@/src/lib/wellness/form';
import { saveCheckInEdits } from '@/src/store/actions/wellness-dates';

const describeSave = ({ removed }) => (removed ? 'Check-in removed' : 'Check-in saved');

/** The form shows the chosen date's entry, under the edits that belong to that date. */
export function useCheckInForm({ firstDate, today }) {
  const store = useStore();
  const act = useAct();
  const [defaultValues] = useState(() => checkInValues(store.getState(), firstDate));
  // A browser's date box is blank while it is half typed, and the other fields stay meanwhile.
  const [shownDate, setShownDate] = useState(firstDate);

  async function save({ date, edits, weight }) {
    const input = { date, edits, weightUnit: weight.unit };
    return (await act(saveCheckInEdits, input, { done: describeSave })).ok;
  }

  const { form, submit } = useScreenForm({
    schema: checkInSchema,
    defaultValues,
    context: { today },
    save,
  });

  const savedOn = (date) => checkInValues(store.getState(), date, form.getValues('weight').unit);

  function show(date) {
    const savedValues = savedOn(date);
    const values = valuesWithEdits(savedValues, form.getValues('edits'));
    form.reset(savedValues);
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    setShownDate(date);
  }

  function noteChange(change) {
    const { name, value, previous } = change;
    const edits = form.getValues('edits');
    if (name === 'date') return isDay(value) && show(value);
    // A saved weight is restated in the other unit, whereas a typed figure keeps its digits.
    const isTyped = editsOn(edits, shownDate).some((edit) => edit.name === name);
    if (name === 'weight' && !isTyped && value.text === previous.text) return show(shownDate);
    const next = withChange(edits, savedOn(shownDate), change, today);
    return form.setValue('edits', next, { shouldDirty: true });
  }

  const fieldProps = (name) => ({
    form,
    name,
    onChange: (value, previous) => noteChange({ name, value, previous }),
  });

  return { form, date: shownDate, edits: form.watch('edits'), fieldProps, submit };
}
