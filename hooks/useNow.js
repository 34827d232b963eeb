import { currentMinute, onTimePassing } from '@/src/services/clock';
import { useWhileFocused } from './useWhileFocused';

/** The start of the current minute. */
export const useNow = () => useWhileFocused(onTimePassing, currentMinute);
