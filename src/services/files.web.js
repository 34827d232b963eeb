import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_GRACE_MS = 60_000;

/** Downloads a JSON file. */
export async function shareJson(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** Asks for a file, and answers {size, text()} or null. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}
