import { badgeProgress } from '@/src/lib/progress/badges';
import { withEarlyMissesUndone, withStatusByDate } from './schedule-clock';
import {
  isAheadOfClock,
  lastRecordedAt,
  withDoubtRaised,
  withDoubtSettled,
} from './schedule-doubt';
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

function tend(state, protocol, now) {
  if (isAheadOfClock(protocol, now)) return state;
  return TENDING.reduce((next, step) => step(next, next.protocols.get(protocol.id), now), state);
}

const forEachProtocol = (state, step, ...rest) =>
  state.protocols.all().reduce((next, protocol) => step(next, protocol, ...rest), state);

/** The state with its reminders, protocols and badges up to date. A second run changes nothing. */
export function upToDate(initial, now) {
  const settled = forEachProtocol(initial, withDoubtSettled, now);
  const checked = forEachProtocol(settled, withDoubtRaised, lastRecordedAt(settled), now);
  const state = withPendingAged(forEachProtocol(checked, tend, now), now);
  return { ...state, badges: awardBadges(state, now) };
}

export const upkeep = (state, input, now) => ({
  ...upToDate(state, now),
  ...noteExpiryAlerts(state, now),
});
