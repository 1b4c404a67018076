export const deletion = {
  request: 'Gegevens laten verwijderen',
  requestHint: 'Wist uw account en profiel',
  title: 'Gegevens wissen',
  removedTitle: 'Wat wordt verwijderd',
  removedMessage:
    'Uw naam, bedrijf, e-mailadres en uitnodigingen, en uw toegang tot alle projecten.',
  keptTitle: 'Wat blijft',
  keptMessage:
    'Uw lassen en de foto’s ervan horen bij het opleverdossier. Ze blijven bewaard, met ‘Voormalig lid’ in plaats van uw naam.',
  graceTitle: 'U hebt {{days}} dagen bedenktijd',
  graceMessage:
    'Door het verzoek wordt u op alle apparaten uitgelogd. Log opnieuw in en kies ‘Account behouden’ om het in te trekken.',
  chooseSuccessor: 'U bent de enige projectleider. Wie neemt het over?',
  noCandidates:
    'U bent de enige projectleider en geen enkel lid kan het overnemen.',
  successorOf: 'Opvolger voor {{project}}',
  noSuccessorFor: 'Geen opvolger voor {{projects}}',
  withSuccessor: '{{name}} wordt projectleider zodra u bevestigt.',
  withoutSuccessor:
    'Zonder andere projectleider wordt het project afgerond als uw gegevens worden gewist, en kan niemand het heropenen. De leden kunnen het nog bekijken en exporteren.',
  unsentMessage:
    'Verzend eerst uw niet-verzonden lassen en foto’s, of gooi ze weg.',
  openQueue: 'Wachtrij openen',
  discardUnsent: 'Deze lassen weggooien',
  discardTitle: 'Alle niet-verzonden lassen weggooien?',
  discardMessage:
    'Deze lassen en foto’s staan alleen op deze telefoon. Ze ontbreken dan voorgoed in het opleverdossier.',
  submit: 'Verwijdering aanvragen',
  confirmTitle: 'Uw gegevens verwijderen?',
  confirmMessage:
    'U wordt uitgelogd en uw profiel wordt na {{days}} dagen gewist. Uw lassen blijven staan onder ‘Voormalig lid’.',
  confirm: 'Mijn gegevens verwijderen',
  requestedTitle: 'Verwijdering aangevraagd',
  requestedMessage:
    'Uw profiel wordt op {{date}} gewist. Log vóór die datum in om uw account te behouden.',
  pendingTitle: 'Uw account wordt verwijderd',
  pendingMessage:
    'Op uw verzoek wordt het profiel van {{email}} op {{date}} gewist. Behoud uw account om Trenchlog te blijven gebruiken.',
  keep: 'Account behouden',
};
