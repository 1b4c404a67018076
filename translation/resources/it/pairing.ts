export const pairing = {
  title: 'Saldatrice',
  unnamedUnit: 'Saldatrice',
  connect: 'Collega',
  connectTo: 'Collega {{name}}',
  disconnect: 'Scollega',
  backToWeld: 'Torna alla saldatura',
  nearby: 'Saldatrici vicine',
  searching: 'Ricerca',
  signal: 'Intensità del segnale {{level}} su 4',
  emptyHint:
    'Accendi la saldatrice e resta a pochi metri. Non viene trovata finché è collegata a un altro telefono.',
  scanFailed: 'La ricerca delle saldatrici non è riuscita.',
  searchAgain: 'Cerca di nuovo',
  phase: {
    disconnected: 'Non collegata',
    connecting: 'Collegamento…',
    reconnecting: 'Ricollegamento…',
    connected: 'Collegata',
    error: 'Collegamento fallito',
  },
  chooseUnit: 'Scegli la tua saldatrice dall’elenco.',
  lastUsed: 'Ultima usata: {{name}}',
  error: {
    unreachable:
      'La saldatrice non risponde. Controlla che sia accesa e vicina.',
    incompatible:
      'Questa saldatrice non invia le registrazioni in un formato leggibile da Trenchlog.',
  },
  bluetooth: {
    offTitle: 'Bluetooth disattivato',
    offMessage:
      'Attiva il Bluetooth nelle impostazioni del telefono. La ricerca partirà da sola.',
    deniedTitle: 'Consenti il Bluetooth',
    deniedMessage:
      'Trenchlog legge ogni saldatura dalla saldatrice via Bluetooth. Consenti Bluetooth o «Dispositivi nelle vicinanze» nelle impostazioni.',
    unsupportedTitle: 'Bluetooth assente',
    unsupportedMessage:
      'Questo telefono non ha il Bluetooth Low Energy e non può leggere una saldatrice. Usa un altro telefono per registrare le saldature.',
  },
};
