import { withdrawal } from '../draw/amounts';
import { DAY, dayOf } from '../time/days';
import { eventsOf, precedes } from './events';
import { amountBefore, drawsFrom, drawsOf } from './ledger';
import { mixForDose } from './mix';
import { firstToExpire, isExpiredOn, isOpen, vialsInUse } from './stock';

const RECENT_DOSES = 10;

// A vial that a dose emptied is looked for among the doses this near, which reaches the next on any schedule.
const NEARBY = 100 * DAY;

const lastDrawnIn = (logs) => logs.map((log) => drawsOf(log).at(-1)).find(Boolean)?.vialId;

/** The vial that a peptide's recent doses were last drawn from, or null. */
export const lastVialOf = (state, peptideId) =>
  state.vials.get(lastDrawnIn(state.doseLogs.where('peptideId', peptideId, RECENT_DOSES)));

/** Whether a vial was mixed or opened after a dose's day. A date still ahead is a wrong clock's. */
export const wasStartedAfter = ({ reconstitutedAt }, takenAt, now) =>
  Boolean(reconstitutedAt) && reconstitutedAt > dayOf(takenAt) && reconstitutedAt <= dayOf(now);

const heldAt = (state, vial, at) =>
  amountBefore(vial, drawsFrom(state, vial.id), { at, covers: [] });

/** Whether a vial was discarded, or else corrected or spilt from, only after a time. */
const wasEndedAfter = (vial, takenAt) =>
  vial.state === 'discarded'
    ? vial.discardedOn > dayOf(takenAt)
    : vial.state === 'empty' && eventsOf(vial).some(({ at }) => precedes(takenAt, at));

function wasInUse(state, vial, takenAt) {
  if (isOpen(vial)) return vial.state === 'in_use';
  const draws = drawsFrom(state, vial.id);
  const wasStarted = Boolean(vial.reconstitutedAt) || draws.at(-1)?.takenAt <= takenAt;
  const wasKept = wasEndedAfter(vial, takenAt) && heldAt(state, vial, takenAt).gt(0);
  return wasStarted && (wasKept || draws[0]?.takenAt >= takenAt);
}

/** The vials in use at a past time, and the one that was last drawn from by then. */
function inUseThen(state, { peptideId, takenAt }) {
  const nearby = state.doseLogs
    .between(takenAt - NEARBY, takenAt + NEARBY)
    .filter((log) => log.peptideId === peptideId)
    .reverse();
  const endedSince = state.vials
    .all()
    .filter((vial) => vial.peptideId === peptideId && wasEndedAfter(vial, takenAt));
  const ids = new Set([
    ...[...vialsInUse(state, peptideId), ...endedSince].map(({ id }) => id),
    ...nearby.flatMap(drawsOf).map(({ vialId }) => vialId),
  ]);
  return {
    vials: [...ids]
      .map((id) => state.vials.get(id))
      .filter((vial) => wasInUse(state, vial, takenAt))
      .sort(firstToExpire),
    lastId: lastDrawnIn(nearby.filter((log) => log.takenAt <= takenAt)),
  };
}

/** The vial last drawn from comes first. The others keep their order. */
export const lastDrawnFirst = (vials, lastId) => [
  ...vials.filter(({ id }) => id === lastId),
  ...vials.filter(({ id }) => id !== lastId),
];

/**
 * The vial that a dose comes from unless the user says otherwise. They `mustChoose` among vials of
 * different strengths. `choices` are the unexpired vials in use at that time, the likeliest first.
 */
export function defaultVial(state, { peptideId, dose, takenAt: typedAt, edited }, now) {
  const takenAt = typedAt ?? now;
  const isPast = precedes(takenAt, now);
  const { vials, lastId } = isPast
    ? inUseThen(state, { peptideId, takenAt })
    : { vials: vialsInUse(state, peptideId), lastId: lastVialOf(state, peptideId)?.id };
  const choices = lastDrawnFirst(vials, lastId).filter(
    (vial) => !isExpiredOn(vial, dayOf(takenAt)) && !wasStartedAfter(vial, takenAt, now),
  );

  const mixIn = (vial) => mixForDose(state, vial, { id: edited?.id, takenAt, edited }, now);
  function holds(vial) {
    const mix = mixIn(vial);
    const cost = dose?.amount && withdrawal(dose, mix)?.cost;
    if (!cost) return true;
    return cost.lte(mix.left) || (isPast && cost.lte(heldAt(state, vial, takenAt)));
  }
  const holding = choices.filter(holds);
  const strengths = holding.map(
    (vial) => `${vial.unit} ${mixIn(vial).concentration?.toFraction()}`,
  );
  const mustChoose = new Set(strengths).size > 1;
  const vial = mustChoose ? null : (holding[0] ?? choices[0] ?? null);
  return { vial, mustChoose, holdsDose: holding.length > 0, choices };
}
