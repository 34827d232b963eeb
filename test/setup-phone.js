jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A host element keeps the picker's props, so a test can fire its events.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-notifications', () => require('./notifications-double').notificationsDouble);
jest.mock('expo-intent-launcher', () => require('./notifications-double').intentLauncherDouble);
jest.mock('expo-application', () => ({ applicationId: 'app.peptideusagetracker' }));

beforeEach(() => {
  require('./notifications-double').resetSystem();
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  return require('@react-native-async-storage/async-storage').clear();
});
