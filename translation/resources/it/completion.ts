export const completion = {
  complete: 'Concludi progetto',
  completeTitle: 'Concludere il progetto?',
  completeMessage:
    'Il progetto diventa di sola lettura. Tutti possono ancora consultarlo ed esportarlo, e tu puoi riaprirlo.',
  allPhotosReceived: 'Tutte le saldature ricevute hanno le loro foto.',
  missingPhotos_one: '{{count, number}} foto non ancora ricevuta',
  missingPhotos_many: '{{count, number}} di foto non ancora ricevute',
  missingPhotos_other: '{{count, number}} foto non ancora ricevute',
  incompleteWeld: 'Saldatura {{weldNo}}, {{name}}: {{received}} su {{total}}',
  moreWelds_one: 'e {{count, number}} saldatura in più',
  moreWelds_many: 'e {{count, number}} di altre saldature',
  moreWelds_other: 'e altre {{count, number}} saldature',
  checkFailed: 'Impossibile verificare se sono arrivate tutte le foto.',
  unsentReminder:
    'Sui telefoni possono esserci saldature non inviate. Chiedi prima alla squadra di inviarle: un progetto concluso non accetta invii.',
  readOnly: 'Concluso: {{date}}. Solo lettura ed esportazione.',
  reopen: 'Riapri',
  reopenProject: 'Riapri progetto',
  reopenTitle: 'Riaprire questo progetto?',
  reopenMessage:
    'Si potranno di nuovo registrare saldature e modificare la squadra.',
};
