import { EVERY_ACTION, furnish } from '@/test/every-action';
import { memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker } from '@/test/tracker';
import { FailedSave } from './errors';
import { pageKeysOf, ROOT_KEY } from './snapshot';

// Ids must repeat from run to run, so that two runs of one action can be compared.
const mockIds = { next: 0 };
jest.mock('./ids', () => ({ newId: () => `id${mockIds.next++}` }));

describe.each([
  ['the app dies at', (write, failing) => write >= failing],
  ['storage refuses only', (write, failing) => write === failing],
])('when %s any one write', (_, fails) => {
  test.each(Object.keys(EVERY_ACTION))('“%s” is all there or not at all', async (name) => {
    const origin = await openTracker();
    const furniture = await furnish(origin);
    const firstId = mockIds.next;

    async function attempt(failing) {
      mockIds.next = firstId;
      let writes = 0;
      const values = new Map(origin.storage.values);
      const beforeWrite = () => {
        if (fails(writes++, failing)) throw new Error('Disk error');
      };
      const tracker = await openTracker({ storage: memoryStorage({ values, beforeWrite }) });
      const error = await EVERY_ACTION[name](tracker, furniture).then(
        () => null,
        (failure) => failure,
      );
      const reopened = await openTracker({ storage: memoryStorage({ values }) });
      return { writes, error, shown: contentsOf(tracker.state), kept: contentsOf(reopened.state) };
    }

    const whole = await attempt(Infinity);
    expect(whole.kept).not.toEqual(contentsOf(origin.state));
    for (let failing = 0; failing < whole.writes; failing++) {
      const { error, shown, kept } = await attempt(failing);
      expect(kept).toEqual(error ? contentsOf(origin.state) : whole.kept);
      expect(shown).toEqual(kept);
      expect(error === null || error instanceof FailedSave).toBe(true);
    }
  });
});

test('a full store says so, loses nothing and leaves nothing behind', async () => {
  const tracker = await openTracker({ storage: memoryStorage({ quota: 3000 }) });
  const vialId = await tracker.vial('5 mg');
  const before = new Map(tracker.storage.values);
  await expect(
    tracker.log('1 mg', { vialId, note: 'x'.repeat(2000) + '.'.repeat(600) }),
  ).rejects.toThrow('storage for this app is full');
  expect(tracker.storage.values).toEqual(before);
  await tracker.log('1 mg', { vialId });
  expect((await tracker.reopen()).stock(vialId)).toBe('4 mg in_use');
});

test('a month too big for one value is split between whole characters', async () => {
  const tracker = await openTracker();
  const peptideId = await tracker.peptide();
  const note = `"\\\n${'💉'.repeat(990)}`;
  for (let dose = 0; dose < 90; dose++) await tracker.log('1 mg', { peptideId, note });
  expect(contentsOf((await tracker.reopen()).state)).toEqual(contentsOf(tracker.state));
});

test('pages left by an interrupted commit are swept up', async () => {
  const tracker = await openTracker();
  await furnish(tracker);
  tracker.storage.values.set('tracker/doseLogs/2020-01/0@2', '[]');
  await (await tracker.reopen()).store.refresh();
  const root = JSON.parse(tracker.storage.values.get(ROOT_KEY));
  expect([...tracker.storage.values.keys()].sort()).toEqual([...pageKeysOf(root), ROOT_KEY].sort());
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

const editRoot = (values, text, replacement) =>
  values.set(ROOT_KEY, values.get(ROOT_KEY).replace(text, replacement));

const logsKey = (values) => [...values.keys()].findLast((key) => key.includes('doseLogs'));

test.each([
  ['a root cut short', (v) => v.set(ROOT_KEY, v.get(ROOT_KEY).slice(0, 40)), 'damaged'],
  ['a lost root', (v) => v.delete(ROOT_KEY), 'damaged'],
  ['a lost page', (v) => v.delete(logsKey(v)), 'damaged'],
  ['a page cut short', (v) => v.set(logsKey(v), '[["'), 'damaged'],
  ['a later format', (v) => v.set(ROOT_KEY, '{"version":99}'), 'newer version'],
  ['an unknown table', (v) => editRoot(v, '"vials"', '"pens":{},"vials"'), 'newer version'],
])('%s is reported, and can be exported untouched', async (_, damage, cause) => {
  const tracker = await openTracker();
  await furnish(tracker);
  damage(tracker.storage.values);
  const damaged = Object.fromEntries(tracker.storage.values);
  await expect(tracker.reopen()).rejects.toThrow(cause);
  expect(await tracker.store.dump()).toEqual(damaged);
});

test.each([
  ['a garbled page', (text) => text.replace('[', '?'), 'damaged'],
  [
    'a page with unknown columns',
    (text) => `[[${Array(30).fill(0)}]]`.padEnd(text.length),
    'newer',
  ],
])('%s is never written over', async (_, damage, cause) => {
  const tracker = await openTracker();
  const { vialId } = await furnish(tracker);
  const { values } = tracker.storage;
  values.set(logsKey(values), damage(values.get(logsKey(values))));
  const damaged = new Map(values);
  await expect((await tracker.reopen()).log('1 mg', { vialId })).rejects.toThrow(cause);
  expect(values).toEqual(damaged);
});
