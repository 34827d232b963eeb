import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onTimePassing } from '@/src/services/clock';
import { followSystemZone } from '@/src/services/time-zone';

/** Follows a change of time zone while the tabs show, since a restart would empty an open form. */
export function useSystemZone() {
  useFocusEffect(
    useCallback(() => {
      followSystemZone();
      return onTimePassing(followSystemZone);
    }, []),
  );
}
