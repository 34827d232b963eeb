import { badgeProgress } from '../../lib/progress/badges';
import { pendingReminders } from '../../lib/progress/outcomes';
import { activeProtocols, DAYS_AHEAD, GRACE, nearestTo } from '../../lib/schedule/agenda';
import { slotsOn } from '../../lib/schedule/days';
import { addDays, dayOf, instantOf } from '../../lib/time/days';
import { newId } from '../ids';

/** A day's slots, less one for each dose already taken or skipped, even at a time since changed. */
function openSlots(state, protocol, day) {
  let slots = slotsOn(protocol, day);
  for (const { protocolId, status, time, dueAt } of state.reminders.between(day, day)) {
    if (protocolId !== protocol.id) continue;
    const settled = status === 'completed' || status === 'skipped';
    const taken =
      slots.find((slot) => slot.time === time) ??
      (settled && nearestTo(dueAt, slots, (slot) => slot.dueAt));
    slots = slots.filter((slot) => slot !== taken);
  }
  return slots;
}

/** Stores a protocol's reminders from a day to 14 days ahead, leaving out any due before `since`. */
export function plan(state, protocol, from, now, since = 0) {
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
    return plan(state, protocol, addDays(protocol.plannedThrough, 1), now);
  // A restored protocol carries on from its last reminder.
  const last = state.reminders.latest('protocolId', protocol.id);
  return plan(state, protocol, last?.date ?? dayOf(now), now, last?.dueAt ?? now - GRACE);
}

/** Moves pending reminders to local time, and closes those that are 12 hours old. */
function agePending(state, now) {
  const [remove, add] = [[], []];
  for (const reminder of pendingReminders(state)) {
    const protocol = state.protocols.get(reminder.protocolId);
    const dueAt = instantOf(reminder.date, reminder.time);
    const overdue = now - dueAt >= GRACE;
    const stopped = !protocol || protocol.status === 'paused';
    if (!overdue && !stopped && dueAt === reminder.dueAt) continue;
    remove.push(reminder);
    const lapses = overdue ? dueAt < protocol?.resumedAt : stopped;
    if (!lapses) add.push({ ...reminder, dueAt, status: overdue ? 'missed' : 'pending' });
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

/** Brings reminders, protocols and badges up to date. A second run changes nothing. */
export function upkeep(initial, input, now) {
  const planned = activeProtocols(initial).reduce(
    (next, protocol) => planAhead(next, protocol, now),
    initial,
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
