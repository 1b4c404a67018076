/** Reports leave the phone for a third party, so they take no weld or personal data. */
export interface CrashReporter {
  /** `code` is a stable identifier such as `timeout`, never an error message. */
  reportFailure(area: 'sync' | 'bluetooth' | 'storage', code: string): void;
  /** Sends the error's name and stack frames, without its message. */
  reportRenderError(error: Error): void;
}
