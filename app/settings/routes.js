import { SettingsScreen } from './SettingsScreen';

export const routes = {
  Settings: { screen: SettingsScreen, path: 'settings' },
};
