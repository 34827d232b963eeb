// An instant is milliseconds since 1970. A day is "YYYY-MM-DD" and a time is "HH:mm", both as
// read off the wall where the user is.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const pad = (number, length = 2) => String(number).padStart(length, '0');
const offsetAt = (instant) => new Date(instant).getTimezoneOffset() * MINUTE;

export function dayOf(instant) {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export function timeOf(instant) {
  const date = new Date(instant);
  return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

export const startOfMinute = (instant) => Math.floor(instant / MINUTE) * MINUTE;

// Days are counted on the UTC calendar, where every one is 24 hours long.
export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY).toISOString().slice(0, 10);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
export const latestOf = (...days) => days.sort().at(-1);
export const weekdayOf = (day) => new Date(day).getUTCDay();
export const monthOf = (day) => day.slice(0, 7);
export const dayOfMonth = (day) => Number(day.slice(8));

export const isDay = (text) =>
  /^[12]\d{3}-\d\d-\d\d$/.test(text) && Date.parse(text) >= 0 && addDays(text, 0) === text;
export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/**
 * The instant of a wall-clock time. One that a clock change skips moves forward by the gap, and one
 * that repeats is its first passing. JavaScript engines disagree on both, so it is worked out here.
 */
export function instantOf(day, time = '00:00') {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const candidates = [wall + offsetAt(wall - DAY), wall + offsetAt(wall + DAY)];
  return candidates.find((instant) => instant - offsetAt(instant) === wall) ?? candidates[0];
}
