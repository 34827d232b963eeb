import { badgeProgress } from '@/src/lib/progress/badges';
import { IN_DOUBT } from '@/src/lib/schedule/pending';
import { withEarlyMissesUndone, withStatusByDate } from './schedule-clock';
import {
  isAheadOfClock,
  lastRecordedAt,
  withDoubtRaised,
  withDoubtSettled,
} from './schedule-doubt';
import { withOrphansInDoubt } from './schedule-orphans';
import { withPendingAged, withPhaseStarted, withRemindersStored } from './schedule-reminders';
import { noteExpiryAlerts } from './vial-alerts';
import { withVialsRedated } from './vial-clock';

/** While missed reminders are in doubt, the days on either side of them only seem to be one streak. */
const isStreakInDoubt = ({ protocols, reminders }) =>
  reminders.pages.has(IN_DOUBT) || protocols.all().some(({ doubt }) => doubt?.missed.length);

function awardBadges(state, now) {
  const due = badgeProgress(state, now)
    .filter((b) => !b.earnedAt && b.progress === b.target)
    .filter(({ measure }) => measure !== 'streak' || !isStreakInDoubt(state));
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

export function upkeep(initial, input, now) {
  const state = withOrphansInDoubt(withVialsRedated(initial, now), now);
  return { ...upToDate(state, now), ...noteExpiryAlerts(state, now) };
}
