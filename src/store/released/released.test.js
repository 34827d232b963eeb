import { toNumber } from '@/src/lib/numbers/exact';
import { doseFor } from '@/src/lib/schedule/protocols';
import { memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker } from '@/test/tracker';
import { restoreBackup } from '../actions/all-data';
import { deleteDose } from '../actions/doses';
import { upkeep } from '../actions/upkeep';
import { readBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import { ROOT_KEY } from '../disk/keys';
import inUseBackup from './backup-v1-in-use.json';
import everyColumnBackup from './backup-v1.json';
import inUseStore from './store-v1-in-use.json';
import everyColumnStore from './store-v1.json';

/*
 * Version 1.0 of the app wrote these files, and they never change. One pair has every column in
 * use. The other is 24 days of use, with a vial topped up until its fractions ran to 2,600 digits.
 */
const EVERY_COLUMN = { stored: everyColumnStore, file: everyColumnBackup };
const IN_USE = { stored: inUseStore, file: inUseBackup };

const timeOf = ({ file }) => Date.parse(file.exportedAt);

const openStored = (release, options) =>
  openTracker({
    storage: memoryStorage({ values: new Map(Object.entries(release.stored)), ...options }),
    now: timeOf(release),
  });

const restoring = (source) => async (release) => {
  const tracker = await openTracker({ now: timeOf(release) });
  await tracker.run(restoreBackup, readBackup(JSON.stringify(release[source])));
  return tracker.reopen();
};

const WAYS_IN = [
  ['device store', openStored],
  ['backup file', restoring('file')],
  ['rescue file', restoring('stored')],
];

/** A released record less what the app no longer keeps, and less the amounts that it shortens. */
function stillKept(value) {
  if (Array.isArray(value)) return value.map(stillKept);
  if (!value || typeof value !== 'object') return value;
  const { plannedThrough, resumedAt, exact = {}, ...fields } = value;
  const isLong = (key) => exact[key]?.length > 40;
  return Object.fromEntries(
    Object.entries({ ...fields, ...(value.exact && !Object.keys(exact).some(isLong) && { exact }) })
      .filter(([key]) => !isLong(key))
      .map(([key, inner]) => [key, stillKept(inner)]),
  );
}

describe.each(WAYS_IN)('the %s of version 1', (_, open) => {
  test.each([EVERY_COLUMN, IN_USE])('keeps every field of every record (%#)', async (release) => {
    const { state } = await open(release);
    expect(JSON.parse(writeBackup(state, timeOf(release)))).toMatchObject(stillKept(release.file));
  });

  test('keeps what is left in each vial, and carries on from it', async () => {
    const tracker = await open(EVERY_COLUMN);
    const stocks = () => tracker.state.vials.all().map(({ id }) => tracker.stock(id));
    expect(stocks().sort()).toEqual([
      '0 IU empty',
      '10 mg on_hand',
      '2 mg discarded',
      '66.5 mg in_use',
      '8813/1020 mg in_use',
    ]);
    await tracker.run(deleteDose, tracker.state.doseLogs.latest('amount', '40'));
    await tracker.run(deleteDose, tracker.state.doseLogs.latest('siteId', 'flank-L'));
    expect(stocks()).toEqual(expect.arrayContaining(['29 IU in_use', '9 mg in_use']));
  });

  test('keeps 15 digits of a long fraction, and the vial can still be drawn from', async () => {
    const tracker = await open(IN_USE);
    const vial = tracker.state.vials.all().find(({ topUps }) => topUps.length === 9);
    expect(vial).toMatchObject({ balance: '5.7548898496799', concentration: '1.21582318023601' });
    const { log } = await tracker.log('250 mcg', { vialId: vial.id });
    expect(toNumber(log.volumeMl)).toBeCloseTo(0.25 / 1.215823180236, 10);
  });

  test('carries its protocols on as they stood, and misses nothing new', async () => {
    const tracker = await open(IN_USE);
    await tracker.run(upkeep);
    const { state } = tracker;
    const outline = (reminders) => reminders.map((r) => `${r.date} ${r.time} ${r.status}`).sort();
    expect(outline(state.reminders.all())).toEqual(outline(inUseBackup.reminders));
    expect(state.protocols.all().map(({ name, status }) => `${name}: ${status}`)).toEqual([
      'Daily: active',
      'Weekly: active',
      'Paused: paused',
      'Ran out: ended',
      'Ended: ended',
    ]);
    const next = state.reminders.latest('date', '2027-01-07');
    expect(doseFor(state, next)).toMatchObject({ amount: '400', unit: 'mcg' });
  });
});

test.each([EVERY_COLUMN, IN_USE])('a store and its backup give one state (%#)', async (release) => {
  const [fromStore, fromFile] = [await openStored(release), await restoring('file')(release)];
  expect(contentsOf(fromFile.state)).toEqual(contentsOf(fromStore.state));
});

test('the upgrade can die at any write, and the next start finishes it', async () => {
  const expected = contentsOf((await openStored(IN_USE)).state);
  const versionIn = (values) => JSON.parse(values.get(ROOT_KEY)).version;
  for (let failing = 0, isDone = false; !isDone; failing++) {
    let writes = 0;
    const beforeWrite = () => {
      if (writes++ >= failing) throw new Error('Disk error');
    };
    const dying = await openStored(IN_USE, { beforeWrite });
    await dying.store.refresh();
    isDone = writes <= failing;
    expect(contentsOf(dying.state)).toEqual(expected);

    const values = dying.storage.onDisk();
    const next = await openTracker({ storage: memoryStorage({ values }) });
    await next.store.refresh();
    expect(versionIn(values)).toBe(2);
    expect([...values.keys()].filter((key) => key in inUseStore)).toEqual([ROOT_KEY]);
    expect(contentsOf((await next.reopen()).state)).toEqual(expected);
  }
});
