import sites from '@/src/data/sites.json';
import { DAY } from '../time/days';
import { writeMoment } from '../time/write';

export const SITES = sites;

const REST = 3 * DAY;
const FULL_REST = 7 * DAY;

export const siteById = (id) => SITES.find((site) => site.id === id);

function suggestibleSites({ settings }) {
  const allowed = SITES.filter((site) => !settings.excludedSiteIds.includes(site.id));
  return allowed.length ? allowed : SITES;
}

// Every card on Today asks for the same order, and a table never changes.
const lastUses = new WeakMap();

function lastUseBySite({ doseLogs }) {
  if (!lastUses.has(doseLogs)) {
    const entries = SITES.map(({ id }) => [id, doseLogs.latest('siteId', id)?.takenAt ?? null]);
    lastUses.set(doseLogs, Object.fromEntries(entries));
  }
  return lastUses.get(doseLogs);
}

/** The site of the last dose that has one. An imported dose may not. */
export function lastUsedSite(state) {
  const usedAt = lastUseBySite(state);
  const used = SITES.filter(({ id }) => usedAt[id] !== null);
  return used.sort((a, b) => usedAt[a.id] - usedAt[b.id]).at(-1) ?? null;
}

/** The sites that may be suggested, the longest rested first. Never used counts as longest. */
function sitesByRest(state) {
  const usedAt = lastUseBySite(state);
  return [...suggestibleSites(state)].sort((a, b) => usedAt[a.id] - usedAt[b.id]);
}

/** The site for the next injection, or for the one after `ahead` others that are waiting. */
export function suggestedSite(state, ahead = 0) {
  const rested = sitesByRest(state);
  return rested[ahead % rested.length];
}

/**
 * What to say where a site is chosen, if another injection went there within 72 hours, before or
 * after. `ownIds` are the doses of this injection. Someone who injects often has no rested site
 * to move to, so the sites that the app would suggest get a quiet line and not a daily warning.
 */
export function siteNote(state, { siteId, takenAt, ownIds = [] }, now) {
  const recent = state.doseLogs
    .between(takenAt - REST + 1, takenAt + REST - 1)
    .filter((log) => log.siteId && !ownIds.includes(log.id));
  const use = recent.findLast((log) => log.siteId === siteId);
  if (!use) return null;
  const isRecent = ({ id }) => recent.some((log) => log.siteId === id);
  const rested = sitesByRest(state);
  // Several doses can be waiting at once, and each is suggested the next site in this order.
  const isSuggestion = rested.slice(0, Math.ceil(rested.length / 2)).includes(siteById(siteId));
  if (isSuggestion && rested.every(isRecent)) {
    return { tone: 'muted', message: 'Every site was used in the last 72 hours.' };
  }
  return {
    tone: 'caution',
    message: `${siteById(siteId).label} was used ${writeMoment(use.takenAt, now)}, within 72 hours of this dose.`,
  };
}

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
      const at = lastUseBySite(state)[id];
      return [id, at === null ? UNUSED : zoneAfter(now - at)];
    }),
  );
