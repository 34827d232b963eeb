import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

/** `facts` are [name, text] pairs. */
export function FactList({ facts }) {
  return (
    <Column gap="sm">
      {facts.map(([name, text]) => (
        <Row key={name} nowrap baseline spread>
          <Text tone="muted" style={styles.name}>
            {name}
          </Text>
          <Text variant="strong" grow style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { maxWidth: '70%' },
  text: { flexBasis: 0, minWidth: 0, textAlign: 'right' },
});
