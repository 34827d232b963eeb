import { withPhase } from '@/src/lib/protocols/phases';
import { stepsAfterPause, stepsLessPause } from '@/src/lib/protocols/steps';
import { GRACE, remindersOf } from '@/src/lib/schedule/agenda';
import { hasRunOut, slotKey } from '@/src/lib/schedule/days';
import { isAnswered, isPending } from '@/src/lib/schedule/pending';
import { currentPhase } from '@/src/lib/schedule/protocols';
import { addDays, DAY, dayOf, daysBetween } from '@/src/lib/time/days';
import { daysAhead, lastReading } from './clock-doubt';
import { withPlan } from './phases';

/* Makes a change that was made under a wrong clock hold from now, as a new phase. */

const withoutReminders = (state, remove) => ({
  ...state,
  reminders: state.reminders.change({ remove }),
});

const dosesOf = (state, { id }) => state.doseLogs.where('protocolId', id);

const stepsMoved = (steps, daysAt) =>
  steps.map((step, index) => ({ ...step, from: addDays(step.from, daysAt(index)) }));

/**
 * Where the start of a protocol made under a fast clock moves `from` and `to`, so that it keeps the
 * days that it has run. Null for a start that the user chose.
 */
export function startBroughtBack(state, protocol, now) {
  const { startDate, createdAt, changedAt, peptideId } = protocol;
  const today = dayOf(now);
  // One that the earlier date brings back to life would give the same doses.
  const runsAgain = (each) =>
    each.peptideId === peptideId && each.ranOut && !hasRunOut(each, today);
  if (startDate <= today || startDate !== dayOf(createdAt)) return null;
  if (state.protocols.all().some(runsAgain)) return null;
  const last = lastReading(createdAt, [
    changedAt,
    ...dosesOf(state, protocol).map((d) => d.takenAt),
  ]);
  return { from: startDate, to: addDays(startDate, -daysAhead(last, now)) };
}

/** The current phase, with the dates that it took from a fast clock earlier by some days. */
function phaseBroughtBack(protocol, days, now) {
  const [phase, earlier] = [currentPhase(protocol), protocol.phases.at(-2)];
  const { startDate, changedAt, doubt } = protocol;
  const isClocks = (day) => doubt.start || (day > dayOf(now) && day > startDate);
  // No date but the clock's moves, and none to before the start.
  const back = (day) =>
    isClocks(day) ? Math.max(-days, daysBetween(day, doubt.start?.to ?? startDate)) : 0;
  const hasLongPause = earlier && !doubt.start && phase.from > dayOf(changedAt);
  // A pause that was ended under a fast clock did not last as long as it seemed to.
  const steps = hasLongPause ? stepsLessPause(phase.steps, earlier.steps, days) : phase.steps;
  return {
    ...phase,
    countFrom: addDays(phase.countFrom, back(phase.countFrom)),
    steps: stepsMoved(steps, () => back(steps[0].from)),
  };
}

/** The doses that were logged ahead keep their dates, but they were taken, and do not come again. */
function planAfterDosesAhead(state, protocol, phase, days, now) {
  const taken = dosesOf(state, protocol).map((dose) => ({
    ...dose,
    id: `${dose.id} as taken`,
    takenAt: Math.min(dose.takenAt - days * DAY, now),
  }));
  const asTaken = { ...state, doseLogs: state.doseLogs.change({ add: taken }) };
  const change = { old: protocol, afresh: true, idleSince: 0 };
  const plan = withPhase(asTaken, protocol, phase, change, now);
  const covered = plan.completed.map(slotKey);
  const planned = currentPhase(plan.protocol);
  const firstSlots = planned.firstSlots.filter((slot) => !covered.includes(slotKey(slot)));
  return { ...plan, completed: [], protocol: { phases: [{ ...planned, firstSlots }] } };
}

/** After a fast clock. The earlier phases and `changedAt` stay whole, so that this can be undone. */
export function withChangeBroughtBack(initial, protocol, now) {
  const unanswered = remindersOf(initial, protocol, dayOf(now - GRACE)).filter(
    (each) => !isAnswered(each) && each.dueAt > now - GRACE,
  );
  const state = withoutReminders(initial, unanswered);
  const { start } = protocol.doubt;
  const days = start ? daysBetween(start.to, start.from) : daysAhead(protocol.changedAt, now);
  const redated = {
    ...protocol,
    startDate: start?.to ?? protocol.startDate,
    pausedAt: protocol.pausedAt && Math.min(protocol.pausedAt, now),
  };
  const phase = phaseBroughtBack(protocol, days, now);
  const plan = start
    ? planAfterDosesAhead(state, redated, phase, days, now)
    : withPhase(state, redated, phase, { old: protocol, afresh: true }, now);
  const phases = [...protocol.phases, currentPhase(plan.protocol)];
  return withPlan(state, { ...plan, protocol: { ...redated, phases } });
}

/** A protocol and its current phase, with the dates that were brought back for nothing as before. */
function movedHome(protocol, { broughtBack, phaseCount, start }) {
  const phase = currentPhase(protocol);
  const [was, back] = protocol.phases.slice(phaseCount - 1);
  // A start date that the user has changed since has dated everything anew.
  const isRestarted = start && protocol.startDate !== start.to;
  if (!broughtBack || !back || isRestarted) return [protocol, phase];
  const daysAt = (index) => {
    const at = Math.min(index, back.steps.length - 1);
    return phase.steps[0].from === back.steps[0].from || start
      ? daysBetween(back.steps[at].from, was.steps[at].from)
      : 0;
  };
  const countFrom = phase.countFrom === back.countFrom ? was.countFrom : phase.countFrom;
  return [
    { ...protocol, startDate: start?.from ?? protocol.startDate },
    { ...phase, countFrom, steps: stepsMoved(phase.steps, daysAt) },
  ];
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
      createdAt: Math.min(protocol.createdAt + days * DAY, now),
    },
    {
      ...phase,
      countFrom: moved(phase.countFrom),
      steps: stepsMoved(phase.steps, () => days),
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
  const days = daysBehind(state, old, doubt, now);
  const [protocol, phase] = days ? movedBy(days, old, now) : movedHome(old, doubt);
  const pausedAt = old.pausedAt && (doubt.pausedAt ?? now);
  const wasResumed = doubt.pausedAt && !old.pausedAt;
  const steps = wasResumed
    ? stepsAfterPause(phase.steps, dayOf(doubt.pausedAt), dayOf(now))
    : phase.steps;
  const change = { old, afresh: true, idleSince: 0 };
  const plan = withPhase(state, { ...protocol, pausedAt }, { ...phase, steps }, change, now);
  return withPlan(state, plan);
}
