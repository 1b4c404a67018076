export const deletion = {
  request: 'Demander la suppression des données',
  requestHint: 'Efface votre compte et votre profil',
  title: 'Suppression',
  removedTitle: 'Ce qui est supprimé',
  removedMessage:
    'Vos nom, entreprise, adresse e-mail et invitations, ainsi que votre accès à tous les projets.',
  keptTitle: 'Ce qui est conservé',
  keptMessage:
    'Vos soudures et leurs photos font partie du dossier de chantier. Elles sont conservées, avec « Ancien membre » comme auteur.',
  graceTitle: 'Vous avez {{days}} jours pour changer d’avis',
  graceMessage:
    'La demande vous déconnecte de tous les appareils. Pour l’annuler, reconnectez-vous et choisissez « Garder mon compte ».',
  chooseSuccessor: 'Vous en êtes le seul responsable. Qui prend le relais ?',
  noCandidates:
    'Vous en êtes le seul responsable, et aucun membre ne peut prendre le relais.',
  successorOf: 'Successeur pour {{project}}',
  noSuccessorFor: 'Aucun successeur pour {{projects}}',
  withSuccessor: '{{name}} devient responsable dès votre confirmation.',
  withoutSuccessor:
    'Sans autre responsable, le projet est terminé à la suppression de vos données, et personne ne pourra le rouvrir. Ses membres pourront encore le consulter et l’exporter.',
  unsentMessage:
    'Envoyez ou abandonnez d’abord vos soudures et photos non envoyées.',
  openQueue: 'Ouvrir la file d’envoi',
  discardUnsent: 'Abandonner ces soudures',
  discardTitle: 'Abandonner toutes les soudures non envoyées ?',
  discardMessage:
    'Ces soudures et photos n’existent que sur ce téléphone. Elles manqueront définitivement au dossier de chantier.',
  submit: 'Demander la suppression',
  confirmTitle: 'Supprimer vos données ?',
  confirmMessage:
    'Votre session sera fermée et votre profil effacé dans {{days}} jours. Vos soudures restent sous le nom « Ancien membre ».',
  confirm: 'Supprimer mes données',
  requestedTitle: 'Suppression demandée',
  requestedMessage:
    'Votre profil sera effacé le {{date}}. Connectez-vous d’ici là pour garder votre compte.',
  pendingTitle: 'Votre compte va être supprimé',
  pendingMessage:
    'À votre demande, le profil {{email}} sera effacé le {{date}}. Gardez votre compte pour continuer à utiliser Trenchlog.',
  keep: 'Garder mon compte',
};
