export const completion = {
  complete: 'Finalizar proyecto',
  completeTitle: '¿Finalizar el proyecto?',
  completeMessage:
    'El proyecto pasa a ser de solo lectura. Todos podrán consultarlo y exportarlo, y usted podrá reabrirlo.',
  allPhotosReceived: 'Todas las soldaduras recibidas tienen sus fotos.',
  missingPhotos_one: '{{count, number}} foto aún sin recibir',
  missingPhotos_many: '{{count, number}} de fotos aún sin recibir',
  missingPhotos_other: '{{count, number}} fotos aún sin recibir',
  incompleteWeld: 'Soldadura {{weldNo}}, {{name}}: {{received}} de {{total}}',
  moreWelds_one: 'y {{count, number}} soldadura más',
  moreWelds_many: 'y {{count, number}} de soldaduras más',
  moreWelds_other: 'y {{count, number}} soldaduras más',
  checkFailed: 'No se ha podido comprobar si han llegado todas las fotos.',
  unsentReminder:
    'Puede haber soldaduras sin enviar en los teléfonos. Pida a su equipo que las envíe antes: un proyecto finalizado no admite envíos.',
  readOnly: 'Finalizado el {{date}}. Solo lectura y exportación.',
  reopen: 'Reabrir',
  reopenProject: 'Reabrir proyecto',
  reopenTitle: '¿Reabrir este proyecto?',
  reopenMessage: 'Se podrán volver a registrar soldaduras y cambiar el equipo.',
};
