import { Refusal, refuseIf } from '@/src/lib/refusal';
import { checkIdsAndLinks, checkTables, upgradeTables } from '../integrity';
import { Misfit } from '../records/kinds';
import { BACKUP_FORMAT, BACKUP_VERSION, contents } from './format';

const MAX_MEGABYTES = 50;
const NOT_OURS = 'This file is not a backup from this app.';

const inconsistent = (cause) => new Refusal(`This backup is inconsistent: ${cause}.`);

function parse(text) {
  // Trimming also drops the byte-order mark that some editors add.
  const json = text.trim();
  refuseIf(!json, 'This file is empty.');
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal(json.startsWith('{') ? 'This file is cut short or damaged.' : NOT_OURS);
  }
}

function readContents(file) {
  refuseIf(file?.format !== BACKUP_FORMAT, NOT_OURS);
  refuseIf(
    file.version > BACKUP_VERSION,
    'A newer version of the app made this backup. Update the app.',
  );
  if (file.version !== BACKUP_VERSION) throw inconsistent('its version is not known');
  return contents.read(file);
}

/** The checked records and settings in a backup's text, or a refusal that names the cause. */
export function readBackup(text) {
  try {
    const { exportedAt, settings, ...tables } = readContents(parse(text));
    checkIdsAndLinks(tables);
    const upgraded = upgradeTables(tables);
    checkTables(upgraded);
    return { ...upgraded, exportedAt, settings };
  } catch (error) {
    throw error instanceof Misfit ? inconsistent(error.cause) : error;
  }
}

/** Reads a picked file of {size, text()}. One that is too large is never loaded. */
export async function readBackupFile(file) {
  refuseIf(
    file.size > MAX_MEGABYTES * 2 ** 20,
    `This file is over ${MAX_MEGABYTES} MB, which is too large for a backup.`,
  );
  return readBackup(await file.text());
}
