import { Refusal } from '@/src/lib/refusal';
import { contentsOf, openTracker, START } from '@/test/tracker';
import { restoreBackup } from '../actions/all-data';
import { updateSettings } from '../actions/settings';
import { readBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import backupFile from '../released/backup-v1.json';
import { isSameValue } from '../row-changes';
import { SETTINGS, TABLE_NAMES, TABLES } from '../schema';

// Every kind takes one of these. The amounts are ones that no JSON number holds.
const VALUES = ['4/3', '121/3', '2027-01-09', '09:35', 2, START, true, false];

function fits(kind, value) {
  try {
    kind.check(value);
    return true;
  } catch {
    return false;
  }
}

/** Values of a kind. A list or a record is filled in whole, so that nested fields are tried too. */
function samplesOf(kind, state) {
  if (kind.target) return state[kind.target].all().map(({ id }) => id);
  if (kind.item) return samplesOf(kind.item, state).map((item) => [item]);
  if (!kind.fields) return (kind.choices ?? VALUES).filter((value) => fits(kind, value));
  const filled = Object.entries(kind.fields).map(([key, field]) => [
    key,
    samplesOf(field, state)[0],
  ]);
  return [Object.fromEntries(filled)];
}

async function restored(text) {
  const tracker = await openTracker();
  await tracker.run(restoreBackup, readBackup(text));
  return tracker;
}

const filledTracker = () => restored(JSON.stringify(backupFile));

async function expectToSurvive(tracker) {
  const copy = await restored(writeBackup(tracker.state, START));
  expect(contentsOf((await tracker.reopen()).state)).toEqual(contentsOf(tracker.state));
  expect(contentsOf(copy.state)).toEqual(contentsOf(tracker.state));
}

const setFields = (name, record, fields) => (state) => ({
  [name]: state[name].update(record, fields),
});

const isSaved = (save) =>
  save.then(
    () => true,
    (error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );

const gapsFilled = (record, fields, state) =>
  Object.fromEntries(
    Object.keys(fields)
      .filter((key) => record[key] === null && key !== 'part')
      .map((key) => [key, samplesOf(fields[key], state)[0]]),
  );

/** Gives the field a value other than its default, on the first record whose rules allow it. */
async function saveSample(tracker, name, key) {
  const { fields, columns } = TABLES[name];
  for (const value of samplesOf(fields[key], tracker.state)) {
    if (isSameValue(value, columns[key])) continue;
    for (const record of tracker.state[name].all()) {
      // Some fields are allowed only together with others, so the gaps may have to be filled too.
      for (const others of [{}, gapsFilled(record, fields, tracker.state)]) {
        const change = setFields(name, record, { ...others, [key]: value });
        if (await isSaved(tracker.run(change))) return true;
      }
    }
  }
  return false;
}

describe.each(TABLE_NAMES)('in %s', (name) => {
  test.each(Object.keys(TABLES[name].fields).filter((key) => key !== 'id'))(
    '%s survives the store and a backup',
    async (key) => {
      const tracker = await filledTracker();
      expect(await saveSample(tracker, name, key)).toBe(true);
      await expectToSurvive(tracker);
    },
  );
});

test.each(Object.keys(SETTINGS.fields))(
  'the setting %s survives the store and a backup',
  async (key) => {
    const tracker = await filledTracker();
    const samples = samplesOf(SETTINGS.fields[key], tracker.state);
    const value = samples.find((each) => !isSameValue(each, SETTINGS.columns[key]));
    await tracker.run(updateSettings, { [key]: value });
    expect((await tracker.reopen()).state.settings[key]).toEqual(value);
    await expectToSurvive(tracker);
  },
);

test('after a restore, the last export is the one that was restored', async () => {
  const { settings } = (await filledTracker()).state;
  expect(settings.lastExportedAt).toBe(Date.parse(backupFile.exportedAt));
});

test('a vial whose amounts are at their longest survives unchanged', async () => {
  const tracker = await filledTracker();
  const long = '1234567890123456789/987654321098765431';
  const vial = tracker.state.vials.latest('state', 'in_use');
  await tracker.run(setFields('vials', vial, { concentration: long, balance: long }));
  await expectToSurvive(tracker);
});

test('a field that is not declared is an error, and is never dropped unnoticed', async () => {
  const { vials } = (await filledTracker()).state;
  expect(() => vials.update(vials.all()[0], { shelf: 'Top' })).toThrow('“shelf” is not declared');
});

describe('a change that a restore would refuse is not saved', () => {
  const onFirst = (name, fields) => (state) => setFields(name, state[name].all()[0], fields)(state);
  const drawnOn = (state) => state.vials.get(state.doseLogs.all()[0].vialId);
  const otherPeptideId = (state) =>
    state.peptides.all().find(({ id }) => id !== drawnOn(state).peptideId).id;

  test.each([
    ['doseLogs › amount is not a number above 0', onFirst('doseLogs', { amount: '0' })],
    ['vials › price is not a number', onFirst('vials', { price: 40 })],
    [
      'symptoms › 1 has an undeclared since',
      onFirst('wellnessEntries', { symptoms: [{ since: 1 }] }),
    ],
    ['the same date twice', onFirst('wellnessEntries', { date: '2027-01-06' })],
    ['has a vialId that is gone', onFirst('doseLogs', { vialId: 'nothing' })],
    [
      'doseLogs has a vialId that is gone',
      (state) => ({ vials: state.vials.remove(drawnOn(state)) }),
    ],
    [
      'drawn from a vial of another peptide',
      (state) => setFields('vials', drawnOn(state), { peptideId: otherPeptideId(state) })(state),
    ],
    ['settings has an undeclared theme', (state) => updateSettings(state, { theme: 'dark' })],
  ])('%s', async (cause, action) => {
    const tracker = await filledTracker();
    const before = tracker.storage.onDisk();
    await expect(tracker.run(action)).rejects.toThrow(cause);
    expect(tracker.storage.values).toEqual(before);
  });
});
