import { concentrationUnit } from '../../draw/concentration';
import { syringeById } from '../../draw/syringes';
import { injectionOf } from '../../history/injections';
import { entryOf, filledEntry } from '../../numbers/read';
import { GRACE } from '../../schedule/agenda';
import { dueReminder, syringeGroupOf } from '../../schedule/due';
import { completedBy, isFreeFor, reminderFor } from '../../schedule/matching';
import { activeProtocols, doseFor } from '../../schedule/protocols';
import { usualDose } from '../../schedule/usual-dose';
import { lastDose } from '../../history/last-dose';
import { siteById, suggestedSite } from '../../sites/rotation';
import { dayOf, timeOf } from '../../time/days';
import { openVials } from '../../vials/stock';

/* The values that Log Dose opens with: {doses, siteId, when, note, syringeId}. */

// A dose's vial is an id, null for no vial, or this while it follows the date and the amount.
export const DEFAULT_VIAL = '';

export const whenOf = (instant) => ({ day: dayOf(instant), time: timeOf(instant) });

const BLANK_DOSE = {
  id: null,
  peptideId: null,
  dose: filledEntry(null, 'mcg'),
  part: null,
  vialId: DEFAULT_VIAL,
  secondVialId: null,
  iuPerMg: entryOf(null),
  protocolId: null,
  reminder: null,
  figures: null,
};

export const doseEntry = (dose) => ({
  dose: filledEntry(dose?.amount, dose?.unit ?? 'mcg'),
  part: dose?.part ?? null,
});

function vialUnit(state, peptideId, vial) {
  const likely = vial ?? openVials(state).find((each) => each.peptideId === peptideId);
  return likely && { unit: concentrationUnit(likely) };
}

/** A peptide's dose that is due, else its last or its next, else a blank in its vial's unit. */
export function ownDose(state, peptideId, now, vial) {
  const due = peptideId && dueReminder(state, now, peptideId);
  return doseEntry(
    (due && doseFor(state, due)) ??
      lastDose(state, peptideId) ??
      usualDose(state, peptideId) ??
      vialUnit(state, peptideId, vial),
  );
}

function ofReminder(state, reminder) {
  const dose = doseFor(state, reminder);
  return { peptideId: dose?.peptideId ?? null, ...doseEntry(dose) };
}

/** A calculator's draw. Its dose is the user's own, and remembers any peptide that it was for. */
function ofDraw(state, { peptideId, vialId, amount, unit, part = null, iuPerMg, ...figures }) {
  const peptide = state.peptides.get(peptideId);
  const vial = state.vials.get(vialId);
  return {
    peptideId: peptide?.id ?? null,
    dose: { ...entryOf(amount, unit), workedOutFor: peptide?.id },
    part,
    vialId: vial && vial.state !== 'on_hand' ? vial.id : DEFAULT_VIAL,
    iuPerMg: entryOf(iuPerMg),
    figures: figures.concentration ? figures : null,
  };
}

const likelyPeptideId = (state) =>
  (state.doseLogs.newest(1)[0] ?? openVials(state)[0] ?? activeProtocols(state)[0])?.peptideId ??
  null;

/** With no reminder named: the vial or peptide that is, else what is due, else the last dose. */
function likelyDoses(state, { vialId, peptideId: namedId }, now) {
  const vial = state.vials.get(vialId);
  const named = vial?.peptideId ?? state.peptides.get(namedId)?.id;
  const due = !named && dueReminder(state, now);
  if (due) {
    const group = syringeGroupOf(state, due);
    return group.map((reminder) => ofReminder(state, reminder));
  }
  const peptideId = named ?? likelyPeptideId(state);
  const isStarted = vial && vial.state !== 'on_hand';
  return [
    { peptideId, ...ownDose(state, peptideId, now, vial), ...(isStarted && { vialId: vial.id }) },
  ];
}

// A link can be old, or typed by hand, so whatever it names is looked up before it is trusted.
const listIn = (param) => (Array.isArray(param) ? param : []);

/** A new injection, filled in from the `given` params and from the user's own records. */
export function newValues(state, given, now) {
  const draws = listIn(given.draws);
  const reminders = [...listIn(given.reminderIds), given.reminderId]
    .map((id) => state.reminders.get(id))
    .filter((reminder) => reminder && isFreeFor(reminder));
  const linked = [
    ...draws.map((draw) => ofDraw(state, draw)),
    ...reminders.map((each) => ({ ...ofReminder(state, each), reminder: { id: each.id } })),
  ];
  const doses = linked.length ? linked : likelyDoses(state, given, now);
  const isCatchingUp = !given.takenNow && now - reminders[0]?.dueAt >= GRACE;
  return {
    doses: doses.map((dose, key) => ({ ...BLANK_DOSE, ...dose, key })),
    siteId: (siteById(given.siteId) ?? suggestedSite(state)).id,
    when: isCatchingUp ? whenOf(reminders[0].dueAt) : null,
    note: '',
    syringeId: draws[0]?.syringeId ? syringeById(draws[0].syringeId).id : null,
  };
}

/** A log's reminder, which holds `within` some time of the log's: longer if the user chose it. */
function savedLink(state, log) {
  const id = completedBy(state, log)?.id ?? null;
  const wasChosen = id !== (reminderFor(state, log)?.id ?? null);
  return { id, at: log.takenAt, within: wasChosen ? GRACE : 0 };
}

/** A saved dose, with the others that were in its syringe. */
export const editValues = (state, edited) => ({
  doses: injectionOf(state, edited).map((log, key) => ({
    ...BLANK_DOSE,
    key,
    id: log.id,
    peptideId: log.peptideId,
    dose: entryOf(log.amount, log.unit),
    part: log.part,
    vialId: log.vialId,
    secondVialId: log.secondVialId,
    iuPerMg: entryOf(log.iuPerMg),
    protocolId: log.protocolId,
    reminder: savedLink(state, log),
  })),
  siteId: edited.siteId,
  when: whenOf(edited.takenAt),
  note: edited.note,
  syringeId: null,
});
