import { nextDose, remindersOf } from '../schedule/agenda';
import { daysOff, writeLateness } from '../schedule/completion';
import { completedBy } from '../schedule/matching';
import { kindOf, patternOf } from '../schedule/patterns';
import { isPending } from '../schedule/pending';
import { currentPhase, nameOf } from '../schedule/protocols';
import { addDays, dayOf, weekdayOf } from '../time/days';
import { writeDayAs, writeNearDay } from '../time/write';
import { firstDoses } from './first-doses';
import { withPhase } from './phases';

/** The phase moved so that it falls on the day of a dose. Null if its kind has no such move. */
function countedFrom(phase, reminder, day) {
  if (phase.everyNDays > 1) return { ...phase, countFrom: day };
  if (kindOf(phase) !== 'weekly' || !phase.weekdays.includes(weekdayOf(reminder.date))) return null;
  const shift = weekdayOf(day) - weekdayOf(reminder.date) + 7;
  return { ...phase, weekdays: phase.weekdays.map((weekday) => (weekday + shift) % 7).sort() };
}

function writeDays(phase, day) {
  if (phase.weekdays?.length === 1) return `${writeDayAs(day, 'EEEE')}s`;
  return phase.weekdays && patternOf(phase).write(phase).replace('Every ', '');
}

/**
 * After a dose taken a day or more off a weekly or every-N-days schedule: the `question` whether to
 * keep the schedule or count on from that dose, and the `plan` that counts on. Otherwise null.
 */
export function countOnOffer(state, log, now) {
  const reminder = completedBy(state, log);
  const protocol = state.protocols.get(reminder?.protocolId);
  if (protocol?.status !== 'active' || !daysOff(reminder, log.takenAt)) return null;
  const phase = currentPhase(protocol);
  const moved = countedFrom(phase, reminder, dayOf(log.takenAt));
  const isLatest = remindersOf(state, protocol, addDays(reminder.date, 1), dayOf(now)).every(
    isPending,
  );
  if (!moved || !isLatest) return null;

  const plan = withPhase(state, protocol, moved, { old: protocol, recounts: true }, now);
  const [kept, [counted]] = [nextDose(state, [protocol]), firstDoses(state, plan, 1, now)];
  if (!kept || !counted || kept.date === counted.date) return null;

  const next = ({ date }) => `next ${writeNearDay(date, now)}`;
  const [keptDays, movedDays] = [writeDays(phase, kept.date), writeDays(moved, counted.date)];
  const question = {
    code: 'count-on',
    title: 'Keep the schedule?',
    message: `This dose of ${nameOf(state, protocol)} was ${writeLateness(reminder, log.takenAt)}. The schedule can stay as it is, or count on from this dose.`,
    choices: [
      { value: 'keep', label: `Keep ${keptDays ?? 'the schedule'}: ${next(kept)}` },
      {
        value: 'count-on',
        label: `${movedDays ? `Move to ${movedDays}` : 'Count on from this dose'}: ${next(counted)}`,
      },
    ],
  };
  return { question, plan };
}
