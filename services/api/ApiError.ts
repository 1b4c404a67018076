import type {ServerErrorCode} from '../../models/api';

/**
 * `invalid_response`: something other than the API answered, such as a captive
 * portal. `file_missing`: the file to upload is not in app storage.
 * `signed_out`: the session that started the request has ended.
 */
export type ClientErrorCode =
  | 'network'
  | 'timeout'
  | 'invalid_response'
  | 'file_missing'
  | 'signed_out';

export type ApiErrorCode = ServerErrorCode | ClientErrorCode;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null unless the API itself answered. */
  readonly status: number | null;
  /** A validation code for each refused field. */
  readonly fields: Record<string, string>;

  constructor(
    code: ApiErrorCode,
    status: number | null = null,
    fields: Record<string, string> = {},
  ) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function hasErrorCode(
  error: unknown,
  code: ApiErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(
  error: unknown,
  status: number,
): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Whether the same request can succeed later without anyone acting. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return true;
  }
  if (error.status === null) {
    return error.code !== 'file_missing';
  }
  return (
    error.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.status)
  );
}
