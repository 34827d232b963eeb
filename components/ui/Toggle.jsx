import { View } from 'react-native';
import { radius } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { ListRow } from './ListRow';

/** An on-or-off setting whose whole row is the switch. */
export function Toggle({ label, detail, value, onChange }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      detail={detail}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.onAccent },
}));
