export const map = {
  filterLabel: 'Mostra le saldature per esito',
  filters: {
    all: 'Tutte',
    ok: 'OK',
    failed: 'Errore',
    invalid: 'Invalidata',
  },
  pins: {
    ok: 'Saldatura OK',
    failed: 'Saldatura con errore',
    aborted: 'Saldatura interrotta',
    invalid: 'Saldatura invalidata',
  },
  inaccuratePin: '{{label}}, posizione imprecisa',
  cluster:
    'Gruppo di {{pinCount, number}} saldature, {{failedCount, number}} con errore',
  ownPosition: 'La tua posizione',
  showAll: 'Mostra tutti i segnaposto',
  showSatellite: 'Mostra la vista satellitare',
  showStandard: 'Mostra la mappa stradale',
  showOwnPosition: 'Mostra la mia posizione',
  locationDenied:
    'Per vedere dove sei, consenti a Trenchlog di usare la posizione nelle impostazioni del telefono.',
  locationUnavailable: 'Per vedere dove sei, attiva la localizzazione.',
  noMatch: 'Nessuna saldatura sulla mappa ha questo esito.',
  withoutPosition_one: '{{count, number}} saldatura senza posizione',
  withoutPosition_many: '{{count, number}} di saldature senza posizione',
  withoutPosition_other: '{{count, number}} saldature senza posizione',
  withoutPositionTitle: 'Senza posizione',
  spotTitle: 'In questo punto',
  emptyTitle: 'La mappa è ancora vuota',
  emptyMessage: 'Ogni saldatura con posizione compare qui come segnaposto.',
  unavailableTitle: 'La mappa non è disponibile',
  unavailableMessage:
    'Questa versione dell’app non ha la mappa. Ogni saldatura mostra comunque le sue coordinate.',
  showList: 'Mostra tutte le saldature',
  allWeldsTitle: 'Tutte le saldature',
};
