import { HOUR } from '@/src/lib/time/days';
import { agreeing } from '@/test/agreeing';
import { openTracker } from '@/test/tracker';
import { upkeep } from './upkeep';
import { raiseVialAlerts } from './vial-alerts';
import { correctVial, loseLiquid, removeLoss, removeTopUp, topUpVial } from './vial-contents';
import { editVial } from './vial-edit';
import { deleteVial, discardVial, startVial } from './vials';

let tracker, vialId;
beforeEach(async () => {
  tracker = await openTracker();
});

const vial = () => tracker.state.vials.get(vialId);
const run = (action, input) => tracker.run(agreeing(action), { vialId, ...input });
const relabel = (total, unit) => run(editVial, { peptideId: vial().peptideId, total, unit });

const STEPS = {
  'a start': () => run(startVial, { opening: { diluentMl: '2', concentration: '5' } }),
  'a top-up': () => run(topUpVial, { addedMl: '0.5' }),
  'a correction': () => run(correctVial, { left: '1.5' }),
  'a loss': () => run(loseLiquid, { lost: '1' }),
  'a discard': () => run(discardVial),
  'a deletion': () => run(deleteVial),
  'a new amount': () => relabel('20', 'mg'),
  'a new unit': () => relabel('30', 'IU'),
  'a removed top-up': () => run(removeTopUp, { order: vial().topUps[0].order }),
  'a removed loss': () => run(removeLoss, { order: vial().losses[0].order }),
  'a dose': () => tracker.log(`1 ${vial().unit}`, { vialId }),
};

/** Takes each step an hour apart, with the upkeep that follows it, and gives the first one's undo. */
async function take(...names) {
  const undos = [];
  for (const name of names) {
    const before = tracker.state;
    tracker.clock.now += HOUR;
    await STEPS[name]();
    undos.push(tracker.lastUndo);
    await tracker.run(raiseVialAlerts, { before });
    await tracker.run(upkeep);
  }
  return undos[0];
}

async function useVial() {
  vialId = await tracker.vial('10 mg');
  await take('a dose', 'a top-up', 'a loss');
}

const contents = () => {
  const { state, total, balance, concentration, topUps, corrections, losses } = vial();
  return [state, total, balance, concentration, topUps.length, corrections.length, losses.length];
};

test.each(
  [
    ['a top-up', 'a dose'],
    ['a top-up', 'a correction'],
    ['a correction', 'a dose'],
    ['a correction', 'a top-up'],
    ['a loss', 'a dose'],
    ['a loss', 'a top-up'],
    ['a new amount', 'a dose'],
    ['a new amount', 'a loss'],
    ['a removed top-up', 'a dose'],
    ['a removed loss', 'a dose'],
    ['a dose', 'a top-up'],
    ['a discard'],
    ['a deletion'],
  ].map((steps) => [steps]),
)('undoing the first of %j leaves only the rest', async ([first, ...later]) => {
  await useVial();
  await take(...later);
  const expected = contents();

  tracker = await openTracker();
  await useVial();
  await tracker.undo(await take(first, ...later));
  expect(contents()).toEqual(expected);
});

async function expectRefusal(undo) {
  const { state } = tracker;
  await expect(tracker.undo(undo)).rejects.toThrow('cannot be undone');
  expect(tracker.state).toBe(state);
}

describe.each(['a dose', 'a loss', 'a correction'])('after %s', (later) => {
  test('a vial is not sealed again', async () => {
    vialId = await tracker.vial('10 mg', { diluentMl: null });
    await expectRefusal(await take('a start', later));
  });

  test('a vial does not go back from IU to mg', async () => {
    vialId = await tracker.vial('10 mg');
    await expectRefusal(await take('a new unit', later));
  });
});

test('a loss does not come back into the place that a later top-up has taken', async () => {
  await useVial();
  await expectRefusal(await take('a removed loss', 'a top-up'));
});

test('a restored vial that is put back in mg holds what it did', async () => {
  vialId = await tracker.vial('10 mg');
  await tracker.run(({ vials }) => ({ vials: vials.update(vial(), { balance: '6' }) }));
  await tracker.undo(await take('a new unit', 'a discard'));
  expect(tracker.stock(vialId)).toBe('6 mg discarded');
});
