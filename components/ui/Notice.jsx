import { View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Icon } from './Icon';
import { Column } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const NOTICE_ICONS = {
  accent: 'information-circle',
  caution: 'alert-circle',
  alarm: 'warning',
};

/** A tinted message. `children` go under the text; with `onPress` the whole notice is a button. */
export function Notice({ text, tone = 'caution', children, ...props }) {
  const styles = useStyles();
  const Box = props.onPress ? Tappable : View;
  return (
    <Box style={[styles.notice, styles[tone]]} {...props}>
      <Icon name={NOTICE_ICONS[tone]} tone={tone} />
      <Column gap="sm" grow>
        <Text tone={tone}>{text}</Text>
        {children}
      </Column>
      {props.onPress ? <Icon name="chevron-forward" tone={tone} /> : null}
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  accent: { backgroundColor: palette.accentWash },
  caution: { backgroundColor: palette.cautionWash },
  alarm: { backgroundColor: palette.alarmWash },
}));
