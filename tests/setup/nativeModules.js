import { Dimensions } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

// The date picker's own code runs. Only the dialogs that Android would draw are stubbed.
const mockDialog = () => ({
  __esModule: true,
  default: jest.requireActual('./androidDialog').androidDialog,
});
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  mockDialog(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  mockDialog(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () =>
  mockDialog(),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () =>
  mockDialog(),
);

// Each test starts on a British phone of the usual size.
beforeEach(() => {
  jest.clearAllMocks();
  const { getLocales, getCalendars } = jest.requireMock('expo-localization');
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB', currencySymbol: '£' }]);
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London', uses24hourClock: true }]);
  jest.requireMock('react-native-reanimated').useReducedMotion.mockReturnValue(false);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});
