import { memo } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { fonts, textStyles } from '@/constants/tokens';
import { colourStyles, themedStyles } from '@/context/palette';
import { isOneAmount } from '@/src/lib/numbers/amounts-in-text';
import { withWholeAmounts } from './whole-amounts';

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
  children,
  ...props
}) {
  const styles = useStyles();
  const heading = level ? { role: 'heading', 'aria-level': level } : null;
  // A large figure by itself wraps only when it is wider than the screen, and must then be let to.
  const isLoneFigure = textStyles[variant].fontFamily === fonts.figure && isOneAmount(children);
  return (
    <NativeText
      style={[styles[variant], styles[tone], centred && styles.centred, grow && styles.grow, style]}
      {...heading}
      {...props}
    >
      {isLoneFigure ? children : withWholeAmounts(children)}
    </NativeText>
  );
});

// Our fonts hold Latin letters only. A phone draws others in its own font, and a browser in a serif.
const withFallback = (style) =>
  Platform.OS === 'web' && style.fontFamily
    ? { ...style, fontFamily: `${style.fontFamily}, System` }
    : style;

const useStyles = themedStyles((palette) => ({
  ...Object.fromEntries(
    Object.entries(textStyles).map(([name, style]) => [name, withFallback(style)]),
  ),
  ...colourStyles(palette),
  centred: { textAlign: 'center' },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
}));
