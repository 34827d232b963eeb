import { writeDose } from '../doses/describe';
import { doseOf, dosesAhead } from '../schedule/agenda';
import { addDays, instantOf } from '../time/days';
import { writeLeft } from '../vials/describe';
import { EXPIRY_NOTICE_DAYS, openVials } from '../vials/stock';

// iOS keeps 64 pending notifications and drops the rest.
const MOST_SCHEDULED = 60;
const HORIZON_DAYS = 400;
const EXPIRY_TIME = '09:00';
const RUNNING_OUT = 'This is the last alert scheduled. Open the app to keep them coming.';

const vialName = (state, vial) =>
  state.settings.detailedNotifications
    ? `Your vial of ${state.peptides.get(vial.peptideId).name}`
    : 'A vial';

function doseAlert(state, { protocolId, date, time, dueAt }) {
  const protocol = state.protocols.get(protocolId);
  const peptide = state.peptides.get(protocol.peptideId);
  const body = state.settings.detailedNotifications
    ? `${peptide.name}, ${writeDose(doseOf(protocol), peptide)}.`
    : `Your ${time} reminder.`;
  return { at: dueAt, title: 'A dose is due', body, data: { protocolId, date, time } };
}

const expiryAlerts = (state, vial) =>
  (vial.expiresAt ? [EXPIRY_NOTICE_DAYS, 0] : []).map((days) => ({
    at: instantOf(addDays(vial.expiresAt, -days), EXPIRY_TIME),
    title: 'Check your vials',
    body: `${vialName(state, vial)} expires ${days ? `in ${days} days` : 'today'}.`,
    data: { vialId: vial.id },
  }));

export const lowStockAlert = (state, vial) => ({
  title: 'Low stock',
  body: `${vialName(state, vial)} is running low${state.settings.detailedNotifications ? `: ${writeLeft(vial)} left` : ''}.`,
  data: { vialId: vial.id },
});

/** What should be scheduled now. An alert's `id` changes whenever anything about it does. */
export function plannedAlerts(state, now) {
  const doses = [];
  for (const reminder of dosesAhead(state, now, HORIZON_DAYS)) {
    if (reminder.dueAt > now) doses.push(doseAlert(state, reminder));
    if (doses.length > MOST_SCHEDULED) break;
  }
  const all = [...doses, ...openVials(state).flatMap((vial) => expiryAlerts(state, vial))]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
  const alerts = all.slice(0, MOST_SCHEDULED);
  if (all.length > alerts.length) alerts.at(-1).body += ` ${RUNNING_OUT}`;
  return alerts.map((alert) => ({
    ...alert,
    id: [alert.at, ...Object.values(alert.data), alert.body].join('|'),
  }));
}
