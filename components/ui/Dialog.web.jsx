import { Modal, View } from 'react-native';
import { space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './layout';
import { Text } from './Text';

export function Dialog({ title, message, action, cancel, destructive, onAnswer }) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <Card title={title} style={styles.card}>
          <Text role={cancel ? undefined : 'alert'}>{message}</Text>
          <Row>
            {cancel ? <Button title={cancel} grow onPress={() => onAnswer(false)} /> : null}
            <Button
              title={action}
              kind={destructive ? 'danger' : 'primary'}
              grow
              onPress={() => onAnswer(true)}
            />
          </Row>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palette.scrim,
  },
  card: { width: '100%', maxWidth: 400, padding: space.xl - space.xs },
}));
