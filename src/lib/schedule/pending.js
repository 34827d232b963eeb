import { dayOutcomes } from '../progress/outcomes';

const HAS_PENDING = '+';

export const isPending = ({ status }) => status === 'pending';

/** Whether the user has said what became of it. */
export const isAnswered = ({ status }) => status === 'completed' || status === 'skipped';

/** What the store's root keeps of a month of reminders, so that old months are never read. */
export const summariseMonth = (reminders) =>
  dayOutcomes(reminders) + (reminders.some(isPending) ? HAS_PENDING : '');

export const pendingReminders = ({ reminders }) =>
  reminders.newest(Infinity, {
    inPage: ({ summary }) => summary.endsWith(HAS_PENDING),
    matches: isPending,
  });
