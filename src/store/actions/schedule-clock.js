import { GRACE, horizonOf, remindersOf } from '@/src/lib/schedule/agenda';
import { hasRunOut, isPlanned } from '@/src/lib/schedule/days';
import { isAnswered, isPending } from '@/src/lib/schedule/pending';
import { currentPhaseNumber, isRunning } from '@/src/lib/schedule/protocols';
import { addDays, dayOf, latestOf } from '@/src/lib/time/days';

/* What follows from the date alone is undone when the date goes back, and redone when it returns. */

/** A protocol has ended while its last day is past, and no longer than that. */
export function withStatusByDate(state, protocol, now) {
  const isOver = hasRunOut(protocol, dayOf(now));
  const endedByUser = protocol.status === 'ended' && !protocol.ranOut;
  if (endedByUser || isOver === protocol.ranOut) return state;
  const otherwise = protocol.pausedAt ? 'paused' : 'active';
  const fields = { status: isOver ? 'ended' : otherwise, ranOut: isOver };
  return { ...state, protocols: state.protocols.update(protocol, fields) };
}

/** Reopens what was missed ahead of its time, and drops what was planned from a later date. */
export function withEarlyMissesUndone(state, protocol, now) {
  if (!isRunning(protocol)) return state;
  const own = remindersOf(state, protocol, addDays(dayOf(now), -1));
  const keptThrough = latestOf(horizonOf(protocol, now), own.findLast(isAnswered)?.date ?? '');
  const isTooFarAhead = ({ date }) => date > keptThrough;
  const wasMissedEarly = ({ status, dueAt }) => status === 'missed' && dueAt > now - GRACE;
  const canBePlannedAgain = (each) =>
    (isPending(each) || each.phase === currentPhaseNumber(protocol)) && isPlanned(protocol, each);

  const remove = own
    .filter((each) => isTooFarAhead(each) || wasMissedEarly(each))
    .filter(canBePlannedAgain);
  const add = remove
    .filter((each) => !isTooFarAhead(each))
    .map((each) => ({ ...each, status: 'pending' }));
  return { ...state, reminders: state.reminders.change({ remove, add }) };
}
