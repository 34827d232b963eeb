import { withPhase } from '@/src/lib/protocols/phases';
import { stepsLessPause } from '@/src/lib/protocols/steps';
import { GRACE, horizonOf, remindersOf } from '@/src/lib/schedule/agenda';
import { hasRunOut, isPlanned } from '@/src/lib/schedule/days';
import { isAnswered, isPending } from '@/src/lib/schedule/pending';
import { currentPhase, isRunning } from '@/src/lib/schedule/protocols';
import { addDays, DAY, dayOf, daysBetween, HOUR, latestOf } from '@/src/lib/time/days';
import { withPlan } from './phases';

/*
 * What follows from the date, undone when the date goes back. The app cannot know whether the clock
 * is wrong now or was wrong before, so it takes back only what upkeep would work out again.
 */

const ONE_SITTING = HOUR;
const LONGEST_LULL = 30 * DAY;

export const isChangedLater = ({ changedAt }, now) => changedAt > now + ONE_SITTING;

/** A protocol has ended while its last day is past, and no longer than that. */
export function withStatusByDate(state, protocol, now) {
  const isOver = hasRunOut(protocol, dayOf(now));
  const endedByUser = protocol.status === 'ended' && !protocol.ranOut;
  if (endedByUser || isOver === protocol.ranOut) return state;
  const otherwise = protocol.pausedAt ? 'paused' : 'active';
  const fields = { status: isOver ? 'ended' : otherwise, ranOut: isOver };
  return { ...state, protocols: state.protocols.update(protocol, fields) };
}

/** A pause that was ended under a fast clock did not last as long as it seemed to. */
function phaseBroughtBack(protocol, now) {
  const [phase, earlier] = [currentPhase(protocol), protocol.phases.at(-2)];
  const changedOn = dayOf(protocol.changedAt);
  if (!earlier || phase.from <= changedOn) return phase;
  const daysAhead = daysBetween(dayOf(now), changedOn);
  return { ...phase, steps: stepsLessPause(phase.steps, earlier.steps, daysAhead) };
}

/**
 * A change that is dated after now was made under a fast clock if the user's doses do not carry on
 * from now toward it. It then holds from now. If they do, it is this clock that is behind.
 */
export function withChangeBroughtBack(state, protocol, now) {
  if (!isChangedLater(protocol, now) || protocol.createdAt > now) return state;
  const [{ takenAt: nextDoseAt = Infinity } = {}] = state.doseLogs.between(
    now + 1,
    protocol.changedAt,
  );
  if (nextDoseAt < Math.min(protocol.changedAt - ONE_SITTING, now + LONGEST_LULL)) return state;

  const remove = remindersOf(state, protocol, dayOf(now - GRACE)).filter(
    (each) => !isAnswered(each) && each.dueAt > now - GRACE && each.dueAt < nextDoseAt,
  );
  const cleared = { ...state, reminders: state.reminders.change({ remove }) };
  const redated = { ...protocol, pausedAt: protocol.pausedAt && Math.min(protocol.pausedAt, now) };
  const change = { old: protocol, afresh: true };
  return withPlan(
    cleared,
    withPhase(cleared, redated, phaseBroughtBack(protocol, now), change, now),
  );
}

/** Reopens what was missed ahead of its time, and drops what was planned from a later date. */
export function withEarlyMissesUndone(state, protocol, now) {
  if (!isRunning(protocol)) return state;
  const own = remindersOf(state, protocol, addDays(dayOf(now), -1));
  const keptThrough = latestOf(horizonOf(protocol, now), own.findLast(isAnswered)?.date ?? '');
  const open = own.filter(
    (each) =>
      (each.date > keptThrough || (each.status === 'missed' && each.dueAt > now - GRACE)) &&
      (isPending(each) || each.phase === protocol.phases.length - 1) &&
      isPlanned(protocol, each),
  );
  const add = open
    .filter(({ date }) => date <= keptThrough)
    .map((each) => ({ ...each, status: 'pending' }));
  return { ...state, reminders: state.reminders.change({ remove: open, add }) };
}
