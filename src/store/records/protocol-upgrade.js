import { slotKey } from '@/src/lib/schedule/days';
import { patternOf, scheduleOf } from '@/src/lib/schedule/patterns';
import { isPending } from '@/src/lib/schedule/pending';
import { addDays } from '@/src/lib/time/days';
import { isSameValue } from '../row-changes';
import { withWallClock } from './reminder';

/* A protocol with one dose and one schedule, as version 1 stored it or as any backup may give it. */

const DAYS_PLANNED_AHEAD = 14;

const byProtocol = new WeakMap();

function remindersOf(protocol, source) {
  const { tables } = source;
  if (!byProtocol.has(tables)) {
    const groups = new Map(tables.protocols.map(({ id }) => [id, []]));
    for (const reminder of tables.reminders) groups.get(reminder.protocolId)?.push(reminder);
    byProtocol.set(tables, groups);
  }
  return (byProtocol.get(tables).get(protocol.id) ?? [])
    .flatMap((reminder) => withWallClock(reminder, source) ?? [])
    .sort((a, b) => a.dueAt - b.dueAt);
}

/** The times that were still to come on the day where a file's reminders stop. */
function unlistedOn(date, phase, reminders) {
  const listed = reminders.filter((each) => each.date === date);
  if (!patternOf(phase).has(phase, date)) return [];
  const times = phase.times.slice(listed.length).filter((time) => time > listed.at(-1).time);
  return times.map((time) => ({ date, time }));
}

/**
 * The phase takes over after the last day that the saved reminders speak for, and lists the pending
 * ones until then. With no reminders it has no first day until upkeep starts it.
 */
function startOf(protocol, phase, reminders) {
  const pending = reminders.filter(isPending);
  const limit = pending.length ? addDays(pending[0].date, DAYS_PLANNED_AHEAD) : null;
  const last = reminders.findLast(
    (each) => each === pending[0] || (!isPending(each) && each.date <= (limit ?? each.date)),
  );
  if (!last) return { from: null, firstSlots: [] };
  const listed = pending
    .filter(({ date }) => date <= last.date)
    .map(({ date, time, dueAt }) => ({
      date,
      time,
      ...(dueAt < protocol.resumedAt && { lapses: true }),
    }));
  const unlisted = protocol.plannedThrough ? [] : unlistedOn(last.date, phase, reminders);
  const firstSlots = new Map([...listed, ...unlisted].map((slot) => [slotKey(slot), slot]));
  return { from: addDays(last.date, 1), firstSlots: [...firstSlots.values()] };
}

/** Whether a file's plain dose and schedule are those of its last phase, as they were written. */
function agreesWithPhases({ phases, ...plain }) {
  const phase = phases.at(-1);
  if (!phase || plain.dose === undefined) return true;
  return (
    isSameValue(scheduleOf(phase), scheduleOf(plain)) &&
    phase.steps.some(({ amount, unit }) => amount === plain.dose && unit === plain.unit)
  );
}

/** Plain fields that were changed by hand start a phase too, so that they are not ignored. */
export function withPlainFieldsAsPhase(protocol, source) {
  if (protocol.phases && agreesWithPhases(protocol)) return protocol;
  const { dose: amount, unit, part, startDate, endDate, status, plannedThrough } = protocol;
  const phase = {
    ...scheduleOf(protocol),
    countFrom: startDate,
    steps: [{ from: startDate, amount, unit }],
    ...(part != null && { part }),
  };
  // Version 1 planned ahead only while a protocol was active, which shows when it last was.
  const ranOut = Boolean(
    status === 'ended' && endDate && plannedThrough > addDays(endDate, DAYS_PLANNED_AHEAD),
  );
  const start = startOf(protocol, phase, remindersOf(protocol, source));
  return { ranOut, ...protocol, phases: [...(protocol.phases ?? []), { ...phase, ...start }] };
}
