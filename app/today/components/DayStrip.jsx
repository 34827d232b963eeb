import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { writeDayAs } from '@/src/lib/time/write';

const DOT = 20;

/** A dot for each day from the last dose to the next. The words above it say the same. */
export function DayStrip({ days }) {
  const styles = useStyles();
  if (!days.length) return null;
  return (
    <View aria-hidden style={styles.strip}>
      {days.map(({ day, kind }) => (
        <View key={day} style={styles.day}>
          <View style={[styles.dot, styles[kind]]}>
            {kind === 'taken' ? <Icon name="checkmark" tone="card" size={14} /> : null}
          </View>
          <Text
            variant={kind === 'today' ? 'captionStrong' : 'caption'}
            tone={kind === 'today' ? 'ink' : 'muted'}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {writeDayAs(day, 'EEEEE')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  taken: { backgroundColor: palette.goodFill },
  past: { backgroundColor: palette.accentFill, opacity: 0.4 },
  today: { backgroundColor: palette.accentFill },
  ahead: { backgroundColor: palette.sunken },
  next: { borderWidth: 2, borderColor: palette.accent },
}));
