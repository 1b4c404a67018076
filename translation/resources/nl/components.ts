export const components = {
  component: 'Onderdeel',
  count_one: '{{count, number}} onderdeel',
  count_other: '{{count, number}} onderdelen',
  search: 'Barcode, type of batch',
  clearSearch: 'Zoekopdracht wissen',
  scan: 'Etiket scannen',
  scanHint:
    'Richt de camera op de barcode of het traceeretiket van een fitting.',
  cameraDenied:
    'Sta de camera toe in de instellingen om te scannen, of typ de code.',
  status: 'Status',
  all: 'Alle',
  batchMatch: 'Traceercode bevat {{code}}',
  partialSearch:
    'Geen verbinding. Batches worden alleen gezocht in de lassen op deze telefoon.',
  emptyTitle: 'Nog geen onderdelen',
  emptyMessage: 'Elke fitting verschijnt hier zodra de las is verzonden.',
  noMatchTitle: 'Geen onderdeel gevonden',
  noMatchMessage:
    'Probeer een andere status, minder cijfers of een type zoals ‘mof’.',
  showAll: 'Alle onderdelen tonen',
};
