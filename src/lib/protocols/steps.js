import { stepOn } from '../schedule/protocols';
import { addDays, daysBetween, latestOf } from '../time/days';

/*
 * A step is {from, amount, unit, afterDays}. It starts `afterDays` after the step before, and later
 * by any days that the protocol was paused in between. The first step has no `afterDays`.
 */

const pausedDaysBefore = (steps, index) =>
  steps[index] ? daysBetween(steps[index - 1].from, steps[index].from) - steps[index].afterDays : 0;

/** Dates the steps of a protocol that starts afresh on a day. */
export function stepsFrom(day, steps) {
  let from = day;
  return steps.map((step) => ({ ...step, from: (from = addDays(from, step.afterDays ?? 0)) }));
}

/** Dates the edited steps of a protocol under way. No edit moves it past a step unseen. */
export function editedSteps(old, steps, today) {
  const [first] = old;
  const isNewDose = first.amount !== steps[0].amount || first.unit !== steps[0].unit;
  const startsOver = isNewDose && old.length === 1;
  const dated = [{ ...steps[0], from: startsOver ? latestOf(first.from, today) : first.from }];
  const current = stepOn({ steps: old }, today);

  for (const [index, step] of [...steps.entries()].slice(1)) {
    let from = addDays(dated.at(-1).from, step.afterDays + pausedDaysBefore(old, index));
    const wouldBeOver = index > current && from < today;
    // A step that was open-ended counts its new length from today, and a shortened one ends today.
    if (wouldBeOver) from = old[index] ? today : addDays(today, step.afterDays);
    dated.push({ ...step, from });
  }
  return dated;
}

/** Puts off every step from `index` on. */
const putOff = (steps, index, days) =>
  steps.map((step, at) => (at >= index ? { ...step, from: addDays(step.from, days) } : step));

/** Paused days do not count toward a step. */
export function stepsAfterPause(steps, pausedOn, today) {
  const days = daysBetween(latestOf(pausedOn, steps[0].from), today);
  return days > 0 ? putOff(steps, stepOn({ steps }, pausedOn) + 1, days) : steps;
}

/** Takes back up to `days` of the pause that these steps have gained since they were `earlier`. */
export function stepsLessPause(steps, earlier, days) {
  const gained = (index) => pausedDaysBefore(steps, index) - pausedDaysBefore(earlier, index);
  const index = steps.findIndex((_, at) => at > 0 && gained(at) > 0);
  return index < 0 ? steps : putOff(steps, index, -Math.min(days, gained(index)));
}

/** Lengthens the step before `index`, so that the step at `index` starts on a later day. */
export function stepsStartingOn(steps, index, day) {
  const days = daysBetween(steps[index].from, day);
  return putOff(steps, index, days).map((step, at) =>
    at === index ? { ...step, afterDays: step.afterDays + days } : step,
  );
}
