import { G, Path } from 'react-native-svg';
import { DrawingText } from '@/components/DrawingText';
import { usePalette } from '@/context/palette';
import { placeZone } from './placeZone';
import { RECENCIES } from './recency';
import { ZoneBadge } from './ZoneBadge';

const MOST_DAYS_SHOWN = 99;

// Much stronger, and the text would lose its contrast of 4.5 on amber in the dark theme.
const ZONE_TINT = 0.5;

const shortAge = (days) => (days > MOST_DAYS_SHOWN ? `${MOST_DAYS_SHOWN}+` : `${days}d`);

/** One site's shape. `mark` is 'selected', 'suggested' or nothing. */
export function Zone({ site, recency, daysAgo, mark }) {
  const palette = usePalette();
  const { shape, transform, badge } = placeZone(site);
  const fill = palette[RECENCIES[recency].fill];

  return (
    <G>
      <G transform={transform}>
        {mark && (
          <Path
            d={shape}
            fill="none"
            stroke={palette.accent}
            strokeWidth={mark === 'selected' ? 7.5 : 6.5}
            strokeDasharray={mark === 'suggested' ? [4, 3] : undefined}
          />
        )}
        <Path d={shape} fill={palette.card} stroke={palette.card} strokeWidth={3} />
        <Path
          testID={`zone-${site.id}`}
          d={shape}
          fill={fill}
          fillOpacity={ZONE_TINT}
          stroke={fill}
          strokeWidth={1.5}
        />
      </G>
      {daysAgo !== null && (
        <DrawingText x={site.x} y={site.y} color={palette.ink} size={daysAgo < 10 ? 12 : 10}>
          {shortAge(daysAgo)}
        </DrawingText>
      )}
      {mark && <ZoneBadge mark={mark} {...badge} />}
    </G>
  );
}
