import { UnreadableData } from './errors';
import { Page } from './page';
import { FORMAT_VERSION, TABLES } from './schema';
import { buildState, emptyState } from './state';
import { Table } from './table';

/*
 * How a state lies in storage. The root lists every page, and a changed page is written under a
 * new key, so writing the root is the one moment at which a commit takes effect.
 * A snapshot is {state, root, rootText}.
 */
export const KEY_PREFIX = 'tracker/';
export const ROOT_KEY = `${KEY_PREFIX}root`;

// Whole characters of up to four bytes, so that no value passes 256 KB.
const PIECE_LENGTH = 60_000;
const PIECE = new RegExp(`[^]{1,${PIECE_LENGTH}}`, 'gu');
const piecesOf = (text) => (text.length <= PIECE_LENGTH ? [text] : text.match(PIECE));

const keysOf = (table, name, [revision, pieces]) =>
  Array.from({ length: pieces }, (_, i) => `${KEY_PREFIX}${table}/${name}/${i}@${revision}`);

export const revisionOfKey = (key) => Number(key.split('@')[1]);

const entriesOf = (root, table) => Object.entries(root.tables[table] ?? {});

export const pageKeysOf = (root) =>
  Object.keys(TABLES).flatMap((table) =>
    entriesOf(root, table).flatMap(([name, entry]) => keysOf(table, name, entry)),
  );

export const blankSnapshot = () => ({
  state: emptyState(),
  root: { version: FORMAT_VERSION, revision: 0, tables: {} },
  rootText: null,
});

function parseRoot(rootText) {
  let root;
  try {
    root = JSON.parse(rootText);
  } catch {
    throw new UnreadableData();
  }
  if (root?.version > FORMAT_VERSION) {
    throw new UnreadableData('A newer version of the app saved this data. Update the app.');
  }
  const whole = root?.version === FORMAT_VERSION && root.revision > 0;
  if (!whole || !root.tables || !root.settings) throw new UnreadableData();
  return root;
}

export async function readSnapshot(storage, rootText) {
  const root = parseRoot(rootText);
  const values = new Map(await storage.multiGet(pageKeysOf(root)));
  const state = buildState(root.settings, (table, schema) => {
    const pages = entriesOf(root, table).map(([name, entry]) => {
      const [, , length, count, summary] = entry;
      const text = keysOf(table, name, entry).reduce((all, key) => all + values.get(key), '');
      if (text.length !== length) throw new UnreadableData();
      return [name, new Page(schema, { text, count, summary })];
    });
    return new Table(schema, new Map(pages));
  });
  return { state, root, rootText };
}

/** The snapshot that follows, the pages to write before its root, and the keys it leaves stale. */
export function planCommit(before, state) {
  const revision = before.root.revision + 1;
  const tables = { ...before.root.tables };
  const writes = [];
  const staleKeys = [];

  for (const table of Object.keys(TABLES)) {
    if (state[table] === before.state[table]) continue;
    const entries = (tables[table] = { ...tables[table] });
    for (const [name, page] of before.state[table].pages) {
      if (state[table].pages.get(name) === page) continue;
      staleKeys.push(...keysOf(table, name, entries[name]));
      delete entries[name];
    }
    for (const [name, page] of state[table].pages) {
      if (entries[name]) continue;
      const pieces = piecesOf(page.text);
      entries[name] = [revision, pieces.length, page.text.length, page.count];
      if (page.summary) entries[name].push(page.summary);
      keysOf(table, name, entries[name]).forEach((key, i) => writes.push([key, pieces[i]]));
    }
  }

  const root = { version: FORMAT_VERSION, revision, settings: state.settings, tables };
  return { after: { state, root, rootText: JSON.stringify(root) }, writes, staleKeys };
}
