import { writeDose } from '../draw/describe-dose';
import { goAhead } from '../questions';
import { dayOf, HOUR, MINUTE } from '../time/days';
import { writeMoment } from '../time/write';
import { writeSpan } from './describe';
import { usualGap } from './gaps';

const SHORTEST_LIMIT = HOUR;

const isSameInjection = (log, draft) =>
  log.id === draft.id || (Boolean(draft.injectionId) && log.injectionId === draft.injectionId);

function writeWhen(other, { takenAt }, now) {
  const apart = Math.abs(takenAt - other.takenAt);
  if (now - takenAt < MINUTE && other.takenAt <= takenAt) return `${writeSpan(apart)} ago`;
  const side = other.takenAt > takenAt ? 'after' : 'before';
  return `${writeMoment(other.takenAt, now)}, ${writeSpan(apart)} ${side} this dose`;
}

/** Asks about a dose that lies within half its peptide's usual gap of another, on either side. */
export function tooSoonQuestion(state, draft, now) {
  const { peptideId, takenAt } = draft;
  const edited = state.doseLogs.get(draft.id);
  if (edited?.takenAt === takenAt && edited.peptideId === peptideId) return null;

  const gap = usualGap(state, peptideId, dayOf(takenAt));
  const limit = Math.max(SHORTEST_LIMIT, (gap ?? 0) / 2);
  const distance = (log) => Math.abs(log.takenAt - takenAt);
  const [other] = state.doseLogs
    .between(Math.max(0, takenAt - limit), takenAt + limit)
    .filter((log) => log.peptideId === peptideId && distance(log) < limit)
    .filter((log) => !isSameInjection(log, draft))
    .sort((a, b) => distance(a) - distance(b));
  if (!other) return null;

  const peptide = state.peptides.get(peptideId);
  const took = `You took ${writeDose(other, peptide)} ${writeWhen(other, draft, now)}.`;
  return {
    code: `too-soon:${peptideId}`,
    title: `Log another dose of ${peptide.name}?`,
    message: gap ? `${took} These doses are usually ${writeSpan(gap)} apart.` : took,
    choices: goAhead('Log another dose'),
  };
}
