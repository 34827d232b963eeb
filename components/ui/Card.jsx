import { View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Text } from './Text';

export function Card({ title, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Text variant="heading" level={2}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: `0 4px 14px ${palette.shadow}`,
  },
}));
