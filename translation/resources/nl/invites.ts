export const invites = {
  listTitle: 'Uitnodigingen',
  loadFailed: 'De uitnodigingen zijn niet geladen.',
  pendingUntil: 'Open tot {{date}}',
  expiredOn: 'Verlopen op {{date}}',
  emailHint:
    'Alleen dit adres kan accepteren. De uitnodiging is 7 dagen geldig.',
  send: 'Uitnodiging versturen',
  sent: 'Uitnodiging verstuurd naar {{email}}.',
  resend: 'Opnieuw uitnodigen',
  revoke: 'Uitnodiging intrekken',
  revokeTitle: 'Deze uitnodiging intrekken?',
  revokeMessage:
    '{{email}} kan er dan niet meer mee aan het project deelnemen.',
  revokeConfirm: 'Intrekken',
  title: 'Uitnodiging',
  received: 'U bent uitgenodigd',
  invitedAs: {
    welder: '{{name}} heeft u uitgenodigd als lasser.',
    viewer: '{{name}} heeft u uitgenodigd als lezer.',
  },
  validUntil: 'Geldig tot {{date}}',
  accept: 'Accepteren',
  acceptFor: 'Uitnodiging voor {{project}} accepteren',
  joined: 'U bent nu lid van {{project}}.',
  openProject: 'Project openen',
  showProjects: 'Naar mijn projecten',
  wrongAccountTitle: 'Deze uitnodiging is voor een ander account',
  wrongAccountMessage:
    'U bent ingelogd als {{email}}. Log in met het adres dat de uitnodiging heeft ontvangen om die te accepteren.',
  switchAccount: 'Ander account gebruiken',
  unavailable: {
    acceptedTitle: 'Al geaccepteerd',
    acceptedMessage:
      'U bent met deze uitnodiging al lid geworden van {{project}}.',
    completedTitle: 'Dit project is afgerond',
    completedMessage:
      'Niemand kan lid worden van {{project}} tot een projectleider het heropent. Vraag het aan degene die u heeft uitgenodigd.',
    expiredTitle: 'Deze uitnodiging is verlopen',
    expiredMessage:
      'Vraag de projectleider van {{project}} om die opnieuw te sturen.',
    revokedTitle: 'Deze uitnodiging is ingetrokken',
    revokedMessage:
      'Hebt u toegang tot {{project}} nodig? Vraag het de projectleider.',
    unknownTitle: 'Deze link werkt niet meer',
    unknownMessage:
      'Misschien is er een nieuwere uitnodiging. Open uitnodigingen staan boven uw projecten.',
  },
};
