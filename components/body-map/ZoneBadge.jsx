import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/context/palette';

const TICK = 'M-3.4 0.2 L-1 2.6 L3.5 -2.4';
const STAR =
  'M0 -5 L1.4 -1.8 L4.8 -1.5 L2.2 0.8 L2.9 4.1 L0 2.4 L-2.9 4.1 L-2.2 0.8 L-4.8 -1.5 L-1.4 -1.8 Z';

/** A tick for the `selected` zone, or a star for the `suggested` one. */
export function ZoneBadge({ mark, x, y }) {
  const palette = usePalette();
  return (
    <G transform={`translate(${x} ${y})`} strokeLinecap="round" strokeLinejoin="round">
      {mark === 'selected' ? (
        <>
          <Circle r={8.5} fill={palette.accentFill} stroke={palette.card} strokeWidth={1.5} />
          <Path d={TICK} fill="none" stroke={palette.onAccent} strokeWidth={2} />
        </>
      ) : (
        <>
          <Circle r={7.5} fill={palette.card} stroke={palette.accent} strokeWidth={1.5} />
          <Path d={STAR} fill={palette.accent} />
        </>
      )}
    </G>
  );
}
