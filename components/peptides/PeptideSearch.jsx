import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { TextBox } from '@/components/ui/TextField';
import { useAct, useData } from '@/context/data';
import { sameName } from '@/src/lib/peptides/blends';
import { findPeptides } from '@/src/lib/peptides/catalogue';
import { adoptPeptide } from '@/src/store/actions/peptides';

/** `onEdit` is given a custom peptide to edit, or just the {name} of one to add. */
export function PeptideSearch({ onPick, onEdit }) {
  const act = useAct();
  const [query, setQuery] = useState('');
  const choices = findPeptides(useData(), query);
  const name = query.trim();

  async function pick({ peptide, entry }) {
    if (peptide) return onPick(peptide.id);
    const { ok, result } = await act(adoptPeptide, { libraryEntryId: entry.id });
    return ok && onPick(result.peptideId);
  }

  return (
    <Column gap="xs" style={styles.steady}>
      <TextBox
        label="Search peptides"
        placeholder="Search by name or brand"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        maxLength={200}
      />
      {choices.some((choice) => sameName(choice.name, name)) ? null : (
        <ListRow
          icon="add-circle-outline"
          tone="accent"
          title={name ? `Add “${name}” as a custom peptide` : 'Add a custom peptide or blend'}
          onPress={() => onEdit({ name })}
        />
      )}
      {choices.map((choice) => (
        <Row key={choice.peptide?.id ?? choice.entry.id} nowrap>
          <Column grow>
            <ListRow
              title={choice.name}
              detail={choice.aliases.slice(0, 3).join(', ')}
              onPress={() => pick(choice)}
            />
          </Column>
          {choice.peptide?.isCustom ? (
            <Button
              icon="create-outline"
              label={`Edit ${choice.name}`}
              kind="quiet"
              onPress={() => onEdit(choice.peptide)}
            />
          ) : null}
        </Row>
      ))}
    </Column>
  );
}

// Tall enough to fill the sheet, so the search box stays put as the list shortens.
const styles = StyleSheet.create({ steady: { minHeight: 900 } });
