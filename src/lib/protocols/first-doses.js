import { GRACE, remindersOf } from '../schedule/agenda';
import { slotKey, slotsFrom } from '../schedule/days';
import { isPending } from '../schedule/pending';
import { doseOn } from '../schedule/protocols';
import { addDays, dayOf } from '../time/days';

/** The reminders that a planned protocol will give first, each with its `dose`. */
export function firstDoses(state, { protocol, completed }, count, now) {
  const yesterday = addDays(dayOf(now), -1);
  const doses = [];
  const isSettled = (slot) =>
    [
      ...completed,
      ...remindersOf(state, protocol, slot.date, slot.date).filter((each) => !isPending(each)),
    ].some((each) => slotKey(each) === slotKey(slot));
  for (const slot of slotsFrom(protocol, yesterday)) {
    if (slot.dueAt <= now - GRACE || isSettled(slot)) continue;
    if (doses.push({ ...slot, dose: doseOn(protocol, slot.date) }) === count) break;
  }
  return doses;
}
