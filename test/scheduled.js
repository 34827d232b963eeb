import { dosesAhead } from '@/src/lib/schedule/agenda';
import { doseFor } from '@/src/lib/schedule/protocols';
import { instantOf, timeOf } from '@/src/lib/time/days';
import { saveDose } from '@/src/store/actions/doses';
import { deleteProtocol, endProtocol, saveProtocol } from '@/src/store/actions/protocols';
import { upkeep } from '@/src/store/actions/upkeep';
import { agreeing } from './agreeing';
import { openTracker } from './tracker';

export const at = (moment) => instantOf(...moment.split(' '));

export const [endAgreed, deleteAgreed] = [endProtocol, deleteProtocol].map(agreeing);

export const weekly = (...weekdays) => ({ scheduleType: 'weekly', weekdays });
export const every = (everyNDays) => ({ scheduleType: 'custom', everyNDays });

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
  const { protocolId: id } = await tracker.run(agreeing(saveProtocol), input);
  const reminders = (day) =>
    tracker.state.reminders.between(day, day).sort((a, b) => a.dueAt - b.dueAt);
  const dose = { peptideId, amount: '250', unit: 'mcg', siteId: 'thigh-L' };
  return {
    tracker,
    id,
    peptideId,
    input,
    reminders,
    on: (day) =>
      reminders(day)
        .map(({ dueAt, status }) => `${timeOf(dueAt)} ${status}`)
        .sort(),
    /** The next doses, such as "01-13 08:00". */
    next: (count = 1) =>
      [...dosesAhead(tracker.state, tracker.clock.now, 120)]
        .slice(0, count)
        .map(({ date, time }) => `${date.slice(5)} ${time}`),
    edit: (changes) => tracker.run(agreeing(saveProtocol), { ...input, id, ...changes }),
    /** Logs a dose as Log Dose does, and goes ahead at any question. */
    log: (more) => tracker.run(agreeing(saveDose), { ...dose, ...more }),
    /** Presses Done on a reminder, and stops at any question. */
    done: (reminder) =>
      tracker.run(saveDose, {
        ...dose,
        ...doseFor(tracker.state, reminder),
        reminderId: reminder.id,
      }),
    goTo(next) {
      tracker.clock.now = at(next);
      return tracker.run(upkeep);
    },
  };
}
