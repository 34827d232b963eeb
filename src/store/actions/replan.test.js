import { todaysReminders } from '@/src/lib/schedule/agenda';
import { nameReminder } from '@/src/lib/schedule/describe';
import { scheduled } from '@/test/scheduled';
import { deleteProtocol, endProtocol, pauseProtocol } from './protocols';

const namesToday = ({ state, clock }) =>
  todaysReminders(state, clock.now).map((reminder) => nameReminder(state, reminder));

test.each([
  ['deleted', deleteProtocol],
  ['ended', endProtocol],
  ['paused', pauseProtocol],
])('a protocol that replaces a %s one does not offer today’s dose again', async (_, stop) => {
  const { tracker, id, log, goTo, edit, on } = await scheduled('2027-01-06 08:05');
  await log();
  await goTo('2027-01-06 10:00');
  await tracker.run(stop, { id });
  expect(namesToday(tracker)).toEqual(['Sample A']);
  const { protocolId } = await edit({ id: undefined });
  expect(on('2027-01-06')).toEqual(['08:00 completed']);
  expect(tracker.state.doseLogs.all()).toMatchObject([{ protocolId }]);
});

test('a second protocol leaves an active one its dose', async () => {
  const { log, edit, on } = await scheduled('2027-01-06 08:05');
  await log();
  await edit({ id: undefined, times: ['12:00'] });
  expect(on('2027-01-06')).toEqual(['08:00 completed', '12:00 pending']);
});

test('a morning dose does not complete the evening of a protocol made that night', async () => {
  const { log, goTo, edit, on } = await scheduled('2027-01-06 09:15', { startDate: '2027-03-01' });
  await log();
  await goTo('2027-01-06 20:30');
  await edit({ id: undefined, startDate: '2027-01-06', times: ['08:00', '21:00'] });
  expect(on('2027-01-06')).toEqual(['21:00 pending']);
});

test('a due dose stands when its time is moved to over 12 hours ago, through later edits too', async () => {
  const { log, goTo, edit, on } = await scheduled('2027-01-05 12:00', { times: ['21:00'] });
  await goTo('2027-01-06 21:05');
  await edit({ times: ['08:00'] });
  await edit({ times: ['08:00'], name: 'Mornings' });
  expect([on('2027-01-06'), on('2027-01-07')]).toEqual([['21:00 pending'], ['08:00 pending']]);
  await log();
  expect(on('2027-01-06')).toEqual(['21:00 completed']);
});

test.each([
  [['08:00'], ['08:00 missed']],
  [
    ['08:00', '12:00'],
    ['08:00 missed', '12:00 pending'],
  ],
  [
    ['08:00', '12:00', '22:00'],
    ['08:00 missed', '22:00 pending'],
  ],
  [
    ['08:00', '12:00', '23:00'],
    ['08:00 missed', '23:00 pending'],
  ],
  [
    ['08:00', '22:00', '23:00'],
    ['08:00 missed', '22:00 pending', '23:00 pending'],
  ],
])('at 21:00, 08:00 and 22:00 edited to %j leave %j', async (times, expected) => {
  const { goTo, edit, on } = await scheduled('2027-01-05 12:00', { times: ['08:00', '22:00'] });
  await goTo('2027-01-06 21:00');
  await edit({ times });
  await edit({ times, name: 'Renamed' });
  expect(on('2027-01-06')).toEqual(expected);
});

test('a dose keeps its peptide’s name when its protocol gets another', async () => {
  const { tracker, log, edit } = await scheduled('2027-01-06 08:05');
  await log();
  await edit({ peptideId: await tracker.peptide('Sample B') });
  expect(namesToday(tracker)).toEqual(['Sample A']);
});
