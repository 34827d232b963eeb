import fc from 'fast-check';
import { saveDose } from '@/src/store/actions/doses';
import { scheduled } from '@/test/scheduled';
import { questionIn } from '@/test/tracker';
import { doseFor } from '../schedule/protocols';
import { addDays } from '../time/days';
import { balanceByHistory, drawsFrom } from './ledger';
import { supplyOf } from './supply';

const FIRST_DAY = '2027-01-06';

const mcg = fc.integer({ min: 8, max: 24 }).map((fifties) => String(fifties * 50));
const maybe = (value) => fc.option(value, { freq: 2 });

const users = fc.record({
  protocol: fc.record({
    dose: mcg,
    laterSteps: fc.array(
      fc.record({
        afterDays: fc.integer({ min: 2, max: 14 }),
        dose: mcg,
        unit: fc.constant('mcg'),
      }),
      { maxLength: 2 },
    ),
    times: fc.constantFrom(['08:00'], ['08:00', '20:00']),
    course: maybe(fc.constant({ weeksOn: 1, weeksOff: 1 })),
  }),
  pattern: fc.constantFrom(
    { scheduleType: 'daily' },
    { scheduleType: 'weekly', weekdays: [1, 4] },
    { scheduleType: 'custom', everyNDays: 3 },
  ),
  totalMg: fc.constantFrom(3, 5, 10),
  diluentMl: fc.constantFrom('1', '1.5', '3'),
  opening: fc.record({
    deadSpaceMl: fc.constantFrom(null, '0.002', '0.084'),
    useWithinDays: maybe(fc.integer({ min: 0, max: 20 })),
  }),
  boxes: fc.array(
    fc.record({
      count: fc.integer({ min: 1, max: 2 }),
      printedExpiry: maybe(fc.nat(40).map((days) => addDays(FIRST_DAY, days))),
    }),
    { maxLength: 2 },
  ),
});

// The user wastes nothing: they finish each vial, and start the next one as it is offered.
const AS_OFFERED = { 'over-vial': 'finish', 'next-vial': 'start', 'two-vials': true };

/** Takes a reminder's dose, and answers whether the vials gave all of it. */
async function isCovered(tracker, reminder) {
  tracker.clock.now = reminder.dueAt;
  const dose = doseFor(tracker.state, reminder);
  const input = { ...dose, reminderId: reminder.id, siteId: null, answers: AS_OFFERED };
  if (await questionIn(tracker.run(saveDose, input))) return false;
  return Boolean(tracker.state.doseLogs.newest(1)[0].vialId);
}

test('stock runs out on the day forecast, and each vial holds what its history says', async () => {
  async function runsOutAsForecast({ protocol, pattern, totalMg, diluentMl, opening, boxes }) {
    const plan = await scheduled(`${FIRST_DAY} 07:00`, { ...protocol, ...pattern });
    const { tracker } = plan;
    const [{ id: peptideId }] = tracker.state.peptides.all();
    await tracker.vial(`${totalMg} mg`, { diluentMl, opening });
    for (const box of boxes) await tracker.vial(`${totalMg} mg`, { ...box, diluentMl: null });
    const forecast = () => supplyOf(tracker.state, peptideId, tracker.clock.now);
    const { doses, lastDay, shortDay } = forecast();

    const taken = [];
    let day = FIRST_DAY;
    async function takeDay() {
      await plan.goTo(`${day} 07:00`);
      expect(forecast().shortDay).toBe(shortDay);
      for (const reminder of plan.reminders(day).toSorted((a, b) => a.dueAt - b.dueAt)) {
        if (!(await isCovered(tracker, reminder))) return false;
        taken.push(day);
      }
      return true;
    }
    while (await takeDay()) day = addDays(day, 1);

    expect([taken.length, taken.at(-1) ?? null, day]).toEqual([doses, lastDay, shortDay]);
    for (const vial of tracker.state.vials.all()) {
      const byHistory = balanceByHistory(vial, drawsFrom(tracker.state, vial.id));
      expect(byHistory.sub(vial.balance).abs().valueOf()).toBeLessThan(1e-12);
      expect(byHistory.valueOf()).toBeGreaterThan(-1e-12);
    }
  }
  await fc.assert(fc.asyncProperty(users, runsOutAsForecast), { numRuns: 40 });
}, 120_000);
