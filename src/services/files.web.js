import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_GRACE_MS = 60_000;

// A download leaves no copy behind.
export function discardExports() {}

/** Downloads text as a file whose name ends with `name`. */
export async function saveFile(name, text, type = 'application/json') {
  const href = URL.createObjectURL(new Blob([text], { type }));
  const download = `peptide-tracker-${name}`;
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** Asks for a file, and answers `read({name, size, text()})` or null. */
export async function readChosenFile(read) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  URL.revokeObjectURL(assets[0].uri);
  return read(assets[0].file);
}
