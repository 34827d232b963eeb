import { CheckInScreen } from './CheckInScreen';
import { CheckInsScreen } from './CheckInsScreen';

export const routes = {
  CheckIn: { screen: CheckInScreen, path: 'check-in' },
  CheckIns: { screen: CheckInsScreen, path: 'check-ins' },
};
