import { dayOutcomes } from '../progress/outcomes';

const HAS_PENDING = '+';

/** The page of reminders that a wrong clock may have made. It sorts after every span of dates. */
export const IN_DOUBT = 'in-doubt';

export const isPending = ({ status }) => status === 'pending';

/** Whether the user has said what became of it. */
export const isAnswered = ({ status }) => status === 'completed' || status === 'skipped';

/** What the store's root keeps of a month of reminders, so that old months are never read. */
export const summariseMonth = (reminders) =>
  dayOutcomes(reminders.filter(({ doubt }) => !doubt)) +
  (reminders.some(isPending) ? HAS_PENDING : '');

export const pendingReminders = ({ reminders }) =>
  reminders.newest(Infinity, {
    inPage: ({ summary }) => summary.endsWith(HAS_PENDING),
    matches: isPending,
  });
