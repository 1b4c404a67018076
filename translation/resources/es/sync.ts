export const sync = {
  title: 'Cola de envío',
  titleWithCount: 'Cola de envío, {{count, number}} por enviar',
  toSend: '{{count, number}} por enviar',
  weldsToSend_one: '{{count, number}} soldadura por enviar',
  weldsToSend_many: '{{count, number}} de soldaduras por enviar',
  weldsToSend_other: '{{count, number}} soldaduras por enviar',
  unsentWelds_one:
    '{{count, number}} soldadura de este teléfono no se ha enviado del todo',
  unsentWelds_many:
    '{{count, number}} de soldaduras de este teléfono no se han enviado del todo',
  unsentWelds_other:
    '{{count, number}} soldaduras de este teléfono no se han enviado del todo',
  sending: 'Enviando',
  offline: 'Sin conexión. Ve lo guardado en este teléfono.',
  offlineWithUnsent:
    'Sin conexión. Sus soldaduras se enviarán al volver la cobertura.',
  sessionExpired:
    'Su sesión ha caducado. Vuelva a iniciarla con el mismo correo y se enviarán las soldaduras pendientes.',
  emptyTitle: 'Nada que enviar',
  emptyMessage:
    'Las soldaduras y fotos que guarde sin cobertura esperan aquí hasta llegar a la oficina.',
  sendingCount: 'Enviando {{position, number}} de {{total, number}}',
  megabytesLeft: '{{megabytes}} MB por enviar',
  safe: 'Todo esto está a salvo en este teléfono.',
  photoTitle: 'Foto {{photoNo}}, n.º {{weldNo}}',
  sendingPercent: 'Enviando, {{percent}}',
  waiting: 'En cola',
  waitingForWeld: 'Esperando a su soldadura',
  waitingForNetwork: 'Esperando cobertura',
  nextTrySeconds: 'Nuevo intento en {{seconds}} s',
  nextTryMinutes: 'Nuevo intento en {{minutes}} min',
  retryAll: 'Reintentar todo',
  retryWeld: 'Reintentar la soldadura {{weldNo}}',
  retryPhoto: 'Reintentar la foto {{photoNo}} de la soldadura {{weldNo}}',
  failures: {
    unreachable: 'Servidor inaccesible',
    timeout: 'Conexión demasiado lenta',
    portal: 'Quizá esta wifi pida identificarse',
    busy: 'Servidor saturado',
    server: 'Problema en el servidor',
  },
  reasons: {
    completed: 'Proyecto finalizado',
    removed: 'Ya no está en este proyecto',
    viewer: 'Solo puede consultar este proyecto',
    duplicate: 'Ya guardada como otra soldadura',
    conflict: 'Difiere de la soldadura guardada',
    photo: 'Falta la foto o está dañada',
    other: 'El servidor la ha rechazado',
  },
  rejectedTitle: 'La soldadura {{weldNo}} sigue en este teléfono',
  remedies: {
    completed:
      'Pida a un responsable que reabra el proyecto y pulse «Reintentar».',
    removed:
      'Pida a un responsable que le invite de nuevo como soldador y pulse «Reintentar».',
    viewer:
      'Pida a un responsable que le devuelva el rol de soldador y pulse «Reintentar».',
    duplicate:
      'El proyecto ya tiene este registro de la máquina. Comparta esta copia con su responsable antes de eliminarla.',
    conflict:
      'El proyecto tiene otra versión de esta soldadura. Comparta esta con su responsable antes de eliminarla.',
    photo:
      'El registro ha llegado, pero esta foto no se puede enviar. Comparta lo que queda con su responsable.',
    other:
      'Actualice la aplicación y pulse «Reintentar». Si no funciona, comparta la soldadura con su responsable.',
  },
  loadFailedTitle: 'No se ha podido leer la cola',
  loadFailed:
    'Pueden faltar soldaduras guardadas en esta lista. No se ha eliminado nada. Pulse «Reintentar todo» o reinicie el teléfono.',
  unreadableTitle: 'No se puede leer una soldadura guardada',
  unreadable:
    'Sigue en este teléfono. Pulse «Reintentar todo» o reinicie el teléfono. Si no funciona, compártala con su responsable.',
  share: 'Compartir archivos',
  shareFailed:
    'No se han podido compartir los archivos. Libere espacio e inténtelo de nuevo.',
  delete: 'Eliminar',
  deleteTitle: '¿Eliminar la soldadura {{weldNo}} de este teléfono?',
  deleteUnreadableTitle: '¿Eliminar esta soldadura del teléfono?',
  deleteMessage:
    'Es la única copia de su registro y sus fotos. Comparta antes los archivos si alguien puede necesitarlos.',
  deletePhotosMessage:
    'El registro sigue en el proyecto, pero las fotos sin enviar se pierden para siempre. Comparta antes los archivos si alguien puede necesitarlos.',
  confirmDelete: 'Eliminar para siempre',
  keep: 'Conservar',
  deleteFailed: 'No se ha podido eliminar la soldadura. Inténtelo de nuevo.',
  banner: {
    synced_one: '{{count, number}} soldadura enviada',
    synced_many: '{{count, number}} de soldaduras enviadas',
    synced_other: '{{count, number}} soldaduras enviadas',
    failedTitle: 'Aún sin enviar',
    failed:
      'Todo está a salvo en este teléfono. La aplicación sigue intentándolo.',
    rejectedTitle: 'No se ha podido enviar una soldadura',
    rejected: 'Sigue en este teléfono. La cola de envío indica qué hacer.',
  },
};
