import { memo, useMemo } from 'react';
import { BodyMap } from '@/components/body-map/BodyMap';
import { BodyMapLegend } from '@/components/body-map/BodyMapLegend';
import { Text } from '@/components/ui/Text';
import { useData } from '@/context/data';
import { useNow } from '@/hooks/useNow';
import { lastUsedSite, siteZones, suggestedSite } from '@/src/lib/sites/rotation';

/** The body map with the user's own rotation on it. */
export const SiteChooser = memo(function SiteChooser({ value, onChange }) {
  const state = useData();
  const now = useNow();
  const zones = useMemo(() => siteZones(state, now), [state, now]);
  const suggested = suggestedSite(state);
  return (
    <>
      <Text variant="caption" tone="muted">
        {`Last used: ${lastUsedSite(state)?.label ?? 'none yet'}\nSuggested next: ${suggested.label}`}
      </Text>
      <BodyMap zones={zones} selectedId={value} suggestedId={suggested.id} onSelect={onChange} />
      <BodyMapLegend />
    </>
  );
});
