import { DAY } from '@/src/lib/time/days';
import { EVERY_ACTION, furnish } from '@/test/every-action';
import { iosStorage, memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker, START } from '@/test/tracker';
import { restoreBackup } from './actions/all-data';
import { deleteDose } from './actions/doses';
import { readBackup } from './backup/read';
import { writeBackup } from './backup/write';
import { FailedSave } from './errors';
import { RESERVE_KEY, ROOT_KEY } from './disk/keys';
import { pageKeysOf } from './disk/root';

// Ids must repeat from run to run, so that two runs of one action can be compared.
const mockIds = { next: 0 };
jest.mock('./ids', () => ({ newId: () => `id${mockIds.next++}` }));

let origin, furniture, firstId;

beforeAll(async () => {
  origin = await openTracker();
  furniture = await furnish(origin);
  firstId = mockIds.next;
});

const fromThenOn = (write, failing) => write >= failing;
const onlyThat = (write, failing) => write === failing;

describe.each([
  ['the app dies at', memoryStorage, fromThenOn],
  ['storage refuses only', memoryStorage, onlyThat],
  ['an iPhone’s disk is full from', iosStorage, fromThenOn],
  ['an iPhone’s disk refuses only', iosStorage, onlyThat],
])('when %s any one write', (_, storageOf, fails) => {
  test.each(Object.keys(EVERY_ACTION))('“%s” is all there or not at all', async (name) => {
    async function attempt(failing) {
      mockIds.next = firstId;
      let writes = 0;
      const beforeWrite = () => {
        if (fails(writes++, failing)) throw new Error('No space left on device');
      };
      const storage = storageOf({ values: origin.storage.onDisk(), beforeWrite });
      const tracker = await openTracker({ storage });
      const error = await EVERY_ACTION[name](tracker, furniture).then(
        () => null,
        (failure) => failure,
      );
      await tracker.store.refresh();
      const reopened = await openTracker({ storage: memoryStorage({ values: storage.onDisk() }) });
      return { writes, error, shown: contentsOf(tracker.state), kept: contentsOf(reopened.state) };
    }

    const whole = await attempt(Infinity);
    expect(whole.error).toBeNull();
    expect(whole.kept).not.toEqual(contentsOf(origin.state));
    for (let failing = 0; failing < whole.writes; failing++) {
      const { error, shown, kept } = await attempt(failing);
      expect(kept).toEqual(error ? contentsOf(origin.state) : whole.kept);
      expect(shown).toEqual(kept);
      expect(error === null || error instanceof FailedSave).toBe(true);
    }
  });
});

test('a root that an iPhone could not write is not taken for saved, though it reads back', async () => {
  let isFull = false;
  const beforeWrite = (key) => {
    if (isFull && key === ROOT_KEY) throw new Error('No space left on device');
  };
  const storage = iosStorage({ beforeWrite });
  const tracker = await openTracker({ storage });
  const vialId = await tracker.vial('5 mg');
  isFull = true;
  await expect(tracker.log('1 mg', { vialId })).rejects.toThrow('Free some space on it');
  isFull = false;
  await tracker.log('2 mg', { vialId });
  const restarted = await openTracker({ storage: iosStorage({ values: storage.onDisk() }) });
  expect(restarted.stock(vialId)).toBe('3 mg in_use');
});

describe('with a browser’s storage full to the last character', () => {
  async function fullTracker({ note = '', doses = 10 } = {}) {
    const user = await openTracker();
    const vialId = await user.vial('50 mg', { opening: { reconstitutedAt: '2026-09-01' } });
    const logs = [];
    for (let ago = 40; ago < 40 + doses; ago++) {
      logs.push((await user.log('1 mg', { vialId, note, takenAt: START - ago * DAY })).log);
    }
    const values = user.storage.onDisk();
    const quota = [...values].flat().join('').length;
    return {
      vialId,
      logs,
      tracker: await openTracker({ storage: memoryStorage({ values, quota }) }),
    };
  }

  test('a dose is refused with a way out, and nothing is lost or left behind', async () => {
    const { tracker, vialId } = await fullTracker();
    const before = tracker.storage.onDisk();
    await expect(tracker.log('1 mg', { vialId })).rejects.toThrow('delete some old doses');
    expect(tracker.storage.values).toEqual(before);
  });

  test('old doses can be deleted, and a new one then fits', async () => {
    const { tracker, vialId, logs } = await fullTracker();
    for (const log of logs.slice(0, 6)) await tracker.run(deleteDose, log);
    await tracker.log('1 mg', { vialId });
    expect((await tracker.reopen()).stock(vialId)).toBe('45 mg in_use');
    expect(tracker.storage.values.has(RESERVE_KEY)).toBe(true);
  });

  test('a restore that does not fit beside the old data works after Delete all', async () => {
    const { tracker } = await fullTracker({ note: 'n'.repeat(2000), doses: 50 });
    const backup = readBackup(writeBackup(tracker.state, START));
    const restore = () => tracker.run(restoreBackup, backup);
    await expect(restore()).rejects.toThrow('delete all local data, then restore');
    await EVERY_ACTION['delete everything'](tracker);
    await restore();
    expect((await tracker.reopen()).state.doseLogs.size).toBe(50);
  });
});

test('a month too big for one value is split between whole characters', async () => {
  const tracker = await openTracker();
  const peptideId = await tracker.peptide();
  const note = `"\\\n${'💉'.repeat(990)}`;
  for (let dose = 0; dose < 90; dose++) await tracker.log('1 mg', { peptideId, note });
  expect(contentsOf((await tracker.reopen()).state)).toEqual(contentsOf(tracker.state));
});

test('after a restart, records are found by a value that their page leaves out as the default', async () => {
  const activeIn = ({ state }) => state.protocols.where('status', 'active');
  expect(activeIn(origin)).toHaveLength(3);
  expect(activeIn(await origin.reopen())).toEqual(activeIn(origin));
});

test('pages left by an interrupted commit are swept up', async () => {
  const tracker = await openTracker();
  await furnish(tracker);
  tracker.storage.values.set('tracker/doseLogs/2020-01/0@2', '[]');
  await (await tracker.reopen()).store.refresh();
  const root = JSON.parse(tracker.storage.values.get(ROOT_KEY));
  expect([...tracker.storage.values.keys()].sort()).toEqual(
    [...pageKeysOf(root), ROOT_KEY, RESERVE_KEY].sort(),
  );
});

test('two copies of the app keep each other’s writes', async () => {
  const first = await openTracker();
  const vialId = await first.vial('10 mg');
  const second = await first.reopen();
  await first.log('1 mg', { vialId });
  await second.log('2 mg', { vialId });
  await first.store.refresh();
  expect(first.stock(vialId)).toBe('7 mg in_use');
});

test('a tab that was held up between reading and writing reads again', async () => {
  const first = await openTracker();
  const vialId = await first.vial('10 mg');
  const meanwhile = [() => first.log('1 mg', { vialId })];
  async function claimRevision(revision, write) {
    await meanwhile.pop()?.();
    return write();
  }
  const second = await openTracker({ storage: first.storage, claimRevision });
  await second.log('2 mg', { vialId });
  expect((await first.reopen()).stock(vialId)).toBe('7 mg in_use');
});

test('deleting everything also removes what an interrupted commit left', async () => {
  const tracker = await openTracker();
  await furnish(tracker);
  const { values } = tracker.storage;
  values.set(`tracker/doseLogs/2020-01/0@${JSON.parse(values.get(ROOT_KEY)).revision + 1}`, '[]');
  await EVERY_ACTION['delete everything'](tracker);
  expect([...values.keys()]).toEqual([ROOT_KEY]);
});
