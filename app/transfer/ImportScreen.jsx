import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChooseFile } from '@/hooks/useChooseFile';
import { writeTyped } from '@/src/lib/numbers/write';
import { MAX_MEGABYTES, MAX_ROWS, readSheetFile } from '@/src/lib/transfer/sheet';
import { ImportPreview } from './components/ImportPreview';

/** Settings hands it the `sheet` of a file that was chosen there. */
export function ImportScreen({ navigation, route }) {
  const chooseSheet = useChooseFile(readSheetFile);
  const [chosen, setChosen] = useState({ sheet: route.params?.sheet, count: 0 });

  async function choose() {
    const sheet = await chooseSheet();
    if (sheet) setChosen(({ count }) => ({ sheet, count: count + 1 }));
  }

  if (chosen.sheet) {
    return (
      <ImportPreview
        key={chosen.count}
        sheet={chosen.sheet}
        onChooseAnother={choose}
        onImported={navigation.goBack}
      />
    );
  }

  return (
    <Screen title="Import">
      <EmptyState
        icon="download-outline"
        title="Bring your history"
        text="Export a CSV file from your other app, or save your spreadsheet as one. You will see its doses and weights before anything is added."
        action={{ title: 'Import from CSV', onPress: choose }}
      />
      <Text variant="caption" tone="muted" centred>
        {`Up to ${writeTyped(MAX_ROWS)} rows and ${MAX_MEGABYTES} MB. The file stays on this device.`}
      </Text>
    </Screen>
  );
}
