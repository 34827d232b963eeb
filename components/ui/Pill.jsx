import { View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ text, icon, tone = 'accent' }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[tone]]}>
      {icon ? <Icon name={icon} tone={tone} size={14} /> : null}
      <Text variant="captionStrong" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md - 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  accent: { backgroundColor: palette.accentWash },
  good: { backgroundColor: palette.goodWash },
  caution: { backgroundColor: palette.cautionWash },
  alarm: { backgroundColor: palette.alarmWash },
  muted: { backgroundColor: palette.sunken },
}));
