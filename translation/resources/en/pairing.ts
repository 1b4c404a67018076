export const pairing = {
  title: 'Welding unit',
  unnamedUnit: 'Welding unit',
  connect: 'Connect',
  connectTo: 'Connect to {{name}}',
  disconnect: 'Disconnect',
  backToWeld: 'Back to the weld',
  nearby: 'Nearby units',
  searching: 'Searching',
  signal: 'Signal strength {{level}} of 4',
  emptyHint:
    'Switch the unit on and stand within a few metres of it. It cannot be found while another phone is connected to it.',
  scanFailed: 'The search for units failed.',
  searchAgain: 'Search again',
  phase: {
    disconnected: 'Not connected',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    connected: 'Connected',
    error: 'Could not connect',
  },
  chooseUnit: 'Choose your unit from the list.',
  lastUsed: 'Last used: {{name}}',
  error: {
    unreachable: 'The unit did not answer. Check that it is on and close by.',
    incompatible:
      'This unit does not send its records in a form that Trenchlog can read.',
  },
  bluetooth: {
    offTitle: 'Bluetooth is off',
    offMessage:
      'Switch on Bluetooth in your phone’s settings. The search then starts by itself.',
    deniedTitle: 'Allow Bluetooth',
    deniedMessage:
      'Trenchlog reads each weld from the unit over Bluetooth. Allow Bluetooth or “Nearby devices” in the settings.',
    unsupportedTitle: 'No Bluetooth',
    unsupportedMessage:
      'This phone has no Bluetooth Low Energy, so it cannot read from a welding unit. Use another phone to record welds.',
  },
};
