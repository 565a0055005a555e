import { TODAY } from './builders';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () =>
  require('../fakes/FakeModal'),
);

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('../fakes/fake-system-events').fakeAppState,
}));

jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  default: require('../fakes/fake-system-events').fakeBackHandler,
}));

// FlashList's published Jest setup mocks this module with a viewport of only 15
// rows. This one fits 60.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 1200 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 20 }),
  };
});

// The app and redux-persist log every injected failure.
jest.mock('../../src/utils/log-utils');
const logError = console.error;
console.error = (...args) => {
  if (args[0] !== 'Error storing data') {
    logError(...args);
  }
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T10:00`) });
});
