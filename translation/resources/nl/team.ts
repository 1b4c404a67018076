export const team = {
  members: 'Leden',
  ownName: '{{name}} (u)',
  role: 'Rol',
  roleDescriptions: {
    manager:
      'Leidt het project en het team, controleert lassen en legt ze vast.',
    welder: 'Legt lassen vast met foto’s en positie.',
    viewer: 'Bekijkt lassen, foto’s en de kaart, en exporteert protocollen.',
  },
  inviteMember: 'Lid uitnodigen',
  reopenToChange: 'Heropen om het team te wijzigen',
  completedTeam: 'Het team van een afgerond project kan niet worden gewijzigd.',
  changeRole: 'Rol wijzigen',
  changeOwnRoleMessage:
    'Als u terugtreedt, kan alleen een andere projectleider u weer projectleider maken.',
  removeFromProject: 'Uit project verwijderen',
  removeTitle: '{{name}} verwijderen?',
  removeMessage:
    'De toegang stopt direct en lassen die nog op de telefoon staan, kunnen niet meer worden verzonden. Ontvangen lassen blijven op naam in het project.',
  remove: 'Verwijderen',
  removed: '{{name}} is uit het project verwijderd.',
  onlyManager:
    'U bent de enige projectleider. Maak eerst een ander lid projectleider om te vertrekken of terug te treden.',
  leave: 'Project verlaten',
  leaveTitle: 'Dit project verlaten?',
  leaveMessage:
    'Uw lassen blijven op uw naam in het project. Om terug te komen hebt u een nieuwe uitnodiging nodig.',
  leaveUnsent: 'Daarna kunt u niets meer naar dit project verzenden.',
  leaveConfirm: 'Verlaten',
  left: 'U hebt {{project}} verlaten.',
};
