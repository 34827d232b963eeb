import { withPhase } from '@/src/lib/protocols/phases';
import { GRACE, horizonOf, remindersOf } from '@/src/lib/schedule/agenda';
import {
  hasRunOut,
  isPlanned,
  isWithinDates,
  lapses,
  slotKey,
  slotsBetween,
} from '@/src/lib/schedule/days';
import { pendingReminders } from '@/src/lib/schedule/pending';
import { currentPhase, currentPhaseNumber, isRunning } from '@/src/lib/schedule/protocols';
import { addDays, dayOf, instantOf, latestOf } from '@/src/lib/time/days';
import { newId } from '../ids';
import { withPlan } from './phases';

/* Brings the stored reminders in line with the protocols as they stand. */

// A clock that is decades ahead must not fill the storage with missed reminders.
const MOST_DAYS_MISSED = 366;

const NO_DOSE_OF_ITS_OWN = { peptideId: null, amount: null, unit: null, part: null };

/** A protocol that was restored with no reminders starts as a new one does. */
export function withPhaseStarted(state, protocol, now) {
  const phase = currentPhase(protocol);
  if (phase.from || protocol.status !== 'active') return state;
  return withPlan(state, withPhase(state, protocol, phase, { old: protocol, idleSince: 0 }, now));
}

/** The day from which a protocol may lack reminders: yesterday, or earlier after an absence. */
function firstDayToFill(state, protocol, now) {
  const yesterday = addDays(dayOf(now), -1);
  const { from, firstSlots } = currentPhase(protocol);
  const limit = firstSlots?.[0]?.date ?? from;
  // The first look nearly always finds one, and so reads no older page.
  for (const days of [7, 366, null]) {
    const first = days ? latestOf(limit, addDays(yesterday, -days)) : limit;
    const last = remindersOf(state, protocol, first, yesterday).at(-1);
    if (last) return last.date;
  }
  return limit;
}

/** A long absence keeps its start, which ends the streak and the step under way, and its end. */
function lessMiddleOfAbsence(slots, now) {
  if (slots.length <= MOST_DAYS_MISSED) return slots;
  const days = [...new Set(slots.map(({ date }) => date))].filter((day) => day < dayOf(now));
  const middle = new Set(days.slice(MOST_DAYS_MISSED / 2, -MOST_DAYS_MISSED / 2));
  return slots.filter(({ date }) => !middle.has(date));
}

/** Stores the reminders that a protocol's phase gives, as far as its horizon. */
export function withRemindersStored(state, protocol, now) {
  if (!isRunning(protocol) || !currentPhase(protocol).from) return state;
  // Its last reminders were stored before it was marked as run out.
  if (protocol.ranOut && hasRunOut(protocol, dayOf(now))) return state;
  const first = firstDayToFill(state, protocol, now);
  const last = horizonOf(protocol, now);
  const keys = new Set(remindersOf(state, protocol, first, last).map(slotKey));
  const lacking = slotsBetween(protocol, first, last)
    .filter((slot) => !keys.has(slotKey(slot)))
    .filter((slot) => now - slot.dueAt < GRACE || !lapses(protocol, slot));
  const add = lessMiddleOfAbsence(lacking, now).map((slot) => ({ ...slot, id: newId() }));
  return { ...state, reminders: state.reminders.change({ add }) };
}

/** What a pending reminder has become by now. Null if it is no longer wanted. */
function aged(stored, protocol, now) {
  const dueAt = instantOf(stored.date, stored.time);
  const reminder = dueAt === stored.dueAt ? stored : { ...stored, dueAt };
  const phase = protocol && currentPhaseNumber(protocol);
  if (now - dueAt >= GRACE) {
    const wasOnlyOffered = reminder.phase === phase && lapses(protocol, reminder);
    return wasOnlyOffered ? null : { ...reminder, status: 'missed', snoozedUntil: null };
  }
  if (!protocol || !isRunning(protocol)) return null;
  if (isPlanned(protocol, reminder)) {
    return reminder.phase === phase ? reminder : { ...reminder, ...NO_DOSE_OF_ITS_OWN, phase };
  }
  // Deleting a dose reopens its reminder, which a later phase had left room for.
  const wasLeftRoomFor = reminder.phase <= phase && reminder.date < currentPhase(protocol).from;
  return wasLeftRoomFor && isWithinDates(protocol, reminder.date) ? reminder : null;
}

/** Moves pending reminders to local time and to the current phase, and closes the old ones. */
export function withPendingAged(state, now) {
  const [remove, add] = [[], []];
  for (const stored of pendingReminders(state)) {
    const reminder = aged(stored, state.protocols.get(stored.protocolId), now);
    if (reminder === stored) continue;
    remove.push(stored);
    if (reminder) add.push(reminder);
  }
  return { ...state, reminders: state.reminders.change({ remove, add }) };
}
