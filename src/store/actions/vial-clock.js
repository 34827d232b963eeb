import { addDays, dayOf, HOUR } from '@/src/lib/time/days';
import { drawsFrom } from '@/src/lib/vials/ledger';
import { mixedOn } from '@/src/lib/vials/opening';
import { earlierDay } from '@/src/lib/vials/stock';
import { daysAhead, hasJumped, hasRunOn, lastReading, mayBeFromFastClock } from './clock-doubt';

// A vial may have been saved with its day alone, which begins this early in the first time zone.
const datedAtOf = ({ datedAt, reconstitutedAt }) =>
  datedAt ?? Date.parse(reconstitutedAt) - 14 * HOUR;

/** After a flight west its day can be ahead, but never the instant at which it was given. */
const isAhead = (vial, now) =>
  !vial.doubt && mayBeFromFastClock(datedAtOf(vial), now) && vial.reconstitutedAt > dayOf(now);

/** It keeps the age that it had reached by its last dose. */
function broughtBack(state, vial, now) {
  const { id, reconstitutedAt } = vial;
  const drawnAt = drawsFrom(state, id).map(({ takenAt }) => takenAt);
  const until = lastReading(datedAtOf(vial), drawnAt);
  const day = earlierDay(addDays(reconstitutedAt, -daysAhead(until, now)), dayOf(now));
  return { ...mixedOn(vial, day), doubt: { since: now, until, reconstitutedAt } };
}

function settled(vial, now) {
  const { doubt } = vial;
  if (!doubt) return vial;
  if (hasJumped(doubt, now)) return { ...mixedOn(vial, doubt.reconstitutedAt), doubt: null };
  return hasRunOn(doubt, now) ? { ...vial, datedAt: doubt.since, doubt: null } : vial;
}

/** No vial in use was mixed on a day still to come. One that says so moves back, in doubt. */
export function withVialsRedated(state, now) {
  const open = state.vials.pages.get('open');
  const unsure = state.vials.newest(Infinity, {
    // A page names the columns that it uses.
    inPage: (page) => page === open || page.mayHold('doubt'),
    matches: (vial) => vial.doubt || (vial.state === 'in_use' && isAhead(vial, now)),
  });
  const [remove, add] = [[], []];
  for (const stored of unsure) {
    const vial = settled(stored, now);
    const next = isAhead(vial, now) ? broughtBack(state, vial, now) : vial;
    if (next === stored) continue;
    remove.push(stored);
    add.push(next);
  }
  return { ...state, vials: state.vials.change({ remove, add }) };
}
