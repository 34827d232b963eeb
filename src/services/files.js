import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a JSON file to the system's share sheet. */
export async function shareJson(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Asks for a file, and answers {size, text()} or null. Any type, as drives mislabel JSON. */
export async function pickFile() {
  const { assets } = await getDocumentAsync();
  return assets ? new File(assets[0].uri) : null;
}
