import { adoptHabits, habits, weekdaysInOrder } from './habits';
import { instantOf } from './days';
import { writeDaysAway, writeMoment, writeTime } from './write';

const usual = habits();
const now = instantOf('2027-01-06', '09:00');

afterEach(() => adoptHabits(usual));

test.each([
  ['00:00', '12:00 AM'],
  ['00:30', '12:30 AM'],
  ['08:05', '8:05 AM'],
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['21:00', '9:00 PM'],
])('%s is %s on a 12-hour clock', (time, written) => {
  expect(writeTime(time)).toBe(time);
  adoptHabits({ ...usual, uses24Hours: false });
  expect(writeTime(time)).toBe(written);
  expect(writeMoment(instantOf('2027-01-05', time), now)).toBe(`yesterday at ${written}`);
});

test.each([
  [0, [0, 1, 2, 3, 4, 5, 6]],
  [1, [1, 2, 3, 4, 5, 6, 0]],
  [6, [6, 0, 1, 2, 3, 4, 5]],
])('a week can start on weekday %i', (firstWeekday, order) => {
  adoptHabits({ ...usual, firstWeekday });
  expect(weekdaysInOrder()).toEqual(order);
});

test.each([
  ['2027-01-03', '3 days ago'],
  ['2027-01-05', 'yesterday'],
  ['2027-01-06', 'today'],
  ['2027-01-07', 'tomorrow'],
  ['2027-01-10', 'in 4 days'],
])('seen from 6 January, %s is %s', (day, written) => {
  expect(writeDaysAway(day, now)).toBe(written);
});
