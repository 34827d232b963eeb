import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { MINUTE } from '@/src/lib/time/days';
import { launchAsNewUser, press, wait } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ measurementSystem: 'metric' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

test('a new time zone restarts the app, but never from under a form', async () => {
  await launchAsNewUser();
  await wait(MINUTE);
  await press('Log a dose');
  getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);
  await wait(MINUTE);
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await press('Back');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
