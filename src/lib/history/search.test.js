import { DAY, HOUR } from '@/src/lib/time/days';
import { openTracker, START } from '@/test/tracker';
import { shortenNote } from './notes';
import { byDay, findDoses, loggedPeptides, wordsOf } from './search';

let tracker, first, second;
beforeEach(async () => {
  setTimeZone('America/New_York');
  tracker = await openTracker();
  [first, second] = [await tracker.peptide(), await tracker.peptide('Sample B')];
  await tracker.peptide('Never logged');
  const doses = [
    [first, 400 * DAY, 'Nausée after dinner'],
    [second, 6 * HOUR, 'no nausea (1.5 h)'],
    [first, 2 * HOUR, ''],
    [second, 0, 'After the gym'],
  ];
  for (const [peptideId, ago, note] of doses) {
    await tracker.log('1 mg', { peptideId, takenAt: START - ago, note });
  }
  tracker = await tracker.reopen();
});

const found = (query, peptideId) =>
  findDoses(tracker.state.doseLogs, { peptideId, words: wordsOf(query) }, 50);
const notes = (...search) => found(...search).map(({ note }) => note);

test('a search finds every word, in any case, order or accent, and takes it as text', () => {
  expect(notes('AFTER')).toEqual(['After the gym', 'Nausée after dinner']);
  expect(notes(' dinner nausee ')).toEqual(['Nausée after dinner']);
  expect(notes('(1.5')).toEqual(['no nausea (1.5 h)']);
  expect(notes('.*')).toEqual([]);
});

test('the filter offers the peptides that have a dose, and narrows a search', () => {
  expect(loggedPeptides(tracker.state).map(({ id }) => id)).toEqual([first, second]);
  expect(notes('after', first)).toEqual(['Nausée after dinner']);
});

test('doses are grouped by the local day', () => {
  expect(byDay(found('')).map(({ id, logs }) => [id, logs.length])).toEqual([
    ['2027-01-06', 2],
    ['2027-01-05', 1],
    ['2025-12-02', 1],
  ]);
});

test('a long note is cut between characters, around the word that was sought', () => {
  expect(shortenNote('Short\nnote')).toBe('Short note');
  expect(shortenNote('🙂'.repeat(200))).toBe(`${'🙂'.repeat(90)}…`);
  expect(shortenNote(`${'word '.repeat(60)}Bruise`, { word: 'bruise' })).toMatch(
    /^…(word ){4}Bruise$/,
  );
});
