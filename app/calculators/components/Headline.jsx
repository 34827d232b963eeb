import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

/** A fact as the main answer, for results that are not a draw. */
export function Headline({ id, figure, caption, variant = 'title' }) {
  return (
    <Row baseline aria-live="polite">
      <Text testID={id} variant={variant} tone="accent" style={styles.figure}>
        {figure}
      </Text>
      {caption ? <Text tone="muted">{caption}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
