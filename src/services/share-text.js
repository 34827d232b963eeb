import { Share } from 'react-native';

/** How this device passes text on: a button's `title` and `icon`, and `send`, which may answer news. */
export const textSharing = {
  title: 'Share',
  icon: 'share-outline',
  async send(message) {
    await Share.share({ message });
    return null;
  },
};
