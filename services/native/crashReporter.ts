import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../device/crashReporter';

const STACK_FRAME_PATTERN = /^\s+at .*:\d+:\d+\)?$/;

/** A message can quote user data, so only the name and the stack frames are kept. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(`${error.name}: ${error.message}`, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) {
    return {reportFailure() {}, reportRenderError() {}};
  }

  // Loaded here because an iOS build without the Firebase file omits the native module.
  const {
    getCrashlytics,
    recordError,
  }: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics() installs a global handler that would upload error messages.
  // Collection is off in debug builds, which keep the message for LogBox.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      handleError(redactError(error), isFatal),
    );
  }

  return {
    reportFailure(area, code) {
      // Crashlytics groups by the top frame, which the third argument replaces.
      const name = `${area}/${code}`;
      recordError(crashlytics, new Error(name), name);
    },
    reportRenderError(error) {
      recordError(crashlytics, redactError(error));
    },
  };
}
