export const wizard = {
  newWeld: 'Nuova saldatura',
  stepTitle: '{{number}} di {{total}} · {{name}}',
  steps: {
    prepare: 'Preparazione',
    barcode: 'Codice',
    weld: 'Saldatura',
    position: 'Posizione',
    photos: 'Foto',
    review: 'Verifica',
  },
  unitConnected: 'Saldatrice, collegata',
  unitDisconnected: 'Saldatrice, non collegata',
  notAllowedTitle: 'Qui non puoi aggiungere saldature',
  notAllowedMessage:
    'Saldatori e responsabili possono registrare saldature finché il progetto è attivo.',
  draft: {
    title: 'Saldatura da finire',
    hasRecord: 'La saldatura {{weldNo}} non è ancora salvata',
    otherProjectMessage:
      'Hai una saldatura da finire in «{{projectName}}». Finiscila o scartala prima di iniziarne una qui.',
    finish: 'Finisci quella saldatura',
    unreadableTitle: 'La saldatura da finire non è leggibile',
    unreadableMessage:
      'Riprova o ricomincia. Se hai già saldato, puoi prendere la registrazione dalla saldatrice al passo 3.',
    startOver: 'Ricomincia',
  },
  leave: {
    title: 'Uscire da questa saldatura?',
    keep: 'Tieni per dopo',
    discard: 'Scarta la saldatura',
    confirmTitle: 'Scartare la saldatura {{weldNo}}?',
    confirmMessage:
      'Questo giunto è già saldato. Se lo scarti, nel progetto mancheranno registrazione, posizione e foto.',
    confirm: 'Scarta per sempre',
    cancel: 'Mantieni la saldatura',
  },
  storage: {
    lowTitle: 'Memoria quasi piena',
    lowMessage:
      'Libera spazio prima di saldare, altrimenti non potrai salvare le foto.',
    writeFailing:
      'La memoria è piena. Libera spazio e tieni l’app aperta, altrimenti questa saldatura potrebbe andare persa.',
    failed:
      'Operazione non riuscita perché la memoria del telefono è piena. Libera spazio e riprova.',
  },
  camera: {
    deniedTitle: 'Fotocamera non consentita',
    deniedBeforeWeld:
      'Ogni saldatura richiede una foto. Consenti la fotocamera prima di saldare, altrimenti non potrai salvare.',
    deniedForPhotos:
      'Consenti la fotocamera per fotografare il giunto. Intanto la saldatura viene conservata.',
    deniedForScan:
      'Consenti la fotocamera per scansionare, oppure digita il codice.',
    unavailable:
      'La fotocamera non si è avviata. Chiudi le altre app che la usano.',
    torchOn: 'Accendi la torcia',
    torchOff: 'Spegni la torcia',
  },
  prepare: {
    title: 'Prepara il giunto',
    hint: 'Spunta ogni passaggio quando è fatto.',
    peel: 'Raschiare',
    peelHint: 'Strato di ossido rimosso su tutta la zona di fusione.',
    clean: 'Pulire',
    cleanHint: 'Tubo e raccordo puliti e asciutti.',
    install: 'Montare',
    installHint: 'Raccordo inserito fino al segno e bloccato nell’allineatore.',
    next: 'Avanti: scansione',
  },
  barcode: {
    title: 'Scansiona il raccordo',
    hint: 'Inquadra il codice a barre con le 24 cifre.',
    manufacturer: 'Prod. {{code}}',
    valid: 'Codice letto, cifra di controllo corretta',
    raw: 'Non è un codice raccordo a 24 cifre. Viene salvato così com’è.',
    locked:
      'La saldatura è registrata, quindi il codice a barre non si può più cambiare.',
    typeInstead: 'Digita il codice',
    scanAgain: 'Scansiona di nuovo',
    fieldLabel: 'Codice a barre del raccordo',
    fieldHint: 'Le cifre sotto le barre. Spazi e trattini non contano.',
    letters: 'Digita anche lettere',
    use: 'Usa questo codice',
    keepUnknown: 'Tieni come tipo sconosciuto',
    problem: {
      length: 'Un codice ha da 24 a 40 caratteri. Questo ne ha {{length}}.',
      characters: 'Usa solo le cifre e le lettere stampate sull’etichetta.',
      checkDigit:
        'La cifra di controllo non corrisponde. Cerca un errore di battitura.',
    },
    traceability: 'Codice di rintracciabilità',
    traceabilityOptional: 'Codice di rintracciabilità (facoltativo)',
    traceabilityHint: 'La seconda etichetta, che indica il lotto.',
    removeTraceability: 'Rimuovi il codice di rintracciabilità',
    useAsBarcode: 'Il raccordo non ha altri codici',
    next: 'Avanti: saldatura',
  },
  repeat: {
    title_one: '{{count, number}} saldatura OK con questo codice',
    title_many: '{{count, number}} di saldature OK con questo codice',
    title_other: '{{count, number}} saldature OK con questo codice',
    message:
      'I raccordi identici hanno lo stesso codice a barre. Conferma che è un giunto nuovo.',
    nearest: 'La più vicina è a {{distance}} m.',
    probableTitle: 'Questo giunto potrebbe essere già saldato',
    probableMessage_one:
      '{{count, number}} saldatura OK ha questo codice, a meno di {{distance}} m. Probabilmente è lo stesso giunto.',
    probableMessage_many:
      '{{count, number}} di saldature OK hanno questo codice, la più vicina a meno di {{distance}} m. Probabilmente è lo stesso giunto.',
    probableMessage_other:
      '{{count, number}} saldature OK hanno questo codice, la più vicina a meno di {{distance}} m. Probabilmente è lo stesso giunto.',
    confirm: 'È un giunto nuovo',
    confirmProbable: 'Salda comunque',
  },
  weld: {
    waiting: 'In attesa della saldatrice',
    waitingHint: 'Avvia la saldatura sulla saldatrice.',
    preparing: 'Un momento',
    preparingHint: 'Non avviare ancora la saldatura.',
    welding: 'Saldatura',
    remaining: 'rimanente su {{total}}',
    reading: 'Lettura dei dati',
    readingHint: 'Resta vicino alla saldatrice.',
    disconnected: 'Saldatrice non collegata',
    disconnectedHint: 'Collegala prima di saldare.',
    reconnecting: 'Ricollegamento',
    reconnectingHint: 'La saldatrice conserva i dati.',
    needsRecord: 'Scegli la registrazione',
    needsRecordHint: 'O attendi una nuova saldatura.',
    startedEarlier:
      'La saldatura {{weldNo}} era già in corso all’inizio di questo passo. Se è la tua, scegli la sua registrazione quando è finita.',
    otherUnit:
      'Questa saldatura attende la saldatrice {{serial}}, ma ne è collegata un’altra.',
    counterReset:
      'Il contatore della saldatrice è stato azzerato, quindi la tua saldatura non è riconoscibile dal numero.',
    recordMissing:
      'La saldatrice non ha una registrazione leggibile della saldatura {{weldNo}}.',
    waitForNext: 'Attendi la prossima saldatura',
    voltage: 'Tensione',
    energy: 'Energia',
    ambient: 'Ambiente',
    unitConnected: 'Saldatrice {{serial}} collegata',
    unitDisconnected: 'Saldatrice non collegata',
    bluetoothOff: 'Bluetooth disattivato',
    connect: 'Collega saldatrice',
    pending: 'In attesa…',
    running: 'Saldatura…',
    next: 'Avanti: posizione',
  },
  records: {
    open: 'Scegli registrazione',
    title: 'Registrazioni',
    hint: 'Scegli la saldatura di questo giunto. Quelle già salvate non compaiono.',
    name: 'Saldatura {{weldNo}}',
    summary: 'Avviata {{age}} · {{durationS}} s',
    minutesAgo: '{{value, number}} min fa',
    hoursAgo: '{{value, number}} h fa',
    daysAgo: '{{value, number}} giorni fa',
    emptyTitle: 'Nessuna registrazione libera',
    emptyMessage: 'La saldatrice non ha saldature recenti ancora da salvare.',
    failedTitle: 'Impossibile leggere le registrazioni',
    failedMessage: 'Avvicinati alla saldatrice e controlla che sia accesa.',
    confirmTitle: 'Usare la saldatura {{weldNo}}?',
    confirmMessage:
      'Verrà associata per sempre a questo raccordo, e risulterà scelta da te.',
    confirm: 'Usa questa registrazione',
  },
  position: {
    title: 'Posizione del giunto',
    hint: 'Mettiti accanto al giunto, a cielo aperto.',
    searching: 'Ricerca della posizione',
    searchingLine: 'Ricerca della posizione…',
    secondsLeft: 'al massimo {{seconds}} s',
    found: 'Posizione trovata, ±{{accuracy}} m',
    inaccurate: 'Posizione imprecisa, ±{{accuracy}} m',
    good: 'Posizione trovata',
    rough: 'Posizione imprecisa',
    none: 'Nessuna posizione',
    inaccurateMessage:
      'Il margine di errore supera i 25 m, quindi la mappa mostrerà la saldatura con un avviso.',
    noneMessage:
      'Senza posizione la saldatura viene salvata, ma non compare sulla mappa.',
    deniedTitle: 'Posizione non consentita',
    deniedMessage:
      'La saldatura viene salvata senza posizione e non compare sulla mappa.',
    unavailableTitle: 'La localizzazione è disattivata',
    unavailableMessage:
      'Attivala nelle impostazioni del telefono, altrimenti la saldatura non comparirà sulla mappa.',
    approximateTitle: 'È consentita solo la posizione approssimativa',
    approximateMessage:
      'Consenti la posizione esatta, altrimenti il segnaposto può finire a chilometri dal giunto.',
    keptMessage:
      'La posizione già trovata viene mantenuta, ma non può essere migliorata.',
    retry: 'Riprova accanto al giunto',
    next: 'Avanti: foto',
    continueWithout: 'Continua senza posizione',
    pending: 'Ricerca…',
  },
  photos: {
    title: 'Fotografa il giunto',
    hint: 'Mostra il raccordo, la zona raschiata e l’allineatore. Fino a {{max}} foto.',
    take: 'Scatta foto',
    shutter: 'Scatta',
    name: 'Foto {{number}}',
    remove: 'Rimuovi la foto {{number}}',
    removeTitle: 'Rimuovere questa foto?',
    removeConfirm: 'Rimuovi',
    required: 'Serve almeno una foto',
    captureFailed:
      'La foto non è stata scattata. Riprova e controlla che ci sia spazio sul telefono.',
    next: 'Verifica e salva',
  },
  cooling: {
    title: 'Raffreddamento, ancora {{remaining}}',
    message: 'Tieni il giunto bloccato fino alle {{time}}.',
    done: 'Il tempo di raffreddamento è trascorso.',
  },
  review: {
    unit: 'Saldatrice',
    started: 'Inizio',
    errorCode: 'Codice {{code}}',
    change: 'Modifica',
    changePosition: 'Modifica la posizione',
    save: 'Salva saldatura',
    savedOffline:
      'Saldatura {{weldNo}} salvata su questo telefono. Verrà inviata quando sei online.',
    saveFailed:
      'Non salvata perché la memoria del telefono è piena. La saldatura è ancora qui. Libera spazio e salva di nuovo.',
  },
  result: {
    ok: 'Saldatura {{weldNo}} OK',
    failed: 'Saldatura {{weldNo}} con errore',
    aborted: 'Saldatura {{weldNo}} interrotta',
  },
};
