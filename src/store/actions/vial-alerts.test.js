import { plannedAlerts } from '@/src/lib/alerts/plan';
import { instantOf } from '@/src/lib/time/days';
import { openTracker } from '@/test/tracker';
import { upkeep } from './upkeep';
import { raiseVialAlerts } from './vial-alerts';
import { correctVial, saveMix } from './vials';

async function alertsFrom(tracker, change) {
  const before = tracker.state;
  await change();
  return (await tracker.run(raiseVialAlerts, { before })).map(({ body }) => body);
}

const scheduled = ({ state, clock }) => plannedAlerts(state, clock.now).map(({ body }) => body);

test.each([
  ['08:00', '2027-01-13', [], ['A vial expires in 7 days.', 'A vial expires today.']],
  ['09:00', '2027-01-13', ['A vial expires in 7 days.'], ['A vial expires today.']],
  ['08:00', '2027-01-07', ['A vial expires tomorrow.'], ['A vial expires today.']],
  ['08:00', '2027-01-06', [], ['A vial expires today.']],
  ['15:00', '2027-01-06', ['A vial expires today.'], []],
  ['15:00', '2027-01-02', ['A vial expired.'], []],
])('at %s on 6 January, a use-by of %s raises %j', async (time, expiresAt, now, later) => {
  const tracker = await openTracker({ now: instantOf('2027-01-06', time) });
  const add = () => tracker.vial('5 mg', { mix: { useBy: expiresAt } });
  expect(await alertsFrom(tracker, add)).toEqual(now);
  expect(scheduled(tracker)).toEqual(later);
});

test('a date that is mended, or whose alert was scheduled, raises no second one', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg', { mix: { useBy: '2027-01-20' } });
  tracker.clock.now = instantOf('2027-01-15');
  expect(await alertsFrom(tracker, () => tracker.log('1 mg', { vialId }))).toEqual([]);

  const redate = (expiresAt) => () =>
    tracker.run(saveMix, { vialId, unit: 'mg', mix: { useBy: expiresAt } });
  expect(await alertsFrom(tracker, redate('2027-01-17'))).toHaveLength(1);
  expect(await alertsFrom(tracker, redate('2027-01-18'))).toEqual([]);
});

test('a box of vials with one date shares its alerts', async () => {
  const tracker = await openTracker();
  await tracker.vial('5 mg', { diluentMl: null, count: 100, printedExpiry: '2027-01-20' });
  expect(scheduled(tracker)).toEqual(['100 vials expire in 7 days.', '100 vials expire today.']);
});

test('a correction that leaves a vial low alerts, and the next dose does not', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg');
  const correct = () => tracker.run(correctVial, { vialId, left: '1' });
  expect(await alertsFrom(tracker, correct)).toEqual(['A vial is running low.']);
  expect((await tracker.log('250 mcg', { vialId })).alert).toBeNull();
});

test('an expiry alert does not come again after a flight west', async () => {
  setTimeZone('Europe/Berlin');
  const tracker = await openTracker();
  await tracker.vial('5 mg', { mix: { useBy: '2027-01-20' } });
  tracker.clock.now = instantOf('2027-01-13', '09:01');
  await tracker.run(upkeep);
  setTimeZone('America/New_York');
  expect(scheduled(tracker)).toEqual(['A vial expires today.']);
});
