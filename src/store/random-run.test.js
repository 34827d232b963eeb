import fc from 'fast-check';
import { Refusal } from '@/src/lib/refusal';
import { DAY, HOUR } from '@/src/lib/time/days';
import { EVERY_ACTION, furnish } from '@/test/every-action';
import { contentsOf, openTracker, START } from '@/test/tracker';
import { restoreBackup } from './actions/all-data';
import { upkeep } from './actions/upkeep';
import { readBackup } from './backup/read';
import { writeBackup } from './backup/write';

const YEAR = 365 * DAY;

// The clock is mostly right. When it is wrong, it is so by one of these.
const CLOCK_ERRORS = [HOUR, DAY, 40 * DAY, YEAR].flatMap((error) => [error, -error]);

const step = fc.record({
  name: fc.constantFrom(...Object.keys(EVERY_ACTION)),
  hours: fc.nat(30),
  clockError: fc.oneof(
    { arbitrary: fc.constant(0), weight: 6 },
    { arbitrary: fc.constantFrom(...CLOCK_ERRORS, 33 * YEAR), weight: 1 },
  ),
  choice: fc.nat(3),
  target: fc.option(fc.nat(50), { freq: 2 }),
});

/** Points the furniture at records that the run has made since, so that actions build on them. */
function aimedAt(target, { state, lastUndo }, furniture) {
  if (target === null) return furniture;
  const pick = (records) => records[target % records.length];
  const [vial, log] = [pick(state.vials.all()), pick(state.doseLogs.all())];
  const aimed = {
    vialId: vial?.id,
    peptideId: vial?.peptideId,
    otherId: vial?.id,
    log,
    protocolId: pick(state.protocols.all())?.id,
    reminderId: pick(state.reminders.where('status', 'pending').reverse())?.id,
    undo: lastUndo,
  };
  return { ...furniture, ...Object.fromEntries(Object.entries(aimed).filter(([, v]) => v)) };
}

// An action may turn input down, but none may try to save a record that the checks refuse.
function allowRefusal(error) {
  if (!(error instanceof Refusal) || error.message.startsWith('This cannot be saved')) throw error;
}

const dataOf = (tracker) => JSON.stringify(contentsOf(tracker.state));

async function expectToSurvive(tracker) {
  const copy = await openTracker();
  await copy.run(restoreBackup, readBackup(writeBackup(tracker.state, tracker.clock.now)));
  const data = dataOf(tracker);
  for (const other of [copy, await tracker.reopen()]) {
    // Comparing text is far quicker, so the full comparison runs only to explain a difference.
    if (dataOf(other) !== data) expect(contentsOf(other.state)).toEqual(contentsOf(tracker.state));
  }
}

test(
  'after each of any actions, under a clock that jumps both ways, the data restores unchanged',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
        const tracker = await openTracker();
        const furniture = await furnish(tracker);
        let trueTime = START;
        for (const { name, hours, clockError, choice, target } of steps) {
          trueTime += hours * HOUR;
          tracker.clock.now = trueTime + clockError;
          await tracker.store.run(upkeep);
          const aimed = { ...aimedAt(target, tracker, furniture), choice };
          await EVERY_ACTION[name](tracker, aimed).catch(allowRefusal);
          await expectToSurvive(tracker);
        }
      }),
      { numRuns: 40 },
    ),
  300_000,
);
