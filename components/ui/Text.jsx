import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { textStyles } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';

/**
 * `variant` names a text style, `tone` a palette colour, and `level` makes it a heading.
 * Memoised, since most of a screen's words stay the same from one key to the next.
 */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  level,
  centred,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  const heading = level ? { role: 'heading', 'aria-level': level } : null;
  return (
    <NativeText
      style={[styles[variant], styles[tone], centred && styles.centred, grow && styles.grow, style]}
      {...heading}
      {...props}
    />
  );
});

const useStyles = themedStyles((palette) => ({
  ...textStyles,
  ...Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }])),
  centred: { textAlign: 'center' },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
}));
