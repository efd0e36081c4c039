import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./FakeModal').FakeModal,
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: jest.requireActual('./FakeKeyboardAwareScrollView')
    .FakeKeyboardAwareScrollView,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.requireActual('react-native-reanimated').setUpTests();

// The real icon loads its font after the first render, which would update state outside act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

configure({ asyncUtilTimeout: 20_000 });

// React Query's five-minute garbage collection timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Screen tests run the real database and sync engine, whose updates arrive between a test's steps
// and so outside act(). The tests wait for the results, which makes React's warning only noise.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('was not wrapped in act(')) logError(message, ...details);
};
