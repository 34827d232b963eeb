import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

function hintFor(next, status) {
  if (!next) return 'They show here once the dose and the schedule are filled in.';
  if (!next.length) return 'This schedule has no doses left.';
  return status === 'active' ? null : `There are none while this protocol is ${status}.`;
}

/** What saving will lead to: the next doses, beside the last one taken. */
export function NextDoses({ preview: { last, next, others }, status = 'active' }) {
  const hint = hintFor(next, status);
  return (
    <Card title="Next doses" testID="next-doses">
      <Column gap="xs">
        {hint ? (
          <Text tone="muted">{hint}</Text>
        ) : (
          next.map((line) => (
            <Text key={line} variant="strong">
              {line}
            </Text>
          ))
        )}
        {last ? (
          <Text variant="caption" tone="muted">
            {last}
          </Text>
        ) : null}
      </Column>
      {others ? <Notice text={others} /> : null}
    </Card>
  );
}
