export const completion = {
  complete: 'Project afronden',
  completeTitle: 'Project afronden?',
  completeMessage:
    'Het project wordt alleen-lezen. Iedereen kan het nog bekijken en exporteren, en u kunt het heropenen.',
  allPhotosReceived: 'Alle ontvangen lassen hebben hun foto’s.',
  missingPhotos_one: '{{count, number}} foto nog niet ontvangen',
  missingPhotos_other: '{{count, number}} foto’s nog niet ontvangen',
  incompleteWeld: 'Las {{weldNo}}, {{name}}: {{received}} van {{total}}',
  moreWelds_one: 'en nog {{count, number}} las',
  moreWelds_other: 'en nog {{count, number}} lassen',
  checkFailed: 'Controleren of alle foto’s binnen zijn, is niet gelukt.',
  unsentReminder:
    'Er kunnen nog niet-verzonden lassen op telefoons staan. Laat uw team die eerst verzenden: een afgerond project neemt niets meer aan.',
  readOnly: 'Afgerond op {{date}}. Alleen lezen en exporteren.',
  reopen: 'Heropenen',
  reopenProject: 'Project heropenen',
  reopenTitle: 'Dit project heropenen?',
  reopenMessage:
    'Lassers kunnen weer lassen vastleggen en het team kan worden gewijzigd.',
};
