export const wizard = {
  newWeld: 'Nieuwe las',
  stepTitle: '{{number}} van {{total}} · {{name}}',
  steps: {
    prepare: 'Voorbereiden',
    barcode: 'Barcode',
    weld: 'Lassen',
    position: 'Positie',
    photos: 'Foto’s',
    review: 'Controleren',
  },
  unitConnected: 'Lasapparaat, verbonden',
  unitDisconnected: 'Lasapparaat, niet verbonden',
  notAllowedTitle: 'U kunt hier geen lassen toevoegen',
  notAllowedMessage:
    'Lassers en projectleiders kunnen lassen vastleggen zolang een project actief is.',
  draft: {
    title: 'Onvoltooide las',
    hasRecord: 'Las {{weldNo}} is nog niet opgeslagen',
    otherProjectMessage:
      'U hebt een onvoltooide las in ‘{{projectName}}’. Maak die af of gooi die weg voordat u hier begint.',
    finish: 'Die las afmaken',
    unreadableTitle: 'Uw onvoltooide las is niet leesbaar',
    unreadableMessage:
      'Probeer het nog eens of begin opnieuw. Is er al gelast, dan kunt u de registratie in stap 3 uit het apparaat halen.',
    startOver: 'Opnieuw beginnen',
  },
  leave: {
    title: 'Deze las verlaten?',
    keep: 'Bewaren voor later',
    discard: 'Deze las weggooien',
    confirmTitle: 'Las {{weldNo}} weggooien?',
    confirmMessage:
      'Deze verbinding is al gelast. Als u de las weggooit, ontbreken de registratie, positie en foto’s in het project.',
    confirm: 'Definitief weggooien',
    cancel: 'Las bewaren',
  },
  storage: {
    lowTitle: 'De opslag is bijna vol',
    lowMessage:
      'Maak ruimte vrij voordat u last, anders kunnen de foto’s niet worden opgeslagen.',
    writeFailing:
      'De opslag is vol. Maak ruimte vrij en houd de app open, anders kan deze las verloren gaan.',
    failed:
      'Dat is niet gelukt, omdat de opslag van de telefoon vol is. Maak ruimte vrij en probeer het opnieuw.',
  },
  camera: {
    deniedTitle: 'Geen toegang tot de camera',
    deniedBeforeWeld:
      'Bij elke las hoort een foto. Sta de camera toe voordat u last, anders kunt u niet opslaan.',
    deniedForPhotos:
      'Sta de camera toe om de verbinding te fotograferen. Uw las blijft intussen bewaard.',
    deniedForScan: 'Sta de camera toe om te scannen, of typ de code.',
    unavailable:
      'De camera start niet. Sluit andere apps die de camera gebruiken.',
    torchOn: 'Lamp aanzetten',
    torchOff: 'Lamp uitzetten',
  },
  prepare: {
    title: 'Bereid de verbinding voor',
    hint: 'Vink elke stap af zodra die klaar is.',
    peel: 'Schrapen',
    peelHint: 'Oxidelaag in de hele laszone verwijderd.',
    clean: 'Reinigen',
    cleanHint: 'Buis en fitting schoon en droog.',
    install: 'Monteren',
    installHint: 'Fitting tot de markering opgeschoven en ingeklemd.',
    next: 'Verder: barcode scannen',
  },
  barcode: {
    title: 'Scan de fitting',
    hint: 'Houd de barcode met de 24 cijfers in het kader.',
    manufacturer: 'Fabrikant {{code}}',
    valid: 'Barcode gelezen, controlecijfer klopt',
    raw: 'Geen fittingcode van 24 cijfers. De code wordt ongewijzigd opgeslagen.',
    locked:
      'De las is vastgelegd, dus de barcode kan niet meer worden gewijzigd.',
    typeInstead: 'Code typen',
    scanAgain: 'Opnieuw scannen',
    fieldLabel: 'Barcode van de fitting',
    fieldHint:
      'De cijfers onder de streepjes. Spaties en koppeltekens maken niet uit.',
    letters: 'Ook letters typen',
    use: 'Deze code gebruiken',
    keepUnknown: 'Bewaren als onbekend type',
    problem: {
      length: 'Een code heeft 24 tot 40 tekens. Deze heeft er {{length}}.',
      characters: 'Gebruik alleen de cijfers en letters op het etiket.',
      checkDigit: 'Het controlecijfer klopt niet. Controleer op een typefout.',
    },
    traceability: 'Traceercode',
    traceabilityOptional: 'Traceercode (optioneel)',
    traceabilityHint: 'Het tweede etiket, waarop de batch staat.',
    removeTraceability: 'Traceercode verwijderen',
    useAsBarcode: 'De fitting heeft geen andere barcode',
    next: 'Verder: lassen',
  },
  repeat: {
    title_one: '{{count, number}} las OK met deze barcode',
    title_other: '{{count, number}} lassen OK met deze barcode',
    message:
      'Gelijke fittingen hebben dezelfde barcode. Bevestig dat dit een nieuwe verbinding is.',
    nearest: 'De dichtstbijzijnde ligt op {{distance}} m.',
    probableTitle: 'Deze verbinding is misschien al gelast',
    probableMessage_one:
      '{{count, number}} las met resultaat OK heeft deze barcode, op minder dan {{distance}} m. Het is waarschijnlijk dezelfde verbinding.',
    probableMessage_other:
      '{{count, number}} lassen met resultaat OK hebben deze barcode, de dichtstbijzijnde op minder dan {{distance}} m. Het is waarschijnlijk dezelfde verbinding.',
    confirm: 'Dit is een nieuwe las',
    confirmProbable: 'Toch lassen',
  },
  weld: {
    waiting: 'Wachten op apparaat',
    waitingHint: 'Start de las op het apparaat.',
    preparing: 'Een moment',
    preparingHint: 'Start de las nog niet.',
    welding: 'Lassen',
    remaining: 'over van {{total}}',
    reading: 'Registratie lezen',
    readingHint: 'Blijf bij het apparaat.',
    disconnected: 'Geen apparaat verbonden',
    disconnectedHint: 'Verbind het voordat u gaat lassen.',
    reconnecting: 'Opnieuw verbinden',
    reconnectingHint: 'Het apparaat bewaart de registratie.',
    needsRecord: 'Kies de registratie',
    needsRecordHint: 'Of wacht op een nieuwe las.',
    startedEarlier:
      'Las {{weldNo}} liep al toen u bij deze stap kwam. Is het de uwe, kies dan de registratie zodra de las klaar is.',
    otherUnit:
      'Deze las wacht op apparaat {{serial}}, maar er is een ander apparaat verbonden.',
    counterReset:
      'De lasteller van het apparaat is gereset, dus uw las is niet aan het nummer te herkennen.',
    recordMissing:
      'Het apparaat heeft geen leesbare registratie van las {{weldNo}}.',
    waitForNext: 'Wachten op de volgende las',
    voltage: 'Spanning',
    energy: 'Energie',
    ambient: 'Omgeving',
    unitConnected: 'Apparaat {{serial}} verbonden',
    unitDisconnected: 'Apparaat niet verbonden',
    bluetoothOff: 'Bluetooth staat uit',
    connect: 'Apparaat verbinden',
    pending: 'Wachten…',
    running: 'Lassen…',
    next: 'Verder: positie',
  },
  records: {
    open: 'Registratie kiezen',
    title: 'Registraties',
    hint: 'Kies de las van deze verbinding. Al vastgelegde lassen staan er niet bij.',
    name: 'Las {{weldNo}}',
    summary: '{{age}} gestart · {{durationS}} s',
    minutesAgo: '{{value, number}} min geleden',
    hoursAgo: '{{value, number}} uur geleden',
    daysAgo: '{{value, number}} dagen geleden',
    emptyTitle: 'Geen open registraties',
    emptyMessage:
      'Het apparaat heeft geen recente las die nog niet is vastgelegd.',
    failedTitle: 'De registraties konden niet worden gelezen',
    failedMessage:
      'Ga dichter bij het apparaat staan en controleer of het aanstaat.',
    confirmTitle: 'Las {{weldNo}} gebruiken?',
    confirmMessage:
      'De las wordt definitief aan deze fitting gekoppeld, met de vermelding dat u die hebt gekozen.',
    confirm: 'Registratie gebruiken',
  },
  position: {
    title: 'Positie van de verbinding',
    hint: 'Ga bij de verbinding staan, met vrij zicht op de lucht.',
    searching: 'Positie zoeken',
    searchingLine: 'Positie zoeken…',
    secondsLeft: 'maximaal {{seconds}} s',
    found: 'Positie gevonden, ±{{accuracy}} m',
    inaccurate: 'Onnauwkeurige positie, ±{{accuracy}} m',
    good: 'Positie gevonden',
    rough: 'Onnauwkeurige positie',
    none: 'Geen positie',
    inaccurateMessage:
      'De afwijking is groter dan 25 m, dus de kaart toont de las met een waarschuwing.',
    noneMessage:
      'Zonder positie wordt de las opgeslagen, maar staat die niet op de kaart.',
    deniedTitle: 'Geen toegang tot de locatie',
    deniedMessage:
      'De las wordt zonder positie opgeslagen en staat niet op de kaart.',
    unavailableTitle: 'Locatievoorzieningen staan uit',
    unavailableMessage:
      'Zet ze aan in de instellingen van uw telefoon, anders staat de las niet op de kaart.',
    approximateTitle: 'Alleen de geschatte locatie is toegestaan',
    approximateMessage:
      'Sta de exacte locatie toe, anders kan de markering kilometers van de verbinding liggen.',
    keptMessage:
      'De eerder gevonden positie blijft bewaard, maar kan niet worden verbeterd.',
    retry: 'Opnieuw meten bij de las',
    next: 'Verder: foto’s',
    continueWithout: 'Verder zonder positie',
    pending: 'Zoeken…',
  },
  photos: {
    title: 'Fotografeer de verbinding',
    hint: 'Laat de fitting, de geschraapte zone en de klemmen zien. Maximaal {{max}} foto’s.',
    take: 'Foto maken',
    shutter: 'Foto nemen',
    name: 'Foto {{number}}',
    remove: 'Foto {{number}} verwijderen',
    removeTitle: 'Deze foto verwijderen?',
    removeConfirm: 'Verwijderen',
    required: 'Minstens één foto vereist',
    captureFailed:
      'De foto is niet gemaakt. Probeer het opnieuw en controleer of er opslag vrij is.',
    next: 'Controleren en opslaan',
  },
  cooling: {
    title: 'Afkoelen, nog {{remaining}}',
    message: 'Laat de verbinding ingeklemd tot {{time}}.',
    done: 'De afkoeltijd is voorbij.',
  },
  review: {
    unit: 'Apparaat',
    started: 'Gestart',
    errorCode: 'Foutcode {{code}}',
    change: 'Wijzigen',
    changePosition: 'Positie wijzigen',
    save: 'Las opslaan',
    savedOffline:
      'Las {{weldNo}} is op deze telefoon opgeslagen en wordt verzonden zodra u online bent.',
    saveFailed:
      'Niet opgeslagen, omdat de opslag van de telefoon vol is. Uw las is er nog. Maak ruimte vrij en sla opnieuw op.',
  },
  result: {
    ok: 'Las {{weldNo}} is OK',
    failed: 'Las {{weldNo}} is mislukt',
    aborted: 'Las {{weldNo}} is afgebroken',
  },
};
