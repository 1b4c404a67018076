export const protocols = {
  title: 'Exportar',
  format: 'Formato',
  formats: {
    pdf: 'Protocolo de soldadura',
    xls: 'Libro de Excel',
    csv: 'Separado por comas',
    dsv: 'Separador propio',
  },
  includePhotos: 'Incluir fotos',
  includePhotosHint:
    'Añade todos los datos de la máquina, la posición y las fotos de cada soldadura.',
  separator: 'Separador',
  separators: {
    semicolon: 'Punto y coma ;',
    bar: 'Barra |',
    tab: 'Tab',
    other: 'Otro',
  },
  customSeparator: 'Su separador',
  customSeparatorHint: 'Un carácter, como # : / o ~',
  dates: 'Periodo',
  datePresets: {
    all: 'Todo',
    today: 'Hoy',
    week: 'Esta semana',
    custom: 'Elegir',
  },
  from: 'Desde',
  to: 'Hasta',
  result: 'Resultado',
  results: {
    all: 'Todas',
    ok: 'OK',
    failed: 'Fallo',
  },
  start: 'Exportar',
  startWithCount_one: 'Exportar {{count, number}} soldadura',
  startWithCount_many: 'Exportar {{count, number}} de soldaduras',
  startWithCount_other: 'Exportar {{count, number}} soldaduras',
  unsentTitle_one: '{{count, number}} soldadura no se ha enviado del todo',
  unsentTitle_many:
    '{{count, number}} de soldaduras no se han enviado del todo',
  unsentTitle_other: '{{count, number}} soldaduras no se han enviado del todo',
  unsentMessage:
    'Las soldaduras y fotos que solo están en este teléfono faltarán en el archivo.',
  openQueue: 'Ver lo pendiente',
  offlineMessage: 'Conéctese a internet para crear el archivo.',
  emptyTitle: 'No hay soldaduras que exportar',
  emptyMessage: 'Elija otro periodo u otro resultado.',
  emptyProjectMessage:
    'Podrá exportar en cuanto se envíe la primera soldadura.',
  tooLargeTitle: 'Demasiadas soldaduras para un archivo',
  tooLargeMessage:
    'Un archivo admite hasta {{max, number}} soldaduras. Acote las fechas.',
  tooLargeWithPhotosMessage:
    'Un PDF con fotos admite hasta {{max, number}} soldaduras. Acote las fechas o excluya las fotos.',
  stages: {
    creating: 'Creando el archivo',
    downloading: 'Descargando',
  },
  failedTitle: 'La exportación no ha terminado',
  failures: {
    job: 'El servidor no ha podido crear el archivo. Inténtelo de nuevo.',
    download:
      'No se ha podido descargar el archivo. Compruebe la conexión y el espacio libre del teléfono.',
  },
  shareFailed: 'No se ha podido compartir el archivo. Inténtelo de nuevo.',
  readyTitle: 'Su archivo está listo',
  shareAgain: 'Volver a compartir',
};
