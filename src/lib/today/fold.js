import { stepNotice } from '../schedule/stages';

// Heights are rough, and are counted in rows of two lines.
export const HEIGHTS = {
  due: 4.5,
  start: 4,
  outlook: 3.5,
  stock: 4,
  later: 1.5,
  notice: 1.5,
  row: 1,
};

/** A due card grows with each further dose, notice and vial to start that it holds. */
export function dueCardHeight(state, { reminders, offered: { doses, warnings } }) {
  const steps = reminders.filter((reminder) => stepNotice(state, reminder));
  const rows = doses.length - 1 + doses.filter(({ sealed }) => sealed).length;
  return HEIGHTS.due + rows * HEIGHTS.row + (warnings.length + steps.length) * HEIGHTS.notice;
}

/** How many of the leading sections, given by their `heights`, fit in this much `room`. */
export function sectionsThatFit(heights, room) {
  let used = 0;
  const firstBelow = heights.findIndex((height) => (used += height) > room);
  return firstBelow < 0 ? heights.length : firstBelow;
}
