import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/context/toast';
import { workingAsText } from '@/src/lib/calculators/working';
import { copyText } from '@/src/services/clipboard';

function Steps({ listSteps, warnings }) {
  const toast = useToast();
  const steps = listSteps();

  async function copy() {
    const copied = await copyText(workingAsText(steps, warnings));
    toast({ text: copied ? 'Working copied' : 'Could not copy. Select the text instead.' });
  }

  return (
    <>
      <Column role="list" testID="working">
        {steps.map(({ title, text }, index) => (
          <Row key={title} role="listitem" nowrap style={styles.step}>
            <Text variant="captionStrong" tone="accent" style={styles.number}>
              {index + 1}
            </Text>
            <Column grow style={styles.words}>
              <Text variant="caption" tone="muted">
                {title}
              </Text>
              <Text selectable>{text}</Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Text variant="caption" tone="muted">
        Every step uses exact values. A figure after ≈ is rounded only to show it.
      </Text>
      <Button title="Copy working" icon="copy-outline" onPress={copy} />
    </>
  );
}

export function Working({ listSteps, warnings = [] }) {
  return (
    <Disclosure title="Show working">
      {listSteps ? (
        <Steps listSteps={listSteps} warnings={warnings} />
      ) : (
        <Text tone="muted">The steps appear here with the result.</Text>
      )}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { minWidth: 16 },
  words: { gap: 0 },
});
