import { pauseProtocol, saveProtocol } from '@/src/store/actions/protocols';
import { updateSettings } from '@/src/store/actions/settings';
import { correctVial } from '@/src/store/actions/vial-contents';
import { restockVial } from '@/src/store/actions/vials';
import { agreeing } from '@/test/agreeing';
import { scheduled } from '@/test/scheduled';
import { newUser } from '@/test/today-scenes';
import { openTracker } from '@/test/tracker';
import { DAY } from '../time/days';
import { describeSupply } from './describe-supply';
import { firstRows, shelfRows } from './groups';
import { needsDayProblem, needsUntil, writeNeeds } from './needs';
import { stockNotices } from './notices';
import { supplies } from './supply';

const supplyIn = ({ state, clock }) => supplies(state, clock.now)[0];
const lineIn = (tracker) => describeSupply(supplyIn(tracker), tracker.clock.now);
const noticesIn = ({ state, clock }) => stockNotices(state, clock.now).map(({ text }) => text);

const MG_DAILY = { dose: '1', unit: 'mg' };
const daily = async (fields) =>
  (await scheduled('2027-01-06 07:00', { ...MG_DAILY, ...fields })).tracker;

test('5 mg each Wednesday, with 5 mg of 20 left on Thursday 11 February', async () => {
  const weekly = { dose: '5', unit: 'mg', scheduleType: 'weekly', weekdays: [3] };
  const { tracker } = await scheduled('2027-02-11 09:00', weekly);
  const vialId = await tracker.vial('20 mg');
  await tracker.run(correctVial, { vialId, left: '5' });
  expect(lineIn(tracker)).toBe('Stock to Wed 17 Feb · 1 dose · 5 mg in all');
  expect(noticesIn(tracker)).toEqual(['Reorder Sample A. Stock to Wed 17 Feb']);
  expect(supplyIn(tracker).tone).toBe('caution');
  await tracker.run(updateSettings, { reorderLeadDays: 12 });
  expect(noticesIn(tracker)).toEqual([]);
});

test('one low vial beside nine sealed ones gives no notice', async () => {
  const tracker = await daily();
  const vialId = await tracker.vial('5 mg', { count: 10 });
  await tracker.run(correctVial, { vialId, left: '1' });
  expect(noticesIn(tracker)).toEqual([]);
  expect(lineIn(tracker)).toBe('Stock to Sat 20 Feb · 46 doses · 46 mg in all');
});

test('a protocol that ends before the stock does needs no reorder', async () => {
  const tracker = await daily({ endDate: '2027-01-09' });
  await tracker.vial('5 mg');
  expect(noticesIn(tracker)).toEqual([]);
  expect(lineIn(tracker)).toBe('Stock for all planned doses · 5 mg in all');
});

test.each([
  ['ends in eleven months', { endDate: '2027-12-01' }, 'for all planned doses'],
  ['has no end', {}, 'for a year or more'],
  ['is between courses by then', { course: { weeksOn: 10, weeksOff: 45 } }, 'for a year or more'],
])('ample stock, for a protocol that %s', async (name, fields, reach) => {
  const tracker = await daily(fields);
  await tracker.vial('100 mg', { count: 4 });
  expect(lineIn(tracker)).toBe(`Stock ${reach} · 400 mg in all`);
});

test('protocols in one syringe share its dead space, as their doses do', async () => {
  const user = await newUser();
  const { tracker } = user;
  async function plan(name, opening, fields) {
    const peptideId = await tracker.peptide(name);
    await tracker.vial('10 mg', { peptideId, opening });
    return user.plan(peptideId, '500 mcg', ['08:00'], fields);
  }
  const first = await plan('Sample A', { deadSpaceMl: '0.084' });
  expect(supplyIn(tracker).doses).toBe(10);
  await plan('Sample B', {}, { sharesWith: [first] });
  // Each dose takes 0.71 mg from each vial.
  const dosesLeft = () => supplies(tracker.state, tracker.clock.now).map(({ doses }) => doses);
  expect(dosesLeft()).toEqual([14, 14]);
  for (let day = 11; day < 25; day++) await user.takeDue(`01-${day} 08:00`);
  expect(tracker.state.vials.all().map(({ balance }) => balance)).toEqual(['0.06', '0.06']);
  expect(dosesLeft()).toEqual([0, 0]);
});

test('a long list of vials starts with the one in use, and has the latest purchase', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg');
  for (const lot of ['A', 'B', 'C', 'D', 'E']) {
    tracker.clock.now += DAY;
    await tracker.run(restockVial, { vialId, count: 2, lot });
  }
  const rows = firstRows(shelfRows(supplyIn(tracker).held));
  expect(rows.map(([{ lot }]) => lot)).toEqual(['', 'A', 'B', 'E']);
});

test('steps count: 2.5 mg, then 5 mg from 8 February and 7.5 mg from 8 March', async () => {
  const { tracker } = await scheduled('2027-01-11 07:00', {
    dose: '2.5',
    unit: 'mg',
    scheduleType: 'weekly',
    weekdays: [1],
    laterSteps: ['5', '7.5'].map((dose) => ({ afterDays: 28, dose, unit: 'mg' })),
  });
  await tracker.vial('20 mg', { count: 2 });
  expect(supplyIn(tracker)).toMatchObject({ lastDay: '2027-03-08', shortDay: '2027-03-15' });
});

test.each([
  ['dead space', { opening: { deadSpaceMl: '0.1' }, count: 2 }, '2027-01-18'],
  ['each vial’s use-by', { opening: { useWithinDays: 2 }, count: 2 }, '2027-01-11'],
  ['a printed expiry', { printedExpiry: '2027-01-20', count: 3 }, '2027-01-20'],
])('stock counts %s', async (name, fields, lastDay) => {
  const tracker = await daily();
  await tracker.vial('10 mg', fields);
  expect(supplyIn(tracker).lastDay).toBe(lastDay);
});

test('a dose larger than any one vial is covered by two', async () => {
  const tracker = await daily({ dose: '7.5' });
  await tracker.vial('5 mg', { count: 3 });
  expect(supplyIn(tracker).doses).toBe(2);
});

test('IU doses say nothing of a vial in mg that they cannot come off', async () => {
  const tracker = await daily({ unit: 'IU' });
  await tracker.vial('5 mg');
  expect([lineIn(tracker), ...noticesIn(tracker)]).toEqual(['5 mg in all']);
});

test('with no active protocol, stock is in doses, and IU is never added to mg', async () => {
  const { tracker, id } = await scheduled('2027-01-06 09:00');
  const vialId = await tracker.vial('5 mg', { count: 3 });
  await tracker.log('250 mcg', { vialId });
  await tracker.vial('30 IU');
  await tracker.run(pauseProtocol, { id });
  expect(lineIn(tracker)).toBe('59 doses · 14.75 mg and 30 IU in all');
});

test('a peptide is low only while no other vial is usable, and then runs out', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg');
  for (let dose = 0; dose < 4; dose++) await tracker.log('1 mg', { vialId });
  expect(noticesIn(tracker)).toEqual(['Sample A is low: 1 dose left']);
  await tracker.run(restockVial, { vialId, count: 3 });
  expect(noticesIn(tracker)).toEqual([]);
  await tracker.undo();
  await tracker.log('1 mg', { vialId });
  expect(noticesIn(tracker)).toEqual(['Sample A has run out']);
  tracker.clock.now += 8 * DAY;
  expect(noticesIn(tracker)).toEqual([]);
});

test('three vials expire together, and are then no longer stock', async () => {
  const tracker = await openTracker();
  await tracker.vial('5 mg', { diluentMl: null, count: 3, printedExpiry: '2027-01-14' });
  await tracker.vial('10 mg');
  expect(noticesIn(tracker)).toEqual([]);
  tracker.clock.now += DAY;
  expect(noticesIn(tracker)).toEqual(['3 vials of Sample A expire 14 Jan']);
  tracker.clock.now += 8 * DAY;
  expect(noticesIn(tracker)).toEqual(['3 vials of Sample A expired 14 Jan']);
  expect(lineIn(tracker)).toBe('10 mg in all');
});

test('someone who tracks no vials is never told to reorder', async () => {
  expect(noticesIn(await daily())).toEqual([]);
});

describe('what is needed until a day', () => {
  const textUntil = ({ state, clock }, day) => writeNeeds(needsUntil(state, day, clock.now));

  test('lists doses, vials, diluent and syringes, and what is short', async () => {
    const tracker = await daily();
    await tracker.vial('5 mg', { count: 2 });
    expect(textUntil(tracker, '2027-01-23').split('\n')).toEqual([
      'What I need until 23 Jan 2027',
      '',
      'Sample A',
      'Doses: 18 (18 mg in all)',
      'Vials: 1 in use and 3 sealed × 5 mg',
      'Diluent: 6 mL',
      'Short by 2 sealed × 5 mg, from 16 Jan',
      '',
      'Syringes',
      'U-100, 1 mL: 18',
    ]);
    expect(textUntil(tracker, '2027-01-10')).toContain('Vials: 1 in use\n\nSyringes');
  });

  test('counts one syringe for protocols that share it, and doses that have no vial', async () => {
    const { tracker, id } = await scheduled('2027-01-06 07:00');
    await tracker.run(agreeing(saveProtocol), {
      ...MG_DAILY,
      peptideId: await tracker.peptide('Sample B'),
      scheduleType: 'daily',
      times: ['08:00'],
      sharesWith: [id],
    });
    const text = textUntil(tracker, '2027-01-09');
    expect(text).toContain('Sample B\nDoses: 4 (4 mg in all)\nVials: Not known');
    expect(text).toMatch(/mL: 4$/);
  });

  test.each([
    ['', 'full date'],
    ['2027-01-05', 'passed'],
    ['2030-01-01', 'two years'],
  ])('refuses “%s”', (day, cause) => {
    expect(needsDayProblem(day, Date.parse('2027-01-06T12:00Z'))).toContain(cause);
  });
});
