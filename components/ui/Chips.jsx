import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { tick } from '@/src/services/haptics';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const asOption = (option) =>
  typeof option === 'object' ? option : { value: option, label: String(option) };

/**
 * Choices that wrap. `options` are strings or {value, label}. With `multiple`, `value`
 * is a list; with `fill`, the chips share the row's width.
 */
export function Chips({ label, options, value, onChange, multiple, fill }) {
  const styles = useStyles();

  function choose(picked) {
    tick();
    if (!multiple) return onChange(picked);
    return onChange(
      value.includes(picked) ? value.filter((v) => v !== picked) : [...value, picked],
    );
  }

  return (
    <Row role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
      {options.map(asOption).map((option) => {
        const chosen = multiple ? value.includes(option.value) : option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen}

            style={[styles.chip, fill && styles.fill, chosen && styles.chosen]}
            onPress={() => choose(option.value)}
          >
            <Text variant="strong" tone={chosen ? 'onAccent' : 'ink'} centred>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { gap: space.sm - 2 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  fill: { flexGrow: 1, paddingHorizontal: space.xs },
  chosen: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
}));
