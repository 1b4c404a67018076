export const components = {
  component: 'Component',
  count_one: '{{count, number}} component',
  count_other: '{{count, number}} components',
  search: 'Barcode, type or batch',
  clearSearch: 'Clear the search',
  scan: 'Scan a label',
  scanHint: 'Point the camera at a fitting’s barcode or traceability label.',
  cameraDenied:
    'Allow the camera in Settings to scan, or type the code instead.',
  status: 'Status',
  all: 'All',
  batchMatch: 'Traceability code contains {{code}}',
  partialSearch:
    'No connection. Batches are searched only in the welds on this phone.',
  emptyTitle: 'No components yet',
  emptyMessage: 'Each fitting is listed here once its weld has been sent.',
  noMatchTitle: 'No component matches',
  noMatchMessage:
    'Try another status, fewer digits, or a type such as “coupler”.',
  showAll: 'Show all components',
};
