export const protocols = {
  title: 'Esporta',
  format: 'Formato',
  formats: {
    pdf: 'Verbale di saldatura',
    xls: 'Cartella Excel',
    csv: 'Separato da virgole',
    dsv: 'Separatore a scelta',
  },
  includePhotos: 'Includi le foto',
  includePhotosHint:
    'Aggiunge tutti i dati della saldatrice, la posizione e le foto di ogni saldatura.',
  separator: 'Separatore',
  separators: {
    semicolon: 'Punto e virgola ;',
    bar: 'Barra |',
    tab: 'Tab',
    other: 'Altro',
  },
  customSeparator: 'Il tuo separatore',
  customSeparatorHint: 'Un carattere, come # : / o ~',
  dates: 'Periodo',
  datePresets: {
    all: 'Tutto',
    today: 'Oggi',
    week: 'Questa settimana',
    custom: 'Scegli',
  },
  from: 'Dal',
  to: 'Al',
  result: 'Esito',
  results: {
    all: 'Tutte',
    ok: 'OK',
    failed: 'Errore',
  },
  start: 'Esporta',
  startWithCount_one: 'Esporta {{count, number}} saldatura',
  startWithCount_many: 'Esporta {{count, number}} di saldature',
  startWithCount_other: 'Esporta {{count, number}} saldature',
  unsentTitle_one: '{{count, number}} saldatura non è stata inviata del tutto',
  unsentTitle_many:
    '{{count, number}} di saldature non sono state inviate del tutto',
  unsentTitle_other:
    '{{count, number}} saldature non sono state inviate del tutto',
  unsentMessage:
    'Le saldature e le foto presenti solo su questo telefono mancheranno nel file.',
  openQueue: 'Mostra cosa è in coda',
  offlineMessage: 'Collegati a Internet per creare il file.',
  emptyTitle: 'Nessuna saldatura da esportare',
  emptyMessage: 'Scegli un altro periodo o un altro esito.',
  emptyProjectMessage:
    'Potrai esportare appena viene inviata la prima saldatura.',
  tooLargeTitle: 'Troppe saldature per un solo file',
  tooLargeMessage:
    'Un file contiene fino a {{max, number}} saldature. Restringi il periodo.',
  tooLargeWithPhotosMessage:
    'Un PDF con foto contiene fino a {{max, number}} saldature. Restringi il periodo o escludi le foto.',
  stages: {
    creating: 'Creazione del file',
    downloading: 'Download in corso',
  },
  failedTitle: 'Esportazione non riuscita',
  failures: {
    job: 'Il server non è riuscito a creare il file. Riprova.',
    download:
      'Impossibile scaricare il file. Controlla la connessione e lo spazio libero sul telefono.',
  },
  shareFailed: 'Impossibile condividere il file. Riprova.',
  readyTitle: 'Il file è pronto',
  shareAgain: 'Condividi di nuovo',
};
