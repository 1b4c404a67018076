export const profile = {
  title: 'Perfil',
  save: 'Guardar perfil',
  saved: 'Su perfil se ha guardado.',
  weldingUnit: 'Máquina de soldar',
  noUnit: 'Ninguna vinculada',
  signOut: 'Cerrar sesión',
  signOutUnsent:
    'Las soldaduras y fotos sin enviar se quedan en este teléfono. Solo se enviarán cuando vuelva a iniciar sesión aquí.',
  signOutAnyway: 'Cerrar sesión igualmente',
  staySignedIn: 'Mantener la sesión',
  version: 'Trenchlog {{version}}',
};
