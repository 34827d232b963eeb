import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';

/** Opens a bundled peptide's entry in the library. */
export function AboutButton({ peptide }) {
  const navigation = useNavigation();
  if (!peptide?.libraryEntryId) return null;
  return (
    <Button
      title="About"
      label={`About ${peptide.name}`}
      icon="book-outline"
      kind="quiet"
      onPress={() => navigation.navigate('LibraryEntry', { entryId: peptide.libraryEntryId })}
    />
  );
}
