import { openTracker, questionIn } from '@/test/tracker';
import { addBlendVial } from './blends';
import { removePeptide, savePeptide } from './peptides';

const partsOf = (amounts) => Object.entries(amounts).map(([name, amount]) => ({ name, amount }));

let tracker;
beforeEach(async () => {
  tracker = await openTracker();
});

describe('removing a custom peptide', () => {
  test('works while nothing uses it, and can be undone', async () => {
    const id = await tracker.peptide('Typo');
    await tracker.run(removePeptide, { id });
    expect(tracker.state.peptides.size).toBe(0);
    await tracker.undo();
    expect(tracker.state.peptides.get(id).name).toBe('Typo');
  });

  test.each([
    ['a vial', (peptideId) => tracker.vial('5 mg', { peptideId, diluentMl: null })],
    ['a dose', (peptideId) => tracker.log('250 mcg', { peptideId })],
  ])('is refused once it has %s', async (_, use) => {
    const id = await tracker.peptide();
    await use(id);
    await expect(tracker.run(removePeptide, { id })).rejects.toThrow('so it stays');
  });
});

describe('a blend typed again under its name', () => {
  const addVialOf = (amounts) =>
    tracker.run(addBlendVial, {
      blend: { name: 'Pair', parts: partsOf(amounts) },
      unit: 'mg',
      total: '10',
    });

  test('is the same blend in any order and at any size', async () => {
    await addVialOf({ A: '8', B: '2' });
    await addVialOf({ b: '1', a: '4' });
    expect(tracker.state.peptides.size).toBe(1);
    expect(new Set(tracker.state.vials.all().map((vial) => vial.peptideId)).size).toBe(1);
  });

  test.each([
    { A: '2', B: '8' },
    { C: '8', D: '2' },
    { A: '8', a: '8' },
  ])('is refused with the parts %j', async (amounts) => {
    await addVialOf({ A: '8', B: '2' });
    await expect(addVialOf(amounts)).rejects.toThrow('You already have a peptide named');
    expect(tracker.state.vials.size).toBe(1);
  });
});

test('a blend that is in use keeps its parts through an edit', async () => {
  const parts = partsOf({ A: '8', B: '2' });
  const id = await tracker.peptide('Pair', parts);
  await tracker.vial('10 mg', { peptideId: id });
  await tracker.run(savePeptide, { id, name: 'Duo', parts: partsOf({ A: '1', B: '1' }) });
  expect(tracker.state.peptides.get(id)).toMatchObject({ name: 'Duo', parts });
});

test('a part that looks wrong is asked about once, and saved as it was meant', async () => {
  const blend = { name: 'Pair', parts: partsOf({ A: '5000', B: '3000' }) };
  const answers = {};
  for (const answer of ['mcg', true]) {
    const { code } = await questionIn(tracker.run(savePeptide, { ...blend, answers }));
    answers[code] = answer;
  }
  const { peptideId } = await tracker.run(savePeptide, { ...blend, answers });
  const peptide = tracker.state.peptides.get(peptideId);
  expect(peptide.parts).toEqual(partsOf({ A: '5', B: '3000' }));
  expect(await questionIn(tracker.run(savePeptide, { ...peptide, name: 'Duo' }))).toBeUndefined();
});
