import { File, Paths } from 'expo-file-system';

// Found by name each time, because an iOS update moves the documents folder.
const fileOf = (photo) => new File(Paths.document, photo);

/** Deletes a working copy that the picker or the converter made, and never anything else. */
export function dropCopy(uri) {
  const copy = uri.startsWith(Paths.cache.uri) && new File(uri);
  if (copy?.exists) copy.delete();
}

/** Moves a picked photo out of the cache, which the system may clear. */
export async function keepPhoto(uri) {
  const photo = `draft-${Date.now()}.jpg`;
  await new File(uri).copy(fileOf(photo));
  dropCopy(uri);
  return photo;
}

export const photoUri = (photo) => fileOf(photo).uri;

export const photoPart = async (photo) => ({
  uri: photoUri(photo),
  name: photo,
  type: 'image/jpeg',
});

export function dropPhoto(photo) {
  if (fileOf(photo).exists) fileOf(photo).delete();
}
