import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Follows an outside value. A hidden screen catches up when it is shown, and costs nothing before. */
export function useWhileFocused(subscribe, read) {
  const navigation = useContext(NavigationContext);
  const follow = useCallback(
    (rerender) => {
      if (!navigation) return subscribe(rerender);
      const stops = [
        subscribe(() => navigation.isFocused() && rerender()),
        navigation.addListener('focus', rerender),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(follow, read);
}
