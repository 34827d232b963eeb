import Fuse from 'fuse.js/basic';

// In a shorter query, one wrong letter matches nearly anything.
const SHORTEST_WITH_TYPO = 5;

const SEPARATORS = /[\s\-‐‑–_.,:;()/]+/g;

/** People write "GLP-1" as "glp1" and "GLP 1" too, so only letters and digits are compared. */
const squeeze = (text) => text.replace(SEPARATORS, '');

function match(items, pattern, keys, threshold) {
  const getFn = (item, [key]) => [item[key] ?? []].flat().map(squeeze);
  const options = { keys, threshold, getFn, ignoreLocation: true, ignoreDiacritics: true };
  return new Fuse(items, options).search(pattern).map(({ item }) => item);
}

/** The items whose `keys` hold the query as it is spelt, best first. All of them for none. */
export function searchAsSpelt(items, query, keys) {
  const pattern = squeeze(query);
  return pattern ? match(items, pattern, keys, 0) : items;
}

/** As `searchAsSpelt`, but forgiving a typo. */
export function search(items, query, keys) {
  const pattern = squeeze(query);
  if (pattern.length < SHORTEST_WITH_TYPO) return searchAsSpelt(items, query, keys);
  return match(items, pattern, keys, 0.34);
}

/** Whether a text holds the query from the start of one of its words. */
export function mentions(text, query) {
  const words = text.toLowerCase().split(SEPARATORS);
  const pattern = squeeze(query).toLowerCase();
  return words.some((_, index) => words.slice(index).join('').startsWith(pattern));
}
