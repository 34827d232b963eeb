import { GRACE, remindersOf } from '@/src/lib/schedule/agenda';
import { slotKey } from '@/src/lib/schedule/days';
import { isPending } from '@/src/lib/schedule/pending';
import { DAY, dayOf, HOUR, instantOf } from '@/src/lib/time/days';
import { newId } from '../ids';
import { withChangeBroughtBack, withChangeBroughtForward } from './schedule-redate';

/*
 * When the clock reads earlier than the last dose or protocol change, either it is slow now or it
 * was fast then, and only time can tell which. The app goes by the clock meanwhile, and each
 * protocol keeps a `doubt`: what it needs to get back. That ends in one of two ways.
 *
 * - The clock runs on, so it is right, and the doubt is dropped.
 * - The clock jumps past those records, so it was slow. Missed reminders come back, and a change
 *   that the user made meanwhile holds from the true date.
 */

const ONE_SITTING = HOUR;
const LONGEST_DOUBT = 7 * DAY;

const isLater = (instant, now) => instant > now + ONE_SITTING;

const withFields = (state, protocol, fields) => ({
  ...state,
  protocols: state.protocols.update(protocol, fields),
});

const remindersSince = (state, protocol, since) =>
  remindersOf(state, protocol, dayOf(since - GRACE)).filter(({ dueAt }) => dueAt > since - GRACE);

/** When the user last logged a dose or changed a protocol, by the clock of that moment. */
export const lastRecordedAt = ({ doseLogs, protocols }) =>
  Math.max(doseLogs.newest(1)[0]?.takenAt ?? 0, ...protocols.all().map((each) => each.changedAt));

/** Whether the clock is from before the protocol was made, so that upkeep leaves it alone. */
export const isAheadOfClock = ({ changedAt, doubt }, now) =>
  isLater(changedAt, now) && !doubt?.broughtBack;

/** Starts a doubt if the clock is behind `recordedAt`. A change that lies ahead holds from now. */
export function withDoubtRaised(state, protocol, recordedAt, now) {
  if (protocol.doubt || !isLater(recordedAt, now)) return state;
  const { peptideId, phases, createdAt, changedAt, pausedAt } = protocol;
  const missed = remindersSince(state, protocol, now)
    .filter(({ status }) => status === 'missed')
    .map(({ date, time, phase, peptideId, amount, unit, part }) => ({
      ...{ date, time, phase },
      ...(peptideId && { peptideId, amount, unit, part }),
    }));
  const doubt = {
    since: now,
    until: recordedAt,
    broughtBack: isLater(changedAt, now) && createdAt <= now,
    // A change of this very moment is one of those in doubt.
    changedAt: changedAt === now ? null : changedAt,
    pausedAt,
    peptideId,
    phaseCount: phases.length,
    missed,
  };
  return doubt.broughtBack
    ? withChangeBroughtBack(state, { ...protocol, doubt }, now)
    : withFields(state, protocol, { doubt });
}

/** Puts back the missed reminders that a doubt holds, but for the days up to `livedThrough`. */
function withMissedRestored(state, protocol, doubt, livedThrough) {
  const own = remindersSince(state, protocol, doubt.since);
  const byKey = new Map(own.map((each) => [slotKey(each), each]));
  const isOpen = (slot) => !byKey.has(slotKey(slot)) || isPending(byKey.get(slotKey(slot)));
  const keepsItsDose = ({ peptideId }) =>
    peptideId ? state.peptides.get(peptideId) : protocol.peptideId === doubt.peptideId;
  const add = doubt.missed
    .filter((slot) => slot.date > livedThrough && isOpen(slot) && keepsItsDose(slot))
    .map((slot) => ({
      ...slot,
      id: newId(),
      protocolId: protocol.id,
      dueAt: instantOf(slot.date, slot.time),
      status: 'missed',
    }));
  const remove = add.flatMap((slot) => byKey.get(slotKey(slot)) ?? []);
  return { ...state, reminders: state.reminders.change({ remove, add }) };
}

/** Takes off the phase that `withChangeBroughtBack` added. Upkeep then plans the one before again. */
function withBringingBackUndone(state, protocol, { since, phaseCount, pausedAt }) {
  const remove = remindersSince(state, protocol, since).filter(isPending);
  const phases = protocol.phases.slice(0, phaseCount);
  return {
    ...withFields(state, protocol, { phases, pausedAt }),
    reminders: state.reminders.change({ remove }),
  };
}

function withWrongClockUndone(initial, { doubt, ...fields }, now) {
  const protocol = { ...fields, doubt: null };
  // The last reminder that was answered or missed in a phase begun under the wrong clock.
  const lived = remindersSince(initial, protocol, doubt.since).findLast(
    (each) => each.phase >= doubt.phaseCount && !isPending(each),
  );
  const cleared = withFields(initial, protocol, { doubt: null });
  const state = withMissedRestored(cleared, protocol, doubt, lived?.date ?? '');
  if (lived || protocol.changedAt !== doubt.changedAt) {
    return withChangeBroughtForward(state, protocol, doubt, now);
  }
  return doubt.broughtBack ? withBringingBackUndone(state, protocol, doubt) : state;
}

/** Ends a protocol's doubt once the clock has jumped again, or has run on for long enough. */
export function withDoubtSettled(state, protocol, now) {
  if (!protocol.doubt) return state;
  const { since, until, broughtBack, changedAt } = protocol.doubt;
  if (now >= until || isLater(since, now)) return withWrongClockUndone(state, protocol, now);
  if (now - since < Math.min((until - since) / 2, LONGEST_DOUBT)) return state;
  const isStillAhead = broughtBack && protocol.changedAt === changedAt;
  return withFields(state, protocol, { doubt: null, ...(isStillAhead && { changedAt: since }) });
}
