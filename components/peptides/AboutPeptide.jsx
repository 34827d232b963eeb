import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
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
        style={styles.link}
        onPress={() => navigation.navigate('LibraryEntry', { entryId: peptide.libraryEntryId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%' } });
