import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MINUTE } from '@/src/lib/time/days';

const NAME_PREFIX = 'peptide-tracker-';
// On Android the chosen app may still be reading the file after the share sheet has closed.
const READING_TIME = 10 * MINUTE;

let discardTimer;

function tidy(remove) {
  try {
    remove();
  } catch {
    // The system clears the cache when it likes, so what was there may be gone already.
  }
}

const discard = (file) => tidy(() => file.delete());

/** Removes the copies of health data that exports left in the cache. */
export function discardExports() {
  clearTimeout(discardTimer);
  const isExport = ({ name }) => name.startsWith(NAME_PREFIX);
  tidy(() => Paths.cache.list().filter(isExport).forEach(discard));
}

/** Hands a JSON file with `label` in its name to the system's share sheet. */
export async function shareJson(label, text) {
  discardExports();
  const file = new File(Paths.cache, `${NAME_PREFIX}${label}.json`);
  try {
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    discardTimer = setTimeout(discardExports, READING_TIME);
  }
}

/** Asks for a file, and answers `read({size, text()})` or null. Any type, as drives mislabel JSON. */
export async function readChosenFile(read) {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read(copy);
  } finally {
    discard(copy);
  }
}
