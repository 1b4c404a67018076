export const invites = {
  listTitle: 'Einladungen',
  loadFailed: 'Die Einladungen wurden nicht geladen.',
  pendingUntil: 'Offen bis {{date}}',
  expiredOn: 'Abgelaufen am {{date}}',
  emailHint: 'Nur diese Adresse kann annehmen. Die Einladung gilt 7 Tage.',
  send: 'Einladung senden',
  sent: 'Einladung an {{email}} gesendet.',
  resend: 'Einladung erneut senden',
  revoke: 'Einladung zurückziehen',
  revokeTitle: 'Einladung zurückziehen?',
  revokeMessage: '{{email}} kann dem Projekt damit dann nicht mehr beitreten.',
  revokeConfirm: 'Zurückziehen',
  title: 'Einladung',
  received: 'Sie sind eingeladen',
  invitedAs: {
    welder: '{{name}} hat Sie als Schweißer eingeladen.',
    viewer: '{{name}} hat Sie mit Lesezugriff eingeladen.',
  },
  validUntil: 'Gültig bis {{date}}',
  accept: 'Einladung annehmen',
  acceptFor: 'Einladung annehmen: {{project}}',
  joined: 'Sie sind {{project}} beigetreten.',
  openProject: 'Projekt öffnen',
  showProjects: 'Zu meinen Projekten',
  wrongAccountTitle: 'Diese Einladung gilt für ein anderes Konto',
  wrongAccountMessage:
    'Sie sind als {{email}} angemeldet. Melden Sie sich zum Annehmen mit der Adresse an, an die die Einladung ging.',
  switchAccount: 'Konto wechseln',
  unavailable: {
    acceptedTitle: 'Bereits angenommen',
    acceptedMessage:
      'Sie sind {{project}} mit dieser Einladung schon beigetreten.',
    completedTitle: 'Dieses Projekt ist abgeschlossen',
    completedMessage:
      'Niemand kann {{project}} beitreten, bis die Projektleitung es wieder öffnet. Fragen Sie die Person, die Sie eingeladen hat.',
    expiredTitle: 'Diese Einladung ist abgelaufen',
    expiredMessage:
      'Bitten Sie die Leitung von {{project}}, sie erneut zu senden.',
    revokedTitle: 'Diese Einladung wurde zurückgezogen',
    revokedMessage:
      'Wenn Sie Zugriff auf {{project}} brauchen, fragen Sie die Projektleitung.',
    unknownTitle: 'Dieser Link gilt nicht mehr',
    unknownMessage:
      'Vielleicht hat eine neuere Einladung ihn ersetzt. Offene Einladungen stehen oben in Ihrer Projektliste.',
  },
};
