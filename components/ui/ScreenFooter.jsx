import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

// Each footer's height by its screen's navigation. It is no state, so that measuring draws nothing.
const heights = new Map();
const listeners = new Set();

const announce = () => listeners.forEach((listener) => listener());

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const heightInView = () => [...heights].find(([screen]) => screen?.isFocused())?.[1] ?? 0;

/** The height of the footer in view, or 0. It is followed only while it `isNeeded`. */
export const useFooterHeight = (isNeeded) =>
  useSyncExternalStore(subscribe, () => (isNeeded ? heightInView() : 0));

/** The foot of a screen. It holds Save and its warnings, which nothing may cover. */
export function ScreenFooter(props) {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, announce));
    return () => {
      stops.forEach((stop) => stop?.());
      heights.delete(navigation);
      announce();
    };
  }, [navigation]);

  function measured({ nativeEvent: { layout } }) {
    heights.set(navigation, layout.height);
    announce();
  }

  return <View {...props} onLayout={measured} />;
}
