export const pairing = {
  title: 'Máquina de soldar',
  unnamedUnit: 'Máquina de soldar',
  connect: 'Conectar',
  connectTo: 'Conectar con {{name}}',
  disconnect: 'Desconectar',
  backToWeld: 'Volver a la soldadura',
  nearby: 'Máquinas cercanas',
  searching: 'Buscando',
  signal: 'Intensidad de señal {{level}} de 4',
  emptyHint:
    'Encienda la máquina y colóquese a pocos metros. No aparece mientras haya otro teléfono conectado a ella.',
  scanFailed: 'La búsqueda de máquinas ha fallado.',
  searchAgain: 'Buscar de nuevo',
  phase: {
    disconnected: 'Sin conectar',
    connecting: 'Conectando…',
    reconnecting: 'Reconectando…',
    connected: 'Conectada',
    error: 'Error de conexión',
  },
  chooseUnit: 'Elija su máquina en la lista.',
  lastUsed: 'Última usada: {{name}}',
  error: {
    unreachable:
      'La máquina no responde. Compruebe que está encendida y cerca.',
    incompatible:
      'Esta máquina no envía sus registros en un formato que Trenchlog pueda leer.',
  },
  bluetooth: {
    offTitle: 'Bluetooth desactivado',
    offMessage:
      'Active el Bluetooth en los ajustes del teléfono. La búsqueda empezará sola.',
    deniedTitle: 'Permita el Bluetooth',
    deniedMessage:
      'Trenchlog lee cada soldadura de la máquina por Bluetooth. Permita Bluetooth o «Dispositivos cercanos» en los ajustes.',
    unsupportedTitle: 'Sin Bluetooth',
    unsupportedMessage:
      'Este teléfono no tiene Bluetooth Low Energy y no puede leer una máquina de soldar. Use otro teléfono para registrar soldaduras.',
  },
};
