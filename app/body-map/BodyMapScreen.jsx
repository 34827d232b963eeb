import { useState } from 'react';
import { DoseRow } from '@/components/doses/DoseRow';
import { LoggedIuNote } from '@/components/doses/LoggedIuNote';
import { SiteChooser } from '@/components/doses/SiteChooser';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAct, useData } from '@/context/data';
import { useGrowingList } from '@/hooks/useGrowingList';
import { useNow } from '@/hooks/useNow';
import { siteById } from '@/src/lib/sites/rotation';
import { setSiteSuggested } from '@/src/store/actions/settings';

export function BodyMapScreen() {
  const { doseLogs, settings } = useData();
  const act = useAct();
  const now = useNow();
  const [siteId, setSiteId] = useState(null);
  const logs = useGrowingList((count) => (siteId ? doseLogs.where('siteId', siteId, count) : []));

  return (
    <ListScreen
      title="Body Map"
      list={{
        ...logs,
        renderItem: ({ item }) => <DoseRow log={item} now={now} />,
        ListEmptyComponent: (
          <Text tone="muted" centred>
            {siteId ? 'No injections here yet.' : 'Tap a zone to see its past injections.'}
          </Text>
        ),
      }}
    >
      <Card>
        <SiteChooser value={siteId} onChange={setSiteId} />
      </Card>
      {siteId ? (
        <Card title={siteById(siteId).label}>
          <Toggle
            label="Include in suggestions"
            value={!settings.excludedSiteIds.includes(siteId)}
            onChange={(suggested) => act(setSiteSuggested, { siteId, suggested })}
          />
        </Card>
      ) : null}
      <LoggedIuNote logs={logs.data} />
    </ListScreen>
  );
}
