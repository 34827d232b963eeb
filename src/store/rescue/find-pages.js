import { isIntact, unseal } from '../disk/checksum';
import { keysOf, parseKey } from '../disk/keys';
import { isUpgraded, SPARE } from '../disk/root';
import { NewerData } from '../errors';
import { Page } from '../page';
import { TABLES } from '../schema';
import { versionOneRecords } from './version-one';

/** A page as it lies among the stored `values`: {table, name, entry, keys, text}. */
function pageAt(values, table, name, entry) {
  const keys = keysOf(table, name, entry);
  return { table, name, entry, keys, text: keys.map((key) => values[key]).join('') };
}

/**
 * The page with what it holds: the `spare`, or its `records` and, unless version 1 wrote it, their
 * `page`. None of these, if it is damaged.
 */
function withContents(found, mayBeOld) {
  const { table, text, entry } = found;
  // Version 1 put no checksum before a page's rows.
  if (mayBeOld && text.startsWith('[')) {
    const isCut = entry.length > 2 && entry[2] !== text.length;
    return { ...found, records: isCut ? undefined : versionOneRecords(table, text) };
  }
  if (!isIntact(text)) return found;
  if (table === SPARE) return { ...found, spare: unseal(text) };
  if (!TABLES[table]) throw new NewerData();
  const page = new Page(TABLES[table], { text });
  return { ...found, page, records: page.records };
}

export const listedPages = (values, root) =>
  Object.entries(root.tables).flatMap(([table, entries]) =>
    Object.entries(entries).map(([name, entry]) =>
      withContents(pageAt(values, table, name, entry), !isUpgraded(root)),
    ),
  );

function everyRevision(values) {
  const revisions = new Map();
  for (const { table, name, revision } of Object.keys(values).map(parseKey).filter(Boolean)) {
    const id = `${table}/${name}@${revision}`;
    revisions.set(id, { table, name, revision, pieces: (revisions.get(id)?.pieces ?? 0) + 1 });
  }
  return [...revisions.values()]
    .sort((a, b) => b.revision - a.revision)
    .map(({ table, name, revision, pieces }) => pageAt(values, table, name, [revision, pieces]));
}

/** With no root to list them: the newest whole revision of each page, newest first. */
export function unlistedPages(values) {
  const all = everyRevision(values);
  // The spare is written last of all in an upgrade.
  const mayBeOld = !all.some(({ table, text }) => table === SPARE && isIntact(text));
  const chosen = new Map();
  for (const found of all) {
    const id = `${found.table}/${found.name}`;
    const best = chosen.get(id);
    if (!best?.records && !best?.spare) chosen.set(id, withContents(found, mayBeOld));
  }
  return [...chosen.values()];
}
