import { saveDose } from '@/src/store/actions/doses';
import { deleteProtocol } from '@/src/store/actions/protocols';
import { at, scheduled } from '@/test/scheduled';
import { isLoggable, reminderFor } from '../schedule/matching';
import { reminderChoices } from './choices';
import { draftOf, editValues, newValues, whenOf } from './form';

const wednesdays = () => scheduled('2027-01-06 07:00', { scheduleType: 'weekly', weekdays: [3] });
const peptideIdOf = ({ state }) => state.peptides.all()[0].id;

test('a dose between two weekly reminders can complete either, and by default neither', async () => {
  const { tracker, goTo } = await wednesdays();
  await goTo('2027-01-12 08:00');
  const draft = { peptideId: peptideIdOf(tracker), takenAt: tracker.clock.now };
  const dates = reminderChoices(tracker.state, draft, draft.takenAt).map(
    ({ value }) => tracker.state.reminders.get(value)?.date,
  );
  expect(dates).toEqual(['2027-01-06', '2027-01-13', undefined]);
  expect(reminderFor(tracker.state, draft)).toBeNull();
});

test('a weekly dose taken a day early, as an extra, is named when its reminder is due', async () => {
  const { tracker, goTo, log, reminders } = await wednesdays();
  await goTo('2027-01-12 08:00');
  const early = (await log()).log;
  await goTo('2027-01-13 08:00');
  const fields = { peptideId: early.peptideId, siteId: 'arm-L' };
  const warned = () => tracker.review('250 mcg', fields).warnings.map(({ code }) => code);
  expect(warned()).toEqual(['recent-extra']);
  await tracker.edit(early, { reminderId: reminders('2027-01-06')[0].id });
  expect(warned()).toEqual([]);
});

test('a reminder that the user chose outlasts a small change of time, and a found one does not', async () => {
  const { tracker, goTo, log, reminders } = await wednesdays();
  const pinnedAt = ({ id }, moment) => {
    const edited = tracker.state.doseLogs.get(id);
    const values = { ...editValues(tracker.state, edited), when: whenOf(at(moment)) };
    return draftOf(values, { given: {}, edited }).reminderId;
  };
  await goTo('2027-01-07 09:00');
  const [{ id }] = reminders('2027-01-06');
  const late = (await log({ reminderId: id })).log;
  expect(pinnedAt(late, '2027-01-07 08:30')).toBe(id);
  expect(pinnedAt(late, '2027-01-03 09:00')).toBeUndefined();
  await goTo('2027-01-13 08:00');
  expect(pinnedAt((await log()).log, '2027-01-13 07:00')).toBeUndefined();
});

describe('a missed dose that was taken at its time', () => {
  test('is not filled in with a dose that the protocol got later', async () => {
    const { tracker, goTo, edit, reminders } = await wednesdays();
    await goTo('2027-01-08 09:00');
    const filledIn = (more) =>
      newValues(
        tracker.state,
        { reminderId: reminders('2027-01-06')[0].id, ...more },
        tracker.clock.now,
      ).dose.text;
    await edit({ times: ['09:00'] });
    expect(filledIn()).toBe('250');
    await edit({ dose: '500' });
    await edit({ dose: '500', name: 'Step two' });
    expect(filledIn()).toBe('');
    expect(filledIn({ takenNow: true })).toBe('500');
  });

  test('comes from the vial that was good then', async () => {
    const { tracker, goTo, reminders } = await wednesdays();
    const vialId = await tracker.vial('5 mg', { mix: { useBy: '2027-01-06' } });
    await goTo('2027-01-08 09:00');
    await tracker.vial('5 mg');
    const given = { reminderId: reminders('2027-01-06')[0].id };
    expect(newValues(tracker.state, given, tracker.clock.now).vialId).toBe(vialId);
  });
});

test('a deleted protocol’s missed reminder is completed once the user names the dose', async () => {
  const { tracker, id, goTo, log, reminders, on } = await wednesdays();
  await goTo('2027-01-08 09:00');
  await log();
  await tracker.run(deleteProtocol, { id });
  const [missed] = reminders('2027-01-06');
  expect(isLoggable(missed, tracker.clock.now)).toBe(true);
  const opened = newValues(tracker.state, { reminderId: missed.id }, tracker.clock.now);
  expect(opened).toMatchObject({ peptideId: null, dose: { text: '' } });
  const named = { ...opened, peptideId: peptideIdOf(tracker), dose: { text: '1', unit: 'mg' } };
  await tracker.run(saveDose, draftOf(named, { given: {} }));
  expect(on('2027-01-06')).toEqual(['08:00 completed']);
});
