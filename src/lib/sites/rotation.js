import sites from '@/src/data/sites.json';
import { DAY } from '../time/days';

export const SITES = sites;

const REST = 3 * DAY;
const FULL_REST = 7 * DAY;

export const siteById = (id) => SITES.find((site) => site.id === id);

const lastUsedAt = (state, siteId) => state.doseLogs.latest('siteId', siteId)?.takenAt ?? null;

export const lastUsedSite = (state) => siteById(state.doseLogs.newest(1)[0]?.siteId) ?? null;

/** The sites that may be suggested, the longest rested first. Never used counts as longest. */
function sitesByRest(state) {
  const allowed = SITES.filter((site) => !state.settings.excludedSiteIds.includes(site.id));
  return (allowed.length ? allowed : SITES)
    .map((site) => ({ site, at: lastUsedAt(state, site.id) ?? 0 }))
    .sort((a, b) => a.at - b.at)
    .map(({ site }) => site);
}

/** The site for the next injection, or for the one after `ahead` others that are waiting. */
export function suggestedSite(state, ahead = 0) {
  const rested = sitesByRest(state);
  return rested[ahead % rested.length];
}

/** Another injection at this dose's site within 72 hours of it, before or after. */
export const recentUseOf = (state, { id, siteId, takenAt }) =>
  state.doseLogs
    .between(takenAt - REST + 1, takenAt + REST - 1)
    .findLast((log) => log.siteId === siteId && log.id !== id);

function zoneAfter(rest) {
  const daysAgo = Math.max(0, Math.floor(rest / DAY));
  const ago = ['in the last 24 hours', '1 day ago'][daysAgo] ?? `${daysAgo} days ago`;
  const rested = rest < FULL_REST ? 'resting' : 'rested';
  return { recency: rest < REST ? 'recent' : rested, daysAgo, description: `used ${ago}` };
}

const UNUSED = { recency: 'unused', daysAgo: null, description: 'never used' };

/** How long each site has rested, by its id. */
export const siteZones = (state, now) =>
  Object.fromEntries(
    SITES.map(({ id }) => {
      const at = lastUsedAt(state, id);
      return [id, at === null ? UNUSED : zoneAfter(now - at)];
    }),
  );
