import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { MINUTE } from '@/src/lib/time/days';

const NAME_PREFIX = 'peptide-tracker-';
// On Android the chosen app may still be reading the file after the share sheet has closed.
const READING_TIME = 10 * MINUTE;
const APPLE_TYPES = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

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

async function share(name, mimeType, fill) {
  discardExports();
  const file = new File(Paths.cache, `${NAME_PREFIX}${name}`);
  try {
    await fill(file);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
  } finally {
    discardTimer = setTimeout(discardExports, READING_TIME);
  }
}

/** Hands text to the system's share sheet, as a file whose name ends with `name`. */
export const saveFile = (name, text, type = 'application/json') =>
  share(name, type, (file) => file.write(text));

/** Shares a file that another module made. It is moved, so that it is removed like any export. */
export const shareMadeFile = (name, uri, type) =>
  share(name, type, (file) => new File(uri).move(file));

/**
 * Asks for a file, and answers `read({name, size, text()})` or null. Any type is offered, because
 * cloud drives mislabel JSON and CSV.
 */
export async function readChosenFile(read) {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  try {
    return await read({ name: assets[0].name, size: copy.size, text: () => copy.text() });
  } finally {
    discard(copy);
  }
}
