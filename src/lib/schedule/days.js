import { addDays, daysBetween, instantOf, timeOf } from '../time/days';
import { writeTime } from '../time/write';
import { patternOf } from './patterns';
import { currentPhase, currentPhaseNumber } from './protocols';

/*
 * A slot is a reminder that a schedule gives, stored or not. A phase keeps to its pattern from the
 * day `from`. Before that it gives only its `firstSlots`, which join it to what came before.
 */

const LONGEST_BREAK_DAYS = 800;

/** The end date, or the last day of a course that runs once if that is sooner. Null for neither. */
export function lastDayOf(protocol, phase = currentPhase(protocol)) {
  const { course } = phase;
  const courseEnd =
    course && !course.weeksOff ? addDays(protocol.startDate, course.weeksOn * 7 - 1) : null;
  return [protocol.endDate, courseEnd].filter(Boolean).sort()[0] ?? null;
}

export const hasRunOut = (protocol, today, phase) => (lastDayOf(protocol, phase) ?? today) < today;

export const isWithinDates = (protocol, day, phase) =>
  day >= protocol.startDate && day <= (lastDayOf(protocol, phase) ?? day);

/** The week of its course that a day falls in, from 1. Those past `weeksOn` are weeks off. */
export function courseWeekOn({ startDate }, { weeksOn, weeksOff }, day) {
  return (Math.floor(daysBetween(startDate, day) / 7) % (weeksOn + (weeksOff ?? 0))) + 1;
}

/** Whether a phase's pattern, its course and the protocol's dates all take in a day. */
export function fallsOn(protocol, day, phase = currentPhase(protocol)) {
  const { course } = phase;
  if (!isWithinDates(protocol, day, phase)) return false;
  if (course && courseWeekOn(protocol, course, day) > course.weeksOn) return false;
  return patternOf(phase).has(phase, day);
}

/** The first day, from this one on, that a protocol falls on. Null if there is none. */
export function firstDayFrom(protocol, day) {
  const from = protocol.startDate > day ? protocol.startDate : day;
  const { customDates } = currentPhase(protocol);
  if (customDates)
    return customDates.find((date) => date >= from && fallsOn(protocol, date)) ?? null;
  for (let offset = 0; offset < LONGEST_BREAK_DAYS; offset++) {
    const candidate = addDays(from, offset);
    if (!isWithinDates(protocol, candidate)) return null;
    if (fallsOn(protocol, candidate)) return candidate;
  }
  return null;
}

function timesOn(protocol, day) {
  const { from, firstSlots = [], times } = currentPhase(protocol);
  if (from && day >= from) return fallsOn(protocol, day) ? times : [];
  if (!isWithinDates(protocol, day)) return [];
  return firstSlots.filter(({ date }) => date === day).map(({ time }) => time);
}

export const slotsOn = (protocol, date) =>
  timesOn(protocol, date).map((time) => ({
    protocolId: protocol.id,
    phase: currentPhaseNumber(protocol),
    date,
    time,
    dueAt: instantOf(date, time),
    status: 'pending',
  }));

/** A protocol's slots from one day to another, both included. */
export function slotsBetween(protocol, first, last) {
  const slots = [];
  for (let day = first; day <= last; day = addDays(day, 1)) slots.push(...slotsOn(protocol, day));
  return slots;
}

/** A protocol's slots from a day on, for as long as it has any. */
export function* slotsFrom(protocol, first) {
  const { from, firstSlots = [] } = currentPhase(protocol);
  for (const date of new Set(firstSlots.map((slot) => slot.date))) {
    if (date >= first) yield* slotsOn(protocol, date);
  }
  let day = from && firstDayFrom(protocol, first > from ? first : from);
  for (; day; day = firstDayFrom(protocol, addDays(day, 1))) yield* slotsOn(protocol, day);
}

export const slotKey = ({ date, time }) => `${date} ${time}`;

export const isPlanned = (protocol, { date, time }) => timesOn(protocol, date).includes(time);

/** Whether a slot was only offered after its time, so that it is never counted as missed. */
export const lapses = (protocol, slot) =>
  Boolean(
    currentPhase(protocol).firstSlots?.find((each) => slotKey(each) === slotKey(slot))?.lapses,
  );

/** A reminder's time as the clock shows it, which is later where a clock change skips it. */
export const dueTimeOf = ({ date, time }) => writeTime(timeOf(instantOf(date, time)));
