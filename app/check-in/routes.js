import { CheckInScreen } from './CheckInScreen';

export const routes = {
  CheckIn: { screen: CheckInScreen, path: 'check-in' },
};
