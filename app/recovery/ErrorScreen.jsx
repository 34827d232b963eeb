import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { EXPORT_AS_IT_IS, useExportAsItIs } from '@/hooks/useExportAsItIs';
import { NewerData, UnreadableData } from '@/src/store/errors';

const START_AFRESH = Platform.select({
  web: 'clear this site’s data in the browser’s settings',
  default: 'remove the app and install it again',
});

export function ErrorScreen({ error, onRetry }) {
  const exportAsItIs = useExportAsItIs();
  const unreadable = error instanceof UnreadableData;

  useEffect(() => {
    hideSplash();
  }, []);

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
      {unreadable && !(error instanceof NewerData) ? (
        <Card title="To start again">
          <Text tone="muted">
            {`Export the data first, then ${START_AFRESH}. An earlier backup can then be restored in Settings.`}
          </Text>
        </Card>
      ) : null}
    </Screen>
  );
}
