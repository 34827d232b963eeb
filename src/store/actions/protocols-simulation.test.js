import fc from 'fast-check';
import { plannedAlerts } from '@/src/lib/alerts/plan';
import { nextDose } from '@/src/lib/schedule/agenda';
import { slotKey } from '@/src/lib/schedule/days';
import { isAnswered, isPending } from '@/src/lib/schedule/pending';
import { scheduleOf } from '@/src/lib/schedule/patterns';
import { currentPhase, doseFor } from '@/src/lib/schedule/protocols';
import { DAY, dayOf, HOUR, instantOf, MINUTE } from '@/src/lib/time/days';
import { agreeing } from '@/test/agreeing';
import { every, scheduled, weekly, deleteAgreed, endAgreed } from '@/test/scheduled';
import { questionIn } from '@/test/tracker';
import { saveDose } from './doses';
import { keepOrCountOn, pauseProtocol, resumeProtocol, saveProtocol } from './protocols';
import { skipReminder, snoozeReminder } from './reminders';
import { upkeep } from './upkeep';

// Each with its shortest gap in hours, worked out apart from the code under test.
const SCHEDULES = [
  ...['00:00', '02:30', '08:00', '21:00', '23:00'].map((time) => [
    { scheduleType: 'daily', times: [time] },
    24,
  ]),
  [{ scheduleType: 'daily', times: ['08:00', '20:00'] }, 12],
  [{ scheduleType: 'daily', times: ['07:00', '13:00', '22:00'] }, 6],
  [{ scheduleType: 'cycling', cycleOnDays: 5, cycleOffDays: 2, times: ['22:00'] }, 24],
  ...[0, 3, 4, 5].map((day) => [{ ...weekly(day), times: [day % 2 ? '08:00' : '20:00'] }, 168]),
  [{ ...weekly(1, 4), times: ['09:00'] }, 72],
  ...[2, 3, 7].map((days) => [{ ...every(days), times: ['18:00'] }, days * 24]),
];
const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kolkata', 'Australia/Lord_Howe'];

const pick = (items, number) => items[number % items.length];

async function startUser(number) {
  const [schedule, gap] = pick(SCHEDULES, number);
  const plan = await scheduled('2027-03-01 00:00', schedule, pick(ZONES, number));
  return { ...plan, gap: gap * HOUR };
}

const protocolOf = ({ tracker, id }) => tracker.state.protocols.get(id);
const isActive = (user) => protocolOf(user).status === 'active';
const nextOf = (user) => nextDose(user.tracker.state, [protocolOf(user)]);

function waitUntil({ tracker }, instant) {
  tracker.clock.now = Math.max(tracker.clock.now, instant);
  return tracker.run(upkeep);
}

/** Logs a dose, and checks that it was asked about if and only if it was too soon. */
async function dose(user, fields, countsOn) {
  const { tracker, peptideId } = user;
  const { state, clock } = tracker;
  const limit = Math.max(HOUR, isActive(user) ? user.gap / 2 : 0);
  const isTooSoon = state.doseLogs.all().some((log) => Math.abs(clock.now - log.takenAt) < limit);
  const input = { peptideId, amount: '250', unit: 'mcg', siteId: 'thigh-L', ...fields };
  const question = await questionIn(tracker.run(saveDose, input));
  expect(Boolean(question)).toBe(isTooSoon);
  if (question) return;
  const logId = tracker.state.doseLogs.newest(1)[0].id;
  const answers = { 'count-on': countsOn ? 'count-on' : 'keep' };
  await change(user, () => tracker.run(keepOrCountOn, { logId, answers }));
}

/** Makes a change to a protocol, and checks that it leaves the past alone and doubles nothing. */
async function change(user, task) {
  const { tracker } = user;
  const before = tracker.state;
  await task();
  const { state, clock } = tracker;
  const settled = (of) =>
    of.reminders
      .all()
      .filter((each) => isAnswered(each) || (!isPending(each) && each.date < dayOf(clock.now)))
      .filter(({ id }) => before.reminders.get(id))
      .map((each) => [each.id, each.dueAt, each.status, doseFor(of, each)]);
  expect(settled(state)).toEqual(settled(before));
  const missed = state.reminders.where('status', 'missed');
  expect(missed.filter(({ id }) => before.reminders.get(id)?.status !== 'missed')).toEqual([]);

  const added = state.reminders
    .all()
    .filter((each) => isPending(each) && !before.reminders.get(each.id));
  const others = state.reminders
    .all()
    .filter((each) => each.protocolId === user.id && each.status !== 'missed');
  const [last] = state.doseLogs.newest(1);
  const scheduleIn = (of) => {
    const protocol = of.protocols.get(user.id);
    return protocol && JSON.stringify(scheduleOf(currentPhase(protocol)));
  };
  const isNewSchedule = scheduleIn(state) !== scheduleIn(before);
  for (const { id, date, time, dueAt } of added) {
    const near = others.filter(
      (each) => each.id !== id && Math.abs(instantOf(each.date, each.time) - dueAt) < user.gap / 4,
    );
    // Two reminders within a quarter of a gap are one dose twice.
    if (user.gap >= DAY) expect({ date, time, near }).toEqual({ date, time, near: [] });
    if (isNewSchedule && user.gap > DAY && last)
      expect(dueAt - last.takenAt).toBeGreaterThanOrEqual(user.gap / 2);
  }
}

function save(user, id, number) {
  const [schedule, gap] = pick(SCHEDULES, number);
  const amount = pick(['250', '300'], number >> 5);
  const startDate = id ? protocolOf(user).startDate : dayOf(user.tracker.clock.now);
  const input = { id, peptideId: user.peptideId, dose: amount, startDate, ...schedule };
  return change(user, async () => {
    const { protocolId } = await user.tracker.run(agreeing(saveProtocol), input);
    Object.assign(user, { id: protocolId, gap: gap * HOUR });
  });
}

const run = (user, action) => change(user, () => user.tracker.run(action, { id: user.id }));

async function atNext(user, offset, then) {
  await waitUntil(user, (nextOf(user)?.dueAt ?? 0) + offset);
  const next = nextOf(user);
  if (next?.id) await then(next);
}

const STEPS = {
  wait: (user, n) => waitUntil(user, user.tracker.clock.now + (n % 2880) * MINUTE),
  'press Done': (user, n) =>
    atNext(user, (n % 120) * MINUTE, ({ id }) => dose(user, { reminderId: id })),
  'dose late': (user, n) => atNext(user, ((n % 70) / 100) * user.gap, () => dose(user, {}, n % 2)),
  'dose early': (user, n) =>
    atNext(user, (-(n % 45) / 100) * user.gap, () => dose(user, {}, n % 2)),
  'dose now': (user) => dose(user, {}),
  skip: (user) => atNext(user, 0, ({ id }) => user.tracker.run(skipReminder, { id })),
  snooze: (user) => atNext(user, 0, ({ id }) => user.tracker.run(snoozeReminder, { id })),
  edit: (user, n) => save(user, user.id, n),
  'pause or resume': (user) => run(user, isActive(user) ? pauseProtocol : resumeProtocol),
  async replace(user, n) {
    await run(user, pick([endAgreed, deleteAgreed], n >> 6));
    await save(user, undefined, n);
  },
  travel(user, n) {
    setTimeZone(pick(ZONES, n));
    return waitUntil(user, user.tracker.clock.now + 9 * HOUR);
  },
};

async function checkSettled(user) {
  const { state } = user.tracker;
  const all = state.reminders.all();
  const keys = all.filter((each) => each.protocolId).map((each) => each.protocolId + slotKey(each));
  expect(new Set(keys).size).toBe(keys.length);
  await user.tracker.run(upkeep);
  expect(user.tracker.state).toBe(state);
}

function checkAlerts({ tracker: { state, clock } }) {
  const all = state.reminders.all();
  const wanted = all
    .filter(isPending)
    .map((each) => Math.max(each.snoozedUntil ?? 0, each.dueAt))
    .filter((instant) => instant > clock.now);
  const lastStored = all.at(-1)?.date;
  const alerts = plannedAlerts(state, clock.now).filter(({ data }) => data.date <= lastStored);
  expect(alerts.map(({ at }) => at)).toEqual(wanted.sort((a, b) => a - b));
}

test('a user who doses late and early, skips, edits, pauses, replaces and travels', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(10_000)), {
    minLength: 60,
    maxLength: 60,
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(1000), steps, async (number, script) => {
      const user = await startUser(number);
      for (const [name, n] of script) {
        await STEPS[name](user, n);
        checkAlerts(user);
        await checkSettled(user);
      }
    }),
    { numRuns: 50 },
  );
}, 120_000);

test('with a clock that also jumps both ways, no reminder is doubled and upkeep settles', async () => {
  const jumps = [-400, -8, -1, 1, 8, 400];
  const moves = {
    jump: ({ tracker }, n) => (tracker.clock.now += pick(jumps, n) * DAY),
    wait: ({ tracker }, n) => (tracker.clock.now += (n % 2880) * MINUTE),
    dose: (user) => user.log(),
    edit: (user, n) => user.edit(pick(SCHEDULES, n)[0]),
    'pause or resume': (user) =>
      user.tracker.run(isActive(user) ? pauseProtocol : resumeProtocol, { id: user.id }),
  };
  const script = fc.array(fc.tuple(fc.constantFrom(...Object.keys(moves)), fc.nat(10_000)), {
    minLength: 20,
    maxLength: 20,
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(1000), script, async (number, steps) => {
      const user = await startUser(number);
      for (const [name, n] of steps) {
        await moves[name](user, n);
        await user.tracker.run(upkeep);
        await checkSettled(user);
      }
    }),
    { numRuns: 30 },
  );
}, 120_000);

test('after any use, opening once under a wrong clock leaves no trace', async () => {
  const plansIn = (state) => ({
    protocols: state.protocols.all(),
    reminders: state.reminders
      .all()
      .map((each) => `${slotKey(each)} ${each.status} ${doseFor(state, each).amount}`)
      .sort(),
  });
  const hoursOut = fc.oneof(fc.integer({ min: -900, max: 900 }), fc.constantFrom(-9000, 9000));
  const names = Object.keys(STEPS).filter((name) => name !== 'travel');
  const script = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(10_000), hoursOut), {
    maxLength: 20,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(1000), script, async (number, steps) => {
      const user = await startUser(number);
      const { tracker } = user;
      for (const [name, n, hours] of steps) {
        await STEPS[name](user, n);
        const before = plansIn(tracker.state);
        for (const jump of [hours, -hours]) {
          tracker.clock.now += jump * HOUR;
          await tracker.run(upkeep);
        }
        expect(plansIn(tracker.state)).toEqual(before);
      }
    }),
    { numRuns: 40 },
  );
}, 120_000);

test.each(SCHEDULES.map((_, number) => number))(
  'a user who is always on time is never asked (schedule %i)',
  async (number) => {
    const user = await startUser(number);
    const { tracker } = user;
    while (dayOf(tracker.clock.now) < '2027-04-10') {
      await waitUntil(user, nextOf(user).dueAt);
      const { log } = await user.done(nextOf(user));
      expect(await questionIn(tracker.run(keepOrCountOn, { logId: log.id }))).toBeUndefined();
    }
    expect(tracker.state.reminders.where('status', 'missed')).toEqual([]);
  },
);
