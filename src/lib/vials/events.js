import { MINUTE, startOfMinute } from '../time/days';

/*
 * A vial's events are its corrections, top-ups and losses. Their `order` says which came first,
 * whatever the clock said. A draw is placed among them by its time, except that each event `covers`
 * the draws already logged whose times do not show that they were earlier.
 */
export const EVENT_LISTS = ['corrections', 'topUps', 'losses'];

export const eventsOf = (vial) =>
  EVENT_LISTS.flatMap((list) => vial[list]).sort((a, b) => a.order - b.order);

/** Whether a dose came before an instant. A typed time has no seconds, so its own minute is after. */
export const precedes = (takenAt, instant) =>
  takenAt === startOfMinute(takenAt) ? takenAt + MINUTE <= instant : takenAt < instant;

/** A covered draw stays before its event only until it is moved to a later minute. */
export const isBefore = ({ id, takenAt }, { at, covers, coversThrough }) =>
  precedes(takenAt, at) || (covers.includes(id) && startOfMinute(takenAt) <= (coversThrough ?? at));

const latestOf = (instants) => instants.reduce((a, b) => Math.max(a, b), -Infinity);

function placedAt(at, earlierDraws) {
  const covered = earlierDraws.filter(({ takenAt }) => takenAt >= startOfMinute(at));
  const last = latestOf(covered.map(({ takenAt }) => takenAt));
  return { at, covers: covered.map(({ id }) => id), coversThrough: last > at ? last : null };
}

/** The place of an event saved now: after all that the vial has seen, even if the clock is behind. */
export function nextEvent(vial, draws, now) {
  const last = eventsOf(vial).at(-1);
  const at = latestOf([now, vial.createdAt, last?.at ?? now, ...draws.map((d) => d.takenAt)]);
  return { order: (last?.order ?? 0) + 1, ...placedAt(at, draws) };
}

export const hasFutureEvent = (vial, now) => eventsOf(vial).some(({ at }) => precedes(now, at));

/**
 * An event has happened once it is saved, so one dated after `now` was saved under a wrong clock.
 * It moves back to just after the last thing known to precede it, or to `fallback` with none.
 */
export function withEventsPast(vial, draws, now, fallback = now) {
  const moved = new Map();
  let previous = vial.createdAt;
  for (const event of eventsOf(vial)) {
    if (precedes(now, event.at)) {
      const earlier = draws.filter((draw) => isBefore(draw, event));
      const known = [previous, ...earlier.map(({ takenAt }) => takenAt)].filter(
        (at) => !precedes(now, at),
      );
      moved.set(event, {
        ...event,
        ...placedAt(known.length ? latestOf(known) : fallback, earlier),
      });
    }
    previous = (moved.get(event) ?? event).at;
  }
  const lists = EVENT_LISTS.map((list) => [list, vial[list].map((e) => moved.get(e) ?? e)]);
  return { ...vial, ...Object.fromEntries(lists) };
}

/** A vial's draws and events, newest first, as {kind, at, draw} or {kind, at, event}. */
export function vialHistory(vial, draws) {
  const events = eventsOf(vial);
  const kindOf = (event) => EVENT_LISTS.find((list) => vial[list].includes(event));
  const placeOf = (draw) =>
    [...events, null].findIndex((event) => !event || isBefore(draw, event)) - 0.5;
  return [
    ...draws.map((draw) => ({ kind: 'draws', at: draw.takenAt, place: placeOf(draw), draw })),
    ...events.map((event, place) => ({ kind: kindOf(event), at: event.at, place, event })),
  ].sort((a, b) => b.place - a.place || b.at - a.at);
}
