export const profile = {
  title: 'Profiel',
  save: 'Profiel opslaan',
  saved: 'Uw profiel is opgeslagen.',
  weldingUnit: 'Lasapparaat',
  noUnit: 'Nog niet gekoppeld',
  signOut: 'Uitloggen',
  signOutUnsent:
    'Niet-verzonden lassen en foto’s blijven op deze telefoon. Ze worden pas verzonden als u hier weer inlogt.',
  signOutAnyway: 'Toch uitloggen',
  staySignedIn: 'Ingelogd blijven',
  version: 'Trenchlog {{version}}',
};
