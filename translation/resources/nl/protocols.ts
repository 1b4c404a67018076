export const protocols = {
  title: 'Exporteren',
  format: 'Formaat',
  formats: {
    pdf: 'Lasprotocol',
    xls: 'Excel-werkmap',
    csv: 'Met komma’s',
    dsv: 'Eigen teken',
  },
  includePhotos: 'Foto’s opnemen',
  includePhotosHint:
    'Voegt van elke las alle apparaatgegevens, de positie en de foto’s toe.',
  separator: 'Scheidingsteken',
  separators: {
    semicolon: 'Puntkomma ;',
    bar: 'Streep |',
    tab: 'Tab',
    other: 'Anders',
  },
  customSeparator: 'Uw scheidingsteken',
  customSeparatorHint: 'Eén teken, zoals # : / of ~',
  dates: 'Periode',
  datePresets: {
    all: 'Alles',
    today: 'Vandaag',
    week: 'Deze week',
    custom: 'Kiezen',
  },
  from: 'Van',
  to: 'Tot en met',
  result: 'Resultaat',
  results: {
    all: 'Alle',
    ok: 'OK',
    failed: 'Mislukt',
  },
  start: 'Exporteren',
  startWithCount_one: '{{count, number}} las exporteren',
  startWithCount_other: '{{count, number}} lassen exporteren',
  unsentTitle_one: '{{count, number}} las is niet volledig verzonden',
  unsentTitle_other: '{{count, number}} lassen zijn niet volledig verzonden',
  unsentMessage:
    'Lassen en foto’s die alleen op deze telefoon staan, ontbreken in het bestand.',
  openQueue: 'Wachtrij bekijken',
  offlineMessage: 'Maak verbinding met internet om het bestand te maken.',
  emptyTitle: 'Geen lassen om te exporteren',
  emptyMessage: 'Kies een andere periode of een ander resultaat.',
  emptyProjectMessage: 'U kunt exporteren zodra de eerste las is verzonden.',
  tooLargeTitle: 'Te veel lassen voor één bestand',
  tooLargeMessage:
    'In een bestand passen maximaal {{max, number}} lassen. Kies een kortere periode.',
  tooLargeWithPhotosMessage:
    'In een PDF met foto’s passen maximaal {{max, number}} lassen. Kies een kortere periode of laat de foto’s weg.',
  stages: {
    creating: 'Bestand maken',
    downloading: 'Downloaden',
  },
  failedTitle: 'De export is niet voltooid',
  failures: {
    job: 'De server kon het bestand niet maken. Probeer het opnieuw.',
    download:
      'Het bestand kon niet worden gedownload. Controleer uw verbinding en de vrije opslag op deze telefoon.',
  },
  shareFailed: 'Het bestand kon niet worden gedeeld. Probeer het opnieuw.',
  readyTitle: 'Uw bestand is klaar',
  shareAgain: 'Opnieuw delen',
};
