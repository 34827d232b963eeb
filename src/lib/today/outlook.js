import { lastDose } from '../history/last-dose';
import { nextDose } from '../schedule/agenda';
import { activeProtocols } from '../schedule/protocols';
import { addDays, DAY, dayOf, daysBetween } from '../time/days';

// Long enough to keep a monthly dose with no protocol in view.
const RECENT = 45 * DAY;
const MOST_DAYS_DRAWN = 10;

function outlookOf(state, peptide) {
  const protocols = state.protocols.where('peptideId', peptide.id);
  return {
    peptide,
    last: lastDose(state, peptide.id),
    next: nextDose(state, activeProtocols(state, peptide.id)),
    isPaused: protocols.some(({ status }) => status === 'paused'),
    hasProtocol: protocols.length > 0,
  };
}

const nextAt = ({ next }) => next?.dueAt ?? Number.MAX_SAFE_INTEGER;
const lastAt = ({ last }) => last?.takenAt ?? 0;

/**
 * Each peptide in use with its `last` dose and `next` reminder, soonest first. When none is in use
 * it gives the one used last, so that Today still says when that was.
 */
export function peptideOutlooks(state, now) {
  const known = state.peptides
    .all()
    .map((peptide) => outlookOf(state, peptide))
    .filter(({ last, hasProtocol }) => last || hasProtocol)
    .sort((a, b) => nextAt(a) - nextAt(b) || lastAt(b) - lastAt(a));
  const inUse = known.filter((one) => one.next || one.isPaused || now - lastAt(one) < RECENT);
  return inUse.length ? inUse : known.slice(0, 1);
}

/**
 * The days from the last dose to the next, each as {day, kind}: 'taken', 'past', 'today', 'ahead'
 * or 'next'. None where the two are too near or too far apart for a picture to help.
 */
export function daysBetweenDoses({ last, next }, now) {
  if (!last || !next) return [];
  const [from, today] = [dayOf(last.takenAt), dayOf(now)];
  const gap = daysBetween(from, next.date);
  if (gap < 2 || gap > MOST_DAYS_DRAWN) return [];
  function kindOf(day) {
    if (day === from) return 'taken';
    if (day === next.date) return 'next';
    if (day === today) return 'today';
    return day < today ? 'past' : 'ahead';
  }
  const days = Array.from({ length: gap + 1 }, (_, index) => addDays(from, index));
  return days.map((day) => ({ day, kind: kindOf(day) }));
}
