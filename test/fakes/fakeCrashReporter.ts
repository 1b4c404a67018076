import type {CrashReporter} from '../../services/device/crashReporter';

export function createFakeCrashReporter() {
  const failures: {area: string; code: string}[] = [];
  const renderErrors: Error[] = [];
  const crashReporter: CrashReporter = {
    reportFailure(area, code) {
      failures.push({area, code});
    },
    reportRenderError(error) {
      renderErrors.push(error);
    },
  };
  return {...crashReporter, failures, renderErrors};
}
