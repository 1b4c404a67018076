export const components = {
  component: 'Bauteil',
  count_one: '{{count, number}} Bauteil',
  count_other: '{{count, number}} Bauteile',
  search: 'Barcode, Typ, Charge',
  clearSearch: 'Suche löschen',
  scan: 'Etikett scannen',
  scanHint:
    'Richten Sie die Kamera auf den Barcode oder den Rückverfolgbarkeitscode eines Formteils.',
  cameraDenied:
    'Erlauben Sie die Kamera in den Einstellungen, oder tippen Sie den Code ein.',
  status: 'Status',
  all: 'Alle',
  batchMatch: 'Rückverfolgbarkeitscode enthält {{code}}',
  partialSearch:
    'Keine Verbindung. Chargen werden nur in den Schweißungen auf diesem Telefon gesucht.',
  emptyTitle: 'Noch keine Bauteile',
  emptyMessage:
    'Jedes Formteil erscheint hier, sobald seine Schweißung gesendet ist.',
  noMatchTitle: 'Kein passendes Bauteil',
  noMatchMessage:
    'Versuchen Sie einen anderen Status, weniger Ziffern oder einen Typ wie „Muffe“.',
  showAll: 'Alle Bauteile anzeigen',
};
