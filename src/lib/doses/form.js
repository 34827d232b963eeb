import { object, string } from 'yup';
import { syringeById } from '../draw/syringes';
import {
  choiceInput,
  dayInput,
  numberInput,
  peptideIdInput,
  textInput,
  timeInput,
} from '../forms/inputs';
import { MAX_NOTE_LENGTH } from '../limits';
import { FIELDS } from '../numbers/fields';
import { entryOf, filledEntry, readNumber } from '../numbers/read';
import { GRACE } from '../schedule/agenda';
import { completedBy, isFreeFor, reminderFor } from '../schedule/matching';
import { activeProtocols, doseOf, hadOtherDose } from '../schedule/protocols';
import { siteById, suggestedSite } from '../sites/rotation';
import { dayOf, instantOf, isDay, isTime, timeOf } from '../time/days';
import { defaultVial, openVials } from '../vials/stock';
import { usualDose } from '../schedule/usual-dose';
import { differsFromCalculated } from './source';

// A form's vial is an id, null for no vial, or this while the user has yet to say which.
export const UNDECIDED = '';

export const FUTURE_TIME = 'That time is in the future.';

/** The instant in a form, or null while it is left at "now". An untouched edit keeps its seconds. */
function takenAtOf({ when }, edited) {
  if (!when || !isDay(when.day) || !isTime(when.time)) return null;
  const kept = edited && dayOf(edited.takenAt) === when.day && timeOf(edited.takenAt) === when.time;
  return kept ? edited.takenAt : instantOf(when.day, when.time);
}

// Its context is {now}.
export const doseSchema = object({
  peptideId: peptideIdInput,
  vialId: string()
    .nullable()
    .notOneOf([UNDECIDED], 'The concentrations differ, so choose the vial you drew from.'),
  dose: numberInput(FIELDS.dose),
  iuPerMg: numberInput(FIELDS.iuPerMg, { optional: true }),
  siteId: choiceInput('Choose a site.'),
  when: object({ day: dayInput('The date'), time: timeInput('The time') })
    .nullable()
    .test(
      'past',
      FUTURE_TIME,
      (when, { options }) => (takenAtOf({ when }) ?? 0) <= options.context.now,
    ),
  note: textInput('The note', MAX_NOTE_LENGTH),
});

export const whenOf = (instant) => ({ day: dayOf(instant), time: timeOf(instant) });

/** What a calculator gave, unless it worked that out for another peptide. */
const givenFor = (peptideId, given) => ((given.peptideId ?? peptideId) === peptideId ? given : {});

/** The vial to start with. One whose mix is not the calculator's is never assumed. */
export function vialChoiceFor(state, peptideId, given, now) {
  const { vial, mustChoose } = defaultVial(state, peptideId, now);
  return mustChoose || differsFromCalculated(vial, givenFor(peptideId, given))
    ? UNDECIDED
    : (vial?.id ?? null);
}

export const doseEntry = (dose) => ({
  dose: filledEntry(dose?.amount, dose?.unit ?? 'mcg'),
  part: dose?.part ?? null,
});

/** A log's reminder, which holds `within` some time of the log's: longer if the user chose it. */
function savedLink(state, log) {
  const id = completedBy(state, log)?.id ?? null;
  const wasChosen = id !== (reminderFor(state, log)?.id ?? null);
  return { id, at: log.takenAt, within: wasChosen ? GRACE : 0 };
}

const holdsAt = ({ at, within }, takenAt) => at === undefined || Math.abs(takenAt - at) <= within;

export const editValues = (state, log) => ({
  protocolId: log.protocolId,
  reminder: savedLink(state, log),
  ...doseEntry(log),
  peptideId: log.peptideId,
  vialId: log.vialId,
  iuPerMg: entryOf(log.iuPerMg),
  syringeId: null,
  siteId: log.siteId,
  when: whenOf(log.takenAt),
  note: log.note,
});

const likelyPeptideId = (state) =>
  (state.doseLogs.newest(1)[0] ?? openVials(state)[0] ?? activeProtocols(state)[0])?.peptideId ??
  null;

/** The vial and the reminder that opened the form. An old link can name ones that no longer fit. */
function linkedRecords(state, { vialId, reminderId }) {
  const reminder = state.reminders.get(reminderId);
  const protocol = state.protocols.get(reminder?.protocolId);
  const vial = state.vials.get(vialId);
  const fits = vial?.state !== 'on_hand' && (!protocol || protocol.peptideId === vial?.peptideId);
  return {
    protocol,
    peptideId: (protocol ?? vial)?.peptideId,
    vial: fits ? vial : null,
    reminder: reminder && isFreeFor(reminder) ? reminder : null,
  };
}

/** The dose of the reminder that a log made now would complete, or else the usual one. */
function dueDose(state, peptideId, now) {
  const protocol = state.protocols.get(reminderFor(state, { peptideId, takenAt: now })?.protocolId);
  return protocol ? doseOf(protocol) : usualDose(state, peptideId);
}

/** A new dose, filled in from what opened the form and from the user's own records. */
export function newValues(state, given, now) {
  const { vial, reminder, protocol, ...linked } = linkedRecords(state, given);
  const named = state.peptides.get(linked.peptideId ?? given.peptideId);
  // A calculator's dose, or a deleted protocol's, is never put down to a peptide by guessing.
  const peptideId = named?.id ?? (given.amount || reminder ? null : likelyPeptideId(state));
  const isCatchingUp = reminder && !given.takenNow && now - reminder.dueAt >= GRACE;
  const at = isCatchingUp ? reminder.dueAt : now;
  const due = protocol ? doseOf(protocol) : dueDose(state, peptideId, now);
  const dose = given.amount
    ? { dose: { text: given.amount, unit: given.unit }, part: given.part ?? null }
    : doseEntry(isCatchingUp && hadOtherDose(protocol, at) ? { ...due, amount: null } : due);
  return {
    ...dose,
    peptideId,
    vialId: vial?.id ?? vialChoiceFor(state, peptideId, given, at),
    iuPerMg: entryOf(given.iuPerMg),
    syringeId: null,
    siteId: (siteById(given.siteId) ?? suggestedSite(state)).id,
    protocolId: protocol?.id ?? null,
    reminder: reminder && { id: reminder.id },
    when: isCatchingUp ? whenOf(at) : (given.when ?? null),
    note: '',
  };
}

/** The draft that a form's raw values stand for. `given` holds any figures from a calculator. */
export function draftOf(values, { given, edited }) {
  const dose = readNumber(values.dose, FIELDS.dose);
  const vialId = values.vialId || null;
  const takenAt = takenAtOf(values, edited);
  const pinned = values.reminder && holdsAt(values.reminder, takenAt);
  const { concentration, mixUnit } = givenFor(values.peptideId, given);
  const wasDrawn = edited?.vialId === vialId && edited.volumeMl;
  return {
    id: edited?.id,
    isEdit: Boolean(edited),
    protocolId: values.protocolId,
    reminderId: pinned ? values.reminder.id : undefined,
    peptideId: values.peptideId,
    vialId,
    vialUndecided: values.vialId === UNDECIDED,
    amount: dose.value,
    unit: dose.unit,
    part: values.part,
    iuPerMg: readNumber(values.iuPerMg, FIELDS.iuPerMg).value,
    siteId: values.siteId,
    takenAt,
    note: values.note.trim(),
    concentration,
    mixUnit,
    syringeId: values.syringeId ?? (wasDrawn ? syringeById(edited.syringeId).id : given.syringeId),
  };
}
