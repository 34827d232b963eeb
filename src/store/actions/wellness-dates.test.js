import fc from 'fast-check';
import { checkInValues, valuesWithEdits, withChange } from '@/src/lib/wellness/edits';
import { entryOn } from '@/src/lib/wellness/entries';
import { openTracker, questionIn } from '@/test/tracker';
import { saveCheckIn } from './wellness';
import { deleteCheckIn, moveCheckIn, saveCheckInEdits } from './wellness-dates';

const DAYS = ['2027-01-04', '2027-01-05', '2027-01-06'];
const [MONDAY, TUESDAY, TODAY] = DAYS;
const NAUSEA = { tag: 'Nausea', severity: 2 };

/** The check-in form as a user works it. */
function openForm(tracker, firstDate) {
  let [date, edits] = [firstDate, []];
  const savedValues = () => checkInValues(tracker.state, date);
  const values = () => valuesWithEdits(savedValues(), edits);
  const enter = (name, value) => {
    edits = withChange(edits, savedValues(), { name, value, previous: values()[name] }, TODAY);
  };
  return {
    values,
    enter,
    weigh: (text) => enter('weight', { text, unit: 'kg' }),
    pick: (day) => (date = day),
    save: (answers) => tracker.run(saveCheckInEdits, { date, edits, weightUnit: 'kg', answers }),
  };
}

let tracker;
const weights = () => DAYS.map((date) => entryOn(tracker.state.wellnessEntries, date)?.weightKg);

beforeEach(async () => {
  tracker = await openTracker();
  await tracker.run(saveCheckIn, { date: MONDAY, weight: '81', mood: 3, symptoms: [NAUSEA] });
  await tracker.run(saveCheckIn, { date: TUESDAY, weight: '82' });
});

test.each([
  ['80.5', '80.5'],
  ['', null],
])('a weight corrected to %j stays with its day when another is picked', async (typed, kept) => {
  const form = openForm(tracker, MONDAY);
  form.weigh(typed);
  form.pick(TUESDAY);
  expect(form.values().weight.text).toBe('82');
  await form.save();
  expect(weights()).toEqual([kept, '82', undefined]);
});

test('what is added to an earlier check-in stays with it when another day is picked', async () => {
  const form = openForm(tracker, TUESDAY);
  form.enter('energy', 4);
  form.enter('symptoms', [NAUSEA]);
  form.pick(MONDAY);
  form.weigh('80');
  await form.save();
  expect(tracker.state.wellnessEntries.all()).toMatchObject([
    { date: MONDAY, weightKg: '80', energy: null },
    { date: TUESDAY, weightKg: '82', energy: 4, symptoms: [NAUSEA] },
  ]);
});

test('what is typed before the date is chosen comes along, also after today’s quick rating', async () => {
  await tracker.run(saveCheckIn, { date: TODAY, mood: 2 });
  const form = openForm(tracker, TODAY);
  form.enter('energy', 4);
  form.pick(TUESDAY);
  await form.save();
  expect(tracker.state.wellnessEntries.all().map(({ energy }) => energy)).toEqual([null, 4, null]);
});

test('a slip in a correction that is no longer shown is refused by its date', async () => {
  const form = openForm(tracker, MONDAY);
  form.weigh('8');
  form.pick(TUESDAY);
  await expect(form.save()).rejects.toThrow('4 Jan: Weight must be from 20 to 400 kg.');
});

test.each([
  [false, ['81', '82', '79']],
  [true, ['81', '79', undefined]],
])('a weight typed for today asks before it replaces another day’s', async (answer, expected) => {
  const form = openForm(tracker, TODAY);
  form.weigh('79');
  form.pick(TUESDAY);
  const { code, message, choices } = await questionIn(form.save());
  expect(message).toBe('It has 82 kg. This one has 79 kg.');
  expect(choices.map(({ label }) => label)).toEqual([
    'Save this one for 6 Jan',
    'Replace those of 5 Jan',
  ]);
  await form.save({ [code]: answer });
  expect(weights()).toEqual(expected);
});

test('no saved value changes unless it was edited on its own date, or asked about', () => {
  const step = fc.oneof(
    fc.record({ pick: fc.constantFrom(...DAYS) }),
    fc.record({ text: fc.constantFrom('', '70', '71') }),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const own = await openTracker();
      await own.run(saveCheckIn, { date: MONDAY, weight: '81', mood: 1 });
      await own.run(saveCheckIn, { date: TUESDAY, mood: 1 });
      const form = openForm(own, TUESDAY);
      let mondays = '81';
      for (const { pick, text } of steps) {
        const { date, weight } = form.values();
        if (pick) form.pick(pick);
        else form.weigh(text);
        if (!pick && date === MONDAY && weight.text === mondays) mondays = text;
      }
      form.enter('energy', 3);
      await questionIn(form.save());
      expect(['81', mondays || null]).toContain(
        entryOn(own.state.wellnessEntries, MONDAY).weightKg,
      );
    }),
  );
});

test('a check-in moves to a free date, and is deleted, each with Undo', async () => {
  const before = tracker.state.wellnessEntries.all();
  await tracker.run(moveCheckIn, { id: before[0].id, date: TODAY });
  expect(tracker.state.wellnessEntries.all()).toMatchObject([
    { date: TUESDAY },
    { date: TODAY, weightKg: '81', mood: 3, symptoms: [NAUSEA] },
  ]);
  await tracker.undo();
  await tracker.run(deleteCheckIn, before[1]);
  expect(weights()).toEqual(['81', undefined, undefined]);
  await tracker.undo();
  expect(tracker.state.wellnessEntries.all()).toEqual(before);
});

test.each([
  [false, '82'],
  [true, '81'],
])('a check-in moved onto another asks which values stay', async (answer, weightKg) => {
  const input = { id: entryOn(tracker.state.wellnessEntries, MONDAY).id, date: TUESDAY };
  const { code } = await questionIn(tracker.run(moveCheckIn, input));
  await tracker.run(moveCheckIn, { ...input, answers: { [code]: answer } });
  expect(tracker.state.wellnessEntries.all()).toMatchObject([
    { date: TUESDAY, weightKg, mood: 3, symptoms: [NAUSEA] },
  ]);
});
