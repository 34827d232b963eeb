import { saveInjection } from '@/src/store/actions/doses';
import { readForm } from '@/src/lib/doses/form/read';
import { editValues, newValues } from '@/src/lib/doses/form/values';
import { typedFor } from '@/src/lib/draw/dose-entry';
import { FIELDS } from '@/src/lib/numbers/fields';
import { readNumber } from '@/src/lib/numbers/read';

/** Log Dose without its screen, opened with route `params` or on a saved dose. */
export function openLog(tracker, { edited, ...params } = {}) {
  const { clock } = tracker;
  const form = {
    values: edited
      ? editValues(tracker.state, edited)
      : newValues(tracker.state, params, clock.now),
    read: () => readForm(tracker.state, form.values, edited, clock.now),
    /** The first dose's values, and its review. */
    get entry() {
      return form.values.doses[0];
    },
    get dose() {
      return form.read().reviewed[0];
    },
    set(fields) {
      form.values = { ...form.values, ...fields };
      return form;
    },
    change: (next) => form.set({ doses: [next(form.entry), ...form.values.doses.slice(1)] }),
    type(text, more) {
      const { unit } = readNumber({ text, unit: form.entry.dose.unit }, FIELDS.doseOrDraw);
      const dose = { ...typedFor({ text, unit }, form.read().review.syringe), ...more };
      return form.change((entry) => ({ ...entry, dose }));
    },
    save: (answers) => tracker.run(saveInjection, { ...form.read().injection, answers }),
  };
  return form;
}
