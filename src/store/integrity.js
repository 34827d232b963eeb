import { demand, within } from './records/kinds';
import { byTable, REFERENCES, TABLE_NAMES, TABLES } from './schema';

// Here `tables` holds a plain list of records under the name of each table.

/** Gives `find(table, id)`. */
export function finderIn(tables) {
  const indexes = {};
  return (name, id) => (indexes[name] ??= new Map(tables[name].map((r) => [r.id, r]))).get(id);
}

const mapRecords = (tables, name, task) =>
  within(name, () => tables[name].map((record, index) => within(index + 1, task, record)));

/** Throws a misfit for a repeated id, or a link to a record that is not there. */
export function checkIdsAndLinks(tables) {
  for (const name of TABLE_NAMES) {
    for (const key of ['id', ...TABLES[name].unique]) {
      const distinct = new Set(tables[name].map((record) => record[key]));
      demand(distinct.size === tables[name].length, `two ${name} have the same ${key}`);
    }
  }
  const find = finderIn(tables);
  for (const [name, column, target] of REFERENCES) {
    const complaint = `has a ${column} that is not in the file`;
    mapRecords(tables, name, (r) => demand(!r[column] || find(target, r[column]), complaint));
  }
}

/** Records from an earlier version or from a file, as the app holds them now. */
export function upgradeTables(tables) {
  const source = { tables, find: finderIn(tables) };
  return byTable((name, { upgrade, pick }) =>
    mapRecords(tables, name, (record) => upgrade(record, source))
      .filter(Boolean)
      .map(pick),
  );
}

/** Throws a misfit for the first record that breaks a rule of its declaration. */
export function checkTables(tables) {
  const find = finderIn(tables);
  for (const name of TABLE_NAMES) {
    mapRecords(tables, name, (record) => {
      TABLES[name].check(record);
      TABLES[name].checkLinks(record, find);
    });
  }
}
