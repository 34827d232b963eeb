import { Chips } from '@/components/ui/Chips';
import { Select } from '@/components/ui/Select';
import { TextField } from '@/components/ui/TextField';

// More chips than this would push the doses off the screen.
const MOST_CHIPS = 5;

/** `value` is {peptideId, query}. */
export function HistoryFilters({ peptides, value, onChange }) {
  const Picker = peptides.length > MOST_CHIPS ? Select : Chips;
  return (
    <>
      <TextField
        label="Search notes"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value.query}
        onChange={(query) => onChange({ ...value, query })}
      />
      {peptides.length > 1 ? (
        <Picker
          label="Show"
          options={[
            { value: null, label: 'All' },
            ...peptides.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={value.peptideId}
          onChange={(peptideId) => onChange({ ...value, peptideId })}
        />
      ) : null}
    </>
  );
}
