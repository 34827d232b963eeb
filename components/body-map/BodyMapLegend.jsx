import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/tokens';
import { usePalette } from '@/context/palette';
import { RECENCIES } from './recency';

export function BodyMapLegend() {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {Object.values(RECENCIES).map(({ label, fill }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: palette[fill] }]} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two columns under the figure, which fall into one when the text is large.
  legend: {
    alignSelf: 'center',
    maxWidth: 280,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.xs,
  },
  entry: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: space.md, height: space.md, borderRadius: radius.pill },
});
