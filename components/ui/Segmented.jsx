import { View } from 'react-native';
import { radius, space, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { tick } from '@/src/services/haptics';
import { asOption } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * One choice among a few. `options` are strings or {value, label}. Beside another control it has to
 * be `snug`, or a phone gives it the whole row.
 */
export function Segmented({ label, options, value, onChange, snug, style }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, snug && styles.wrapping, style]}
    >
      {options.map(asOption).map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            style={[styles.segment, snug && styles.snug, chosen && styles.chosen]}
            onPress={() => {
              tick();
              onChange(option.value);
            }}
          >
            <Text
              variant="captionStrong"
              tone={chosen ? 'accent' : 'muted'}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              centred
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: palette.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: palette.sunken,
  },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  snug: { flexGrow: 0 },
  chosen: { backgroundColor: palette.card },
}));
