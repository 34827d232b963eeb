import { useNavigation } from '@react-navigation/native';
import { CardRow } from '@/components/ui/CardRow';

export function ImportRow() {
  const navigation = useNavigation();
  return (
    <CardRow
      icon="download-outline"
      title="Coming from another app?"
      detail="Bring your doses from a spreadsheet"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
