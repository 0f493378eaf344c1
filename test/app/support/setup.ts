import { configure } from '@testing-library/react-native';

// The library's own mock: without native insets, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 4_000 });

// `findBy*` and `waitFor` advance the fake clock, so no result depends on the machine's speed, and
// no cache or polling timer outlives its test.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});
