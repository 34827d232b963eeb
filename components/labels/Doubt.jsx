import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A question about a figure that looks wrong, asked in place. `onAnswer` is given the choice. */
export function Doubt({ doubt, onAnswer }) {
  useAnnouncement(doubt.message);
  return (
    <Notice role="alert" testID="doubt" text={doubt.message}>
      <Row>
        {doubt.choices.map((choice) => (
          <Button
            key={choice.label}
            title={choice.label}
            grow
            style={styles.choice}
            onPress={() => onAnswer(choice)}
          />
        ))}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '100%' } });
