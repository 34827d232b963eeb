import { lastDose } from '../history/last-dose';
import { blank, entryOf, filledEntry } from '../numbers/read';
import { activeProtocols, currentPhase } from '../schedule/protocols';
import { addDays, dayOf, daysBetween } from '../time/days';
import { openVials } from '../vials/stock';
import { drawSourceOf } from './draw-source';
import { scheduleValues } from './schedule-form';
import { syringeMates } from './syringe';

/* What the protocol editor opens with. Every dose in it is one that the user gave. */

const RECENT_DOSES = 30;

const lengthEntry = (days) => (days % 7 ? entryOf(days, 'days') : entryOf(days / 7, 'weeks'));

/** A step to add after the last one, in the unit that the last one was typed in. */
export const blankStep = ({ dose, laterSteps }) => ({
  after: blank('weeks'),
  dose: blank((laterSteps.at(-1)?.dose ?? dose).unit),
});

/** The doses of a new protocol: one `given`, the last one, or none in the unit of the vial. */
export function doseValuesFor(state, peptideId, now, given) {
  const last = given?.amount ? given : lastDose(state, peptideId);
  const { vial } = drawSourceOf(state, peptideId, now);
  const vialUnit = vial?.unit === 'IU' || vial?.form === 'liquid' ? vial.unit : 'mcg';
  return {
    dose: filledEntry(last?.amount, last?.unit ?? vialUnit),
    part: last?.part ?? null,
    laterSteps: [],
  };
}

/** The peptide that the user last took or holds, among those that have no protocol yet. */
function likelyPeptideId(state) {
  const ids = [...state.doseLogs.newest(RECENT_DOSES), ...openVials(state)].map((r) => r.peptideId);
  return ids.find((id) => !activeProtocols(state, id).length) ?? null;
}

export function newValues(state, given, now) {
  const peptideId = state.peptides.get(given.peptideId)?.id ?? likelyPeptideId(state);
  return {
    ...doseValuesFor(state, peptideId, now, given.dose),
    ...scheduleValues(state),
    name: '',
    peptideId,
    course: 'none',
    weeksOn: blank(),
    weeksOff: blank(),
    startDate: dayOf(now),
    endDate: '',
    sharesWith: [],
  };
}

export function editValues(state, protocol) {
  const phase = currentPhase(protocol);
  const [first, ...later] = phase.steps;
  const { weeksOn, weeksOff } = phase.course ?? {};
  return {
    dose: filledEntry(first.amount, first.unit),
    part: phase.part ?? null,
    laterSteps: later.map(({ afterDays, amount, unit }) => ({
      after: lengthEntry(afterDays),
      dose: filledEntry(amount, unit),
    })),
    ...scheduleValues(state, phase),
    // A name that only repeats the peptide's stays blank, so that it follows a change of peptide.
    name: protocol.name === state.peptides.get(protocol.peptideId).name ? '' : protocol.name,
    peptideId: protocol.peptideId,
    course: (weeksOff && 'repeating') || (weeksOn ? 'once' : 'none'),
    weeksOn: entryOf(weeksOn),
    weeksOff: entryOf(weeksOff),
    startDate: protocol.startDate,
    endDate: protocol.endDate ?? '',
    sharesWith: syringeMates(state, protocol).map(({ id }) => id),
  };
}

/** A new protocol like this one, from its first step, whose dates move so that it starts today. */
export function copyValues(state, protocol, now) {
  const values = editValues(state, protocol);
  const shift = Math.max(0, daysBetween(protocol.startDate, dayOf(now)));
  const moved = (day) => day && addDays(day, shift);
  return {
    ...values,
    startDate: moved(values.startDate),
    endDate: moved(values.endDate),
    customDates: { added: values.customDates.added.map(moved), picked: '' },
    sharesWith: protocol.status === 'ended' ? values.sharesWith : [],
  };
}
