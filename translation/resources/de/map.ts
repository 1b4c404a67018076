export const map = {
  filterLabel: 'Schweißungen nach Ergebnis anzeigen',
  filters: {all: 'Alle', ok: 'OK', failed: 'Fehler', invalid: 'Ungültig'},
  pins: {
    ok: 'Schweißung OK',
    failed: 'Fehlerhafte Schweißung',
    aborted: 'Abgebrochene Schweißung',
    invalid: 'Ungültige Schweißung',
  },
  inaccuratePin: '{{label}}, Position ungenau',
  cluster:
    'Gruppe aus {{pinCount, number}} Schweißungen, {{failedCount, number}} fehlerhaft',
  ownPosition: 'Ihr Standort',
  showAll: 'Alle Markierungen anzeigen',
  showSatellite: 'Satellitenbild anzeigen',
  showStandard: 'Straßenkarte anzeigen',
  showOwnPosition: 'Meinen Standort anzeigen',
  locationDenied:
    'Erlauben Sie Trenchlog in den Einstellungen den Zugriff auf Ihren Standort, um ihn zu sehen.',
  locationUnavailable:
    'Schalten Sie die Ortungsdienste ein, um Ihren Standort zu sehen.',
  noMatch: 'Keine Schweißung auf der Karte hat dieses Ergebnis.',
  withoutPosition_one: '{{count, number}} Schweißung ohne Position',
  withoutPosition_other: '{{count, number}} Schweißungen ohne Position',
  withoutPositionTitle: 'Ohne Position',
  spotTitle: 'An dieser Stelle',
  emptyTitle: 'Die Karte ist noch leer',
  emptyMessage: 'Jede Schweißung mit Position erscheint hier als Markierung.',
  unavailableTitle: 'Die Karte ist nicht verfügbar',
  unavailableMessage:
    'Diese Version der App hat keine Karte. Jede Schweißung zeigt weiterhin ihre Koordinaten.',
  showList: 'Alle Schweißungen anzeigen',
  allWeldsTitle: 'Alle Schweißungen',
};
