import { toExactText } from '@/src/lib/numbers/exact';
import { DAY, HOUR } from '@/src/lib/time/days';
import { vialInput, vialSchema, vialValues } from '@/src/lib/vials/forms/vial';
import { stockNotices } from '@/src/lib/vials/notices';
import { writeOutlook } from '@/src/lib/vials/outlook';
import { sealedVialsToStart, stockTotals } from '@/src/lib/vials/stock';
import { questionIn, openTracker, START } from '@/test/tracker';
import { saveProtocol } from './protocols';
import {
  correctVial,
  deleteVial,
  discardVial,
  editVial,
  keepVial,
  removeTopUp,
  restockVial,
  saveMix,
  startVial,
  topUpVial,
} from './vials';

let tracker;
beforeEach(async () => {
  tracker = await openTracker();
});

const vialOf = (vialId) => tracker.state.vials.get(vialId);
const notices = () => stockNotices(tracker.state, tracker.clock.now).map(({ text }) => text);

async function editThroughForm(vialId, typed) {
  const vial = vialOf(vialId);
  const context = { vial, today: '2027-01-06' };
  const values = await vialSchema.validate({ ...vialValues(vial, START), ...typed }, { context });
  return tracker.run(editVial, {
    ...vialInput(values),
    vialId,
    answers: { concentration: true, 'iu-per-mg': true, 'dead-space': true },
  });
}

test('starting a vial proposes no use-by date, and never passes the printed expiry', async () => {
  const start = async (printedExpiry, expiresAt) => {
    const vialId = await tracker.vial('5 mg', { diluentMl: null, printedExpiry });
    await tracker.run(saveMix, {
      answers: { concentration: true },
      vialId,
      unit: 'mg',
      mix: { concentration: '2.5', useBy: expiresAt },
    });
    return vialOf(vialId);
  };
  expect(await start(null, null)).toMatchObject({ state: 'in_use', expiresAt: null });
  expect((await start('2027-01-20', '2027-02-03')).expiresAt).toBe('2027-01-20');
  expect((await start('2028-01-01', '2027-02-03')).expiresAt).toBe('2027-02-03');
});

test('a mix goes only on a vial of its amount, and leaves what is left alone', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('1 mg', { vialId });
  const mix = { concentration: '5' };
  await expect(
    tracker.run(saveMix, {
      answers: { concentration: true },
      vialId,
      unit: 'mg',
      total: '10',
      mix,
    }),
  ).rejects.toThrow('labelled 5 mg');
  await tracker.run(saveMix, {
    answers: { concentration: true },
    vialId,
    unit: 'mg',
    total: '5',
    mix,
  });
  expect(tracker.stock(vialId)).toBe('4 mg in_use');
});

test('restocking adds sealed vials, and totals never add IU to mg', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('250 mcg', { vialId });
  await tracker.run(restockVial, { vialId, count: 2 });
  await tracker.vial('30 IU');
  const totals = stockTotals(tracker.state).map((t) => [toExactText(t.amount), t.unit, t.count]);
  expect(totals).toEqual([
    ['14.75', 'mg', 3],
    ['30', 'IU', 1],
  ]);
});

test('discarding keeps the history and can be undone; deleting keeps the logs', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('1 mg', { vialId });
  await tracker.run(discardVial, { vialId });
  expect(stockTotals(tracker.state)).toEqual([]);
  await tracker.run(keepVial, { vialId });
  expect(tracker.stock(vialId)).toBe('4 mg in_use');
  await tracker.run(deleteVial, { vialId });
  expect(tracker.state.doseLogs.all()).toMatchObject([{ vialId: null, volumeMl: '0.4' }]);
});

test('a corrected label moves what is left, the concentration and the default threshold', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('1 mg', { vialId });
  await editThroughForm(vialId, { amount: { text: '10', unit: 'mg' } });
  expect(vialOf(vialId)).toMatchObject({
    balance: '9',
    concentration: '5',
    lowStockThreshold: '2',
  });
});

test('an edit that leaves the mix alone changes nothing else, even after a top-up', async () => {
  const vialId = await tracker.vial('10 mg', { diluentMl: '3', mix: { useBy: '2027-02-01' } });
  await tracker.run(topUpVial, { vialId, addedMl: '0.7' });
  const before = vialOf(vialId);
  await editThroughForm(vialId, { lowStock: { text: '500', unit: 'mcg' } });
  expect(vialOf(vialId)).toEqual({ ...before, lowStockThreshold: '0.5' });
});

test('a mended diluent or label keeps the top-up, and asks with the true concentration', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('2.5 mg', { vialId });
  tracker.clock.now += HOUR;
  await tracker.run(topUpVial, { vialId, addedMl: '1' });
  const input = { ...vialOf(vialId), vialId, mix: { diluentMl: '3', concentration: '5/3' } };
  expect((await questionIn(tracker.run(editVial, input))).message).toContain(
    '1,250 mcg/mL and would become 1,000 mcg/mL',
  );
  expect(vialOf(vialId).concentration).toBe('1.25');
  await editThroughForm(vialId, { diluent: { text: '3', unit: 'mL' } });
  expect(vialOf(vialId).concentration).toBe('1');
  // 7.5 mg at 10/3 mg/mL is 2.25 mL, and 3.25 mL after the top-up.
  await editThroughForm(vialId, { amount: { text: '10', unit: 'mg' } });
  expect(vialOf(vialId).concentration).toBe('30/13');
});

describe('the use-by on the label', () => {
  const within28Days = { useBy: { given: 'days', days: { text: '28', unit: 'days' } } };

  test('returns when the printed expiry that cut it short is mended', async () => {
    const vialId = await tracker.vial('5 mg', { printedExpiry: '2027-01-20' });
    await editThroughForm(vialId, within28Days);
    expect(vialOf(vialId).expiresAt).toBe('2027-01-20');
    await editThroughForm(vialId, { printedExpiry: '2028-01-20' });
    expect(vialOf(vialId).expiresAt).toBe('2027-02-03');
  });

  test('follows a mended day of mixing if it is a number of days, and not if a date', async () => {
    const vialId = await tracker.vial('5 mg', { mix: { useBy: '2027-02-03' } });
    await editThroughForm(vialId, { mixedOn: '2027-01-05' });
    expect(vialOf(vialId).expiresAt).toBe('2027-02-03');
    await editThroughForm(vialId, within28Days);
    await editThroughForm(vialId, { mixedOn: '2027-01-01' });
    expect(vialOf(vialId).expiresAt).toBe('2027-01-29');
  });

  test('survives an edit of a vial that was stored with only its expiry', async () => {
    const vialId = await tracker.vial('5 mg', { mix: { useBy: '2027-02-03' } });
    await tracker.run(({ vials }) => ({ vials: vials.update(vialOf(vialId), { useBy: null }) }));
    await editThroughForm(vialId, { printedExpiry: '2028-01-20' });
    expect(vialOf(vialId).expiresAt).toBe('2027-02-03');
  });
});

describe('removing a top-up', () => {
  function topUp(vialId, addedMl) {
    tracker.clock.now += HOUR;
    return tracker.run(topUpVial, { vialId, addedMl });
  }

  test('leaves the others, and at last the vial as it was', async () => {
    const vialId = await tracker.vial('5 mg');
    const before = vialOf(vialId);
    const [first, second] = [await topUp(vialId, '10'), await topUp(vialId, '0.5')];
    await tracker.run(removeTopUp, { ...first, answers: { 'remove-top-up': true } });
    expect(vialOf(vialId).concentration).toBe('2');
    await tracker.run(removeTopUp, { ...second, answers: { 'remove-top-up': true } });
    expect(vialOf(vialId)).toEqual(before);
    await expect(
      tracker.run(removeTopUp, { ...second, answers: { 'remove-top-up': true } }),
    ).rejects.toThrow('no longer exists');
  });

  test('keeps a concentration that was stated since', async () => {
    const vialId = await tracker.vial('5 mg');
    const first = await topUp(vialId, '1');
    await tracker.run(saveMix, {
      answers: { concentration: true },
      vialId,
      unit: 'mg',
      mix: { concentration: '5' },
    });
    const second = await topUp(vialId, '1');
    await tracker.run(removeTopUp, { ...first, answers: { 'remove-top-up': true } });
    expect(vialOf(vialId).concentration).toBe('2.5');
    await tracker.run(removeTopUp, { ...second, answers: { 'remove-top-up': true } });
    expect(vialOf(vialId).concentration).toBe('5');
  });
});

test('an edit asks before it changes IU per mg, or a dead space that doses were charged', async () => {
  const vialId = await tracker.vial('5 mg', { iuPerMg: '3', mix: { deadSpaceMl: '0.84' } });
  const ask = async (changes) =>
    (await questionIn(tracker.run(editVial, { ...vialOf(vialId), vialId, ...changes })))?.message;
  expect(await ask({ iuPerMg: '30' })).toContain('It is 3 and would become 30.');
  await tracker.log('1 mg', { vialId });
  expect(await ask({ mix: { deadSpaceMl: '0.084' } })).toContain('use Correct amount');
  expect(await ask({})).toBeUndefined();
});

test('a restocked vial has the same dead space and syringe, and starts only once', async () => {
  const like = { deadSpaceMl: '0.084', syringeId: 'u40-1ml' };
  const first = await tracker.vial('5 mg', { mix: like });
  const { vialId } = await tracker.run(restockVial, { vialId: first, count: 1 });
  const start = () => tracker.run(startVial, { vialId, mix: { concentration: '5' } });
  await start();
  expect(vialOf(vialId)).toMatchObject({ ...like, state: 'in_use', concentration: '5' });
  await expect(start()).rejects.toThrow('no longer sealed');
});

describe('the outlook on 1 mg a day', () => {
  async function outlooks(vialIds, schedule) {
    await tracker.run(saveProtocol, {
      peptideId: vialOf(vialIds[0]).peptideId,
      dose: '1',
      unit: 'mg',
      scheduleType: 'daily',
      times: ['09:00'],
      startDate: '2027-01-06',
      ...schedule,
    });
    return vialIds.map((id) => writeOutlook(tracker.state, vialOf(id), START).split(' · ')[1]);
  }
  const expiring = (label, expiresAt, diluentMl) =>
    tracker.vial(label, { diluentMl, mix: { useBy: expiresAt } });

  test('uses the vials in turn, whatever their concentration', async () => {
    const vialIds = [
      await expiring('5 mg', '2027-01-07'),
      await expiring('2.5 mg', '2027-01-20', '3'),
      await expiring('3 mg', null),
    ];
    expect(await outlooks(vialIds)).toEqual([
      '3 mg left when it expires',
      'runs out Sat 9 Jan',
      'runs out Tue 12 Jan',
    ]);
  });

  test('holds when the protocol ends first', async () => {
    const vialIds = [await expiring('3 mg', '2027-01-20'), await expiring('5 mg', '2027-01-30')];
    expect(await outlooks(vialIds, { endDate: '2027-01-09' })).toEqual([
      'runs out Fri 8 Jan',
      '4 mg left when it expires',
    ]);
  });
});

test.each([
  [{ lowStock: { text: '6', unit: 'mg' } }, 'more than the vial’s 5 mg'],
  [{ labelConcentration: { text: '5', unit: 'IU/mL' } }, 'labelled in mg'],
  [{ mixedOn: '2027-01-07' }, 'future'],
  [{ useBy: { given: 'date', day: '2027-01-05' } }, 'before the day it was mixed'],
])('the vial form refuses %j', async (typed, cause) => {
  await expect(editThroughForm(await tracker.vial('5 mg'), typed)).rejects.toThrow(cause);
});

test('one sealed vial of each size is offered, and none while one in use is not low', async () => {
  for (const label of ['5 mg', '10 mg', '5 mg']) await tracker.vial(label, { diluentMl: null });
  const [{ id }] = tracker.state.peptides.all();
  const offered = () => sealedVialsToStart(tracker.state, id, START).map(({ total }) => total);
  expect(offered()).toEqual(['5', '10']);
  await tracker.vial('5 mg');
  expect(offered()).toEqual([]);
});

test('a correction cannot pass the label', async () => {
  const vialId = await tracker.vial('5 mg');
  await expect(tracker.run(correctVial, { vialId, left: '5.1' })).rejects.toThrow('0 to 5 mg');
});

test('the banner tells of low stock, running out and expiry', async () => {
  const vialId = await tracker.vial('5 mg', { mix: { useBy: '2027-01-14' } });
  expect(notices()).toEqual([]);
  tracker.clock.now += DAY;
  expect(notices()).toEqual(['A vial of Sample A expires 14 Jan']);
  for (let dose = 0; dose < 4; dose++) await tracker.log('1 mg', { vialId });
  expect(notices()).toContain('Sample A is low: 1 dose left');
  await tracker.log('1 mg', { vialId });
  expect(notices()).toEqual(['Sample A has run out']);
  await tracker.log('1 mg', { peptideId: vialOf(vialId).peptideId });
  expect(notices()).toEqual(['Sample A has run out']);
});
