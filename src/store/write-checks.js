import { Refusal } from '@/src/lib/refusal';
import { demand, Misfit, within } from './records/kinds';
import { isSameValue, rowChanges } from './row-changes';
import { byTable, REFERENCES, SETTINGS, TABLE_NAMES, TABLES } from './schema';

// Up to this many ids are looked up one by one, which leaves old pages undecoded.
const FEW = 20;

// These are the fields that `checkLinks` reads from the record that a link points at.
const LINKED_FIELDS = ['peptideId', 'parts'];

function finderOf(table) {
  const found = new Map();
  let index;
  return (id) => {
    if (!index && found.size > FEW)
      index = new Map(table.all().map((record) => [record.id, record]));
    if (index) return index.get(id);
    if (!found.has(id)) found.set(id, table.get(id));
    return found.get(id);
  };
}

const unsettles = ({ before, after }) =>
  before && (!after || LINKED_FIELDS.some((field) => !isSameValue(before[field], after[field])));

/** The records that were `written`, and the ids of those that links may no longer fit. */
function changesIn(before, after) {
  const changes = before === after ? [] : [...rowChanges(before, after).values()];
  return {
    written: changes.flatMap((change) => change.after ?? []),
    unsettled: changes.filter(unsettles).map((change) => change.before.id),
  };
}

function pointingAt(table, column, ids) {
  if (ids.length <= FEW) return ids.flatMap((id) => table.where(column, id));
  const wanted = new Set(ids);
  return table.all().filter((record) => wanted.has(record[column]));
}

function checkTable(name, state, changes, find) {
  const { check, checkLinks, unique } = TABLES[name];
  const { written } = changes[name];
  const links = REFERENCES.filter(([table]) => table === name);
  written.forEach(check);

  const affected = links.flatMap(([, column, target]) =>
    pointingAt(state[name], column, changes[target].unsettled),
  );
  for (const record of [...written, ...affected]) {
    for (const [, column, target] of links) {
      const isGone = record[column] && !find(target, record[column]);
      if (isGone) throw new Misfit(`has a ${column} that is gone`);
    }
    checkLinks(record, find);
  }

  for (const key of unique) {
    const values = [...new Set(written.map((record) => record[key]))];
    const holders = pointingAt(state[name], key, values);
    demand(holders.length === values.length, `would have the same ${key} twice`);
  }
}

// A state that shares no page with the last, as after a restore, owes nothing to its records.
const sharesPages = (before, after) =>
  TABLE_NAMES.some((name) =>
    after[name].names.some((page) => after[name].pages.get(page) === before[name].pages.get(page)),
  );

/** Refuses a change that would leave the store holding what a restore refuses. */
export function checkChanges(before, after) {
  const isFresh = !sharesPages(before, after);
  const changes = byTable((name) =>
    isFresh ? { written: after[name].all(), unsettled: [] } : changesIn(before[name], after[name]),
  );
  const finders = byTable((name) => finderOf(after[name]));
  const find = (name, id) => finders[name](id);
  try {
    if (after.settings !== before.settings) within('settings', SETTINGS.check, after.settings);
    for (const name of TABLE_NAMES) within(name, () => checkTable(name, after, changes, find));
  } catch (error) {
    throw error instanceof Misfit ? new Refusal(`This cannot be saved: ${error.cause}.`) : error;
  }
}
