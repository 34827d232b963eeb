import { addDays, dayOf, daysBetween } from '@/src/lib/time/days';
import { writeDayAs } from '@/src/lib/time/write';

const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240];

const monthNumber = (day) => day.slice(0, 4) * 12 + (day.slice(5, 7) - 1);
const firstOfMonth = (number) =>
  `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}-01`;

function dayTicks(last, span, step) {
  const days = Array.from({ length: Math.floor(span / step) + 1 }, (_, i) =>
    addDays(last, -i * step),
  );
  return days.reverse().map((day) => ({ day, text: writeDayAs(day, 'd MMM') }));
}

function monthTicks(first, last, room) {
  const [start, end] = [monthNumber(addDays(first, -1)) + 1, monthNumber(last)];
  const months = Array.from({ length: end - start + 1 }, (_, i) => start + i);
  const every = (step) => months.filter((month) => month % step === 0);
  const step = MONTH_STEPS.find((size) => every(size).length <= room) ?? MONTH_STEPS.at(-1);
  const patternOf = (month) => (month % 12 === 0 ? 'yyyy' : 'MMM');
  return every(step).map((month) => {
    const day = firstOfMonth(month);
    return { day, text: writeDayAs(day, patternOf(month)) };
  });
}

/** At most `room` evenly spaced labels of {day, text}: days back from the last, months or years. */
export function dateTicks({ from, to }, room) {
  const [first, last] = [dayOf(from), dayOf(to)];
  const span = daysBetween(first, last);
  const step = DAY_STEPS.find((size) => span / size < room);
  return step ? dayTicks(last, span, step) : monthTicks(first, last, room);
}
