import { useState } from 'react';
import { Pressable, View } from 'react-native';
import Svg from 'react-native-svg';
import { Segmented } from '@/components/ui/Segmented';
import { radius } from '@/constants/tokens';
import { themedStyles } from '@/context/palette';
import { siteById, SITES } from '@/src/lib/sites/rotation';
import { FIGURE_HEIGHT, FIGURE_WIDTH } from './anatomy';
import { Figure } from './Figure';
import { FigureLabels } from './FigureLabels';
import { placeZone } from './placeZone';
import { Zone } from './Zone';

const SIDES = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
];

/** The side on show: that of `siteId` whenever it changes, until the user turns the figure. */
function useSideFollowing(siteId) {
  const siteSide = siteById(siteId)?.side;
  const [view, setView] = useState({ siteId, side: siteSide ?? 'front' });
  if (view.siteId !== siteId) setView({ siteId, side: siteSide ?? view.side });
  return [view.side, (side) => setView({ siteId, side })];
}

/** `zones` holds `{ recency, daysAgo, description }` for every site id. */
export function BodyMap({ zones, selectedId, suggestedId, onSelect }) {
  const styles = useStyles();
  const [side, setSide] = useSideFollowing(selectedId ?? suggestedId);
  const shownSites = SITES.filter((site) => site.side === side);
  const markById = { [suggestedId]: 'suggested', [selectedId]: 'selected' };

  return (
    <View>
      <Segmented label="Side of the body" options={SIDES} value={side} onChange={setSide} />
      <View style={styles.figure}>
        <View aria-hidden>
          <Svg width={FIGURE_WIDTH} height={FIGURE_HEIGHT}>
            <Figure side={side} />
            <FigureLabels side={side} marks={shownSites.map(({ id }) => markById[id])} />
            {shownSites.map((site) => (
              <Zone key={site.id} site={site} mark={markById[site.id]} {...zones[site.id]} />
            ))}
          </Svg>
        </View>
        {shownSites.map((site) => (
          <Pressable
            key={site.id}
            testID={`site-${site.id}`}
            role="button"
            aria-label={[
              site.label,
              zones[site.id].description,
              site.id === suggestedId && 'suggested',
              site.id === selectedId && 'selected',
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onSelect(site.id)}
            style={({ pressed }) => [
              styles.target,
              placeZone(site).target,
              pressed && styles.pressed,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  figure: { alignSelf: 'center', width: FIGURE_WIDTH, height: FIGURE_HEIGHT },
  target: { position: 'absolute', borderRadius: radius.md },
  pressed: { backgroundColor: palette.accentFill, opacity: 0.2 },
}));
