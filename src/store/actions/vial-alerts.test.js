import { plannedAlerts } from '@/src/lib/alerts/plan';
import { DAY, instantOf } from '@/src/lib/time/days';
import { scheduled as withProtocol } from '@/test/scheduled';
import { openTracker } from '@/test/tracker';
import { deleteDose } from './doses';
import { skipReminder } from './reminders';
import { upkeep } from './upkeep';
import { raiseVialAlerts } from './vial-alerts';
import { correctVial } from './vial-contents';
import { restockVial, saveOpening } from './vials';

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
  const add = () => tracker.vial('5 mg', { opening: { useBy: expiresAt } });
  expect(await alertsFrom(tracker, add)).toEqual(now);
  expect(scheduled(tracker)).toEqual(later);
});

test('a date that is mended, or whose alert was scheduled, raises no second one', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg', { opening: { useBy: '2027-01-20' } });
  tracker.clock.now = instantOf('2027-01-15');
  expect(await alertsFrom(tracker, () => tracker.log('1 mg', { vialId }))).toEqual([]);

  const redate = (expiresAt) => () =>
    tracker.run(saveOpening, { vialId, unit: 'mg', opening: { useBy: expiresAt } });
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
  expect(await alertsFrom(tracker, correct)).toEqual(['A vial is running low. You have no other.']);
  expect((await tracker.log('250 mcg', { vialId })).alerts).toEqual([]);
});

test('an expiry alert does not come again after a flight west', async () => {
  setTimeZone('Europe/Berlin');
  const tracker = await openTracker();
  await tracker.vial('5 mg', { opening: { useBy: '2027-01-20' } });
  tracker.clock.now = instantOf('2027-01-13', '09:01');
  await tracker.run(upkeep);
  setTimeZone('America/New_York');
  expect(scheduled(tracker)).toEqual(['A vial expires today.']);
});

describe('the low-stock alert', () => {
  async function alertsOfDoses(tracker, vialId, dose, count) {
    const alerts = [];
    for (let taken = 0; taken < count; taken++) {
      tracker.clock.now += DAY;
      alerts.push((await tracker.log(dose, { vialId })).alerts.length);
    }
    return alerts;
  }

  test('comes once, also when a dose goes straight to nothing', async () => {
    const tracker = await openTracker();
    const vialId = await tracker.vial('10 mg');
    expect(await alertsOfDoses(tracker, vialId, '2.5 mg', 4)).toEqual([0, 0, 0, 1]);
  });

  test.each([
    ['undone', (tracker) => tracker.undo()],
    ['deleted', (tracker, log) => tracker.run(deleteDose, log)],
    ['mended', (tracker, log) => tracker.edit(log, { amount: '0.45' })],
    ['corrected', (tracker, { vialId }) => tracker.run(correctVial, { vialId, left: '5' })],
  ])('is still to come after a slip is %s', async (name, mend) => {
    const tracker = await openTracker();
    const vialId = await tracker.vial('5 mg');
    const { log, alerts } = await tracker.log('4.5 mg', { vialId });
    expect(alerts).toHaveLength(1);
    await mend(tracker, log);
    const later = await alertsOfDoses(tracker, vialId, '900 mcg', 5);
    expect(later.filter(Boolean)).toEqual([1]);
  });

  test('says that a single-use vial is empty, and what else there is', async () => {
    const tracker = await openTracker();
    const vialId = await tracker.vial('5 mg', { count: 4 });
    const { alerts } = await tracker.log('5 mg', { vialId });
    expect(alerts[0].body).toBe('A vial is empty. You still have 3 sealed vials.');
  });
});

describe('the reorder alert, on 1 mg a day from a 20 mg vial', () => {
  const REORDER = 'One of your peptides is running out. Stock to Mon 25 Jan.';
  let tracker, goTo, vialId;
  const reorders = () => plannedAlerts(tracker.state, tracker.clock.now).filter(isReorder);
  const isReorder = ({ data }) => data.peptideId;
  const tick = () => alertsFrom(tracker, () => {});

  beforeEach(async () => {
    ({ tracker, goTo } = await withProtocol('2027-01-06 07:00', { dose: '1', unit: 'mg' }));
    vialId = await tracker.vial('20 mg');
  });

  test('is scheduled for the lead time before the first dose that is not covered', () => {
    expect(reorders()).toMatchObject([{ at: instantOf('2027-01-12', '09:00'), body: REORDER }]);
  });

  test('does not come again when a skipped dose moves the day, but does for new stock', async () => {
    for (let day = 6; day <= 12; day++) {
      await goTo(`2027-01-${String(day).padStart(2, '0')} 10:00`);
      await tracker.log('1 mg', { vialId });
    }
    expect(await tick()).toEqual([]);
    await tracker.run(skipReminder, tracker.state.reminders.latest('date', '2027-01-13'));
    expect([...(await tick()), ...reorders()]).toEqual([]);
    await tracker.run(restockVial, { vialId, count: 1 });
    expect(reorders()).toHaveLength(1);
  });

  test('comes at once when a change brings it, and is unspent if that was a slip', async () => {
    const slip = () => tracker.run(correctVial, { vialId, left: '10' });
    expect(await alertsFrom(tracker, slip)).toEqual([expect.stringContaining('running out')]);
    expect(await tick()).toEqual([]);
    await alertsFrom(tracker, () => tracker.run(correctVial, { vialId, left: '20' }));
    expect(reorders()).toHaveLength(1);
  });
});
