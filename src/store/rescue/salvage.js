import { ROOT_KEY } from '../disk/keys';
import { decodeRoot, SPARE } from '../disk/root';
import { byTable, SETTINGS, TABLE_NAMES, TABLES } from '../schema';
import { buildState } from '../state';
import { Table } from '../table';
import { listedPages, unlistedPages } from './find-pages';
import { mendTables } from './mend';

const pagesOf = (pages, table) => pages.filter((found) => found.table === table && found.records);

/** The table as it is stored, changed only where `records` differ, so that little is rewritten. */
function changedTo(table, records) {
  const [stored, wanted] = [new Set(table.all()), new Set(records)];
  return table.change({
    remove: [...stored].filter((record) => !wanted.has(record)),
    add: records.filter((record) => !stored.has(record)),
  });
}

function checkedSettings(settings) {
  try {
    return SETTINGS.check(SETTINGS.pick(settings));
  } catch {
    return null;
  }
}

/**
 * Reads all that can be read in the stored `values`, of any version. It answers:
 * - `state`, which keeps every rule, and `stored`, the part of it that needs no rewriting;
 * - `losses`, each {table, page?, count?}, where the table may be "settings", or "parts" for the
 *   protocols that dose one part of a lost blend;
 * - `root` (null if it is damaged), and the `pages` found, some marked `isDamaged`;
 * - `isWhole`, if nothing at all was wrong.
 */
export function salvage(values) {
  const root = decodeRoot(values[ROOT_KEY] ?? null);
  const pages = root ? listedPages(values, root) : unlistedPages(values);
  const spare = pages.find((found) => found.spare)?.spare;

  const read = byTable((name) => pagesOf(pages, name).flatMap(({ records }) => records));
  if (spare && !read.peptides.length) read.peptides = spare.peptides.map(TABLES.peptides.pick);
  const old = pages.filter(({ records, page }) => records && !page);
  const oldIds = new Set(old.flatMap(({ records }) => records.map(({ id }) => id)));
  const { tables, dropped, halted } = mendTables(read, oldIds);
  const settings = checkedSettings(root?.settings ?? spare?.settings);

  const stored = buildState(settings ?? {}, (table, schema) => {
    const intact = pagesOf(pages, table).filter(({ page }) => page);
    return new Table(schema, new Map(intact.map(({ name, page }) => [name, page])));
  });
  const state = { ...stored, ...byTable((name) => changedTo(stored[name], tables[name])) };

  const unread = pages.filter(({ table, records }) => table in TABLES && !records);
  const losses = [
    ...unread
      .filter(({ table }) => !(table === 'peptides' && spare))
      .map(({ table, name, entry }) => ({ table, page: name, count: entry[3] })),
    ...TABLE_NAMES.filter((table) => dropped[table].length).map((table) => ({
      table,
      count: dropped[table].length,
    })),
    ...(halted.length ? [{ table: 'parts', count: halted.length }] : []),
    ...(settings ? [] : [{ table: 'settings' }]),
  ];

  const harmedIds = new Set([...Object.values(dropped), halted].flat().map(({ id }) => id));
  const isDamaged = (found) =>
    found.table === SPARE
      ? !found.spare
      : (found.records?.some(({ id }) => harmedIds.has(id)) ?? true);
  const marked = pages.map((found) => ({ ...found, isDamaged: isDamaged(found) }));
  const isWhole = Boolean(root && settings) && !marked.some((found) => found.isDamaged);
  return { state, stored, losses, root, pages: marked, isWhole };
}
