import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/tokens';

export function Photo({ source, label }) {
  return (
    <Image source={source} accessibilityLabel={label} contentFit="contain" style={styles.photo} />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.md },
});
