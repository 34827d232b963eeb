import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '@/context/palette';

export function Icon({ name, tone = 'ink', size = 20 }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
