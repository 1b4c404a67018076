export const profile = {
  title: 'Profilo',
  save: 'Salva profilo',
  saved: 'Il profilo è stato salvato.',
  weldingUnit: 'Saldatrice',
  noUnit: 'Nessuna abbinata',
  signOut: 'Esci',
  signOutUnsent:
    'Le saldature e le foto non inviate restano su questo telefono. Verranno inviate solo quando accedi di nuovo da qui.',
  signOutAnyway: 'Esci comunque',
  staySignedIn: 'Non uscire',
  version: 'Trenchlog {{version}}',
};
