import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTypingPause } from '@/hooks/useTypingPause';

/** A question about a figure that looks wrong, asked in place. An answer changes the form. */
export function Doubt({ doubt, onChange }) {
  const hasPaused = useTypingPause();
  useAnnouncement(doubt.message);
  if (!hasPaused) return null;
  return (
    <Notice role="alert" testID="doubt" text={doubt.message}>
      <Row>
        {doubt.choices.map((choice) => (
          <Button
            key={choice.label}
            title={choice.label}
            grow
            style={styles.choice}
            onPress={() => onChange(choice.changes)}
          />
        ))}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '100%' } });
