import { DamagedData } from '../errors';
import { Page } from '../page';
import { salvage } from '../rescue/salvage';
import { FORMAT_VERSION, TABLE_NAMES, TABLES } from '../schema';
import { buildState, emptyState, isBlank } from '../state';
import { Table } from '../table';
import { isIntact, seal } from './checksum';
import { keysOf, layOut, ROOT_KEY } from './keys';
import { decodeRoot, encodeRoot, isUpgraded, pageKeysOf, SPARE } from './root';

/*
 * A snapshot is a state and how it lies in storage: {state, root, rootText}, and the `pageKeys`
 * if it was read from there. A changed page is written under a new key, so writing the root is the
 * one moment at which a commit takes effect.
 */

export const blankSnapshot = () => ({
  state: emptyState(),
  root: { version: FORMAT_VERSION, revision: 0, tables: {} },
  rootText: null,
});

/** `values` are the [key, value] pairs of the pages, in the order of the root. */
function currentState(root, values) {
  const tables = {};
  let next = 0;
  for (const table in root.tables) {
    tables[table] = new Map();
    for (const name in root.tables[table]) {
      const [, pieces, length, count, summary, tally] = root.tables[table][name];
      let text = '';
      for (let piece = 0; piece < pieces; piece++) text += values[next++][1];
      if (text.length !== length || (table === SPARE && !isIntact(text))) throw new DamagedData();
      if (table === SPARE) continue;
      tables[table].set(name, new Page(TABLES[table], { text, count, summary, tally }));
    }
  }
  return buildState(root.settings, (table, schema) => new Table(schema, tables[table]));
}

// An older store is read record by record and upgraded, just as a damaged one is.
function upgradedState(rootText, values) {
  const { state, isWhole } = salvage({ ...Object.fromEntries(values), [ROOT_KEY]: rootText });
  if (!isWhole) throw new DamagedData();
  return state;
}

export async function readSnapshot(storage, rootText) {
  const root = decodeRoot(rootText);
  if (!root) throw new DamagedData();
  const pageKeys = pageKeysOf(root);
  const values = await storage.multiGet(pageKeys);
  const state = isUpgraded(root) ? currentState(root, values) : upgradedState(rootText, values);
  return { state, root, rootText, pageKeys };
}

export const snapshotOf = (state, root) => ({
  state,
  root,
  rootText: encodeRoot(root),
});

/**
 * The snapshot that follows, and the pages to write before its root. An ordinary commit also lists
 * the keys that it has `replaced`, which spares a search of all storage for them.
 */
export function planCommit(before, state) {
  const revision = before.root.revision + 1;
  const isCurrent = isUpgraded(before.root);
  const tables = isCurrent ? { ...before.root.tables } : {};
  const [writes, replaced] = [[], []];

  function place(table, name, text, facts = []) {
    const { entry, pairs } = layOut(table, name, revision, text);
    writes.push(...pairs);
    return [...entry, ...facts];
  }

  for (const table of TABLE_NAMES) {
    if (isCurrent && state[table] === before.state[table]) continue;
    const entries = (tables[table] = { ...tables[table] });
    const [was, is] = [before.state[table].pages, state[table].pages];
    was.forEach((page, name) => {
      if (is.get(name) === page || !entries[name]) return;
      keysOf(table, name, entries[name], replaced);
      delete entries[name];
    });
    is.forEach((page, name) => (entries[name] ??= place(table, name, page.text, page.facts)));
  }

  // Every other record needs its peptide, and only the root has the settings, so both are kept twice.
  const { settings, peptides } = state;
  const isSpareStale = settings !== before.state.settings || peptides !== before.state.peptides;
  if (isBlank(state)) delete tables[SPARE];
  else if (isSpareStale || !tables[SPARE]) {
    tables[SPARE] = { all: place(SPARE, 'all', seal({ settings, peptides: peptides.all() })) };
  }

  // Delete all also gives up what was set aside. A repair that could save nothing does not.
  const isErased = isBlank(state) && !isBlank(before.state);
  const setAside = isErased ? undefined : before.root.setAside;
  const root = { version: FORMAT_VERSION, revision, settings, tables, setAside };
  const isOrdinary = isCurrent && tables[SPARE] && tables[SPARE] === before.root.tables[SPARE];
  return { after: snapshotOf(state, root), writes, replaced: isOrdinary ? replaced : null };
}
