export const team = {
  members: 'Mitglieder',
  ownName: '{{name}} (Sie)',
  role: 'Rolle',
  roleDescriptions: {
    manager: 'Leitet Projekt und Team, prüft und erfasst Schweißungen.',
    welder: 'Erfasst Schweißungen mit Fotos und Position.',
    viewer: 'Sieht Schweißungen, Fotos und Karte und exportiert Protokolle.',
  },
  inviteMember: 'Mitglied einladen',
  reopenToChange: 'Wieder öffnen, um das Team zu ändern',
  completedTeam:
    'Das Team eines abgeschlossenen Projekts lässt sich nicht ändern.',
  changeRole: 'Rolle ändern',
  changeOwnRoleMessage:
    'Wenn Sie die Leitung abgeben, kann nur eine andere Projektleitung sie Ihnen zurückgeben.',
  removeFromProject: 'Aus dem Projekt entfernen',
  removeTitle: '{{name}} entfernen?',
  removeMessage:
    'Der Zugriff endet sofort, und Schweißungen auf dem Telefon der Person lassen sich nicht mehr senden. Bereits empfangene bleiben unter ihrem Namen im Projekt.',
  remove: 'Entfernen',
  removed: '{{name}} wurde aus dem Projekt entfernt.',
  onlyManager:
    'Sie leiten das Projekt allein. Um es zu verlassen oder die Leitung abzugeben, ernennen Sie zuerst eine weitere Projektleitung.',
  leave: 'Projekt verlassen',
  leaveTitle: 'Dieses Projekt verlassen?',
  leaveMessage:
    'Ihre Schweißungen bleiben unter Ihrem Namen im Projekt. Für eine Rückkehr brauchen Sie eine neue Einladung.',
  leaveUnsent: 'Danach lässt sich nichts mehr an dieses Projekt senden.',
  leaveConfirm: 'Verlassen',
  left: 'Sie haben {{project}} verlassen.',
};
