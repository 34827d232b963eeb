import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { findEntries, findTerms } from '@/src/lib/library/reference';
import { factLine } from '@/src/lib/words';
import { Term } from './components/Term';

const ALIASES_SHOWN = 3;

export function LibraryScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState('Peptides');
  const found = { Peptides: findEntries(query), Glossary: findTerms(query) };
  // A search that matches only in the other section goes there.
  const section = [chosen, ...Object.keys(found)].find((name) => found[name].length) ?? chosen;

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
    <Screen
      title="Library"
      list={{
        data: found[section],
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
          if (!found[name].length) setQuery('');
          setChosen(name);
        }}
      />
    </Screen>
  );
}
