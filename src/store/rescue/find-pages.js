import { isIntact, unseal } from '../disk/checksum';
import { keysOf, parseKey } from '../disk/keys';
import { SPARE } from '../disk/root';
import { NewerData } from '../errors';
import { Page } from '../page';
import { FORMAT_VERSION, TABLES } from '../schema';
import { versionOneRecords } from './version-one';

/** A page as it lies among the stored `values`: {table, name, entry, keys, text}. */
function pageAt(values, table, name, entry) {
  const keys = keysOf(table, name, entry);
  return { table, name, entry, keys, text: keys.map((key) => values[key]).join('') };
}

/** The page with what it holds: its `records` and `page`, or the `spare`. Neither, if damaged. */
function withContents(found, version) {
  const { table, text, entry } = found;
  if (version === 1) {
    const isCut = entry.length > 2 && entry[2] !== text.length;
    return { ...found, records: isCut ? undefined : versionOneRecords(table, text) };
  }
  if (!isIntact(text)) return found;
  if (table === SPARE) return { ...found, spare: unseal(text) };
  if (!TABLES[table]) throw new NewerData();
  const page = new Page(TABLES[table], { text });
  return { ...found, page, records: page.records };
}

export const listedPages = (values, { tables, version }) =>
  Object.entries(tables).flatMap(([table, entries]) =>
    Object.entries(entries).map(([name, entry]) =>
      withContents(pageAt(values, table, name, entry), version),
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
  const version = all.some(({ text }) => isIntact(text)) ? FORMAT_VERSION : 1;
  const chosen = new Map();
  for (const found of all) {
    const id = `${found.table}/${found.name}`;
    const best = chosen.get(id);
    if (!best?.records && !best?.spare) chosen.set(id, withContents(found, version));
  }
  return { version, pages: [...chosen.values()] };
}
