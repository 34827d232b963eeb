import Fuse from 'fuse.js/basic';

// In a shorter query, one wrong letter matches nearly anything.
const SHORTEST_WITH_TYPO = 5;

/** The items whose `keys` match the query, best first, forgiving a typo. All of them for none. */
export function search(items, query, keys) {
  const pattern = query.trim();
  if (!pattern) return items;
  const threshold = pattern.length < SHORTEST_WITH_TYPO ? 0 : 0.34;
  const options = { keys, threshold, ignoreLocation: true, ignoreDiacritics: true };
  return new Fuse(items, options).search(pattern).map(({ item }) => item);
}
