import { badges } from './records/badge';
import { doseLogs } from './records/dose';
import { peptides } from './records/peptide';
import { protocols } from './records/protocol';
import { reminders } from './records/reminder';
import { settings } from './records/settings';
import { vials } from './records/vial';
import { wellnessEntries } from './records/wellness';

export const FORMAT_VERSION = 2;

export const SETTINGS = settings;

/** A table comes after those that it points into. */
export const TABLES = { peptides, vials, protocols, doseLogs, reminders, wellnessEntries, badges };

export const TABLE_NAMES = Object.keys(TABLES);

/** An object with `valueOf(name, declaration)` under the name of each table. */
export const byTable = (valueOf) =>
  Object.fromEntries(TABLE_NAMES.map((name) => [name, valueOf(name, TABLES[name])]));

/** Each is [table, column, the table that it points into]. */
export const REFERENCES = TABLE_NAMES.flatMap((name) =>
  Object.entries(TABLES[name].fields)
    .filter(([, { target }]) => target)
    .map(([column, { target }]) => [name, column, target]),
);
