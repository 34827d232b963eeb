import { existing } from '@/src/lib/refusal';
import { reminderFor } from '@/src/lib/schedule/matching';
import { dayOf } from '@/src/lib/time/days';
import { additionsTo } from '@/src/lib/transfer/additions';
import { newId } from '../ids';
import { adoptPeptide, savePeptide } from './peptides';
import { upToDate } from './upkeep';

/** The state with every peptide that these doses name, and each one's id by its key. */
function withPeptides(state, doses) {
  const ids = new Map();
  let { peptides } = state;
  for (const { key, id, libraryEntryId, name, parts } of doses.map((dose) => dose.peptide)) {
    if (ids.has(key)) continue;
    if (id) ids.set(key, existing(peptides.get(id), 'peptide').id);
    else {
      const next = { ...state, peptides };
      const added = libraryEntryId
        ? adoptPeptide(next, { libraryEntryId })
        : savePeptide(next, { name, parts });
      peptides = added.peptides ?? peptides;
      ids.set(key, added.result.peptideId);
    }
  }
  return { peptides, ids };
}

/** Gives a dose's injection id, which it has only if another dose shared its syringe. */
function injectionIdsFor(doses) {
  const keyOf = ({ sharedSyringe, takenAt, siteId }) => `${sharedSyringe} ${takenAt} ${siteId}`;
  const [seen, ids] = [new Set(), new Map()];
  for (const key of doses.filter((dose) => dose.sharedSyringe).map(keyOf)) {
    if (seen.has(key)) ids.set(key, newId());
    seen.add(key);
  }
  return (dose) => ids.get(keyOf(dose)) ?? null;
}

/** With no time of its own, a dose answers a reminder of its day, whatever the usual time is. */
function reminderOfDay(state, log) {
  const day = dayOf(log.takenAt);
  return state.reminders
    .between(day, day)
    .filter(({ status }) => status === 'pending' || status === 'missed')
    .sort((a, b) => a.dueAt - b.dueAt)
    .map(({ dueAt }) => reminderFor(state, { ...log, takenAt: dueAt }))
    .find((reminder) => reminder?.date === day);
}

/**
 * Adds doses that were taken outside the app, oldest first, as {log, hasTime}. They come from no
 * vial. Each completes the reminder that it answers, so that Today does not offer that dose again.
 */
function withDoses(state, doses) {
  let next = state;
  const add = doses.map(({ log, hasTime }) => {
    if (!next.reminders.names.length) return log;
    const reminder = (!hasTime && reminderOfDay(next, log)) || reminderFor(next, log);
    if (!reminder) return log;
    const completed = { status: 'completed', doseLogId: log.id };
    next = { ...next, reminders: next.reminders.update(reminder, completed) };
    return { ...log, protocolId: state.protocols.get(reminder.protocolId)?.id };
  });
  return { ...next, doseLogs: state.doseLogs.change({ add }) };
}

/** Adds what a file's `read` doses and check-ins have that the records lack. Vials stay as they are. */
export function importRecords(state, { read }, now) {
  const { doses, checkIns } = additionsTo(state, read, now);
  const { peptides, ids } = withPeptides(state, doses);
  const injectionIdOf = injectionIdsFor(doses);
  const logs = doses.map((dose) => {
    const { id, takenAt, amount, unit, part, siteId, note } = dose;
    const [peptideId, injectionId] = [ids.get(dose.peptide.key), injectionIdOf(dose)];
    const log = { id, takenAt, peptideId, amount, unit, part, siteId, note, injectionId };
    return { log, hasTime: dose.at !== null };
  });
  const wellnessEntries = state.wellnessEntries.change({
    remove: checkIns.map(({ previous }) => previous).filter(Boolean),
    add: checkIns.map(({ date, previous, fields }) => ({
      id: newId(),
      ...previous,
      ...fields,
      date,
    })),
  });
  return {
    ...upToDate(withDoses({ ...state, peptides, wellnessEntries }, logs), now),
    result: { doses, checkIns },
  };
}
