import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { act } from 'react';
import { launchAsNewUser, press } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

const aMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

test('a new time zone restarts the app, but never from under a form', async () => {
  await launchAsNewUser();
  await aMinute();
  await press('Log a dose');
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await aMinute();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await press('Back');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
