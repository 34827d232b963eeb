import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';

/** Children side by side. It wraps unless told not to, so large text never clips. */
export function Row({ spread, nowrap, baseline, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        spread && styles.spread,
        nowrap && styles.nowrap,
        baseline && styles.baseline,
        style,
      ]}
      {...props}
    />
  );
}

/** Children one under another; `gap` names a step of the spacing scale. */
export function Column({ gap = 'md', grow, style, ...props }) {
  return <View style={[styles[gap], grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])),
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
  nowrap: { flexWrap: 'nowrap' },
  baseline: { alignItems: 'baseline', rowGap: 0 },
  grow: { flex: 1 },
});
