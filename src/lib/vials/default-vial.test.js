import { deleteDose } from '@/src/store/actions/doses';
import { correctVial } from '@/src/store/actions/vial-contents';
import { discardVial } from '@/src/store/actions/vials';
import { at } from '@/test/scheduled';
import { openTracker } from '@/test/tracker';
import { defaultVial } from './default-vial';

let tracker, peptideId;
beforeEach(async () => {
  tracker = await openTracker({ now: at('2027-01-06 09:00') });
  peptideId = await tracker.peptide();
});

const goTo = (moment) => (tracker.clock.now = at(moment));
const expiring = (useBy) => tracker.vial('5 mg', { opening: { useBy } });

function choice(text, moment) {
  const [amount, unit] = text.split(' ');
  const draft = { peptideId, dose: { amount, unit, part: null }, takenAt: moment && at(moment) };
  const { vial, mustChoose, holdsDose } = defaultVial(tracker.state, draft, tracker.clock.now);
  return { vialId: vial?.id ?? null, mustChoose, holdsDose };
}

test('the vial last drawn from comes before one that expires first', async () => {
  const [late, soon] = [await expiring('2027-03-01'), await expiring('2027-02-01')];
  expect(choice('1 mg').vialId).toBe(soon);
  await tracker.log('1 mg', { vialId: late });
  expect(choice('1 mg').vialId).toBe(late);
});

test('deleting a dose of an emptied vial does not send the next dose back to it', async () => {
  const [a, b] = [await expiring('2027-02-01'), await expiring('2027-03-01')];
  const { log } = await tracker.log('2.5 mg', { vialId: a });
  for (const [day, vialId] of Object.entries({ '2027-01-07': a, '2027-01-08': b })) {
    goTo(`${day} 09:00`);
    await tracker.log('2.5 mg', { vialId });
  }
  await tracker.run(deleteDose, log);
  expect(choice('2.5 mg').vialId).toBe(b);
});

test('a vial with less than a dose gives way to one that holds it, of any strength', async () => {
  const a = await tracker.vial('5 mg');
  await tracker.log('900 mcg', { vialId: a });
  await tracker.run(correctVial, { vialId: a, left: '0.5' });
  expect(choice('900 mcg')).toEqual({ vialId: a, mustChoose: false, holdsDose: false });
  const b = await tracker.vial('5 mg', { diluentMl: '1' });
  expect(choice('900 mcg')).toEqual({ vialId: b, mustChoose: false, holdsDose: true });
  expect(choice('400 mcg')).toMatchObject({ vialId: null, mustChoose: true });
});

test('an expired vial is never the default, but was before it expired', async () => {
  const vialId = await expiring('2027-01-10');
  await tracker.log('1 mg', { vialId });
  goTo('2027-01-11 09:00');
  expect(choice('1 mg').vialId).toBeNull();
  expect(choice('1 mg', '2027-01-10 09:00').vialId).toBe(vialId);
});

describe('with A used from 6 to 9 January, and B mixed on the 11th', () => {
  let a, b;
  async function useBoth(amount) {
    a = await tracker.vial('5 mg');
    await tracker.log(amount, { vialId: a });
    goTo('2027-01-09 09:00');
    await tracker.log(amount, { vialId: a });
    goTo('2027-01-11 09:00');
    b = await tracker.vial('5 mg', { diluentMl: '1' });
    await tracker.log(amount, { vialId: b });
    goTo('2027-01-13 09:00');
  }
  const on = (day) => choice('250 mcg', `${day} 12:00`).vialId;

  test('each day has its own vial, and the day between has none if A was empty', async () => {
    await useBoth('2.5 mg');
    const days = ['2027-01-05', '2027-01-07', '2027-01-10', '2027-01-12'];
    expect(days.map(on)).toEqual([null, a, null, b]);
  });

  test('A counts until it was discarded', async () => {
    await useBoth('1 mg');
    goTo('2027-01-11 10:00');
    await tracker.run(discardVial, { vialId: a });
    goTo('2027-01-13 09:00');
    expect(['2027-01-10', '2027-01-12'].map(on)).toEqual([a, b]);
  });
});

test.each([
  ['discarded', discardVial],
  ['corrected to nothing', correctVial],
])('a vial with no doses logged was in use until it was %s', async (name, action) => {
  const vialId = await tracker.vial('5 mg');
  goTo('2027-01-11 09:00');
  await tracker.run(action, { vialId, left: '0' });
  goTo('2027-01-13 09:00');
  const days = ['2027-01-05', '2027-01-10', '2027-01-12'];
  expect(days.map((day) => choice('1 mg', `${day} 12:00`).vialId)).toEqual([null, vialId, null]);
});

test('a dose from before the only vial was mixed has none, unless the user says so', async () => {
  goTo('2027-02-03 09:00');
  const vialId = await tracker.vial('5 mg', { opening: { useWithinDays: 90 } });
  expect(choice('1 mg', '2026-12-20 09:00').vialId).toBeNull();
  await tracker.log('1 mg', { vialId, takenAt: at('2026-12-20 09:00') });
  expect(tracker.state.vials.get(vialId)).toMatchObject({
    reconstitutedAt: '2026-12-20',
    expiresAt: '2027-03-20',
  });
});

test('a vial that was started under a fast clock is in use once it is put right', async () => {
  goTo('2028-01-06 09:00');
  const vialId = await tracker.vial('5 mg');
  goTo('2027-01-06 10:00');
  expect(choice('1 mg').vialId).toBe(vialId);
});
