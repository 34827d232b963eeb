import { writeReminderDose } from '@/src/lib/schedule/describe';
import { agreeing } from '@/test/agreeing';
import { scheduled } from '@/test/scheduled';
import { restoreBackup } from '../actions/all-data';
import { deleteDose } from '../actions/doses';
import { upkeep } from '../actions/upkeep';
import { readBackup } from '../backup/read';
import { writeBackup } from '../backup/write';

/** Restores the tracker's own backup, after `alter` has changed the file in place. */
async function restoreAltered({ tracker }, alter) {
  const file = JSON.parse(writeBackup(tracker.state, tracker.clock.now));
  alter(file);
  await tracker.run(agreeing(restoreBackup), readBackup(JSON.stringify(file)));
  await tracker.run(upkeep);
}

function asVersionOne(file, fields) {
  file.protocols = file.protocols.map(({ phases, changedAt, ranOut, ...protocol }) => ({
    ...protocol,
    ...fields,
  }));
  file.reminders = file.reminders.map(({ phase, ...reminder }) => reminder);
}

test('a protocol with no phases opens as one, and does not repeat a dose whose time was changed', async () => {
  const plan = await scheduled('2027-01-06 08:00');
  const { log } = await plan.log();
  await plan.edit({ times: ['21:00'] });
  await restoreAltered(plan, (file) => asVersionOne(file, { plannedThrough: '2027-01-20' }));
  expect(plan.tracker.state.protocols.get(plan.id).phases).toHaveLength(1);
  expect(plan.next(2)).toEqual(['01-07 21:00', '01-08 21:00']);
  await plan.tracker.run(deleteDose, log);
  expect(plan.on('2027-01-06')).toEqual(['08:00 pending']);
});

test('a file whose reminders stop carries on from its last one', async () => {
  const plan = await scheduled('2027-01-06 08:00', { times: ['08:00', '20:00'] });
  await plan.log();
  plan.tracker.clock.now = Date.parse('2027-01-07T09:00:00Z');
  await restoreAltered(plan, (file) => {
    asVersionOne(file);
    file.reminders = file.reminders.filter(({ status }) => status !== 'pending');
  });
  expect(['2027-01-06', '2027-01-07'].flatMap(plan.on)).toEqual([
    '08:00 completed',
    '20:00 missed',
    '08:00 pending',
    '20:00 pending',
  ]);
});

test('a file with no reminders starts today, with nothing missed', async () => {
  const plan = await scheduled('2027-01-06 07:00');
  await plan.goTo('2027-02-06 07:00');
  await restoreAltered(plan, (file) => {
    asVersionOne(file);
    file.reminders = [];
  });
  expect(plan.tracker.state.reminders.all()[0]).toMatchObject({
    date: '2027-02-06',
    status: 'pending',
  });
  expect(plan.tracker.state.protocols.get(plan.id).phases).toHaveLength(1);
});

test('a reminder missed before version 1 changed the dose names no dose', async () => {
  const plan = await scheduled('2027-01-06 07:00');
  await plan.goTo('2027-01-08 07:00');
  await restoreAltered(plan, (file) =>
    asVersionOne(file, { doseChangedAt: '2027-01-07T07:00:00Z' }),
  );
  const reads = (day) => writeReminderDose(plan.tracker.state, plan.reminders(day)[0]);
  expect(['2027-01-06', '2027-01-07'].map(reads)).toEqual([null, 'Sample A · 250 mcg']);
});

test('a dose that was changed by hand in a file holds from now', async () => {
  const plan = await scheduled('2027-01-06 07:00');
  await plan.goTo('2027-01-07 07:00');
  await restoreAltered(plan, (file) => (file.protocols[0].dose = 300));
  const reads = (day) => writeReminderDose(plan.tracker.state, plan.reminders(day)[0]);
  expect(['2027-01-06', '2027-01-07'].map(reads)).toEqual([
    'Sample A · 250 mcg',
    'Sample A · 300 mcg',
  ]);
});
