import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/*
 * In a browser the phone's navigators have no native screens or gestures to offer, and the app
 * draws its own headers and tabs. They would still be a fifth of the first script.
 */

/** A covered screen keeps its layout, so that a long list keeps its place. */
function Scenes({ routes, state, descriptors }) {
  const shownKey = state.routes[state.index].key;
  return routes.map(({ key }) => (
    <View
      key={key}
      aria-hidden={key !== shownKey}
      style={[StyleSheet.absoluteFill, key !== shownKey && styles.covered]}
    >
      {descriptors[key].render()}
    </View>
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
  // `visibility` is inherited, so it would make the browser style every element inside again.
  covered: { contentVisibility: 'hidden', zIndex: -1 },
});
