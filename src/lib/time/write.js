import { format } from 'date-fns/format';
import { dayOf, daysBetween, instantOf, timeOf } from './days';

export const writeDayAs = (day, pattern) => format(instantOf(day, '12:00'), pattern);

export const writeFullDay = (day) => writeDayAs(day, 'd MMM yyyy');

/** "17 Jan", with the year if it is not this one. */
export const writeDay = (day, now) =>
  day.slice(0, 4) === dayOf(now).slice(0, 4) ? writeDayAs(day, 'd MMM') : writeFullDay(day);

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** "today", "yesterday", "tomorrow" or "Fri 8 Jan". */
export const writeNearDay = (day, now) =>
  NEAR_DAYS[daysBetween(dayOf(now), day)] ?? `${writeDayAs(day, 'EEE')} ${writeDay(day, now)}`;

export const writeMoment = (instant, now) =>
  `${writeNearDay(dayOf(instant), now)} at ${timeOf(instant)}`;
