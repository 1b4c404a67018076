export const pairing = {
  title: 'Schweißgerät',
  unnamedUnit: 'Schweißgerät',
  connect: 'Verbinden',
  connectTo: 'Mit {{name}} verbinden',
  disconnect: 'Trennen',
  backToWeld: 'Zurück zur Schweißung',
  nearby: 'Geräte in der Nähe',
  searching: 'Suche läuft',
  signal: 'Signalstärke {{level}} von 4',
  emptyHint:
    'Schalten Sie das Gerät ein und bleiben Sie in wenigen Metern Abstand. Solange ein anderes Telefon verbunden ist, wird es nicht gefunden.',
  scanFailed: 'Die Suche nach Geräten ist fehlgeschlagen.',
  searchAgain: 'Erneut suchen',
  phase: {
    disconnected: 'Nicht verbunden',
    connecting: 'Wird verbunden …',
    reconnecting: 'Wird neu verbunden …',
    connected: 'Verbunden',
    error: 'Keine Verbindung',
  },
  chooseUnit: 'Wählen Sie Ihr Gerät aus der Liste.',
  lastUsed: 'Zuletzt verwendet: {{name}}',
  error: {
    unreachable:
      'Das Gerät antwortet nicht. Prüfen Sie, ob es eingeschaltet und in der Nähe ist.',
    incompatible:
      'Dieses Gerät sendet seine Datensätze in einer Form, die Trenchlog nicht lesen kann.',
  },
  bluetooth: {
    offTitle: 'Bluetooth ist aus',
    offMessage:
      'Schalten Sie Bluetooth in den Einstellungen Ihres Telefons ein. Die Suche beginnt dann von selbst.',
    deniedTitle: 'Bluetooth erlauben',
    deniedMessage:
      'Trenchlog liest jede Schweißung per Bluetooth aus dem Gerät. Erlauben Sie Bluetooth oder „Geräte in der Nähe“ in den Einstellungen.',
    unsupportedTitle: 'Kein Bluetooth',
    unsupportedMessage:
      'Dieses Telefon hat kein Bluetooth Low Energy und kann kein Schweißgerät auslesen. Erfassen Sie Schweißungen mit einem anderen Telefon.',
  },
};
