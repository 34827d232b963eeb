import { getCalendars, getLocales } from 'expo-localization';
import { deviceHabits } from './habits';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

// The library passes on the systems' own weekdays, in which Sunday is 1 and Saturday 7.
test.each([
  [
    'the United States',
    [false, 1, 'us'],
    { uses24Hours: false, firstWeekday: 0, weightUnit: 'lb' },
  ],
  ['Britain', [true, 2, 'uk'], { uses24Hours: true, firstWeekday: 1, weightUnit: 'kg' }],
  ['Egypt', [false, 7, 'metric'], { uses24Hours: false, firstWeekday: 6, weightUnit: 'kg' }],
])('a phone set up in %s', (_, [uses24hourClock, firstWeekday, measurementSystem], expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock, firstWeekday }]);
  getLocales.mockReturnValue([{ measurementSystem }]);
  expect(deviceHabits()).toEqual(expected);
});
