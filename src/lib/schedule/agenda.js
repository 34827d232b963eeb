import { addDays, DAY, dayOf, HOUR } from '../time/days';
import { slotsFrom, slotsOn } from './days';
import { longestGap } from './gaps';
import { isPending, pendingReminders } from './pending';
import { activeProtocols, currentPhase, doseFor, doseOn } from './protocols';

/** How long after its time a reminder is missed. */
export const GRACE = 12 * HOUR;
const LAST_DAY = '9999-12-31';

const DAYS_AHEAD = { least: 14, most: 183 };

export const byDueTime = (a, b) => a.dueAt - b.dueAt;

/**
 * The last day that a protocol's reminders are stored for. A dose can complete a reminder from half
 * a gap before it, so a protocol with gaps of over four weeks looks further ahead.
 */
export function horizonOf(protocol, now) {
  const halfGap = Math.ceil(longestGap(currentPhase(protocol)) / DAY / 2);
  return addDays(dayOf(now), Math.min(Math.max(DAYS_AHEAD.least, halfGap), DAYS_AHEAD.most));
}

/** A protocol's stored reminders from one day to another, or to the last, in order of time. */
export const remindersOf = ({ reminders }, { id }, first, last = LAST_DAY) =>
  reminders
    .between(first, last)
    .filter(({ protocolId }) => protocolId === id)
    .sort(byDueTime);

/** What these protocols still have to give on a day, besides that day's `stored` reminders. */
export const unstoredOn = (protocols, { day, stored }, now) =>
  protocols
    .flatMap((protocol) => slotsOn(protocol, day))
    .filter(
      ({ protocolId, time, dueAt }) =>
        dueAt > now && !stored.some((each) => each.protocolId === protocolId && each.time === time),
    );

/** A day's stored reminders and, beyond those stored, what the schedules will give. */
export function agendaOn(state, day, now) {
  const stored = state.reminders.between(day, day);
  return [...stored, ...unstoredOn(activeProtocols(state), { day, stored }, now)].sort(byDueTime);
}

/** The stored reminder for one of a protocol's times on a day, if there is one. */
export const reminderAt = (state, { protocolId, date, time }) =>
  remindersOf(state, { id: protocolId }, date, date).find((each) => each.time === time);

const withDose = (state, reminder) => ({ ...reminder, dose: doseFor(state, reminder) });

/** Every reminder still to answer, each with its `dose`, soonest first, for as many days as asked. */
export function* dosesAhead(state, now, days, peptideId) {
  const protocols = activeProtocols(state, peptideId);
  const [first, last] = [-1, days].map((offset) => addDays(dayOf(now), offset));
  const storedByDay = new Map();
  for (const reminder of state.reminders.between(first, last)) {
    storedByDay.set(reminder.date, [...(storedByDay.get(reminder.date) ?? []), reminder]);
  }
  // A protocol that ended yesterday can still have a reminder pending.
  const end = protocols.length ? last : dayOf(now);
  for (let day = first; day <= end; day = addDays(day, 1)) {
    const stored = storedByDay.get(day) ?? [];
    yield* [...stored.filter(isPending), ...unstoredOn(protocols, { day, stored }, now)]
      .map((reminder) => withDose(state, reminder))
      .filter(({ dose }) => dose && (!peptideId || dose.peptideId === peptideId))
      .sort(byDueTime);
  }
}

function nextUnstored(state, protocol) {
  const last = state.reminders.latest('protocolId', protocol.id);
  const [slot] = slotsFrom(protocol, last ? addDays(last.date, 1) : currentPhase(protocol).from);
  return slot ? { ...slot, dose: doseOn(protocol, slot.date) } : [];
}

/** The soonest reminder that any of these protocols has still to give, with its `dose`, or null. */
export function nextDose(state, protocols) {
  const pending = pendingReminders(state).sort(byDueTime);
  const doses = protocols.flatMap((protocol) => {
    const stored = pending.find(({ protocolId }) => protocolId === protocol.id);
    if (stored) return withDose(state, stored);
    return protocol.status === 'active' ? nextUnstored(state, protocol) : [];
  });
  return doses.sort(byDueTime)[0] ?? null;
}
