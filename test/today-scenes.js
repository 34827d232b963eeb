import { dueInjection } from '@/src/lib/doses/due';
import { exact } from '@/src/lib/numbers/exact';
import { suggestedSite } from '@/src/lib/sites/rotation';
import { instantOf } from '@/src/lib/time/days';
import { todaysAgenda } from '@/src/lib/today/agenda';
import { saveInjection } from '@/src/store/actions/doses';
import { saveProtocol } from '@/src/store/actions/protocols';
import { updateSettings } from '@/src/store/actions/settings';
import { upkeep } from '@/src/store/actions/upkeep';
import { addVials } from '@/src/store/actions/vials';
import { openTracker } from './tracker';

/** The instant of a moment in 2027, such as "01-11 08:00". */
export const at = (moment) => instantOf(...`2027-${moment}`.split(' '));

/** A user past onboarding on Monday 11 January, who can be moved through the days. */
export async function newUser() {
  const tracker = await openTracker({ now: at('01-11 06:00') });
  await tracker.run(updateSettings, { disclaimerAcceptedAt: tracker.clock.now });

  const user = {
    tracker,
    goTo(moment) {
      tracker.clock.now = at(moment);
      return tracker.run(upkeep);
    },
    agenda: () => todaysAgenda(tracker.state, tracker.clock.now),

    /** A peptide with a vial such as "5 mg" open in 2 mL, and some `spares`. */
    async stock(name, label, { parts, spares = 0 } = {}) {
      const peptideId = await tracker.peptide(name, parts);
      const [total, unit] = label.split(' ');
      const opening = { diluentMl: '2', concentration: exact(total).div(2) };
      await tracker.run(addVials, { peptideId, total, unit, opening });
      if (spares) await tracker.run(addVials, { peptideId, total, unit, count: spares });
      return peptideId;
    },

    /** A protocol of a dose such as "250 mcg", daily unless `fields` say otherwise. */
    async plan(peptideId, amount, times, fields) {
      const [dose, unit] = amount.split(' ');
      const protocol = { peptideId, dose, unit, scheduleType: 'daily', times, ...fields };
      return (await tracker.run(saveProtocol, protocol)).protocolId;
    },

    /** Presses Done on each card that is due at that moment. */
    async takeDue(moment) {
      await user.goTo(moment);
      for (const { reminders } of user.agenda().due) {
        const { state, clock } = tracker;
        const siteId = suggestedSite(state).id;
        const { injection } = dueInjection(state, reminders, { siteId }, clock.now);
        await tracker.run(saveInjection, injection);
      }
    },
  };
  return user;
}

/** 2.5 mg each Monday at 20:00, which is 25 units. The last was taken on 25 January. */
export async function weeklyUser() {
  const user = await newUser();
  const peptideId = await user.stock('Tirzepatide', '20 mg');
  await user.plan(peptideId, '2.5 mg', ['20:00'], { scheduleType: 'weekly', weekdays: [1] });
  for (const day of ['11', '18', '25']) await user.takeDue(`01-${day} 20:05`);
  return user;
}

const BLEND = [
  { name: 'GHK-Cu', amount: '50' },
  { name: 'KPV', amount: '10' },
];

/** Five daily peptides, one a blend, with two at bedtime in one syringe. 11 January is done. */
export async function dailyUser() {
  const user = await newUser();
  const plan = async (name, label, dose, time, { parts, ...fields } = {}) =>
    user.plan(await user.stock(name, label, { parts, spares: 3 }), dose, [time], fields);
  await plan('BPC-157', '5 mg', '250 mcg', '08:00');
  await plan('Morning blend', '60 mg', '3 mg', '08:00', { parts: BLEND });
  await plan('TB-500', '10 mg', '1 mg', '14:00');
  const first = await plan('Modified GRF 1-29', '2 mg', '100 mcg', '22:00');
  await plan('Ipamorelin', '5 mg', '200 mcg', '22:00', { sharesWith: [first] });
  for (const time of ['08:12', '14:00', '22:04']) await user.takeDue(`01-11 ${time}`);
  return user;
}
