import { plannedAlerts } from '@/src/lib/alerts/plan';
import {
  completionChoices,
  describeCompletion,
  describeOutcome,
} from '@/src/lib/schedule/completion';
import { dueReminder, missedToShow, todaysGroups } from '@/src/lib/schedule/due';
import { usualGap } from '@/src/lib/schedule/gaps';
import { monthGrid } from '@/src/lib/schedule/month';
import { doseFor } from '@/src/lib/schedule/protocols';
import { HOUR } from '@/src/lib/time/days';
import { at, every, scheduled, weekly } from '@/test/scheduled';
import { questionIn } from '@/test/tracker';
import { saveDose } from './doses';
import { keepOrCountOn, pauseProtocol, resumeProtocol } from './protocols';
import { skipReminder, snoozeReminder } from './reminders';

const firstAlert = ({ state, clock }) => plannedAlerts(state, clock.now)[0];

/** 100 mcg at 08:00 and 300 mcg at 20:00, as two protocols. */
async function morningAndEvening() {
  const plan = await scheduled('2027-01-06 07:00', { dose: '100' });
  await plan.edit({ id: undefined, dose: '300', times: ['20:00'] });
  return plan;
}

describe('which reminder a dose completes', () => {
  test.each([
    ['pending', '13:59', ['completed', 'pending']],
    ['pending', '16:59', ['completed', 'pending']],
    ['pending', '17:00', ['pending', 'completed']],
    ['skipped', '10:00', ['completed', 'pending']],
    ['skipped', '14:01', ['skipped', 'completed']],
    ['completed', '09:30', ['completed', 'pending']],
    ['completed', '14:01', ['completed', 'completed']],
  ])('08:00 is %s, and a dose at %s leaves 08:00 and 20:00 %j', async (status, time, expected) => {
    const plan = await scheduled('2027-01-06 08:00', { times: ['08:00', '20:00'] });
    if (status === 'completed') await plan.log();
    if (status === 'skipped') await plan.tracker.run(skipReminder, plan.reminders('2027-01-06')[0]);
    await plan.goTo(`2027-01-06 ${time}`);
    await plan.log();
    expect(plan.reminders('2027-01-06').map((each) => each.status)).toEqual(expected);
  });

  test('daily at 08:00: 20:30 completes that day’s, and tomorrow’s alerts', async () => {
    const { tracker, goTo, log, on } = await scheduled('2027-01-12 07:00');
    await goTo('2027-01-12 20:30');
    await log();
    expect(on('2027-01-12')).toEqual(['08:00 completed']);
    expect(firstAlert(tracker).at).toBe(at('2027-01-13 08:00'));
  });

  test('daily at 08:00, missed: 05:00 the next day completes the next', async () => {
    const { goTo, log, on } = await scheduled('2027-01-12 07:00');
    await goTo('2027-01-13 05:00');
    await log();
    expect(['2027-01-12', '2027-01-13'].flatMap(on)).toEqual(['08:00 missed', '08:00 completed']);
  });

  test('weekly, last week’s done: the day before completes the next, which does not alert', async () => {
    const { tracker, goTo, log, on } = await scheduled('2027-01-06 08:00', weekly(3));
    await log();
    await goTo('2027-01-12 08:00');
    await log();
    expect(on('2027-01-13')).toEqual(['08:00 completed']);
    expect(firstAlert(tracker).at).toBe(at('2027-01-20 08:00'));
  });

  test.each([
    ['2027-01-09 19:00', 'pending'],
    ['2027-01-09 21:00', 'completed'],
  ])('with no earlier one, a dose at %s leaves the first %s', async (moment, status) => {
    const { goTo, log, on } = await scheduled('2027-01-07 08:00', weekly(3));
    await goTo(moment);
    await log();
    expect(on('2027-01-13')).toEqual([`08:00 ${status}`]);
  });

  test.each([
    ['2027-01-11 08:00', 'completed'],
    ['2027-01-12 08:00', 'missed'],
  ])('with no later one, a dose at %s leaves the last %s', async (moment, status) => {
    const plan = await scheduled('2027-01-06 07:00', { ...weekly(3), endDate: '2027-01-06' });
    await plan.goTo(moment);
    await plan.log();
    expect(plan.on('2027-01-06')).toEqual([`08:00 ${status}`]);
  });

  test('a dose in the middle of a pause completes nothing on either side', async () => {
    const { tracker, id, goTo, log } = await scheduled('2027-01-06 07:00');
    await goTo('2027-01-06 21:00');
    await tracker.run(pauseProtocol, { id });
    await goTo('2027-01-20 07:00');
    await tracker.run(resumeProtocol, { id });
    await log({ takenAt: at('2027-01-08 07:00') });
    expect(tracker.state.reminders.where('status', 'completed')).toEqual([]);
  });

  test('on a schedule of two months, an early dose finds its reminder', async () => {
    const { goTo, log, on } = await scheduled('2027-01-06 08:00', every(60));
    await log();
    await goTo('2027-02-10 08:00');
    await log();
    expect(on('2027-03-07')).toEqual(['08:00 completed']);
  });

  test.each([
    ['100', 'mcg', ['08:00 completed', '20:00 pending']],
    ['0.3', 'mg', ['08:00 pending', '20:00 completed']],
  ])('at 14:30, %s %s goes to the reminder for that amount', async (amount, unit, expected) => {
    const { tracker, goTo, log, on } = await morningAndEvening();
    await goTo('2027-01-06 14:30');
    const due = dueReminder(tracker.state, tracker.clock.now);
    expect(doseFor(tracker.state, due).amount).toBe('100');
    await log({ amount, unit });
    expect(on('2027-01-06')).toEqual(expected);
  });

  test('is said in words, with the choices, and later in the Calendar', async () => {
    const plan = await scheduled('2027-01-11 07:00', weekly(1));
    await plan.goTo('2027-01-13 09:00');
    const { now } = plan.tracker.clock;
    const draft = { peptideId: plan.peptideId, takenAt: now };
    expect(describeCompletion(plan.tracker.state, draft, now)).toBe(
      'Completes Monday’s dose, 2 days late',
    );
    expect(completionChoices(plan.tracker.state, draft, now).map(({ label }) => label)).toEqual([
      'Mon 11 Jan at 08:00',
      'Mon 18 Jan at 08:00',
      'No reminder: an extra dose',
    ]);
    await plan.log();
    await plan.goTo('2027-01-15 09:00');
    const { state, clock } = plan.tracker;
    expect(describeOutcome(state, plan.reminders('2027-01-11')[0], clock.now)).toBe(
      '08:00 · 250 mcg · taken Wednesday, 2 days late',
    );
    const ticked = monthGrid(state, '2027-01', clock.now)
      .flat()
      .filter((cell) => cell?.statuses.includes('completed'));
    expect(ticked.map(({ day }) => day)).toEqual(['2027-01-11']);
  });
});

test('the dose that is due is found whichever peptide was logged last', async () => {
  const { tracker, peptideId, goTo, edit, log } = await scheduled('2027-01-06 07:00');
  const other = await tracker.peptide('Sample B');
  await edit({ id: undefined, peptideId: other, times: ['07:00', '09:00'] });
  await log({ peptideId: other });
  await goTo('2027-01-06 08:10');
  expect(doseFor(tracker.state, dueReminder(tracker.state, tracker.clock.now))).toMatchObject({
    peptideId,
  });
});

describe('too soon', () => {
  test.each([
    [{}, 24],
    [{ times: ['08:00', '22:00'] }, 10],
    [weekly(3), 168],
    [weekly(1, 4), 72],
    [every(6), 144],
    [{ scheduleType: 'cycling', cycleOnDays: 1, cycleOffDays: 2 }, 72],
    [{ scheduleType: 'custom', customDates: ['2027-01-10', '2027-01-20', '2027-01-24'] }, 96],
  ])('%j has a usual gap of %i hours', async (schedule, hours) => {
    const { tracker, peptideId } = await scheduled('2027-01-06 07:00', schedule);
    expect(usualGap(tracker.state, peptideId, '2027-01-06')).toBe(hours * HOUR);
  });

  test('a protocol that starts next month does not shorten the gap yet', async () => {
    const { tracker, peptideId, edit } = await scheduled('2027-01-06 07:00', weekly(3));
    await edit({ id: undefined, scheduleType: 'daily', startDate: '2027-02-06' });
    expect(usualGap(tracker.state, peptideId, '2027-01-06')).toBe(168 * HOUR);
  });

  test('is never asked of two protocols that are both taken on time', async () => {
    const { goTo, done, reminders } = await morningAndEvening();
    for (const { id, date, time } of ['2027-01-06', '2027-01-07'].flatMap(reminders)) {
      await goTo(`${date} ${time}`);
      expect(
        await questionIn(done(reminders(date).find((each) => each.id === id))),
      ).toBeUndefined();
    }
  });

  test('names the last dose and the usual gap', async () => {
    const { goTo, log, done, reminders } = await scheduled('2027-01-06 07:00', weekly(3));
    await goTo('2027-01-12 19:00');
    await log({ reminderId: null });
    await goTo('2027-01-13 08:00');
    expect((await questionIn(done(reminders('2027-01-13')[0]))).message).toBe(
      'You took 250 mcg 13 hours ago. These doses are usually 7 days apart.',
    );
  });

  test('is asked of a missed reminder that is logged after a later dose', async () => {
    const { tracker, peptideId, goTo, log, reminders } = await scheduled(
      '2027-01-06 07:00',
      weekly(3),
    );
    await goTo('2027-01-08 08:00');
    await log({ reminderId: null });
    const [{ id: reminderId, dueAt: takenAt }] = reminders('2027-01-06');
    const dose = { peptideId, amount: '250', unit: 'mcg', siteId: 'arm-L', reminderId, takenAt };
    expect((await questionIn(tracker.run(saveDose, dose))).message).toContain(
      'today at 08:00, 2 days after this dose',
    );
  });
});

describe('after a late or early dose', () => {
  async function offerFor(schedule, { due, taken }) {
    const plan = await scheduled(`${due} 07:00`, schedule);
    await plan.goTo(taken);
    const logId = (await plan.log()).log.id;
    const offer = await questionIn(plan.tracker.run(keepOrCountOn, { logId }));
    const answer = (value) =>
      plan.tracker.run(keepOrCountOn, { logId, answers: { [offer.code]: value } });
    return { ...plan, labels: offer?.choices.map(({ label }) => label), answer };
  }

  test('a weekly schedule can move to that weekday', async () => {
    const { labels, answer, next } = await offerFor(weekly(3), {
      due: '2027-01-06',
      taken: '2027-01-08 07:00',
    });
    expect(labels).toEqual([
      'Keep Wednesdays: next Wed 13 Jan',
      'Move to Fridays: next Fri 15 Jan',
    ]);
    expect(next()).toEqual(['01-13 08:00']);
    await answer('count-on');
    expect(next(2)).toEqual(['01-15 08:00', '01-22 08:00']);
  });

  test('or to the day before', async () => {
    const plan = await offerFor(
      { ...weekly(3), startDate: '2027-01-12' },
      { due: '2027-01-12', taken: '2027-01-12 09:00' },
    );
    await plan.answer('count-on');
    expect(plan.next(2)).toEqual(['01-19 08:00', '01-26 08:00']);
  });

  test('every 6 days offers both dates, and Done asks on the one that is kept', async () => {
    const plan = await offerFor(every(6), { due: '2027-02-07', taken: '2027-02-11 09:00' });
    expect(plan.labels).toEqual([
      'Keep the schedule: next Sat 13 Feb',
      'Count on from this dose: next Wed 17 Feb',
    ]);
    await plan.answer('keep');
    await plan.goTo('2027-02-13 08:00');
    expect((await questionIn(plan.done(plan.reminders('2027-02-13')[0]))).message).toContain(
      '47 hours ago',
    );
  });

  test.each([
    ['a daily dose', {}, '2027-01-07 01:00'],
    ['the same day', weekly(3), '2027-01-06 23:00'],
    ['just after midnight', { ...weekly(3), times: ['23:00'] }, '2027-01-07 00:20'],
  ])('nothing is offered for %s', async (_, schedule, taken) => {
    expect((await offerFor(schedule, { due: '2027-01-06', taken })).labels).toBeUndefined();
  });
});

describe('Today shows a missed dose', () => {
  async function missedAt(plan, moment) {
    await plan.goTo(moment);
    return missedToShow(plan.tracker.state, plan.tracker.clock.now).map(({ date }) => date);
  }

  test('of last night, all day', async () => {
    const plan = await scheduled('2027-01-06 12:00', { times: ['20:00'] });
    expect(await missedAt(plan, '2027-01-07 08:30')).toEqual(['2027-01-06']);
    expect(await missedAt(plan, '2027-01-08 08:30')).toEqual(['2027-01-07']);
  });

  test('that was the last of a course', async () => {
    const plan = await scheduled('2027-01-06 07:00', { endDate: '2027-01-06' });
    expect(await missedAt(plan, '2027-01-08 09:00')).toEqual(['2027-01-06']);
  });

  test('of a weekly schedule, until a dose or the next reminder overtakes it', async () => {
    const plan = await scheduled('2027-01-06 07:00', weekly(3));
    expect(await missedAt(plan, '2027-01-12 07:00')).toEqual(['2027-01-06']);
    expect(await missedAt(plan, '2027-01-13 08:00')).toEqual([]);
    expect(await missedAt(plan, '2027-01-14 07:00')).toEqual(['2027-01-13']);
    await plan.log({ reminderId: null });
    expect(await missedAt(plan, '2027-01-15 07:00')).toEqual([]);
  });
});

test('a snooze moves the alert, and the dose is missed when it would have been', async () => {
  const { tracker, goTo, reminders, on } = await scheduled('2027-01-06 07:00');
  await goTo('2027-01-06 08:05');
  await tracker.run(snoozeReminder, reminders('2027-01-06')[0]);
  expect(firstAlert(tracker)).toMatchObject({
    at: at('2027-01-06 08:35'),
    data: { date: '2027-01-06', time: '08:00' },
  });
  await goTo('2027-01-06 19:59');
  expect(on('2027-01-06')).toEqual(['08:00 pending']);
  await goTo('2027-01-06 20:00');
  await expect(tracker.run(snoozeReminder, reminders('2027-01-06')[0])).rejects.toThrow(
    'no longer due',
  );
});

describe('protocols that share a syringe', () => {
  async function shared() {
    const plan = await scheduled('2027-01-06 07:00');
    const peptideId = await plan.tracker.peptide('Sample B');
    await plan.edit({ id: undefined, peptideId, times: ['08:00', '20:00'], sharesWith: [plan.id] });
    const sizes = () =>
      todaysGroups(plan.tracker.state, plan.tracker.clock.now).map((g) => g.length);
    return { ...plan, sizes };
  }

  test('have one card and one alert when they are due together, and snooze together', async () => {
    const { tracker, sizes, reminders } = await shared();
    expect(sizes()).toEqual([2, 1]);
    await tracker.run(snoozeReminder, reminders('2027-01-06')[1]);
    const alerts = plannedAlerts(tracker.state, tracker.clock.now).slice(0, 3);
    expect(alerts.map((alert) => alert.at)).toEqual(
      ['06 08:30', '06 20:00', '07 08:00'].map((m) => at(`2027-01-${m}`)),
    );
  });

  test('part when one is skipped, or is edited not to share', async () => {
    const { tracker, sizes, reminders, edit } = await shared();
    await tracker.run(skipReminder, reminders('2027-01-06')[0]);
    expect(sizes()).toEqual([1, 1, 1]);
    await tracker.undo();
    await edit({ sharesWith: [] });
    expect(sizes()).toEqual([1, 1, 1]);
  });

  test('must be of different peptides', async () => {
    const { id, edit } = await shared();
    await expect(edit({ id: undefined, sharesWith: [id] })).rejects.toThrow('same peptide');
  });
});
