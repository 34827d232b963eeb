import { saveProtocol } from '@/src/store/actions/protocols';
import { skipReminder } from '@/src/store/actions/reminders';
import { upkeep } from '@/src/store/actions/upkeep';
import { openTracker } from '@/test/tracker';
import { importText } from '@/test/transfer';
import { addDays, instantOf } from '../time/days';
import { summaryOf } from './summary';

const YEAR = { first: '2026-01-01', last: '2026-12-31' };

/** The spells of doses that are given day by day from 1 March. */
async function spellsOf(days) {
  const tracker = await openTracker();
  const rows = days.flatMap((doses, index) =>
    [doses].flat().map((dose) => `${addDays('2026-03-01', index)},KPV,${dose}`),
  );
  await importText(tracker, ['Date,Peptide,Dose', ...rows].join('\n'));
  const [{ spells, isMerged }] = summaryOf(tracker.state, YEAR).peptides;
  const lines = spells.map((s) => `${s.amount} ×${s.count} ${s.first.slice(5)} ${s.last.slice(5)}`);
  return { lines, isMerged };
}

test('each change of amount starts a row, and a change of unit alone does not', async () => {
  expect((await spellsOf(['0.5 mg', '500 mcg', '1 mg', '0.5 mg'])).lines).toEqual([
    '0.5 mg ×2 03-01 03-02',
    '1 mg ×1 03-03 03-03',
    '0.5 mg ×1 03-04 03-04',
  ]);
});

test('a morning and an evening amount are two rows, and no change', async () => {
  const both = ['100 mcg', '300 mcg'];
  expect((await spellsOf([both, '300 mcg', both])).lines).toEqual([
    '100 mcg ×2 03-01 03-03',
    '300 mcg ×3 03-01 03-03',
  ]);
});

test('an amount that changes all the time has one row', async () => {
  const days = Array.from({ length: 30 }, (_, index) => `${1 + (index % 2)} mg`);
  expect(await spellsOf(days)).toEqual({
    lines: ['1 mg ×15 03-01 03-29', '2 mg ×15 03-02 03-30'],
    isMerged: true,
  });
});

test('reminders count as on time, late, skipped or missed, and an extra only as taken', async () => {
  const tracker = await openTracker({ now: instantOf('2026-06-01', '07:00') });
  const peptideId = await tracker.peptide();
  const mondays = { scheduleType: 'weekly', weekdays: [1], times: ['08:00'] };
  await tracker.run(saveProtocol, { peptideId, dose: '1', unit: 'mg', ...mondays });
  async function on(day, time = '09:00') {
    tracker.clock.now = instantOf(`2026-06-${day}`, time);
    await tracker.run(upkeep);
    return tracker.state.reminders.latest('date', `2026-06-${day}`);
  }
  const take = (fields) => tracker.log('1 mg', { peptideId, ...fields });

  await on('01');
  await take();
  await on('10');
  await take();
  await tracker.run(skipReminder, { id: (await on('15')).id });
  await on('26');
  await take({ reminderId: null });

  const { peptides, events } = summaryOf(tracker.state, YEAR);
  expect(peptides).toMatchObject([
    { doses: 3, counts: { onTime: 1, late: 1, skipped: 1, missed: 1 } },
  ]);
  const outcomes = events.map(({ outcome }) => outcome);
  expect(outcomes).toEqual(['onTime', 'late', 'skipped', 'missed', undefined]);
});
