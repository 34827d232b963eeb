import { Refusal, refuseIf } from '@/src/lib/refusal';
import { KEY_PREFIX } from '../disk/keys';
import { checkIdsAndLinks, checkTables, upgradeTables } from '../integrity';
import { Misfit } from '../records/kinds';
import { salvage } from '../rescue/salvage';
import { byTable, TABLE_NAMES } from '../schema';
import { BACKUP_FORMAT, BACKUP_VERSION, contents } from './format';
import { NOT_OURS, parseFile } from './parse';

const MAX_MEGABYTES = 50;

const inconsistent = (cause) => new Refusal(`This backup is inconsistent: ${cause}.`);

function readExport(file) {
  refuseIf(
    file.version > BACKUP_VERSION,
    'A newer version of the app made this backup. Update the app.',
  );
  if (file.version !== BACKUP_VERSION) throw inconsistent('its version is not known');
  try {
    const { exportedAt, settings, ...tables } = contents.read(file);
    checkIdsAndLinks(tables);
    const upgraded = upgradeTables(tables);
    checkTables(upgraded);
    return { ...upgraded, exportedAt, settings, losses: [] };
  } catch (error) {
    throw error instanceof Misfit ? inconsistent(error.cause) : error;
  }
}

/** A rescue file is storage as it lay, damage and all. */
function readRescue(file) {
  const isStored = ([key, value]) => key.startsWith(KEY_PREFIX) && typeof value === 'string';
  const values = Object.entries(file).filter(isStored);
  refuseIf(!values.length, NOT_OURS);
  const { state, losses } = salvage(Object.fromEntries(values));
  refuseIf(
    TABLE_NAMES.every((name) => !state[name].size),
    'No record in this file can be read.',
  );
  const { settings } = state;
  const tables = byTable((name) => state[name].all());
  return { ...tables, exportedAt: null, settings, losses };
}

/**
 * The checked records and settings in a backup or a rescue file, with the `losses` that damage has
 * cost the latter. Any other text is refused with the cause.
 */
export function readBackup(text) {
  const file = parseFile(text);
  return file.format === BACKUP_FORMAT ? readExport(file) : readRescue(file);
}

/** Reads a picked file of {size, text()}. One that is too large is never loaded. */
export async function readBackupFile(file) {
  refuseIf(
    file.size > MAX_MEGABYTES * 2 ** 20,
    `This file is over ${MAX_MEGABYTES} MB, which is too large for a backup.`,
  );
  return readBackup(await file.text());
}
