import { instantOf } from '@/src/lib/time/days';
import { describeOpening, nextVial } from '@/src/lib/vials/next-vial';
import { startInput, startSchema, startValues } from '@/src/lib/vials/forms/opening';
import { shelfRows } from '@/src/lib/vials/groups';
import { vialOption, writeVialName } from '@/src/lib/vials/names';
import { openVials } from '@/src/lib/vials/stock';
import { agreeing } from '@/test/agreeing';
import { contentsOf, openTracker, questionIn, START } from '@/test/tracker';
import { deleteDose } from './doses';
import { correctVial, loseLiquid, topUpVial } from './vial-contents';
import { editVial } from './vial-edit';
import {
  addVials,
  deleteVial,
  discardVial,
  keepVial,
  restockVial,
  saveOpening,
  startVial,
} from './vials';

let tracker, peptideId;
beforeEach(async () => {
  tracker = await openTracker();
  peptideId = await tracker.peptide();
});

const vialOf = (vialId) => tracker.state.vials.get(vialId);
const sealed = (label, fields) => tracker.vial(label, { diluentMl: null, ...fields });
const next = () => nextVial(tracker.state, peptideId, tracker.clock.now);
const IN_3_ML = { diluentMl: '3', concentration: '5/3' };
const LIQUID = { form: 'liquid', concentration: '10', statedUnit: 'mg' };

test('starting a vial proposes no use-by date, and never passes the printed expiry', async () => {
  const expiryOf = async (printedExpiry, useBy) => {
    const vialId = await sealed('5 mg', { printedExpiry });
    await tracker.run(startVial, { vialId, opening: { ...IN_3_ML, useBy } });
    return vialOf(vialId).expiresAt;
  };
  expect(await expiryOf(null, null)).toBeNull();
  expect(await expiryOf('2027-01-20', '2027-02-03')).toBe('2027-01-20');
  expect(await expiryOf('2028-01-01', '2027-02-03')).toBe('2027-02-03');
});

test('an opening goes only on a vial of its amount, asks, and leaves what is left', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('1 mg', { vialId });
  const input = { vialId, unit: 'mg', total: '5', opening: IN_3_ML };
  await expect(tracker.run(saveOpening, { ...input, total: '10' })).rejects.toThrow('5 mg');
  expect((await questionIn(tracker.run(saveOpening, input))).code).toBe('concentration');
  await tracker.run(agreeing(saveOpening), input);
  expect(tracker.stock(vialId)).toBe('4 mg in_use');
});

describe('the next vial', () => {
  const usual = { useWithinDays: 28, syringeId: 'u40-1ml', deadSpaceMl: '0.002' };

  test('is offered with the last one’s opening, and starts only once', async () => {
    await tracker.vial('5 mg', { diluentMl: '2.5', opening: usual });
    await sealed('10 mg');
    const vialId = await sealed('5 mg');
    tracker.clock.now = instantOf('2027-01-20');
    const start = { vialId: next().vial.id, opening: next().opening };
    await tracker.run(startVial, start);
    expect(vialOf(vialId)).toMatchObject({
      ...usual,
      concentration: '2',
      reconstitutedAt: '2027-01-20',
      expiresAt: '2027-02-17',
    });
    await expect(tracker.run(startVial, start)).rejects.toThrow('no longer sealed');
  });

  test('never takes over a top-up, a use-by date, or another size’s stated strength', async () => {
    const opening = { concentration: '2.4', statedUnit: 'mg', useBy: '2027-02-01' };
    const vialId = await tracker.vial('5 mg', { opening });
    await tracker.run(agreeing(topUpVial), { vialId, addedMl: '0.5' });
    await sealed('10 mg');
    expect(describeOpening(tracker.state, next(), START)).toBe(
      'A sealed 10 mg vial with 2 mL of diluent.',
    );
    expect(next().opening.concentration.valueOf()).toBe(5);
    await sealed('5 mg');
    expect(next().opening).toMatchObject({ concentration: '2.4', useWithinDays: null });
  });

  test('is not an expired one, and a first powder needs its diluent', async () => {
    await sealed('5 mg', { printedExpiry: '2027-01-05' });
    expect(next()).toBeNull();
    await sealed('5 mg');
    expect(next().isReady).toBe(false);
    await sealed('20 mg', { ...LIQUID, printedExpiry: '2027-06-01' });
    expect(next()).toMatchObject({ isReady: true, vial: { form: 'liquid' } });
  });

  test('says how it moves the mark before it is saved, by every route', async () => {
    await tracker.log('250 mcg', { vialId: await tracker.vial('5 mg') });
    const vialId = await sealed('5 mg');
    const input = { vialId, peptideId, unit: 'mg', total: '5', opening: IN_3_ML };
    for (const action of [startVial, saveOpening, addVials]) {
      const { message } = await questionIn(tracker.run(action, input));
      expect(message).toBe('250 mcg is now 15 units. It was 10.');
    }
    const same = { vialId, opening: next().opening };
    expect(await questionIn(tracker.run(startVial, same))).toBeUndefined();
  });

  async function startThroughForm(vialId, given, typed) {
    const vial = vialOf(vialId);
    const values = { ...startValues(tracker.state, vial, given, START), ...typed };
    const checked = await startSchema.validate(values, { context: { vial, today: '2027-01-06' } });
    await tracker.run(startVial, { vialId, ...startInput(checked) });
    return vialOf(vialId);
  }

  test('takes a calculator’s diluent over the last one’s', async () => {
    await tracker.vial('5 mg');
    const started = await startThroughForm(await sealed('5 mg'), { diluentMl: '1.25' });
    expect(started).toMatchObject({ diluentMl: '1.25', concentration: '4', statedUnit: null });
  });

  test('says the new units again once a figure in doubt is settled', async () => {
    await tracker.log('250 mcg', { vialId: await tracker.vial('5 mg') });
    const vialId = await sealed('5 mg');
    const values = startValues(tracker.state, vialOf(vialId), { diluentMl: '3' }, START);
    const typed = { ...values, amount: { text: '5000', unit: 'mg' } };
    const checked = await startSchema.validate(typed, { context: { today: '2027-01-06' } });
    const input = { vialId, ...startInput(checked) };
    const { code } = await questionIn(tracker.run(startVial, input));
    const settled = { ...input, answers: { ...input.answers, [code]: 'mcg' } };
    expect((await questionIn(tracker.run(startVial, settled))).message).toContain('now 15 units');
  });

  test('ignores figures in its address that are no amounts', async () => {
    await tracker.vial('5 mg');
    const given = { diluentMl: '0', concentration: 'x', deadSpaceMl: '1/0' };
    expect(await startThroughForm(await sealed('5 mg'), given)).toMatchObject({ diluentMl: '2' });
  });

  test('that was saved as a powder can be started as the liquid it is', async () => {
    const typed = {
      form: 'liquid',
      strength: { text: '10', unit: 'mg' },
      liquid: { text: '2', unit: 'mL' },
    };
    const started = await startThroughForm(await sealed('10 mg'), {}, typed);
    expect(started).toMatchObject({ ...LIQUID, total: '20', balance: '20', diluentMl: null });
    expect(started.lowStockThreshold).toBe('4');
  });
});

describe('a figure that looks wrong', () => {
  const huge = () => ({ peptideId, unit: 'mg', total: '5000' });

  test('is asked about, and saved as it was meant', async () => {
    const input = { ...huge(), opening: { diluentMl: '2', concentration: '2500' } };
    const { code } = await questionIn(tracker.run(addVials, input));
    const { vialId } = await tracker.run(addVials, { ...input, answers: { [code]: 'mcg' } });
    expect(vialOf(vialId)).toMatchObject({ total: '5', balance: '5', concentration: '2.5' });
  });

  test('is not asked about again once that vial is saved with it', async () => {
    const { vialId } = await tracker.run(agreeing(addVials), huge());
    const start = { vialId, opening: { diluentMl: '50', concentration: '100' } };
    expect(await questionIn(tracker.run(editVial, { ...huge(), vialId }))).toBeUndefined();
    expect(await questionIn(tracker.run(startVial, start))).toBeUndefined();
    expect(await questionIn(tracker.run(restockVial, { vialId, count: 1 }))).toBeUndefined();
  });
});

test('restock keeps the label, source and price, and never the lot, expiry or note', async () => {
  const purchase = { source: 'Corner pharmacy', price: '40', lot: 'A1', note: 'Cloudy' };
  const old = await sealed('20 mg', { ...LIQUID, ...purchase, printedExpiry: '2027-06-01' });
  await tracker.run(startVial, { vialId: old, opening: {} });
  await tracker.run(agreeing(topUpVial), { vialId: old, addedMl: '1' });
  const { vialId } = await tracker.run(restockVial, { vialId: old, count: 2 });
  expect(vialOf(vialId)).toMatchObject({
    ...LIQUID,
    ...purchase,
    state: 'on_hand',
    lot: '',
    note: '',
    expiresAt: null,
    topUps: [],
  });
});

test('three kits of ten are one row, and another lot is another', async () => {
  for (let kit = 0; kit < 3; kit++) await sealed('5 mg', { count: 10, lot: '2611' });
  await sealed('5 mg', { lot: '2612' });
  await tracker.vial('5 mg');
  expect(shelfRows(openVials(tracker.state)).map(({ length }) => length)).toEqual([1, 30, 1]);
});

test('discarding or deleting a sealed vial asks how many of its kind', async () => {
  const vialId = await sealed('5 mg', { count: 3 });
  const { code, choices } = await questionIn(tracker.run(discardVial, { vialId }));
  expect(choices.map(({ label }) => label)).toEqual(['Discard one', 'Discard all 3']);
  await tracker.run(discardVial, { vialId, answers: { [code]: 1 } });
  await tracker.run(deleteVial, { vialId: next().vial.id, answers: { [code]: 2 } });
  expect(tracker.state.vials.all()).toMatchObject([{ id: vialId, state: 'discarded' }]);
});

test('vials that look alike keep distinct names, also once one is finished', async () => {
  const first = await tracker.vial('5 mg', { count: 2 });
  const name = (vialId) => writeVialName(tracker.state, vialOf(vialId), START);
  expect(name(first)).toBe('5 mg, mixed 6 Jan');
  const { vial, opening } = next();
  await tracker.run(startVial, { vialId: vial.id, opening });
  await tracker.run(discardVial, { vialId: first });
  expect([first, vial.id].map(name)).toEqual([
    '5 mg, mixed 6 Jan, no. 1',
    '5 mg, mixed 6 Jan, no. 2',
  ]);
  await tracker.vial('10 mg', { lot: 'A' });
  const other = await tracker.vial('10 mg', { lot: 'B' });
  expect(name(other)).toBe('10 mg, mixed 6 Jan, lot B');
  expect(vialOption(tracker.state, vialOf(other), START).detail).toContain('lot B');
});

test('a discarded vial goes back as it was, and a deleted one leaves its doses', async () => {
  const [used, liquid] = [await tracker.vial('5 mg'), await sealed('20 mg', LIQUID)];
  await tracker.log('1 mg', { vialId: used });
  for (const vialId of [used, liquid]) {
    const before = vialOf(vialId);
    await tracker.run(discardVial, { vialId });
    await tracker.run(keepVial, { vialId });
    expect(vialOf(vialId)).toEqual(before);
  }
  await tracker.run(agreeing(deleteVial), { vialId: used });
  expect(tracker.state.doseLogs.all()).toMatchObject([{ vialId: null, volumeMl: '0.4' }]);
});

test.each([0, 1])(
  'deleting vial %i of a dose from two leaves the other as it was',
  async (index) => {
    const ids = [await tracker.vial('0.5 mg', { diluentMl: '0.2' }), await tracker.vial('5 mg')];
    const { log } = await tracker.log('900 mcg', { vialId: ids[0], secondVialId: ids[1] });
    const [gone, kept] = [ids[index], ids[1 - index]];
    expect(ids.map(tracker.stock)).toEqual(['0 mg empty', '4.6 mg in_use']);
    await tracker.run(agreeing(deleteVial), { vialId: gone });
    expect(tracker.stock(kept)).toBe(['4.6 mg in_use', '0 mg empty'][index]);
    await tracker.run(deleteDose, log);
    expect(tracker.stock(kept)).toBe(['5 mg in_use', '0.5 mg in_use'][index]);
  },
);

test.each([
  ['add', addVials, { total: '2' }],
  ['restock', restockVial, { count: 3 }],
  ['start', startVial, { opening: IN_3_ML, isSealed: true }],
  ['change the opening', saveOpening, { opening: IN_3_ML }],
  ['edit', editVial, { total: '6', lot: 'A1' }],
  ['top up', topUpVial, { addedMl: '1' }],
  ['correct', correctVial, { left: '0' }],
  ['lose liquid', loseLiquid, { lost: '0.5' }],
  ['discard', discardVial, {}],
  ['delete', deleteVial, {}],
])('“%s” can be undone', async (name, action, { isSealed, ...input }) => {
  const [inUse, spare] = [await tracker.vial('5 mg'), await sealed('5 mg')];
  await tracker.log('1 mg', { vialId: inUse });
  const before = contentsOf(tracker.state);
  const vialId = isSealed ? spare : inUse;
  await tracker.run(agreeing(action), { vialId, peptideId, unit: 'mg', ...input });
  expect(contentsOf(tracker.state)).not.toEqual(before);
  await tracker.undo();
  expect(contentsOf(tracker.state)).toEqual(before);
});
