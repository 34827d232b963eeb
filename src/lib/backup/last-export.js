import { DAY } from '../time/days';
import { writeMoment } from '../time/write';
import { capitalise } from '../words';

const PATIENCE = 30 * DAY;

/** Whether a dose has gone 30 days without an export. Putting the offer off gives 30 more. */
export function isExportDue({ settings, doseLogs }, now) {
  // What a fast clock dated must not silence the offer until that date comes.
  const past = (instant) => (instant <= now + DAY && instant) || 0;
  const cutoff = now - PATIENCE;
  const { disclaimerAcceptedAt, exportOfferDismissedAt, lastExportedAt } = settings;
  const quietFrom = [disclaimerAcceptedAt, exportOfferDismissedAt, lastExportedAt].map(past);
  if (Math.max(...quietFrom) > cutoff) return false;
  const [dose] = doseLogs.newest(1, { matches: ({ takenAt }) => takenAt <= cutoff });
  return Boolean(dose) && dose.takenAt > past(lastExportedAt);
}

export const describeLastExport = ({ settings: { lastExportedAt } }, now) =>
  lastExportedAt ? capitalise(writeMoment(lastExportedAt, now)) : 'Never';
