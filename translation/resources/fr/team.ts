export const team = {
  members: 'Membres',
  ownName: '{{name}} (vous)',
  role: 'Rôle',
  roleDescriptions: {
    manager: 'Gère le projet et son équipe, contrôle et consigne les soudures.',
    welder: 'Consigne les soudures avec photos et position.',
    viewer:
      'Consulte les soudures, les photos et la carte, et exporte les rapports.',
  },
  inviteMember: 'Inviter un membre',
  reopenToChange: 'Rouvrir pour modifier l’équipe',
  completedTeam: 'L’équipe d’un projet terminé ne peut pas être modifiée.',
  changeRole: 'Changer de rôle',
  changeOwnRoleMessage:
    'Si vous cédez ce rôle, seul un autre responsable pourra vous le rendre.',
  removeFromProject: 'Retirer du projet',
  removeTitle: 'Retirer {{name}} ?',
  removeMessage:
    'Son accès prend fin aussitôt, et les soudures restées sur son téléphone ne pourront plus être envoyées. Celles déjà reçues restent dans le projet à son nom.',
  remove: 'Retirer',
  removed: '{{name}} ne fait plus partie du projet.',
  onlyManager:
    'Vous êtes le seul responsable. Pour partir ou céder ce rôle, nommez d’abord un autre responsable.',
  leave: 'Quitter le projet',
  leaveTitle: 'Quitter ce projet ?',
  leaveMessage:
    'Vos soudures restent dans le projet à votre nom. Pour revenir, il vous faudra une nouvelle invitation.',
  leaveUnsent:
    'Après votre départ, vous ne pourrez plus rien envoyer à ce projet.',
  leaveConfirm: 'Quitter',
  left: 'Vous avez quitté {{project}}.',
};
