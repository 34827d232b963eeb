import { NewerData } from '../errors';
import { FORMAT_VERSION, SETTINGS, TABLES } from '../schema';
import { checksumOf } from './checksum';
import { keysOf } from './keys';

/*
 * The root is {version, revision, settings, tables, setAside}. `tables` lists every page as
 * [revision, pieces, length, count, summary, tally], and `setAside` the keys of damaged values.
 * While it `isUpgrading`, some of its pages are still as version 1 wrote them.
 */

export const isUpgraded = (root) => root.version === FORMAT_VERSION && !root.isUpgrading;

/** Listed like a table, this page is a second copy of the settings and the peptides. */
export const SPARE = 'spare';

const SEALED = /,"checksum":"([0-9a-f]{8})"\} *$/;

// iOS replaces a longer value in one step. It moves a shorter one between two files, and a full
// disk could then lose it.
const LEAST_LENGTH = 1025;

/** The root stays plain JSON, so that every version of the app can read which one wrote it. */
export function encodeRoot(root) {
  const json = JSON.stringify(root);
  return `${json.slice(0, -1)},"checksum":"${checksumOf(json)}"}`.padEnd(LEAST_LENGTH);
}

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// This is more than any device stores, and keeps a garbled count from being counted out.
const MOST_PIECES = 2000;

const isEntry = (entry) => Array.isArray(entry) && entry[1] > 0 && entry[1] <= MOST_PIECES;

// Version 1 had no checksum, so only its shape can be checked.
const isWholeVersionOne = (root) =>
  root.version === 1 &&
  root.revision > 0 &&
  root.settings &&
  root.tables &&
  Object.entries(root.tables).every(
    ([table, pages]) => table in TABLES && pages && Object.values(pages).every(isEntry),
  );

const isKnown = ({ tables, settings }) =>
  Object.keys(tables).every((table) => table in TABLES || table === SPARE) &&
  Object.keys(settings).every((name) => name in SETTINGS.fields);

/** The root in a text, or null if it is damaged or missing. */
export function decodeRoot(text) {
  const root = parseOrNull(text);
  if (!root) return null;
  const seal = SEALED.exec(text);
  if (seal && seal[1] !== checksumOf(`${text.slice(0, seal.index)}}`)) return null;
  if (root.version > FORMAT_VERSION || (seal && !isKnown(root))) throw new NewerData();
  return seal || isWholeVersionOne(root) ? root : null;
}

export function pageKeysOf({ tables }) {
  const keys = [];
  for (const table in tables) {
    for (const name in tables[table]) keysOf(table, name, tables[table][name], keys);
  }
  return keys;
}
