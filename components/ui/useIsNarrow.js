import { useWindowDimensions } from 'react-native';

const SMALL_PHONE = 360;

/** Whether a line holds fewer words than one `least` points wide does at the usual text size. */
export function useIsNarrow(least = SMALL_PHONE) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < least;
}
