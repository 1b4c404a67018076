export const invites = {
  listTitle: 'Inviti',
  loadFailed: 'Impossibile caricare gli inviti.',
  pendingUntil: 'In attesa, scadenza {{date}}',
  expiredOn: 'Scaduto in data {{date}}',
  emailHint: 'Solo questo indirizzo può accettare. L’invito è valido 7 giorni.',
  send: 'Invia invito',
  sent: 'Invito inviato a {{email}}.',
  resend: 'Invia di nuovo l’invito',
  revoke: 'Revoca invito',
  revokeTitle: 'Revocare questo invito?',
  revokeMessage: '{{email}} non potrà più usarlo per entrare nel progetto.',
  revokeConfirm: 'Revoca',
  title: 'Invito',
  received: 'Hai un invito',
  invitedAs: {
    welder: '{{name}} ti invita come saldatore.',
    viewer: '{{name}} ti invita come lettore.',
  },
  validUntil: 'Scadenza: {{date}}',
  accept: 'Accetta invito',
  acceptFor: 'Accetta invito al progetto {{project}}',
  joined: 'Ora fai parte di {{project}}.',
  openProject: 'Apri progetto',
  showProjects: 'Vai ai miei progetti',
  wrongAccountTitle: 'Questo invito è per un altro account',
  wrongAccountMessage:
    'Hai eseguito l’accesso come {{email}}. Per accettare, accedi con l’indirizzo che ha ricevuto l’invito.',
  switchAccount: 'Cambia account',
  unavailable: {
    acceptedTitle: 'Già accettato',
    acceptedMessage: 'Hai già usato questo invito per entrare in {{project}}.',
    completedTitle: 'Questo progetto è concluso',
    completedMessage:
      'Nessuno può entrare in {{project}} finché un responsabile non lo riapre. Rivolgiti a chi ti ha mandato l’invito.',
    expiredTitle: 'Questo invito è scaduto',
    expiredMessage:
      'Chiedi al responsabile di {{project}} di inviarlo di nuovo.',
    revokedTitle: 'Questo invito è stato revocato',
    revokedMessage:
      'Se ti serve l’accesso a {{project}}, chiedilo al responsabile.',
    unknownTitle: 'Questo link non funziona più',
    unknownMessage:
      'Forse è stato sostituito da un invito più recente. Gli inviti in attesa compaiono in cima ai tuoi progetti.',
  },
};
