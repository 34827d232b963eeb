import { useState } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { DrawingText } from '@/components/DrawingText';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/context/palette';

/** The room for a chart, with its `summary` in words. `children(width)` draws it once that is known. */
export function ChartFrame({ name, summary, height, children }) {
  const [width, setWidth] = useState(0);
  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={`${name} chart`}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        {width ? children(width) : null}
      </View>
      <Text variant="caption" tone="muted">
        {summary}
      </Text>
    </Column>
  );
}

/** The foot of a chart: its dates, and the markers of the days with a dose. */
export function TimeAxis({ shapes, height }) {
  const palette = usePalette();
  return (
    <>
      {shapes.dateTicks.map(({ x, text }) => (
        <DrawingText key={x} x={x} y={height - 9} color={palette.muted}>
          {text}
        </DrawingText>
      ))}
      {shapes.markers ? (
        <Path testID="chart-markers" d={shapes.markers} fill={palette.good} />
      ) : null}
    </>
  );
}
