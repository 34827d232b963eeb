import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import appConfig from '@/app.json';
import { STACKED, TABS } from './routes';

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

// An address carries record ids only: a dose never reaches a browser's history, and a link can
// never fill one in.
function withIdsOnly(address) {
  const [path, query = ''] = address.split('?');
  const ids = query.split('&').filter((pair) => /^\w+Id=/.test(pair));
  return ids.length ? `${path}?${ids.join('&')}` : path;
}

export const linking = {
  prefixes: [`${appConfig.expo.scheme}://`],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) },
  },
  getStateFromPath: (address, config) => getStateFromPath(withIdsOnly(address), config),
  getPathFromState: (state, config) => withIdsOnly(getPathFromState(state, config)),
};
