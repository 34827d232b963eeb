import { plannedAlerts } from '@/src/lib/alerts/plan';
import { describeProtocol } from '@/src/lib/protocols/describe';
import { dosesAhead } from '@/src/lib/schedule/agenda';
import { pastDoses } from '@/src/lib/schedule/past';
import { stepNotice, writeStage } from '@/src/lib/schedule/stages';
import { supplyOf } from '@/src/lib/vials/supply';
import { scheduled, weekly } from '@/test/scheduled';
import { questionIn } from '@/test/tracker';
import { writeBackup } from '../backup/write';
import { pauseProtocol, resumeProtocol, saveProtocol, stayOnStep } from './protocols';
import { updateSettings } from './settings';

const step = (afterDays, dose) => ({ afterDays, dose, unit: 'mg' });
const MONDAYS = { ...weekly(1), startDate: '2027-01-11', dose: '2.5', unit: 'mg' };
const inSteps = () =>
  scheduled('2027-01-06 09:00', { ...MONDAYS, laterSteps: [step(28, '5'), step(28, '7.5')] });

/** The first day ahead of each dose, such as "5 from 02-08". */
function changesAhead({ state, clock }) {
  const firstDays = new Map();
  for (const { date, dose } of dosesAhead(state, clock.now, 200)) {
    if (!firstDays.has(dose.amount)) firstDays.set(dose.amount, date.slice(5));
  }
  return [...firstDays].map(([amount, day]) => `${amount} from ${day}`);
}

describe('2.5 mg for 4 weeks, 5 mg for 4 weeks, then 7.5 mg', () => {
  test('gives each dose from its day: ahead, in alerts and in the stock forecast', async () => {
    const { tracker, peptideId } = await inSteps();
    expect(changesAhead(tracker)).toEqual(['2.5 from 01-11', '5 from 02-08', '7.5 from 03-08']);
    await tracker.run(updateSettings, { detailedNotifications: true });
    const bodies = plannedAlerts(tracker.state, tracker.clock.now).map(({ body }) => body);
    expect([3, 4, 8].map((week) => bodies[week])).toEqual([
      'Sample A, 2.5 mg.',
      'Sample A, 5 mg.',
      'Sample A, 7.5 mg.',
    ]);
    await tracker.vial('40 mg');
    expect(supplyOf(tracker.state, peptideId, tracker.clock.now).lastDay).toBe('2027-03-08');
  });

  test('does not count paused days, through a later edit too', async () => {
    const { tracker, id, goTo, edit } = await inSteps();
    await goTo('2027-01-19 12:00');
    await tracker.run(pauseProtocol, { id });
    await goTo('2027-02-02 12:00');
    await tracker.run(resumeProtocol, { id });
    await edit({ times: ['09:00'] });
    expect(changesAhead(tracker)).toEqual(['2.5 from 02-08', '5 from 02-22', '7.5 from 03-22']);
  });

  test('says what changed on the first card of a step, until one of its doses is taken', async () => {
    const { tracker, goTo, done, reminders } = await inSteps();
    for (const day of ['2027-01-11', '2027-01-18', '2027-02-01']) {
      await goTo(`${day} 08:00`);
      expect(stepNotice(tracker.state, reminders(day)[0])).toBeNull();
      await done(reminders(day)[0]);
    }
    await goTo('2027-02-08 08:00');
    const [[first], [second]] = ['2027-02-08', '2027-02-15'].map(reminders);
    expect(writeStage(tracker.state, first)).toBe('Step 2 of 3');
    expect(stepNotice(tracker.state, first).text).toBe(
      'Step 2 starts with this dose: 5 mg. It was 2.5 mg. You took 3 of 4 doses in step 1.',
    );
    expect(stepNotice(tracker.state, second)).toBeNull();
    await goTo('2027-02-15 08:00');
    expect(stepNotice(tracker.state, second)).not.toBeNull();
    await done(second);
    expect(stepNotice(tracker.state, reminders('2027-02-22')[0])).toBeNull();
  });

  test('can stay on a step longer, which moves every later step', async () => {
    const { tracker, goTo, reminders } = await inSteps();
    await goTo('2027-02-08 09:00');
    const reminderId = reminders('2027-02-08')[0].id;
    const { code, choices } = await questionIn(tracker.run(stayOnStep, { reminderId }));
    expect(choices[1].label).toBe('2 weeks more: step 2 from Mon 22 Feb');
    await tracker.run(stayOnStep, { reminderId, answers: { [code]: choices[1].value } });
    expect(changesAhead(tracker)).toEqual(['2.5 from 02-08', '5 from 02-22', '7.5 from 03-22']);
  });

  test('is exported with the dose of the current step', async () => {
    const { tracker, goTo } = await inSteps();
    await goTo('2027-02-10 09:00');
    const [protocol] = JSON.parse(writeBackup(tracker.state, tracker.clock.now)).protocols;
    expect(protocol).toMatchObject({ dose: 5, unit: 'mg', weekdays: [1], times: ['08:00'] });
  });

  test('reads on its card with what is current first', async () => {
    const { tracker, id, goTo } = await inSteps();
    await goTo('2027-02-10 09:00');
    const { state, clock } = tracker;
    expect(describeProtocol(state, state.protocols.get(id), clock.now)).toMatchObject({
      name: 'Sample A',
      amount: '5 mg',
      next: 'Next: Mon 15 Feb at 08:00',
      stage: 'Step 2 of 3 · then 7.5 mg from Mon 8 Mar',
    });
  });

  test('never jumps a step when the current one is shortened', async () => {
    const { tracker, goTo, edit } = await inSteps();
    await goTo('2027-02-03 09:00');
    await edit({ laterSteps: [step(7, '5'), step(14, '7.5')] });
    expect(changesAhead(tracker)).toEqual(['5 from 02-08', '7.5 from 02-22']);
  });
});

test.each([
  ['2027-01-20', '5 from 02-08'],
  ['2027-04-14', '5 from 05-17'],
])('a step of 4 weeks added on %s gives %s', async (day, expected) => {
  const { tracker, goTo, edit } = await scheduled('2027-01-06 09:00', MONDAYS);
  await goTo(`${day} 09:00`);
  await edit({ laterSteps: [step(28, '5')] });
  expect(changesAhead(tracker)[1]).toBe(expected);
});

describe('five days on and two off, in a course of 8 weeks', () => {
  const cycle = {
    scheduleType: 'cycling',
    cycleOnDays: 5,
    cycleOffDays: 2,
    startDate: '2027-01-11',
  };

  test('comes back after 4 weeks off, and its cards count the weeks', async () => {
    const course = { weeksOn: 8, weeksOff: 4 };
    const { tracker, goTo, next, reminders } = await scheduled('2027-01-06 09:00', {
      ...cycle,
      course,
    });
    await goTo('2027-03-05 07:00');
    expect(next(2)).toEqual(['03-05 08:00', '04-05 08:00']);
    expect(writeStage(tracker.state, reminders('2027-01-25')[0])).toBe('week 3 of 8');
  });

  test('ends by itself if it runs once', async () => {
    const { tracker, id, goTo } = await scheduled('2027-01-06 09:00', {
      ...cycle,
      course: { weeksOn: 8 },
    });
    await goTo('2027-04-05 07:00');
    expect(tracker.state.protocols.get(id).status).toBe('ended');
    expect(tracker.state.reminders.all().at(-1).date).toBe('2027-03-05');
  });
});

test('the doses before a protocol was made follow its steps, and stop at its first reminder', async () => {
  const { tracker, id } = await scheduled('2027-01-25 09:00', {
    ...MONDAYS,
    startDate: '2027-01-04',
    laterSteps: [step(14, '5')],
  });
  const past = pastDoses(tracker.state, tracker.state.protocols.get(id), tracker.clock.now);
  expect(past.map(({ date, dose }) => `${date} ${dose.amount}`)).toEqual([
    '2027-01-04 2.5',
    '2027-01-11 2.5',
    '2027-01-18 5',
  ]);
});

describe('a dose that looks like a slip', () => {
  test('is asked about when it is unlike the last, or unlike the step before', async () => {
    const { tracker, id, input, log } = await scheduled('2027-01-06 08:00');
    await log();
    const asked = (changes) => questionIn(tracker.run(saveProtocol, { ...input, id, ...changes }));
    expect((await asked({ dose: '2500' })).message).toMatch(/250 mcg/);
    const later = (dose) => ({ laterSteps: [{ afterDays: 7, dose, unit: 'mcg' }] });
    expect((await asked(later('5000'))).message).toMatch(/5,000 mcg/);
    expect(await asked(later('500'))).toBeUndefined();
  });

  test('is not asked about again at the next edit', async () => {
    const { tracker, id, input, log, edit } = await scheduled('2027-01-06 08:00');
    await log();
    await edit({ dose: '2500' });
    const save = tracker.run(saveProtocol, { ...input, id, dose: '2500', times: ['09:00'] });
    expect(await questionIn(save)).toBeUndefined();
  });

  test('in IU, for a vial in mg, can be taken as syringe units', async () => {
    const { tracker, id, input } = await scheduled('2027-01-06 07:00');
    await tracker.vial('5 mg');
    const typed = { ...input, id, dose: '10', unit: 'IU' };
    const { code, title } = await questionIn(tracker.run(saveProtocol, typed));
    expect(title).toBe('Do you mean 10 units on the syringe?');
    await tracker.run(saveProtocol, { ...typed, answers: { [code]: 'units' } });
    const [{ dose }] = dosesAhead(tracker.state, tracker.clock.now, 1);
    expect(dose).toMatchObject({ amount: '250', unit: 'mcg' });
  });
});
