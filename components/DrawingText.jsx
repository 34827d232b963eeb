import { Text } from 'react-native-svg';
import { fonts } from '@/constants/tokens';

// Moving the baseline by this share of the font size centres text alike on every platform.
const BASELINE_DROP = 0.35;

/** Text inside an SVG drawing, centred vertically on `y`. */
export function DrawingText({ x, y, size = 11, color, anchor = 'middle', children }) {
  return (
    <Text
      x={x}
      y={y + size * BASELINE_DROP}
      fill={color}
      fontFamily={fonts.figure}
      fontSize={size}
      textAnchor={anchor}
    >
      {children}
    </Text>
  );
}
