import { withdrawal } from '../draw/amounts';
import { sum } from '../numbers/exact';
import { usualDose } from '../schedule/usual-dose';
import { addDays, dayOf, daysBetween } from '../time/days';
import { lastDrawnFirst, lastVialOf } from './default-vial';
import { forecast } from './forecast';
import { groupBy, productOf } from './groups';
import { amountLeft, isLow } from './ledger';
import { mixOf } from './mix';
import { lastOpened, openingLike } from './next-vial';
import { opened } from './opening';
import { rememberByOwner } from './remember';
import { isExpiredOn, openVials, shareLeft } from './stock';

// The bar of a scheduled peptide is full from this many lead times of stock.
const FULL_AT_LEAD_TIMES = 6;
const LEAST_FULL_DAYS = 30;

/** Vials in use one by one, and sealed vials of one product together, as a kit may hold hundreds. */
const inLots = (vials) =>
  groupBy(vials, (vial) =>
    vial.state === 'on_hand' ? `${productOf(vial)} ${vial.balance}` : vial.id,
  );

/** IU is never added to mg. */
const amountsIn = (lots) =>
  groupBy(lots, ([{ unit }]) => unit).map((some) => ({
    unit: some[0][0].unit,
    amount: sum(some.map((lot) => amountLeft(lot[0]).mul(lot.length))),
  }));

/** How many of the user's usual dose these vials give; null if there is none, or it cannot be told. */
function usualDosesIn(state, peptide, lots, now) {
  const dose = usualDose(state, peptide.id);
  if (!dose) return null;
  const last = lastOpened(state, peptide.id);
  const counts = lots.flatMap(([vial, ...others]) => {
    const ready = vial.state === 'on_hand' ? opened(vial, openingLike(vial, last), now) : vial;
    const mix = mixOf(ready, peptide);
    const cost = withdrawal(dose, mix)?.cost;
    return cost ? mix.left.div(cost).mul(others.length + 1) : [];
  });
  return counts.length || !lots.length ? sum(counts).floor().valueOf() : null;
}

function shareOf({ vials, isScheduled, lastDay, shortDay }, leadDays, today) {
  if (!vials.length) return 0;
  if (!isScheduled) return vials.reduce((all, vial) => all + shareLeft(vial), 0) / vials.length;
  if (!shortDay) return 1;
  const fullDays = Math.max(leadDays * FULL_AT_LEAD_TIMES, LEAST_FULL_DAYS);
  return lastDay ? Math.min((daysBetween(today, lastDay) + 1) / fullDays, 1) : 0;
}

function workOutSupply(state, peptide, held, now) {
  const lastVial = lastVialOf(state, peptide.id);
  if (!held.length && !lastVial) return null;
  const today = dayOf(now);
  const { reorderLeadDays } = state.settings;
  const vials = held.filter((vial) => !isExpiredOn(vial, today));
  const lots = inLots(vials);
  const inUse = vials.filter((vial) => vial.state === 'in_use');
  const ahead = forecast(state, peptide, held, now);
  const reorderDay = ahead?.shortDay ? addDays(ahead.shortDay, -reorderLeadDays) : null;
  const supply = {
    peptide,
    held,
    vials,
    lastVial,
    openVial: lastDrawnFirst(inUse, lastVial?.id)[0] ?? null,
    amounts: amountsIn(lots),
    isScheduled: Boolean(ahead),
    ...(ahead ?? { doses: usualDosesIn(state, peptide, lots, now), lastDay: null, shortDay: null }),
    reorderDay,
    mustReorder: reorderDay !== null && reorderDay <= today,
    isLow: vials.length === 1 && inUse.length === 1 && isLow(inUse[0]),
  };
  const needsCare = supply.mustReorder || (supply.isLow && !ahead);
  return {
    ...supply,
    share: shareOf(supply, reorderLeadDays, today),
    tone: (!vials.length && 'alarm') || (needsCare ? 'caution' : 'good'),
  };
}

const rememberSupplies = rememberByOwner();

/**
 * The stock of each peptide whose vials are tracked. It `held` open vials, of which `vials` are
 * unexpired. With a schedule the rest is its forecast; with none, `doses` counts the usual dose.
 */
export function supplies(state, now) {
  const { vials, peptides, protocols, reminders, doseLogs, settings } = state;
  const inputs = [peptides, protocols, reminders, doseLogs, settings.reorderLeadDays, dayOf(now)];
  return rememberSupplies(vials, inputs, () => {
    const open = openVials(state);
    const heldOf = ({ id }) => open.filter(({ peptideId }) => peptideId === id);
    return peptides.all().flatMap((each) => workOutSupply(state, each, heldOf(each), now) ?? []);
  });
}

export const supplyOf = (state, peptideId, now) =>
  supplies(state, now).find(({ peptide }) => peptide.id === peptideId) ?? null;
