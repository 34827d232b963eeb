import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A line of a list: a title, a `detail` under it, and `children` at its end. */
export function ListRow({ title, detail, icon, tone, iconTone = tone, style, children, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return (
    <Box style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} tone={iconTone ?? 'accent'} /> : null}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  words: { flex: 1 },
});
