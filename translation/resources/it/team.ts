export const team = {
  members: 'Membri',
  ownName: '{{name}} (tu)',
  role: 'Ruolo',
  roleDescriptions: {
    manager:
      'Gestisce il progetto e la squadra, controlla e registra le saldature.',
    welder: 'Registra le saldature con foto e posizione.',
    viewer: 'Consulta saldature, foto e mappa ed esporta i verbali.',
  },
  inviteMember: 'Invita un membro',
  reopenToChange: 'Riapri per modificare la squadra',
  completedTeam: 'La squadra di un progetto concluso non si può modificare.',
  changeRole: 'Cambia ruolo',
  changeOwnRoleMessage:
    'Se lasci il ruolo, solo un altro responsabile potrà restituirtelo.',
  removeFromProject: 'Rimuovi dal progetto',
  removeTitle: 'Rimuovere {{name}}?',
  removeMessage:
    'Perde subito l’accesso e non potrà inviare le saldature rimaste sul suo telefono. Quelle già ricevute restano nel progetto a suo nome.',
  remove: 'Rimuovi',
  removed: '{{name}} non fa più parte del progetto.',
  onlyManager:
    'Sei l’unico responsabile. Per uscire o lasciare il ruolo, nomina prima un altro responsabile.',
  leave: 'Lascia il progetto',
  leaveTitle: 'Lasciare questo progetto?',
  leaveMessage:
    'Le tue saldature restano nel progetto a tuo nome. Per rientrare ti servirà un nuovo invito.',
  leaveUnsent: 'Dopo l’uscita non potrai più inviare nulla a questo progetto.',
  leaveConfirm: 'Lascia',
  left: 'Hai lasciato {{project}}.',
};
