import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space, TAB_BAR_HEIGHT, TOUCH_TARGET } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useFooterHeight } from './ScreenFooter';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Floats clear of the tab bar, the keyboard and a footer. Taps pass through all but its action. */
export function Toast({ toast, onClose }) {
  const styles = useStyles();
  const footerHeight = useFooterHeight(Boolean(toast));
  const aboveTabs = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + space.xl;
  const bottom = useKeyboardHeight() + Math.max(aboveTabs, footerHeight + space.xs);
  return (
    <View role="status" style={[styles.dock, { bottom }]}>
      {toast ? (
        <View style={styles.toast}>
          <Text tone="onToast" grow style={styles.words}>
            {toast.text}
          </Text>
          {toast.action ? (
            <Tappable
              style={styles.action}
              onPress={() => {
                onClose();
                return toast.action.onPress();
              }}
            >
              <Text variant="strong" tone="toastAction">
                {toast.action.title}
              </Text>
            </Tappable>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH - space.lg * 2,
    minHeight: TOUCH_TARGET + space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.toast,
    pointerEvents: 'box-none',
  },
  words: { paddingHorizontal: space.lg, paddingVertical: space.sm, pointerEvents: 'none' },
  action: { paddingHorizontal: space.lg },
}));
