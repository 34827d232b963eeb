import { DAY, dayOf, instantOf, isDay, isTime, MINUTE } from '../time/days';
import { tidyTime } from '../time/typed';

/* Dates and times as other apps and spreadsheets spell them. */

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const DATE_THEN_TIME = /^(.+?)(?:,? (?:at |- )?|t)(\d{1,2}(?::\d| ?[ap]\.?m).*)$/;
const ZONE = / ?(?:(?:z|utc|gmt)|(?:utc|gmt)? ?([+-])(\d{1,2})(?::?(\d\d))?)$/;
// The end of "8:00-9:00" would pass for a zone.
const TIME_SPAN = /^\d+([:.]\d\d)?( ?[ap]m)?-\d/;
const SECONDS = /^(\d{1,2}:\d\d):([0-5]\d)(?:[.,]\d+)?/;

const PLACES = { dayFirst: [2, 1, 0], monthFirst: [2, 0, 1], yearFirst: [0, 1, 2] };

const DATE_ORDERS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
  { value: 'yearFirst', label: 'Year first' },
];

const tidy = (text) => text.toLowerCase().replace(/\s+/g, ' ').trim();

function dayFrom(parts, order) {
  const [year, month, day] = PLACES[order].map((place) => parts[place]);
  const fullYear = year.length === 2 ? `20${year}` : year;
  const text = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
}

/** A date's three numbers, and the order that its spelling settles, if any. */
function partsOf(dateText) {
  const words =
    dateText.match(/^(\d{4})(\d\d)(\d\d)$/)?.slice(1) ??
    dateText
      .replace(WEEKDAY, '')
      .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
      .split(/[\s,./-]+/)
      .filter(Boolean);
  const monthIn = (word) => word.length >= 3 && MONTHS.findIndex((m) => m.startsWith(word)) + 1;
  const parts = words.map((word) => (/^\d+$/.test(word) ? word : String(monthIn(word) || '')));
  if (parts.length !== 3 || !parts.every(Boolean)) return null;
  if (parts[0].length === 4) return { parts, order: 'yearFirst' };
  return { parts, order: ['monthFirst', 'dayFirst'][words.findIndex(monthIn)] };
}

/** A date cell as {parts, order?, clock}, where `clock` is any time after it. Null if it is no date. */
export function splitDate(cell) {
  const text = tidy(cell);
  const [, dateText = text, clock = ''] = text.match(DATE_THEN_TIME) ?? [];
  const date = partsOf(dateText);
  return date && { ...date, clock };
}

// A spreadsheet counts days from 30 December 1899.
const SERIAL_OF_1970 = 25_569;

/** A date that a spreadsheet saved as a bare count of days, spelt out. Any other cell stays. */
export function spellSerial(cell) {
  if (!/^4\d{4}([.,]\d+)?$/.test(cell)) return cell;
  const seconds = Math.round(((cell.replace(',', '.') - SERIAL_OF_1970) * DAY) / 1000);
  return new Date(seconds * 1000).toISOString().slice(0, 19);
}

export const dayIn = (date, order) => dayFrom(date.parts, date.order ?? order);

function orderInHeading(heading) {
  const [, first] = heading.toLowerCase().match(/\b(dd?\W?mm?|mm?\W?dd?)\W?yy/) ?? [];
  return { d: 'dayFirst', m: 'monthFirst' }[first?.[0]];
}

/**
 * The orders that a column's dates of three bare numbers may be in. An order is ruled out only
 * where another reads every date that it does, and more.
 */
export function possibleOrders(allDates, heading) {
  const dates = allDates.filter(({ order }) => !order);
  const variety = (place) => new Set(dates.map(({ parts }) => parts[place])).size;
  const mayLeadWithYear =
    dates.every(({ parts }) => parts[2].length <= 2) && variety(0) < variety(2);
  const readings = DATE_ORDERS.filter(({ value }) => value !== 'yearFirst' || mayLeadWithYear).map(
    (order) => ({ order, days: dates.map((date) => dayIn(date, order.value)) }),
  );
  const covers = (a, b) => b.days.every((day, index) => !day || a.days[index]);
  const left = readings.filter((a) => !readings.some((b) => covers(b, a) && !covers(a, b)));
  const named = left.find(({ order }) => order.value === orderInHeading(heading));
  const telling = dates.findIndex((_, at) =>
    left.some(({ days }) => days[at] !== left[0].days[at]),
  );
  if (named || telling < 0) return { orders: [(named ?? left[0]).order] };
  return { orders: left.map(({ order }) => order), example: dates[telling] };
}

/** Minutes ahead of UTC that the end of this text states, or null if it states none. */
export function offsetIn(text) {
  const zone = tidy(text).match(ZONE);
  if (!zone) return null;
  const [, sign, hours = 0, minutes = 0] = zone;
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
}

/** A time of day as {time, seconds, offset}, or null if it is none. */
export function readClock(cell) {
  const offset = offsetIn(cell);
  const text = tidy(cell).replace(ZONE, '');
  const time = tidyTime(text.replace(SECONDS, '$1'));
  if (!isTime(time) || TIME_SPAN.test(tidy(cell))) return null;
  return { time, seconds: Number(text.match(SECONDS)?.[2] ?? 0), offset };
}

/** The instant of a clock reading on a day, and the day that it falls on where the user is. */
export function momentOf(day, { time, seconds, offset }) {
  const minute =
    offset === null ? instantOf(day, time) : Date.parse(`${day}T${time}:00Z`) - offset * MINUTE;
  return { at: minute + seconds * 1000, day: dayOf(minute) };
}
