import { isPending } from '@/src/lib/schedule/pending';
import { DAY } from '@/src/lib/time/days';
import { EVERY_ACTION, furnish } from '@/test/every-action';
import { memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker, START } from '@/test/tracker';
import { claimRevision } from '@/src/services/other-tabs';
import { restoreBackup } from '../actions/all-data';
import { updateSettings } from '../actions/settings';
import { upkeep } from '../actions/upkeep';
import { describeBackup } from '../backup/describe';
import { readBackup } from '../backup/read';
import { writeBackup } from '../backup/write';
import { seal } from '../disk/checksum';
import { parseKey, RESERVE_KEY, ROOT_KEY } from '../disk/keys';
import { encodeRoot } from '../disk/root';
import { DamagedData, FailedSave, NewerData } from '../errors';
import releasedValues from '../released/store-v1.json';
import { REFERENCES, TABLE_NAMES } from '../schema';
import { createStore } from '../store';
import { writeLoss } from './describe';

let origin;

beforeAll(async () => {
  origin = await openTracker();
  await origin.run(updateSettings, { disclaimerAcceptedAt: START, weightUnit: 'lb' });
  const furniture = await furnish(origin);
  for (const name of ['check in', 'rate the day', 'discard a vial']) {
    await EVERY_ACTION[name](origin, furniture);
  }
});

const storeOn = (values, options) =>
  createStore({
    storage: memoryStorage({ values, ...options }),
    claimRevision,
    clock: () => START,
  });

async function start(values) {
  const store = storeOn(values);
  await store.open();
  await store.verify();
  return store.getState();
}

const keyWith = (values, part) => [...values.keys()].find((key) => key.includes(part));

function damaged(part, damage) {
  const values = origin.storage.onDisk();
  const key = keyWith(values, part);
  if (damage) values.set(key, damage(values.get(key)));
  else values.delete(key);
  return values;
}

const nextDigit = (digit) => (Number(digit) + 1) % 10;

const DAMAGE = {
  removed: null,
  'cut short': (text) => text.slice(0, 30),
  'overwritten with noise': (text) => '?'.repeat(text.length),
  'changed in its first digit': (text) => text.replace(/\d/, nextDigit),
  'changed in its last digit': (text) => text.replace(/\d(?=\D*$)/, nextDigit),
};

/** What a state holds without the page that has this key, and with no link into that page. */
function contentsWithout(state, key) {
  const contents = contentsOf(state);
  const { table, name } = parseKey(key) ?? {};
  // The peptides have a second copy, and recent reminders follow from the protocols and doses.
  if (!TABLE_NAMES.includes(table) || ['peptides', 'reminders'].includes(table)) return contents;
  const lost = new Set(state[table].page(name).map(({ id }) => id));
  contents[table] = contents[table].filter(({ id }) => !lost.has(id));
  for (const [from, column] of REFERENCES.filter(([, , target]) => target === table)) {
    contents[from] = contents[from].map((r) =>
      lost.has(r[column]) ? { ...r, [column]: null } : r,
    );
  }
  return contents;
}

// A reminder that is planned again has a new id.
const comparable = ({ reminders, ...contents }) => ({
  ...contents,
  reminders: reminders.map(({ id, ...reminder }) => JSON.stringify(reminder)).sort(),
});

test.each(Object.keys(DAMAGE))(
  'any one stored value %s costs only its own records',
  async (how) => {
    const keys = [...origin.storage.values.keys()].filter((key) => key !== RESERVE_KEY);
    expect(new Set(keys.map((key) => parseKey(key)?.table)).size).toBe(TABLE_NAMES.length + 2);
    for (const key of keys) {
      const values = damaged(key, DAMAGE[how]);
      const asFound = new Map(values);
      await expect(start(values)).rejects.toThrow(DamagedData);

      const store = storeOn(values);
      const rescueFile = JSON.stringify(await store.dump());
      expect(values).toEqual(asFound);
      await store.repair();

      const expected = comparable(contentsWithout(origin.state, key));
      const state = await start(values);
      expect(comparable(contentsOf(state))).toEqual(expected);
      if (asFound.has(key)) expect([...values.values()]).toContain(asFound.get(key));
      for (const file of [rescueFile, writeBackup(state, START)]) {
        const fresh = await openTracker();
        await fresh.run(restoreBackup, readBackup(file));
        expect(comparable(contentsOf(fresh.state))).toEqual(expected);
      }
    }
  },
);

test.each([
  ['doseLogs/2026-10', ['1 dose from October 2026']],
  ['vials/open', ['2 vials, sealed or in use']],
  ['vials/2027', ['2 vials, empty or discarded, from 2027']],
  ['wellnessEntries/2026', ['1 check-in from 2026']],
  ['peptides', []],
  ['root', []],
])('the loss of %s is told as %j', async (part, told) => {
  expect((await storeOn(damaged(part)).findLosses()).map(writeLoss)).toEqual(told);
});

test('a rescue file says what it lacks before it is restored', () => {
  const file = JSON.stringify(Object.fromEntries(damaged('doseLogs/2026-10')));
  expect(describeBackup(readBackup(file))).toContain('left out: 1 dose from October 2026.');
});

test('a changed digit in a dose is neither exported nor written over', async () => {
  const values = damaged('doseLogs/2027-01', (text) => text.replace('"1"', '"7"'));
  const asFound = new Map(values);
  const tracker = await openTracker({ storage: memoryStorage({ values }) });
  expect(() => writeBackup(tracker.state, START)).toThrow(DamagedData);
  const peptideId = tracker.state.peptides.all()[0].id;
  await expect(tracker.log('1 mg', { peptideId })).rejects.toThrow(DamagedData);
  expect(values).toEqual(asFound);
});

test('with both copies of the peptides gone, their records stay under a stand-in', async () => {
  const values = damaged('peptides');
  values.delete(keyWith(values, 'spare'));
  await storeOn(values).repair();
  const { peptides, ...rest } = contentsOf(await start(values));
  expect(peptides.map(({ name }) => name)).toEqual([1, 2, 3].map((n) => `Unknown peptide ${n}`));
  expect(contentsOf(origin.state)).toMatchObject(rest);
});

test('a rebuilt root takes the newest whole revision of each page', async () => {
  const tracker = await openTracker({
    storage: memoryStorage({ values: origin.storage.onDisk() }),
  });
  const stale = tracker.storage.onDisk();
  await tracker.log('1 mg', {
    peptideId: tracker.state.peptides.all()[0].id,
    takenAt: START - DAY,
  });
  const values = new Map([...stale, ...tracker.storage.values, ['tracker/vials/open/0@99', '[']]);
  values.delete(ROOT_KEY);
  await storeOn(values).repair();
  expect(contentsOf(await start(values))).toEqual(contentsOf(tracker.state));
});

test('what is set aside outlasts later saves and a restore, and goes with Delete all', async () => {
  const values = damaged('doseLogs/2026-10', () => 'noise');
  await storeOn(values).repair();
  const tracker = await openTracker({ storage: memoryStorage({ values }) });
  await EVERY_ACTION['restore a backup'](tracker);
  expect(tracker.store.hasSetAside()).toBe(true);
  expect(Object.values(await tracker.store.dump())).toContain('noise');
  await EVERY_ACTION['delete everything'](tracker);
  expect([...values.keys()]).toEqual([ROOT_KEY]);
});

test('when nothing at all can be read, Continue still keeps every value', async () => {
  const keys = [...origin.storage.values.keys()].filter((key) => key !== RESERVE_KEY);
  const values = new Map(keys.map((key) => [key, `noise in ${key}`]));
  const asFound = [...values.values()];
  await storeOn(values).repair();
  expect((await start(values)).doseLogs.size).toBe(0);
  expect([...values.values()]).toEqual(expect.arrayContaining(asFound));
});

test('a repair that dies at any write can be made again', async () => {
  for (let failing = 0, isDone = false; !isDone; failing++) {
    const values = damaged('root', () => 'noise');
    let writes = 0;
    const beforeWrite = () => {
      if (writes++ >= failing) throw new Error('Disk error');
    };
    const error = await storeOn(values, { beforeWrite })
      .repair()
      .catch((failure) => failure);
    isDone = !(error instanceof FailedSave);
    if (!isDone) await storeOn(values).repair();
    expect(contentsOf(await start(values))).toEqual(contentsOf(origin.state));
  }
});

const rootWith = (change) => (text) => {
  const { checksum, ...root } = JSON.parse(text);
  return encodeRoot({ ...root, ...change(root) });
};

test.each([
  ['a later format', 'root', () => '{"version":99}'],
  ['an unknown table', 'root', rootWith(({ tables }) => ({ tables: { ...tables, pens: {} } }))],
  ['an unknown setting', 'root', rootWith(({ settings }) => ({ settings: { ...settings, a: 1 } }))],
  [
    'an unknown column',
    'doseLogs',
    () =>
      seal([
        ['id', 'pen'],
        ['a', 'b'],
      ]),
  ],
])('data with %s is never repaired or written over', async (_, part, change) => {
  const values = damaged(part, change);
  const asFound = new Map(values);
  await expect(start(values)).rejects.toThrow();
  await expect(storeOn(values).repair()).rejects.toThrow(NewerData);
  expect(values).toEqual(asFound);
});

test('each value of a version 1 store can be lost, and the other records stay', async () => {
  const released = () => new Map(Object.entries(releasedValues));
  const idsIn = (state) => TABLE_NAMES.flatMap((name) => state[name].all().map(({ id }) => id));
  const everyId = idsIn(await start(released()));
  for (const [key, text] of released()) {
    const values = released().set(key, text.slice(0, -9));
    await expect(start(values)).rejects.toThrow(DamagedData);
    await storeOn(values).repair();
    const lost = key === ROOT_KEY ? [] : JSON.parse(text).map(([id]) => id);
    const kept = idsIn(await start(values));
    expect([key, everyId.filter((id) => !lost.includes(id) && !kept.includes(id))]).toEqual([
      key,
      [],
    ]);
  }
});

test('a protocol of one part of a lost blend stays, paused, and the user is told', async () => {
  const values = new Map(Object.entries(releasedValues));
  const ofAPart = (await start(new Map(values))).protocols.get('o70ohjvxq');
  values.delete(keyWith(values, 'peptides'));
  expect((await storeOn(values).findLosses()).map(writeLoss)).toContain('the blend of 1 protocol');

  await storeOn(values).repair();
  const tracker = await openTracker({ storage: memoryStorage({ values }) });
  await tracker.run(upkeep);
  const [{ part, ...phase }] = ofAPart.phases;
  expect(tracker.state.protocols.get(ofAPart.id)).toMatchObject({
    name: `${ofAPart.name} (dose of part ${part + 1} of a blend)`,
    status: 'paused',
    phases: [phase],
  });
  expect(tracker.state.reminders.where('protocolId', ofAPart.id).filter(isPending)).toEqual([]);
});
