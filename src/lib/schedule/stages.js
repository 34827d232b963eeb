import { writeDose } from '../draw/describe-dose';
import { writeTyped } from '../numbers/write';
import { addDays } from '../time/days';
import { writeNearDay } from '../time/write';
import { factLine } from '../words';
import { remindersOf } from './agenda';
import { courseWeekOn } from './days';
import { isPending } from './pending';
import { currentPhase, doseOn, phaseOf, plannedDoses, stepOn } from './protocols';

/* Where a protocol stands in its steps and its course. */

function writeCourseWeek(protocol, { course }, day) {
  if (!course || day < protocol.startDate) return null;
  const week = courseWeekOn(protocol, course, day);
  return week <= course.weeksOn
    ? `week ${week} of ${course.weeksOn}`
    : `week ${week - course.weeksOn} of ${course.weeksOff} off`;
}

/** "Step 1 of 3 · week 3 of 8", or null for a protocol with neither. */
export function writeStageOn(protocol, day, phase = currentPhase(protocol)) {
  const { length } = phase.steps;
  const step = length > 1 && `Step ${stepOn(phase, day) + 1} of ${length}`;
  return factLine(step, writeCourseWeek(protocol, phase, day)) || null;
}

export function writeStage({ protocols }, reminder) {
  const protocol = protocols.get(reminder.protocolId);
  return protocol && writeStageOn(protocol, reminder.date, phaseOf(protocol, reminder));
}

/**
 * For the first card of a new step: its `text`, and the number of the `previousStep`. A card counts
 * as the first until a dose of its step has been taken, so a missed one does not hide the change.
 */
export function stepNotice(state, reminder) {
  const protocol = state.protocols.get(reminder.protocolId);
  const phase = protocol && currentPhase(protocol);
  const index = phase && stepOn(phase, reminder.date);
  if (!index || !isPending(reminder)) return null;

  const isTaken = ({ status }) => status === 'completed';
  const [previous, step] = phase.steps.slice(index - 1);
  const first = remindersOf(state, protocol, step.from).find(
    (each) => isTaken(each) || isPending(each),
  );
  if (first?.id !== reminder.id) return null;

  const before = remindersOf(state, protocol, previous.from, addDays(step.from, -1));
  const peptide = state.peptides.get(protocol.peptideId);
  const [was, is] = [plannedDoses(protocol)[index - 1], doseOn(protocol, reminder.date)].map(
    (dose) => writeDose(dose, peptide),
  );
  const taken = `You took ${before.filter(isTaken).length} of ${writeTyped(before.length, 'doses')} in step ${index}.`;
  const whose = protocol.sharedSyringe ? ` of ${peptide.name}` : '';
  const change = `Step ${index + 1}${whose} starts with this dose: ${is}. It was ${was}.`;
  return { previousStep: index, text: before.length ? `${change} ${taken}` : change };
}

const WEEKS_LONGER = [1, 2, 4];

/** Asks how much longer to stay on the step before a reminder's. Its answer is the new step's day. */
export function stayLongerQuestion(state, reminder, { previousStep }, now) {
  const protocol = state.protocols.get(reminder.protocolId);
  const dose = writeDose(
    plannedDoses(protocol)[previousStep - 1],
    state.peptides.get(protocol.peptideId),
  );
  return {
    code: 'stay-until',
    title: `Stay on ${dose}?`,
    message: `This dose becomes ${dose}, and every later step moves back. For another length, edit the protocol.`,
    choices: WEEKS_LONGER.map((weeks) => {
      const value = addDays(reminder.date, weeks * 7);
      const next = `step ${previousStep + 1} from ${writeNearDay(value, now)}`;
      return { value, label: `${writeTyped(weeks, 'weeks')} more: ${next}` };
    }),
  };
}
