import { writeTyped } from '../numbers/write';
import { addDays, dayOf, instantOf } from '../time/days';
import { writeLeft } from '../vials/describe';
import { listOf } from '../words';
import { describeReach } from '../vials/describe-supply';
import { groupBy } from '../vials/groups';
import { daysToExpiry, EXPIRY_NOTICE_DAYS, isExpired, openVials } from '../vials/stock';
import { supplies } from '../vials/supply';

const ALERT_TIME = '09:00';

const expiryInstant = (vial, daysBefore) =>
  instantOf(addDays(vial.expiresAt, -daysBefore), ALERT_TIME);

function nameVials({ settings, peptides }, [{ peptideId }, ...others]) {
  const count = others.length ? `${others.length + 1} vials` : 'A vial';
  return settings.detailedNotifications ? `${count} of ${peptides.get(peptideId).name}` : count;
}

/** Vials of one peptide and date share an alert, so that a boxful never crowds out a dose. */
export const expiryBatches = (vials) =>
  groupBy(
    vials.filter(({ expiresAt }) => expiresAt),
    (vial) => vial.expiresAt + vial.peptideId,
  );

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

const scheduledExpiryAlerts = (state, vials) =>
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

function describeSpares(state, vial, now) {
  const others = openVials(state).filter(
    (each) => each.peptideId === vial.peptideId && each.id !== vial.id && !isExpired(each, now),
  );
  const sealed = others.filter((each) => each.state === 'on_hand').length;
  const inUse = others.length - sealed;
  const spares = [
    inUse && `${writeTyped(inUse, 'vials')} in use`,
    sealed && `${writeTyped(sealed)} sealed ${sealed > 1 ? 'vials' : 'vial'}`,
  ].filter(Boolean);
  return spares.length ? `You still have ${listOf(spares)}.` : 'You have no other.';
}

export function lowStockAlert(state, vial, now) {
  const isEmpty = vial.state === 'empty';
  const left = state.settings.detailedNotifications ? `: ${writeLeft(vial)} left` : '';
  const news = isEmpty ? 'is empty' : `is running low${left}`;
  return {
    title: isEmpty ? 'Empty vial' : 'Low stock',
    body: `${nameVials(state, [vial])} ${news}. ${describeSpares(state, vial, now)}`,
    data: { vialId: vial.id },
  };
}

/** When a peptide's reorder alert is due. It never is while its stock covers the schedule. */
export const reorderInstant = (supply) =>
  supply?.reorderDay ? instantOf(supply.reorderDay, ALERT_TIME) : Infinity;

/** The vials that remember a peptide's reorder alert. A new vial does not, and so renews it. */
export const reorderWitnesses = ({ held, lastVial }) => (held.length ? held : [lastVial]);

export const isReorderSpent = (supply) =>
  reorderWitnesses(supply).every(({ alerted }) => alerted.includes('reorder'));

export function reorderAlert({ settings }, supply, instant) {
  const name = settings.detailedNotifications ? supply.peptide.name : 'One of your peptides';
  const news = supply.vials.length ? describeReach(supply, instant) : 'No usable vial is left';
  return {
    title: 'Time to reorder',
    body: `${name} is running out. ${news}.`,
    data: { peptideId: supply.peptide.id },
  };
}

/** The expiry and reorder alerts that follow from the date alone. Some may be past. */
export const scheduledStockAlerts = (state, now) => [
  ...scheduledExpiryAlerts(state, openVials(state)),
  ...supplies(state, now)
    .filter((supply) => supply.reorderDay && !isReorderSpent(supply))
    .map((supply) => {
      const at = reorderInstant(supply);
      return { at, ...reorderAlert(state, supply, at) };
    }),
];
