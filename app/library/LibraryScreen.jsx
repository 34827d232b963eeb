import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { useIsPastFirstFrame } from '@/components/ui/SecondFrame';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { searchLibrary } from '@/src/lib/library/reference';
import { factLine } from '@/src/lib/words';
import { Term } from './components/Term';

const ALIASES_SHOWN = 3;
const ROWS_IN_VIEW = 9;

export function LibraryScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState({ section: 'Peptides', query });
  const { found, best } = searchLibrary(query);
  // Typing leads to the section with the best match, until the user picks one for that search.
  const stays = chosen.query === query || best.length === 0 || best.includes(chosen.section);
  const section = stays ? chosen.section : best[0];

  const rows = useIsPastFirstFrame() ? found[section] : found[section].slice(0, ROWS_IN_VIEW);

  const renderItem = ({ item }) =>
    section === 'Glossary' ? (
      <Card>
        <Term term={item} />
      </Card>
    ) : (
      <CardRow
        title={item.name}
        detail={factLine(...item.aliases.slice(0, ALIASES_SHOWN))}
        onPress={() => navigation.navigate('LibraryEntry', { entryId: item.id })}
      />
    );

  const nothingFound = (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      text="Try another spelling or a brand name."
      action={{ title: 'Clear search', onPress: () => setQuery('') }}
    />
  );

  return (
    <ListScreen
      title="Library"
      list={{
        data: rows,
        renderItem,
        initialNumToRender: 40,
        ListEmptyComponent: nothingFound,
      }}
    >
      <TextField
        label="Search the library"
        placeholder="A peptide, brand or term"
        autoCorrect={false}
        value={query}
        onChange={setQuery}
      />
      <Segmented
        label="Section"
        options={Object.keys(found)}
        value={section}
        onChange={(name) => {
          const kept = found[name].length ? query : '';
          setQuery(kept);
          setChosen({ section: name, query: kept });
        }}
      />
    </ListScreen>
  );
}
