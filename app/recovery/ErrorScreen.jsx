import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { EXPORT_AS_IT_IS, useExportAsItIs } from '@/hooks/useExportAsItIs';
import { UnreadableData } from '@/src/store/errors';

export function ErrorScreen({ error, onRetry }) {
  const exportAsItIs = useExportAsItIs();
  const unreadable = error instanceof UnreadableData;

  return (
    <Screen title={unreadable ? 'Your data cannot be opened' : 'Something went wrong'}>
      <Card>
        <Text role="alert">{error.message}</Text>
        <Text tone="muted">
          Nothing has been changed or deleted. You can export a copy of what is saved, exactly as it
          is.
        </Text>
        <Button title="Try again" kind="primary" onPress={onRetry} />
        <Button title={EXPORT_AS_IT_IS} icon="download-outline" onPress={exportAsItIs} />
      </Card>
    </Screen>
  );
}
