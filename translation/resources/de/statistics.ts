export const statistics = {
  title: 'Statistik',
  welds: 'Schweißungen',
  okRate: 'OK-Quote',
  failed: 'Fehler oder Abbruch',
  weldsPerDay: 'Schweißungen pro Tag',
  dayCounts: '{{date}}: {{ok, number}} OK, {{failed, number}} fehlerhaft',
  earlier: 'Frühere Tage',
  later: 'Spätere Tage',
  groupBy: 'Gruppieren nach',
  groupings: {
    welder: 'Schweißer',
    type: 'Typ',
    diameter: 'Durchmesser',
    unit: 'Gerät',
    result: 'Ergebnis',
  },
  emptyTitle: 'Noch keine Zahlen',
  emptyMessage:
    'Die Zahlen erscheinen, sobald die erste Schweißung gesendet ist.',
};
