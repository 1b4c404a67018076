export const pairing = {
  title: 'Poste de soudage',
  unnamedUnit: 'Poste de soudage',
  connect: 'Connecter',
  connectTo: 'Connecter {{name}}',
  disconnect: 'Déconnecter',
  backToWeld: 'Retour à la soudure',
  nearby: 'Postes à proximité',
  searching: 'Recherche',
  signal: 'Force du signal {{level}} sur 4',
  emptyHint:
    'Allumez le poste et restez à quelques mètres. Il est introuvable tant qu’un autre téléphone y est connecté.',
  scanFailed: 'La recherche de postes a échoué.',
  searchAgain: 'Relancer la recherche',
  phase: {
    disconnected: 'Non connecté',
    connecting: 'Connexion…',
    reconnecting: 'Reconnexion…',
    connected: 'Connecté',
    error: 'Connexion impossible',
  },
  chooseUnit: 'Choisissez votre poste dans la liste.',
  lastUsed: 'Dernier utilisé : {{name}}',
  error: {
    unreachable:
      'Le poste ne répond pas. Vérifiez qu’il est allumé et à proximité.',
    incompatible:
      'Ce poste n’envoie pas ses relevés dans un format que Trenchlog sait lire.',
  },
  bluetooth: {
    offTitle: 'Bluetooth désactivé',
    offMessage:
      'Activez le Bluetooth dans les réglages du téléphone. La recherche démarre ensuite toute seule.',
    deniedTitle: 'Autorisez le Bluetooth',
    deniedMessage:
      'Trenchlog lit chaque soudure sur le poste par Bluetooth. Autorisez le Bluetooth ou « Appareils à proximité » dans les réglages.',
    unsupportedTitle: 'Pas de Bluetooth',
    unsupportedMessage:
      'Ce téléphone n’a pas de Bluetooth Low Energy et ne peut pas lire un poste de soudage. Utilisez un autre téléphone pour consigner les soudures.',
  },
};
