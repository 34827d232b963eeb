import { StyleSheet, View } from 'react-native';
import { BAND_COLOURS } from '@/components/syringe/colours';
import { radius } from '@/constants/tokens';

/** The colour of a draw's band on the syringe. */
export function BandSwatch({ index }) {
  return <View style={[styles.swatch, { backgroundColor: BAND_COLOURS[index] }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: radius.pill } });
