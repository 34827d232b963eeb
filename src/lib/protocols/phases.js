import { toExactText } from '../numbers/exact';
import { horizonOf } from '../schedule/agenda';
import { daysOff } from '../schedule/completion';
import { hasRunOut } from '../schedule/days';
import { completedBy } from '../schedule/matching';
import { scheduleOf } from '../schedule/patterns';
import { currentPhase } from '../schedule/protocols';
import { addDays, dayOf } from '../time/days';
import { editedSteps, stepsFrom } from './steps';
import { transitionTo } from './transition';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const timingOf = (protocol, phase) => [
  scheduleOf(phase),
  phase.countFrom,
  phase.course ?? null,
  protocol.startDate,
];

// A phase's first slots can reach a day past the horizon, and its pattern starts the day after.
const DAYS_PAST_HORIZON = 2;

/** False for a phase that upkeep has not started, or that was planned under a fast clock. */
const isUnderWay = (phase, now) =>
  Boolean(phase.from) &&
  phase.from <= addDays(horizonOf({ phases: [phase] }, now), DAYS_PAST_HORIZON);

/**
 * Adds a phase to a protocol, whose own fields are already as they will be. The change gives:
 *
 * - `old`: the protocol before, unless it is new.
 * - `idleSince`: since when it has given no reminders, if it is resumed. It is 0 if it is new.
 * - `recounts`: whether its days now count from the last dose.
 * - `afresh`: whether to plan its first days again, though its schedule is the same.
 *
 * It answers a plan for `withPlan` to store: the `protocol`, whether it `isNewSchedule`, and the
 * reminders that `transitionTo` has `replaced` and `completed`.
 */
export function withPhase(state, protocol, phase, { old, afresh, ...change }, now) {
  const previous = old && !afresh ? currentPhase(old) : null;
  const keepsSchedule =
    previous &&
    isUnderWay(previous, now) &&
    isSame(timingOf(old, previous), timingOf(protocol, phase));
  const { from, firstSlots } = keepsSchedule
    ? previous
    : { from: addDays(dayOf(now), -1), firstSlots: [] };

  // A phase that never started has no reminders, and only the last has a use for its first slots.
  const past = (old?.phases ?? [])
    .filter((each) => each.from)
    .map(({ firstSlots, ...each }) => each);
  const withStart = (start) => ({ ...protocol, phases: [...past, { ...phase, ...start }] });
  const { replaced, completed, ...start } = transitionTo(
    state,
    withStart({ from, firstSlots }),
    { ...change, old, isNewSchedule: !keepsSchedule },
    now,
  );
  const changed = { ...withStart(start), changedAt: now };
  return { protocol: changed, replaced, completed, isNewSchedule: !keepsSchedule };
}

/** The day that a peptide's last dose counts for: a dose just after midnight is the evening's. */
function lastDoseDay(state, peptideId, now) {
  const [log] = state.doseLogs.newest(1, {
    inPage: (page) => page.mayHold(peptideId),
    matches: (each) => each.peptideId === peptideId && each.takenAt <= now,
  });
  const reminder = completedBy(state, log);
  return reminder && !daysOff(reminder, log.takenAt) ? reminder.date : log && dayOf(log.takenAt);
}

/** The phase that the user's input describes, and whether it `recounts` from the last dose. */
function phaseFrom(state, input, old, now) {
  const { dose, unit = 'mcg', part, laterSteps = [], course, startDate } = input;
  const steps = [{ dose, unit }, ...laterSteps].map(({ dose, ...step }) => ({
    ...step,
    amount: toExactText(dose),
  }));
  const schedule = scheduleOf(input);
  const previous = old?.startDate === startDate ? currentPhase(old) : null;
  const keepsCount =
    previous?.scheduleType === schedule.scheduleType && previous.everyNDays === schedule.everyNDays;
  const recountFrom =
    previous && schedule.everyNDays && !keepsCount && lastDoseDay(state, input.peptideId, now);
  const phase = {
    ...schedule,
    countFrom: recountFrom || (keepsCount ? previous.countFrom : startDate),
    steps: previous
      ? editedSteps(previous.steps, steps, dayOf(old.pausedAt ?? now))
      : stepsFrom(startDate, steps),
    ...(part != null && { part }),
    ...(course && { course: { weeksOn: course.weeksOn, weeksOff: course.weeksOff ?? null } }),
  };
  return { phase, recounts: Boolean(recountFrom) };
}

const dosingOf = ({ peptideId }, { steps, part = null }) => [
  peptideId,
  part,
  steps.map(({ from, amount, unit }) => [from, amount, unit]),
];

const planOf = (protocol, phase) => [
  timingOf(protocol, phase),
  dosingOf(protocol, phase),
  protocol.endDate,
];

/** One that has passed its last day carries on when that day is moved on or cleared. */
function isExtended(old, protocol, phase, now) {
  const today = dayOf(now);
  return old.status === 'ended' && hasRunOut(old, today) && !hasRunOut(protocol, today, phase);
}

/** What saving a protocol's `input` would make of it, as `withPhase` answers. It saves nothing. */
export function planProtocol(state, { startDate, endDate = null, ...input }, now) {
  const old = state.protocols.get(input.id);
  const { id, peptideId } = input;
  const dates = { startDate: startDate ?? old?.startDate ?? dayOf(now), endDate };
  const protocol = { status: 'active', createdAt: now, ...old, id, peptideId, ...dates };
  const { phase, recounts } = phaseFrom(state, { ...input, ...dates }, old, now);

  if (!old) return withPhase(state, protocol, phase, { idleSince: 0 }, now);
  if (isSame(planOf(old, currentPhase(old)), planOf(protocol, phase))) {
    return { protocol, replaced: [], completed: [] };
  }
  if (!isExtended(old, protocol, phase, now)) {
    return withPhase(state, protocol, phase, { old, recounts }, now);
  }
  const revived = { ...protocol, ranOut: false, status: old.pausedAt ? 'paused' : 'active' };
  return withPhase(state, revived, phase, { old, recounts, idleSince: 0 }, now);
}
