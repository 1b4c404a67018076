export const protocols = {
  title: 'Export',
  format: 'Format',
  formats: {
    pdf: 'Schweiß\u00ADprotokoll',
    xls: 'Excel-Mappe',
    csv: 'Mit Komma getrennt',
    dsv: 'Eigenes Trennzeichen',
  },
  includePhotos: 'Fotos einfügen',
  includePhotosHint:
    'Ergänzt alle Gerätedaten, Position und Fotos jeder Schweißung.',
  separator: 'Trennzeichen',
  separators: {
    semicolon: 'Semikolon ;',
    bar: 'Strich |',
    tab: 'Tab',
    other: 'Anderes',
  },
  customSeparator: 'Ihr Trennzeichen',
  customSeparatorHint: 'Ein Zeichen wie # : / oder ~',
  dates: 'Zeitraum',
  datePresets: {
    all: 'Alles',
    today: 'Heute',
    week: 'Diese Woche',
    custom: 'Wählen',
  },
  from: 'Von',
  to: 'Bis',
  result: 'Ergebnis',
  results: {all: 'Alle', ok: 'OK', failed: 'Fehler'},
  start: 'Exportieren',
  startWithCount_one: '{{count, number}} Schweißung exportieren',
  startWithCount_other: '{{count, number}} Schweißungen exportieren',
  unsentTitle_one:
    '{{count, number}} Schweißung ist nicht vollständig gesendet',
  unsentTitle_other:
    '{{count, number}} Schweißungen sind nicht vollständig gesendet',
  unsentMessage:
    'Schweißungen und Fotos, die nur auf diesem Telefon sind, fehlen in der Datei.',
  openQueue: 'Ausstehendes anzeigen',
  offlineMessage:
    'Verbinden Sie sich mit dem Internet, um die Datei zu erstellen.',
  emptyTitle: 'Keine Schweißungen zum Exportieren',
  emptyMessage: 'Wählen Sie einen anderen Zeitraum oder ein anderes Ergebnis.',
  emptyProjectMessage:
    'Sie können exportieren, sobald die erste Schweißung gesendet ist.',
  tooLargeTitle: 'Zu viele Schweißungen für eine Datei',
  tooLargeMessage:
    'Eine Datei fasst bis zu {{max, number}} Schweißungen. Grenzen Sie den Zeitraum ein.',
  tooLargeWithPhotosMessage:
    'Ein PDF mit Fotos fasst bis zu {{max, number}} Schweißungen. Grenzen Sie den Zeitraum ein oder lassen Sie die Fotos weg.',
  stages: {
    creating: 'Datei wird erstellt',
    downloading: 'Wird heruntergeladen',
  },
  failedTitle: 'Der Export wurde nicht abgeschlossen',
  failures: {
    job: 'Der Server konnte die Datei nicht erstellen. Bitte versuchen Sie es erneut.',
    download:
      'Die Datei konnte nicht heruntergeladen werden. Prüfen Sie die Verbindung und den freien Speicher dieses Telefons.',
  },
  shareFailed:
    'Die Datei konnte nicht geteilt werden. Bitte versuchen Sie es erneut.',
  readyTitle: 'Ihre Datei ist fertig',
  shareAgain: 'Erneut teilen',
};
