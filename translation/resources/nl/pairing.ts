export const pairing = {
  title: 'Lasapparaat',
  unnamedUnit: 'Lasapparaat',
  connect: 'Verbinden',
  connectTo: 'Verbinden met {{name}}',
  disconnect: 'Verbreken',
  backToWeld: 'Terug naar de las',
  nearby: 'Apparaten in de buurt',
  searching: 'Zoeken',
  signal: 'Signaalsterkte {{level}} van 4',
  emptyHint:
    'Zet het apparaat aan en blijf binnen een paar meter. Het is niet te vinden zolang een andere telefoon ermee verbonden is.',
  scanFailed: 'Zoeken naar apparaten is niet gelukt.',
  searchAgain: 'Opnieuw zoeken',
  phase: {
    disconnected: 'Niet verbonden',
    connecting: 'Verbinden…',
    reconnecting: 'Opnieuw verbinden…',
    connected: 'Verbonden',
    error: 'Verbinden mislukt',
  },
  chooseUnit: 'Kies uw apparaat uit de lijst.',
  lastUsed: 'Laatst gebruikt: {{name}}',
  error: {
    unreachable:
      'Het apparaat reageert niet. Controleer of het aanstaat en dichtbij is.',
    incompatible:
      'Dit apparaat stuurt zijn registraties in een vorm die Trenchlog niet kan lezen.',
  },
  bluetooth: {
    offTitle: 'Bluetooth staat uit',
    offMessage:
      'Zet Bluetooth aan in de instellingen van uw telefoon. Het zoeken begint dan vanzelf.',
    deniedTitle: 'Sta Bluetooth toe',
    deniedMessage:
      'Trenchlog leest elke las via Bluetooth uit het apparaat. Sta Bluetooth of ‘Apparaten in de buurt’ toe in de instellingen.',
    unsupportedTitle: 'Geen Bluetooth',
    unsupportedMessage:
      'Deze telefoon heeft geen Bluetooth Low Energy en kan geen lasapparaat uitlezen. Leg lassen vast met een andere telefoon.',
  },
};
