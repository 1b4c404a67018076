export const map = {
  filterLabel: 'Ver soldaduras por resultado',
  filters: {
    all: 'Todas',
    ok: 'OK',
    failed: 'Fallo',
    invalid: 'Anulada',
  },
  pins: {
    ok: 'Soldadura OK',
    failed: 'Soldadura con fallo',
    aborted: 'Soldadura abortada',
    invalid: 'Soldadura anulada',
  },
  inaccuratePin: '{{label}}, posición imprecisa',
  cluster:
    'Grupo de {{pinCount, number}} soldaduras, {{failedCount, number}} con fallo',
  ownPosition: 'Su posición',
  showAll: 'Ver todos los marcadores',
  showSatellite: 'Ver imagen de satélite',
  showStandard: 'Ver callejero',
  showOwnPosition: 'Ver mi posición',
  locationDenied:
    'Para ver su posición, permita que Trenchlog use su ubicación en los ajustes del teléfono.',
  locationUnavailable: 'Para ver su posición, active la ubicación.',
  noMatch: 'Ninguna soldadura del mapa tiene este resultado.',
  withoutPosition_one: '{{count, number}} soldadura sin posición',
  withoutPosition_many: '{{count, number}} de soldaduras sin posición',
  withoutPosition_other: '{{count, number}} soldaduras sin posición',
  withoutPositionTitle: 'Sin posición',
  spotTitle: 'En este punto',
  emptyTitle: 'El mapa aún está vacío',
  emptyMessage: 'Cada soldadura con posición aparece aquí como un marcador.',
  unavailableTitle: 'El mapa no está disponible',
  unavailableMessage:
    'Esta versión de la aplicación no tiene mapa. Cada soldadura sigue mostrando sus coordenadas.',
  showList: 'Ver todas las soldaduras',
  allWeldsTitle: 'Todas las soldaduras',
};
