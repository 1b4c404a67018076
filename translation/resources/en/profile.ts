export const profile = {
  title: 'Profile',
  save: 'Save profile',
  saved: 'Your profile is saved.',
  weldingUnit: 'Welding unit',
  noUnit: 'None paired yet',
  signOut: 'Sign out',
  signOutUnsent:
    'Unsent welds and photos stay on this phone. They are only sent after you sign in here again.',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
  version: 'Trenchlog {{version}}',
};
