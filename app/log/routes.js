import { LogScreen } from './LogScreen';

export const routes = {
  Log: { screen: LogScreen, path: 'log' },
};
