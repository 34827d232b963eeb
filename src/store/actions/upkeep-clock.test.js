import { plannedAlerts } from '@/src/lib/alerts/plan';
import { streaks } from '@/src/lib/progress/streaks';
import { writeReminderDose } from '@/src/lib/schedule/describe';
import { doseOn } from '@/src/lib/schedule/protocols';
import { addDays } from '@/src/lib/time/days';
import { at, scheduled, endAgreed, weekly } from '@/test/scheduled';
import { contentsOf } from '@/test/tracker';
import { pauseProtocol, resumeProtocol, saveProtocol } from './protocols';

const NOW = '2027-01-10 09:00';

const missedDays = ({ state }) => state.reminders.where('status', 'missed').map(({ date }) => date);

// A reminder that was planned again has a new id, which nothing refers to.
function recordsOf({ state }) {
  const { reminders, ...rest } = contentsOf(state);
  return { ...rest, reminders: reminders.map(({ id, ...reminder }) => reminder) };
}

/** A daily protocol from a day until now. Every third dose was missed, as were the last two. */
async function usedSince(start, fields) {
  const plan = await scheduled(`${start} 07:00`, fields);
  for (let day = start, count = 0; day < '2027-01-08'; day = addDays(day, 1), count++) {
    await plan.goTo(`${day} 08:00`);
    if (count % 3 !== 1) await plan.log();
  }
  await plan.goTo(NOW);
  return plan;
}

describe.each([
  ['a day ahead', '2027-01-11 09:00'],
  ['a year ahead', '2028-01-10 09:00'],
  ['in 2060', '2060-01-10 09:00'],
  ['a week behind', '2027-01-03 09:00'],
  ['a year behind', '2026-01-10 09:00'],
])('opening once with the clock %s leaves no trace', (_, wrong) => {
  test.each([
    ['an active protocol', {}, null],
    ['one with an end date ahead', { endDate: '2027-01-10' }, null],
    ['one that has run out', { endDate: '2027-01-08' }, null],
    ['a paused one', {}, pauseProtocol],
    ['an ended one', {}, endAgreed],
  ])('on %s', async (__, fields, stop) => {
    const { tracker, id, goTo } = await usedSince('2026-12-20', fields);
    if (stop) await tracker.run(stop, { id });
    const [before, alerts] = [recordsOf(tracker), plannedAlerts(tracker.state, at(NOW))];
    await goTo(wrong);
    await goTo(NOW);
    expect(recordsOf(tracker)).toEqual(before);
    expect(plannedAlerts(tracker.state, at(NOW))).toEqual(alerts);
  });
});

test('an absurd jump stores a year of reminders at most, however long the app stays open', async () => {
  const { tracker, goTo } = await scheduled('2027-01-06 07:00', {
    times: ['08:00', '14:00', '20:00'],
  });
  const stored = () => [...tracker.storage.values.values()].join('').length;
  const before = stored();
  for (const minute of ['00', '01', '02']) await goTo(`2060-01-06 07:${minute}`);
  expect(stored() - before).toBeLessThan(100_000);
});

test('a real absence of eight months shows every day as missed', async () => {
  const { tracker, goTo } = await scheduled('2027-01-06 07:00');
  await goTo('2027-09-06 07:00');
  expect(new Set(missedDays(tracker)).size).toBe(243);
});

describe.each(['2027-01-12 09:00', '2028-01-10 09:00'])(
  'what was done with the clock at %s',
  (wrong) => {
    async function doneEarly(action) {
      const plan = await usedSince('2027-01-01');
      const missed = missedDays(plan.tracker);
      await plan.goTo(wrong);
      await action(plan);
      await plan.goTo(NOW);
      expect(missedDays(plan.tracker)).toEqual(missed);
      return plan;
    }

    test('an edit holds from the moment that the clock is put right', async () => {
      const { tracker, next, reminders } = await doneEarly(({ edit }) => edit({ dose: '500' }));
      expect(next(2)).toEqual(['01-10 08:00', '01-11 08:00']);
      expect(writeReminderDose(tracker.state, reminders('2027-01-10')[0])).toContain('500 mcg');
      expect(writeReminderDose(tracker.state, reminders('2027-01-09')[0])).toContain('250 mcg');
    });

    test('so does one that came hours after a dose', async () => {
      const { next } = await doneEarly(async ({ log, goTo, edit }) => {
        await log();
        await goTo(wrong.replace('09:00', '15:00'));
        await edit({ dose: '500' });
      });
      expect(next(2)).toEqual(['01-10 08:00', '01-11 08:00']);
    });

    test('so does a pause', async () => {
      const { next } = await doneEarly(({ tracker, id }) => tracker.run(pauseProtocol, { id }));
      expect(next()).toEqual([]);
    });

    test('a dose leaves the days before it upcoming', async () => {
      const { tracker, next, log } = await doneEarly((plan) => plan.log());
      expect(next(2)).toEqual(['01-10 08:00', '01-11 08:00']);
      await log();
      expect(streaks(tracker.state).current).toBeGreaterThan(0);
    });
  },
);

test('a pause that was ended a year ahead puts off a step only by the days that it really lasted', async () => {
  const laterSteps = [{ afterDays: 14, dose: '500', unit: 'mcg' }];
  const { tracker, id, goTo } = await scheduled('2027-01-06 07:00', { laterSteps });
  await tracker.run(pauseProtocol, { id });
  await goTo('2028-01-10 09:00');
  await tracker.run(resumeProtocol, { id });
  await goTo(NOW);
  const amountOn = (day) => doseOn(tracker.state.protocols.get(id), day).amount;
  expect(['2027-01-23', '2027-01-24'].map(amountOn)).toEqual(['250', '500']);
});

describe.each(['2026-11-20 09:00', '2027-01-04 06:00', '2027-01-10 06:00'])(
  'a clock that falls back to %s, where no dose was taken, leaves no trace',
  (wrong) => {
    test.each([
      ['a new dose and time', ({ edit }) => edit({ dose: '500', times: ['21:00'] })],
      ['a new weekday', ({ edit }) => edit(weekly(1))],
      ['a new peptide', async (p) => p.edit({ peptideId: await p.tracker.peptide('Sample B') })],
      ['a pause', ({ tracker, id }) => tracker.run(pauseProtocol, { id })],
      ['an end', ({ tracker, id }) => tracker.run(endAgreed, { id })],
    ])('after %s', async (_, change) => {
      const plan = await scheduled('2026-11-01 08:00');
      const { tracker, goTo } = plan;
      await plan.log();
      await goTo(NOW);
      await change(plan);
      const [before, alerts] = [recordsOf(tracker), plannedAlerts(tracker.state, at(NOW))];
      await goTo(wrong);
      await goTo('2026-11-10 09:00');
      await goTo(NOW);
      expect(recordsOf(tracker)).toEqual(before);
      expect(plannedAlerts(tracker.state, at(NOW))).toEqual(alerts);
    });
  },
);

test('a dose logged under a slow clock costs no missed reminder from before an edit', async () => {
  const { tracker, goTo, edit, log, next } = await usedSince('2026-12-01');
  await edit({ dose: '500' });
  const missed = missedDays(tracker);
  await goTo('2026-12-02 08:00');
  await log();
  await goTo(NOW);
  expect(missedDays(tracker)).toEqual(missed.filter((day) => day !== '2026-12-02'));
  expect(next(2)).toEqual(['01-10 08:00', '01-11 08:00']);
});

test('a pause made a week ahead still holds when that week has really passed', async () => {
  const { tracker, id, goTo } = await scheduled(NOW, { times: ['21:00'] });
  await goTo('2027-01-17 09:00');
  await tracker.run(pauseProtocol, { id });
  for (const day of ['10', '14', '20']) await goTo(`2027-01-${day} 09:00`);
  expect(missedDays(tracker)).toEqual([]);
  expect(tracker.state.protocols.get(id).doubt).toBeNull();
});

describe.each(['2027-01-03 09:00', '2026-12-22 09:00', '2026-01-10 09:00'])(
  'what was done with the clock back at %s',
  (wrong) => {
    const laterSteps = [{ afterDays: 28, dose: '500', unit: 'mcg' }];

    async function doneLate(action) {
      const plan = await usedSince('2026-12-20', { laterSteps });
      await plan.log();
      const missed = missedDays(plan.tracker);
      await plan.goTo(wrong);
      const result = await action(plan);
      await plan.goTo(NOW);
      expect(missedDays(plan.tracker)).toEqual(missed);
      return { ...plan, ...result };
    }

    const amountsOn = ({ state }, id, days) =>
      days.map((day) => doseOn(state.protocols.get(id), day).amount);

    test('a new protocol starts on the true day, at its first step', async () => {
      const { tracker, protocolId, reminders } = await doneLate(async (plan) =>
        plan.tracker.run(saveProtocol, {
          ...{ dose: '100', times: ['20:00'], course: { weeksOn: 8 } },
          laterSteps: [{ afterDays: 7, dose: '200', unit: 'mcg' }],
          peptideId: await plan.tracker.peptide('Sample B'),
        }),
      );
      expect(tracker.state.protocols.get(protocolId)).toMatchObject({
        status: 'active',
        startDate: '2027-01-10',
      });
      expect(reminders('2027-01-10').at(-1)).toMatchObject({ protocolId, status: 'pending' });
      expect(amountsOn(tracker, protocolId, ['2027-01-16', '2027-01-17'])).toEqual(['100', '200']);
    });

    test('a new time does not bring back the dose that was taken today', async () => {
      const { on, next } = await doneLate(({ edit }) => edit({ times: ['10:00'] }));
      expect(on('2027-01-10')).toEqual(['08:00 completed']);
      expect(next()).toEqual(['01-11 10:00']);
    });

    test('a pause counts from the true day', async () => {
      const { tracker, id, goTo } = await doneLate((plan) =>
        plan.tracker.run(pauseProtocol, { id: plan.id }),
      );
      await goTo('2027-01-12 09:00');
      await tracker.run(resumeProtocol, { id });
      expect(amountsOn(tracker, id, ['2027-01-18', '2027-01-19'])).toEqual(['250', '500']);
    });
  },
);
