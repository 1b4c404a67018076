export const completion = {
  complete: 'Projekt abschließen',
  completeTitle: 'Projekt abschließen?',
  completeMessage:
    'Das Projekt wird schreibgeschützt. Alle können es weiter lesen und exportieren, und Sie können es wieder öffnen.',
  allPhotosReceived: 'Alle bisher empfangenen Schweißungen haben ihre Fotos.',
  missingPhotos_one: '{{count, number}} Foto noch nicht empfangen',
  missingPhotos_other: '{{count, number}} Fotos noch nicht empfangen',
  incompleteWeld: 'Nr. {{weldNo}}, {{name}}: {{received}} von {{total}}',
  moreWelds_one: 'und {{count, number}} weitere Schweißung',
  moreWelds_other: 'und {{count, number}} weitere Schweißungen',
  checkFailed: 'Es ließ sich nicht prüfen, ob alle Fotos angekommen sind.',
  unsentReminder:
    'Auf Telefonen können noch ungesendete Schweißungen liegen. Lassen Sie diese zuerst senden: Ein abgeschlossenes Projekt nimmt nichts mehr an.',
  readOnly: 'Abgeschlossen am {{date}}. Nur Lesen und Exportieren.',
  reopen: 'Wieder öffnen',
  reopenProject: 'Projekt wieder öffnen',
  reopenTitle: 'Projekt wieder öffnen?',
  reopenMessage:
    'Schweißungen lassen sich dann wieder erfassen, und das Team lässt sich ändern.',
};
