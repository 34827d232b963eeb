const REGIONS_WITH_POUNDS = ['US', 'LR', 'MM'];
const MONDAY = 1;

// In a browser expo-localization answers null for all three habits, so Intl is asked directly.
export function deviceHabits() {
  const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const locale = new Intl.Locale(navigator.language);
  return {
    uses24Hours: !clock.hour12,
    // Intl counts Sunday as 7. Firefox has no week information.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7,
    weightUnit: REGIONS_WITH_POUNDS.includes(locale.region) ? 'lb' : 'kg',
  };
}
