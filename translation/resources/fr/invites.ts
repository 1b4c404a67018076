export const invites = {
  listTitle: 'Invitations',
  loadFailed: 'Les invitations n’ont pas pu être chargées.',
  pendingUntil: 'En attente jusqu’au {{date}}',
  expiredOn: 'Expirée le {{date}}',
  emailHint:
    'Seule cette adresse peut accepter. L’invitation est valable 7 jours.',
  send: 'Envoyer l’invitation',
  sent: 'Invitation envoyée à {{email}}.',
  resend: 'Renvoyer l’invitation',
  revoke: 'Retirer l’invitation',
  revokeTitle: 'Retirer cette invitation ?',
  revokeMessage:
    '{{email}} ne pourra plus s’en servir pour rejoindre le projet.',
  revokeConfirm: 'Retirer',
  title: 'Invitation',
  received: 'Vous avez une invitation',
  invitedAs: {
    welder: '{{name}} vous invite comme soudeur.',
    viewer: '{{name}} vous invite comme lecteur.',
  },
  validUntil: 'Valable jusqu’au {{date}}',
  accept: 'Accepter l’invitation',
  acceptFor: 'Accepter l’invitation au projet {{project}}',
  joined: 'Vous avez rejoint {{project}}.',
  openProject: 'Ouvrir le projet',
  showProjects: 'Voir mes projets',
  wrongAccountTitle: 'Cette invitation est destinée à un autre compte',
  wrongAccountMessage:
    'Vous utilisez le compte {{email}}. Pour accepter, connectez-vous avec l’adresse qui a reçu l’invitation.',
  switchAccount: 'Changer de compte',
  unavailable: {
    acceptedTitle: 'Déjà acceptée',
    acceptedMessage:
      'Vous avez déjà utilisé cette invitation pour rejoindre {{project}}.',
    completedTitle: 'Ce projet est terminé',
    completedMessage:
      'Personne ne peut rejoindre {{project}} tant qu’un responsable ne l’a pas rouvert. Contactez l’auteur de l’invitation.',
    expiredTitle: 'Cette invitation a expiré',
    expiredMessage:
      'Demandez au responsable du projet {{project}} de la renvoyer.',
    revokedTitle: 'Cette invitation a été retirée',
    revokedMessage:
      'Pour accéder au projet {{project}}, adressez-vous à son responsable.',
    unknownTitle: 'Ce lien n’est plus valable',
    unknownMessage:
      'Une invitation plus récente l’a peut-être remplacé. Les invitations en attente figurent en haut de vos projets.',
  },
};
