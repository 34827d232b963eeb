import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = { primary: 'onAccent', secondary: 'ink', quiet: 'accent', danger: 'alarm' };

/** With an `icon` and no `title` it is an icon button, which needs a `label`. */
export function Button({ title, label, icon, kind = 'secondary', grow, round, style, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label ?? title}
      style={[
        styles.button,
        styles[kind],
        !title && styles.iconOnly,
        grow && styles.grow,
        round && styles.round,
        style,
      ]}
      {...props}
    >
      {icon ? <Icon name={icon} tone={TONES[kind]} /> : null}
      {title ? (
        <Text variant="strong" tone={TONES[kind]} centred style={styles.title}>
          {title}
        </Text>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => {
  const outlined = { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm - 2,
      paddingHorizontal: space.md + 2,
      paddingVertical: space.sm,
      borderRadius: radius.md,
    },
    primary: { backgroundColor: palette.accentFill },
    secondary: outlined,
    danger: outlined,
    quiet: { paddingHorizontal: space.xs },
    iconOnly: { paddingHorizontal: 0 },
    round: { borderRadius: radius.pill },
    grow: { flexGrow: 1 },
    title: { flexShrink: 1 },
  };
});
