import { View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Row } from './layout';
import { Text } from './Text';

/** `action` goes at the end of the title's line. */
export function Card({ title, action, style, children, ...props }) {
  const styles = useStyles();
  const heading = title ? (
    <Text variant="heading" level={2} style={action && styles.titleBesideAction}>
      {title}
    </Text>
  ) : null;
  return (
    <View style={[styles.card, style]} {...props}>
      {action ? (
        <Row spread>
          {heading}
          {action}
        </Row>
      ) : (
        heading
      )}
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
  titleBesideAction: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
}));
