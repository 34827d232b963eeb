import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { SecondFrame } from '@/components/ui/SecondFrame';
import { usePalette } from '@/context/palette';
import { describeFill, fits } from '@/src/lib/draw/syringes';
import { BAND_COLOURS } from './colours';
import { AXIS_Y, BARREL, CANVAS, xOfLevel } from './geometry';
import { SyringeBody } from './SyringeBody';

const { zeroX, top, height } = BARREL;
const STOPPER_WIDTH = 8;
const ROD_HEIGHT = 6;

const pointerAt = (x) => `M${x} ${top - 3}l-6 -10h12z`;
const overflowArrowAt = (x) => `M${x + 10} ${top - 9}l-10 -6v12z`;

function FilledSyringe({ syringe, levelsMl }) {
  const palette = usePalette();
  const edges = [zeroX, ...levelsMl.map((level) => xOfLevel(level, syringe))];
  const plungerX = edges.at(-1);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`} aria-hidden>
      {levelsMl.map((level, index) => {
        const [from, to] = edges.slice(index);
        const isInside = fits(level, syringe);
        const colour = isInside ? BAND_COLOURS[index] : palette.alarmFill;
        return (
          <G key={index} fill={colour}>
            <Rect x={from} y={top} width={to - from} height={height} opacity={0.5} />
            <Path d={isInside ? pointerAt(to) : overflowArrowAt(to)} />
          </G>
        );
      })}
      <Rect
        x={plungerX}
        y={AXIS_Y - ROD_HEIGHT / 2}
        width={CANVAS.width - 4 - plungerX}
        height={ROD_HEIGHT}
        fill={palette.neutralFill}
        opacity={0.45}
      />
      <Rect
        testID="syringe-plunger"
        x={plungerX}
        y={top + 1}
        width={STOPPER_WIDTH}
        height={height - 2}
        fill={palette.ink}
      />
      <SyringeBody syringe={syringe} />
    </Svg>
  );
}

/** A syringe filled to each of `levelsMl` in turn, a band for each. With none it is empty. */
export function SyringeDrawing({ syringe, levelsMl }) {
  return (
    <View accessible role="img" aria-label={describeFill(levelsMl, syringe)} style={styles.frame}>
      <SecondFrame>
        <FilledSyringe syringe={syringe} levelsMl={levelsMl} />
      </SecondFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: CANVAS.width / CANVAS.height },
});
