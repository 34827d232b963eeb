import { checkInValues } from '@/src/lib/wellness/edits';
import { dayOf } from '@/src/lib/time/days';
import { openTracker, START } from '@/test/tracker';
import { rateToday, saveCheckIn } from './wellness';

const date = dayOf(START);

test.each(['44.1', '180', '165.35', '881.8'])('%s lb reads back as typed', async (weight) => {
  const tracker = await openTracker();
  await tracker.run(saveCheckIn, { date, weight, weightUnit: 'lb' });
  const { state } = await tracker.reopen();
  expect(checkInValues(state, date).weight).toEqual({ text: weight, unit: 'lb' });
});

test('a weight shown rounded in lb stays as it was when saved untouched', async () => {
  const tracker = await openTracker();
  await tracker.run(saveCheckIn, { date, weight: '80' });
  await tracker.run(saveCheckIn, { date, weight: '176.4', weightUnit: 'lb' });
  expect(tracker.state.wellnessEntries.all()).toMatchObject([{ weightKg: '80' }]);
});

test('a weight typed in lb shows to one place in kg, and stays as it was', async () => {
  const tracker = await openTracker();
  await tracker.run(saveCheckIn, { date, weight: '180.3', weightUnit: 'lb' });
  expect(checkInValues(tracker.state, date, 'kg').weight.text).toBe('81.8');
  await tracker.run(saveCheckIn, { date, weight: '81.8', weightUnit: 'kg' });
  expect(checkInValues(tracker.state, date, 'lb').weight.text).toBe('180.3');
});

test('the quick-check keeps the other fields of the one entry', async () => {
  const tracker = await openTracker();
  const symptoms = [{ tag: 'Nausea', severity: 2 }];
  await tracker.run(saveCheckIn, { date, weight: '80', sleepHours: '0', mood: 2, symptoms });
  await tracker.run(rateToday, { energy: 4 });
  expect(tracker.state.wellnessEntries.all()).toMatchObject([
    { weightKg: '80', sleepHours: '0', mood: 2, energy: 4, symptoms },
  ]);
});

test('clearing the last field removes the entry', async () => {
  const tracker = await openTracker();
  await tracker.run(rateToday, { mood: 4 });
  await tracker.run(rateToday, { mood: null });
  expect(tracker.state.wellnessEntries.size).toBe(0);
});

test.each([
  [{ weight: '19.9' }, 'from 20 to 400 kg'],
  [{ weight: '400.1' }, 'from 20 to 400 kg'],
  [{ sleepHours: '24.5' }, 'from 0 to 24 hours'],
  [{ mood: 6 }, 'from 1 to 5'],
  [{ mood: 3, date: '2027-02-01' }, 'in the future'],
  [{}, 'at least one field'],
])('refuses %j', async (fields, message) => {
  const tracker = await openTracker();
  await expect(tracker.run(saveCheckIn, { date, ...fields })).rejects.toThrow(message);
});
