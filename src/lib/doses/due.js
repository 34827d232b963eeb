import { doseFor } from '../schedule/protocols';
import { nextVial } from '../vials/next-vial';
import { reviewInjection } from './review';

/** The sealed vial that saving a reviewed dose will offer to start, or null. */
export function sealedVialFor({ state, now, draft, vial, mustChoose, mix, plan, secondVial }) {
  // A calculator's mix that no open vial has may well be the next vial's.
  const isShort = vial ? !secondVial && plan?.cost.gt(mix.left) : !mustChoose || draft.figures;
  return (isShort && nextVial(state, draft.peptideId, now)?.vial) || null;
}

/** The review of what Done records for one reminder, or for those that share a syringe. */
export function dueInjection(state, reminders, { siteId }, now) {
  const doses = reminders.map((reminder) => ({
    ...doseFor(state, reminder),
    // A reminder that is far ahead has not been stored yet.
    reminderId: reminder.id ?? null,
  }));
  const review = reviewInjection(state, { doses, siteId, takenAt: null, isDone: true }, now);
  return {
    ...review,
    doses: review.doses.map((dose) => ({ ...dose, sealed: sealedVialFor(dose) })),
  };
}
