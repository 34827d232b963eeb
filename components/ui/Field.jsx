import { Platform } from 'react-native';
import { radius, space, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Column } from './layout';
import { Text } from './Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="captionStrong" tone="alarm">
      {message}
    </Text>
  ) : null;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <Column gap="xs" style={style}>
      {label ? (
        <Text variant="captionStrong" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

// On Android, an outline that is added to a text box resets its padding.
const inBrowser = (style) => Platform.select({ web: style });

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md - 2,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  text: { fontSize: 17, color: palette.ink },
  multiline: { minHeight: TOUCH_TARGET * 2, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.accent,
    ...inBrowser({ outlineColor: palette.accent, outlineStyle: 'solid', outlineWidth: 1 }),
  },
  invalid: { borderColor: palette.alarm, ...inBrowser({ outlineColor: palette.alarm }) },
}));
