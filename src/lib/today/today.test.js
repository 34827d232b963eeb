import fc from 'fast-check';
import { dueInjection } from '@/src/lib/doses/due';
import { SYRINGES } from '@/src/lib/draw/syringes';
import { dueReminder } from '@/src/lib/schedule/due';
import { skipReminder, snoozeReminder } from '@/src/store/actions/reminders';
import { pauseProtocol } from '@/src/store/actions/protocols';
import { rememberSyringe, updateSettings } from '@/src/store/actions/settings';
import { scheduled } from '@/test/scheduled';
import { at, dailyUser, newUser, weeklyUser } from '@/test/today-scenes';
import { todaysAgenda } from './agenda';
import { describeLastDoses, describeNextDose, describeTaken, writeLevelsOnScale } from './describe';
import { firstRunStep, reminderTimeFor, simpleSchedules } from './first-run';
import { sectionsThatFit } from './fold';
import { newBadges } from './new-badges';
import { daysBetweenDoses, peptideOutlooks } from './outlook';

beforeEach(() => setTimeZone('Europe/Berlin'));

const timesOf = (entries) => entries.map(({ reminders }) => reminders[0].time);
const ask = ({ tracker }, rule, ...more) => rule(tracker.state, ...more, tracker.clock.now);

describe('a dose just after midnight', () => {
  async function nightly(times = ['00:15']) {
    const plan = await scheduled('2027-01-06 13:00', { times });
    const agenda = () => ask(plan, todaysAgenda);
    async function shownAt(moment) {
      await plan.goTo(`2027-01-${moment}`);
      const { due, later } = agenda();
      return { due: timesOf(due), later: timesOf(later) };
    }
    return { ...plan, agenda, shownAt };
  }
  const NOTHING = { due: [], later: [] };

  test('has its card from two hours before, and tomorrow’s other doses have none', async () => {
    const { shownAt } = await nightly(['00:15', '01:00']);
    expect(await shownAt('06 22:14')).toEqual(NOTHING);
    for (const moment of ['06 22:15', '06 23:30']) {
      expect(await shownAt(moment)).toEqual({ due: ['00:15'], later: [] });
    }
  });

  test('is taken once: Done asks nothing, and no card comes back after midnight', async () => {
    const { shownAt, agenda, done, on } = await nightly();
    await shownAt('06 23:30');
    await done(agenda().due[0].reminders[0]);
    expect(on('2027-01-07')).toEqual(['00:15 completed']);
    for (const moment of ['06 23:31', '07 00:15']) {
      expect(await shownAt(moment)).toEqual(NOTHING);
      expect(agenda().taken).toHaveLength(1);
    }
  });

  test('is what Log Dose opens on while it has its card', async () => {
    const plan = await nightly();
    await plan.shownAt('06 22:15');
    expect(ask(plan, dueReminder)).toBe(plan.agenda().due[0].reminders[0]);
  });

  test('shows as skipped once it is', async () => {
    const { shownAt, agenda, tracker } = await nightly();
    await shownAt('06 23:30');
    await tracker.run(skipReminder, { id: agenda().due[0].reminders[0].id });
    expect(agenda()).toMatchObject({ due: [], skipped: [{ date: '2027-01-07' }] });
  });

  test('waits while its protocol’s evening dose is open, or was only just taken', async () => {
    const { shownAt, agenda, done } = await nightly(['00:15', '18:00']);
    expect(await shownAt('06 23:30')).toEqual({ due: ['18:00'], later: [] });
    await done(agenda().due[0].reminders[0]);
    expect(await shownAt('06 23:31')).toEqual(NOTHING);
  });
});

describe('the agenda', () => {
  test.each([
    ['05:59', [], ['08:00', '08:00', '14:00', '22:00'], []],
    ['06:00', ['08:00', '08:00'], ['14:00', '22:00'], []],
    ['19:59', ['08:00', '08:00', '14:00'], ['22:00'], []],
    ['20:00', ['14:00', '22:00'], [], ['08:00', '08:00']],
  ])('at %s a dose is due, later or missed', async (time, ...expected) => {
    const user = await dailyUser();
    await user.goTo(`01-12 ${time}`);
    const { due, later, missed } = user.agenda();
    expect([due, later, missed].map(timesOf)).toEqual(expected);
  });

  test('whenever doses are taken, each of the day’s five shows once, at a site of its own', () =>
    fc.assert(
      fc.asyncProperty(fc.uniqueArray(fc.integer({ min: 10, max: 23 })), async (hours) => {
        const user = await dailyUser();
        await user.goTo('01-12 09:00');
        for (const hour of hours.sort()) await user.takeDue(`01-12 ${hour}:05`);
        const { due, later, missed, taken } = user.agenda();
        const waiting = [...due, ...later, ...missed];
        const shown = [...waiting.flatMap(({ reminders }) => reminders), ...taken.flat()];
        expect(shown).toHaveLength(5);
        expect(new Set(waiting.map(({ siteId }) => siteId)).size).toBe(waiting.length);
      }),
      { numRuns: 15 },
    ));

  test('a protocol’s next dose stays a row until its time while the one before is open', async () => {
    const { tracker, goTo } = await scheduled('2027-01-06 07:00', { times: ['08:00', '16:00'] });
    const dueAt = async (time) => {
      await goTo(`2027-01-06 ${time}`);
      return timesOf(todaysAgenda(tracker.state, tracker.clock.now).due);
    };
    expect([await dueAt('14:30'), await dueAt('16:00')]).toEqual([['08:00'], ['08:00', '16:00']]);
  });

  test('a snoozed dose is quiet until its reminder, and is missed no sooner or later', async () => {
    const user = await weeklyUser();
    await user.goTo('02-01 20:00');
    await user.tracker.run(snoozeReminder, { id: user.agenda().due[0].reminders[0].id });
    for (const [moment, kind] of [
      ['02-01 20:29', 'later'],
      ['02-01 20:30', 'due'],
      ['02-02 07:59', 'due'],
      ['02-02 08:00', 'missed'],
    ]) {
      await user.goTo(moment);
      expect(timesOf(user.agenda()[kind])).toEqual(['20:00']);
    }
  });

  test('a dose with no protocol shows its own time, amount and site', async () => {
    const user = await newUser();
    await user.goTo('01-11 10:40');
    await user.tracker.log('300 mcg', { peptideId: await user.tracker.peptide('Sample') });
    expect(ask(user, describeTaken, user.agenda().taken[0])).toEqual({
      title: 'Sample · 300 mcg',
      detail: 'Taken 10:40 · left thigh',
    });
  });

  test('a dose taken the evening before its reminder says so on the day', async () => {
    const user = await weeklyUser();
    await user.goTo('01-31 21:00');
    await user.tracker.log('2.5 mg', { vialId: user.tracker.state.vials.all()[0].id });
    await user.goTo('02-01 20:00');
    const { due, taken } = user.agenda();
    expect(due).toEqual([]);
    expect(ask(user, describeTaken, taken[0]).detail).toMatch('Taken yesterday at 21:00');
  });
});

test('a shared syringe has running marks, and each peptide’s last dose where they differ', async () => {
  const user = await dailyUser();
  await user.goTo('01-12 12:00');
  const { reminders } = user.agenda().later[0];
  const { levelsMl, syringe, doses } = ask(user, dueInjection, reminders, { siteId: 'thigh-L' });
  const peptides = doses.map(({ peptide }) => peptide);
  expect(writeLevelsOnScale(levelsMl, syringe)).toBe('10, then 18 units, U-100');
  expect(ask(user, describeLastDoses, peptides)).toBe('Last: yesterday, 22:04');
  await user.tracker.log('200 mcg', { peptideId: peptides[1].id, reminderId: null });
  expect(ask(user, describeLastDoses, peptides)).toBe(
    'Last Modified GRF 1-29: yesterday, 22:04\nLast Ipamorelin: today, 12:00',
  );
});

describe('between doses', () => {
  test('the days run from the last dose to the next', async () => {
    const user = await weeklyUser();
    await user.goTo('01-28 09:00');
    const [outlook] = ask(user, peptideOutlooks);
    const kinds = daysBetweenDoses(outlook, at('01-28 09:00')).map(({ kind }) => kind);
    expect(kinds.join(' ')).toBe('taken past past today ahead ahead ahead next');
  });

  test('the next dose has no units when the open vial will not cover it', async () => {
    const user = await newUser();
    await user.plan(await user.stock('Sample', '5 mg', { spares: 1 }), '2 mg', ['08:00']);
    const nextAmount = () =>
      ask(user, describeNextDose, ask(user, peptideOutlooks)[0], { withSite: false }).lines[0];
    await user.takeDue('01-11 08:00');
    expect(nextAmount()).toBe('2 mg · 80 units');
    await user.takeDue('01-12 08:00');
    expect(nextAmount()).toBe('2 mg');
  });

  test('units on a U-40 syringe say so', async () => {
    const user = await weeklyUser();
    const syringeId = SYRINGES.find(({ scale }) => scale === 'U-40').id;
    await user.tracker.run(rememberSyringe, {
      syringeId,
      vialId: user.tracker.state.vials.all()[0].id,
    });
    const { lines } = ask(user, describeNextDose, ask(user, peptideOutlooks)[0], {});
    expect(lines[0]).toBe('2.5 mg · 10 units, U-40');
  });

  test('a paused peptide stays, and one left long ago goes unless it is the only one', async () => {
    const user = await newUser();
    const names = () => ask(user, peptideOutlooks).map(({ peptide }) => peptide.name);
    await user.tracker.log('1 mg', { peptideId: await user.tracker.peptide('Old') });
    await user.goTo('06-01 09:00');
    expect(names()).toEqual(['Old']);
    const id = await user.plan(await user.stock('New', '5 mg'), '250 mcg', ['20:00']);
    await user.tracker.run(pauseProtocol, { id });
    expect(names()).toEqual(['New']);
  });
});

test('a badge is news for three days, or until it is seen', async () => {
  const user = await dailyUser();
  const codes = () => ask(user, newBadges).map(({ code }) => code);
  expect(codes()).toEqual(['first-log']);
  await user.tracker.run(updateSettings, { seenBadgeCodes: ['first-log'] });
  expect(codes()).toEqual([]);
  await user.tracker.run(updateSettings, { seenBadgeCodes: null });
  await user.goTo('01-14 09:00');
  expect(codes()).toEqual([]);
});

test.each([
  [[6, 1, 1], 2],
  [[6, 6], 1],
  [[1, 0, 4], 3],
  [[7.5, 4], 0],
])('of sections %j high, %i fit in a room of 7', (heights, above) => {
  expect(sectionsThatFit(heights, 7)).toBe(above);
});

test('the first run follows what is saved, and repeats the user’s own dose', async () => {
  const user = await newUser();
  const { tracker } = user;
  expect(firstRunStep(tracker.state)).toBe('vial');
  const peptideId = await user.stock('Sample', '5 mg');
  expect(firstRunStep(tracker.state)).toBe('dose');
  await user.goTo('01-11 09:14');
  const { log } = await tracker.log('250 mcg', { peptideId });
  expect(firstRunStep(tracker.state)).toBe('reminder');
  expect(reminderTimeFor(log)).toBe('09:00');
  expect(simpleSchedules(log, '09:00').map(({ protocol }) => protocol)).toMatchObject([
    { dose: '250', unit: 'mcg', scheduleType: 'daily', times: ['09:00'] },
    { dose: '250', unit: 'mcg', scheduleType: 'weekly', weekdays: [1] },
  ]);
  await user.plan(peptideId, '250 mcg', ['09:00']);
  expect(firstRunStep(tracker.state)).toBeNull();
});
