export const team = {
  members: 'Members',
  ownName: '{{name}} (you)',
  role: 'Role',
  roleDescriptions: {
    manager: 'Runs the project and its team, and reviews and records welds.',
    welder: 'Records welds with photos and position.',
    viewer: 'Reads welds, photos and the map, and exports protocols.',
  },
  inviteMember: 'Invite member',
  reopenToChange: 'Reopen to change the team',
  completedTeam: 'The team of a completed project cannot change.',
  changeRole: 'Change role',
  changeOwnRoleMessage:
    'If you step down, only another manager can make you a manager again.',
  removeFromProject: 'Remove from project',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    'Their access ends at once, and welds still on their phone cannot be sent. Welds already received stay in the project under their name.',
  remove: 'Remove',
  removed: '{{name}} was removed from the project.',
  onlyManager:
    'You are the only manager. To leave or step down, first make another member a manager.',
  leave: 'Leave project',
  leaveTitle: 'Leave this project?',
  leaveMessage:
    'Your welds stay in the project under your name. To come back, you need a new invite.',
  leaveUnsent: 'Once you have left, nothing more can be sent to this project.',
  leaveConfirm: 'Leave',
  left: 'You have left {{project}}.',
};
