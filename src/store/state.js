import { SETTINGS, TABLES } from './schema';
import { Table } from './table';

/** A state is `settings` and one table for each in the schema. `tableFor` supplies the tables. */
export const buildState = (settings, tableFor) => ({
  ...Object.fromEntries(Object.keys(TABLES).map((name) => [name, tableFor(name, TABLES[name])])),
  settings: SETTINGS.pick(settings),
});

export const emptyState = () => buildState({}, (name, schema) => new Table(schema));
