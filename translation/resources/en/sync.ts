export const sync = {
  title: 'Sync queue',
  titleWithCount: 'Sync queue, {{count, number}} to send',
  toSend: '{{count, number}} to send',
  weldsToSend_one: '{{count, number}} weld to send',
  weldsToSend_other: '{{count, number}} welds to send',
  unsentWelds_one: '{{count, number}} weld on this phone is not fully sent',
  unsentWelds_other: '{{count, number}} welds on this phone are not fully sent',
  sending: 'Sending',
  offline: 'Offline. You see what is saved on this phone.',
  offlineWithUnsent: 'Offline. Welds are sent once you have signal.',
  sessionExpired:
    'Your session has ended. Sign in again with the same email, and any unsent welds are sent.',
  emptyTitle: 'Nothing to send',
  emptyMessage:
    'Welds and photos that you save without signal wait here until they reach the office.',
  sendingCount: 'Sending {{position, number}} of {{total, number}}',
  megabytesLeft: '{{megabytes}} MB left',
  safe: 'Everything here is safe on this phone.',
  photoTitle: 'Photo {{photoNo}} of weld {{weldNo}}',
  sendingPercent: 'Sending, {{percent}}',
  waiting: 'Next in line',
  waitingForWeld: 'Waiting for its weld',
  waitingForNetwork: 'Waiting for signal',
  nextTrySeconds: 'Next try in {{seconds}} s',
  nextTryMinutes: 'Next try in {{minutes}} min',
  retryAll: 'Retry all',
  retryWeld: 'Retry weld {{weldNo}}',
  retryPhoto: 'Retry photo {{photoNo}} of weld {{weldNo}}',
  failures: {
    unreachable: 'Server not reachable',
    timeout: 'Connection too slow',
    portal: 'This Wi-Fi may need a sign-in',
    busy: 'Server is busy',
    server: 'Server has a problem',
  },
  reasons: {
    completed: 'Project is completed',
    removed: 'You are no longer in this project',
    viewer: 'You can only view this project',
    duplicate: 'Already saved as another weld',
    conflict: 'Differs from the saved weld',
    photo: 'Photo is missing or damaged',
    other: 'Not accepted by the server',
  },
  rejectedTitle: 'Weld {{weldNo}} stays on this phone',
  remedies: {
    completed: 'Ask a manager to reopen the project, then tap Retry.',
    removed: 'Ask a manager to invite you again as a welder, then tap Retry.',
    viewer: 'Ask a manager to make you a welder again, then tap Retry.',
    duplicate:
      'The project already has this record from the unit. Share this copy with your manager before you delete it.',
    conflict:
      'The project holds another version of this weld. Share this one with your manager before you delete it.',
    photo:
      'The record has arrived, but this photo cannot be sent. Share what is left with your manager.',
    other:
      'Update the app and tap Retry. If that does not help, share the weld with your manager.',
  },
  loadFailedTitle: 'The queue could not be read',
  loadFailed:
    'Saved welds may be missing from this list. Nothing was deleted. Tap Retry all, or restart the phone.',
  unreadableTitle: 'A saved weld cannot be read',
  unreadable:
    'It is still on this phone. Tap Retry all, or restart the phone. If that does not help, share it with your manager.',
  share: 'Share as files',
  shareFailed:
    'The files could not be shared. Free up some storage and try again.',
  delete: 'Delete',
  deleteTitle: 'Delete weld {{weldNo}} from this phone?',
  deleteUnreadableTitle: 'Delete this weld from the phone?',
  deleteMessage:
    'This is the only copy of its record and photos. Share it as files first if anyone may need it.',
  deletePhotosMessage:
    'The record stays in the project, but its unsent photos are lost for good. Share them as files first if anyone may need them.',
  confirmDelete: 'Delete for good',
  keep: 'Keep it',
  deleteFailed: 'The weld could not be deleted. Try again.',
  banner: {
    synced_one: '{{count, number}} weld synced',
    synced_other: '{{count, number}} welds synced',
    failedTitle: 'Not sent yet',
    failed: 'Everything is safe on this phone. The app keeps trying.',
    rejectedTitle: 'A weld could not be sent',
    rejected: 'It stays on this phone. The sync queue says what to do.',
  },
};
