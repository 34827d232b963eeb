import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { termsOf, writeHalfLife } from '@/src/lib/library/reference';
import { libraryEntry } from '@/src/lib/peptides/catalogue';
import { capitalise, factLine, listOf } from '@/src/lib/words';
import { Term } from './components/Term';

function HalfLife({ entry: { halfLifeHours, isMidpointOfRange, note, evidence, route, source } }) {
  return (
    <Card title="Half-life used for modelling">
      <Text variant="figure">{capitalise(writeHalfLife(halfLifeHours))}</Text>
      <Text>{isMidpointOfRange ? `${note} The model uses the middle of that range.` : note}</Text>
      <ListRow
        icon="flask-outline"
        title="Evidence"
        detail={factLine(capitalise(evidence), route)}
      />
      {source ? (
        <ListRow
          icon={source.url ? 'open-outline' : 'document-text-outline'}
          title={source.quotedSecondHand ? 'Source, quoted second-hand' : 'Source'}
          detail={source.title}
          {...(source.url && { role: 'link', onPress: () => Linking.openURL(source.url) })}
        />
      ) : null}
    </Card>
  );
}

export function LibraryEntryScreen({ route, navigation }) {
  const entry = libraryEntry(route.params.entryId);
  if (!entry) {
    return (
      <Screen title="Library">
        <EmptyState
          icon="help-circle-outline"
          title="This entry is not here"
          text="Search the library for it by name."
          action={{ title: 'Open the library', onPress: () => navigation.replace('Library') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={entry.name}>
      <Card>
        <Text>{entry.summary}</Text>
        {entry.aliases.length ? (
          <Text tone="muted">Also called {listOf(entry.aliases, 'or')}.</Text>
        ) : null}
        <Text variant="caption" tone="muted">
          {entry.hasFdaApprovedProduct
            ? 'An FDA-approved product exists, as of September 2026. Compounded versions are not approved products.'
            : 'No FDA-approved product, as of September 2026.'}
        </Text>
      </Card>
      <HalfLife entry={entry} />
      <Card title="Related terms">
        {termsOf(entry).map((term) => (
          <Term key={term.id} term={term} />
        ))}
      </Card>
      <Notice
        tone="accent"
        text="Education only, not medical advice. A clinician has not reviewed these entries."
      />
    </Screen>
  );
}
