export const profile = {
  title: 'Profil',
  save: 'Profil speichern',
  saved: 'Ihr Profil ist gespeichert.',
  weldingUnit: 'Schweißgerät',
  noUnit: 'Noch keines gekoppelt',
  signOut: 'Abmelden',
  signOutUnsent:
    'Ungesendete Schweißungen und Fotos bleiben auf diesem Telefon. Sie werden erst gesendet, wenn Sie sich hier wieder anmelden.',
  signOutAnyway: 'Trotzdem abmelden',
  staySignedIn: 'Angemeldet bleiben',
  version: 'Trenchlog {{version}}',
};
