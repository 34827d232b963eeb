import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, TAB_BAR_HEIGHT, TIGHT_TEXT_SCALE } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Button } from './Button';
import { Row } from './layout';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';

/**
 * A screen's frame: the header (with `action` at its end), scrolling content, and a `footer` that
 * stays above the keyboard. `renderBody(scrollProps)` takes the place of the scrolling content.
 */
export function Screen({ title, overline, action, footer, renderBody, scrollRef, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isTab = navigation?.getState().type === 'tab';
  const isStacked = Boolean(navigation) && !isTab;

  const clearance = (footer ? 0 : insets.bottom) + (isTab ? TAB_BAR_HEIGHT + space.lg : 0);
  const scrolling = {
    ref: scrollRef,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.column, styles.content, { paddingBottom: clearance + space.lg }],
  };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <Row nowrap style={[styles.column, styles.header, isStacked && styles.stackedHeader]}>
        {isStacked ? (
          <Button icon="arrow-back" label="Back" kind="quiet" onPress={navigation.goBack} />
        ) : null}
        <View style={styles.titles}>
          {overline ? (
            <Text variant="caption" tone="muted">
              {overline}
            </Text>
          ) : null}
          <Text
            variant={isStacked ? 'subtitle' : 'title'}
            level={1}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {title}
          </Text>
        </View>
        {action}
      </Row>
      {renderBody ? renderBody(scrolling) : <ScrollView {...scrolling}>{children}</ScrollView>}
      {footer ? (
        <ScreenFooter
          style={[styles.column, styles.footer, { paddingBottom: insets.bottom + space.md }]}
        >
          {footer}
        </ScreenFooter>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.lg,
  },
  header: { minHeight: 72, paddingTop: space.md, paddingBottom: space.sm },
  stackedHeader: {
    minHeight: 56,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingLeft: space.xs,
  },
  titles: { flex: 1 },
  content: { gap: space.md, paddingTop: space.xs },
  footer: { gap: space.sm, paddingTop: space.sm },
}));
