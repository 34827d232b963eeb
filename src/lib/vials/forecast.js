import { withdrawal } from '../draw/amounts';
import { withSharedDeadSpace } from '../draw/combined';
import { exact } from '../numbers/exact';
import { dosesAhead } from '../schedule/agenda';
import { slotsFrom } from '../schedule/days';
import { pendingReminders } from '../schedule/pending';
import { activeProtocols, doseFor } from '../schedule/protocols';
import { addDays, dayOf, instantOf } from '../time/days';
import { lastDrawnFirst, lastVialOf } from './default-vial';
import { mixOf } from './mix';
import { inStartingOrder, lastOpened, openingLike } from './next-vial';
import { opened } from './opening';
import { rememberByOwner } from './remember';
import { drawnBeside, syringePartners } from './shared-syringes';
import { firstToExpire, isExpiredOn, vialsOf } from './stock';

const FORECAST_DAYS = 365;

const WHOLE = exact(1);

const doseKey = ({ peptideId, amount, unit, part }) => `${peptideId} ${amount} ${unit} ${part}`;

/**
 * A peptide's scheduled doses as {dose, day, reminder}. An overdue one counts as today's. Each dose
 * lists the draws that are `beside` it in its syringe.
 */
export function* scheduledDoses(state, peptideId, now, days) {
  const today = dayOf(now);
  const partners = syringePartners(state, peptideId);
  for (const reminder of dosesAhead(state, now, days, peptideId)) {
    const dose = { ...reminder.dose, beside: drawnBeside(state, partners, reminder) };
    yield { dose, day: reminder.date < today ? today : reminder.date, reminder };
  }
}

/**
 * A peptide's vials, on paper. Doses come off them as the app would offer: from the default vial,
 * and when none holds a dose, from what is left and then from the next sealed one.
 */
export class Shelf {
  /** The sealed vials that the doses so far have started, each as it was opened. */
  started = [];

  drawnIds = new Set();

  /** `restock(last)` may give a sealed vial to start once there is no other. */
  constructor(state, peptideId, { restock } = {}) {
    this.peptide = state.peptides.get(peptideId);
    this.restock = restock;
    this.last = lastOpened(state, peptideId);
    this.lastDrawnId = lastVialOf(state, peptideId)?.id;
    this.inUse = vialsOf(state, peptideId, 'in_use').map((vial) => this.onPaper(vial));
    this.sealed = inStartingOrder(vialsOf(state, peptideId, 'on_hand'), this.last);
  }

  onPaper(vial) {
    const mix = mixOf(vial, this.peptide);
    return { id: vial.id, expiresAt: vial.expiresAt, mix, left: mix.left, costs: new Map() };
  }

  /** What a dose takes from a vial; null where IU and mass cannot meet. Few doses differ. */
  costIn({ mix, costs }, dose) {
    const draws = [{ dose, mix }, ...dose.beside];
    const key = draws.map((draw) => doseKey(draw.dose)).join();
    if (!costs.has(key)) {
      const [shared] = withSharedDeadSpace(draws);
      costs.set(key, withdrawal(dose, shared.mix)?.cost ?? null);
    }
    return costs.get(key);
  }

  startNext(day) {
    const index = this.sealed.findIndex((vial) => !isExpiredOn(vial, day));
    const sealed = index < 0 ? this.restock?.(this.last) : this.sealed.splice(index, 1)[0];
    if (!sealed) return null;
    this.last = opened(sealed, openingLike(sealed, this.last), instantOf(day, '12:00'));
    this.started.push(this.last);
    const vial = this.onPaper(this.last);
    this.inUse = [...this.inUse, vial].sort(firstToExpire);
    return vial;
  }

  drawFrom(vial, amount) {
    vial.left = vial.left.sub(amount);
    this.lastDrawnId = vial.id;
    this.drawnIds.add(vial.id);
  }

  /** Takes a dose on a day. It answers true, false if the vials fall short, or null if unknown. */
  take(dose, day) {
    this.inUse = this.inUse.filter((vial) => !isExpiredOn(vial, day));
    const queue = lastDrawnFirst(this.inUse, this.lastDrawnId);
    const holder = queue.find((vial) => this.costIn(vial, dose)?.lte(vial.left));
    if (!holder) return this.takeInParts(dose, day, queue);
    this.drawFrom(holder, this.costIn(holder, dose));
    return true;
  }

  /** Each vial in turn gives what it has of the share of the dose that is still `owed`. */
  takeInParts(dose, day, queue) {
    const sources = queue.filter(({ left }) => left.gt(0));
    let [owed, metOtherUnit] = [WHOLE, false];
    while (owed.gt(0)) {
      // Buying more would not help where a dose in IU cannot come off vials in mg.
      const isHopeless = metOtherUnit && !this.sealed.length;
      const vial = sources.shift() ?? (isHopeless ? null : this.startNext(day));
      if (!vial) return metOtherUnit && owed === WHOLE ? null : false;
      const cost = this.costIn(vial, dose)?.mul(owed);
      metOtherUnit ||= !cost;
      if (!cost) continue;
      const taken = cost.lte(vial.left) ? cost : vial.left;
      this.drawFrom(vial, taken);
      owed = owed.mul(cost.sub(taken)).div(cost);
    }
    this.inUse = this.inUse.filter(({ left }) => left.gt(0));
    return true;
  }
}

function workOutForecast(state, peptideId, now) {
  const shelf = new Shelf(state, peptideId);
  let [doses, lastDay] = [0, null];
  for (const { dose, day } of scheduledDoses(state, peptideId, now, FORECAST_DAYS)) {
    const isCovered = shelf.take(dose, day);
    if (isCovered === null) return null;
    if (!isCovered) return { doses, lastDay, shortDay: day };
    [doses, lastDay] = [doses + 1, day];
  }
  const beyond = addDays(dayOf(now), FORECAST_DAYS + 1);
  const goesOn = activeProtocols(state, peptideId).some(
    (protocol) => !slotsFrom(protocol, beyond).next().done,
  );
  return doses ? { doses, lastDay, shortDay: null, goesOn } : null;
}

const rememberForecast = rememberByOwner();

/**
 * How far a peptide's `held` vials go: how many scheduled `doses` they cover, the `lastDay` of
 * those, and the `shortDay` of the first that they do not. It looks a year ahead, and says whether
 * the schedule `goesOn` after that. Null where no dose can come off them.
 */
export function forecast(state, peptide, held, now) {
  const { id } = peptide;
  const pending = pendingReminders(state).filter((each) => doseFor(state, each)?.peptideId === id);
  // Only this peptide's records are compared, so that one Done does not work out every peptide again.
  const inputs = [state.protocols, dayOf(now), lastVialOf(state, id), lastOpened(state, id)];
  const partnerVials = syringePartners(state, id).map(({ vial }) => vial);
  return rememberForecast(peptide, [...inputs, ...held, ...pending, ...partnerVials], () =>
    workOutForecast(state, id, now),
  );
}
