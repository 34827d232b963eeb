import { writeDose } from '../draw/describe-dose';
import { dosesAhead } from '../schedule/agenda';
import { dueTimeOf } from '../schedule/days';
import { bySyringe } from '../schedule/due';
import { scheduledStockAlerts } from './vials';

// iOS keeps 64 pending notifications and drops the rest.
const MOST_SCHEDULED = 60;
const HORIZON_DAYS = 400;
const RUNNING_OUT = 'This is the last alert scheduled. Open the app to keep them coming.';

const alertTimeOf = ({ dueAt, snoozedUntil }) => Math.max(dueAt, snoozedUntil ?? 0);

function describeDose({ peptides }, { dose }) {
  const peptide = peptides.get(dose.peptideId);
  return `${peptide.name}, ${writeDose(dose, peptide)}.`;
}

/** The one alert for reminders that share a syringe, or for a reminder alone. */
function doseAlert(state, reminders) {
  const [first] = reminders;
  const { protocolId, date, time } = first;
  const body = state.settings.detailedNotifications
    ? reminders.map((each) => describeDose(state, each)).join(' ')
    : `Your ${dueTimeOf(first)} reminder.`;
  return { at: alertTimeOf(first), title: 'A dose is due', body, data: { protocolId, date, time } };
}

/** One more dose alert than can be scheduled, where there are that many. */
function doseAlerts(state, now) {
  const alerts = [];
  let together = [];
  const finish = () => alerts.push(...bySyringe(state, together).map((g) => doseAlert(state, g)));
  for (const reminder of dosesAhead(state, now, HORIZON_DAYS)) {
    if (alertTimeOf(reminder) <= now) continue;
    if (together[0]?.dueAt !== reminder.dueAt) {
      finish();
      if (alerts.length > MOST_SCHEDULED) return alerts;
      together = [];
    }
    together.push(reminder);
  }
  finish();
  return alerts;
}

/** What should be scheduled now. An alert's `id` changes whenever anything about it does. */
export function plannedAlerts(state, now) {
  const all = [...doseAlerts(state, now), ...scheduledStockAlerts(state, now)]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
  const alerts = all.slice(0, MOST_SCHEDULED).map((alert) => ({ ...alert }));
  if (all.length > alerts.length) alerts.at(-1).body += ` ${RUNNING_OUT}`;
  return alerts.map((alert) => ({
    ...alert,
    id: [alert.at, ...Object.values(alert.data), alert.body].join('|'),
  }));
}
