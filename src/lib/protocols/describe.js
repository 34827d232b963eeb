import { writeDose } from '../draw/describe-dose';
import { writeTyped } from '../numbers/write';
import { nextDose } from '../schedule/agenda';
import { lastDayOf } from '../schedule/days';
import { writeDue } from '../schedule/describe';
import { writeSchedule } from '../schedule/patterns';
import { currentPhase, doseOn, nameOf, plannedDoses, stepOn } from '../schedule/protocols';
import { writeStageOn } from '../schedule/stages';
import { dayOf, instantOf } from '../time/days';
import { writeDay, writeNearDay } from '../time/write';
import { capitalise, factLine, listOf } from '../words';
import { syringeMates } from './syringe';

const STATUS_ORDER = ['active', 'paused', 'ended'];

/** Every protocol, with what is current first: the active ones by their next dose. */
export function protocolsInOrder(state) {
  const nextAt = (protocol) => nextDose(state, [protocol])?.dueAt ?? Number.MAX_SAFE_INTEGER;
  return state.protocols
    .all()
    .reverse()
    .map((protocol) => ({
      protocol,
      rank: STATUS_ORDER.indexOf(protocol.status),
      at: nextAt(protocol),
    }))
    .sort((a, b) => a.rank - b.rank || a.at - b.at)
    .map(({ protocol }) => protocol);
}

/** Steps stand still from the day that a protocol was paused or ended. */
function dayReached(protocol, now) {
  const { status, pausedAt, changedAt, ranOut } = protocol;
  if (status === 'active') return dayOf(now);
  return ranOut && !pausedAt ? lastDayOf(protocol) : dayOf(pausedAt ?? changedAt ?? now);
}

function writeNextStep(protocol, peptide, day, now) {
  const phase = currentPhase(protocol);
  const index = stepOn(phase, day) + 1;
  if (protocol.status !== 'active' || index === phase.steps.length) return null;
  const dose = writeDose(plannedDoses(protocol)[index], peptide);
  return `then ${dose} from ${writeNearDay(phase.steps[index].from, now)}`;
}

function writeCourse({ course }) {
  if (!course) return null;
  const on = writeTyped(course.weeksOn, 'weeks');
  return course.weeksOff ? `${on} on, ${course.weeksOff} off` : `for ${on}`;
}

function writeNext(state, protocol, now) {
  if (protocol.status !== 'active') return null;
  const next = nextDose(state, [protocol]);
  if (!next) return 'No doses left on this schedule';
  return `${next.dueAt <= now ? 'Due' : 'Next'}: ${writeDue(next, now)}`;
}

/** The lines of a protocol's card. Those that do not apply are null. */
export function describeProtocol(state, protocol, now) {
  const phase = currentPhase(protocol);
  const peptide = state.peptides.get(protocol.peptideId);
  const name = nameOf(state, protocol);
  const day = dayReached(protocol, now);
  const dose = doseOn(protocol, day);
  const stage = protocol.status !== 'ended' && writeStageOn(protocol, day);
  const lastDay = lastDayOf(protocol);
  const mates = syringeMates(state, protocol).map((mate) => nameOf(state, mate));
  return {
    name,
    dose,
    peptide,
    amount: factLine(!name.includes(peptide.name) && peptide.name, writeDose(dose, peptide)),
    next: writeNext(state, protocol, now),
    stage: stage ? capitalise(factLine(stage, writeNextStep(protocol, peptide, day, now))) : null,
    schedule: factLine(
      writeSchedule(phase),
      writeCourse(phase),
      `from ${writeDay(protocol.startDate, now)}${lastDay ? ` to ${writeDay(lastDay, now)}` : ''}`,
    ),
    syringe:
      mates.length && protocol.status !== 'ended' ? `Shares a syringe with ${listOf(mates)}` : null,
  };
}

/** Whether it starts before the day that it was made, and so has doses that no reminder was for. */
export const hasEarlierDays = ({ startDate, createdAt }) => startDate < dayOf(createdAt);

/** Whether it has such days, and no dose of its peptide is on record for any of them. */
export const lacksEarlierDoses = ({ doseLogs }, protocol) =>
  hasEarlierDays(protocol) &&
  protocol.status !== 'ended' &&
  doseLogs
    .between(instantOf(protocol.startDate), instantOf(dayOf(protocol.createdAt)))
    .every(({ peptideId }) => peptideId !== protocol.peptideId);
