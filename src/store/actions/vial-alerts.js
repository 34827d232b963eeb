import {
  expiryAlert,
  expiryBatches,
  expiryInstants,
  lowStockAlert,
  passedExpiryCondition,
} from '@/src/lib/alerts/vials';
import { dayOf } from '@/src/lib/time/days';
import { isLow, openVials } from '@/src/lib/vials/stock';

/**
 * The alerts that no dose and no schedule will raise for what changed since the state `before`: a
 * date entered too late to schedule its alert, or a vial that a correction or a new threshold made
 * low. Each is noted on its vial, so that it is raised once.
 */
export function raiseVialAlerts(state, { before }, now) {
  const earlier = (vial) => before.vials.get(vial.id);
  const isNews = (vial, condition) => condition && !vial.alerted.includes(condition);
  const open = openVials(state);
  const low = open.filter(
    (vial) => isNews(vial, isLow(vial) && 'low') && earlier(vial) && !isLow(earlier(vial)),
  );
  const expiring = open.filter(
    (vial) =>
      isNews(vial, passedExpiryCondition(vial, now)) && earlier(vial)?.expiresAt !== vial.expiresAt,
  );

  const remove = [...new Set([...low, ...expiring])];
  const add = remove.map((vial) => ({
    ...vial,
    alerted: [
      ...vial.alerted,
      ...(low.includes(vial) ? ['low'] : []),
      ...(expiring.includes(vial) ? [passedExpiryCondition(vial, now)] : []),
    ],
  }));
  return {
    vials: state.vials.change({ remove, add }),
    result: [
      ...low.map((vial) => lowStockAlert(state, vial)),
      ...expiryBatches(expiring).map((batch) => expiryAlert(state, batch, now)),
    ],
  };
}

/** Notes today on vials whose expiry alert has come, as its hour comes again on a flight west. */
export function noteExpiryAlerts(state, now) {
  const today = dayOf(now);
  const remove = expiryBatches(openVials(state))
    .filter(([vial]) => expiryInstants(vial).some((at) => at <= now && dayOf(at) === today))
    .flat();
  const add = remove.map((vial) => ({ ...vial, alerted: [...vial.alerted, today] }));
  return { vials: state.vials.change({ remove, add }) };
}
