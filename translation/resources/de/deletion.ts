export const deletion = {
  request: 'Datenlöschung beantragen',
  requestHint: 'Löscht Ihr Konto und Ihr Profil',
  title: 'Datenlöschung',
  removedTitle: 'Was gelöscht wird',
  removedMessage:
    'Name, Firma, E-Mail-Adresse und Einladungen sowie Ihr Zugriff auf alle Projekte.',
  keptTitle: 'Was bleibt',
  keptMessage:
    'Ihre Schweißungen und deren Fotos gehören zur Baudokumentation. Sie bleiben erhalten, mit „Ehemaliges Mitglied“ statt Ihres Namens.',
  graceTitle: 'Sie haben {{days}} Tage Bedenkzeit',
  graceMessage:
    'Der Antrag meldet Sie auf allen Geräten ab. Zum Widerrufen melden Sie sich wieder an und wählen „Konto behalten“.',
  chooseSuccessor: 'Sie leiten dieses Projekt allein. Wer übernimmt?',
  noCandidates:
    'Sie leiten dieses Projekt allein, und kein Mitglied kann übernehmen.',
  successorOf: 'Nachfolge für {{project}}',
  noSuccessorFor: 'Keine Nachfolge für {{projects}}',
  withSuccessor: '{{name}} erhält die Projektleitung, sobald Sie bestätigen.',
  withoutSuccessor:
    'Ohne weitere Projektleitung wird das Projekt bei der Löschung abgeschlossen, und niemand kann es wieder öffnen. Die Mitglieder können es weiter lesen und exportieren.',
  unsentMessage:
    'Senden oder verwerfen Sie zuerst Ihre ungesendeten Schweißungen und Fotos.',
  openQueue: 'Warteschlange öffnen',
  discardUnsent: 'Ungesendetes verwerfen',
  discardTitle: 'Alles Ungesendete verwerfen?',
  discardMessage:
    'Diese Schweißungen und Fotos gibt es nur auf diesem Telefon. Sie fehlen dann für immer in der Baudokumentation.',
  submit: 'Löschung beantragen',
  confirmTitle: 'Ihre Daten löschen?',
  confirmMessage:
    'Sie werden jetzt abgemeldet, und Ihr Profil wird nach {{days}} Tagen gelöscht. Ihre Schweißungen bleiben unter „Ehemaliges Mitglied“ erhalten.',
  confirm: 'Meine Daten löschen',
  requestedTitle: 'Löschung beantragt',
  requestedMessage:
    'Ihr Profil wird am {{date}} gelöscht. Melden Sie sich vorher an, um Ihr Konto zu behalten.',
  pendingTitle: 'Ihr Konto wird gelöscht',
  pendingMessage:
    'Wie beantragt wird das Profil von {{email}} am {{date}} gelöscht. Behalten Sie Ihr Konto, um Trenchlog weiter zu nutzen.',
  keep: 'Konto behalten',
};
