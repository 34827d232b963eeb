import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '@/context/palette';

const HEIGHT = 10;

/** A bar filled to `share`, from 0 to 1. `tone` names a status. */
export function Meter({ label, share, tone = 'accent' }) {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.sunken} />
        <Rect
          width={`${share * 100}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={palette[`${tone}Fill`]}
        />
      </Svg>
    </View>
  );
}
