import { badgeProgress } from '@/src/lib/progress/badges';
import { pendingReminders } from '@/src/lib/progress/outcomes';
import { DAYS_AHEAD, GRACE, remindersOn } from '@/src/lib/schedule/agenda';
import { slotsOn } from '@/src/lib/schedule/days';
import { nearestTo } from '@/src/lib/schedule/matching';
import { activeProtocols } from '@/src/lib/schedule/protocols';
import { addDays, dayOf, instantOf } from '@/src/lib/time/days';
import { newId } from '../ids';
import { noteExpiryAlerts } from './vial-alerts';

const LAST_DAY = '9999-12-31';

/** A day's slots, less one for each dose already taken or skipped, even at a time since changed. */
function openSlots(state, protocol, day) {
  const all = slotsOn(protocol, day);
  const stored = remindersOn(state, protocol.id, day);
  let slots = all.filter((slot) => stored.every(({ time }) => time !== slot.time));
  for (const { status, time, dueAt } of stored) {
    const settled = status === 'completed' || status === 'skipped';
    if (!settled || all.some((slot) => slot.time === time)) continue;
    const moved = nearestTo(dueAt, slots, (slot) => slot.dueAt);
    slots = slots.filter((slot) => slot !== moved);
  }
  return slots;
}

/** Stores a protocol's reminders from a day to 14 days ahead, leaving out any due before `since`. */
export function planReminders(state, protocol, from, now, since = 0) {
  const through = addDays(dayOf(now), DAYS_AHEAD);
  if (from > through) return state;
  const add = [];
  for (let day = from; day <= through; day = addDays(day, 1)) {
    const slots = openSlots(state, protocol, day).filter(({ dueAt }) => dueAt > since);
    add.push(...slots.map((slot) => ({ ...slot, id: newId() })));
  }
  return {
    ...state,
    reminders: state.reminders.change({ add }),
    protocols: state.protocols.update(protocol, { plannedThrough: through }),
  };
}

function planAhead(state, protocol, now) {
  if (protocol.plannedThrough)
    return planReminders(state, protocol, addDays(protocol.plannedThrough, 1), now);
  // A restored protocol carries on from its last reminder.
  const last = state.reminders.latest('protocolId', protocol.id);
  return planReminders(state, protocol, last?.date ?? dayOf(now), now, last?.dueAt ?? now - GRACE);
}

/** A dose cannot be missed before it is due. One is marked so if the clock was once set ahead. */
function reopenEarlyMisses(state, now) {
  const early = state.reminders
    .between(addDays(dayOf(now), -1), LAST_DAY)
    .filter(({ status, dueAt }) => status === 'missed' && dueAt > now);
  return { ...state, reminders: state.reminders.update(early, { status: 'pending' }) };
}

/** Whether a reminder is one that resuming offered for a time that was still in the pause. */
const fellInPause = ({ date, dueAt }, protocol) =>
  dueAt < protocol?.resumedAt && date >= dayOf(protocol.resumedAt - GRACE);

const hasStopped = (protocol, { dueAt }, now) =>
  !protocol || protocol.status === 'paused' || (protocol.status === 'ended' && dueAt > now);

/** Moves pending reminders to local time, and closes those that are 12 hours old. */
function agePending(state, now) {
  const [remove, add] = [[], []];
  for (const stored of pendingReminders(state)) {
    const protocol = state.protocols.get(stored.protocolId);
    const reminder = { ...stored, dueAt: instantOf(stored.date, stored.time) };
    const overdue = now - reminder.dueAt >= GRACE;
    const lapses = overdue ? fellInPause(reminder, protocol) : hasStopped(protocol, reminder, now);
    if (!overdue && !lapses && reminder.dueAt === stored.dueAt) continue;
    remove.push(stored);
    if (!lapses) add.push({ ...reminder, status: overdue ? 'missed' : 'pending' });
  }
  return state.reminders.change({ remove, add });
}

function awardBadges(state, now) {
  const due = badgeProgress(state, now).filter((b) => !b.earnedAt && b.progress === b.target);
  return state.badges.change({
    remove: due.flatMap(({ code }) => state.badges.where('code', code)),
    add: due.map(({ code }) => ({ id: code, code, earnedAt: now })),
  });
}

/** The state with its reminders, protocols and badges up to date. A second run changes nothing. */
export function upToDate(initial, now) {
  const planned = activeProtocols(initial).reduce(
    (next, protocol) => planAhead(next, protocol, now),
    reopenEarlyMisses(initial, now),
  );
  const state = { ...planned, reminders: agePending(planned, now) };
  const over = state.protocols
    .all()
    .filter(({ status, endDate }) => status !== 'ended' && endDate && endDate < dayOf(now));
  return {
    ...state,
    protocols: state.protocols.update(over, { status: 'ended' }),
    badges: awardBadges(state, now),
  };
}

export const upkeep = (state, input, now) => ({
  ...upToDate(state, now),
  ...noteExpiryAlerts(state, now),
});
