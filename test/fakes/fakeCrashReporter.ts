import type {CrashReporter} from '../../services/device/crashReporter';

export function createFakeCrashReporter() {
  const failures: {area: string; code: string}[] = [];
  const crashReporter: CrashReporter = {
    reportFailure(area, code) {
      failures.push({area, code});
    },
    reportRenderError() {},
  };
  return {...crashReporter, failures};
}
