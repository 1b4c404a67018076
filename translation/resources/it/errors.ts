export const errors = {
  unknown: 'Qualcosa è andato storto. Riprova.',
  network: 'Il server non è raggiungibile. Controlla la connessione e riprova.',
  timeout: 'Il server non ha risposto in tempo. Riprova.',
  invalid_response:
    'Questa rete non raggiunge Trenchlog. Forse devi prima accedere al Wi-Fi.',
  file_missing: 'Il file non è più su questo telefono.',
  validation_failed:
    'Il server non ha accettato i dati inseriti. Controllali e riprova.',
  not_found: 'Questo elemento non esiste più.',
  body_too_large: 'È troppo grande per essere inviato.',
  rate_limited: 'Troppi tentativi. Attendi qualche minuto e riprova.',
  internal_error: 'Il server ha avuto un problema. Riprova tra poco.',
  service_unavailable:
    'Il server al momento non è disponibile. Riprova tra poco.',
  mail_unavailable:
    'Impossibile inviare l’email. Controlla l’indirizzo e riprova.',
  invalid_code: 'Il codice è errato. Controlla l’email più recente e riprova.',
  code_expired:
    'Il codice è scaduto o è stato provato troppe volte. Richiedine uno nuovo.',
  invalid_token: 'La sessione è scaduta. Accedi di nuovo.',
  invalid_link: 'Questo link è scaduto. Riprova.',
  not_a_member:
    'Non sei membro di questo progetto. Chiedi un invito al responsabile.',
  role_not_allowed: 'Il tuo ruolo in questo progetto non lo consente.',
  project_completed:
    'Questo progetto è concluso. Un responsabile può riaprirlo.',
  date_range_reversed: 'La data finale precede quella iniziale.',
  invalid_delimiter:
    'Usa un solo carattere, come # : / o ~. Virgolette, lettere e cifre non possono separare le colonne.',
  export_too_large:
    'Sono troppe saldature per un solo file. Restringi il periodo.',
  last_manager:
    'Un progetto deve avere un responsabile. Nomina prima un altro membro che non stia eliminando il proprio account.',
  already_a_member: 'Questa persona è già membro del progetto.',
  invite_wrong_account: 'Questo invito è per un altro indirizzo email.',
  invite_already_accepted: 'Questo invito è già stato accettato.',
  invite_revoked:
    'Questo invito è stato revocato. Chiedine uno nuovo al responsabile.',
  invite_expired:
    'Questo invito è scaduto. Chiedi al responsabile di inviarlo di nuovo.',
  invalid_successor:
    'Nel frattempo una squadra è cambiata. Controlla i successori e riprova.',
  weld_already_invalid: 'Qualcun altro ha già invalidato questa saldatura.',
};
