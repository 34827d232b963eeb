import { StyleSheet, View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/layout';
import { Select } from '@/components/ui/Select';
import { TextField } from '@/components/ui/TextField';

// More chips than this would take several lines, and push the doses down.
const MOST_CHIPS = 3;

/** `value` is {peptideId, query}. */
export function HistoryFilters({ peptides, value, onChange }) {
  const hasMany = peptides.length > MOST_CHIPS;
  const picker = {
    label: 'Peptide',
    options: [
      { value: null, label: 'All' },
      ...peptides.map(({ id, name }) => ({ value: id, label: name })),
    ],
    value: value.peptideId,
    onChange: (peptideId) => onChange({ ...value, peptideId }),
  };
  return (
    <>
      <Row style={styles.fields}>
        <View style={styles.field}>
          <TextField
            label="Search notes"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={value.query}
            onChange={(query) => onChange({ ...value, query })}
          />
        </View>
        {hasMany ? (
          <View style={styles.field}>
            <Select {...picker} />
          </View>
        ) : null}
      </Row>
      {!hasMany && peptides.length > 1 ? <Chips {...picker} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 136 },
});
