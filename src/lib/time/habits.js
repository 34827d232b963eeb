const DAYS_IN_WEEK = 7;

let adopted = { uses24Hours: true, firstWeekday: 1, weightUnit: 'kg' };

/** The rules cannot ask the device, so the app tells them its habits once, as it starts. */
export function adoptHabits(deviceHabits) {
  adopted = deviceHabits;
}

/** Gives {uses24Hours, firstWeekday, weightUnit}. Weekday 0 is Sunday. */
export const habits = () => adopted;

/** The seven weekdays, from the one that starts the user's week. */
export const weekdaysInOrder = () =>
  Array.from({ length: DAYS_IN_WEEK }, (_, index) => (adopted.firstWeekday + index) % DAYS_IN_WEEK);
