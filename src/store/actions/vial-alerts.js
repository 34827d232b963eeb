import {
  expiryAlert,
  expiryBatches,
  expiryInstants,
  isReorderSpent,
  lowStockAlert,
  passedExpiryCondition,
  reorderAlert,
  reorderInstant,
  reorderWitnesses,
} from '@/src/lib/alerts/vials';
import { DAY, dayOf } from '@/src/lib/time/days';
import { isLow } from '@/src/lib/vials/ledger';
import { openVials } from '@/src/lib/vials/stock';
import { supplies, supplyOf } from '@/src/lib/vials/supply';

// Skipping a few doses moves the day that stock runs out, and must not bring the alert again.
const REORDER_RENEWED_BEYOND = 7 * DAY;

/** Vials that a correction, a loss or a new threshold made low. A dose raises its own alert. */
function lowNews(state, earlier, now) {
  return openVials(state)
    .filter((vial) => earlier.has(vial.id) && earlier.get(vial.id) !== vial)
    .filter((vial) => isLow(vial) && !isLow(earlier.get(vial.id)) && !vial.alerted.includes('low'))
    .map((vial) => ({ vials: [vial], mark: 'low', alert: lowStockAlert(state, vial, now) }));
}

/** Dates that were entered too late for their alerts to be scheduled. */
function expiryNews(state, earlier, now) {
  const redated = openVials(state).filter(
    (vial) => earlier.get(vial.id)?.expiresAt !== vial.expiresAt,
  );
  return expiryBatches(redated).flatMap((batch) => {
    const mark = passedExpiryCondition(batch[0], now);
    const vials = batch.filter(({ alerted }) => mark && !alerted.includes(mark));
    return vials.length ? { vials, mark, alert: expiryAlert(state, vials, now) } : [];
  });
}

const hasGrown = ({ amounts }, earlier) =>
  amounts.some(({ amount, unit }) =>
    amount.gt(earlier?.amounts.find((each) => each.unit === unit)?.amount ?? 0),
  );

/** A reorder that time alone brought had its alert scheduled, so that one is only noted. */
function reorderNews(state, before, now) {
  return supplies(state, now).flatMap((supply) => {
    const [at, vials] = [reorderInstant(supply), reorderWitnesses(supply)];
    const earlier = () => supplyOf(before, supply.peptide.id, now);
    if (isReorderSpent(supply)) {
      const isRenewed =
        at > now + REORDER_RENEWED_BEYOND || (at > now && hasGrown(supply, earlier()));
      return isRenewed ? { vials, unmark: 'reorder' } : [];
    }
    if (at > now) return [];
    const isNews = reorderInstant(earlier()) > now;
    return { vials, mark: 'reorder', alert: isNews && reorderAlert(state, supply, now) };
  });
}

/**
 * The alerts that no dose and no schedule will raise for what changed since the state `before`.
 * Each is noted on its vials, so that it is raised once.
 */
export function raiseVialAlerts(state, { before }, now) {
  const earlier = new Map(openVials(before).map((vial) => [vial.id, vial]));
  const news = [
    ...lowNews(state, earlier, now),
    ...expiryNews(state, earlier, now),
    ...reorderNews(state, before, now),
  ];
  const marks = new Map();
  for (const { vials, mark, unmark } of news) {
    for (const vial of vials) {
      const had = marks.get(vial) ?? vial.alerted;
      if (mark && !had.includes(mark)) marks.set(vial, [...had, mark]);
      if (had.includes(unmark))
        marks.set(
          vial,
          had.filter((each) => each !== unmark),
        );
    }
  }
  const add = [...marks].map(([vial, alerted]) => ({ ...vial, alerted }));
  return {
    vials: state.vials.change({ remove: [...marks.keys()], add }),
    result: news.map(({ alert }) => alert).filter(Boolean),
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
