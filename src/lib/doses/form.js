import { dueInjection } from './due';

export { editValues, whenOf } from './form/values';

export const newValues = (state, given, now) =>
  dueInjection(state, [state.reminders.get(given.reminderId)], given, now);

export const draftOf = (due) => ({ ...due.doses[0].draft, ...due.injection });
