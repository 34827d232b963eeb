export const SNOOZE = { id: 'snooze', title: 'Remind me later' };

/** Only a dose's alert has the button. */
export const canSnooze = ({ data }) => Boolean(data.date);
