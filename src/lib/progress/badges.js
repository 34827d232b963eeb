import badges from '@/src/data/badges.json';
import { DAY } from '../time/days';
import { streaks } from './streaks';

const MEASURES = {
  logs: (state) => state.doseLogs.size,
  streak: (state) => streaks(state).best,
  sites: (state, now) =>
    new Set(state.doseLogs.between(now - 30 * DAY, now + DAY).map((log) => log.siteId)).size,
};

/** Every badge with its `earnedAt` and its `progress`. An earned badge stays earned. */
export const badgeProgress = (state, now) =>
  badges.map((badge) => {
    const earnedAt = state.badges.latest('code', badge.code)?.earnedAt ?? null;
    const measured = earnedAt ? badge.target : MEASURES[badge.measure](state, now);
    const progress = Math.min(measured, badge.target);
    return { ...badge, earnedAt, progress, share: progress / badge.target };
  });
