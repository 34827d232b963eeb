import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import appConfig from '@/app.json';
import { useStore } from '@/context/data';
import { usePalette } from '@/context/palette';
import { EVENTS, telemetry } from '@/src/services/telemetry';
import { TodayScreen } from '../today/TodayScreen';
import { AfterStart, deferredScreen } from './deferred';
import { linking } from './linking';
import { Stack, Tab } from './navigators';
import { ownScreenRouter } from './own-screen-router';
import { STACKED, TABS } from './routes';
import { TabDock } from './TabDock';
import { useAlertTaps } from './useAlertTaps';
import { useSystemZone } from './useSystemZone';

const OWN_HEADERS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => appConfig.expo.name };

const screensOf = (navigator, routes) =>
  Object.keys(routes).map((name) => (
    <navigator.Screen
      key={name}
      name={name}
      component={name === 'Today' ? TodayScreen : deferredScreen(name)}
    />
  ));
const TAB_SCREENS = screensOf(Tab, TABS);
const STACKED_SCREENS = screensOf(Stack, STACKED);

function Tabs() {
  useAlertTaps();
  useSystemZone();
  return (
    <>
      <AfterStart />
      <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={(props) => <TabDock {...props} />}>
        {TAB_SCREENS}
      </Tab.Navigator>
    </>
  );
}

export function Navigator() {
  const store = useStore();
  const track = (event) => telemetry.track(store.getState().settings, event);
  const { ground } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }),
    [ground],
  );
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => track(EVENTS.appOpened)}
      onStateChange={() => track(EVENTS.screenViewed)}
    >
      <Stack.Navigator screenOptions={OWN_HEADERS} UNSTABLE_router={ownScreenRouter}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACKED_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
