import { badgeProgress } from '@/src/lib/progress/badges';
import {
  isChangedLater,
  withChangeBroughtBack,
  withEarlyMissesUndone,
  withStatusByDate,
} from './schedule-clock';
import { withPendingAged, withPhaseStarted, withRemindersStored } from './schedule-reminders';
import { noteExpiryAlerts } from './vial-alerts';

function awardBadges(state, now) {
  const due = badgeProgress(state, now).filter((b) => !b.earnedAt && b.progress === b.target);
  return state.badges.change({
    remove: due.flatMap(({ code }) => state.badges.where('code', code)),
    add: due.map(({ code }) => ({ id: code, code, earnedAt: now })),
  });
}

/** Each takes the state and one protocol as the step before left it, and gives the next state. */
const TENDING = [withPhaseStarted, withEarlyMissesUndone, withRemindersStored, withStatusByDate];

function tend(initial, protocol, now) {
  const state = withChangeBroughtBack(initial, protocol, now);
  const current = (next) => next.protocols.get(protocol.id);
  // The clock is behind, and what the protocol has is right for when it is corrected.
  if (isChangedLater(current(state), now)) return state;
  return TENDING.reduce((next, step) => step(next, current(next), now), state);
}

/** The state with its reminders, protocols and badges up to date. A second run changes nothing. */
export function upToDate(initial, now) {
  const tended = initial.protocols.all().reduce((next, each) => tend(next, each, now), initial);
  const state = withPendingAged(tended, now);
  return { ...state, badges: awardBadges(state, now) };
}

export const upkeep = (state, input, now) => ({
  ...upToDate(state, now),
  ...noteExpiryAlerts(state, now),
});
