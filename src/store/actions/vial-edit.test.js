import { HOUR } from '@/src/lib/time/days';
import { lowStockField, vialInput, vialSchema, vialValues } from '@/src/lib/vials/forms/vial';
import { agreeing } from '@/test/agreeing';
import { openTracker, questionIn, START } from '@/test/tracker';
import { readBackup } from '../backup/read';
import releasedBackup from '../released/backup-v1.json';
import { restoreBackup } from './all-data';
import { correctVial, topUpVial } from './vial-contents';
import { editVial } from './vial-edit';

let tracker;
beforeEach(async () => {
  tracker = await openTracker();
});

const vialOf = (vialId) => tracker.state.vials.get(vialId);
const entry = (typed) => ({ text: typed.split(' ')[0], unit: typed.split(' ')[1] });

async function edit(vialId, typed, action = agreeing(editVial)) {
  const vial = vialOf(vialId);
  const { now } = tracker.clock;
  const context = { vial, today: new Date(now).toISOString().slice(0, 10) };
  const values = await vialSchema.validate({ ...vialValues(vial, now), ...typed }, { context });
  return tracker.run(action, vialInput(values, vial));
}
const askedOn = async (vialId, typed) => (await questionIn(edit(vialId, typed, editVial)))?.message;

test('a corrected label moves what is left, the concentration and the default threshold', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('1 mg', { vialId });
  await edit(vialId, { amount: entry('10 mg') });
  expect(vialOf(vialId)).toMatchObject({
    balance: '9',
    concentration: '5',
    lowStockThreshold: '2',
  });
});

test('a liquid that was typed into the powder’s boxes can be mended', async () => {
  const vialId = await tracker.vial('10 mg');
  await tracker.log('2.5 mg', { vialId });
  const label = { form: 'liquid', strength: entry('10 mg'), liquid: entry('2 mL') };
  expect(await askedOn(vialId, label)).toContain('5,000 mcg/mL and would become 10 mg/mL');
  await edit(vialId, label);
  expect(vialOf(vialId)).toMatchObject({ balance: '17.5', concentration: '10', diluentMl: null });
});

test.each([
  ['a topped-up powder', '10 mg', { diluentMl: '3', opening: { useBy: '2027-02-01' } }],
  ['a rounded concentration', '10 mg', { diluentMl: '3', opening: { concentration: '3.333' } }],
  ['a stated strength', '11.6 mg', { opening: { concentration: '5', statedUnit: 'mg' } }],
  [
    'a liquid',
    '10 mg',
    {
      form: 'liquid',
      opening: { diluentMl: null, concentration: '10/3', statedUnit: 'mcg', statedPerMl: '0.3' },
    },
  ],
])('a new note on %s changes nothing else, and asks nothing', async (name, label, fields) => {
  const vialId = await tracker.vial(label, fields);
  await tracker.run(agreeing(topUpVial), { vialId, addedMl: '0.7' });
  const before = vialOf(vialId);
  await edit(vialId, { note: 'Cloudy' }, editVial);
  expect(vialOf(vialId)).toEqual({ ...before, note: 'Cloudy' });
});

test('each vial of a released backup comes through the form unchanged', async () => {
  await tracker.run(restoreBackup, readBackup(JSON.stringify(releasedBackup)));
  tracker.clock.now = Date.parse(releasedBackup.exportedAt);
  const vials = tracker.state.vials.all();
  expect(vials.length).toBeGreaterThan(1);
  for (const vial of vials) {
    await edit(vial.id, {}, (state, input, now) =>
      editVial(state, { ...input, answers: { 'how-many': 1 } }, now),
    );
    expect(vialOf(vial.id)).toEqual({ ...vial, useBy: vialOf(vial.id).useBy });
  }
});

test('a mended diluent or label keeps the top-up, and asks with the true concentration', async () => {
  const vialId = await tracker.vial('5 mg');
  await tracker.log('2.5 mg', { vialId });
  tracker.clock.now += HOUR;
  await tracker.run(agreeing(topUpVial), { vialId, addedMl: '1' });
  const mended = { diluent: entry('3 mL') };
  expect(await askedOn(vialId, mended)).toContain('1,250 mcg/mL and would become 1,000 mcg/mL');
  await edit(vialId, mended);
  expect(vialOf(vialId).concentration).toBe('1');
  // 7.5 mg at 10/3 mg/mL is 2.25 mL, and 3.25 mL after the top-up.
  await edit(vialId, { amount: entry('10 mg') });
  expect(vialOf(vialId).concentration).toBe('30/13');
});

describe('a vial’s unit and peptide', () => {
  test('can be mended while nothing was deducted, and the user says if its doses come off', async () => {
    const vialId = await tracker.vial('10 mg');
    await tracker.log('2 IU', { vialId });
    const inIu = (answer) => {
      const answers = { concentration: true, 'deduct-earlier': answer };
      return edit(vialId, { amount: entry('10 IU') }, (state, input, now) =>
        editVial(state, { ...input, answers }, now),
      );
    };
    expect((await questionIn(inIu())).message).toMatch(/^1 dose .* from 10 IU to 8 IU\.$/);
    await inIu('leave');
    expect(tracker.stock(vialId)).toBe('10 IU in_use');
    await tracker.undo();
    await inIu(true);
    expect(tracker.stock(vialId)).toBe('8 IU in_use');
    expect(tracker.state.doseLogs.all()).toMatchObject([{ deducted: '2', volumeMl: '0.4' }]);
  });

  test('carry a correction along', async () => {
    const vialId = await tracker.vial('5 mg');
    await tracker.run(correctVial, { vialId, left: '4' });
    await edit(vialId, { amount: entry('5000 IU') });
    expect(tracker.stock(vialId)).toBe('4000 IU in_use');
  });

  test('leave the doses of the old peptide with no vial', async () => {
    const vialId = await tracker.vial('10 mg');
    await tracker.log('2 IU', { vialId });
    await edit(vialId, { peptideId: await tracker.peptide('Sample B') });
    expect(tracker.state.doseLogs.all()).toMatchObject([{ vialId: null }]);
  });

  test('stay once a dose was deducted', async () => {
    const vialId = await tracker.vial('10 mg');
    await tracker.log('1 mg', { vialId });
    await expect(edit(vialId, { amount: entry('10 IU') })).rejects.toThrow('Doses were deducted');
  });
});

test('an IU per mg given late offers to deduct earlier doses, and alerts if that is low', async () => {
  const vialId = await tracker.vial('10 mg');
  await tracker.log('24 IU', { vialId });
  expect(await askedOn(vialId, { note: 'Cloudy' })).toBeUndefined();
  expect(await askedOn(vialId, { iuPerMg: entry('3') })).toContain('from 10 mg to 2 mg');
  const { alerts } = await edit(vialId, { iuPerMg: entry('3') });
  expect(alerts).toMatchObject([{ title: 'Low stock' }]);
  expect(tracker.state.doseLogs.all()).toMatchObject([{ deducted: '8', iuPerMg: '3' }]);
});

test('the low-stock field of an IU vial is in IU', async () => {
  const values = { ...vialValues(null, START), amount: entry('36 IU'), lowStock: entry('6 mg') };
  expect(lowStockField(values)).toEqual({ entry: entry('6 IU'), units: ['IU'] });
  const checked = await vialSchema.validate({ ...values, peptideId: 'any' });
  expect(vialInput(checked).lowStockThreshold.valueOf()).toBe(6);
});

describe('the use-by on the label', () => {
  const within28Days = { useBy: { given: 'days', days: entry('28 days') } };

  test('returns when the printed expiry that cut it short is mended', async () => {
    const vialId = await tracker.vial('5 mg', { printedExpiry: '2027-01-20' });
    await edit(vialId, within28Days);
    expect(vialOf(vialId).expiresAt).toBe('2027-01-20');
    await edit(vialId, { printedExpiry: '2028-01-20' });
    expect(vialOf(vialId).expiresAt).toBe('2027-02-03');
  });

  test('follows a mended day of mixing if it is a number of days, and not if a date', async () => {
    const vialId = await tracker.vial('5 mg', { opening: { useBy: '2027-02-03' } });
    await edit(vialId, { mixedOn: '2027-01-05' });
    expect(vialOf(vialId).expiresAt).toBe('2027-02-03');
    await edit(vialId, within28Days);
    await edit(vialId, { mixedOn: '2027-01-01' });
    expect(vialOf(vialId).expiresAt).toBe('2027-01-29');
  });

  test('survives an edit of a vial that was stored with only its expiry', async () => {
    const vialId = await tracker.vial('5 mg', { opening: { useBy: '2027-02-03' } });
    await tracker.run(({ vials }) => ({ vials: vials.update(vialOf(vialId), { useBy: null }) }));
    await edit(vialId, { printedExpiry: '2028-01-20' });
    expect(vialOf(vialId).expiresAt).toBe('2027-02-03');
  });
});

test('an edit asks before it changes IU per mg, or a dead space that doses were charged', async () => {
  const vialId = await tracker.vial('5 mg', { iuPerMg: '3', opening: { deadSpaceMl: '0.84' } });
  expect(await askedOn(vialId, { iuPerMg: entry('30') })).toContain('It is 3 and would become 30.');
  await tracker.log('1 mg', { vialId });
  expect(await askedOn(vialId, { deadSpace: entry('0.084 mL') })).toContain('use Correct amount');
  expect(await askedOn(vialId, {})).toBeUndefined();
});

test.each([
  [{ lowStock: entry('6 mg') }, 'more than the vial’s 5 mg'],
  [{ lowStock: { text: '1 IU', unit: 'mg' } }, 'labelled in mg'],
  [{ labelConcentration: entry('5 IU/mL') }, 'labelled in mg'],
  [{ mixedOn: '2027-01-07' }, 'future'],
  [{ count: null }, 'from 1 to 500'],
  [{ lot: 'x'.repeat(81) }, 'over 80 characters'],
  [{ useBy: { given: 'date', day: '2027-01-05' } }, 'before the day it was mixed'],
])('the vial form refuses %j', async (typed, cause) => {
  await expect(edit(await tracker.vial('5 mg'), typed)).rejects.toThrow(cause);
});
