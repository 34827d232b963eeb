import { writeDose } from '../draw/describe-dose';
import { dosesAhead } from '../schedule/agenda';
import { dueTimeOf } from '../schedule/days';
import { doseOf } from '../schedule/protocols';
import { openVials } from '../vials/stock';
import { scheduledExpiryAlerts } from './vials';

// iOS keeps 64 pending notifications and drops the rest.
const MOST_SCHEDULED = 60;
const HORIZON_DAYS = 400;
const RUNNING_OUT = 'This is the last alert scheduled. Open the app to keep them coming.';

function doseAlert(state, reminder) {
  const { protocolId, date, time, dueAt } = reminder;
  const protocol = state.protocols.get(protocolId);
  const peptide = state.peptides.get(protocol.peptideId);
  const body = state.settings.detailedNotifications
    ? `${peptide.name}, ${writeDose(doseOf(protocol), peptide)}.`
    : `Your ${dueTimeOf(reminder)} reminder.`;
  return { at: dueAt, title: 'A dose is due', body, data: { protocolId, date, time } };
}

/** What should be scheduled now. An alert's `id` changes whenever anything about it does. */
export function plannedAlerts(state, now) {
  const doses = [];
  for (const reminder of dosesAhead(state, now, HORIZON_DAYS)) {
    if (reminder.dueAt > now) doses.push(doseAlert(state, reminder));
    if (doses.length > MOST_SCHEDULED) break;
  }
  const all = [...doses, ...scheduledExpiryAlerts(state, openVials(state))]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
  const alerts = all.slice(0, MOST_SCHEDULED);
  if (all.length > alerts.length) alerts.at(-1).body += ` ${RUNNING_OUT}`;
  return alerts.map((alert) => ({
    ...alert,
    id: [alert.at, ...Object.values(alert.data), alert.body].join('|'),
  }));
}
