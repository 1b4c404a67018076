export const protocols = {
  title: 'Export',
  format: 'Format',
  formats: {
    pdf: 'Rapport de soudage',
    xls: 'Classeur Excel',
    csv: 'Séparé par des virgules',
    dsv: 'Séparateur au choix',
  },
  includePhotos: 'Inclure les photos',
  includePhotosHint:
    'Ajoute toutes les données du poste, la position et les photos de chaque soudure.',
  separator: 'Séparateur',
  separators: {
    semicolon: 'Point-virgule ;',
    bar: 'Barre |',
    tab: 'Tab',
    other: 'Autre',
  },
  customSeparator: 'Votre séparateur',
  customSeparatorHint: 'Un caractère, comme # : / ou ~',
  dates: 'Période',
  datePresets: {
    all: 'Tout',
    today: 'Aujourd’hui',
    week: 'Cette semaine',
    custom: 'Choisir',
  },
  from: 'Du',
  to: 'Au',
  result: 'Résultat',
  results: {
    all: 'Toutes',
    ok: 'OK',
    failed: 'Échec',
  },
  start: 'Exporter',
  startWithCount_one: 'Exporter {{count, number}} soudure',
  startWithCount_many: 'Exporter {{count, number}} de soudures',
  startWithCount_other: 'Exporter {{count, number}} soudures',
  unsentTitle_one: '{{count, number}} soudure n’est pas entièrement envoyée',
  unsentTitle_many:
    '{{count, number}} de soudures ne sont pas entièrement envoyées',
  unsentTitle_other:
    '{{count, number}} soudures ne sont pas entièrement envoyées',
  unsentMessage:
    'Les soudures et photos qui ne sont que sur ce téléphone manqueront dans le fichier.',
  openQueue: 'Voir ce qui attend',
  offlineMessage: 'Connectez-vous à Internet pour créer le fichier.',
  emptyTitle: 'Aucune soudure à exporter',
  emptyMessage: 'Choisissez une autre période ou un autre résultat.',
  emptyProjectMessage:
    'Vous pourrez exporter dès l’envoi de la première soudure.',
  tooLargeTitle: 'Trop de soudures pour un seul fichier',
  tooLargeMessage:
    'Un fichier contient jusqu’à {{max, number}} soudures. Réduisez la période.',
  tooLargeWithPhotosMessage:
    'Un PDF avec photos contient jusqu’à {{max, number}} soudures. Réduisez la période ou retirez les photos.',
  stages: {
    creating: 'Création du fichier',
    downloading: 'Téléchargement',
  },
  failedTitle: 'L’export n’a pas abouti',
  failures: {
    job: 'Le serveur n’a pas pu créer le fichier. Réessayez.',
    download:
      'Le fichier n’a pas pu être téléchargé. Vérifiez votre connexion et l’espace libre du téléphone.',
  },
  shareFailed: 'Le fichier n’a pas pu être partagé. Réessayez.',
  readyTitle: 'Votre fichier est prêt',
  shareAgain: 'Partager à nouveau',
};
