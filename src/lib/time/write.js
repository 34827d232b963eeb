import { format } from 'date-fns/format';
import { dayOf, daysBetween, instantOf, timeOf } from './days';
import { habits } from './habits';

export const writeDayAs = (day, pattern) => format(instantOf(day, '12:00'), pattern);

export const writeFullDay = (day) => writeDayAs(day, 'd MMM yyyy');

/** "17 Jan", with the year if it is not this one. */
export const writeDay = (day, now) =>
  day.slice(0, 4) === dayOf(now).slice(0, 4) ? writeDayAs(day, 'd MMM') : writeFullDay(day);

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today", "yesterday", "tomorrow" or "Fri 8 Jan". */
export const writeNearDay = (day, now) =>
  NEAR_DAYS[daysBetween(dayOf(now), day)] ?? `${writeDayAs(day, 'EEE')} ${writeDay(day, now)}`;

/** "today", "yesterday", "tomorrow", "3 days ago" or "in 4 days". */
export function writeDaysAway(day, now) {
  const days = daysBetween(dayOf(now), day);
  return NEAR_DAYS[days] ?? (days < 0 ? `${-days} days ago` : `in ${days} days`);
}

/** A time such as "21:00" as the user's clock shows it: "21:00" or "9:00 PM". */
export function writeTime(time) {
  if (habits().uses24Hours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const writeTimeAt = (instant) => writeTime(timeOf(instant));

export const writeMoment = (instant, now) =>
  `${writeNearDay(dayOf(instant), now)} at ${writeTimeAt(instant)}`;
