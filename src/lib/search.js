import Fuse from 'fuse.js';

/** The items whose `keys` match the query, best first, forgiving a typo. All of them for none. */
export function search(items, query, keys) {
  const pattern = query.trim();
  if (!pattern) return items;
  const options = { keys, threshold: 0.34, ignoreLocation: true, ignoreDiacritics: true };
  return new Fuse(items, options).search(pattern).map(({ item }) => item);
}
