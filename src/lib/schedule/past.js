import { addDays, dayOf, instantOf } from '../time/days';
import { remindersOf } from './agenda';
import { fallsOn } from './days';
import { currentPhase, doseOn, phaseOf } from './protocols';

/**
 * The doses that a protocol's schedule gave before the app reminded of any, oldest first, as
 * {date, time, dueAt, dose}.
 */
export function pastDoses(state, protocol, now) {
  const [first] = remindersOf(state, protocol, protocol.startDate);
  const earliest = first && phaseOf(protocol, first);
  // Only a later phase knows of a start date that has been moved back.
  const phase = earliest?.countFrom === protocol.startDate ? earliest : currentPhase(protocol);
  const until = Math.min(first?.dueAt ?? now, protocol.createdAt, now);

  const doses = [];
  for (let date = protocol.startDate; date <= dayOf(until); date = addDays(date, 1)) {
    if (!fallsOn(protocol, date, phase)) continue;
    const dose = doseOn(protocol, date, phase);
    doses.push(...phase.times.map((time) => ({ date, time, dueAt: instantOf(date, time), dose })));
  }
  return doses.filter(({ dueAt }) => dueAt < until);
}
