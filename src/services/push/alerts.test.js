import { saveProtocol } from '@/src/store/actions/protocols';
import { system } from '@/test/notifications-double';
import { openTracker } from '@/test/tracker';

/** `syncAlerts` as a newly started app has it, on the same phone. */
function startApp() {
  const notifications = require('expo-notifications');
  jest.resetModules();
  jest.doMock('expo-notifications', () => notifications);
  return require('./alerts').syncAlerts;
}

test('alarms that a force stop cleared are set again at the next start', async () => {
  system.status = 'granted';
  const tracker = await openTracker();
  const peptideId = await tracker.peptide();
  const daily = { scheduleType: 'daily', times: ['20:00'], startDate: '2027-01-06' };
  await tracker.run(saveProtocol, { peptideId, dose: '250', ...daily });
  await startApp()(tracker.store.getState);
  system.alarms.clear();

  await startApp()(tracker.store.getState);
  expect([system.alarms.size, system.scheduled.size, system.refused]).toEqual([60, 60, []]);
});
