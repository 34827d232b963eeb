import badges from '@/src/data/badges.json';
import { DAY } from '../time/days';

// An older badge is no news, as after a restore or an update.
const NEWS_FOR = 3 * DAY;

/** The badges that were earned lately, and that the user has not looked at. */
export function newBadges(state, now) {
  const seen = state.settings.seenBadgeCodes ?? [];
  return badges.filter(({ code }) => {
    const earnedAt = state.badges.latest('code', code)?.earnedAt;
    return earnedAt && now - earnedAt < NEWS_FOR && !seen.includes(code);
  });
}
