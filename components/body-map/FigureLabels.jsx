import { G } from 'react-native-svg';
import { DrawingText } from '@/components/DrawingText';
import { usePalette } from '@/context/palette';
import { FIGURE_WIDTH } from './anatomy';
import { ZoneBadge } from './ZoneBadge';

// The letters are the person's own sides, so they swap when the figure turns round.
const SIDE_LETTERS = { front: ['R', 'L'], back: ['L', 'R'] };
const LETTER = { inset: 30, y: 112 };

const KEY = [
  { mark: 'suggested', label: 'Suggested', x: 10 },
  { mark: 'selected', label: 'Selected', x: 184 },
];
const KEY_Y = 28;

/** The L and R beside the figure, and a key to whichever `marks` it carries. */
export function FigureLabels({ side, marks }) {
  const { muted } = usePalette();
  const [first, second] = SIDE_LETTERS[side];
  return (
    <G>
      <DrawingText x={LETTER.inset} y={LETTER.y} size={17} color={muted}>
        {first}
      </DrawingText>
      <DrawingText x={FIGURE_WIDTH - LETTER.inset} y={LETTER.y} size={17} color={muted}>
        {second}
      </DrawingText>
      {KEY.filter(({ mark }) => marks.includes(mark)).map(({ mark, label, x }) => (
        <G key={mark}>
          <ZoneBadge mark={mark} x={x} y={KEY_Y} />
          <DrawingText x={x + 13} y={KEY_Y} color={muted} anchor="start">
            {label}
          </DrawingText>
        </G>
      ))}
    </G>
  );
}
