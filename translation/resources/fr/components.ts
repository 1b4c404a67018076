export const components = {
  component: 'Composant',
  count_one: '{{count, number}} composant',
  count_many: '{{count, number}} de composants',
  count_other: '{{count, number}} composants',
  search: 'Code, type ou lot',
  clearSearch: 'Effacer la recherche',
  scan: 'Scanner une étiquette',
  scanHint: 'Visez le code-barres ou l’étiquette de traçabilité d’un raccord.',
  cameraDenied:
    'Autorisez l’appareil photo dans les réglages pour scanner, ou saisissez le code.',
  status: 'État',
  all: 'Tous',
  batchMatch: 'Le code de traçabilité contient {{code}}',
  partialSearch:
    'Hors ligne. Les lots ne sont cherchés que dans les soudures de ce téléphone.',
  emptyTitle: 'Pas encore de composant',
  emptyMessage: 'Chaque raccord apparaît ici une fois sa soudure envoyée.',
  noMatchTitle: 'Aucun composant trouvé',
  noMatchMessage:
    'Essayez un autre état, moins de chiffres ou un type comme « manchon ».',
  showAll: 'Voir tous les composants',
};
