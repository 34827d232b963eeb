import { addDays, dayOf, instantOf } from '../time/days';
import { writeLeft } from '../vials/describe';
import { daysToExpiry, EXPIRY_NOTICE_DAYS } from '../vials/stock';

const EXPIRY_TIME = '09:00';

const expiryInstant = (vial, daysBefore) =>
  instantOf(addDays(vial.expiresAt, -daysBefore), EXPIRY_TIME);

function nameVials({ settings, peptides }, [{ peptideId }, ...others]) {
  const count = others.length ? `${others.length + 1} vials` : 'A vial';
  return settings.detailedNotifications ? `${count} of ${peptides.get(peptideId).name}` : count;
}

/** Vials of one peptide and date share an alert, so that a boxful never crowds out a dose. */
export function expiryBatches(vials) {
  const batches = new Map();
  for (const vial of vials.filter(({ expiresAt }) => expiresAt)) {
    const key = vial.expiresAt + vial.peptideId;
    batches.set(key, [...(batches.get(key) ?? []), vial]);
  }
  return [...batches.values()];
}

/** The alert for a batch of vials, as it reads at an instant. */
export function expiryAlert(state, batch, instant) {
  const days = daysToExpiry(batch[0], instant);
  const when = ['today', 'tomorrow'][days] ?? `in ${days} days`;
  const news = days < 0 ? 'expired' : `${batch.length > 1 ? 'expire' : 'expires'} ${when}`;
  return {
    title: 'Check your vials',
    body: `${nameVials(state, batch)} ${news}.`,
    data: { vialId: batch[0].id },
  };
}

/** When a vial's expiry alerts are due, less those on a day that it has noted as `alerted`. */
export const expiryInstants = (vial) =>
  [EXPIRY_NOTICE_DAYS, 0]
    .map((daysBefore) => expiryInstant(vial, daysBefore))
    .filter((at) => !vial.alerted.includes(dayOf(at)));

export const scheduledExpiryAlerts = (state, vials) =>
  expiryBatches(vials).flatMap((batch) =>
    expiryInstants(batch[0]).map((at) => ({ at, ...expiryAlert(state, batch, at) })),
  );

/** The expiry condition that a vial is in, if the time to schedule its alert has passed. */
export function passedExpiryCondition(vial, now) {
  if (!vial.expiresAt || now < expiryInstant(vial, EXPIRY_NOTICE_DAYS)) return null;
  if (now >= expiryInstant(vial, 0)) return 'expiry-day';
  // On the morning of the day itself, its own alert is about to say the same.
  return daysToExpiry(vial, now) > 0 ? 'expiry-soon' : null;
}

export function lowStockAlert(state, vial) {
  const left = state.settings.detailedNotifications ? `: ${writeLeft(vial)} left` : '';
  return {
    title: 'Low stock',
    body: `${nameVials(state, [vial])} is running low${left}.`,
    data: { vialId: vial.id },
  };
}
