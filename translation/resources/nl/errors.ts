export const errors = {
  unknown: 'Er is iets misgegaan. Probeer het opnieuw.',
  network:
    'De server is niet bereikbaar. Controleer uw verbinding en probeer het opnieuw.',
  timeout: 'De server antwoordde niet op tijd. Probeer het opnieuw.',
  invalid_response:
    'Dit netwerk bereikt Trenchlog niet. Misschien moet u eerst inloggen op de wifi.',
  file_missing: 'Het bestand staat niet meer op deze telefoon.',
  validation_failed:
    'De server heeft uw invoer niet geaccepteerd. Controleer die en probeer het opnieuw.',
  not_found: 'Dit bestaat niet meer.',
  body_too_large: 'Dit is te groot om te verzenden.',
  rate_limited:
    'Te veel pogingen. Wacht een paar minuten en probeer het opnieuw.',
  internal_error: 'De server had een probleem. Probeer het zo opnieuw.',
  service_unavailable:
    'De server is nu niet beschikbaar. Probeer het zo opnieuw.',
  mail_unavailable:
    'De e-mail kon niet worden verzonden. Controleer het adres en probeer het opnieuw.',
  invalid_code:
    'Deze code klopt niet. Bekijk de nieuwste e-mail en probeer het opnieuw.',
  code_expired:
    'Deze code is verlopen of te vaak geprobeerd. Vraag een nieuwe aan.',
  invalid_token: 'Uw sessie is verlopen. Log opnieuw in.',
  invalid_link: 'Deze link is verlopen. Probeer het opnieuw.',
  not_a_member:
    'U bent geen lid van dit project. Vraag de projectleider om een uitnodiging.',
  role_not_allowed: 'Uw rol in dit project staat dit niet toe.',
  project_completed:
    'Dit project is afgerond. Een projectleider kan het heropenen.',
  date_range_reversed: 'De einddatum ligt vóór de begindatum.',
  invalid_delimiter:
    'Gebruik één teken, zoals # : / of ~. Aanhalingstekens, letters en cijfers kunnen geen kolommen scheiden.',
  export_too_large:
    'Dit zijn te veel lassen voor één bestand. Kies een kortere periode.',
  last_manager:
    'Een project heeft een projectleider nodig. Benoem eerst een ander lid dat het eigen account niet laat verwijderen.',
  already_a_member: 'Deze persoon is al lid van het project.',
  invite_wrong_account: 'Deze uitnodiging is voor een ander e-mailadres.',
  invite_already_accepted: 'Deze uitnodiging is al geaccepteerd.',
  invite_revoked:
    'Deze uitnodiging is ingetrokken. Vraag de projectleider om een nieuwe.',
  invite_expired:
    'Deze uitnodiging is verlopen. Vraag de projectleider om die opnieuw te sturen.',
  invalid_successor:
    'Er is intussen een team gewijzigd. Controleer uw opvolgers en probeer het opnieuw.',
  weld_already_invalid: 'Iemand anders heeft deze las al ongeldig verklaard.',
};
