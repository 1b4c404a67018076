export const map = {
  filterLabel: 'Show welds by result',
  filters: {all: 'All', ok: 'OK', failed: 'Failed', invalid: 'Invalid'},
  pins: {
    ok: 'OK weld',
    failed: 'Failed weld',
    aborted: 'Aborted weld',
    invalid: 'Invalid weld',
  },
  inaccuratePin: '{{label}}, position inaccurate',
  cluster:
    'Group of {{pinCount, number}} welds, {{failedCount, number}} failed',
  ownPosition: 'Your position',
  showAll: 'Show all pins',
  showSatellite: 'Show satellite view',
  showStandard: 'Show street map',
  showOwnPosition: 'Show my position',
  locationDenied:
    'To see your position, allow Trenchlog to use your location in the phone’s settings.',
  locationUnavailable: 'To see your position, switch on location services.',
  noMatch: 'No weld on the map has this result.',
  withoutPosition_one: '{{count, number}} weld has no position',
  withoutPosition_other: '{{count, number}} welds have no position',
  withoutPositionTitle: 'Without position',
  spotTitle: 'At this spot',
  emptyTitle: 'Nothing on the map yet',
  emptyMessage: 'Each weld with a position appears here as a pin.',
  unavailableTitle: 'The map is not available',
  unavailableMessage:
    'This version of the app has no map. Every weld still shows its coordinates.',
  showList: 'Show all welds',
  allWeldsTitle: 'All welds',
};
