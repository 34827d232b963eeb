import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';

export function AboutPeptide({ peptide }) {
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        title={`About ${peptide.name}`}
        icon="book-outline"
        kind="quiet"
        onPress={() => navigation.navigate('LibraryEntry', { entryId: peptide.libraryEntryId })}
      />
    </Row>
  );
}
