export const wizard = {
  newWeld: 'Nueva soldadura',
  stepTitle: '{{number}} de {{total}} · {{name}}',
  steps: {
    prepare: 'Preparación',
    barcode: 'Código',
    weld: 'Soldadura',
    position: 'Posición',
    photos: 'Fotos',
    review: 'Revisión',
  },
  unitConnected: 'Máquina de soldar, conectada',
  unitDisconnected: 'Máquina de soldar, sin conectar',
  notAllowedTitle: 'Aquí no puede añadir soldaduras',
  notAllowedMessage:
    'Los soldadores y responsables pueden registrar soldaduras mientras el proyecto está activo.',
  draft: {
    title: 'Soldadura sin terminar',
    hasRecord: 'La soldadura {{weldNo}} aún no está guardada',
    otherProjectMessage:
      'Tiene una soldadura sin terminar en «{{projectName}}». Termínela o descártela antes de empezar otra aquí.',
    finish: 'Terminar esa soldadura',
    unreadableTitle: 'No se puede leer su soldadura sin terminar',
    unreadableMessage:
      'Inténtelo de nuevo o vuelva a empezar. Si ya ha soldado, puede tomar el registro de la máquina en el paso 3.',
    startOver: 'Volver a empezar',
  },
  leave: {
    title: '¿Salir de esta soldadura?',
    keep: 'Dejar para luego',
    discard: 'Descartar la soldadura',
    confirmTitle: '¿Descartar la soldadura {{weldNo}}?',
    confirmMessage:
      'Esta unión ya está soldada. Si la descarta, su registro, su posición y sus fotos faltarán en el proyecto.',
    confirm: 'Descartar para siempre',
    cancel: 'Conservar la soldadura',
  },
  storage: {
    lowTitle: 'Queda poco espacio',
    lowMessage:
      'Libere espacio antes de soldar o no se podrán guardar las fotos.',
    writeFailing:
      'No queda espacio. Libere espacio y mantenga la aplicación abierta, o esta soldadura podría perderse.',
    failed:
      'No ha funcionado porque el teléfono está lleno. Libere espacio e inténtelo de nuevo.',
  },
  camera: {
    deniedTitle: 'Sin acceso a la cámara',
    deniedBeforeWeld:
      'Cada soldadura necesita una foto. Permita la cámara antes de soldar o no podrá guardarla.',
    deniedForPhotos:
      'Permita la cámara para fotografiar la unión. Mientras tanto, su soldadura se conserva.',
    deniedForScan: 'Permita la cámara para escanear, o escriba el código.',
    unavailable:
      'La cámara no se ha iniciado. Cierre otras aplicaciones que la usen.',
    torchOn: 'Encender la luz',
    torchOff: 'Apagar la luz',
  },
  prepare: {
    title: 'Prepare la unión',
    hint: 'Marque cada paso al terminarlo.',
    peel: 'Raspar',
    peelHint: 'Capa de óxido retirada en toda la zona de fusión.',
    clean: 'Limpiar',
    cleanHint: 'Tubo y accesorio limpios y secos.',
    install: 'Montar',
    installHint: 'Accesorio encajado hasta la marca y sujeto con el alineador.',
    next: 'Siguiente: escanear',
  },
  barcode: {
    title: 'Escanee el accesorio',
    hint: 'Encuadre la etiqueta con el código de barras de 24 dígitos.',
    manufacturer: 'Fabr. {{code}}',
    valid: 'Código leído, dígito de control correcto',
    raw: 'No es un código de accesorio de 24 dígitos. Se guarda tal cual.',
    locked:
      'La soldadura está registrada, así que su código de barras ya no se puede cambiar.',
    typeInstead: 'Escribir el código',
    scanAgain: 'Volver a escanear',
    fieldLabel: 'Código de barras del accesorio',
    fieldHint:
      'Los dígitos bajo las barras. Los espacios y guiones no importan.',
    letters: 'Escribir también letras',
    use: 'Usar este código',
    keepUnknown: 'Dejar como tipo desconocido',
    problem: {
      length: 'Un código tiene de 24 a 40 caracteres. Este tiene {{length}}.',
      characters: 'Use solo los dígitos y las letras impresos en la etiqueta.',
      checkDigit: 'El dígito de control no coincide. Revise si hay una errata.',
    },
    traceability: 'Código de trazabilidad',
    traceabilityOptional: 'Código de trazabilidad (opcional)',
    traceabilityHint: 'La segunda etiqueta, que indica el lote.',
    removeTraceability: 'Quitar el código de trazabilidad',
    useAsBarcode: 'El accesorio no tiene otro código',
    next: 'Siguiente: soldar',
  },
  repeat: {
    title_one: '{{count, number}} soldadura OK con este código',
    title_many: '{{count, number}} de soldaduras OK con este código',
    title_other: '{{count, number}} soldaduras OK con este código',
    message:
      'Los accesorios idénticos comparten código de barras. Confirme que es una unión nueva.',
    nearest: 'La más cercana está a {{distance}} m.',
    probableTitle: 'Puede que esta unión ya esté soldada',
    probableMessage_one:
      '{{count, number}} soldadura OK tiene este código, a menos de {{distance}} m. Probablemente es la misma unión.',
    probableMessage_many:
      '{{count, number}} de soldaduras OK tienen este código, la más cercana a menos de {{distance}} m. Probablemente es la misma unión.',
    probableMessage_other:
      '{{count, number}} soldaduras OK tienen este código, la más cercana a menos de {{distance}} m. Probablemente es la misma unión.',
    confirm: 'Es una unión nueva',
    confirmProbable: 'Soldar igualmente',
  },
  weld: {
    waiting: 'Esperando a la máquina',
    waitingHint: 'Inicie la soldadura en la máquina.',
    preparing: 'Un momento',
    preparingHint: 'No inicie aún la soldadura.',
    welding: 'Soldando',
    remaining: 'restante de {{total}}',
    reading: 'Leyendo el registro',
    readingHint: 'Quédese cerca de la máquina.',
    disconnected: 'Máquina sin conectar',
    disconnectedHint: 'Conéctela antes de soldar.',
    reconnecting: 'Reconectando',
    reconnectingHint: 'La máquina conserva el registro.',
    needsRecord: 'Elija el registro',
    needsRecordHint: 'O espere a una nueva soldadura.',
    startedEarlier:
      'La soldadura {{weldNo}} ya estaba en marcha al llegar a este paso. Si es la suya, elija su registro cuando termine.',
    otherUnit:
      'Esta soldadura espera a la máquina {{serial}}, pero hay otra conectada.',
    counterReset:
      'El contador de la máquina se ha reiniciado, así que su soldadura no se puede reconocer por el número.',
    recordMissing:
      'La máquina no tiene un registro legible de la soldadura {{weldNo}}.',
    waitForNext: 'Esperar a su próxima soldadura',
    voltage: 'Tensión',
    energy: 'Energía',
    ambient: 'Ambiente',
    unitConnected: 'Máquina {{serial}} conectada',
    unitDisconnected: 'Máquina sin conectar',
    bluetoothOff: 'Bluetooth desactivado',
    connect: 'Conectar máquina',
    pending: 'Esperando…',
    running: 'Soldando…',
    next: 'Siguiente: posición',
  },
  records: {
    open: 'Elegir un registro',
    title: 'Registros de la máquina',
    hint: 'Elija la soldadura de esta unión. Las ya guardadas no aparecen.',
    name: 'Soldadura {{weldNo}}',
    summary: 'Iniciada {{age}} · {{durationS}} s',
    minutesAgo: 'hace {{value, number}} min',
    hoursAgo: 'hace {{value, number}} h',
    daysAgo: 'hace {{value, number}} días',
    emptyTitle: 'No hay registros pendientes',
    emptyMessage:
      'La máquina no tiene soldaduras recientes que falten por guardar.',
    failedTitle: 'No se han podido leer los registros',
    failedMessage: 'Acérquese a la máquina y compruebe que está encendida.',
    confirmTitle: '¿Usar la soldadura {{weldNo}}?',
    confirmMessage:
      'Quedará asignada a este accesorio para siempre, y constará que la eligió usted.',
    confirm: 'Usar este registro',
  },
  position: {
    title: 'Posición de la unión',
    hint: 'Colóquese junto a la unión, a cielo abierto.',
    searching: 'Buscando su posición',
    searchingLine: 'Buscando su posición…',
    secondsLeft: 'hasta {{seconds}} s',
    found: 'Posición obtenida, ±{{accuracy}} m',
    inaccurate: 'Posición imprecisa, ±{{accuracy}} m',
    good: 'Posición obtenida',
    rough: 'Posición imprecisa',
    none: 'Sin posición',
    inaccurateMessage:
      'El margen de error supera los 25 m, así que el mapa mostrará la soldadura con un aviso.',
    noneMessage:
      'Sin posición, la soldadura se guarda pero no aparece en el mapa.',
    deniedTitle: 'Sin acceso a la ubicación',
    deniedMessage:
      'La soldadura se guarda sin posición y no aparece en el mapa.',
    unavailableTitle: 'La ubicación está desactivada',
    unavailableMessage:
      'Actívela en los ajustes del teléfono o la soldadura no aparecerá en el mapa.',
    approximateTitle: 'Solo se permite la ubicación aproximada',
    approximateMessage:
      'Permita la ubicación precisa o el marcador puede quedar a kilómetros de la unión.',
    keptMessage:
      'Se conserva la posición obtenida antes, pero no se puede mejorar.',
    retry: 'Repetir junto a la unión',
    next: 'Siguiente: fotos',
    continueWithout: 'Continuar sin posición',
    pending: 'Buscando…',
  },
  photos: {
    title: 'Fotografíe la unión',
    hint: 'Muestre el accesorio, la zona raspada y el alineador. Hasta {{max}} fotos.',
    take: 'Hacer foto',
    shutter: 'Disparar',
    name: 'Foto {{number}}',
    remove: 'Quitar la foto {{number}}',
    removeTitle: '¿Quitar esta foto?',
    removeConfirm: 'Quitar',
    required: 'Se necesita al menos una foto',
    captureFailed:
      'No se ha hecho la foto. Inténtelo de nuevo y compruebe que queda espacio en el teléfono.',
    next: 'Revisar y guardar',
  },
  cooling: {
    title: 'Enfriando, quedan {{remaining}}',
    message: 'No suelte el alineador hasta las {{time}}.',
    done: 'El tiempo de enfriamiento ha terminado.',
  },
  review: {
    unit: 'Máquina',
    started: 'Inicio',
    errorCode: 'Error {{code}}',
    change: 'Cambiar',
    changePosition: 'Cambiar la posición',
    save: 'Guardar soldadura',
    savedOffline:
      'Soldadura {{weldNo}} guardada en este teléfono. Se enviará cuando haya conexión.',
    saveFailed:
      'No se ha guardado porque el teléfono está lleno. Su soldadura sigue aquí. Libere espacio y vuelva a guardar.',
  },
  result: {
    ok: 'Soldadura {{weldNo}} OK',
    failed: 'Soldadura {{weldNo}} con fallo',
    aborted: 'Soldadura {{weldNo}} abortada',
  },
};
