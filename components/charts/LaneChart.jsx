import Svg, { Path } from 'react-native-svg';
import { DrawingText } from '@/components/DrawingText';
import { usePalette } from '@/context/palette';
import { ChartFrame, TimeAxis } from './ChartFrame';
import { heightOfLanes, layOutLanes } from './geometry';

function Lanes({ height, ...chart }) {
  const palette = usePalette();
  const shapes = layOutLanes(chart);
  return (
    <Svg width={chart.width} height={height} aria-hidden>
      <Path d={shapes.grid} stroke={palette.line} />
      {shapes.names.map(({ x, y, text }) => (
        <DrawingText key={y} x={x} y={y} anchor="start" color={palette.muted}>
          {text}
        </DrawingText>
      ))}
      <Path testID="chart-bars" d={shapes.bars} fill={palette.accent} />
      <TimeAxis shapes={shapes} height={height} />
    </Svg>
  );
}

/** A row of bars for each of the `lanes` of {name, points}, above the `markers` of a `period`. */
export function LaneChart({ name, summary, ...chart }) {
  const height = heightOfLanes(chart.lanes);
  return (
    <ChartFrame name={name} summary={summary} height={height}>
      {(width) => <Lanes width={width} height={height} {...chart} />}
    </ChartFrame>
  );
}
