import { getCalendars, getLocales } from 'expo-localization';

export function deviceHabits() {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const [{ measurementSystem }] = getLocales();
  return {
    uses24Hours: uses24hourClock,
    // Both phones count weekdays from 1 for Sunday.
    firstWeekday: firstWeekday - 1,
    weightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
  };
}
