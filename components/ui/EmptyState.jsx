import { View } from 'react-native';
import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing here. `action` is the props of the one button that changes that. */
export function EmptyState({ icon, title, text, action }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <Icon name={icon} tone="accent" size={30} />
      </View>
      <Text variant="heading" level={2} centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {text}
      </Text>
      {action ? <Button kind="primary" {...action} /> : null}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { alignItems: 'center', paddingVertical: space.xl },
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: palette.accentWash },
}));
