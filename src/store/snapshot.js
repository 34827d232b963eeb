import { NewerData, UnreadableData } from './errors';
import { Page } from './page';
import { readVersionOne } from './version-one';
import { FORMAT_VERSION, TABLES } from './schema';
import { buildState, emptyState } from './state';
import { Table } from './table';

/*
 * How a state lies in storage. The root lists every page, and a changed page is written under a
 * new key, so writing the root is the one moment at which a commit takes effect.
 * A snapshot is {state, root, rootText, pageKeys}.
 */
export const KEY_PREFIX = 'tracker/';
export const ROOT_KEY = `${KEY_PREFIX}root`;

// Whole characters of up to four bytes, so that no value passes 256 KB.
const PIECE_LENGTH = 60_000;
const PIECE = new RegExp(`[^]{1,${PIECE_LENGTH}}`, 'gu');
const piecesOf = (text) => (text.length <= PIECE_LENGTH ? [text] : text.match(PIECE));

function keysOf(table, name, [revision, pieces], keys = []) {
  for (let i = 0; i < pieces; i++) keys.push(`${KEY_PREFIX}${table}/${name}/${i}@${revision}`);
  return keys;
}

export const revisionOfKey = (key) => Number(key.split('@')[1]);

export function pageKeysOf({ tables }) {
  const keys = [];
  for (const table in tables) {
    for (const name in tables[table]) keysOf(table, name, tables[table][name], keys);
  }
  return keys;
}

export const blankSnapshot = () => ({
  state: emptyState(),
  root: { version: FORMAT_VERSION, revision: 0, tables: {} },
  rootText: null,
  pageKeys: [],
});

function parseRoot(rootText) {
  let root;
  try {
    root = JSON.parse(rootText);
  } catch {
    throw new UnreadableData();
  }
  if (root?.version > FORMAT_VERSION) throw new NewerData();
  const whole = root?.version >= 1 && root.revision > 0;
  if (!whole || !root.tables || !root.settings) throw new UnreadableData();
  if (Object.keys(root.tables).some((table) => !(table in TABLES))) throw new NewerData();
  return root;
}

export async function readSnapshot(storage, rootText) {
  const root = parseRoot(rootText);
  const pageKeys = pageKeysOf(root);
  // These come back in the order asked for, which is the order of the root.
  const values = await storage.multiGet(pageKeys);
  const tables = {};
  let next = 0;
  for (const table in root.tables) {
    const pages = new Map();
    for (const name in root.tables[table]) {
      const [, pieces, length, count, summary, tally] = root.tables[table][name];
      let text = '';
      for (let piece = 0; piece < pieces; piece++) text += values[next++][1];
      if (text.length !== length) throw new UnreadableData();
      pages.set(name, new Page(TABLES[table], { text, count, summary, tally }));
    }
    tables[table] = pages;
  }
  const state =
    root.version === 1
      ? readVersionOne(root.settings, tables)
      : buildState(root.settings, (table, schema) => new Table(schema, tables[table]));
  return { state, root, rootText, pageKeys };
}

/** The snapshot that follows, and the pages to write before its root. */
export function planCommit(before, state) {
  const revision = before.root.revision + 1;
  const isCurrent = before.root.version === FORMAT_VERSION;
  const tables = isCurrent ? { ...before.root.tables } : {};
  const writes = [];

  for (const table of Object.keys(TABLES)) {
    if (isCurrent && state[table] === before.state[table]) continue;
    const entries = (tables[table] = { ...tables[table] });
    for (const [name, page] of before.state[table].pages) {
      if (state[table].pages.get(name) !== page) delete entries[name];
    }
    for (const [name, page] of state[table].pages) {
      if (entries[name]) continue;
      const pieces = piecesOf(page.text);
      entries[name] = [revision, pieces.length, page.text.length, page.count];
      if (page.summary) entries[name].push(page.summary, page.tally);
      keysOf(table, name, entries[name]).forEach((key, i) => writes.push([key, pieces[i]]));
    }
  }

  const root = { version: FORMAT_VERSION, revision, settings: state.settings, tables };
  const after = { state, root, rootText: JSON.stringify(root), pageKeys: pageKeysOf(root) };
  return { after, writes };
}
