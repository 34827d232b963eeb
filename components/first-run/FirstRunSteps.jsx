import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';

const STEPS = { vial: 'Vial', dose: 'Your dose', reminder: 'Reminder' };

/** The three steps of the first run, with the `current` one marked and the earlier ones ticked. */
export function FirstRunSteps({ current }) {
  const names = Object.keys(STEPS);
  const reached = names.indexOf(current);
  return (
    <Row
      spread
      accessible
      role="img"
      aria-label={`Step ${reached + 1} of ${names.length}: ${STEPS[current]}`}
      style={styles.steps}
    >
      {names.map((name, index) => (
        <Text
          key={name}
          variant={index === reached ? 'captionStrong' : 'caption'}
          tone={index === reached ? 'accent' : 'muted'}
        >
          {`${index < reached ? '✓' : index + 1} ${STEPS[name]}`}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: space.xs },
});
