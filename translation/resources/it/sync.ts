export const sync = {
  title: 'Coda di invio',
  titleWithCount: 'Coda di invio, {{count, number}} da inviare',
  toSend: '{{count, number}} da inviare',
  weldsToSend_one: '{{count, number}} saldatura da inviare',
  weldsToSend_many: '{{count, number}} di saldature da inviare',
  weldsToSend_other: '{{count, number}} saldature da inviare',
  unsentWelds_one:
    '{{count, number}} saldatura su questo telefono non è stata inviata del tutto',
  unsentWelds_many:
    '{{count, number}} di saldature su questo telefono non sono state inviate del tutto',
  unsentWelds_other:
    '{{count, number}} saldature su questo telefono non sono state inviate del tutto',
  sending: 'Invio in corso',
  offline: 'Offline. Vedi i dati salvati su questo telefono.',
  offlineWithUnsent:
    'Offline. Le saldature verranno inviate quando torna il segnale.',
  sessionExpired:
    'La sessione è scaduta. Accedi di nuovo con la stessa email e le saldature in attesa verranno inviate.',
  emptyTitle: 'Niente da inviare',
  emptyMessage:
    'Le saldature e le foto salvate senza segnale restano qui finché non arrivano in ufficio.',
  sendingCount: 'Invio di {{position, number}} su {{total, number}}',
  megabytesLeft: 'Ancora {{megabytes}} MB',
  safe: 'È tutto al sicuro su questo telefono.',
  photoTitle: 'Foto {{photoNo}}, n. {{weldNo}}',
  sendingPercent: 'Invio, {{percent}}',
  waiting: 'In coda',
  waitingForWeld: 'In attesa della saldatura',
  waitingForNetwork: 'In attesa di segnale',
  nextTrySeconds: 'Nuovo tentativo tra {{seconds}} s',
  nextTryMinutes: 'Nuovo tentativo tra {{minutes}} min',
  retryAll: 'Riprova tutto',
  retryWeld: 'Riprova a inviare la saldatura {{weldNo}}',
  retryPhoto:
    'Riprova a inviare la foto {{photoNo}} della saldatura {{weldNo}}',
  failures: {
    unreachable: 'Server non raggiungibile',
    timeout: 'Connessione troppo lenta',
    portal: 'Questo Wi-Fi forse richiede l’accesso',
    busy: 'Server occupato',
    server: 'Problema del server',
  },
  reasons: {
    completed: 'Progetto concluso',
    removed: 'Non fai più parte del progetto',
    viewer: 'Puoi solo consultare il progetto',
    duplicate: 'Già salvata come altra saldatura',
    conflict: 'Diversa dalla saldatura salvata',
    photo: 'Foto mancante o danneggiata',
    other: 'Rifiutata dal server',
  },
  rejectedTitle: 'La saldatura {{weldNo}} resta su questo telefono',
  remedies: {
    completed:
      'Chiedi a un responsabile di riaprire il progetto, poi tocca «Riprova».',
    removed:
      'Chiedi a un responsabile di invitarti di nuovo come saldatore, poi tocca «Riprova».',
    viewer:
      'Chiedi a un responsabile di ridarti il ruolo di saldatore, poi tocca «Riprova».',
    duplicate:
      'Il progetto contiene già questa registrazione della saldatrice. Condividi questa copia con il responsabile prima di eliminarla.',
    conflict:
      'Il progetto contiene un’altra versione di questa saldatura. Condividi questa con il responsabile prima di eliminarla.',
    photo:
      'La registrazione è arrivata, ma questa foto non può essere inviata. Condividi ciò che resta con il responsabile.',
    other:
      'Aggiorna l’app e tocca «Riprova». Se non basta, condividi la saldatura con il responsabile.',
  },
  loadFailedTitle: 'Impossibile leggere la coda',
  loadFailed:
    'In questo elenco possono mancare saldature salvate. Non è stato eliminato nulla. Tocca «Riprova tutto» o riavvia il telefono.',
  unreadableTitle: 'Una saldatura salvata non è leggibile',
  unreadable:
    'È ancora su questo telefono. Tocca «Riprova tutto» o riavvia il telefono. Se non basta, condividila con il responsabile.',
  share: 'Condividi come file',
  shareFailed: 'Impossibile condividere i file. Libera spazio e riprova.',
  delete: 'Elimina',
  deleteTitle: 'Eliminare la saldatura {{weldNo}} da questo telefono?',
  deleteUnreadableTitle: 'Eliminare questa saldatura dal telefono?',
  deleteMessage:
    'È l’unica copia della registrazione e delle foto. Se può servire a qualcuno, condividila prima come file.',
  deletePhotosMessage:
    'La registrazione resta nel progetto, ma le foto non inviate andranno perse per sempre. Se possono servire a qualcuno, condividile prima come file.',
  confirmDelete: 'Elimina per sempre',
  keep: 'Mantieni',
  deleteFailed: 'Impossibile eliminare la saldatura. Riprova.',
  banner: {
    synced_one: '{{count, number}} saldatura inviata',
    synced_many: '{{count, number}} di saldature inviate',
    synced_other: '{{count, number}} saldature inviate',
    failedTitle: 'Invio in sospeso',
    failed: 'È tutto al sicuro su questo telefono. L’app continua a provare.',
    rejectedTitle: 'Impossibile inviare una saldatura',
    rejected: 'Resta su questo telefono. La coda di invio indica cosa fare.',
  },
};
