import { PixelRatio } from 'react-native';
import { TIGHT_TEXT_SCALE } from '@/constants/tokens';

/** Words that stay on one line. In very large text they may not fit, and would break mid-word. */
export const unbroken = (words) =>
  PixelRatio.getFontScale() > TIGHT_TEXT_SCALE ? words : words.replaceAll(' ', '\u00A0');
