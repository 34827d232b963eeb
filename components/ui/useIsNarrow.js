import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Whether a line holds few words, because the phone is small or its text is large. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
