import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/*
 * In a browser the phone's navigators have no native screens or gestures to offer, and the app
 * draws its own headers and tabs. They would still be a fifth of the first script.
 */

/** A covered screen keeps its layout, so that a long list keeps its place. */
function Scene({ isCovered, children }) {
  // `visibility` is inherited. Set at once, it has a closing sheet restyle all of the screen.
  const isHidden = useDeferredValue(isCovered) && isCovered;
  return (
    <View
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, isCovered && styles.covered, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

function Scenes({ routes, state, descriptors }) {
  const shownKey = state.routes[state.index].key;
  return routes.map(({ key }) => (
    <Scene key={key} isCovered={key !== shownKey}>
      {descriptors[key].render()}
    </Scene>
  ));
}

function StackNavigator(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Scenes routes={state.routes} state={state} descriptors={descriptors} />
    </NavigationContent>
  );
}

function TabNavigator({ tabBar, ...props }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    props,
  );
  const insets = useSafeAreaInsets();
  const shownKey = state.routes[state.index].key;
  const [openedKeys, setOpenedKeys] = useState([shownKey]);
  if (!openedKeys.includes(shownKey)) setOpenedKeys([...openedKeys, shownKey]);
  const opened = state.routes.filter(({ key }) => openedKeys.includes(key));
  return (
    <NavigationContent>
      <Scenes routes={opened} state={state} descriptors={descriptors} />
      {tabBar({ state, navigation, insets })}
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(StackNavigator)();
export const Tab = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  covered: { contentVisibility: 'hidden', zIndex: -1 },
  hidden: { visibility: 'hidden' },
});
