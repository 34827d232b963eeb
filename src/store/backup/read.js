import { lacksPart } from '@/src/lib/peptides/catalogue';
import { Refusal, refuseIf } from '@/src/lib/refusal';
import { TABLES } from '../schema';
import { BACKUP_FORMAT, BACKUP_VERSION, contents, REFERENCES } from './format';
import { withImplied } from './implied';
import { indexBy } from './index-by';
import { Misfit } from './kinds';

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
  try {
    return contents.read(file);
  } catch (error) {
    throw error instanceof Misfit
      ? inconsistent(`${error.path.join(' › ')} ${error.message}`)
      : error;
  }
}

function checkUnique(backup, table, key) {
  if (indexBy(backup[table], key).size < backup[table].length) {
    throw inconsistent(`two ${table} have the same ${key}`);
  }
}

function checkEach(backup, table, isWrong, complaint) {
  const index = backup[table].findIndex(isWrong);
  if (index >= 0) throw inconsistent(`${table} › ${index + 1} ${complaint}`);
}

function checkLinks(backup) {
  for (const [table, column, target] of REFERENCES) {
    const known = indexBy(backup[target]);
    const dangles = (record) => record[column] && !known.has(record[column]);
    checkEach(backup, table, dangles, `has a ${column} that is not in the file`);
  }
}

function checkPeptides(backup) {
  const [peptides, vials] = [indexBy(backup.peptides), indexBy(backup.vials)];
  const partIsMissing = (dose) => lacksPart(peptides.get(dose.peptideId), dose);
  for (const table of ['doseLogs', 'protocols']) {
    checkEach(backup, table, partIsMissing, 'names a part that its peptide does not have');
  }
  const mismatched = (log) => log.vialId && vials.get(log.vialId).peptideId !== log.peptideId;
  checkEach(backup, 'doseLogs', mismatched, 'is drawn from a vial of another peptide');
}

/** The checked records and settings in a backup's text, or a refusal that names the cause. */
export function readBackup(text) {
  const backup = readContents(parse(text));
  for (const table of Object.keys(TABLES)) checkUnique(backup, table, 'id');
  checkUnique(backup, 'wellnessEntries', 'date');
  checkLinks(backup);
  checkPeptides(backup);
  return withImplied(backup);
}

/** Reads a picked file of {size, text()}. One that is too large is never loaded. */
export async function readBackupFile(file) {
  refuseIf(
    file.size > MAX_MEGABYTES * 2 ** 20,
    `This file is over ${MAX_MEGABYTES} MB, which is too large for a backup.`,
  );
  return readBackup(await file.text());
}
