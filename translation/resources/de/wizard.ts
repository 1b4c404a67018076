export const wizard = {
  newWeld: 'Neue Schweißung',
  stepTitle: '{{number}} von {{total}} · {{name}}',
  steps: {
    prepare: 'Vorbereiten',
    barcode: 'Barcode',
    weld: 'Schweißen',
    position: 'Position',
    photos: 'Fotos',
    review: 'Prüfen',
  },
  unitConnected: 'Schweißgerät, verbunden',
  unitDisconnected: 'Schweißgerät, nicht verbunden',
  notAllowedTitle: 'Hier können Sie nichts erfassen',
  notAllowedMessage:
    'Schweißer und Projektleitung können Schweißungen erfassen, solange ein Projekt aktiv ist.',
  draft: {
    title: 'Angefangene Schweißung',
    hasRecord: 'Schweißung {{weldNo}} ist noch nicht gespeichert',
    otherProjectMessage:
      'Sie haben eine angefangene Schweißung in „{{projectName}}“. Schließen Sie sie ab oder verwerfen Sie sie, bevor Sie hier beginnen.',
    finish: 'Schweißung abschließen',
    unreadableTitle: 'Ihre angefangene Schweißung ist nicht lesbar',
    unreadableMessage:
      'Versuchen Sie es erneut oder beginnen Sie neu. Wurde bereits geschweißt, können Sie den Datensatz in Schritt 3 aus dem Gerät übernehmen.',
    startOver: 'Neu beginnen',
  },
  leave: {
    title: 'Schweißung verlassen?',
    keep: 'Für später behalten',
    discard: 'Schweißung verwerfen',
    confirmTitle: 'Schweißung {{weldNo}} verwerfen?',
    confirmMessage:
      'Diese Verbindung ist bereits geschweißt. Wenn Sie sie verwerfen, fehlen Datensatz, Position und Fotos im Projekt.',
    confirm: 'Endgültig verwerfen',
    cancel: 'Schweißung behalten',
  },
  storage: {
    lowTitle: 'Der Speicher ist fast voll',
    lowMessage:
      'Geben Sie vor dem Schweißen Speicher frei, sonst lassen sich die Fotos nicht speichern.',
    writeFailing:
      'Der Speicher ist voll. Geben Sie Speicher frei und lassen Sie die App geöffnet, sonst kann diese Schweißung verloren gehen.',
    failed:
      'Das hat nicht geklappt, weil der Speicher des Telefons voll ist. Geben Sie Speicher frei und versuchen Sie es erneut.',
  },
  camera: {
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedBeforeWeld:
      'Jede Schweißung braucht ein Foto. Erlauben Sie die Kamera vor dem Schweißen, sonst können Sie nicht speichern.',
    deniedForPhotos:
      'Erlauben Sie die Kamera, um die Verbindung zu fotografieren. Ihre Schweißung bleibt so lange erhalten.',
    deniedForScan:
      'Erlauben Sie die Kamera zum Scannen oder tippen Sie den Code ein.',
    unavailable:
      'Die Kamera startet nicht. Schließen Sie andere Apps, die sie verwenden.',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
  },
  prepare: {
    title: 'Verbindung vorbereiten',
    hint: 'Haken Sie jeden Schritt ab, sobald er erledigt ist.',
    peel: 'Schälen',
    peelHint: 'Oxidschicht in der ganzen Schweißzone entfernt.',
    clean: 'Reinigen',
    cleanHint: 'Rohr und Formteil gereinigt und trocken.',
    install: 'Montieren',
    installHint: 'Formteil bis zur Markierung aufgeschoben und fixiert.',
    next: 'Weiter: Barcode scannen',
  },
  barcode: {
    title: 'Barcode des Formteils scannen',
    hint: 'Halten Sie das Etikett mit den 24 Ziffern in den Rahmen.',
    manufacturer: 'Hersteller {{code}}',
    valid: 'Barcode gelesen, Prüfziffer stimmt',
    raw: 'Kein 24-stelliger Formteilcode. Er wird unverändert gespeichert.',
    locked:
      'Die Schweißung ist erfasst. Ihr Barcode lässt sich nicht mehr ändern.',
    typeInstead: 'Code eintippen',
    scanAgain: 'Neu scannen',
    fieldLabel: 'Barcode des Formteils',
    fieldHint:
      'Die Ziffern unter den Strichen. Leerzeichen und Bindestriche stören nicht.',
    letters: 'Auch Buchstaben eingeben',
    use: 'Code übernehmen',
    keepUnknown: 'Als unbekanntes Formteil behalten',
    problem: {
      length: 'Ein Code hat 24 bis 40 Zeichen. Dieser hat {{length}}.',
      characters:
        'Verwenden Sie nur die Ziffern und Buchstaben auf dem Etikett.',
      checkDigit:
        'Die Prüfziffer stimmt nicht. Prüfen Sie den Code auf Tippfehler.',
    },
    traceability: 'Rückverfolgbarkeitscode',
    traceabilityOptional: 'Rückverfolgbarkeitscode (optional)',
    traceabilityHint: 'Das zweite Etikett, das die Charge angibt.',
    removeTraceability: 'Rückverfolgbarkeitscode entfernen',
    useAsBarcode: 'Das Formteil hat keinen weiteren Barcode',
    next: 'Weiter: Schweißen',
  },
  repeat: {
    title_one: '{{count, number}} OK-Schweißung mit diesem Barcode',
    title_other: '{{count, number}} OK-Schweißungen mit diesem Barcode',
    message:
      'Gleiche Formteile tragen denselben Barcode. Bestätigen Sie, dass dies eine neue Verbindung ist.',
    nearest: 'Die nächste ist {{distance}} m entfernt.',
    probableTitle: 'Diese Verbindung ist vielleicht schon geschweißt',
    probableMessage_one:
      '{{count, number}} OK-Schweißung hat diesen Barcode, weniger als {{distance}} m entfernt. Wahrscheinlich ist es dieselbe Verbindung.',
    probableMessage_other:
      '{{count, number}} OK-Schweißungen haben diesen Barcode, die nächste weniger als {{distance}} m entfernt. Wahrscheinlich ist es dieselbe Verbindung.',
    confirm: 'Neue Verbindung bestätigen',
    confirmProbable: 'Trotzdem schweißen',
  },
  weld: {
    waiting: 'Warten auf das Gerät',
    waitingHint: 'Starten Sie die Schweißung am Gerät.',
    preparing: 'Einen Moment',
    preparingHint: 'Starten Sie die Schweißung noch nicht.',
    welding: 'Schweißen',
    remaining: 'von {{total}} übrig',
    reading: 'Datensatz wird gelesen',
    readingHint: 'Bleiben Sie beim Gerät.',
    disconnected: 'Kein Gerät verbunden',
    disconnectedHint: 'Verbinden Sie es vor dem Schweißen.',
    reconnecting: 'Wird neu verbunden',
    reconnectingHint: 'Das Gerät behält den Datensatz so lange.',
    needsRecord: 'Datensatz auswählen',
    needsRecordHint: 'Oder auf eine neue Schweißung warten.',
    startedEarlier:
      'Schweißung {{weldNo}} lief schon, als Sie diesen Schritt erreichten. Wenn es Ihre ist, wählen Sie ihren Datensatz aus, sobald sie beendet ist.',
    otherUnit:
      'Diese Schweißung wartet auf Gerät {{serial}}, verbunden ist aber ein anderes.',
    counterReset:
      'Der Schweißzähler des Geräts wurde zurückgesetzt. Ihre Schweißung ist an der Nummer nicht mehr zu erkennen.',
    recordMissing:
      'Das Gerät hat keinen lesbaren Datensatz der Schweißung {{weldNo}}.',
    waitForNext: 'Auf die nächste Schweißung dieses Geräts warten',
    voltage: 'Spannung',
    energy: 'Energie',
    ambient: 'Umgebung',
    unitConnected: 'Gerät {{serial}} verbunden',
    unitDisconnected: 'Gerät nicht verbunden',
    bluetoothOff: 'Bluetooth ist aus',
    connect: 'Gerät verbinden',
    pending: 'Warten …',
    running: 'Schweißen …',
    next: 'Weiter: Position',
  },
  records: {
    open: 'Datensatz aus dem Gerät übernehmen',
    title: 'Datensätze im Gerät',
    hint: 'Wählen Sie die Schweißung dieser Verbindung. Bereits erfasste werden nicht angezeigt.',
    name: 'Schweißung {{weldNo}}',
    summary: 'Gestartet {{age}} · {{durationS}} s',
    minutesAgo: 'vor {{value, number}} Min.',
    hoursAgo: 'vor {{value, number}} Std.',
    daysAgo: 'vor {{value, number}} Tagen',
    emptyTitle: 'Keine offenen Datensätze',
    emptyMessage:
      'Das Gerät hat keine neuere Schweißung, die noch nicht erfasst ist.',
    failedTitle: 'Die Datensätze konnten nicht gelesen werden',
    failedMessage:
      'Gehen Sie näher an das Gerät und prüfen Sie, ob es eingeschaltet ist.',
    confirmTitle: 'Schweißung {{weldNo}} übernehmen?',
    confirmMessage:
      'Sie wird diesem Formteil fest zugeordnet und als aus dem Gerät gewählt vermerkt.',
    confirm: 'Datensatz übernehmen',
  },
  position: {
    title: 'Position der Verbindung',
    hint: 'Stellen Sie sich an die Verbindung, mit freier Sicht zum Himmel.',
    searching: 'Position wird gesucht',
    searchingLine: 'Position wird gesucht …',
    secondsLeft: 'noch höchstens {{seconds}} s',
    found: 'Position gefunden, ±{{accuracy}} m',
    inaccurate: 'Ungenaue Position, ±{{accuracy}} m',
    good: 'Position gefunden',
    rough: 'Ungenaue Position',
    none: 'Keine Position',
    inaccurateMessage:
      'Die Genauigkeit ist schlechter als 25 m. Die Karte zeigt die Schweißung mit einer Warnung.',
    noneMessage:
      'Ohne Position wird die Schweißung gespeichert, erscheint aber nicht auf der Karte.',
    deniedTitle: 'Kein Zugriff auf den Standort',
    deniedMessage:
      'Die Schweißung wird ohne Position gespeichert und erscheint nicht auf der Karte.',
    unavailableTitle: 'Die Ortungsdienste sind aus',
    unavailableMessage:
      'Schalten Sie sie in den Einstellungen Ihres Telefons ein, sonst erscheint die Schweißung nicht auf der Karte.',
    approximateTitle: 'Nur der ungefähre Standort ist erlaubt',
    approximateMessage:
      'Erlauben Sie den genauen Standort, sonst kann die Markierung Kilometer daneben liegen.',
    keptMessage:
      'Die zuvor gefundene Position bleibt erhalten, lässt sich aber nicht verbessern.',
    retry: 'An der Verbindung neu messen',
    next: 'Weiter: Fotos',
    continueWithout: 'Weiter ohne Position',
    pending: 'Suche läuft …',
  },
  photos: {
    title: 'Verbindung fotografieren',
    hint: 'Zeigen Sie Formteil, geschälten Bereich und Halteklemmen. Bis zu {{max}} Fotos.',
    take: 'Foto aufnehmen',
    shutter: 'Auslösen',
    name: 'Foto {{number}}',
    remove: 'Foto {{number}} entfernen',
    removeTitle: 'Dieses Foto entfernen?',
    removeConfirm: 'Entfernen',
    required: 'Mindestens ein Foto erforderlich',
    captureFailed:
      'Das Foto wurde nicht aufgenommen. Versuchen Sie es erneut und prüfen Sie den freien Speicher.',
    next: 'Prüfen und speichern',
  },
  cooling: {
    title: 'Abkühlen, noch {{remaining}}',
    message: 'Lassen Sie die Verbindung bis {{time}} fixiert.',
    done: 'Die Abkühlzeit ist vorbei.',
  },
  review: {
    unit: 'Gerät',
    started: 'Beginn',
    errorCode: 'Fehlercode {{code}}',
    change: 'Ändern',
    changePosition: 'Position ändern',
    save: 'Schweißung speichern',
    savedOffline:
      'Schweißung {{weldNo}} ist auf diesem Telefon gespeichert. Sie wird gesendet, sobald Sie Empfang haben.',
    saveFailed:
      'Nicht gespeichert, weil der Speicher des Telefons voll ist. Ihre Schweißung ist noch da. Geben Sie Speicher frei und speichern Sie erneut.',
  },
  result: {
    ok: 'Schweißung {{weldNo}} ist OK',
    failed: 'Schweißung {{weldNo}} ist fehlerhaft',
    aborted: 'Schweißung {{weldNo}} wurde abgebrochen',
  },
};
