export const team = {
  members: 'Miembros',
  ownName: '{{name}} (usted)',
  role: 'Rol',
  roleDescriptions: {
    manager: 'Dirige el proyecto y su equipo, y revisa y registra soldaduras.',
    welder: 'Registra soldaduras con fotos y posición.',
    viewer: 'Consulta soldaduras, fotos y el mapa, y exporta protocolos.',
  },
  inviteMember: 'Invitar a un miembro',
  reopenToChange: 'Reabrir para cambiar el equipo',
  completedTeam: 'El equipo de un proyecto finalizado no se puede cambiar.',
  changeRole: 'Cambiar rol',
  changeOwnRoleMessage:
    'Si deja de ser responsable, solo otro responsable podrá volver a nombrarle.',
  removeFromProject: 'Quitar del proyecto',
  removeTitle: '¿Quitar a {{name}}?',
  removeMessage:
    'Pierde el acceso de inmediato y no podrá enviar las soldaduras que queden en su teléfono. Las ya recibidas siguen en el proyecto con su nombre.',
  remove: 'Quitar',
  removed: '{{name}} ya no forma parte del proyecto.',
  onlyManager:
    'Usted es el único responsable. Para salir o dejar el cargo, nombre antes a otro responsable.',
  leave: 'Salir del proyecto',
  leaveTitle: '¿Salir de este proyecto?',
  leaveMessage:
    'Sus soldaduras siguen en el proyecto con su nombre. Para volver necesitará una nueva invitación.',
  leaveUnsent: 'Después de salir ya no podrá enviar nada a este proyecto.',
  leaveConfirm: 'Salir',
  left: 'Ha salido de {{project}}.',
};
