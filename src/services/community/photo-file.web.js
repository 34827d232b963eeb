const blobOf = async (uri) => (await fetch(uri)).blob();

export const dropCopy = (uri) => URL.revokeObjectURL(uri);

/** A blob address dies with the page, so the draft holds the photo itself. */
export async function keepPhoto(uri) {
  const blob = await blobOf(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const photoUri = (photo) => photo;

export const photoPart = blobOf;

// The photo goes with the draft that holds it.
export const dropPhoto = () => {};
