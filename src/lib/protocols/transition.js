import { byDueTime, GRACE, horizonOf, remindersOf } from '../schedule/agenda';
import { isWithinDates, lapses, slotKey, slotsBetween } from '../schedule/days';
import { shortestGap } from '../schedule/gaps';
import { isAnswered, isPending } from '../schedule/pending';
import { currentPhase, doseFor } from '../schedule/protocols';
import { addDays, DAY, dayOf, instantOf, latestOf } from '../time/days';
import { pairUp } from './pairing';

/*
 * Joins a new phase to what came before it, so that no dose is doubled, lost or made missed. Each
 * rule takes the slots that are left, and a `scene`: {state, protocol, change, own, gap, now}, where
 * `own` are the protocol's stored reminders from yesterday on. A rule can mark a slot that it keeps:
 *
 * - `replaces`: the stored reminder that has moved to this slot.
 * - `stands`: it is a stored reminder that stays at its old time.
 * - `log`: the dose that completes it.
 * - `lapses`: it is offered after its time, and so is never missed.
 */

const isRecent = (slot, now) => slot.dueAt > now - GRACE;

// A finished reminder keeps its instant after a flight, but it stands for a time on the wall.
const onTheWall = (reminder) => ({ ...reminder, dueAt: instantOf(reminder.date, reminder.time) });

/** A dose that is taken or skipped does not come back, and an untaken one moves or stays. */
function afterOwnReminders(slots, { protocol, change, own, gap, now }) {
  const today = dayOf(now);
  const movable = own.filter((each) => each.status !== 'missed' || each.date === today);
  const pairs = pairUp(movable, slots, gap / 4);
  const hadToday = own.some(({ date }) => date === today);

  const moved = slots.flatMap((slot) => {
    const old = pairs.get(slot);
    // A time that is added after it has passed starts tomorrow, unless today had no dose.
    if (!old) return slot.dueAt > now || !hadToday ? slot : [];
    if (slotKey(old) === slotKey(slot)) return slot;
    if (isAnswered(old)) return [];
    if (slot.dueAt > now) return { ...slot, replaces: old };
    // A dose from a later day can be brought forward to a time that has just passed.
    if (old.date > today && slot.date === today && isRecent(slot, now)) return slot;
    return isPending(old) ? { ...old, stands: true } : [];
  });

  // A time that was taken out of today's is gone, but today's dose outlasts a change of days.
  const paired = new Set(pairs.values());
  const mayStand = ({ date }) =>
    date < today || (date === today && !change.recounts && slots.every((s) => s.date !== today));
  const standing = own.filter(
    (each) =>
      isPending(each) && !paired.has(each) && mayStand(each) && isWithinDates(protocol, each.date),
  );
  return [...moved, ...standing.map((each) => ({ ...each, stands: true }))];
}

/** Doses with no reminder, and the answered reminders of protocols that this one takes over from. */
function coveringDoses({ state, protocol, change, now }) {
  const yesterday = addDays(dayOf(now), -1);
  const reminders = state.reminders.between(addDays(yesterday, -7), horizonOf(protocol, now));
  const held = new Set(reminders.map(({ doseLogId }) => doseLogId));
  const loose = state.doseLogs
    .between(Math.max(instantOf(yesterday), change.idleSince), now)
    .filter((log) => log.peptideId === protocol.peptideId && !held.has(log.id))
    .map((log) => ({ log, date: dayOf(log.takenAt), dueAt: log.takenAt }));
  const takenOver = reminders.filter(
    (each) =>
      each.date >= yesterday &&
      each.dueAt >= change.idleSince &&
      isAnswered(each) &&
      each.protocolId !== protocol.id &&
      state.protocols.get(each.protocolId)?.status !== 'active' &&
      doseFor(state, each)?.peptideId === protocol.peptideId,
  );
  return [...loose, ...takenOver.map(onTheWall)];
}

/** Leaves out the slots that a dose already covers. One of the same day is completed by that dose. */
function afterCoveringDoses(slots, scene) {
  const { own, gap, now } = scene;
  const open = slots.filter((slot) => own.every((each) => slotKey(each) !== slotKey(slot)));
  const pairs = pairUp(coveringDoses(scene), open, gap / 4);
  return slots.flatMap((slot) => {
    const { log, date } = pairs.get(slot) ?? {};
    if (!date) return slot;
    return log && date === slot.date && isRecent(slot, now) ? { ...slot, log } : [];
  });
}

/** A schedule with gaps of over a day waits half a gap after the last dose, or one that stands. */
function afterHalfAGap(slots, { state, protocol, change, gap, now }) {
  const since = Math.max(now - gap, change.isNewSchedule ? 0 : change.idleSince);
  const last = state.doseLogs
    .between(since, now)
    .findLast((log) => log.peptideId === protocol.peptideId);
  const standing = slots.filter(({ stands }) => stands).map(({ dueAt }) => dueAt);
  const earliest = Math.max(last?.takenAt ?? -Infinity, ...standing) + gap / 2;
  return slots.filter((slot) => slot.stands || slot.log || slot.dueAt >= earliest);
}

/** Of the slots whose time has passed, keeps those that are stored and offers the recent ones. */
function afterPastTimes(slots, { protocol, change, own, now }) {
  const wasJustPaused = change.idleSince > now - GRACE;
  return slots.flatMap((slot) => {
    if (slot.dueAt >= now) return slot;
    if (own.some((each) => slotKey(each) === slotKey(slot))) {
      return { ...slot, lapses: Boolean(change.old) && lapses(change.old, slot) };
    }
    const isOffered = isRecent(slot, now) && (slot.date === dayOf(now) || wasJustPaused);
    return isOffered && isWithinDates(protocol, slot.date) ? { ...slot, lapses: true } : [];
  });
}

/**
 * Fixes the first days of a protocol's last phase, for a `change` as `withPhase` describes it. It
 * answers the phase's `from` and `firstSlots`, the reminders that it has `replaced`, and the slots
 * that are `completed` by a `log`.
 */
export function transitionTo(state, protocol, change, now) {
  const [today, horizon] = [dayOf(now), horizonOf(protocol, now)];
  const yesterday = addDays(today, -1);
  const own = remindersOf(state, protocol, yesterday, horizon).map(onTheWall);
  const gap = shortestGap(currentPhase(protocol)) ?? DAY;
  const [isNew, wasIdle] = [change.isNewSchedule, change.idleSince != null];
  const rules = [
    isNew && afterOwnReminders,
    wasIdle && afterCoveringDoses,
    (isNew || wasIdle) && gap > DAY && afterHalfAGap,
    afterPastTimes,
  ];

  const all = slotsBetween(protocol, yesterday, addDays(horizon, 1));
  const scene = { state, protocol, change, own, gap, now };
  const kept = rules.filter(Boolean).reduce((slots, rule) => rule(slots, scene), all);

  // The pattern takes over after the last day that differs from it. Until then slots are listed.
  const keys = new Set(kept.map(slotKey));
  const irregular = [
    ...all.filter((slot) => !keys.has(slotKey(slot))),
    ...kept.filter(({ stands }) => stands),
    ...own.filter(isAnswered),
  ];
  const lastIrregular = latestOf(
    today,
    addDays(currentPhase(protocol).from, -1),
    ...irregular.map((s) => s.date),
  );
  const first = kept.filter(({ date }) => date <= lastIrregular).sort(byDueTime);
  return {
    from: addDays(lastIrregular, 1),
    firstSlots: first.map(({ date, time, lapses }) => ({ date, time, ...(lapses && { lapses }) })),
    replaced: kept.flatMap(({ replaces }) => replaces ?? []),
    completed: kept.filter(({ log }) => log),
  };
}
