export const KEY_PREFIX = 'tracker/';
export const ROOT_KEY = `${KEY_PREFIX}root`;
export const RESERVE_KEY = `${KEY_PREFIX}reserve`;

const PAGE_KEY = new RegExp(`^${KEY_PREFIX}([^/]+)/([^/]+)/(\\d+)@(\\d+)$`);

// Pieces hold whole characters of up to four bytes, so that no value passes 256 KB.
const PIECE_LENGTH = 60_000;
const PIECE = new RegExp(`[^]{1,${PIECE_LENGTH}}`, 'gu');

/** The keys of a page, given its entry in the root. They are added to `keys`. */
export function keysOf(table, name, [revision, pieces], keys = []) {
  for (let i = 0; i < pieces; i++) keys.push(`${KEY_PREFIX}${table}/${name}/${i}@${revision}`);
  return keys;
}

/** What a page's key says, or null for any other key. */
export function parseKey(key) {
  const [, table, name, piece, revision] = PAGE_KEY.exec(key) ?? [];
  return table ? { table, name, piece: Number(piece), revision: Number(revision) } : null;
}

/** How a page's text is saved: the start of its `entry` in the root, and its [key, value] `pairs`. */
export function layOut(table, name, revision, text) {
  const pieces = text.length <= PIECE_LENGTH ? [text] : text.match(PIECE);
  const entry = [revision, pieces.length, text.length];
  return { entry, pairs: keysOf(table, name, entry).map((key, i) => [key, pieces[i]]) };
}
