import fc from 'fast-check';
import { plannedAlerts } from '@/src/lib/alerts/plan';
import { streaks } from '@/src/lib/progress/streaks';
import { nextDose } from '@/src/lib/schedule/agenda';
import { todaysGroups } from '@/src/lib/schedule/due';
import { monthGrid } from '@/src/lib/schedule/month';
import { DAY, dayOf, HOUR, isTime, timeOf } from '@/src/lib/time/days';
import { adoptHabits, habits } from '@/src/lib/time/habits';
import { tidyTime } from '@/src/lib/time/typed';
import { at, scheduled, weekly, deleteAgreed, endAgreed } from '@/test/scheduled';
import { openTracker } from '@/test/tracker';
import { deleteDose } from './doses';
import { pauseProtocol, resumeProtocol, saveProtocol } from './protocols';
import { skipReminder } from './reminders';
import { upkeep } from './upkeep';
import { discardVial } from './vials';

test.each([
  ['Europe/Berlin', '2027-03-20', { times: ['02:30'] }, '2027-03-28', ['03:30 pending']],
  ['Europe/Berlin', '2027-10-25', { times: ['02:30'] }, '2027-10-31', ['02:30 pending']],
  [
    'America/New_York',
    '2027-03-13',
    { scheduleType: 'custom', everyNDays: 2 },
    '2027-03-15',
    ['08:00 pending'],
  ],
  ['America/Los_Angeles', '2027-06-30', { startDate: '2027-07-02' }, '2027-07-01', []],
  [
    'America/Los_Angeles',
    '2027-06-30',
    { startDate: '2027-07-02' },
    '2027-07-02',
    ['08:00 pending'],
  ],
])('in %s from %s, %j gives on %s %j', async (zone, day, fields, asked, expected) => {
  expect((await scheduled(`${day} 06:00`, fields, zone)).on(asked)).toEqual(expected);
});

test('a cycle counts from its start date', async () => {
  const cycle = {
    scheduleType: 'cycling',
    cycleOnDays: 5,
    cycleOffDays: 2,
    startDate: '2027-01-11',
  };
  const { tracker } = await scheduled('2027-01-06 09:00', cycle);
  expect(
    tracker.state.reminders
      .all()
      .map(({ date }) => date.slice(8))
      .join(),
  ).toBe('11,12,13,14,15,18,19,20');
});

test('after a flight, pending reminders move to local time and the streak stands', async () => {
  const plan = await scheduled('2027-01-06 15:00', { times: ['15:00'] }, 'Europe/Berlin');
  await plan.log();
  setTimeZone('America/New_York');
  await plan.goTo('2027-01-07 10:00');
  expect([plan.on('2027-01-06'), plan.on('2027-01-07')]).toEqual([
    ['09:00 completed'],
    ['15:00 pending'],
  ]);
  expect(streaks(plan.tracker.state).current).toBe(1);
});

test('a dose just after midnight completes the evening before, which stays on Today', async () => {
  const plan = await scheduled('2027-01-11 20:00', { times: ['23:00'] });
  await plan.goTo('2027-01-12 00:20');
  expect(todaysGroups(plan.tracker.state, plan.tracker.clock.now).flat()).toHaveLength(2);
  await plan.log();
  expect([plan.on('2027-01-11'), plan.on('2027-01-12')]).toEqual([
    ['23:00 completed'],
    ['23:00 pending'],
  ]);
});

test('an edit changes only what is pending', async () => {
  const plan = await scheduled('2027-01-06 08:00', { times: ['08:00', '16:00'] });
  await plan.log();
  await plan.edit({ times: ['07:40', '17:50'] });
  expect(plan.on('2027-01-06')).toEqual(['08:00 completed', '17:50 pending']);
});

test('a dose goes to the nearest reminder, or is an extra; undo brings back the skip', async () => {
  const plan = await scheduled('2027-01-06 10:00', { times: ['08:00', '20:00'] });
  await plan.tracker.run(skipReminder, plan.reminders('2027-01-06')[0]);
  await plan.log();
  const undo = plan.tracker.lastUndo;
  await plan.log();
  expect(plan.on('2027-01-06')).toEqual(['08:00 completed', '20:00 pending']);
  await plan.tracker.undo(undo);
  expect(plan.on('2027-01-06')).toEqual(['08:00 skipped', '20:00 pending']);
});

test('a long absence is missed, a backdated dose repairs a day, and deleting it misses again', async () => {
  const plan = await scheduled('2027-01-06 08:00');
  await plan.goTo('2027-02-10 09:00');
  expect(plan.tracker.state.reminders.where('status', 'missed')).toHaveLength(35);
  const { log } = await plan.log({ takenAt: at('2027-02-09 08:30') });
  expect(streaks(plan.tracker.state).current).toBe(1);
  await plan.tracker.run(deleteDose, log);
  expect(plan.on('2027-02-09')).toEqual(['08:00 missed']);
});

test('a dose of a part that the blend does not have is refused', async () => {
  const tracker = await openTracker();
  const parts = ['First', 'Second'].map((name) => ({ name, amount: '10' }));
  const dose = { peptideId: await tracker.peptide('Blend', parts), part: 2 };
  const schedule = { scheduleType: 'daily', times: ['20:00'], startDate: '2027-01-06' };
  const protocol = { ...dose, ...schedule, dose: '250', unit: 'mcg' };
  await expect(tracker.run(saveProtocol, protocol)).rejects.toThrow('no longer in this blend');
  await expect(tracker.log('250 mcg', dose)).rejects.toThrow('no longer in this blend');
});

test('deleting a protocol keeps its doses, and editing one does not tie it back', async () => {
  const plan = await scheduled('2027-01-06 08:00');
  await plan.log();
  await plan.tracker.run(deleteAgreed, plan);
  expect(plan.tracker.state.doseLogs.all()).toMatchObject([{ protocolId: null }]);
  await plan.tracker.edit(plan.tracker.state.doseLogs.all()[0], { note: 'Edited' });
  expect(plan.tracker.state.doseLogs.all()).toMatchObject([{ protocolId: null }]);
});

test('typed times', () => {
  expect(['9:30', '930', '0930'].map(tidyTime)).toEqual(['09:30', '09:30', '09:30']);
  expect(['9:30 pm', '930PM', '12:05 a.m.', '12 pm'].map(tidyTime)).toEqual([
    '21:30',
    '21:30',
    '00:05',
    '12:00',
  ]);
  expect(['29:99', '13:00 pm', '9:30 x'].map(tidyTime).some(isTime)).toBe(false);
});

test('over schedules, zones and pauses: no duplicate, none while paused, and upkeep settles', async () => {
  const zone = fc.constantFrom(
    'Europe/Berlin',
    'America/New_York',
    'Australia/Lord_Howe',
    'Asia/Kolkata',
  );
  const schedule = fc.record({
    scheduleType: fc.constantFrom('daily', 'weekly', 'cycling', 'custom'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    cycleOnDays: fc.integer({ min: 1, max: 6 }),
    cycleOffDays: fc.integer({ min: 1, max: 6 }),
    everyNDays: fc.integer({ min: 1, max: 9 }),
    times: fc.subarray(['00:00', '02:30', '08:00', '23:30'], { minLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(
      zone,
      zone,
      schedule,
      fc.nat(500),
      fc.nat(500),
      async (home, away, fields, before, paused) => {
        const { tracker, id } = await scheduled('2027-03-10 12:00', fields, home);
        const pausedAt = (tracker.clock.now += before * HOUR);
        await tracker.run(pauseProtocol, { id });
        const resumedAt = (tracker.clock.now += paused * HOUR);
        await tracker.run(resumeProtocol, { id });
        tracker.clock.now += DAY;
        await tracker.run(upkeep);
        const inPause = tracker.state.reminders
          .all()
          .filter(({ dueAt }) => dueAt > pausedAt && dueAt < resumedAt);
        expect(inPause.map(({ dueAt }) => dayOf(dueAt))).toEqual([]);

        setTimeZone(away);
        await tracker.run(upkeep);
        const { state } = tracker;
        await tracker.run(upkeep);
        expect(tracker.state).toBe(state);
        expect(new Set(state.reminders.all().map(({ date, time }) => date + time)).size).toBe(
          state.reminders.size,
        );
      },
    ),
  );
});

test('left at 23:50 and resumed at 07:00, Today shows the new day', async () => {
  const plan = await scheduled('2027-01-06 23:50');
  await plan.goTo('2027-01-07 07:00');
  expect(todaysGroups(plan.tracker.state, plan.tracker.clock.now).flat()).toMatchObject([
    { date: '2027-01-07', status: 'pending' },
  ]);
});

test('a dose logged before its protocol was made completes today’s reminder', async () => {
  const tracker = await openTracker();
  const peptideId = await tracker.peptide();
  const { log } = await tracker.log('250 mcg', { peptideId });
  await tracker.run(saveProtocol, {
    peptideId,
    dose: '250',
    scheduleType: 'daily',
    times: ['08:00'],
    startDate: '2027-01-01',
  });
  expect(tracker.state.reminders.between('2027-01-01', '2027-01-06')).toMatchObject([
    { doseLogId: log.id },
  ]);
});

test('the end date is included, and then the protocol has ended', async () => {
  const plan = await scheduled('2027-01-06 07:00', { endDate: '2027-01-07' });
  await plan.goTo('2027-01-08 00:01');
  expect(plan.tracker.state.reminders.size).toBe(2);
  expect(plan.tracker.state.protocols.get(plan.id).status).toBe('ended');
});

test('a changed time has one alert, and expiry alerts go with a discarded vial', async () => {
  const { tracker, edit } = await scheduled('2027-01-06 09:00', {
    times: ['16:00'],
    endDate: '2027-01-06',
  });
  const vialId = await tracker.vial('5 mg', { opening: { useBy: '2027-02-03' } });
  await edit({ times: ['17:50'] });
  const planned = () =>
    plannedAlerts(tracker.state, tracker.clock.now).map(
      (alert) => `${dayOf(alert.at)} ${timeOf(alert.at)}`,
    );
  expect(planned()).toEqual(['2027-01-06 17:50', '2027-01-27 09:00', '2027-02-03 09:00']);
  await tracker.run(discardVial, { vialId });
  expect(planned()).toEqual(['2027-01-06 17:50']);
});

test('a skipped time is named as the clock shows it', async () => {
  const { tracker } = await scheduled('2027-03-27 20:00', { times: ['02:30'] }, 'Europe/Berlin');
  expect(plannedAlerts(tracker.state, tracker.clock.now)[0].body).toBe('Your 03:30 reminder.');
});

test('an edit leaves a pending time that it does not touch, and an extra dose an extra', async () => {
  const plan = await scheduled('2027-01-06 08:00', { times: ['08:00', '18:00'] });
  await plan.log();
  await plan.goTo('2027-01-06 17:00');
  await plan.log({ reminderId: null });
  const evening = plan.reminders('2027-01-06')[1];
  await plan.edit({ times: ['18:00'] });
  expect(plan.on('2027-01-06')).toEqual(['08:00 completed', '18:00 pending']);
  expect(plan.tracker.state.reminders.get(evening.id)).toMatchObject({
    time: '18:00',
    status: 'pending',
  });
});

test('a protocol can be edited after its last dose, and ended by a date in the past', async () => {
  const plan = await scheduled('2027-01-06 08:00', { ...weekly(3), endDate: '2027-01-10' });
  await plan.goTo('2027-01-08 08:00');
  expect(await plan.edit({ name: 'Renamed' })).toEqual({ protocolId: plan.id, staysEnded: false });
  await plan.edit({ endDate: '2027-01-07' });
  expect(plan.tracker.state.protocols.get(plan.id).status).toBe('ended');
  expect(await plan.edit({ name: 'Over', endDate: '2027-01-07' })).toHaveProperty(
    'staysEnded',
    true,
  );
  await expect(plan.edit({ startDate: '2027-01-07' })).rejects.toThrow('no day between');
});

test('a later end date carries on a protocol that ran out, with nothing missed between', async () => {
  const plan = await scheduled('2027-01-06 08:00', { endDate: '2027-01-06' });
  await plan.log();
  await plan.goTo('2027-01-10 07:00');
  await plan.edit({ endDate: '2027-01-11' });
  expect(plan.tracker.state.reminders.all().map(({ date }) => date.slice(8))).toEqual([
    '06',
    '10',
    '11',
  ]);
});

test('a protocol that the user ended stays ended', async () => {
  const plan = await scheduled('2027-01-06 10:00', { times: ['20:00'] });
  const { log } = await plan.log();
  await plan.tracker.run(endAgreed, plan);
  await plan.edit({ endDate: '2027-06-01' });
  await expect(plan.tracker.run(pauseProtocol, plan)).rejects.toThrow('has ended');
  await expect(plan.tracker.run(resumeProtocol, plan)).rejects.toThrow('has ended');
  await plan.tracker.run(deleteDose, log);
  expect(plan.tracker.state.reminders.size).toBe(0);
});

test('a time offered on resuming lapses, but a deleted dose from before is missed', async () => {
  const plan = await scheduled('2027-01-06 08:00');
  const { log } = await plan.log();
  await plan.tracker.run(pauseProtocol, plan);
  await plan.goTo('2027-01-09 10:00');
  await plan.tracker.run(resumeProtocol, plan);
  expect(plan.on('2027-01-09')).toEqual(['08:00 pending']);
  await plan.goTo('2027-01-09 21:00');
  await plan.tracker.run(deleteDose, log);
  expect([plan.on('2027-01-06'), plan.on('2027-01-09')]).toEqual([['08:00 missed'], []]);
});

test('reminders come back when a clock that ran ahead is put right', async () => {
  const plan = await scheduled('2027-01-06 07:00');
  await plan.goTo('2027-03-06 07:00');
  await plan.goTo('2027-01-06 07:05');
  expect(plan.tracker.state.reminders.where('status', 'missed')).toEqual([]);
  expect(plannedAlerts(plan.tracker.state, plan.tracker.clock.now)[0].at).toBe(
    at('2027-01-06 08:00'),
  );
});

test('two protocols of one peptide at one time take a dose each', async () => {
  const plan = await scheduled('2027-01-06 08:00');
  await plan.edit({ id: undefined });
  await plan.log();
  await plan.log();
  expect(plan.on('2027-01-06')).toEqual(['08:00 completed', '08:00 completed']);
});

test('the next dose is known beyond the stored days', async () => {
  const plan = await scheduled('2027-01-06 08:00', { scheduleType: 'custom', everyNDays: 30 });
  await plan.log();
  const { state } = plan.tracker;
  expect(nextDose(state, state.protocols.all()).date).toBe('2027-02-05');
});

test('a dose just after midnight does not colour the new day as completed', async () => {
  const plan = await scheduled('2027-01-11 20:00', { times: ['23:00'] });
  await plan.goTo('2027-01-12 00:20');
  await plan.log();
  const [monday, tuesday] = monthGrid(plan.tracker.state, '2027-01', plan.tracker.clock.now)[2];
  expect([monday, tuesday]).toEqual([
    { day: '2027-01-11', statuses: ['completed'] },
    { day: '2027-01-12', statuses: ['pending'] },
  ]);
});

test('the current streak is the days kept since the last one missed', async () => {
  const status = fc.constantFrom('completed', 'completed', 'skipped', 'pending', 'missed', null);
  const { state } = await openTracker();
  fc.assert(
    fc.property(fc.array(status, { maxLength: 90, size: 'max' }), (days) => {
      const add = days
        .map((each, id) => ({ id, status: each, date: dayOf(at('2027-01-25') + id * DAY) }))
        .filter((reminder) => reminder.status);
      const since = days.slice(days.lastIndexOf('missed') + 1);
      expect(streaks({ reminders: state.reminders.change({ add }) }).current).toBe(
        since.filter((each) => each === 'completed' || each === 'skipped').length,
      );
    }),
  );
});

test('the Calendar calls an overdue reminder due, and starts its weeks as the device does', async () => {
  const { tracker, goTo } = await scheduled('2027-01-06 07:00');
  await goTo('2027-01-06 15:00');
  const usual = habits();
  adoptHabits({ ...usual, firstWeekday: 0 });
  const [, week] = monthGrid(tracker.state, '2027-01', tracker.clock.now);
  adoptHabits(usual);
  expect(week[3]).toEqual({ day: '2027-01-06', statuses: ['due'] });
});
