export const invites = {
  listTitle: 'Invitaciones',
  loadFailed: 'No se han podido cargar las invitaciones.',
  pendingUntil: 'Pendiente hasta el {{date}}',
  expiredOn: 'Caducó el {{date}}',
  emailHint:
    'Solo esta dirección puede aceptar. La invitación es válida 7 días.',
  send: 'Enviar invitación',
  sent: 'Invitación enviada a {{email}}.',
  resend: 'Reenviar invitación',
  revoke: 'Retirar invitación',
  revokeTitle: '¿Retirar esta invitación?',
  revokeMessage: '{{email}} ya no podrá unirse al proyecto con ella.',
  revokeConfirm: 'Retirar',
  title: 'Invitación',
  received: 'Tiene una invitación',
  invitedAs: {
    welder: '{{name}} le ha invitado como soldador.',
    viewer: '{{name}} le ha invitado como lector.',
  },
  validUntil: 'Válida hasta el {{date}}',
  accept: 'Aceptar invitación',
  acceptFor: 'Aceptar invitación a {{project}}',
  joined: 'Se ha unido a {{project}}.',
  openProject: 'Abrir proyecto',
  showProjects: 'Ver mis proyectos',
  wrongAccountTitle: 'Esta invitación es para otra cuenta',
  wrongAccountMessage:
    'Ha iniciado sesión como {{email}}. Para aceptar, acceda con la dirección que recibió la invitación.',
  switchAccount: 'Cambiar de cuenta',
  unavailable: {
    acceptedTitle: 'Ya aceptada',
    acceptedMessage: 'Ya ha usado esta invitación para unirse a {{project}}.',
    completedTitle: 'Este proyecto está finalizado',
    completedMessage:
      'Nadie puede unirse a {{project}} hasta que un responsable lo reabra. Consulte a quien le invitó.',
    expiredTitle: 'Esta invitación ha caducado',
    expiredMessage: 'Pida al responsable de {{project}} que la reenvíe.',
    revokedTitle: 'Esta invitación se ha retirado',
    revokedMessage:
      'Si necesita acceso a {{project}}, pídaselo a su responsable.',
    unknownTitle: 'Este enlace ya no funciona',
    unknownMessage:
      'Puede que lo haya sustituido una invitación más reciente. Las invitaciones pendientes aparecen encima de sus proyectos.',
  },
};
