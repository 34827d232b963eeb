import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { dropCopy, keepPhoto } from './photo-file';

const LONGEST_SIDE = 1280;

const SOURCES = {
  library: {
    permission: Picker.getMediaLibraryPermissionsAsync,
    ask: Picker.requestMediaLibraryPermissionsAsync,
    launch: Picker.launchImageLibraryAsync,
  },
  camera: {
    permission: Picker.getCameraPermissionsAsync,
    ask: Picker.requestCameraPermissionsAsync,
    launch: Picker.launchCameraAsync,
  },
};

// A browser's file chooser offers the camera by itself.
const OFFERED = Platform.OS === 'web' ? ['library'] : Object.keys(SOURCES);

export async function allowedSources() {
  const answers = await Promise.all(OFFERED.map((source) => SOURCES[source].permission()));
  return OFFERED.filter((_, index) => answers[index].status !== 'denied');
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
  const { ask, launch } = SOURCES[source];
  if (!(await ask()).granted) return null;
  const { assets } = await launch({ mediaTypes: ['images'] });
  if (!assets) return null;
  const jpeg = await asSmallJpeg(assets[0])
    .catch(() => {
      throw new Error('That file could not be read as a photo. Choose another.');
    })
    .finally(() => dropCopy(assets[0].uri));
  return keepPhoto(jpeg);
}
