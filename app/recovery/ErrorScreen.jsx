import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useStore } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { shareJson } from '@/src/services/files';
import { UnreadableData } from '@/src/store/errors';

export function ErrorScreen({ error, onRetry }) {
  const store = useStore();
  const { inform } = useDialogs();
  const unreadable = error instanceof UnreadableData;

  useEffect(() => {
    hideSplash();
  }, []);

  async function exportAsItIs() {
    try {
      await shareJson('peptide-tracker-storage.json', JSON.stringify(await store.dump()));
    } catch (failure) {
      inform({ title: 'Not exported', message: failure.message });
    }
  }

  return (
    <Screen title={unreadable ? 'Your data cannot be opened' : 'Something went wrong'}>
      <Card>
        <Text role="alert">{error.message}</Text>
        <Text tone="muted">
          Nothing has been changed or deleted. You can export a copy of what is saved, exactly as it
          is.
        </Text>
        <Button title="Try again" kind="primary" onPress={onRetry} />
        <Button title="Export the data as it is" icon="download-outline" onPress={exportAsItIs} />
      </Card>
    </Screen>
  );
}
