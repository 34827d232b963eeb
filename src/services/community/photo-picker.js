import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { dropCopy, keepPhoto } from './photo-file';

const LONGEST_SIDE = 1280;

/** Android reports 'denied' after one refusal, though it would still ask again. */
export async function allowedSources() {
  // A browser's file chooser offers the camera by itself.
  if (Platform.OS === 'web') return ['library'];
  const { granted, canAskAgain } = await Picker.getCameraPermissionsAsync();
  return granted || canAskAgain ? ['library', 'camera'] : ['library'];
}

async function launch(source) {
  const options = { mediaTypes: ['images'] };
  // The system's picker hands over only the chosen photo, and needs no permission.
  if (source === 'library') return Picker.launchImageLibraryAsync(options);
  const { granted } = await Picker.requestCameraPermissionsAsync();
  return granted ? Picker.launchCameraAsync(options) : {};
}

// Saving it anew drops HEIC and location tags.
async function asSmallJpeg({ uri, width, height }) {
  const image = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    image.resize({ [width > height ? 'width' : 'height']: LONGEST_SIDE });
  }
  const rendered = await image.renderAsync();
  return (await rendered.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri;
}

/** Answers a kept photo, or null if the user declines or cancels. */
export async function pickPhoto(source) {
  const { assets } = await launch(source);
  if (!assets) return null;
  const jpeg = await asSmallJpeg(assets[0])
    .catch(() => {
      throw new Error('That file could not be read as a photo. Choose another.');
    })
    .finally(() => dropCopy(assets[0].uri));
  return keepPhoto(jpeg);
}
