import {timeoutManager} from '@tanstack/react-query';
import {cleanupAsync, configure} from '@testing-library/react-native/pure';

// The library measures native views, and ships this mock for Jest.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-notifier mounts its default banner, which uses this component, until the first of ours.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith('SafeAreaView has been deprecated')) {
    printWarning(...values);
  }
};

// A render of the whole app can exceed the default of 1 s on a slow machine.
configure({asyncUtilTimeout: 10_000});

// The automatic cleanup yields to the event loop before it unmounts, and a
// timer of the tab bar or of react-query would then render outside `act`.
afterEach(cleanupAsync);

function unrefTimer(timer: unknown): number {
  // React Native's types declare timers as numbers, but Jest runs Node's.
  return Number((timer as NodeJS.Timeout).unref());
}

// A query's garbage collection timer outlives its test, and must not keep Jest running.
timeoutManager.setTimeoutProvider<number>({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout,
  setInterval: (callback, delayMs) =>
    unrefTimer(setInterval(callback, delayMs)),
  clearInterval,
});
