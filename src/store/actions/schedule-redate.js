import { withPhase } from '@/src/lib/protocols/phases';
import { stepsAfterPause, stepsLessPause } from '@/src/lib/protocols/steps';
import { GRACE, remindersOf } from '@/src/lib/schedule/agenda';
import { isAnswered, isPending } from '@/src/lib/schedule/pending';
import { currentPhase } from '@/src/lib/schedule/protocols';
import { addDays, DAY, dayOf, daysBetween } from '@/src/lib/time/days';
import { withPlan } from './phases';

/* Makes a change that was made under a wrong clock hold from now, as a new phase. */

const withoutReminders = (state, remove) => ({
  ...state,
  reminders: state.reminders.change({ remove }),
});

/** A pause that was ended under a fast clock did not last as long as it seemed to. */
function phaseBroughtBack(protocol, now) {
  const [phase, earlier] = [currentPhase(protocol), protocol.phases.at(-2)];
  const changedOn = dayOf(protocol.changedAt);
  if (!earlier || phase.from <= changedOn) return phase;
  const daysAhead = daysBetween(dayOf(now), changedOn);
  return { ...phase, steps: stepsLessPause(phase.steps, earlier.steps, daysAhead) };
}

/** After a fast clock. The earlier phases and `changedAt` stay whole, so that this can be undone. */
export function withChangeBroughtBack(initial, protocol, now) {
  const unanswered = remindersOf(initial, protocol, dayOf(now - GRACE)).filter(
    (each) => !isAnswered(each) && each.dueAt > now - GRACE,
  );
  const state = withoutReminders(initial, unanswered);
  const redated = { ...protocol, pausedAt: protocol.pausedAt && Math.min(protocol.pausedAt, now) };
  const change = { old: protocol, afresh: true };
  const plan = withPhase(state, redated, phaseBroughtBack(protocol, now), change, now);
  const phases = [...protocol.phases, currentPhase(plan.protocol)];
  return withPlan(state, { ...plan, protocol: { ...redated, phases } });
}

/** By how many days the dates of a protocol are out, if it was made under the slow clock. */
function daysBehind(state, protocol, { since }, now) {
  if (protocol.createdAt !== since) return 0;
  const lastAnswered = remindersOf(state, protocol, dayOf(since)).findLast(isAnswered);
  const lastSlowDay = lastAnswered?.date ?? dayOf(since);
  const days = daysBetween(lastSlowDay, dayOf(now));
  // A start that is nearer to the true date was typed from a true calendar.
  return daysBetween(lastSlowDay, protocol.startDate) < days / 2 ? days : 0;
}

/** A protocol and its current phase, with every date later by some days. */
function movedBy(days, protocol, now) {
  const phase = currentPhase(protocol);
  const moved = (day) => day && addDays(day, days);
  return [
    {
      ...protocol,
      startDate: moved(protocol.startDate),
      endDate: moved(protocol.endDate),
      createdAt: days ? Math.min(protocol.createdAt + days * DAY, now) : protocol.createdAt,
    },
    {
      ...phase,
      countFrom: moved(phase.countFrom),
      steps: phase.steps.map((step) => ({ ...step, from: moved(step.from) })),
      ...(phase.customDates && { customDates: phase.customDates.map(moved) }),
    },
  ];
}

/** After a slow clock. The days that the clock jumped over are not missed, and pass no step. */
export function withChangeBroughtForward(initial, old, doubt, now) {
  const jumpedOver = remindersOf(initial, old, dayOf(doubt.since - GRACE)).filter(
    (each) => isPending(each) && each.dueAt <= now - GRACE,
  );
  const state = withoutReminders(initial, jumpedOver);
  const [protocol, phase] = movedBy(daysBehind(state, old, doubt, now), old, now);
  const pausedAt = old.pausedAt && (doubt.pausedAt ?? now);
  const wasResumed = doubt.pausedAt && !old.pausedAt;
  const steps = wasResumed
    ? stepsAfterPause(phase.steps, dayOf(doubt.pausedAt), dayOf(now))
    : phase.steps;
  const change = { old, afresh: true, idleSince: 0 };
  const plan = withPhase(state, { ...protocol, pausedAt }, { ...phase, steps }, change, now);
  return withPlan(state, plan);
}
