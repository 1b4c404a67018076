export const map = {
  filterLabel: 'Afficher les soudures par résultat',
  filters: {
    all: 'Toutes',
    ok: 'OK',
    failed: 'Échec',
    invalid: 'Invalidée',
  },
  pins: {
    ok: 'Soudure OK',
    failed: 'Soudure en échec',
    aborted: 'Soudure interrompue',
    invalid: 'Soudure invalidée',
  },
  inaccuratePin: '{{label}}, position imprécise',
  cluster:
    'Groupe de {{pinCount, number}} soudures, {{failedCount, number}} en échec',
  ownPosition: 'Votre position',
  showAll: 'Afficher tous les repères',
  showSatellite: 'Afficher la vue satellite',
  showStandard: 'Afficher le plan',
  showOwnPosition: 'Afficher ma position',
  locationDenied:
    'Pour voir votre position, autorisez la localisation pour Trenchlog dans les réglages du téléphone.',
  locationUnavailable: 'Pour voir votre position, activez la localisation.',
  noMatch: 'Aucune soudure de la carte n’a ce résultat.',
  withoutPosition_one: '{{count, number}} soudure sans position',
  withoutPosition_many: '{{count, number}} de soudures sans position',
  withoutPosition_other: '{{count, number}} soudures sans position',
  withoutPositionTitle: 'Sans position',
  spotTitle: 'À cet endroit',
  emptyTitle: 'La carte est encore vide',
  emptyMessage:
    'Chaque soudure avec une position apparaît ici sous forme de repère.',
  unavailableTitle: 'La carte n’est pas disponible',
  unavailableMessage:
    'Cette version de l’application n’a pas de carte. Chaque soudure affiche tout de même ses coordonnées.',
  showList: 'Voir toutes les soudures',
  allWeldsTitle: 'Toutes les soudures',
};
