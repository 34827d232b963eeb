import { DoseRow } from '@/components/doses/DoseRow';
import { Column } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { writeNearDay } from '@/src/lib/time/write';
import { capitalise } from '@/src/lib/words';

export const HistoryDay = ({ day, sought, now }) => (
  <Column gap="xs" testID="history-day">
    <Text variant="strong" tone="muted" level={2}>
      {capitalise(writeNearDay(day.id, now))}
    </Text>
    <RowGroup>
      {day.logs.map((log) => (
        <DoseRow key={log.id} log={log} inDay sought={sought} now={now} />
      ))}
    </RowGroup>
  </Column>
);
