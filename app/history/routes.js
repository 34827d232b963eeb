import { HistoryScreen } from './HistoryScreen';

export const routes = {
  History: { screen: HistoryScreen, path: 'history' },
};
