import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useStore } from '@/context/data';
import { useDialogs } from '@/context/dialogs';
import { useChooseFile } from '@/hooks/useChooseFile';
import { dayOf } from '@/src/lib/time/days';
import { writeCheckInsCsv, writeDosesCsv } from '@/src/lib/transfer/export';
import { readSheetFile } from '@/src/lib/transfer/sheet';
import { saveFile } from '@/src/services/files';

export function SpreadsheetCard() {
  const store = useStore();
  const navigation = useNavigation();
  const chooseSheet = useChooseFile(readSheetFile);
  const { inform } = useDialogs();

  async function startImport() {
    const sheet = await chooseSheet();
    if (sheet) navigation.navigate('Import', { sheet });
  }

  async function exportCsv(name, writeCsv) {
    try {
      await saveFile(`${name}-${dayOf(Date.now())}.csv`, writeCsv(store.getState()), 'text/csv');
    } catch (error) {
      inform({ title: 'Not exported', message: error.message });
    }
  }

  return (
    <Card title="Spreadsheets and print">
      <Text tone="muted">
        Add doses and weights from another app, or hand your record to someone. A CSV file is not a
        backup: it leaves out your stock and schedules.
      </Text>
      <Button title="Import from CSV" icon="enter-outline" onPress={startImport} />
      <Button
        title="Export to CSV"
        icon="grid-outline"
        onPress={() => exportCsv('doses', writeDosesCsv)}
      />
      <Button
        title="Export check-ins"
        icon="heart-outline"
        onPress={() => exportCsv('check-ins', writeCheckInsCsv)}
      />
      <Button
        title="Summary for a clinician"
        icon="print-outline"
        onPress={() => navigation.navigate('Summary')}
      />
    </Card>
  );
}
