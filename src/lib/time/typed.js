import { isTime } from './days';
import { writeTime } from './write';

const TYPED_TIME = /^(\d{1,2})(?:[:.,h]?(\d\d))?\s*(?:([ap])\.?\s*m?\.?)?$/i;

/**
 * "9:30", "930" and "9" as "09:30", "09:30" and "09:00", and "9:30 pm" as "21:30". Anything else is
 * left for the error.
 */
export function tidyTime(text) {
  const [, hours, minutes = '00', half] = text.trim().match(TYPED_TIME) ?? [];
  if (!hours || (half && (Number(hours) < 1 || Number(hours) > 12))) return text;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** A typed time as the user's clock shows it, so that they see how it was read. */
export function rewriteTime(text) {
  const time = tidyTime(text);
  return isTime(time) ? writeTime(time) : text;
}

const DIGIT = /\d/;
const ANYTHING = /./;

/**
 * The "HH:mm" mask. The hour has one digit where a colon follows it, or until there are four. Text
 * with more than digits and a colon passes as it is, since dropping "pm" would change the time.
 */
export function timeMask(text = '') {
  if (/[^\d:.,]/.test(text)) return [...text].map(() => ANYTHING);
  const digits = text.replace(/\D/g, '').length;
  const shortHour = digits < 4 && (/^\d[:.,]/.test(text) || /^\d{3}$/.test(text));
  return [...(shortHour ? [DIGIT] : [DIGIT, DIGIT]), ':', DIGIT, DIGIT];
}
