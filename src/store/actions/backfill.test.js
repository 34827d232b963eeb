import { earlierDoses } from '@/src/lib/transfer/earlier-doses';
import { openTracker, START } from '@/test/tracker';
import { doseLines, importText } from '@/test/transfer';
import { fillInEarlierDoses } from './backfill';
import { saveProtocol } from './protocols';

const MONDAYS = {
  scheduleType: 'weekly',
  weekdays: [1],
  times: ['20:00'],
  startDate: '2026-12-07',
};

async function openWith(schedule) {
  setTimeZone('UTC');
  const tracker = await openTracker();
  const peptideId = await tracker.peptide();
  await tracker.vial('10 mg', { peptideId });
  const input = { peptideId, dose: '2.5', unit: 'mg', ...schedule };
  const { protocolId } = await tracker.run(saveProtocol, input);
  const offered = () =>
    earlierDoses(tracker.state, tracker.state.protocols.get(protocolId), START).map(
      ({ key }) => key,
    );
  const fill = (keys) => tracker.run(fillInEarlierDoses, { protocolId, keys });
  return { tracker, protocolId, offered, fill };
}

test('ticked dates become doses with no vial and no site, once, and can be undone', async () => {
  const { tracker, protocolId, offered, fill } = await openWith(MONDAYS);
  const { vials } = tracker.state;
  const all = offered();
  expect(all.map((key) => key.slice(5, 10))).toEqual(['12-07', '12-14', '12-21', '12-28', '01-04']);

  await fill([all[0], all[2]]);
  expect(doseLines(tracker)).toEqual([
    '2026-12-07 20:00 Sample A 2.5 mg',
    '2026-12-21 20:00 Sample A 2.5 mg',
  ]);
  expect(tracker.state.doseLogs.all()[0]).toMatchObject({ protocolId, vialId: null, siteId: null });
  expect(tracker.state.vials).toBe(vials);
  expect(offered()).toEqual([all[1], all[3], all[4]]);
  await expect(fill([all[0]])).rejects.toThrow('Tick the doses');

  await tracker.undo();
  expect(offered()).toEqual(all);
});

test('a week that has a dose, though on another day or of another amount, is not offered', async () => {
  const { tracker, offered } = await openWith(MONDAYS);
  await importText(
    tracker,
    'Date,Peptide,Dose\n2026-12-05,Sample A,1 mg\n2026-12-23,Sample A,2.5 mg',
  );
  expect(offered().map((key) => key.slice(5, 10))).toEqual(['12-14', '12-28', '01-04']);
});

test('two imported doses with no time stand for both doses of their day', async () => {
  const twice = { scheduleType: 'daily', times: ['07:00', '19:00'], startDate: '2027-01-04' };
  const { tracker, offered } = await openWith(twice);
  await importText(tracker, `Date,Peptide,Dose${'\n2027-01-04,Sample A,2.5 mg'.repeat(2)}`);
  expect(offered()).toEqual(['2027-01-05 07:00', '2027-01-05 19:00']);
});

test('a file’s dose at another hour is the one that was filled in for its day', async () => {
  const { tracker, offered, fill } = await openWith(MONDAYS);
  await fill(offered().slice(0, 1));
  await importText(tracker, 'Date,Peptide,Dose\n2026-12-07 07:40,Sample A,2.5 mg');
  expect(doseLines(tracker)).toEqual(['2026-12-07 20:00 Sample A 2.5 mg']);
});
