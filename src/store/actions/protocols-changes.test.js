import { plannedAlerts } from '@/src/lib/alerts/plan';
import { todaysGroups } from '@/src/lib/schedule/due';
import { nameReminder, writeReminderDose } from '@/src/lib/schedule/describe';
import { agreeing } from '@/test/agreeing';
import { at, every, scheduled, weekly, deleteAgreed, endAgreed } from '@/test/scheduled';
import { contentsOf } from '@/test/tracker';
import { deleteDose } from './doses';
import { pauseProtocol, resumeProtocol, saveProtocol } from './protocols';
import { skipReminder } from './reminders';

const alertTimes = ({ state, clock }, count) =>
  plannedAlerts(state, clock.now)
    .slice(0, count)
    .map((alert) => alert.at);

describe('Wednesday’s dose was taken on Friday at 09:00', () => {
  async function takenLate(schedule = weekly(3)) {
    const plan = await scheduled('2027-02-10 07:00', schedule);
    await plan.goTo('2027-02-12 09:00');
    await plan.log();
    await plan.goTo('2027-02-12 10:30');
    return plan;
  }

  test.each(['08:00', '20:00'])('Fridays at %s start next week', async (time) => {
    const { edit, next, on } = await takenLate();
    await edit({ ...weekly(5), times: [time] });
    expect(next(2)).toEqual([`02-19 ${time}`, `02-26 ${time}`]);
    expect(on('2027-02-10')).toEqual(['08:00 completed']);
  });

  test.each([
    ['ended', endAgreed],
    ['deleted', deleteAgreed],
    ['paused', pauseProtocol],
  ])('so does a Friday protocol that replaces it once it is %s', async (_, stop) => {
    const { tracker, id, edit, next } = await takenLate();
    await tracker.run(stop, { id });
    await edit({ id: undefined, ...weekly(5), times: ['20:00'], startDate: '2027-02-12' });
    expect(next()).toEqual(['02-19 20:00']);
  });

  test('so does every 7 days from a start date moved to today', async () => {
    const { edit, next } = await takenLate(every(7));
    await edit({ startDate: '2027-02-12' });
    expect(next()).toEqual(['02-19 08:00']);
  });

  test('no later edit, pause or resume brings tonight’s back', async () => {
    const { tracker, id, edit, next } = await takenLate();
    const fridays = { ...weekly(5), times: ['20:00'] };
    await edit(fridays);
    await edit({ ...fridays, dose: '300' });
    await tracker.run(pauseProtocol, { id });
    await tracker.run(resumeProtocol, { id });
    expect(next()).toEqual(['02-19 20:00']);
  });
});

describe('today’s untaken dose', () => {
  test('stays, and alerts, when its new time is past', async () => {
    const { tracker, goTo, edit, next } = await scheduled('2027-01-06 12:00', { times: ['21:00'] });
    await goTo('2027-01-06 19:00');
    await edit({ times: ['07:30'] });
    await edit({ times: ['07:30'], dose: '300' });
    expect(next(3)).toEqual(['01-06 21:00', '01-07 07:30', '01-08 07:30']);
    expect(alertTimes(tracker, 2)).toEqual([at('2027-01-06 21:00'), at('2027-01-07 07:30')]);
  });

  test('moves to a time still ahead, even once it is missed', async () => {
    const { goTo, edit, on } = await scheduled('2027-01-06 07:00');
    await goTo('2027-01-06 20:30');
    await edit({ times: ['21:00'] });
    expect(on('2027-01-06')).toEqual(['21:00 pending']);
  });

  test('moves over midnight, and is then not missed', async () => {
    const { goTo, edit, next, on } = await scheduled('2027-01-06 15:00', { times: ['23:00'] });
    await edit({ times: ['00:00'] });
    expect(next(2)).toEqual(['01-07 00:00', '01-08 00:00']);
    await goTo('2027-01-07 11:30');
    expect(on('2027-01-06')).toEqual([]);
  });

  test('outlasts a change of weekday, and the new day keeps its distance', async () => {
    const { edit, next } = await scheduled('2027-01-06 07:00', weekly(3));
    await edit(weekly(5));
    expect(next(2)).toEqual(['01-06 08:00', '01-15 08:00']);
  });

  test('moves to tomorrow on a weekly schedule', async () => {
    const { edit, next } = await scheduled('2027-01-06 07:00', weekly(3));
    await edit(weekly(4));
    expect(next(2)).toEqual(['01-07 08:00', '01-14 08:00']);
  });

  test('goes when its time is taken out, or the start is put off', async () => {
    const { edit, next } = await scheduled('2027-01-06 07:00', { times: ['08:00', '20:00'] });
    await edit({ times: ['08:00'] });
    expect(next(2)).toEqual(['01-06 08:00', '01-07 08:00']);
    await edit({ times: ['08:00'], startDate: '2027-01-10' });
    expect(next()).toEqual(['01-10 08:00']);
  });

  test('takes a new dose, and is still missed if nobody answers it', async () => {
    const { tracker, goTo, edit, reminders, on } = await scheduled('2027-01-06 07:00');
    await goTo('2027-01-06 09:00');
    await edit({ dose: '300' });
    await goTo('2027-01-06 21:00');
    expect(on('2027-01-06')).toEqual(['08:00 missed']);
    expect(writeReminderDose(tracker.state, reminders('2027-01-06')[0])).toContain('300 mcg');
  });
});

describe('a dose that is taken or skipped does not come back', () => {
  test.each([
    ['08:00', '07:40', '01-07 07:40'],
    ['08:00', '21:00', '01-07 21:00'],
    ['23:00', '00:00', '01-08 00:00'],
  ])('%s done, then changed to %s: next is %s', async (from, to, expected) => {
    const { log, edit, next } = await scheduled(`2027-01-06 ${from}`, { times: [from] });
    await log();
    await edit({ times: [to] });
    expect(next()).toEqual([expected]);
  });

  test('after a skip', async () => {
    const { tracker, reminders, edit, on } = await scheduled('2027-01-06 07:00');
    await tracker.run(skipReminder, reminders('2027-01-06')[0]);
    await edit({ times: ['12:00'] });
    expect(on('2027-01-06')).toEqual(['08:00 skipped']);
  });

  test('unless it is deleted, and then only once', async () => {
    const { tracker, log, edit, on } = await scheduled('2027-01-06 08:00');
    const taken = await log();
    await edit({ times: ['21:00'] });
    await tracker.run(deleteDose, taken.log);
    expect(on('2027-01-06')).toEqual(['08:00 pending']);
  });

  test.each([
    ['deleted', deleteAgreed],
    ['ended', endAgreed],
    ['paused', pauseProtocol],
  ])('in a protocol that replaces a %s one', async (_, stop) => {
    const { tracker, id, log, edit, on } = await scheduled('2027-01-06 08:05');
    await log();
    await tracker.run(stop, { id });
    await edit({ id: undefined, times: ['12:00'] });
    expect(on('2027-01-06')).toEqual(['08:00 completed']);
  });

  test.each([
    ['08:00', endAgreed],
    ['21:00', endAgreed],
    ['21:00', deleteAgreed],
  ])('in one at %s that is made before the old one is stopped', async (time, stop) => {
    const { tracker, id, input, goTo, log, next } = await scheduled('2027-01-05 08:00');
    await goTo('2027-01-06 08:30');
    await log();
    await tracker.run(agreeing(saveProtocol), { ...input, startDate: '2027-01-06', times: [time] });
    await tracker.run(stop, { id });
    expect(next()).toEqual([`01-07 ${time}`]);
  });

  test('but a second protocol has its own', async () => {
    const { log, edit, on } = await scheduled('2027-01-06 08:05');
    await log();
    await edit({ id: undefined, times: ['12:00'] });
    expect(on('2027-01-06')).toEqual(['08:00 completed', '12:00 pending']);
  });
});

test('a time that is added after it has passed starts tomorrow', async () => {
  const { goTo, edit, next } = await scheduled('2027-01-06 07:00', { times: ['22:00'] });
  await goTo('2027-01-06 15:00');
  await edit({ times: ['12:00', '22:00'] });
  expect(next(2)).toEqual(['01-06 22:00', '01-07 12:00']);
});

test.each(['08', '09', '10'])(
  'every 3 days becomes 7 on the %sth: it counts from the last dose',
  async (day) => {
    const { log, goTo, edit, next } = await scheduled('2027-02-01 07:00', every(3));
    await goTo('2027-02-07 08:00');
    await log();
    await goTo(`2027-02-${day} 07:00`);
    await edit(every(7));
    await edit({ ...every(7), dose: '300' });
    expect(next(2)).toEqual(['02-14 08:00', '02-21 08:00']);
  },
);

describe('an earlier time of today is offered, and lapses', () => {
  test('in a new protocol', async () => {
    const { goTo, on } = await scheduled('2027-01-06 19:30');
    expect(on('2027-01-06')).toEqual(['08:00 pending']);
    await goTo('2027-01-06 20:01');
    expect(on('2027-01-06')).toEqual([]);
  });

  test('through an edit', async () => {
    const { goTo, edit, on } = await scheduled('2027-01-06 19:30');
    await edit({ dose: '300' });
    await goTo('2027-01-06 20:01');
    expect(on('2027-01-06')).toEqual([]);
  });

  test('unless a dose covers it', async () => {
    const { log, goTo, edit, on } = await scheduled('2027-01-06 09:15', {
      startDate: '2027-03-01',
    });
    await log();
    await goTo('2027-01-06 20:30');
    await edit({ id: undefined, startDate: '2027-01-06', times: ['08:00', '21:00'] });
    expect(on('2027-01-06')).toEqual(['21:00 pending']);
  });

  test('as one taken during the pause does', async () => {
    const { tracker, id, log, goTo, on } = await scheduled('2027-01-06 07:00');
    await tracker.run(pauseProtocol, { id });
    await goTo('2027-01-09 09:00');
    await log();
    await tracker.run(resumeProtocol, { id });
    expect(on('2027-01-09')).toEqual(['08:00 completed']);
  });
});

test.each([
  ['2027-01-07 00:30', ['22:00 pending']],
  ['2027-01-07 10:30', []],
])('22:00 is untaken and paused at 00:30; resuming at %s leaves %j', async (moment, expected) => {
  const { tracker, id, goTo, on } = await scheduled('2027-01-06 12:00', { times: ['22:00'] });
  await goTo('2027-01-07 00:30');
  await tracker.run(pauseProtocol, { id });
  expect(on('2027-01-06')).toEqual([]);
  await goTo(moment);
  await tracker.run(resumeProtocol, { id });
  expect(on('2027-01-06')).toEqual(expected);
});

test('a missed reminder keeps its dose and peptide through edits and deletion', async () => {
  const { tracker, id, goTo, edit, reminders } = await scheduled('2027-01-06 07:00');
  await goTo('2027-01-07 07:00');
  const reads = (day) => writeReminderDose(tracker.state, reminders(day)[0]);
  await edit({ dose: '500' });
  expect(['2027-01-06', '2027-01-07'].map(reads)).toEqual([
    'Sample A · 250 mcg',
    'Sample A · 500 mcg',
  ]);
  await goTo('2027-01-08 07:00');
  await edit({ dose: '1', unit: 'mg', peptideId: await tracker.peptide('Sample B') });
  await goTo('2027-01-09 07:00');
  await tracker.run(deleteAgreed, { id });
  expect(['2027-01-06', '2027-01-07', '2027-01-08'].map(reads)).toEqual([
    'Sample A · 250 mcg',
    'Sample A · 500 mcg',
    'Sample B · 1 mg',
  ]);
});

test('a dose keeps its peptide’s name when its protocol gets another', async () => {
  const { tracker, log, edit } = await scheduled('2027-01-06 08:05');
  await log();
  await edit({ peptideId: await tracker.peptide('Sample B') });
  const [[today]] = todaysGroups(tracker.state, tracker.clock.now);
  expect(nameReminder(tracker.state, today)).toBe('Sample A');
});

test('a new name is no new phase', async () => {
  const { tracker, id, edit } = await scheduled('2027-01-06 07:00');
  await edit({ name: 'Mornings' });
  expect(tracker.state.protocols.get(id)).toMatchObject({
    name: 'Mornings',
    phases: { length: 1 },
  });
});

describe.each([
  ['an edit', ({ edit }) => edit({ times: ['21:00'], dose: '500' })],
  ['a pause', ({ tracker, id }) => tracker.run(pauseProtocol, { id })],
  ['an end', ({ tracker, id }) => tracker.run(endAgreed, { id })],
  ['a deletion', ({ tracker, id }) => tracker.run(deleteAgreed, { id })],
])('undoing %s', (_, change) => {
  async function underWay() {
    const plan = await scheduled('2027-01-04 08:00');
    await plan.log();
    await plan.goTo('2027-01-06 23:59');
    return plan;
  }

  test('puts everything back', async () => {
    const plan = await underWay();
    const before = contentsOf(plan.tracker.state);
    await change(plan);
    await plan.tracker.undo();
    expect(contentsOf(plan.tracker.state)).toEqual(before);
  });

  test('gives the reminders of an untouched protocol, though midnight came between', async () => {
    const [changed, untouched] = [await underWay(), await underWay()];
    await change(changed);
    const { lastUndo } = changed.tracker;
    for (const plan of [changed, untouched]) await plan.goTo('2027-01-07 00:01');
    await changed.tracker.undo(lastUndo);
    const read = ({ tracker: { state } }) =>
      state.reminders.all().map((r) => [r.date, r.time, r.status, writeReminderDose(state, r)]);
    expect(read(changed)).toEqual(read(untouched));
  });
});
