import { BodyMapScreen } from './BodyMapScreen';

export const routes = {
  BodyMap: { screen: BodyMapScreen, path: 'body-map' },
};
