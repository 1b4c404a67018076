import type {ApiErrorCode} from '../../services/api/ApiError';

const REJECTION_KINDS = {
  project_completed: 'completed',
  not_a_member: 'removed',
  role_not_allowed: 'viewer',
  duplicate_unit_record: 'duplicate',
  weld_conflict: 'conflict',
  photo_conflict: 'conflict',
  photo_limit_reached: 'conflict',
  not_weld_author: 'conflict',
  file_missing: 'photo',
  invalid_image: 'photo',
  image_too_large: 'photo',
} as const satisfies Partial<Record<ApiErrorCode, string>>;

const FAILURE_KINDS = {
  network: 'unreachable',
  timeout: 'timeout',
  invalid_response: 'portal',
  rate_limited: 'busy',
} as const satisfies Partial<Record<ApiErrorCode, string>>;

function findKind<Kind>(kinds: Record<string, Kind>, code: string) {
  return kinds[code];
}

/** Selects the reason and the remedy of a rejected upload. */
export const getRejectionKind = (code: string) =>
  findKind(REJECTION_KINDS, code) ?? 'other';

/** Selects the reason of a failed upload that will be retried. */
export const getFailureKind = (code: string) =>
  findKind(FAILURE_KINDS, code) ?? 'server';
