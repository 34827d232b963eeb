import { DAY } from '@/src/lib/time/days';
import { claimRevision } from '@/src/services/other-tabs';
import { memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker, START } from '@/test/tracker';
import { ROOT_KEY } from '../disk/keys';
import { decodeRoot, isUpgraded } from '../disk/root';
import { utcMonthOf } from '../records/common';
import { createStore } from '../store';
import inUseStore from './store-v1-in-use.json';

/** The released store with years of earlier doses, laid out as version 1 did. */
function releasedHistory(days, noteLength) {
  const values = new Map(Object.entries(inUseStore));
  const root = JSON.parse(values.get(ROOT_KEY));
  const [, , peptideId] = JSON.parse(values.get([...values.keys()].find(isOfDoses)))[0];
  const months = new Map();
  for (let count = days * 3; count > 0; count--) {
    const takenAt = Date.parse('2026-01-01') - (count * DAY) / 3;
    const row = [`dose${count}`, takenAt, peptideId, '250', 'mcg', 'arm-L', null, null, null, null];
    const month = utcMonthOf(takenAt);
    months.set(month, [...(months.get(month) ?? []), [...row, 'n'.repeat(noteLength)]]);
  }
  for (const [month, rows] of months) {
    const text = JSON.stringify(rows);
    values.set(`tracker/doseLogs/${month}/0@1`, text);
    root.tables.doseLogs[month] = [1, 1, text.length, rows.length];
  }
  return values.set(ROOT_KEY, JSON.stringify(root));
}

const isOfDoses = (key) => key.includes('doseLogs');
const sizeOf = (values) => [...values].flat().join('').length;
const rootIn = (values) => JSON.parse(values.get(ROOT_KEY));

async function openSettled(options) {
  const tracker = await openTracker({ storage: memoryStorage(options) });
  await tracker.store.refresh();
  return tracker;
}

const contentsIn = async (values) =>
  contentsOf((await openSettled({ values: new Map(values), quota: Infinity })).state);

test('ten years that nearly fill a browser’s storage upgrade whole, and then save', async () => {
  const values = releasedHistory(3653, 380);
  expect(sizeOf(values)).toBeGreaterThan(5_000_000);
  const expected = await contentsIn(values);

  const tracker = await openSettled({ values });
  expect(isUpgraded(rootIn(values))).toBe(true);
  expect(tracker.store.hasSetAside()).toBe(false);
  expect(JSON.stringify(contentsOf(tracker.state))).toBe(JSON.stringify(expected));
  await tracker.log('1 mg', { peptideId: expected.peptides[0].id });
  expect((await tracker.reopen()).state.doseLogs.size).toBe(expected.doseLogs.length + 1);
});

test('so do ten years that have also lost their root', async () => {
  const values = releasedHistory(3653, 380);
  const { doseLogs } = await contentsIn(values);
  values.delete(ROOT_KEY);
  await createStore({ storage: memoryStorage({ values }), claimRevision }).repair();
  const tracker = await openSettled({ values });
  expect(JSON.stringify(tracker.state.doseLogs.all())).toBe(JSON.stringify(doseLogs));
  await tracker.log('1 mg', { peptideId: doseLogs[0].peptideId });
  expect((await tracker.reopen()).state.doseLogs.size).toBe(doseLogs.length + 1);
});

describe('with room for only a few pages', () => {
  const released = releasedHistory(60, 200);
  const quota = sizeOf(released) + 45_000;

  test('the upgrade can die at any write, and the next start finishes it', async () => {
    const expected = await contentsIn(released);
    for (let failing = 0, isDone = false; !isDone; failing++) {
      const values = new Map(released);
      let writes = 0;
      const beforeWrite = () => {
        if (writes++ >= failing) throw new Error('Disk error');
      };
      await openSettled({ values, quota, beforeWrite });
      isDone = writes <= failing;

      const next = await openSettled({ values, quota });
      expect([failing, isUpgraded(rootIn(values))]).toEqual([failing, true]);
      expect(JSON.stringify(contentsOf(next.state))).toBe(JSON.stringify(expected));
    }
  });

  test.each([
    ['lost', null],
    ['garbled', 'noise'],
    ['whole', releasedHistory(120, 200).get(ROOT_KEY)],
  ])('a store whose root is %s carries on, whichever write its repair dies at', async (_, root) => {
    const damaged = releasedHistory(120, 200).set(ROOT_KEY, root);
    if (!root) damaged.delete(ROOT_KEY);
    damaged.set('tracker/doseLogs/2025-11/0@1', 'more noise');
    const repair = (options) =>
      createStore({ storage: memoryStorage(options), claimRevision, clock: () => START }).repair();
    const roomy = new Map(damaged);
    await repair({ values: roomy });
    const expected = await contentsIn(roomy);
    expect(expected.doseLogs.length).toBeGreaterThan(100);

    const tight = sizeOf(damaged) + 45_000;
    for (let failing = 0, isDone = false; !isDone; failing++) {
      const values = new Map(damaged);
      let writes = 0;
      const beforeWrite = () => {
        if (writes++ >= failing) throw new Error('Disk error');
      };
      await repair({ values, quota: tight, beforeWrite }).catch(() => null);
      isDone = writes <= failing;
      if (!isUpgraded(decodeRoot(values.get(ROOT_KEY) ?? null) ?? {})) {
        expect(isDone).toBe(false);
        await repair({ values, quota: tight });
      }
      expect(JSON.stringify(await contentsIn(values))).toBe(JSON.stringify(expected));
      expect([...values.values()]).toEqual(
        expect.arrayContaining([root === 'noise' ? root : 'more noise', 'more noise']),
      );
    }
  });

  test('a damaged page costs only its own doses, and its bytes are kept', async () => {
    const values = new Map(released).set('tracker/doseLogs/2025-11/0@1', 'noise');
    const storage = memoryStorage({ values, quota });
    await createStore({ storage, claimRevision, clock: () => START }).repair();
    const { doseLogs } = await contentsIn(released);
    expect((await openSettled({ values, quota })).state.doseLogs.all()).toEqual(
      doseLogs.filter(({ takenAt }) => utcMonthOf(takenAt) !== '2025-11'),
    );
    expect([...values.values()]).toContain('noise');
  });
});
