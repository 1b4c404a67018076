export const wizard = {
  newWeld: 'Nouvelle soudure',
  stepTitle: '{{number}} sur {{total}} · {{name}}',
  steps: {
    prepare: 'Préparation',
    barcode: 'Code-barres',
    weld: 'Soudage',
    position: 'Position',
    photos: 'Photos',
    review: 'Contrôle',
  },
  unitConnected: 'Poste de soudage, connecté',
  unitDisconnected: 'Poste de soudage, non connecté',
  notAllowedTitle: 'Vous ne pouvez pas ajouter de soudure ici',
  notAllowedMessage:
    'Les soudeurs et les responsables peuvent consigner des soudures tant que le projet est en cours.',
  draft: {
    title: 'Soudure inachevée',
    hasRecord: 'La soudure {{weldNo}} n’est pas encore enregistrée',
    otherProjectMessage:
      'Vous avez une soudure inachevée dans « {{projectName}} ». Terminez-la ou abandonnez-la avant d’en commencer une ici.',
    finish: 'Terminer cette soudure',
    unreadableTitle: 'Votre soudure inachevée est illisible',
    unreadableMessage:
      'Réessayez ou recommencez. Si la soudure est déjà faite, vous pourrez reprendre son relevé sur le poste à l’étape 3.',
    startOver: 'Recommencer',
  },
  leave: {
    title: 'Quitter cette soudure ?',
    keep: 'Garder pour plus tard',
    discard: 'Abandonner la soudure',
    confirmTitle: 'Abandonner la soudure {{weldNo}} ?',
    confirmMessage:
      'Cet assemblage est déjà soudé. Si vous l’abandonnez, son relevé, sa position et ses photos manqueront dans le projet.',
    confirm: 'Abandonner définitivement',
    cancel: 'Garder la soudure',
  },
  storage: {
    lowTitle: 'Stockage presque plein',
    lowMessage:
      'Libérez de l’espace avant de souder, sinon les photos ne pourront pas être enregistrées.',
    writeFailing:
      'Le stockage est plein. Libérez de l’espace et laissez l’application ouverte, sinon cette soudure risque d’être perdue.',
    failed:
      'L’opération a échoué, car le stockage du téléphone est plein. Libérez de l’espace et réessayez.',
  },
  camera: {
    deniedTitle: 'Appareil photo non autorisé',
    deniedBeforeWeld:
      'Chaque soudure exige une photo. Autorisez l’appareil photo avant de souder, sinon vous ne pourrez pas l’enregistrer.',
    deniedForPhotos:
      'Autorisez l’appareil photo pour photographier l’assemblage. Votre soudure est conservée en attendant.',
    deniedForScan:
      'Autorisez l’appareil photo pour scanner, ou saisissez le code.',
    unavailable:
      'L’appareil photo n’a pas démarré. Fermez les autres applications qui l’utilisent.',
    torchOn: 'Allumer la lampe',
    torchOff: 'Éteindre la lampe',
  },
  prepare: {
    title: 'Préparez l’assemblage',
    hint: 'Cochez chaque étape une fois faite.',
    peel: 'Gratter',
    peelHint: 'Couche d’oxyde retirée sur toute la zone de soudage.',
    clean: 'Nettoyer',
    cleanHint: 'Tube et raccord dégraissés et secs.',
    install: 'Monter',
    installHint: 'Raccord emboîté jusqu’au repère et tenu par le positionneur.',
    next: 'Suivant : scanner',
  },
  barcode: {
    title: 'Scannez le raccord',
    hint: 'Placez le code-barres à 24 chiffres dans le cadre.',
    manufacturer: 'Fabricant {{code}}',
    valid: 'Code lu, clé de contrôle correcte',
    raw: 'Ce n’est pas un code de raccord à 24 chiffres. Il est enregistré tel quel.',
    locked:
      'La soudure est consignée : son code-barres ne peut plus être modifié.',
    typeInstead: 'Saisir le code',
    scanAgain: 'Scanner à nouveau',
    fieldLabel: 'Code-barres du raccord',
    fieldHint: 'Les chiffres sous les barres. Espaces et tirets sont ignorés.',
    letters: 'Saisir aussi des lettres',
    use: 'Utiliser ce code',
    keepUnknown: 'Garder en type inconnu',
    problem: {
      length: 'Un code compte 24 à 40 caractères. Celui-ci en a {{length}}.',
      characters:
        'N’utilisez que les chiffres et lettres imprimés sur l’étiquette.',
      checkDigit:
        'La clé de contrôle ne correspond pas. Cherchez une faute de frappe.',
    },
    traceability: 'Code de traçabilité',
    traceabilityOptional: 'Code de traçabilité (facultatif)',
    traceabilityHint: 'La seconde étiquette, qui indique le lot.',
    removeTraceability: 'Retirer le code de traçabilité',
    useAsBarcode: 'Le raccord n’a pas d’autre code',
    next: 'Suivant : souder',
  },
  repeat: {
    title_one: '{{count, number}} soudure OK avec ce code-barres',
    title_many: '{{count, number}} de soudures OK avec ce code-barres',
    title_other: '{{count, number}} soudures OK avec ce code-barres',
    message:
      'Les raccords identiques ont le même code-barres. Confirmez qu’il s’agit d’un nouvel assemblage.',
    nearest: 'La plus proche est à {{distance}} m.',
    probableTitle: 'Cet assemblage est peut-être déjà soudé',
    probableMessage_one:
      '{{count, number}} soudure OK a ce code-barres, à moins de {{distance}} m. C’est sans doute le même assemblage.',
    probableMessage_many:
      '{{count, number}} de soudures OK ont ce code-barres, la plus proche à moins de {{distance}} m. C’est sans doute le même assemblage.',
    probableMessage_other:
      '{{count, number}} soudures OK ont ce code-barres, la plus proche à moins de {{distance}} m. C’est sans doute le même assemblage.',
    confirm: 'Nouvel assemblage',
    confirmProbable: 'Souder quand même',
  },
  weld: {
    waiting: 'En attente du poste',
    waitingHint: 'Lancez le soudage sur le poste.',
    preparing: 'Un instant',
    preparingHint: 'Ne lancez pas encore le soudage.',
    welding: 'Soudage',
    remaining: 'restant sur {{total}}',
    reading: 'Lecture du relevé',
    readingHint: 'Restez près du poste.',
    disconnected: 'Aucun poste connecté',
    disconnectedHint: 'Connectez-le avant de souder.',
    reconnecting: 'Reconnexion',
    reconnectingHint: 'Le poste conserve le relevé.',
    needsRecord: 'Choisissez le relevé',
    needsRecordHint: 'Ou attendez une nouvelle soudure.',
    startedEarlier:
      'La soudure {{weldNo}} était déjà en cours à votre arrivée à cette étape. Si c’est la vôtre, choisissez son relevé quand elle sera finie.',
    otherUnit:
      'Cette soudure attend le poste {{serial}}, mais un autre poste est connecté.',
    counterReset:
      'Le compteur du poste a été remis à zéro : votre soudure ne peut plus être reconnue à son numéro.',
    recordMissing:
      'Le poste n’a pas de relevé lisible de la soudure {{weldNo}}.',
    waitForNext: 'Attendre sa prochaine soudure',
    voltage: 'Tension',
    energy: 'Énergie',
    ambient: 'Temp. ext.',
    unitConnected: 'Poste {{serial}} connecté',
    unitDisconnected: 'Poste non connecté',
    bluetoothOff: 'Bluetooth désactivé',
    connect: 'Connecter le poste',
    pending: 'En attente…',
    running: 'Soudage…',
    next: 'Suivant : position',
  },
  records: {
    open: 'Choisir un relevé',
    title: 'Relevés du poste',
    hint: 'Choisissez la soudure de cet assemblage. Celles déjà consignées sont masquées.',
    name: 'Soudure {{weldNo}}',
    summary: 'Lancée {{age}} · {{durationS}} s',
    minutesAgo: 'il y a {{value, number}} min',
    hoursAgo: 'il y a {{value, number}} h',
    daysAgo: 'il y a {{value, number}} jours',
    emptyTitle: 'Aucun relevé disponible',
    emptyMessage: 'Le poste n’a aucune soudure récente qui reste à consigner.',
    failedTitle: 'Impossible de lire les relevés',
    failedMessage: 'Rapprochez-vous du poste et vérifiez qu’il est allumé.',
    confirmTitle: 'Utiliser la soudure {{weldNo}} ?',
    confirmMessage:
      'Elle sera liée définitivement à ce raccord, et il sera indiqué que vous l’avez choisie.',
    confirm: 'Utiliser ce relevé',
  },
  position: {
    title: 'Position de l’assemblage',
    hint: 'Placez-vous près de l’assemblage, à ciel ouvert.',
    searching: 'Recherche de la position',
    searchingLine: 'Recherche de la position…',
    secondsLeft: '{{seconds}} s au plus',
    found: 'Position trouvée, ±{{accuracy}} m',
    inaccurate: 'Position imprécise, ±{{accuracy}} m',
    good: 'Position trouvée',
    rough: 'Position imprécise',
    none: 'Aucune position',
    inaccurateMessage:
      'La marge d’erreur dépasse 25 m : la carte affichera la soudure avec un avertissement.',
    noneMessage:
      'Sans position, la soudure est enregistrée mais n’apparaît pas sur la carte.',
    deniedTitle: 'Localisation non autorisée',
    deniedMessage:
      'La soudure est enregistrée sans position et n’apparaît pas sur la carte.',
    unavailableTitle: 'La localisation est désactivée',
    unavailableMessage:
      'Activez-la dans les réglages du téléphone, sinon la soudure n’apparaîtra pas sur la carte.',
    approximateTitle: 'Seule la position approximative est autorisée',
    approximateMessage:
      'Autorisez la position exacte, sinon le repère peut être à des kilomètres de l’assemblage.',
    keptMessage:
      'La position déjà trouvée est conservée, mais ne peut pas être améliorée.',
    retry: 'Réessayer près du raccord',
    next: 'Suivant : photos',
    continueWithout: 'Continuer sans position',
    pending: 'Recherche…',
  },
  photos: {
    title: 'Photographiez l’assemblage',
    hint: 'Montrez le raccord, la zone grattée et le positionneur. Jusqu’à {{max}} photos.',
    take: 'Prendre une photo',
    shutter: 'Déclencher',
    name: 'Photo {{number}}',
    remove: 'Retirer la photo {{number}}',
    removeTitle: 'Retirer cette photo ?',
    removeConfirm: 'Retirer',
    required: 'Au moins une photo est requise',
    captureFailed:
      'La photo n’a pas été prise. Réessayez et vérifiez qu’il reste de l’espace sur le téléphone.',
    next: 'Contrôler et enregistrer',
  },
  cooling: {
    title: 'Refroidissement, encore {{remaining}}',
    message: 'Laissez le positionneur en place jusqu’à {{time}}.',
    done: 'Le temps de refroidissement est écoulé.',
  },
  review: {
    unit: 'Poste',
    started: 'Début',
    errorCode: 'Erreur {{code}}',
    change: 'Modifier',
    changePosition: 'Modifier la position',
    save: 'Enregistrer la soudure',
    savedOffline:
      'Soudure {{weldNo}} enregistrée sur ce téléphone. Elle partira au retour du réseau.',
    saveFailed:
      'Enregistrement impossible : le stockage du téléphone est plein. Votre soudure est toujours là. Libérez de l’espace et enregistrez à nouveau.',
  },
  result: {
    ok: 'Soudure {{weldNo}} OK',
    failed: 'Soudure {{weldNo}} en échec',
    aborted: 'Soudure {{weldNo}} interrompue',
  },
};
