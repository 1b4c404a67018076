export const deletion = {
  request: 'Request data deletion',
  requestHint: 'Erases your account and profile',
  title: 'Data deletion',
  removedTitle: 'What is removed',
  removedMessage:
    'Your name, company, email address and invites, and your access to every project.',
  keptTitle: 'What stays',
  keptMessage:
    'Your welds and their photos are part of the construction record. They stay, with “Former member” as their author.',
  graceTitle: 'You have {{days}} days to change your mind',
  graceMessage:
    'The request signs you out on all devices. To cancel, sign in again and choose “Keep my account”.',
  chooseSuccessor: 'You are its only manager. Who takes over?',
  noCandidates: 'You are its only manager, and no member can take over.',
  successorOf: 'Successor for {{project}}',
  noSuccessorFor: 'No successor for {{projects}}',
  withSuccessor: '{{name}} becomes a manager as soon as you confirm.',
  withoutSuccessor:
    'Without another manager, the project is marked completed when your data is erased, and nobody can reopen it. Its members can still read and export it.',
  unsentMessage: 'Send or discard your unsent welds and photos first.',
  openQueue: 'Open the sync queue',
  discardUnsent: 'Discard unsent welds',
  discardTitle: 'Discard all unsent welds?',
  discardMessage:
    'These welds and photos exist only on this phone. They will be missing from the construction record for good.',
  submit: 'Request deletion',
  confirmTitle: 'Delete your data?',
  confirmMessage:
    'You will be signed out, and your profile will be erased after {{days}} days. Your welds stay as “Former member”.',
  confirm: 'Delete my data',
  requestedTitle: 'Deletion requested',
  requestedMessage:
    'Your profile will be erased on {{date}}. Sign in before then to keep your account.',
  pendingTitle: 'Your account is due for deletion',
  pendingMessage:
    'As you requested, the profile of {{email}} will be erased on {{date}}. Keep your account to go on using Trenchlog.',
  keep: 'Keep my account',
};
