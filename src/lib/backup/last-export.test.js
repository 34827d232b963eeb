import { dismissExportOffer, updateSettings } from '@/src/store/actions/settings';
import { openTracker, START } from '@/test/tracker';
import { DAY } from '../time/days';
import { describeLastExport, isExportDue } from './last-export';

const onDay = (day) => START + day * DAY;

async function trackerWith({ doses, ...settings }) {
  const tracker = await openTracker({ now: onDay(400) });
  const peptideId = await tracker.peptide();
  await tracker.run(updateSettings, { disclaimerAcceptedAt: START, ...settings });
  for (const day of doses) await tracker.log('1 mg', { peptideId, takenAt: onDay(day) });
  return tracker;
}

test.each([
  ['a first dose', { doses: [5] }, 35],
  ['the first dose after an export', { doses: [5, 50], lastExportedAt: onDay(10) }, 80],
  ['starting, for a user who brought old doses', { doses: [-200] }, 30],
  ['a dose, when a fast clock dated the export', { doses: [5], lastExportedAt: onDay(365) }, 35],
])('an export is due 30 days after %s', async (_, history, day) => {
  const { state } = await trackerWith(history);
  expect([isExportDue(state, onDay(day) - 1), isExportDue(state, onDay(day))]).toEqual([
    false,
    true,
  ]);
});

test.each([
  ['there is no dose', { doses: [] }],
  ['every dose is exported', { doses: [5], lastExportedAt: onDay(10) }],
])('none is due while %s', async (_, history) => {
  expect(isExportDue((await trackerWith(history)).state, onDay(400))).toBe(false);
});

test('putting it off gives 30 more days', async () => {
  const tracker = await trackerWith({ doses: [5] });
  await tracker.run(dismissExportOffer);
  expect([429, 430].map((day) => isExportDue(tracker.state, onDay(day)))).toEqual([false, true]);
});

test('the last export is named by its day and time', () => {
  const after = (lastExportedAt) => describeLastExport({ settings: { lastExportedAt } }, onDay(1));
  expect([after(null), after(START)]).toEqual(['Never', 'Yesterday at 09:00']);
});
