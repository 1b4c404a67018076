export const sync = {
  title: 'File d’envoi',
  titleWithCount: 'File d’envoi, {{count, number}} à envoyer',
  toSend: '{{count, number}} à envoyer',
  weldsToSend_one: '{{count, number}} soudure à envoyer',
  weldsToSend_many: '{{count, number}} de soudures à envoyer',
  weldsToSend_other: '{{count, number}} soudures à envoyer',
  unsentWelds_one:
    '{{count, number}} soudure de ce téléphone n’est pas entièrement envoyée',
  unsentWelds_many:
    '{{count, number}} de soudures de ce téléphone ne sont pas entièrement envoyées',
  unsentWelds_other:
    '{{count, number}} soudures de ce téléphone ne sont pas entièrement envoyées',
  sending: 'Envoi en cours',
  offline: 'Hors ligne. Vous voyez les données de ce téléphone.',
  offlineWithUnsent: 'Hors ligne. Vos soudures partiront au retour du réseau.',
  sessionExpired:
    'Votre session a expiré. Reconnectez-vous avec le même e-mail, et les soudures en attente seront envoyées.',
  emptyTitle: 'Rien à envoyer',
  emptyMessage:
    'Les soudures et photos enregistrées sans réseau attendent ici jusqu’à leur arrivée au bureau.',
  sendingCount: 'Envoi de {{position, number}} sur {{total, number}}',
  megabytesLeft: 'Encore {{megabytes}} Mo',
  safe: 'Tout est conservé sur ce téléphone.',
  photoTitle: 'Photo {{photoNo}}, n° {{weldNo}}',
  sendingPercent: 'Envoi, {{percent}}',
  waiting: 'En attente',
  waitingForWeld: 'Attend sa soudure',
  waitingForNetwork: 'Attend le réseau',
  nextTrySeconds: 'Nouvel essai dans {{seconds}} s',
  nextTryMinutes: 'Nouvel essai dans {{minutes}} min',
  retryAll: 'Tout réessayer',
  retryWeld: 'Réessayer d’envoyer la soudure {{weldNo}}',
  retryPhoto:
    'Réessayer d’envoyer la photo {{photoNo}} de la soudure {{weldNo}}',
  failures: {
    unreachable: 'Serveur injoignable',
    timeout: 'Connexion trop lente',
    portal: 'Ce Wi-Fi exige peut-être une identification',
    busy: 'Serveur surchargé',
    server: 'Problème sur le serveur',
  },
  reasons: {
    completed: 'Projet terminé',
    removed: 'Vous n’êtes plus dans ce projet',
    viewer: 'Vous ne pouvez que consulter ce projet',
    duplicate: 'Déjà enregistrée comme autre soudure',
    conflict: 'Diffère de la soudure enregistrée',
    photo: 'Photo manquante ou endommagée',
    other: 'Refusée par le serveur',
  },
  rejectedTitle: 'La soudure {{weldNo}} reste sur ce téléphone',
  remedies: {
    completed:
      'Demandez à un responsable de rouvrir le projet, puis touchez « Réessayer ».',
    removed:
      'Demandez à un responsable de vous réinviter comme soudeur, puis touchez « Réessayer ».',
    viewer:
      'Demandez à un responsable de vous rendre le rôle de soudeur, puis touchez « Réessayer ».',
    duplicate:
      'Le projet contient déjà ce relevé du poste. Partagez cette copie avec votre responsable avant de la supprimer.',
    conflict:
      'Le projet contient une autre version de cette soudure. Partagez celle-ci avec votre responsable avant de la supprimer.',
    photo:
      'Le relevé est arrivé, mais cette photo ne peut pas être envoyée. Partagez ce qui reste avec votre responsable.',
    other:
      'Mettez l’application à jour et touchez « Réessayer ». Si cela ne suffit pas, partagez la soudure avec votre responsable.',
  },
  loadFailedTitle: 'La file d’envoi est illisible',
  loadFailed:
    'Des soudures enregistrées peuvent manquer dans cette liste. Rien n’a été supprimé. Touchez « Tout réessayer » ou redémarrez le téléphone.',
  unreadableTitle: 'Une soudure enregistrée est illisible',
  unreadable:
    'Elle est toujours sur ce téléphone. Touchez « Tout réessayer » ou redémarrez le téléphone. Si cela ne suffit pas, partagez-la avec votre responsable.',
  share: 'Partager les fichiers',
  shareFailed:
    'Les fichiers n’ont pas pu être partagés. Libérez de l’espace et réessayez.',
  delete: 'Supprimer',
  deleteTitle: 'Supprimer la soudure {{weldNo}} de ce téléphone ?',
  deleteUnreadableTitle: 'Supprimer cette soudure du téléphone ?',
  deleteMessage:
    'C’est la seule copie de son relevé et de ses photos. Partagez d’abord les fichiers si quelqu’un peut en avoir besoin.',
  deletePhotosMessage:
    'Le relevé reste dans le projet, mais ses photos non envoyées seront perdues. Partagez d’abord les fichiers si quelqu’un peut en avoir besoin.',
  confirmDelete: 'Supprimer définitivement',
  keep: 'Garder',
  deleteFailed: 'La soudure n’a pas pu être supprimée. Réessayez.',
  banner: {
    synced_one: '{{count, number}} soudure envoyée',
    synced_many: '{{count, number}} de soudures envoyées',
    synced_other: '{{count, number}} soudures envoyées',
    failedTitle: 'Envoi en attente',
    failed:
      'Tout est conservé sur ce téléphone. L’application continue d’essayer.',
    rejectedTitle: 'Une soudure n’a pas pu être envoyée',
    rejected:
      'Elle reste sur ce téléphone. La file d’envoi indique quoi faire.',
  },
};
