import { byTable, SETTINGS, TABLE_NAMES } from './schema';
import { Table } from './table';

/** A state is `settings` and one table for each in the schema. `tableFor` supplies the tables. */
export const buildState = (settings, tableFor) => ({
  ...byTable(tableFor),
  settings: SETTINGS.pick(settings),
});

export const emptyState = () => buildState({}, (name, schema) => new Table(schema));

/** True of a fresh install, and after Delete all. */
export const isBlank = (state) =>
  !state.settings.disclaimerAcceptedAt && TABLE_NAMES.every((name) => !state[name].pages.size);
