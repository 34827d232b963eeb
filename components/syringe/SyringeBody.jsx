import { memo } from 'react';
import { Platform } from 'react-native';
import { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { usePalette } from '@/context/palette';
import { CAP_COLOURS } from './colours';
import { AXIS_Y, BARREL, CANVAS, scaleOf } from './geometry';

const { zeroX, endX, top, height } = BARREL;
// A browser draws SVG text in a serif unless told otherwise.
const NUMERAL_FONT = Platform.select({
  web: '-apple-system, Roboto, Helvetica, Arial, sans-serif',
});

/** All that does not move with the draw, laid over the liquid and the plunger. */
export const SyringeBody = memo(function SyringeBody({ syringe }) {
  const palette = usePalette();
  const { allMarks, numberedMarks, numerals } = scaleOf(syringe);
  return (
    <G>
      <Path
        d={`M1 ${AXIS_Y}H20`}
        stroke={palette.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path
        d={`M${zeroX} ${AXIS_Y - 8}v16l-16 -3q-2 0 -2 -2v-6q0 -2 2 -2z`}
        fill={CAP_COLOURS[syringe.scale] ?? palette.neutralFill}
      />
      <Rect
        x={zeroX}
        y={top}
        width={endX - zeroX}
        height={height}
        rx={2}
        fill="none"
        stroke={palette.outline}
      />
      <Rect x={endX} y={top - 9} width={4} height={height + 18} rx={2} fill={palette.neutralFill} />
      <Rect
        x={CANVAS.width - 6}
        y={AXIS_Y - 13}
        width={5}
        height={26}
        rx={2}
        fill={palette.neutralFill}
      />
      <Path testID="syringe-marks" d={allMarks} stroke={palette.muted} strokeWidth={0.75} />
      <Path d={numberedMarks} stroke={palette.ink} strokeWidth={1.1} />
      {numerals.map(({ x, text }) => (
        <SvgText
          key={text}
          x={x}
          y={CANVAS.height - 6}
          fontSize={12}
          fontFamily={NUMERAL_FONT}
          textAnchor="middle"
          fill={palette.muted}
        >
          {text}
        </SvgText>
      ))}
    </G>
  );
});
