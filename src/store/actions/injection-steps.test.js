import fc from 'fast-check';
import { dueInjection } from '@/src/lib/doses/due';
import { exact } from '@/src/lib/numbers/exact';
import { DAY, dayOf, HOUR } from '@/src/lib/time/days';
import { agreeing } from '@/test/agreeing';
import { at, scheduled } from '@/test/scheduled';
import { contentsOf, openTracker, questionIn, START } from '@/test/tracker';
import { deleteDose, saveDose, saveInjection } from './doses';
import { saveProtocol } from './protocols';
import { correctVial } from './vial-contents';

let tracker, peptideId;
beforeEach(async () => {
  setTimeZone('UTC');
  tracker = await openTracker();
  peptideId = await tracker.peptide();
});

/** Saves a dose as Log Dose would, with the default vial and no answer but those given. */
function save(text, answers, fields) {
  const [amount, unit] = text.split(' ');
  return tracker.run(saveDose, { peptideId, amount, unit, siteId: null, answers, ...fields });
}
const asked = (...dose) => questionIn(save(...dose));
const labels = ({ choices }) => choices.map(({ label }) => label);
const later = (days = 1) => (tracker.clock.now += days * DAY);

async function vialWith(left, options) {
  const vialId = await tracker.vial('5 mg', options);
  await tracker.run(correctVial, { vialId, left });
  return vialId;
}

describe('unlike the last', () => {
  beforeEach(async () => {
    await save('450 mcg');
    later();
  });

  test('4500 mcg after 450 asks, naming both, and saves once it is confirmed', async () => {
    expect((await asked('4500 mcg')).message).toBe(
      'Your last dose of Sample A was 450 mcg. This one is 4,500 mcg, 10 times as much.',
    );
    await save('4500 mcg', { 'unlike-last': true });
    expect(tracker.state.doseLogs.size).toBe(2);
  });

  test.each([
    ['1349 mcg', undefined],
    ['1.35 mg', 'unlike-last'],
    ['45.1 mcg', undefined],
    ['45 mcg', 'unlike-last'],
    ['450 mg', 'unlike-last'],
    ['0.45 mcg', 'unlike-last'],
  ])('%s gives %s', async (dose, code) => {
    expect((await asked(dose))?.code).toBe(code);
  });

  test.each([
    [29, undefined],
    [31, 'unlike-last'],
  ])('an amount logged %i days ago gives %s', async (days, code) => {
    await save('2 mg', { 'unlike-last': true });
    later();
    await save('450 mcg');
    later(days - 1);
    expect((await asked('2000 mcg'))?.code).toBe(code);
  });

  test('a forgotten dose of an amount that was logged since is not asked about', async () => {
    later();
    await save('2 mg', { 'unlike-last': true });
    expect(await asked('2 mg', {}, { takenAt: START + DAY })).toBeUndefined();
  });

  test('an edit is compared with the dose before it, and mending a slip is not asked about', async () => {
    const { log } = await save('450 mcg');
    const edit = (amount, answers) => tracker.edit(log, { amount, answers });
    expect((await questionIn(edit('4500', {}))).code).toBe('unlike-last');
    await edit('4500', { 'unlike-last': true });
    expect(await questionIn(edit('450', {}))).toBeUndefined();
  });
});

describe('an IU dose from a vial in mg', () => {
  test.each([
    ['units', '625 mcg', '4.375 mg in_use'],
    ['iu', '25 IU', '5 mg in_use'],
  ])('asks, and as %s it is %s', async (answer, dose, stock) => {
    const vialId = await tracker.vial('5 mg');
    expect((await asked('25 IU')).title).toBe('Do you mean 25 units on the syringe?');
    const { log } = await save('25 IU', { 'iu-or-units': answer });
    expect([`${log.amount} ${log.unit}`, tracker.stock(vialId)]).toEqual([dose, stock]);
  });
});

describe('which vial', () => {
  test('open vials of different strengths are offered with their marks', async () => {
    await tracker.vial('5 mg');
    const strong = await tracker.vial('10 mg');
    expect(labels(await asked('500 mcg'))).toEqual([
      '5 mg, mixed 6 Jan · 2,500 mcg/mL · 20 units',
      '10 mg, mixed 6 Jan · 5,000 mcg/mL · 10 units',
      'No vial',
    ]);
    expect((await save('500 mcg', { 'which-vial': strong })).log.vialId).toBe(strong);
  });

  test('deleting a dose of an emptied vial does not bring that vial back', async () => {
    const first = await tracker.vial('1 mg');
    const { log } = await save('1 mg');
    later();
    const second = await tracker.vial('5 mg', { diluentMl: '10' });
    await save('500 mcg');
    await tracker.run(deleteDose, log);
    later();
    expect(tracker.stock(first)).toBe('1 mg in_use');
    expect((await save('500 mcg')).log.vialId).toBe(second);
  });

  test('a started vial gives the dose that the old one cannot, with no question', async () => {
    await vialWith('0.5');
    const next = await tracker.vial('5 mg', { diluentMl: '1' });
    expect((await save('900 mcg')).log.vialId).toBe(next);
  });

  test('a dose in the past takes the vial of its time, or none', async () => {
    const first = await tracker.vial('2 mg');
    await save('1 mg');
    later(3);
    await save('500 mcg');
    await tracker.run(correctVial, { vialId: first, left: '0' });
    later(2);
    const second = await tracker.vial('5 mg');
    expect((await save('500 mcg', {}, { takenAt: START + DAY })).log.vialId).toBe(first);
    expect((await save('500 mcg', {}, { takenAt: START - 30 * DAY })).log.vialId).toBeNull();
    expect(tracker.stock(second)).toBe('5 mg in_use');
  });

  test.each([
    ['none', '5 mg in_use', '2027-01-06'],
    [true, '4 mg in_use', '2027-01-03'],
  ])('a dose before its vial was mixed asks, and %s leaves %s', async (answer, stock, mixedOn) => {
    const vialId = await tracker.vial('5 mg');
    const fields = { vialId, takenAt: START - 3 * DAY };
    expect((await asked('1 mg', {}, fields)).message).toBe(
      'This dose of Sample A is dated 3 Jan, and its vial was mixed 6 Jan.',
    );
    await save('1 mg', { 'before-opening': answer }, fields);
    expect(tracker.stock(vialId)).toBe(stock);
    expect(tracker.state.vials.get(vialId).reconstitutedAt).toBe(mixedOn);
  });

  test('so does a dose from two vials that is moved to before the second', async () => {
    const vialId = await tracker.vial('1 mg');
    later(3);
    const { log } = await save('1.5 mg', {}, { vialId, secondVialId: await tracker.vial('5 mg') });
    const edit = tracker.edit(log, { takenAt: START + DAY, answers: {} });
    expect((await questionIn(edit)).message).toContain('its vial was mixed 9 Jan');
  });

  test('so does a saved dose that is moved to such a date', async () => {
    await tracker.vial('5 mg');
    const { log } = await save('1 mg');
    const edit = tracker.edit(log, { takenAt: START - DAY, answers: {} });
    expect((await questionIn(edit)).code).toBe('before-opening');
  });
});

describe('less than a dose left', () => {
  test('finishing the vial shows both marks, and is one dose from two', async () => {
    const vialId = await vialWith('0.5');
    const next = await tracker.vial('5 mg', { diluentMl: '1' });
    const finish = { 'over-vial': 'finish' };
    expect((await asked('900 mcg', finish, { vialId })).message).toContain(
      'pull to 20 units from the first vial, then to 28 units from the next',
    );
    const { log } = await save('900 mcg', { ...finish, 'two-vials': true }, { vialId });
    expect(log).toMatchObject({ amount: '900', secondAmount: '400', secondVolumeMl: '0.08' });
    expect([vialId, next].map(tracker.stock)).toEqual(['0 mg empty', '4.6 mg in_use']);

    expect((await tracker.edit(log, { note: 'Stung', answers: {} })).log.secondAmount).toBe('400');
    await tracker.edit(log, { amount: '1000', secondAmount: null, answers: {} });
    expect([vialId, next].map(tracker.stock)).toEqual(['0 mg empty', '4.5 mg in_use']);
    await tracker.run(deleteDose, log);
    expect([vialId, next].map(tracker.stock)).toEqual(['0.5 mg in_use', '5 mg in_use']);
  });

  describe('with a sealed vial', () => {
    let old, sealed;
    beforeEach(async () => {
      old = await tracker.vial('5 mg', { opening: { useWithinDays: 28 } });
      await save('900 mcg');
      await tracker.run(correctVial, { vialId: old, left: '0.5' });
      sealed = await tracker.vial('5 mg', { diluentMl: null });
      later();
    });

    test('the choices name their outcomes', async () => {
      expect(labels(await asked('900 mcg'))).toEqual([
        'Take it all from the next vial',
        'Finish this vial, then the next',
        'Discard the 0.5 mg and use the next',
        'Log it and empty this vial',
      ]);
    });

    test.each([
      ['next', 'pull to 36 units on', '0.5 mg in_use', '4.1 mg in_use'],
      ['finish', '20 units from the first vial, then to 36', '0 mg empty', '4.6 mg in_use'],
      ['discard', 'pull to 36 units on', '0.5 mg discarded', '4.1 mg in_use'],
    ])('“%s” starts it as the last was, in one commit', async (choice, pull, ...stocks) => {
      const before = contentsOf(tracker.state);
      const { message } = await asked('900 mcg', { 'over-vial': choice });
      expect(message).toContain('2 mL of diluent, to use within 28 days');
      expect(message).toContain(pull);
      await save('900 mcg', { 'over-vial': choice, 'next-vial': 'start' });
      expect([old, sealed].map(tracker.stock)).toEqual(stocks);
      await tracker.undo();
      expect(contentsOf(tracker.state)).toEqual(before);
    });

    test('another mix goes to the start form, and saves nothing', async () => {
      const before = contentsOf(tracker.state);
      const result = await save('900 mcg', { 'over-vial': 'discard', 'next-vial': 'form' });
      expect(result.startVial.vialId).toBe(sealed);
      expect(contentsOf(tracker.state)).toEqual(before);
    });

    test('a dose that the next vial cannot hold either is asked about again', async () => {
      const answers = { 'unlike-last': true, 'over-vial': 'finish', 'next-vial': 'start' };
      expect((await asked('6 mg', answers)).code).toBe('over-next');
    });
  });

  test.each(['800', '1000'])('an edit to %s mcg leaves the finished vial empty', async (amount) => {
    const options = { opening: { deadSpaceMl: '0.084' } };
    const vialId = await vialWith('0.5', options);
    const secondVialId = await tracker.vial('5 mg', options);
    const { log } = await save('900 mcg', {}, { vialId, secondVialId });
    await tracker.edit(log, { amount, secondAmount: null, answers: {} });
    const left = amount === '800' ? '4.49' : '4.29';
    expect([vialId, secondVialId].map(tracker.stock)).toEqual(['0 mg empty', `${left} mg in_use`]);
  });

  test('finishing leaves the first vial empty, and loses the dead space once', () => {
    const figures = fc.record({
      leftMcg: fc.integer({ min: 10, max: 890 }),
      deadSpaceMl: fc.constantFrom('0', '0.002', '0.084'),
      diluentMl: fc.constantFrom('1', '2', '3'),
    });
    return fc.assert(
      fc.asyncProperty(figures, async ({ leftMcg, deadSpaceMl, diluentMl }) => {
        tracker = await openTracker();
        peptideId = await tracker.peptide();
        const options = { diluentMl, opening: { deadSpaceMl } };
        const vialId = await vialWith(`${leftMcg}/1000`, options);
        const secondVialId = await tracker.vial('5 mg', options);
        await save('900 mcg', {}, { vialId, secondVialId });
        const left = 5 + leftMcg / 1000 - 0.9 - (deadSpaceMl * 5) / diluentMl;
        expect(tracker.stock(vialId)).toBe('0 mg empty');
        expect(exact(tracker.state.vials.get(secondVialId).balance).valueOf()).toBeCloseTo(left, 9);
      }),
      { numRuns: 30 },
    );
  });
});

describe('one syringe', () => {
  const halfMg = (vialId) => ({
    peptideId: tracker.state.vials.get(vialId).peptideId,
    vialId,
    amount: '500',
    unit: 'mcg',
  });
  async function twoDraws(otherId) {
    const options = { opening: { deadSpaceMl: '0.084' } };
    const vials = [
      await tracker.vial('10 mg', { ...options, peptideId }),
      await tracker.vial('10 mg', { ...options, peptideId: otherId }),
    ];
    const injection = { doses: vials.map(halfMg), siteId: 'thigh-L' };
    return { vials, ...(await tracker.run(saveInjection, injection)) };
  }

  test('two peptides share the dead space, one commit and one Undo', async () => {
    const { vials, logs } = await twoDraws(await tracker.peptide('Sample B'));
    expect(vials.map(tracker.stock)).toEqual(['9.29 mg in_use', '9.29 mg in_use']);
    expect(logs[0].injectionId).toEqual(expect.any(String));
    expect(logs[1].injectionId).toBe(logs[0].injectionId);
    await tracker.undo();
    expect(tracker.state.doseLogs.size).toBe(0);
    expect(vials.map(tracker.stock)).toEqual(['10 mg in_use', '10 mg in_use']);
  });

  test('two vials of one peptide are one dose', async () => {
    const { vials, logs } = await twoDraws(peptideId);
    expect(logs).toMatchObject([{ amount: '1000', secondAmount: '500', injectionId: null }]);
    expect(vials.map(tracker.stock)).toEqual(['9.29 mg in_use', '9.29 mg in_use']);
  });

  test('a dose from two vials keeps its split when it is restated in another unit', async () => {
    const { vials, log } = await twoDraws(peptideId);
    await tracker.edit(log, { amount: '1', unit: 'mg', secondAmount: null, answers: {} });
    expect(vials.map(tracker.stock)).toEqual(['9.29 mg in_use', '9.29 mg in_use']);
  });

  test('a dose that finishes its vial shares the dead space with the other, exactly', async () => {
    const opening = { deadSpaceMl: '0.1' };
    const vials = [
      await vialWith('0.3'),
      await tracker.vial('5 mg'),
      await tracker.vial('5 mg', { opening, peptideId: await tracker.peptide('Sample B') }),
    ];
    const doses = [{ ...halfMg(vials[0]), secondVialId: vials[1] }, halfMg(vials[2])];
    const { logs } = await tracker.run(saveInjection, { doses });
    // The syringe holds 0.4 mL and loses 0.1 mL, so each draw costs a quarter more.
    expect(logs[0].secondAmount).toBe('260');
    expect(vials.map(tracker.stock)).toEqual(['0 mg empty', '4.675 mg in_use', '4.375 mg in_use']);
  });

  test('an edit moves both doses, and shares the dead space again', async () => {
    const { vials, logs } = await twoDraws(await tracker.peptide('Sample B'));
    await tracker.edit(logs[1], { amount: '1000', takenAt: START - HOUR, answers: {} });
    expect(tracker.state.doseLogs.all().map((log) => log.takenAt)).toEqual([
      START - HOUR,
      START - HOUR,
    ]);
    expect(vials.map(tracker.stock)).toEqual(['9.36 mg in_use', '8.72 mg in_use']);
  });

  test('a dose that is left out gives its vial back, and the other bears the dead space', async () => {
    const { vials, logs } = await twoDraws(await tracker.peptide('Sample B'));
    const doses = [{ ...halfMg(vials[0]), id: logs[0].id, isEdit: true }];
    const { log } = await tracker.run(saveInjection, { doses, takenAt: START });
    expect(tracker.state.doseLogs.all()).toEqual([{ ...log, injectionId: null }]);
    expect(vials.map(tracker.stock)).toEqual(['9.08 mg in_use', '10 mg in_use']);
  });

  test('deleting one deletes the injection', async () => {
    const { vials, logs } = await twoDraws(await tracker.peptide('Sample B'));
    await tracker.run(deleteDose, logs[1]);
    expect(vials.map(tracker.stock)).toEqual(['10 mg in_use', '10 mg in_use']);
  });

  test('an answer about one dose does not answer for the other', async () => {
    const { vials } = await twoDraws(await tracker.peptide('Sample B'));
    later();
    const doses = vials.map((vialId) => ({ ...halfMg(vialId), amount: '2000' }));
    const saving = tracker.run(saveInjection, { doses, answers: { 'unlike-last': true } });
    expect((await questionIn(saving)).message).toContain('Sample B');
  });
});

describe('Done', () => {
  function dueNow({ state, clock }) {
    const day = dayOf(clock.now);
    const reminder = state.reminders.between(day, day).find(({ dueAt }) => dueAt === clock.now);
    return dueInjection(state, [reminder], { siteId: null }, clock.now);
  }

  test('never asks or warns on time, with 100 mcg at 08:00 and 300 at 20:00', async () => {
    const user = await scheduled('2027-01-06 07:00', { dose: '100' });
    ({ tracker } = user);
    const evening = { dose: '300', scheduleType: 'daily', times: ['20:00'] };
    const [{ id }] = tracker.state.peptides.all();
    await tracker.run(agreeing(saveProtocol), { ...evening, peptideId: id, unit: 'mcg' });
    const vialId = await tracker.vial('5 mg');
    for (const day of ['06', '07', '08']) {
      for (const time of ['08:00', '20:00']) {
        await user.goTo(`2027-01-${day} ${time}`);
        const due = dueNow(tracker);
        expect(due.warnings).toEqual([]);
        await tracker.run(saveInjection, due.injection);
      }
    }
    expect(tracker.stock(vialId)).toBe('3.8 mg in_use');
  });

  test('offers a sealed vial, and no way to log without it', async () => {
    ({ tracker } = await scheduled('2027-01-06 08:00'));
    const vialId = await tracker.vial('5 mg', { diluentMl: null });
    const due = dueNow(tracker);
    expect(due.doses[0].sealed.id).toBe(vialId);
    const question = await questionIn(tracker.run(saveInjection, due.injection));
    expect(labels(question)).toEqual(['Start the vial']);
  });

  test('asks about a missed weekly dose that is logged after it was taken late', async () => {
    const user = await scheduled('2027-01-06 07:00', { scheduleType: 'weekly', weekdays: [3] });
    ({ tracker } = user);
    await user.goTo('2027-01-08 08:00');
    await user.log({ reminderId: null });
    const [{ id }] = user.reminders('2027-01-06');
    const fields = { peptideId: user.peptideId, reminderId: id, takenAt: at('2027-01-06 08:00') };
    const missed = save('250 mcg', {}, fields);
    expect((await questionIn(missed)).message).toContain('2 days after this dose');
  });
});
