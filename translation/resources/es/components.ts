export const components = {
  component: 'Componente',
  count_one: '{{count, number}} componente',
  count_many: '{{count, number}} de componentes',
  count_other: '{{count, number}} componentes',
  search: 'Código, tipo o lote',
  clearSearch: 'Borrar la búsqueda',
  scan: 'Escanear etiqueta',
  scanHint:
    'Apunte la cámara al código de barras o a la etiqueta de trazabilidad de un accesorio.',
  cameraDenied:
    'Permita la cámara en los ajustes para escanear, o escriba el código.',
  status: 'Estado',
  all: 'Todos',
  batchMatch: 'El código de trazabilidad contiene {{code}}',
  partialSearch:
    'Sin conexión. Los lotes solo se buscan en las soldaduras de este teléfono.',
  emptyTitle: 'Aún no hay componentes',
  emptyMessage: 'Cada accesorio aparece aquí cuando se envía su soldadura.',
  noMatchTitle: 'Ningún componente coincide',
  noMatchMessage:
    'Pruebe con otro estado, menos dígitos o un tipo como «manguito».',
  showAll: 'Ver todos los componentes',
};
