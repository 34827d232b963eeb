import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrow } from '@/components/ui/useIsNarrow';

// The header, the shortcuts and the tab bar.
const FRAME_HEIGHT = 240;
const ROW_HEIGHT = 84;
const WRAPPED_ROW_HEIGHT = 100;

/** About how many rows this screen has room for with the shortcuts still in view under them. */
export function useRowsAboveShortcuts() {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const rowHeight = (useIsNarrow() ? WRAPPED_ROW_HEIGHT : ROW_HEIGHT) * fontScale;
  return (height - top - bottom - FRAME_HEIGHT) / rowHeight;
}
