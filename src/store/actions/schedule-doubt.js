import { GRACE, remindersOf } from '@/src/lib/schedule/agenda';
import { slotKey } from '@/src/lib/schedule/days';
import { isPending } from '@/src/lib/schedule/pending';
import { DAY, dayOf, daysBetween, instantOf } from '@/src/lib/time/days';
import { newId } from '../ids';
import {
  EARLIEST_TRUE_TIME,
  hasJumped,
  hasRunOn,
  isLater,
  mayBeFromFastClock,
} from './clock-doubt';
import {
  startBroughtBack,
  withChangeBroughtBack,
  withChangeBroughtForward,
} from './schedule-redate';

/*
 * Each protocol keeps a doubt while the clock reads earlier than the last dose or protocol change.
 * That ends in one of two ways.
 *
 * - The clock runs on, so it is right, and the doubt is dropped.
 * - The clock jumps past those records, so it was slow. Missed reminders come back, and a change
 *   that the user made meanwhile holds from the true date.
 */

const withFields = (state, protocol, fields) => ({
  ...state,
  protocols: state.protocols.update(protocol, fields),
});

const remindersSince = (state, protocol, since) =>
  remindersOf(state, protocol, dayOf(since - GRACE)).filter(({ dueAt }) => dueAt > since - GRACE);

/** When the user last logged a dose or changed a protocol, by the clock of that moment. */
export const lastRecordedAt = ({ doseLogs, protocols }) =>
  Math.max(doseLogs.newest(1)[0]?.takenAt ?? 0, ...protocols.all().map((each) => each.changedAt));

/** What else can show that a protocol is being made under a slow clock, even the first one. */
const lastUsedAt = ({ settings, vials, wellnessEntries }) =>
  Math.max(
    EARLIEST_TRUE_TIME,
    settings.disclaimerAcceptedAt,
    ...vials.page('open').map(({ createdAt, datedAt }) => Math.max(createdAt, datedAt)),
    // A day's check-in is ahead after a flight west, but never by two days.
    ...wellnessEntries.newest(1).map(({ date }) => instantOf(date) - DAY),
  );

/** Whether a reset clock is from before the protocol's last change, so that upkeep leaves it alone. */
export const isAheadOfClock = ({ changedAt, doubt }, now) =>
  isLater(changedAt, now) && !doubt?.broughtBack;

/** Starts a doubt if the clock is behind `recordedAt`. A change that lies ahead holds from now. */
export function withDoubtRaised(state, protocol, recordedAt, now) {
  const { peptideId, phases, createdAt, changedAt, pausedAt } = protocol;
  const until = createdAt === now && !isLater(recordedAt, now) ? lastUsedAt(state) : recordedAt;
  if (protocol.doubt || !isLater(until, now)) return state;
  const broughtBack = mayBeFromFastClock(changedAt, now);
  const missed = remindersSince(state, protocol, now)
    .filter(({ status }) => status === 'missed')
    .map(({ date, time, phase, peptideId, amount, unit, part }) => ({
      ...{ date, time, phase },
      ...(peptideId && { peptideId, amount, unit, part }),
    }));
  const doubt = {
    since: now,
    until,
    broughtBack,
    start: broughtBack ? startBroughtBack(state, protocol, now) : null,
    // A change of this very moment is one of those in doubt.
    changedAt: changedAt === now ? null : changedAt,
    pausedAt,
    peptideId,
    phaseCount: phases.length,
    missed,
  };
  return broughtBack
    ? withChangeBroughtBack(state, { ...protocol, doubt }, now)
    : withFields(state, protocol, { doubt });
}

/** The last reminder that was answered or missed in a phase begun under the doubted clock. */
const lastLived = (state, protocol, { since, phaseCount }) =>
  remindersSince(state, protocol, since).findLast(
    (each) => each.phase >= phaseCount && !isPending(each),
  );

/** Puts back the missed reminders that a doubt holds, with any `fields`, but for the days lived. */
function withMissedRestored(state, protocol, doubt, fields) {
  const livedThrough = lastLived(state, protocol, doubt)?.date ?? '';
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
      ...fields,
    }));
  const remove = add.flatMap((slot) => byKey.get(slotKey(slot)) ?? []);
  return { ...state, reminders: state.reminders.change({ remove, add }) };
}

/** Before a protocol is deleted, its missed reminders take over its doubt. */
export function withDoubtHandedOn(state, protocol) {
  if (!protocol.doubt) return state;
  const { since, until } = protocol.doubt;
  return withMissedRestored(state, protocol, protocol.doubt, { doubt: { since, until } });
}

/** Takes off the phase that `withChangeBroughtBack` added. Upkeep then plans the one before again. */
function withBringingBackUndone(state, protocol, { since, phaseCount, pausedAt, start }) {
  const remove = remindersSince(state, protocol, since).filter(isPending);
  const phases = protocol.phases.slice(0, phaseCount);
  const startDate = start?.from ?? protocol.startDate;
  return {
    ...withFields(state, protocol, { phases, pausedAt, startDate }),
    reminders: state.reminders.change({ remove }),
  };
}

function withWrongClockUndone(initial, { doubt, ...fields }, now) {
  const protocol = { ...fields, doubt: null };
  const cleared = withFields(initial, protocol, { doubt: null });
  const state = withMissedRestored(cleared, protocol, doubt);
  if (lastLived(initial, protocol, doubt) || protocol.changedAt !== doubt.changedAt) {
    return withChangeBroughtForward(state, protocol, doubt, now);
  }
  return doubt.broughtBack ? withBringingBackUndone(state, protocol, doubt) : state;
}

/** The instants that a fast clock gave stay as they were until the present clock is believed. */
function withClockBelieved(state, protocol) {
  const { since, broughtBack, changedAt, start } = protocol.doubt;
  const daysMoved = start ? daysBetween(start.to, start.from) : 0;
  return withFields(state, protocol, {
    doubt: null,
    ...(broughtBack && { createdAt: Math.min(protocol.createdAt - daysMoved * DAY, since) }),
    ...(broughtBack && protocol.changedAt === changedAt && { changedAt: since }),
  });
}

/** Ends a protocol's doubt once the clock has jumped again, or has run on for long enough. */
export function withDoubtSettled(state, protocol, now) {
  const { doubt, changedAt } = protocol;
  if (!doubt) return state;
  if (hasJumped(doubt, now)) return withWrongClockUndone(state, protocol, now);
  // A newer change that lies ahead needs a doubt of its own.
  const isOvertaken = changedAt !== doubt.changedAt && isLater(changedAt, now);
  return isOvertaken || hasRunOn(doubt, now) ? withClockBelieved(state, protocol) : state;
}
