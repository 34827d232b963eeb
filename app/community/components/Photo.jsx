import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/tokens';

/** Cached in memory alone, so that no member's photo stays on the device after signing out. */
export function Photo({ source, label }) {
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="memory"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.md },
});
