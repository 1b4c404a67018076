export const completion = {
  complete: 'Mark completed',
  completeTitle: 'Mark as completed?',
  completeMessage:
    'The project becomes read-only. Everyone can still read and export it, and you can reopen it.',
  allPhotosReceived: 'Every weld received so far has all its photos.',
  missingPhotos_one: '{{count, number}} photo not yet received',
  missingPhotos_other: '{{count, number}} photos not yet received',
  incompleteWeld: 'Weld {{weldNo}}, {{name}}: {{received}} of {{total}}',
  moreWelds_one: 'and {{count, number}} more weld',
  moreWelds_other: 'and {{count, number}} more welds',
  checkFailed: 'Could not check whether all photos have arrived.',
  unsentReminder:
    'Phones may still hold unsent welds. Ask your crew to send them first: a completed project accepts no more.',
  readOnly: 'Completed on {{date}}. Read-only, exports still work.',
  reopen: 'Reopen',
  reopenProject: 'Reopen project',
  reopenTitle: 'Reopen this project?',
  reopenMessage: 'Welders can record welds again, and the team can be changed.',
};
