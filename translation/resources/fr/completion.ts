export const completion = {
  complete: 'Terminer le projet',
  completeTitle: 'Terminer le projet ?',
  completeMessage:
    'Le projet passe en lecture seule. Chacun peut encore le consulter et l’exporter, et vous pouvez le rouvrir.',
  allPhotosReceived: 'Toutes les soudures reçues ont leurs photos.',
  missingPhotos_one: '{{count, number}} photo pas encore reçue',
  missingPhotos_many: '{{count, number}} de photos pas encore reçues',
  missingPhotos_other: '{{count, number}} photos pas encore reçues',
  incompleteWeld: 'Soudure {{weldNo}}, {{name}} : {{received}} sur {{total}}',
  moreWelds_one: 'et {{count, number}} soudure de plus',
  moreWelds_many: 'et {{count, number}} de soudures de plus',
  moreWelds_other: 'et {{count, number}} soudures de plus',
  checkFailed: 'Impossible de vérifier si toutes les photos sont arrivées.',
  unsentReminder:
    'Des soudures non envoyées peuvent rester sur les téléphones. Demandez d’abord à l’équipe de les envoyer : un projet terminé n’accepte plus d’envoi.',
  readOnly: 'Terminé le {{date}}. Lecture et export seulement.',
  reopen: 'Rouvrir',
  reopenProject: 'Rouvrir le projet',
  reopenTitle: 'Rouvrir ce projet ?',
  reopenMessage:
    'Il sera de nouveau possible de consigner des soudures et de modifier l’équipe.',
};
