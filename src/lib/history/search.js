import { dayOf } from '../time/days';
import { folded } from './notes';

/** The words of a search, each of which a note must hold. */
export const wordsOf = (query) => folded(query).split(/\s+/).filter(Boolean);

/** The newest `count` doses of one peptide or of all, whose notes hold all these `words`. */
export function findDoses(doseLogs, { peptideId, words }, count) {
  function matches(log) {
    if (peptideId && log.peptideId !== peptideId) return false;
    if (!words.length) return true;
    const note = log.note && folded(log.note);
    return words.every((word) => note.includes(word));
  }
  return doseLogs.newest(count, {
    inPage: (page) => !peptideId || page.mayHold(peptideId),
    matches,
  });
}

/** The peptides that have a dose, which are the ones worth filtering by. */
export const loggedPeptides = ({ peptides, doseLogs }) =>
  peptides.all().filter(({ id }) => doseLogs.latest('peptideId', id));

/** Doses that are in order of time, as one {id: day, logs} for each local day. */
export function byDay(logs) {
  const days = [];
  for (const log of logs) {
    const id = dayOf(log.takenAt);
    if (days.at(-1)?.id !== id) days.push({ id, logs: [] });
    days.at(-1).logs.push(log);
  }
  return days;
}
