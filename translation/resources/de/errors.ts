export const errors = {
  unknown: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
  network:
    'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  timeout:
    'Der Server hat nicht rechtzeitig geantwortet. Bitte versuchen Sie es erneut.',
  invalid_response:
    'Dieses Netz erreicht Trenchlog nicht. Vielleicht müssen Sie sich erst im WLAN anmelden.',
  file_missing: 'Die Datei ist nicht mehr auf diesem Telefon.',
  validation_failed:
    'Der Server hat die Eingabe nicht angenommen. Prüfen Sie sie und versuchen Sie es erneut.',
  not_found: 'Dieser Eintrag existiert nicht mehr.',
  body_too_large: 'Das ist zu groß zum Senden.',
  rate_limited:
    'Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  internal_error:
    'Auf dem Server ist ein Fehler aufgetreten. Bitte versuchen Sie es gleich noch einmal.',
  service_unavailable:
    'Der Server ist gerade nicht verfügbar. Bitte versuchen Sie es gleich noch einmal.',
  mail_unavailable:
    'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
  invalid_code: 'Der Code ist falsch. Prüfen Sie die neueste E-Mail.',
  code_expired:
    'Der Code ist abgelaufen oder wurde zu oft versucht. Fordern Sie einen neuen an.',
  invalid_token: 'Ihre Sitzung ist beendet. Bitte melden Sie sich erneut an.',
  invalid_link: 'Dieser Link ist abgelaufen. Bitte versuchen Sie es erneut.',
  not_a_member:
    'Sie sind nicht Mitglied dieses Projekts. Bitten Sie die Projektleitung um eine Einladung.',
  role_not_allowed: 'Ihre Rolle in diesem Projekt erlaubt das nicht.',
  project_completed:
    'Dieses Projekt ist abgeschlossen. Die Projektleitung kann es wieder öffnen.',
  date_range_reversed: 'Das Enddatum liegt vor dem Startdatum.',
  invalid_delimiter:
    'Verwenden Sie genau ein Zeichen wie # : / oder ~ als Trenner. Anführungszeichen, Buchstaben und Ziffern können keine Spalten trennen.',
  export_too_large:
    'Das sind zu viele Schweißungen für eine Datei. Grenzen Sie den Zeitraum ein.',
  last_manager:
    'Ein Projekt braucht eine Projektleitung. Ernennen Sie zuerst ein anderes Mitglied, das sein Konto nicht löschen lässt.',
  already_a_member: 'Diese Person ist bereits Mitglied des Projekts.',
  invite_wrong_account: 'Diese Einladung gilt für eine andere E-Mail-Adresse.',
  invite_already_accepted: 'Diese Einladung wurde bereits angenommen.',
  invite_revoked:
    'Diese Einladung wurde zurückgezogen. Bitten Sie die Projektleitung um eine neue.',
  invite_expired:
    'Diese Einladung ist abgelaufen. Bitten Sie die Projektleitung, sie erneut zu senden.',
  invalid_successor:
    'Ein Team hat sich inzwischen geändert. Prüfen Sie die Nachfolge und versuchen Sie es erneut.',
  weld_already_invalid:
    'Jemand anderes hat diese Schweißung bereits als ungültig markiert.',
};
