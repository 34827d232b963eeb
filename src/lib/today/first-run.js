import { lastDose } from '../history/last-dose';
import { dayOf, MINUTE, timeOf, weekdayOf } from '../time/days';
import { writeDayAs } from '../time/write';

const QUARTER_HOUR = 15 * MINUTE;

/** Where a newcomer is on the path: at 'vial', 'dose' or 'reminder', or null once past it. */
export function firstRunStep({ vials, doseLogs, protocols }) {
  if (protocols.size) return null;
  if (doseLogs.size) return 'reminder';
  return vials.size ? 'dose' : 'vial';
}

/** The last dose of a peptide, or with none named the last of all. */
export const doseToRepeat = (state, peptideId) =>
  peptideId ? lastDose(state, peptideId) : state.doseLogs.newest(1)[0];

/** The time of day at which a dose was taken, to the quarter hour before. */
export const reminderTimeFor = ({ takenAt }) => timeOf(takenAt - (takenAt % QUARTER_HOUR));

/** The two ways to repeat a dose that need nothing but a time, each with its `protocol` to save. */
export function simpleSchedules({ peptideId, amount, unit, part, takenAt }, time) {
  const day = dayOf(takenAt);
  const repeated = { peptideId, dose: amount, unit, part, times: [time] };
  return [
    { title: 'Every day', icon: 'repeat', protocol: { ...repeated, scheduleType: 'daily' } },
    {
      title: `Every ${writeDayAs(day, 'EEEE')}`,
      icon: 'calendar-outline',
      protocol: { ...repeated, scheduleType: 'weekly', weekdays: [weekdayOf(day)] },
    },
  ];
}
