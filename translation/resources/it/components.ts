export const components = {
  component: 'Componente',
  count_one: '{{count, number}} componente',
  count_many: '{{count, number}} di componenti',
  count_other: '{{count, number}} componenti',
  search: 'Codice, tipo o lotto',
  clearSearch: 'Cancella la ricerca',
  scan: 'Scansiona etichetta',
  scanHint:
    'Inquadra il codice a barre o l’etichetta di rintracciabilità di un raccordo.',
  cameraDenied:
    'Consenti la fotocamera nelle impostazioni per scansionare, oppure digita il codice.',
  status: 'Stato',
  all: 'Tutti',
  batchMatch: 'Il codice di rintracciabilità contiene {{code}}',
  partialSearch:
    'Nessuna connessione. I lotti vengono cercati solo nelle saldature su questo telefono.',
  emptyTitle: 'Ancora nessun componente',
  emptyMessage: 'Ogni raccordo compare qui dopo l’invio della sua saldatura.',
  noMatchTitle: 'Nessun componente trovato',
  noMatchMessage:
    'Prova un altro stato, meno cifre o un tipo come «manicotto».',
  showAll: 'Mostra tutti i componenti',
};
