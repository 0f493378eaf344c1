import { configure } from '@testing-library/react-native';
import { InteractionManager } from 'react-native';

// The library's own mock: without native insets, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack trace for every element, and Jest's limit is 100.
Error.stackTraceLimit = 10;

// React reads this clock for every component, and the preset's mock would record each call.
performance.now = Date.now;

// react-native-modal uses InteractionManager, which logs a deprecation notice on its first access.
const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
void InteractionManager;
consoleWarn.mockRestore();

configure({ asyncUtilTimeout: 4_000 });

// `findBy*` and `waitFor` advance the fake clock, so no result depends on the machine's speed, and
// no cache or polling timer outlives its test.
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});
