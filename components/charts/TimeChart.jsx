import Svg, { Path } from 'react-native-svg';
import { DrawingText } from '@/components/DrawingText';
import { usePalette } from '@/context/palette';
import { ChartFrame, TimeAxis } from './ChartFrame';
import { layOut } from './geometry';

function Plot({ unit, markers = [], ...chart }) {
  const palette = usePalette();
  const { width, height } = chart;
  const shapes = layOut({ ...chart, markers });
  const label = { color: palette.muted, size: 11 };
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={shapes.grid} stroke={palette.line} />
      <DrawingText x={0} y={8} anchor="start" {...label}>
        {unit}
      </DrawingText>
      {shapes.valueTicks.map(({ x, y, text }) => (
        <DrawingText key={y} x={x} y={y} anchor="end" {...label}>
          {text}
        </DrawingText>
      ))}
      {shapes.shade ? <Path d={shapes.shade} fill={palette.accent} fillOpacity={0.2} /> : null}
      <Path
        d={shapes.line}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {shapes.dots ? <Path testID="chart-dots" d={shapes.dots} fill={palette.accent} /> : null}
      <TimeAxis shapes={shapes} height={height} />
    </Svg>
  );
}

/**
 * A line through `points` of {at, value} over a `period` of {from, to}, with its `summary` in words.
 * Points with a `low` are shaded down to it, and `markers` are instants to flag.
 * The value axis fits the points unless `domain` or `fromZero` is set.
 */
export function TimeChart({ name, summary, height = 150, ...chart }) {
  return (
    <ChartFrame name={name} summary={summary} height={height}>
      {(width) => <Plot width={width} height={height} {...chart} />}
    </ChartFrame>
  );
}
