import { lowStockAlert } from '@/src/lib/alerts/vials';
import { dayOf } from '@/src/lib/time/days';
import { wasStartedAfter } from '@/src/lib/vials/default-vial';
import { isBefore } from '@/src/lib/vials/events';
import { amountLeft, drawsFrom, drawsOf, isLow, withDraws } from '@/src/lib/vials/ledger';
import { vialAsOf } from '@/src/lib/vials/mix';
import { opened } from '@/src/lib/vials/opening';
import { reworkTopUps } from '@/src/lib/vials/top-ups';

const earliestOf = (draws, now) => draws.reduce((at, { takenAt }) => Math.min(at, takenAt), now);

/** A dose from before a vial's date shows that it was open by then, unless it was only edited. */
function datedBack(vial, { removed, added }, now) {
  const isNew = ({ id, takenAt }) =>
    !removed.some((old) => old.id === id && dayOf(old.takenAt) === dayOf(takenAt));
  const first = earliestOf(added.filter(isNew), now);
  return wasStartedAfter(vial, first, now)
    ? opened(vial, { reconstitutedAt: dayOf(first) }, now)
    : vial;
}

function vialAfter(stored, { state, next, removed, added }, now) {
  const before = vialAsOf(state, stored, now, earliestOf(added, now));
  const vial = datedBack(withDraws(before, { removed, added }), { removed, added }, now);
  const topUp = vial.topUps.at(-1);
  if (!topUp || ![...removed, ...added].some((draw) => isBefore(draw, topUp))) return vial;
  return reworkTopUps(
    { vial: before, draws: drawsFrom(state, vial.id) },
    { vial, draws: drawsFrom(next, vial.id) },
  );
}

/**
 * Takes the `remove` doses out of the log and puts the `add` ones in, and brings every vial that
 * they draw on in line. The `alerts` are for vials that these doses leave low, and are now spent.
 */
export function changeDoses(state, { remove = [], add = [] }, now) {
  const next = { ...state, doseLogs: state.doseLogs.change({ remove, add }) };
  const [allRemoved, allAdded] = [remove.flatMap(drawsOf), add.flatMap(drawsOf)];
  const ids = new Set([...allRemoved, ...allAdded].map(({ vialId }) => vialId));
  const touched = [...ids].map((id) => state.vials.get(id)).filter(Boolean);
  const turnedLow = [];

  const changed = touched.map((stored) => {
    const own = (draws) => draws.filter(({ vialId }) => vialId === stored.id);
    const vial = vialAfter(
      stored,
      { state, next, removed: own(allRemoved), added: own(allAdded) },
      now,
    );
    const hasFallen = amountLeft(vial).lt(amountLeft(stored)) && vial.state !== 'discarded';
    if (!hasFallen || !isLow(vial) || vial.alerted.includes('low')) return vial;
    turnedLow.push(vial);
    return { ...vial, alerted: [...vial.alerted, 'low'] };
  });

  const vials = state.vials.change({ remove: touched, add: changed });
  const alerts = turnedLow.map((vial) => lowStockAlert({ ...next, vials }, vial, now));
  return { doseLogs: next.doseLogs, vials, alerts };
}
