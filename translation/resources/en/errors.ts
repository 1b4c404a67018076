export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network: 'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Please try again.',
  invalid_response:
    'This network does not reach Trenchlog. You may need to log in to the Wi-Fi first.',
  file_missing: 'The file is no longer on this phone.',
  validation_failed:
    'The server did not accept what you entered. Check it and try again.',
  not_found: 'This no longer exists.',
  body_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server had a problem. Please try again in a moment.',
  service_unavailable:
    'The server is not available right now. Please try again in a moment.',
  mail_unavailable:
    'The email could not be sent. Check the address and try again.',
  invalid_code: 'That code is wrong. Check the newest email and try again.',
  code_expired:
    'That code has expired or was tried too often. Send a new code.',
  invalid_token: 'Your session has ended. Please sign in again.',
  invalid_link: 'This link has expired. Please try again.',
  not_a_member:
    'You are not a member of this project. Ask its manager for an invite.',
  role_not_allowed: 'Your role in this project does not allow this.',
  project_completed: 'This project is completed. A manager can reopen it.',
  date_range_reversed: 'The end date is before the start date.',
  invalid_delimiter:
    'Use one character such as # : / or ~ here. Quotes, letters and digits cannot separate columns.',
  export_too_large: 'These are too many welds for one file. Narrow the dates.',
  last_manager:
    'A project needs a manager. First make another member a manager who is not deleting their account.',
  already_a_member: 'This person is already a member of the project.',
  invite_wrong_account: 'This invite is for another email address.',
  invite_already_accepted: 'This invite has already been accepted.',
  invite_revoked: 'This invite was revoked. Ask the manager for a new one.',
  invite_expired: 'This invite has expired. Ask the manager to send it again.',
  invalid_successor:
    'A team has changed in the meantime. Check your successors and try again.',
  weld_already_invalid: 'Someone else has already marked this weld invalid.',
};
