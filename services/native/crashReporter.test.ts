import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({isCrashlyticsCollectionEnabled: true})),
  recordError: jest.fn(),
}));

const FRAME = '    at WeldRow (address at index.android.bundle:1:4711)';
const crashlyticsHandler = jest.fn();
const getText = ({message, stack}) => `${message}\n${stack}`;

function createError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${FRAME}`;
  return error;
}

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
});

test('leaves Firebase alone in a build without its file', () => {
  createCrashReporter(false).reportFailure('sync', 'timeout');

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('names a failure by its area and code', () => {
  createCrashReporter(true).reportFailure('sync', 'timeout');

  expect(recordError.mock.lastCall[1].message).toBe('sync/timeout');
});

test.each([
  'No member anna@example.com',
  'A message line that resembles a frame\n  at Main Street 12:30:15',
])("sends a render error's frames without the message %j", message => {
  createCrashReporter(true).reportRenderError(createError(message));

  expect(getText(recordError.mock.lastCall[1])).toBe(
    `TypeError\nTypeError\n${FRAME}`,
  );
});

test.each([createError('anna@example.com'), 'anna@example.com'])(
  'removes the text of the uncaught value %p',
  thrownValue => {
    createCrashReporter(true);

    ErrorUtils.getGlobalHandler()(thrownValue, true);

    const [error, isFatal] = crashlyticsHandler.mock.lastCall;
    expect(getText(error)).not.toContain('anna');
    expect(isFatal).toBe(true);
  },
);
