import { memo } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import glyphs from '@/assets/fonts/icons.json';
import { colourStyles, themedStyles } from '@/context/palette';

// The library's component searches the page's style rules for its font at every icon. The app has
// loaded that font before it draws anything, so the glyph can be plain text.
export const Icon = memo(function Icon({ name, tone = 'ink', size = 20 }) {
  const styles = useStyles();
  return createElement('div', {
    'aria-hidden': true,
    style: [styles.icon, styles[tone], { fontSize: size }],
    children: String.fromCodePoint(glyphs[name]),
  });
});

const useStyles = themedStyles((palette) => ({
  ...colourStyles(palette),
  icon: { fontFamily: 'ionicons', userSelect: 'none' },
}));
