import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

export function Term({ term }) {
  return (
    <Column gap="xs">
      <Text variant="strong">{term.name}</Text>
      <Text tone="muted">{term.definition}</Text>
    </Column>
  );
}
