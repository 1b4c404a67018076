export const deletion = {
  request: 'Solicitar borrado de datos',
  requestHint: 'Elimina su cuenta y su perfil',
  title: 'Borrado de datos',
  removedTitle: 'Qué se elimina',
  removedMessage:
    'Su nombre, empresa, correo e invitaciones, y su acceso a todos los proyectos.',
  keptTitle: 'Qué se conserva',
  keptMessage:
    'Sus soldaduras y sus fotos forman parte de la documentación de obra. Se conservan, con «Antiguo miembro» como autor.',
  graceTitle: 'Tiene {{days}} días para cambiar de idea',
  graceMessage:
    'La solicitud cierra su sesión en todos los dispositivos. Para cancelarla, vuelva a iniciar sesión y elija «Conservar mi cuenta».',
  chooseSuccessor: 'Usted es su único responsable. ¿Quién le releva?',
  noCandidates:
    'Usted es su único responsable y ningún miembro puede relevarle.',
  successorOf: 'Sucesor para {{project}}',
  noSuccessorFor: 'Sin sucesor para {{projects}}',
  withSuccessor: '{{name}} será responsable en cuanto confirme.',
  withoutSuccessor:
    'Sin otro responsable, el proyecto se finaliza al borrar sus datos y nadie podrá reabrirlo. Sus miembros podrán seguir consultándolo y exportándolo.',
  unsentMessage: 'Antes, envíe o descarte sus soldaduras y fotos sin enviar.',
  openQueue: 'Abrir la cola de envío',
  discardUnsent: 'Descartar lo no enviado',
  discardTitle: '¿Descartar todas las soldaduras sin enviar?',
  discardMessage:
    'Estas soldaduras y fotos solo existen en este teléfono. Faltarán para siempre en la documentación de obra.',
  submit: 'Solicitar el borrado',
  confirmTitle: '¿Borrar sus datos?',
  confirmMessage:
    'Se cerrará su sesión y su perfil se borrará dentro de {{days}} días. Sus soldaduras se conservan como «Antiguo miembro».',
  confirm: 'Borrar mis datos',
  requestedTitle: 'Borrado solicitado',
  requestedMessage:
    'Su perfil se borrará el {{date}}. Inicie sesión antes para conservar su cuenta.',
  pendingTitle: 'Su cuenta se va a borrar',
  pendingMessage:
    'Como solicitó, el perfil de {{email}} se borrará el {{date}}. Conserve su cuenta para seguir usando Trenchlog.',
  keep: 'Conservar mi cuenta',
};
