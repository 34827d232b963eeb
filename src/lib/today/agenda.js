import { dueInjection } from '../doses/due';
import { byDueTime } from '../schedule/agenda';
import { bySyringe, missedToShow, NEAR, todaysGroups } from '../schedule/due';
import { isPending } from '../schedule/pending';
import { doseFor } from '../schedule/protocols';
import { tooSoonQuestion } from '../schedule/too-soon';
import { suggestedSite } from '../sites/rotation';
import { addDays, dayOf, instantOf } from '../time/days';

export const isSnoozed = ({ snoozedUntil }, now) => snoozedUntil > now;

/** Today's doses as injections, newest first, with any earlier one that completed a reminder of today. */
function takenInjections({ doseLogs }, reminders, now) {
  const today = dayOf(now);
  const logs = doseLogs.between(instantOf(today), instantOf(addDays(today, 1)) - 1);
  const early = reminders
    .filter(({ doseLogId }) => doseLogId && logs.every(({ id }) => id !== doseLogId))
    .flatMap(({ doseLogId }) => doseLogs.get(doseLogId) ?? []);
  const injections = new Map();
  for (const log of [...early, ...logs]) {
    const key = log.injectionId ?? log.id;
    injections.set(key, [...(injections.get(key) ?? []), log]);
  }
  return [...injections.values()].reverse();
}

// Two cards for one protocol look like one dose shown twice, so the second waits for its time.
const followsAnother = ({ protocolId, dueAt }, groups) =>
  groups
    .flat()
    .some((other) => isPending(other) && other.protocolId === protocolId && other.dueAt < dueAt);

/**
 * The day's groups of reminders, and then those just after midnight that are near already. One that
 * would invite a second dose, beside an open card or soon after a dose, waits for its own day.
 */
function groupsInView(state, now) {
  const groups = todaysGroups(state, now);
  const day = dayOf(now + NEAR);
  if (day === dayOf(now)) return groups;
  const near = state.reminders
    .between(day, day)
    .filter(({ protocolId, dueAt }) => protocolId && dueAt - now <= NEAR)
    .sort(byDueTime);
  const wouldRepeat = (reminder) =>
    isPending(reminder) &&
    (followsAnother(reminder, [...groups, near]) ||
      tooSoonQuestion(state, { ...doseFor(state, reminder), takenAt: now }, now));
  return [...groups, ...bySyringe(state, near).filter((group) => !group.some(wouldRepeat))];
}

/**
 * The day's doses by how much they ask of the user. Each one that is `due`, `later` or `missed` is
 * {reminders, siteId}: those that share a syringe, and a rested site of their own, which stays when
 * the others are done. A pending one also has what Done would record there, as `offered`.
 */
export function todaysAgenda(state, now) {
  const groups = groupsInView(state, now);
  const withStatus = (wanted) => groups.filter(([{ status }]) => status === wanted);
  const pending = withStatus('pending');
  const missed = [...missedToShow(state, now).map((one) => [one]), ...withStatus('missed')];
  const waiting = [...pending, ...missed].map((reminders, place) => ({
    reminders,
    siteId: suggestedSite(state, place).id,
  }));
  const isDue = ({ reminders: [first] }) =>
    first.dueAt - now <= (followsAnother(first, pending) ? 0 : NEAR) && !isSnoozed(first, now);
  const open = waiting
    .slice(0, pending.length)
    .map((entry) => ({ ...entry, offered: dueInjection(state, entry.reminders, entry, now) }));
  return {
    due: open.filter(isDue),
    later: open.filter((entry) => !isDue(entry)),
    missed: waiting.slice(pending.length),
    skipped: withStatus('skipped').flat(),
    taken: takenInjections(state, groups.flat(), now),
  };
}
