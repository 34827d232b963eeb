import { instantOf, timeOf } from '@/src/lib/time/days';
import { saveProtocol } from '@/src/store/actions/protocols';
import { upkeep } from '@/src/store/actions/upkeep';
import { openTracker } from './tracker';

export const at = (moment) => instantOf(...moment.split(' '));

/** A tracker at a moment such as "2027-01-06 09:00", with a protocol of 250 mcg daily at 08:00. */
export async function scheduled(moment, fields, zone = 'UTC') {
  setTimeZone(zone);
  const tracker = await openTracker({ now: at(moment) });
  const peptideId = await tracker.peptide();
  const input = {
    peptideId,
    dose: '250',
    scheduleType: 'daily',
    times: ['08:00'],
    startDate: moment.slice(0, 10),
    ...fields,
  };
  const { protocolId: id } = await tracker.run(saveProtocol, input);
  const reminders = (day) => tracker.state.reminders.between(day, day);
  return {
    tracker,
    id,
    reminders,
    on: (day) =>
      reminders(day)
        .map(({ dueAt, status }) => `${timeOf(dueAt)} ${status}`)
        .sort(),
    edit: (changes) => tracker.run(saveProtocol, { ...input, id, ...changes }),
    log: (more) => tracker.log('250 mcg', { peptideId, ...more }),
    goTo(next) {
      tracker.clock.now = at(next);
      return tracker.run(upkeep);
    },
  };
}
