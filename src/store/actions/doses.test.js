import { reviewInjection } from '@/src/lib/doses/review';
import { lastUsedSite, SITES, siteZones, suggestedSite } from '@/src/lib/sites/rotation';
import { DAY, HOUR, MINUTE } from '@/src/lib/time/days';
import { agreeing } from '@/test/agreeing';
import { questionIn, openTracker, START } from '@/test/tracker';
import { deleteAllData } from './all-data';
import { deleteDose } from './doses';
import { setSiteSuggested } from './settings';
import { correctVial, topUpVial } from './vial-contents';
import { saveOpening } from './vials';

let tracker;
beforeEach(async () => {
  tracker = await openTracker();
});

function review(text, { siteId = 'thigh-L', takenAt, vialId = null, ...fields }) {
  const [amount, unit] = text.split(' ');
  const { state, clock } = tracker;
  const dose = { peptideId: state.vials.get(vialId)?.peptideId, vialId, amount, unit, ...fields };
  return reviewInjection(state, { doses: [dose], siteId, takenAt }, clock.now);
}

const codes = (findings) => findings.map(({ code }) => code);

async function vialWith(left, options) {
  const vialId = await tracker.vial('5 mg', options);
  await tracker.run(agreeing(correctVial), { vialId, left });
  return vialId;
}

describe('what is left', () => {
  test('1.1 mg less 250 mcg is 0.85 mg', async () => {
    const vialId = await vialWith('1.1');
    await tracker.log('250 mcg', { vialId });
    expect(tracker.stock(vialId)).toBe('0.85 mg in_use');
  });

  test.each([
    ['5 mg', {}, '250 mcg', 20],
    ['10 mg', { iuPerMg: '3' }, '2 IU', 15],
    ['0.3 mg', {}, '0.1 mg', 3],
    ['5000 IU', {}, '1250 IU', 4],
  ])('a %s vial %j gives doses of %s exactly %i times', async (label, options, dose, count) => {
    const vialId = await tracker.vial(label, options);
    for (let taken = 0; taken < count; taken++) {
      expect(await questionIn(tracker.log(dose, { vialId }))).toBeUndefined();
    }
    expect(tracker.stock(vialId)).toMatch(/^0 \w+ empty$/);
  });

  test('a dose of one part of a blend takes its share of the whole', async () => {
    const parts = ['50', '10', '10'].map((amount, index) => ({ name: 'ABC'[index], amount }));
    const vialId = await tracker.vial('70 mg', { peptideId: await tracker.peptide('Mix', parts) });
    await tracker.log('500 mcg', { vialId, part: 1 });
    expect(tracker.stock(vialId)).toBe('66.5 mg in_use');
  });

  test('dead space is deducted, and counts towards what is enough', async () => {
    const vialId = await vialWith('0.9', { opening: { deadSpaceMl: '0.084' } });
    await tracker.log('250 mcg', { vialId });
    expect(tracker.stock(vialId)).toBe('0.44 mg in_use');
    expect((await questionIn(tracker.log('250 mcg', { vialId }))).code).toBe('over-vial');
  });

  test('two doses saved at the same moment both count', async () => {
    const vialId = await tracker.vial('10 mg');
    await Promise.all([tracker.log('1 mg', { vialId }), tracker.log('2 mg', { vialId })]);
    expect((await tracker.reopen()).stock(vialId)).toBe('7 mg in_use');
  });

  test('an overdraw asks, empties the vial, and gives back only what was there', async () => {
    const vialId = await vialWith('0.1');
    expect((await questionIn(tracker.log('0.25 mg', { vialId }))).code).toBe('over-vial');
    expect(tracker.state.doseLogs.size).toBe(0);
    const { log } = await tracker.log('0.25 mg', { vialId, answers: { 'over-vial': true } });
    expect(tracker.stock(vialId)).toBe('0 mg empty');
    await tracker.run(deleteDose, log);
    expect(tracker.stock(vialId)).toBe('0.1 mg in_use');
  });

  test('a dose from an empty vial asks, then is logged', async () => {
    const vialId = await vialWith('0');
    expect((await questionIn(tracker.log('1 mg', { vialId }))).code).toBe('over-vial');
    await tracker.log('1 mg', { vialId, answers: { 'over-vial': true } });
    expect(tracker.state.doseLogs.size).toBe(1);
  });

  test('IU comes off a vial in mg only with IU per mg, which the vial then keeps', async () => {
    const vialId = await tracker.vial('10 mg');
    expect(codes(review('3 IU', { vialId }).warnings)).toEqual(['not-deducted']);
    await tracker.log('3 IU', { vialId });
    expect(tracker.stock(vialId)).toBe('10 mg in_use');
    await tracker.log('3 IU', { vialId, iuPerMg: '3' });
    await tracker.log('3 IU', { vialId });
    expect(tracker.stock(vialId)).toBe('8 mg in_use');
  });

  test('a vial restored as full never holds more than its label', async () => {
    const vialId = await tracker.vial('5 mg');
    const { log } = await tracker.log('1 mg', { vialId });
    await tracker.run(({ vials }) => ({
      vials: vials.update(vials.get(vialId), { balance: '5' }),
    }));
    await tracker.run(deleteDose, log);
    await tracker.log('1 mg', { vialId });
    expect(tracker.stock(vialId)).toBe('4 mg in_use');
  });

  test('a blend cannot have two parts of one name', async () => {
    const parts = ['A', 'a '].map((name) => ({ name, amount: '5' }));
    await expect(tracker.peptide('Mix', parts)).rejects.toThrow('Two parts are named “a”');
  });

  test('a correction already counts the doses before it', async () => {
    const vialId = await tracker.vial('5 mg');
    const { log } = await tracker.log('1 mg', { vialId });
    await tracker.run(agreeing(correctVial), { vialId, left: '3' });
    await tracker.run(deleteDose, log);
    const backdated = { vialId, takenAt: START - DAY };
    expect(codes(review('1 mg', backdated).warnings)).toContain('before-correction');
    await tracker.log('1 mg', backdated);
    expect(tracker.stock(vialId)).toBe('3 mg in_use');
  });
});

describe('around a correction', () => {
  test('a dose moved from before it to after it comes off the vial, and back again', async () => {
    const vialId = await tracker.vial('5 mg');
    const { log } = await tracker.log('1 mg', { vialId });
    await tracker.run(agreeing(correctVial), { vialId, left: '3' });
    tracker.clock.now += HOUR;
    await tracker.edit(log, { takenAt: tracker.clock.now });
    const undo = tracker.lastUndo;
    expect(tracker.stock(vialId)).toBe('2 mg in_use');
    await tracker.undo(undo);
    expect(tracker.stock(vialId)).toBe('3 mg in_use');
  });

  test('a dose taken seconds before it and brought back does not count twice', async () => {
    const vialId = await tracker.vial('5 mg');
    tracker.clock.now += 10_000;
    const { log } = await tracker.log('1 mg', { vialId });
    await tracker.run(deleteDose, log);
    const undo = tracker.lastUndo;
    tracker.clock.now += 5000;
    await tracker.run(agreeing(correctVial), { vialId, left: '4' });
    await tracker.undo(undo);
    expect(tracker.stock(vialId)).toBe('4 mg in_use');
  });
});

describe('around a top-up', () => {
  const strength = (vialId) => tracker.state.vials.get(vialId).concentration;
  async function topUp(vialId, addedMl) {
    tracker.clock.now += HOUR;
    await tracker.run(agreeing(topUpVial), { vialId, addedMl });
    tracker.clock.now += HOUR;
  }

  test('an earlier dose changes what was diluted, and a later one does not', async () => {
    const vialId = await tracker.vial('5 mg');
    await topUp(vialId, '1');
    await tracker.log('500 mcg', { vialId });
    expect(strength(vialId)).toBe('5/3');
    const { log, remixed } = await tracker.log('2.5 mg', { vialId, takenAt: START });
    expect([log.volumeMl, remixed.concentration]).toEqual(['1', '1.25']);
    await tracker.run(deleteDose, log);
    expect([strength(vialId), tracker.stock(vialId)]).toEqual(['5/3', '4.5 mg in_use']);
  });

  test('a dose that would have emptied the vial first can be undone', async () => {
    const vialId = await tracker.vial('5 mg');
    await topUp(vialId, '1');
    await tracker.log('250 mg', {
      vialId,
      takenAt: START,
      answers: { 'over-vial': true },
    });
    await tracker.undo();
    expect([strength(vialId), tracker.stock(vialId)]).toEqual(['5/3', '5 mg in_use']);
  });

  test('a correction before it, or a concentration stated after it, stands', async () => {
    const [corrected, stated] = [await vialWith('2.5'), await tracker.vial('5 mg')];
    await topUp(corrected, '1');
    await topUp(stated, '1');
    await tracker.run(agreeing(saveOpening), {
      vialId: stated,
      unit: 'mg',
      opening: { concentration: '2' },
    });
    for (const vialId of [corrected, stated]) {
      await tracker.log('1 mg', { vialId, takenAt: START - HOUR });
    }
    expect([corrected, stated].map(strength)).toEqual(['1.25', '2']);
  });
});

describe('changing a log', () => {
  test('a dose moved to another vial takes that vial’s volume, and can be undone', async () => {
    const [first, second] = [await tracker.vial('5 mg'), await tracker.vial('10 mg')];
    const { log } = await tracker.log('1 mg', { vialId: first });
    const moved = await tracker.edit(log, { vialId: second });
    expect(moved.log.volumeMl).toBe('0.2');
    expect([first, second].map(tracker.stock)).toEqual(['5 mg in_use', '9 mg in_use']);
    await tracker.undo();
    expect([first, second].map(tracker.stock)).toEqual(['4 mg in_use', '10 mg in_use']);
  });

  test('a mistyped IU per mg leaves the vial when its dose is mended or undone', async () => {
    const vialId = await tracker.vial('10 mg');
    const iuPerMg = () => tracker.state.vials.get(vialId).iuPerMg;
    await tracker.log('3 IU', { vialId, iuPerMg: '30' });
    await tracker.undo();
    expect(iuPerMg()).toBeNull();
    const { log } = await tracker.log('3 IU', { vialId, iuPerMg: '30' });
    const mended = await tracker.edit(log, { iuPerMg: '3' });
    expect([iuPerMg(), mended.log.volumeMl]).toEqual(['3', '0.2']);
    expect(tracker.stock(vialId)).toBe('9 mg in_use');
  });

  test('a deleted dose cannot be brought back into data that has been replaced', async () => {
    const { log } = await tracker.log('1 mg', { vialId: await tracker.vial('5 mg') });
    await tracker.run(deleteDose, log);
    const undo = tracker.lastUndo;
    await tracker.run(deleteAllData);
    await expect(tracker.undo(undo)).rejects.toThrow('cannot be undone');
  });

  test('a log keeps the mix it was drawn at', async () => {
    const vialId = await tracker.vial('5 mg');
    const { log } = await tracker.log('250 mcg', { vialId });
    await tracker.run(agreeing(saveOpening), {
      vialId,
      unit: 'mg',
      opening: { concentration: 5, deadSpaceMl: '0.1' },
    });
    expect((await tracker.edit(log, { note: 'Stung' })).log.volumeMl).toBe('0.1');
    expect((await tracker.edit(log, { amount: '500' })).log.volumeMl).toBe('0.2');
    expect(tracker.stock(vialId)).toBe('4.5 mg in_use');
  });

  test('a dose backdated to before a top-up is drawn at the earlier strength', async () => {
    const vialId = await tracker.vial('5 mg');
    await tracker.run(agreeing(topUpVial), { vialId, addedMl: '2' });
    expect((await tracker.log('250 mcg', { vialId })).log.volumeMl).toBe('0.2');
    const earlier = await tracker.log('250 mcg', { vialId, takenAt: START - DAY });
    expect(earlier.log.volumeMl).toBe('0.1');
  });

  test.each([
    [{ takenAt: START + MINUTE }, 'in the future'],
    [{ amount: '0' }, 'more than 0'],
    [{ siteId: 'elbow' }, 'site'],
    [{ protocolId: 'gone' }, 'protocol no longer exists'],
  ])('%j is refused', async (fields, cause) => {
    const vialId = await tracker.vial('5 mg');
    await expect(tracker.log('1 mg', { vialId, ...fields })).rejects.toThrow(cause);
  });

  test('a dose moved to another vial takes that vial’s IU per mg', async () => {
    const first = await tracker.vial('10 mg', { iuPerMg: '3' });
    const second = await tracker.vial('10 mg', { iuPerMg: '2.5' });
    const { log } = await tracker.log('3 IU', { vialId: first });
    await tracker.edit(log, { vialId: second });
    expect([first, second].map(tracker.stock)).toEqual(['10 mg in_use', '8.8 mg in_use']);
  });

  test('a new note never deducts a dose that was not deducted', async () => {
    const vialId = await tracker.vial('10 mg');
    const { log } = await tracker.log('3 IU', { vialId });
    await tracker.log('3 IU', { vialId, iuPerMg: '3' });
    const edited = await tracker.edit(log, { note: 'Stung', answers: {} });
    expect(edited.log).toEqual({ ...log, note: 'Stung' });
    expect(tracker.stock(vialId)).toBe('9 mg in_use');
  });

  test('a sealed vial gives no dose', async () => {
    const vialId = await tracker.vial('5 mg', { diluentMl: null });
    await expect(tracker.log('1 mg', { vialId })).rejects.toThrow('still sealed');
  });
});

describe('a new mix', () => {
  test('says nothing about a dose that is filled in from the vial before', async () => {
    const earlier = await tracker.vial('5 mg');
    tracker.clock.now += DAY;
    await tracker.log('250 mcg', { vialId: await tracker.vial('10 mg') });
    expect(review('250 mcg', { vialId: earlier, takenAt: START }).warnings).toEqual([]);
  });

  test('says that it moves the usual mark', async () => {
    await tracker.log('250 mcg', { vialId: await tracker.vial('5 mg') });
    const { warnings } = review('250 mcg', { vialId: await tracker.vial('10 mg') });
    expect(warnings.map(({ message }) => message)).toContain('250 mcg is now 5 units. It was 10.');
  });

  test.each([
    ['0.25 mg', '0.25 mg is now 5 units. It was 10.'],
    ['500 mcg', '500 mcg is now 10 units. It was 20.'],
  ])('also for %s, and past a dose that had no vial', async (dose, message) => {
    const { log } = await tracker.log('250 mcg', { vialId: await tracker.vial('5 mg') });
    await tracker.log('250 mcg', { peptideId: log.peptideId });
    const messagesFor = (vialId) => review(dose, { vialId }).warnings.map((w) => w.message);
    expect(messagesFor(await tracker.vial('10 mg'))).toContain(message);
    expect(messagesFor(log.vialId).join()).not.toContain('is now');
  });
});

describe('sites', () => {
  test.each([
    [72 * HOUR - 1, 'recent', 'caution'],
    [72 * HOUR, 'resting', undefined],
    [7 * DAY - 1, 'resting', undefined],
    [7 * DAY, 'rested', undefined],
  ])('after %i ms a site is %s', async (elapsed, recency, tone) => {
    const vialId = await tracker.vial('5 mg');
    await tracker.log('250 mcg', { vialId });
    tracker.clock.now += elapsed;
    expect(siteZones(tracker.state, tracker.clock.now)['thigh-L'].recency).toBe(recency);
    expect(review('250 mcg', { vialId }).siteNote?.tone).toBe(tone);
  });

  test('when every site is recent, the suggestion gets a quiet line and the last one a warning', async () => {
    const peptideId = await tracker.peptide();
    for (const { id } of SITES) {
      await tracker.log('1 mg', { peptideId, siteId: id });
      tracker.clock.now += 4 * HOUR;
    }
    const noteAt = (siteId) => review('1 mg', { peptideId, siteId }).siteNote;
    expect(noteAt(suggestedSite(tracker.state).id)).toEqual({
      tone: 'muted',
      message: 'Every site was used in the last 72 hours.',
    });
    expect(noteAt('glute-R').tone).toBe('caution');
  });

  test('a dose with no site is saved with none, and leaves the rotation as it was', async () => {
    const peptideId = await tracker.peptide();
    await tracker.log('1 mg', { peptideId, siteId: 'abd-L-upper' });
    tracker.clock.now += DAY;
    const { log } = await tracker.log('1 mg', { peptideId, siteId: null });
    expect(log.siteId).toBeNull();
    expect(lastUsedSite(tracker.state).id).toBe('abd-L-upper');
    expect(suggestedSite(tracker.state).id).toBe('abd-R-upper');
    expect(review('1 mg', { peptideId, siteId: null }).siteNote).toBeNull();
  });

  test('suggestions go round every site in order, less those left out', async () => {
    const peptideId = await tracker.peptide();
    await tracker.run(setSiteSuggested, { siteId: 'abd-R-upper', suggested: false });
    const visited = [];
    for (let day = 0; day < 12; day++) {
      visited.push(suggestedSite(tracker.state).id);
      await tracker.log('1 mg', { peptideId, siteId: visited.at(-1) });
      tracker.clock.now += DAY;
    }
    expect(visited.join(' ')).toBe(
      'abd-L-upper abd-L-lower abd-R-lower thigh-L thigh-R arm-L arm-R flank-L flank-R glute-L glute-R abd-L-upper',
    );
  });
});
