export const profile = {
  title: 'Profil',
  save: 'Enregistrer le profil',
  saved: 'Votre profil est enregistré.',
  weldingUnit: 'Poste de soudage',
  noUnit: 'Aucun poste associé',
  signOut: 'Se déconnecter',
  signOutUnsent:
    'Les soudures et photos non envoyées restent sur ce téléphone. Elles ne partiront qu’après votre prochaine connexion ici.',
  signOutAnyway: 'Se déconnecter quand même',
  staySignedIn: 'Garder la session',
  version: 'Trenchlog {{version}}',
};
