import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { keepPhoto } from './photo-file';

const LONGEST_SIDE = 1280;

export const photosDenied = async () =>
  (await Picker.getMediaLibraryPermissionsAsync()).status === 'denied';

/** Answers a kept photo or null. Saving it anew as JPEG drops HEIC and location tags. */
export async function pickPhoto() {
  if (!(await Picker.requestMediaLibraryPermissionsAsync()).granted) return null;
  const { assets } = await Picker.launchImageLibraryAsync({ mediaTypes: ['images'] });
  if (!assets) return null;
  const [{ uri, width, height }] = assets;
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    image.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  }
  const rendered = await image.renderAsync();
  return keepPhoto((await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
}
