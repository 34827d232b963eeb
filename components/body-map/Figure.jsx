import { useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '@/context/palette';
import { CONTOURS, FIGURE_HEIGHT, OUTLINE, SILHOUETTE, halfTransform } from './anatomy';

const FADE_HEIGHT = 30;

// Faint strokes piled up inside the outline round the body off, with no need for a blur filter.
const SHADING_WIDTHS = [18, 14, 10, 7, 4];

/** The body without its zones, fading out above the knees. */
export function Figure({ side }) {
  const palette = usePalette();
  // In a browser all drawings share one set of ids, and a hidden screen's gradient paints nothing.
  const id = useId().replace(/\W/g, '');
  const skin = `url(#${id}skin)`;
  const pen = `url(#${id}pen)`;

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        {fadeOut(`${id}skin`, palette.sunken)}
        {fadeOut(`${id}pen`, palette.outline)}
        <ClipPath id={`${id}body`}>
          <Path d={SILHOUETTE} />
        </ClipPath>
      </Defs>
      {[-1, 1].map((direction) => (
        <Path key={direction} d={SILHOUETTE} transform={halfTransform(direction)} fill={skin} />
      ))}
      {[-1, 1].map((direction) => (
        <G key={direction} transform={halfTransform(direction)} stroke={pen}>
          <G clipPath={`url(#${id}body)`} strokeOpacity={0.055} strokeLinecap="butt">
            {SHADING_WIDTHS.map((width) => (
              <Path key={width} d={OUTLINE} strokeWidth={width} />
            ))}
          </G>
          <Path d={Object.values(CONTOURS[side]).join(' ')} strokeOpacity={0.6} />
          <Path d={OUTLINE} strokeWidth={1.3} />
        </G>
      ))}
    </G>
  );
}

const fadeOut = (id, color) => (
  <LinearGradient
    id={id}
    gradientUnits="userSpaceOnUse"
    x1={0}
    x2={0}
    y1={FIGURE_HEIGHT - FADE_HEIGHT}
    y2={FIGURE_HEIGHT - 2}
  >
    <Stop offset={0} stopColor={color} />
    <Stop offset={1} stopColor={color} stopOpacity={0} />
  </LinearGradient>
);
