import { openTracker } from '@/test/tracker';
import { migrate } from './migrate';
import { saveProtocol } from './protocols';

const PARTS = [
  { name: 'First', amount: '60' },
  { name: 'Second', amount: '10' },
];
const DAILY = {
  dose: '250',
  unit: 'mcg',
  scheduleType: 'daily',
  times: ['20:00'],
  startDate: '2027-01-06',
};

test('a part that the blend does not have is refused', async () => {
  const tracker = await openTracker();
  const dose = { peptideId: await tracker.peptide('Blend', PARTS), part: 2 };
  await expect(tracker.run(saveProtocol, { ...DAILY, ...dose })).rejects.toThrow('no longer in');
  await expect(tracker.log('250 mcg', dose)).rejects.toThrow('no longer in');
});

test('a protocol that was saved for a lost part becomes one of the whole, and no other does', async () => {
  const tracker = await openTracker();
  const peptideId = await tracker.peptide('Blend', PARTS);
  await tracker.run(({ protocols }) => ({
    protocols: protocols.add(
      ...[1, 2].map((part) => ({ ...DAILY, id: `part-${part}`, peptideId, part, createdAt: part })),
    ),
  }));
  await tracker.run(migrate);
  expect(tracker.state.protocols.all().map(({ part }) => part)).toEqual([1, null]);
});
