import { Modal, ScrollView, View } from 'react-native';
import { space } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './layout';
import { Text } from './Text';

// Android's own alert drops every button after the third, and a browser has none.
export function Dialog({ title, message, choices, cancel, onAnswer }) {
  const styles = useStyles();
  const isSingle = choices.length === 1;
  // Where there are several outcomes, none is made to look like the app's advice.
  const kindOf = ({ destructive }) => (destructive ? 'danger' : isSingle ? 'primary' : 'secondary');
  const answers = choices.map((choice) => (
    <Button
      key={choice.label}
      title={choice.label}
      kind={kindOf(choice)}
      grow
      onPress={() => onAnswer(choice.value)}
    />
  ));
  const cancelButton = cancel ? (
    <Button
      title={cancel}
      kind={isSingle ? 'secondary' : 'quiet'}
      grow
      onPress={() => onAnswer()}
    />
  ) : null;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onAnswer()}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View testID="dialog" style={styles.frame}>
          <Card title={title} style={styles.card}>
            <Text role={cancel ? undefined : 'alert'}>{message}</Text>
            {isSingle ? (
              <Row>
                {cancelButton}
                {answers}
              </Row>
            ) : (
              <Column gap="sm">
                {answers}
                {cancelButton}
              </Column>
            )}
          </Card>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  frame: { width: '100%', maxWidth: 400 },
  card: { padding: space.xl - space.xs },
}));
