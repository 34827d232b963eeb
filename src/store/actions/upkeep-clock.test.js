import { plannedAlerts } from '@/src/lib/alerts/plan';
import { periodBetween } from '@/src/lib/insights/period';
import { streaks } from '@/src/lib/progress/streaks';
import { nextDose } from '@/src/lib/schedule/agenda';
import { writeReminderDose } from '@/src/lib/schedule/describe';
import { doseOn } from '@/src/lib/schedule/protocols';
import { stepNotice } from '@/src/lib/schedule/stages';
import { addDays, dayOf, HOUR } from '@/src/lib/time/days';
import { at, deleteAgreed, endAgreed, every, scheduled, weekly } from '@/test/scheduled';
import { contentsOf, openTracker } from '@/test/tracker';
import { pauseProtocol, resumeProtocol, saveProtocol } from './protocols';
import { updateSettings } from './settings';
import { upkeep } from './upkeep';
import { rateToday } from './wellness';

const NOW = '2027-01-10 09:00';

const STEP = [{ afterDays: 7, dose: '500', unit: 'mcg' }];

const amountsOn = ({ state }, id, days) =>
  days.map((day) => doseOn(state.protocols.get(id), day).amount);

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
  ['reset to 1970', '1970-01-01 00:05'],
])('opening once with the clock %s leaves no trace', (_, wrong) => {
  test.each([
    ['an active protocol', {}, null],
    ['one with an end date ahead', { endDate: '2027-01-10' }, null],
    ['one that has run out', { endDate: '2027-01-08' }, null],
    ['a paused one', {}, pauseProtocol],
    ['an ended one', {}, endAgreed],
    ['a deleted one', {}, deleteAgreed],
    ['one with steps and a course', { laterSteps: STEP, course: { weeksOn: 8 } }, null],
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

    test('so do new steps', async () => {
      const { tracker, id } = await doneEarly(({ edit }) =>
        edit({ dose: '300', laterSteps: STEP }),
      );
      expect(amountsOn(tracker, id, ['2027-01-16', '2027-01-17'])).toEqual(['300', '500']);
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

    test('a deletion keeps the missed reminders, with their dose', async () => {
      const { tracker, reminders } = await doneLate(({ tracker, id }) =>
        tracker.run(deleteAgreed, { id }),
      );
      expect(reminders('2027-01-09')).toMatchObject([{ status: 'missed', amount: '250' }]);
      expect(streaks(tracker.state).current).toBe(1);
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

describe.each(['2027-01-11', '2027-01-19', '2028-01-10', '2060-01-10'])(
  'a protocol made with the clock at %s',
  (day) => {
    const madeEarly = (fields) => scheduled(`${day} 07:00`, { laterSteps: STEP, ...fields });

    test('starts on the true day, at its first step, for good', async () => {
      const { tracker, id, goTo, next } = await madeEarly();
      await goTo(NOW);
      expect(next(2)).toEqual(['01-10 08:00', '01-11 08:00']);
      await goTo('2027-01-10 22:00');
      for (let count = 1; count < 40; count++) await goTo(`${addDays('2027-01-10', count)} 07:00`);
      expect(amountsOn(tracker, id, ['2027-01-16', '2027-01-17'])).toEqual(['250', '500']);
      expect(tracker.state.protocols.get(id)).toMatchObject({
        startDate: '2027-01-10',
        createdAt: at('2027-01-10 07:00'),
        doubt: null,
      });
    });

    test.each([
      [{}, '01-12 08:00'],
      [every(5), '01-15 08:00'],
    ])('does not offer again the dose that was just taken (%j)', async (fields, atLatest) => {
      const { goTo, log, next } = await madeEarly(fields);
      await goTo(`${day} 08:00`);
      await log();
      await goTo(NOW);
      expect(next()[0] > '01-11' && next()[0] <= atLatest).toBe(true);
    });

    test('keeps the days that it has run', async () => {
      const { tracker, id, goTo, log } = await madeEarly();
      await goTo(`${addDays(day, 3)} 08:00`);
      await log();
      await goTo('2027-01-10 07:00');
      expect(amountsOn(tracker, id, ['2027-01-13', '2027-01-14'])).toEqual(['250', '500']);
      expect(missedDays(tracker).filter((missed) => missed >= '2027-01-10')).toEqual([]);
    });

    test.each([
      ['after that date', addDays(day, 7)],
      ['from a true calendar', '2027-01-17'],
    ])('keeps a start that was chosen %s, and its end', async (_, startDate) => {
      const dates = { startDate, endDate: '2061-01-01' };
      const { tracker, id, goTo } = await madeEarly(dates);
      await goTo(NOW);
      const protocol = tracker.state.protocols.get(id);
      expect(protocol).toMatchObject(dates);
      expect(nextDose(tracker.state, [protocol])).toMatchObject({ date: startDate });
      expect(
        amountsOn(
          tracker,
          id,
          [6, 7].map((days) => addDays(startDate, days)),
        ),
      ).toEqual(['250', '500']);
    });
  },
);

test.each([
  ['a flight west', '2027-01-11 00:30', 'Pacific/Auckland', 'Pacific/Honolulu', HOUR],
  ['a small correction', '2027-01-11 00:10', 'UTC', 'UTC', -HOUR / 2],
])('%s into the day before moves no protocol', async (_, moment, from, to, passing) => {
  const { tracker } = await scheduled(moment, { laterSteps: STEP }, from);
  const { protocols } = tracker.state;
  setTimeZone(to);
  tracker.clock.now += passing;
  await tracker.run(upkeep);
  expect(dayOf(tracker.clock.now)).toBe('2027-01-10');
  expect(tracker.state.protocols).toBe(protocols);
});

test('a protocol that was run again under a fast clock does not double the one that comes back', async () => {
  const { tracker, input, goTo, next } = await scheduled(NOW, { endDate: '2027-02-01' });
  await goTo('2028-01-10 07:00');
  await tracker.run(saveProtocol, { ...input, startDate: '2028-01-10', endDate: null });
  await goTo(NOW);
  expect(next(2)).toEqual(['01-10 08:00', '01-11 08:00']);
});

test.each([
  ['a dose', ({ log }) => log()],
  [
    'an edit',
    ({ edit, tracker, id }) =>
      edit({ times: ['10:00'], startDate: tracker.state.protocols.get(id).startDate }),
  ],
])(
  '%s under a clock from before a protocol was made moves none of its steps',
  async (_, action) => {
    const plan = await usedSince('2027-01-05', { laterSteps: STEP });
    await plan.goTo('2026-01-10 09:00');
    await action(plan);
    await plan.goTo('2026-01-20 09:00');
    await plan.goTo(NOW);
    expect(plan.tracker.state.protocols.get(plan.id).startDate).toBe('2027-01-05');
    expect(amountsOn(plan.tracker, plan.id, ['2027-01-11', '2027-01-12'])).toEqual(['250', '500']);
  },
);

test('a second edit under a fast clock holds too, while the first is still in doubt', async () => {
  const { goTo, edit, next } = await usedSince('2027-01-01');
  for (const [wrong, time] of [
    ['2028-01-10', '20:00'],
    ['2027-06-10', '21:00'],
  ]) {
    await goTo(`${wrong} 09:00`);
    await edit({ times: [time] });
    await goTo(NOW);
  }
  expect(next()).toEqual(['01-10 21:00']);
});

test.each(['2027-01-15', '2028-01-10'])(
  'a protocol deleted with the clock at %s has missed nothing ahead, then or later',
  async (day) => {
    const { tracker, id, goTo, log } = await scheduled('2027-01-10 08:00');
    await log();
    await goTo(`${day} 09:00`);
    await tracker.run(deleteAgreed, { id });
    for (const moment of [NOW, '2027-01-13 09:00', '2027-02-20 09:00', '2028-02-01 09:00']) {
      await goTo(moment);
      const { state } = await tracker.reopen();
      expect(streaks(state).current).toBe(1);
      expect(periodBetween(state, '2027-01-01', '2029-01-01').outcomes).toEqual([[1, 1]]);
    }
    expect(tracker.state.reminders.size).toBe(1);
  },
);

describe('a first protocol made under a slow clock starts on the true day', () => {
  test.each([
    [
      'the notice was accepted',
      '2026-12-01',
      (t) => t.run(updateSettings, { disclaimerAcceptedAt: t.clock.now }),
    ],
    ['a vial was added', '2026-12-01', (t) => t.vial('5 mg', { diluentMl: null })],
    ['a day was rated', '2026-12-01', (t) => t.run(rateToday, { energy: 2 })],
    ['the clock was reset', '2001-01-01', () => null],
  ])('where %s before', async (_, day, use) => {
    const tracker = await openTracker({ now: at('2027-01-09 09:00') });
    await use(tracker);
    tracker.clock.now = at(`${day} 07:00`);
    const input = { dose: '250', times: ['08:00'], peptideId: await tracker.peptide('Sample B') };
    const { protocolId } = await tracker.run(saveProtocol, { ...input, laterSteps: STEP });
    tracker.clock.now = at(NOW);
    await tracker.run(upkeep);
    expect(missedDays(tracker)).toEqual([]);
    expect(amountsOn(tracker, protocolId, ['2027-01-16', '2027-01-17'])).toEqual(['250', '500']);
  });
});

describe('after an absence of three years', () => {
  async function returned(fields) {
    const plan = await scheduled('2024-01-10 08:00', fields);
    await plan.log();
    await plan.goTo(NOW);
    const { state } = plan.tracker;
    await plan.tracker.run(upkeep);
    expect(plan.tracker.state).toBe(state);
    return plan;
  }

  test.each([
    ['an end date', { endDate: '2024-03-01' }, 51],
    ['a course', { course: { weeksOn: 8 } }, 55],
    ['listed dates', { scheduleType: 'custom', customDates: ['2024-01-10', '2025-06-01'] }, 1],
    ['a weekly dose', weekly(3), 156],
    // Two weeks were stored before it began.
    ['a daily dose', {}, 14 + 366],
  ])('a protocol with %s counts what it missed', async (_, fields, missed) => {
    const { tracker } = await returned(fields);
    expect(missedDays(tracker)).toHaveLength(missed);
    expect(streaks(tracker.state).current).toBe(0);
  });

  test('a new step counts the doses of the last one that were not taken', async () => {
    const { tracker, reminders } = await returned({ laterSteps: STEP });
    const { text } = stepNotice(tracker.state, reminders('2027-01-10')[0]);
    expect(text).toContain('You took 1 of 7 doses in step 1.');
  });
});
