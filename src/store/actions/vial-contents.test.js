import { syringeById } from '@/src/lib/draw/syringes';
import { DAY, HOUR } from '@/src/lib/time/days';
import { LEFT_FIELD, LOST_FIELD, readVialAmount } from '@/src/lib/vials/forms/amounts';
import { agreeing } from '@/test/agreeing';
import { openTracker, questionIn, START } from '@/test/tracker';
import { readBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import { restoreBackup } from './all-data';
import { deleteDose } from './doses';
import { correctVial, loseLiquid, removeLoss, removeTopUp, topUpVial } from './vial-contents';
import { saveOpening } from './vials';

let tracker;
beforeEach(async () => {
  tracker = await openTracker();
});

const vialOf = (vialId) => tracker.state.vials.get(vialId);
const topUp = (vialId, addedMl) => tracker.run(agreeing(topUpVial), { vialId, addedMl });
const read = (vialId, text, field) =>
  readVialAmount({ text, unit: 'mg', scale: 'U-100' }, field, {
    vial: vialOf(vialId),
    syringe: syringeById(null),
  });

describe('4.75 mg at 2,500 mcg/mL', () => {
  let vialId, log;
  beforeEach(async () => {
    vialId = await tracker.vial('5 mg');
    ({ log } = await tracker.log('250 mcg', { vialId }));
  });

  test.each(['0.05 mL', '5 units', '125 mcg'])('has 4.625 mg once %s is lost', async (text) => {
    await tracker.run(loseLiquid, { vialId, lost: read(vialId, text, LOST_FIELD).amount });
    expect(tracker.stock(vialId)).toBe('4.625 mg in_use');
  });

  test.each(['1.85 mL', '185 units'])('has 4.625 mg once corrected to %s', async (text) => {
    await tracker.run(correctVial, { vialId, left: read(vialId, text, LEFT_FIELD).amount });
    expect(tracker.stock(vialId)).toBe('4.625 mg in_use');
  });

  test('cannot lose more than it has, or be corrected past its label', async () => {
    expect(read(vialId, '2 mL', LOST_FIELD).message).toContain('more than the vial’s 4.75 mg');
    await expect(tracker.run(loseLiquid, { vialId, lost: '4.8' })).rejects.toThrow('4.75 mg');
    await expect(tracker.run(correctVial, { vialId, left: '5.1' })).rejects.toThrow('0 to 5 mg');
  });

  test('still gets back a dose from before a loss, and the loss itself', async () => {
    await tracker.run(loseLiquid, { vialId, lost: '1' });
    await tracker.run(deleteDose, log);
    expect(tracker.stock(vialId)).toBe('4 mg in_use');
    await tracker.run(agreeing(removeLoss), { vialId, order: 1 });
    expect(tracker.stock(vialId)).toBe('5 mg in_use');
  });
});

test('a top-up that overfills the vial asks, and the answer is remembered', async () => {
  const vialId = await tracker.vial('10 mg');
  const asked = (addedMl) => questionIn(tracker.run(topUpVial, { vialId, addedMl }));
  expect((await asked('2')).message).toContain('Adding 2 mL makes 4 mL');
  await topUp(vialId, '2');
  await tracker.log('2.5 mg', { vialId });
  expect((await asked('1')).code).toBe('concentration');
});

describe('removing a top-up', () => {
  const remove = (saved) => tracker.run(agreeing(removeTopUp), saved);

  test('leaves the others, and at last the vial as it was', async () => {
    const vialId = await tracker.vial('5 mg');
    const before = vialOf(vialId);
    const [first, second] = [await topUp(vialId, '0.25'), await topUp(vialId, '0.5')];
    await remove(first);
    expect(vialOf(vialId).concentration).toBe('2');
    await remove(second);
    expect(vialOf(vialId)).toEqual(before);
    await expect(remove(second)).rejects.toThrow('no longer exists');
  });

  test('keeps a concentration that was stated since', async () => {
    const vialId = await tracker.vial('5 mg');
    const first = await topUp(vialId, '1');
    const opening = { concentration: '5' };
    await tracker.run(agreeing(saveOpening), { vialId, unit: 'mg', opening });
    const second = await topUp(vialId, '1');
    await remove(first);
    expect(vialOf(vialId).concentration).toBe('2.5');
    await remove(second);
    expect(vialOf(vialId).concentration).toBe('5');
  });
});

describe.each([
  ['a day fast', DAY],
  ['a year fast', 365 * DAY],
  ['a year slow', -365 * DAY],
])('with the clock %s, and then put right', (name, error) => {
  async function underWrongClock(change) {
    tracker.clock.now += HOUR + error;
    await change();
    tracker.clock.now += HOUR - error;
  }

  test('a top-up has happened, for a dose now and for one a little earlier', async () => {
    const vialId = await tracker.vial('10 mg');
    await underWrongClock(() => topUp(vialId, '2'));
    for (const takenAt of [tracker.clock.now - HOUR / 2, tracker.clock.now]) {
      expect((await tracker.log('250 mcg', { vialId, takenAt })).log.volumeMl).toBe('0.1');
    }
    expect(vialOf(vialId).concentration).toBe('2.5');
  });

  test('doses come off a correction, and those before it stay counted', async () => {
    const vialId = await tracker.vial('10 mg');
    const { log } = await tracker.log('1 mg', { vialId });
    await underWrongClock(() => tracker.run(correctVial, { vialId, left: '6' }));
    await tracker.log('1 mg', { vialId });
    await tracker.run(deleteDose, log);
    expect(tracker.stock(vialId)).toBe('5 mg in_use');
    await tracker.run(correctVial, { vialId, left: '4' });
    await tracker.log('1 mg', { vialId });
    expect(tracker.stock(vialId)).toBe('3 mg in_use');
  });

  test('a dose logged under it stays before the top-up that followed', async () => {
    const vialId = await tracker.vial('10 mg');
    let early;
    await underWrongClock(async () => {
      early = (await tracker.log('5 mg', { vialId })).log;
      await topUp(vialId, '1');
    });
    expect((await tracker.log('2.5 mg', { vialId })).log.volumeMl).toBe('1');
    await tracker.run(deleteDose, early);
    expect(vialOf(vialId).concentration).toBe('10/3');
  });
});

test('doses and top-ups in turn keep short figures, restore, and still follow an edit', async () => {
  const vialId = await tracker.vial('10 mg', { opening: { deadSpaceMl: '0.084' } });
  for (let round = 0; round < 20; round++) {
    tracker.clock.now += DAY;
    await tracker.log('250 mcg', { vialId });
    await topUp(vialId, '0.5');
    const vial = vialOf(vialId);
    expect(Math.max(vial.balance.length, vial.concentration.length)).toBeLessThan(45);
    await tracker.run(restoreBackup, readBackup(writeBackup(tracker.state, tracker.clock.now)));
    expect(vialOf(vialId)).toEqual(vial);
  }
  const { concentration } = vialOf(vialId);
  await tracker.run(deleteDose, tracker.state.doseLogs.between(START, START + DAY)[0]);
  expect(Number(vialOf(vialId).concentration)).toBeGreaterThan(Number(concentration));
});
