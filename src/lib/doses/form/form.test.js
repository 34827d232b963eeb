import { toExactText } from '@/src/lib/numbers/exact';
import { DAY, HOUR } from '@/src/lib/time/days';
import { saveProtocol } from '@/src/store/actions/protocols';
import { upkeep } from '@/src/store/actions/upkeep';
import { correctVial } from '@/src/store/actions/vial-contents';
import { startVial } from '@/src/store/actions/vials';
import { agreeing } from '@/test/agreeing';
import { openTracker, questionIn, START } from '@/test/tracker';
import { readDose } from '../../draw/dose-entry';
import { SYRINGES } from '../../draw/syringes';
import { sealedVialFor } from '../due';
import { startParams } from '../source';
import { openLog } from '@/test/log-form';
import { withPeptide, withProtocol, withVial } from './changes';
import { vialChoices } from './choices';
import { whenOf } from './values';

const U40 = SYRINGES.find(({ scale }) => scale === 'U-40');

let tracker, peptideId;
beforeEach(async () => {
  setTimeZone('UTC');
  tracker = await openTracker();
  peptideId = await tracker.peptide();
});

const open = (params) => openLog(tracker, params);
const codes = (form) => form.read().review.warnings.map(({ code }) => code);
const pick = (form, id) => form.change((dose) => withPeptide(tracker.state, dose, id, START));

async function protocol(id, dose, times) {
  const input = { peptideId: id, dose, unit: 'mcg', scheduleType: 'daily', times };
  return (await tracker.run(agreeing(saveProtocol), input)).protocolId;
}

describe('it opens', () => {
  test('on the last dose and its vial, at the next site', async () => {
    await tracker.vial('5 mg');
    const vialId = await tracker.vial('5 mg');
    await tracker.log('0.25 mg', { vialId, siteId: 'abd-L-upper' });
    const form = open();
    expect(form.entry.dose).toMatchObject({ text: '0.25', unit: 'mg' });
    expect([form.dose.vial.id, form.values.siteId]).toEqual([vialId, 'abd-R-upper']);
  });

  test('on the dose that is due, whichever peptide was logged last', async () => {
    await protocol(peptideId, '100', ['09:00']);
    await tracker.log('1 mg', { peptideId: await tracker.peptide('Sample B') });
    expect(open().entry).toMatchObject({ peptideId, dose: { text: '100' } });
  });

  test('at 14:30 on the 100 mcg of 08:00, not the 300 mcg of 20:00', async () => {
    tracker.clock.now -= 2 * HOUR;
    await protocol(peptideId, '100', ['08:00']);
    await protocol(peptideId, '300', ['20:00']);
    tracker.clock.now += 7.5 * HOUR;
    const form = open();
    expect([form.entry.dose.text, form.dose.reminder.time]).toEqual(['100', '08:00']);
  });

  test('on a missed reminder at its own time, unless it is being taken now', async () => {
    await protocol(peptideId, '100', ['09:00']);
    const [{ id }] = tracker.state.reminders.all();
    tracker.clock.now += 13 * HOUR;
    await tracker.run(upkeep);
    expect(open({ reminderId: id }).values.when).toEqual(whenOf(START));
    expect(open({ reminderIds: [id], takenNow: true }).values.when).toBeNull();
  });

  test('blank and in IU for the first dose from an IU vial', async () => {
    await tracker.vial('5000 IU');
    expect(open().entry.dose).toMatchObject({ text: '', unit: 'IU' });
  });

  test('without what an old or made-up link names', async () => {
    const vialId = await tracker.vial('5 mg', { diluentMl: null });
    const form = open({ vialId, reminderId: 'gone', draws: '9', siteId: 'elbow' });
    expect(form.entry).toMatchObject({ peptideId, reminder: null, dose: { text: '' } });
    expect([form.dose.vial, form.values.siteId]).toEqual([null, 'abd-L-upper']);
  });
});

describe('a dose in units', () => {
  test('is converted exactly, and comes back as the same units', async () => {
    await tracker.vial('70 mg', { diluentMl: '3' });
    const { log } = await open().type('10 units').save();
    expect(log).toMatchObject({ amount: '7/3', unit: 'mg', volumeMl: '0.1' });
    expect(toExactText(open().dose.plan.volumeMl)).toBe('0.1');
  });

  test('typed on U-100 gives no dose on a U-40 vial until the user says which', async () => {
    await tracker.vial('10 mg');
    const vialId = await tracker.vial('10 mg', { opening: { syringeId: U40.id } });
    const form = open().type('20', { unit: 'units', scale: 'U-100' });
    form.change((dose) => withVial(dose, { vialId }));
    expect(form.dose.draft.amount).toBeUndefined();
    expect(readDose(form.entry.dose, form.read().sources[0]).status).toBe('ambiguous');
  });

  test('is not read through a vial that the user has yet to choose', async () => {
    await tracker.vial('5 mg');
    await tracker.vial('10 mg');
    expect(open().type('20 units').dose.draft.amount).toBeUndefined();
  });
});

describe('the vial', () => {
  let first, second;
  beforeEach(async () => {
    first = await tracker.vial('5 mg');
    await tracker.log('500 mcg', { vialId: first });
    tracker.clock.now += 5 * DAY;
    await tracker.run(correctVial, { vialId: first, left: '0.5' });
    second = await tracker.vial('5 mg');
  });

  test('follows the amount and the date until the user picks one', () => {
    const form = open();
    expect(form.dose.vial.id).toBe(first);
    expect(form.type('900').dose.vial.id).toBe(second);
    expect(form.set({ when: whenOf(START + DAY) }).dose.vial.id).toBe(first);
    expect(form.set({ when: whenOf(START - DAY) }).dose.vial).toBeNull();
    form.change((dose) => withVial(dose, { vialId: second }));
    expect([form.dose.vial.id, ...codes(form)]).toEqual([second, 'before-mixing']);
  });

  test('follows an amount that is typed in units too', async () => {
    const { log } = await open().type('36 units').save();
    expect(log).toMatchObject({ vialId: second, amount: '900' });
  });

  test('can be finished with the rest from the next, and then nothing is asked', async () => {
    const form = open().type('900');
    const { fields } = vialChoices(form.dose).find(({ label }) => label.startsWith('Finish'));
    form.change((dose) => withVial(dose, fields));
    expect(form.read().review.levelsMl.map(toExactText)).toEqual(['0.2', '0.36']);
    expect(codes(form)).toEqual([]);
    await form.save();
    expect([first, second].map(tracker.stock)).toEqual(['0 mg empty', '4.6 mg in_use']);
  });
});

test('a dose can be saved with no vial while a sealed one waits', async () => {
  const vialId = await tracker.vial('5 mg', { diluentMl: null });
  const form = open().type('250');
  expect((await questionIn(form.save())).choices.at(-1).label).toBe('Log with no vial');
  expect((await form.save({ 'next-vial': 'none' })).log.vialId).toBeNull();
  expect(tracker.stock(vialId)).toBe('5 mg on_hand');
});

test('a saved volume that was rounded is not taken for a new mark', async () => {
  const concentration = '123456789012345679/50000000000000003';
  await tracker.vial('5 mg', { opening: { concentration } });
  await open().type('251.234567891').save();
  tracker.clock.now += DAY;
  expect(codes(open())).not.toContain('units-changed');
});

describe('a calculator’s draw', () => {
  const figures = { concentration: '5', mixUnit: 'mg', total: '5', diluentMl: '1' };
  const draws = [{ amount: '500', unit: 'mcg', ...figures }];

  test('keeps its dose when the wrong peptide is picked and corrected', async () => {
    const form = open({ draws });
    expect(form.entry.peptideId).toBeNull();
    pick(pick(form, await tracker.peptide('Sample B')), peptideId);
    expect(form.entry.dose.text).toBe('500');
    expect(toExactText(form.dose.plan.volumeMl)).toBe('0.1');
  });

  test('for a peptide stays when its protocol is chosen, and goes with the peptide', async () => {
    const protocolId = await protocol(peptideId, '250', ['20:00']);
    const form = open({ draws: [{ ...draws[0], peptideId }] });
    form.change((dose) => withProtocol(tracker.state, dose, protocolId, START));
    expect(form.entry.dose.text).toBe('500');
    expect(pick(form, await tracker.peptide('Sample B')).entry.dose.text).toBe('');
  });

  test('for no peptide stays when a protocol names one', async () => {
    const protocolId = await protocol(peptideId, '250', ['20:00']);
    const form = open({ draws }).change((dose) =>
      withProtocol(tracker.state, dose, protocolId, START),
    );
    expect(form.entry).toMatchObject({ peptideId, dose: { text: '500' } });
  });

  test('never comes off a vial of another size unasked', async () => {
    await tracker.vial('10 mg');
    const form = pick(open({ draws }), peptideId);
    expect((await questionIn(form.save())).code).toBe('which-vial');
  });

  test('hands its diluent to the sealed vial that it was worked out for', async () => {
    const vialId = await tracker.vial('5 mg', { diluentMl: null });
    const { dose } = open({ draws: [{ ...draws[0], peptideId, sealedVialId: vialId }] });
    expect(startParams(dose, sealedVialFor(dose))).toMatchObject({ vialId, diluentMl: '1' });
  });

  test('for a sealed vial offers to start it, and then comes off it, beside one of the same mix', async () => {
    const old = await tracker.vial('5 mg', { diluentMl: '1' });
    await tracker.log('500 mcg', { vialId: old });
    tracker.clock.now += DAY;
    const vialId = await tracker.vial('5 mg', { diluentMl: null });
    const form = open({ draws: [{ ...draws[0], peptideId, sealedVialId: vialId }] });
    expect((await questionIn(form.save())).choices[0].label).toBe('Start a sealed vial');
    const { startVial: params } = await form.save({ 'which-vial': 'sealed' });
    expect(params).toMatchObject({ vialId, diluentMl: '1' });

    await tracker.run(startVial, { vialId, opening: { diluentMl: '1', concentration: '5' } });
    await form.save();
    expect([old, vialId].map(tracker.stock)).toEqual(['4.5 mg in_use', '4.5 mg in_use']);
  });
});

describe('another choice', () => {
  test('of peptide never keeps the last one’s filled-in dose', async () => {
    await tracker.log('1 mg', { peptideId });
    expect(pick(open(), await tracker.peptide('Sample B')).entry.dose.text).toBe('');
  });

  test('of protocol brings its peptide and dose, unless a dose was typed', async () => {
    const other = await tracker.peptide('Sample B');
    const [own, others] = [
      await protocol(peptideId, '200', ['20:00']),
      await protocol(other, '300', ['20:00']),
    ];
    const choose = (form, id) =>
      form.change((dose) => withProtocol(tracker.state, dose, id, START));
    expect(choose(open({ peptideId }).type('1,5'), own).entry.dose.text).toBe('1,5');
    expect(choose(open({ peptideId }), others).entry).toMatchObject({
      peptideId: other,
      dose: { text: '300' },
    });
  });

  test('of vial drops the old vial’s IU per mg', async () => {
    const { log } = await tracker.log('3 IU', {
      vialId: await tracker.vial('10 mg'),
      iuPerMg: '3',
    });
    const vialId = await tracker.vial('10 mg');
    const form = open({ edited: log }).change((dose) => withVial(dose, { vialId }));
    expect(codes(form)).toEqual(['not-deducted']);
  });
});

describe('an edit', () => {
  test('of a note leaves every other field as it was, with no site made up', async () => {
    tracker.clock.now += 12_345;
    const vialId = await tracker.vial('10 mg', { diluentMl: '3' });
    const { log } = await tracker.log('7/3 mg', { vialId, siteId: null });
    tracker.clock.now += DAY;
    const edited = await open({ edited: log }).set({ note: ' Stung ' }).save();
    expect(edited.log).toEqual({ ...log, note: 'Stung' });
  });

  test('of the date moves the dose to that day’s reminder, and reopens the old one', async () => {
    await protocol(peptideId, '100', ['09:00']);
    tracker.clock.now += DAY;
    await tracker.run(upkeep);
    const { log } = await open().save();
    await open({ edited: log })
      .set({ when: whenOf(START) })
      .save();
    const statuses = tracker.state.reminders.all().map(({ status }) => status);
    expect(statuses.slice(0, 2)).toEqual(['completed', 'pending']);
  });

  test('of the time leaves a dose that the user called an extra as one', async () => {
    await protocol(peptideId, '100', ['09:00']);
    const { log } = await open()
      .change((dose) => ({ ...dose, reminder: { id: null } }))
      .save();
    expect(open({ edited: log }).set({ when: whenOf(START - HOUR) }).dose.reminder).toBeNull();
  });

  test('of a dose with no vial can start a sealed one, as of that day', async () => {
    const { log } = await tracker.log('1 mg', { peptideId });
    tracker.clock.now += DAY;
    const vialId = await tracker.vial('5 mg', { diluentMl: null });
    const { dose } = open({ edited: log });
    expect(startParams(dose, sealedVialFor(dose))).toEqual({ vialId, mixedOn: '2027-01-06' });
  });
});
