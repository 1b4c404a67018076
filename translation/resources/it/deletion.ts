export const deletion = {
  request: 'Richiedi l’eliminazione dei dati',
  requestHint: 'Elimina il tuo account e il profilo',
  title: 'Eliminazione dati',
  removedTitle: 'Cosa viene eliminato',
  removedMessage:
    'Nome, impresa, indirizzo email e inviti, e il tuo accesso a tutti i progetti.',
  keptTitle: 'Cosa resta',
  keptMessage:
    'Le tue saldature e le loro foto fanno parte della documentazione di cantiere. Restano, con «Ex membro» come autore.',
  graceTitle: 'Hai {{days}} giorni per ripensarci',
  graceMessage:
    'La richiesta ti disconnette da tutti i dispositivi. Per annullarla, accedi di nuovo e scegli «Mantieni l’account».',
  chooseSuccessor: 'Sei l’unico responsabile. Chi subentra?',
  noCandidates: 'Sei l’unico responsabile e nessun membro può subentrare.',
  successorOf: 'Successore per {{project}}',
  noSuccessorFor: 'Nessun successore per {{projects}}',
  withSuccessor: '{{name}} diventa responsabile appena confermi.',
  withoutSuccessor:
    'Senza un altro responsabile, il progetto viene concluso all’eliminazione dei tuoi dati e nessuno potrà riaprirlo. I membri potranno ancora consultarlo ed esportarlo.',
  unsentMessage: 'Prima invia o scarta le saldature e le foto non inviate.',
  openQueue: 'Apri la coda di invio',
  discardUnsent: 'Scarta le non inviate',
  discardTitle: 'Scartare tutte le saldature non inviate?',
  discardMessage:
    'Queste saldature e foto esistono solo su questo telefono. Mancheranno per sempre dalla documentazione di cantiere.',
  submit: 'Richiedi l’eliminazione',
  confirmTitle: 'Eliminare i tuoi dati?',
  confirmMessage:
    'La sessione verrà chiusa e il profilo eliminato tra {{days}} giorni. Le tue saldature restano a nome «Ex membro».',
  confirm: 'Elimina i miei dati',
  requestedTitle: 'Eliminazione richiesta',
  requestedMessage:
    'Il tuo profilo verrà eliminato in data {{date}}. Accedi prima per mantenere l’account.',
  pendingTitle: 'Il tuo account sta per essere eliminato',
  pendingMessage:
    'Come hai richiesto, il profilo di {{email}} verrà eliminato in data {{date}}. Mantieni l’account per continuare a usare Trenchlog.',
  keep: 'Mantieni l’account',
};
