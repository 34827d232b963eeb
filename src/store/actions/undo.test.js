import fc from 'fast-check';
import { exact, toExactText } from '@/src/lib/numbers/exact';
import { Question } from '@/src/lib/questions';
import { Refusal } from '@/src/lib/refusal';
import { DAY, HOUR } from '@/src/lib/time/days';
import { balanceByHistory, drawsFrom } from '@/src/lib/vials/ledger';
import { agreeing } from '@/test/agreeing';
import { EVERY_ACTION, furnish } from '@/test/every-action';
import { memoryStorage } from '@/test/memory-storage';
import { contentsOf, openTracker } from '@/test/tracker';
import { upkeep } from './upkeep';
import { topUpVial } from './vial-contents';
import { deleteVial } from './vials';

// The app offers no Undo for these.
const NAMES = Object.keys(EVERY_ACTION).filter(
  (name) => !/restore|everything|undo|add a custom/.test(name),
);

let furnished;
let furniture;
beforeAll(async () => {
  furnished = await openTracker();
  furniture = await furnish(furnished);
  await furnished.run(upkeep);
});

const openCopy = () =>
  openTracker({ storage: memoryStorage({ values: new Map(furnished.storage.values) }) });

/** The records in a form that does not depend on the ids that new ones happened to get. */
function comparable({ state }) {
  const { badges, settings, ...tables } = contentsOf(state);
  const known = JSON.stringify(contentsOf(furnished.state));
  const withoutNewIds = (key, value) =>
    /^id$|Id$/.test(key) && !known.includes(JSON.stringify(value)) ? 'new' : value;
  const rowsOf = (name) =>
    tables[name]
      .map((row) => (name === 'reminders' ? { ...row, id: null } : row))
      .map((row) => JSON.stringify(row, withoutNewIds))
      .sort();
  return { settings, ...Object.fromEntries(Object.keys(tables).map((n) => [n, rowsOf(n)])) };
}

async function refusalIn(task) {
  try {
    await task();
    return null;
  } catch (error) {
    if (error instanceof Refusal || error instanceof Question) return error;
    throw error;
  }
}

function wait(tracker, ms) {
  tracker.clock.now += ms;
  return tracker.store.run(upkeep);
}

describe.each([
  ['at once', 0],
  ['after upkeep has missed a reminder and planned another day', DAY],
])('undone %s', (_, ms) => {
  test.each(NAMES)('“%s” leaves no trace', async (name) => {
    const [tracker, untouched] = [await openCopy(), await openCopy()];
    await EVERY_ACTION[name](tracker, furniture);
    await wait(tracker, ms);
    if (tracker.lastUndo) await tracker.undo();
    await wait(untouched, ms);
    expect(comparable(tracker)).toEqual(comparable(untouched));
  });
});

test('a dose undone after other doses, in this tab or another, leaves those as they were', async () => {
  const dose = fc.record({ mcg: fc.integer({ min: 100, max: 300 }), inOtherTab: fc.boolean() });
  const outcome = async (doses, undone) => {
    const tracker = await openTracker();
    const vialId = await tracker.vial('5 mg', { opening: { deadSpaceMl: '0.084' } });
    let undo;
    for (const [index, { mcg, inOtherTab }] of doses.entries()) {
      tracker.clock.now += HOUR;
      const tab = inOtherTab ? await tracker.reopen() : tracker;
      if (mcg) await tab.log(`${mcg} mcg`, { vialId });
      if (index === undone) undo = tab.lastUndo;
      tab.clock.now += HOUR / 2;
      if (index === 1) await tab.run(agreeing(topUpVial), { vialId, addedMl: '1' });
      tracker.clock.now = tab.clock.now;
    }
    if (undo) await tracker.undo(undo);
    const { state, stock } = await tracker.reopen();
    return { state, stock: stock(vialId), vialId };
  };
  await fc.assert(
    fc.asyncProperty(fc.array(dose, { minLength: 1, maxLength: 6 }), fc.nat(), async (doses, n) => {
      const undone = n % doses.length;
      const { stock, state, vialId } = await outcome(doses, undone);
      const taken = state.doseLogs.all();
      expect(taken.map(({ amount }) => Number(amount))).toEqual(
        doses.filter((_, index) => index !== undone).map(({ mcg }) => mcg),
      );
      const left = taken.reduce((amount, log) => amount.sub(log.deducted), exact(5));
      expect(stock).toBe(`${toExactText(left)} mg in_use`);
      const never = await outcome(doses.with(undone, {}));
      expect(state.vials.get(vialId).concentration).toBe(
        never.state.vials.get(never.vialId).concentration,
      );
    }),
  );
});

test('after any other action, an undo keeps the data sound or refuses and changes nothing', async () => {
  let undoneCount = 0;
  for (const first of NAMES) {
    for (const second of NAMES) {
      const tracker = await openCopy();
      await EVERY_ACTION[first](tracker, furniture);
      const undo = tracker.lastUndo;
      if (!undo) continue;
      await refusalIn(() => EVERY_ACTION[second](tracker, furniture));
      const before = tracker.state;
      const refusal = await refusalIn(() => tracker.undo(undo));
      if (refusal) {
        expect([first, second, refusal.message]).toEqual([
          first,
          second,
          expect.stringContaining('cannot be undone'),
        ]);
        expect(tracker.state).toBe(before);
        continue;
      }
      undoneCount++;
      for (const vial of tracker.state.vials.all()) {
        const byHistory = toExactText(balanceByHistory(vial, drawsFrom(tracker.state, vial.id)));
        expect([first, second, vial.balance]).toEqual([first, second, byHistory]);
      }
      const slots = tracker.state.reminders.all().map((r) => `${r.protocolId} ${r.date} ${r.time}`);
      expect([first, second, new Set(slots).size]).toEqual([first, second, slots.length]);
    }
  }
  expect(undoneCount).toBeGreaterThan(0.8 * NAMES.length ** 2);
});

test('adding a vial cannot be undone once a dose has come from it', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg');
  const undo = tracker.lastUndo;
  await tracker.log('1 mg', { vialId });
  await expect(tracker.undo(undo)).rejects.toThrow('a later change depends on it');
  expect(tracker.stock(vialId)).toBe('4 mg in_use');
});

test('a deleted vial comes back with its doses', async () => {
  const tracker = await openTracker();
  const vialId = await tracker.vial('5 mg');
  await tracker.log('1 mg', { vialId });
  await tracker.run(agreeing(deleteVial), { vialId });
  await tracker.undo();
  expect(tracker.stock(vialId)).toBe('4 mg in_use');
  expect(tracker.state.doseLogs.all()).toMatchObject([{ vialId, deducted: '1' }]);
});
