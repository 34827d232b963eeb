import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';
import glyphs from '@/assets/fonts/icons.json';
import { FONT_FILES } from '@/constants/font-files';
import { usePalette } from '@/context/palette';

const Ionicons = createIconSet(glyphs, 'ionicons', FONT_FILES.ionicons);

export const Icon = memo(function Icon({ name, tone = 'ink', size = 20 }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
