/** "9:30", "930" and "9" as "09:30", "09:30" and "09:00". Anything else is left for the error. */
export function tidyTime(text) {
  const [, hours, minutes = '00'] = text.trim().match(/^(\d{1,2})(?:[:.,]?(\d\d))?$/) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : text;
}

const DIGIT = /\d/;

/** The "HH:mm" mask. The hour has one digit where a colon follows it, or until there are four. */
export function timeMask(text = '') {
  const digits = text.replace(/\D/g, '').length;
  const shortHour = digits < 4 && (/^\d[:.,]/.test(text) || /^\d{3}$/.test(text));
  return [...(shortHour ? [DIGIT] : [DIGIT, DIGIT]), ':', DIGIT, DIGIT];
}
