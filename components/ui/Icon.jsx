import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { usePalette } from '@/context/palette';

export const Icon = memo(function Icon({ name, tone = 'ink', size = 20 }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
