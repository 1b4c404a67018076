export const sync = {
  title: 'Warteschlange',
  titleWithCount: 'Warteschlange, {{count, number}} zu senden',
  toSend: '{{count, number}} zu senden',
  weldsToSend_one: '{{count, number}} Schweißung zu senden',
  weldsToSend_other: '{{count, number}} Schweißungen zu senden',
  unsentWelds_one:
    '{{count, number}} Schweißung auf diesem Telefon ist nicht vollständig gesendet',
  unsentWelds_other:
    '{{count, number}} Schweißungen auf diesem Telefon sind nicht vollständig gesendet',
  sending: 'Wird gesendet',
  offline: 'Offline. Sie sehen, was auf diesem Telefon gespeichert ist.',
  offlineWithUnsent:
    'Offline. Ihre Schweißungen werden gesendet, sobald Sie Empfang haben.',
  sessionExpired:
    'Ihre Sitzung ist beendet. Melden Sie sich mit derselben E-Mail-Adresse an, dann werden offene Schweißungen gesendet.',
  emptyTitle: 'Nichts zu senden',
  emptyMessage:
    'Schweißungen und Fotos, die Sie ohne Empfang speichern, warten hier, bis sie im Büro ankommen.',
  sendingCount: '{{position, number}} von {{total, number}} wird gesendet',
  megabytesLeft: 'Noch {{megabytes}} MB',
  safe: 'Alles hier ist auf diesem Telefon gesichert.',
  photoTitle: 'Foto {{photoNo}} zu Nr. {{weldNo}}',
  sendingPercent: 'Wird gesendet, {{percent}}',
  waiting: 'Gleich an der Reihe',
  waitingForWeld: 'Wartet auf die Schweißung',
  waitingForNetwork: 'Wartet auf Empfang',
  nextTrySeconds: 'Neuer Versuch in {{seconds}} s',
  nextTryMinutes: 'Neuer Versuch in {{minutes}} Min.',
  retryAll: 'Alle erneut senden',
  retryWeld: 'Schweißung {{weldNo}} erneut senden',
  retryPhoto: 'Foto {{photoNo}} zu Schweißung {{weldNo}} erneut senden',
  failures: {
    unreachable: 'Server nicht erreichbar',
    timeout: 'Verbindung zu langsam',
    portal: 'Das WLAN verlangt wohl eine Anmeldung',
    busy: 'Server ist ausgelastet',
    server: 'Server ist gestört',
  },
  reasons: {
    completed: 'Projekt ist abgeschlossen',
    removed: 'Sie sind nicht mehr im Projekt',
    viewer: 'Sie haben nur Lesezugriff',
    duplicate: 'Schon als andere Schweißung erfasst',
    conflict: 'Weicht vom gespeicherten Stand ab',
    photo: 'Foto fehlt oder ist beschädigt',
    other: 'Vom Server nicht angenommen',
  },
  rejectedTitle: 'Schweißung {{weldNo}} bleibt auf dem Telefon',
  remedies: {
    completed:
      'Bitten Sie die Projektleitung, das Projekt wieder zu öffnen, und tippen Sie dann auf „Erneut“.',
    removed:
      'Bitten Sie die Projektleitung, Sie wieder als Schweißer einzuladen, und tippen Sie dann auf „Erneut“.',
    viewer:
      'Bitten Sie die Projektleitung, Sie wieder als Schweißer einzutragen, und tippen Sie dann auf „Erneut“.',
    duplicate:
      'Dieser Datensatz des Geräts ist schon im Projekt. Teilen Sie diese Kopie mit der Projektleitung, bevor Sie sie löschen.',
    conflict:
      'Im Projekt liegt eine andere Fassung dieser Schweißung. Teilen Sie diese mit der Projektleitung, bevor Sie sie löschen.',
    photo:
      'Der Datensatz ist angekommen, aber dieses Foto lässt sich nicht senden. Teilen Sie das Vorhandene mit der Projektleitung.',
    other:
      'Aktualisieren Sie die App und tippen Sie auf „Erneut“. Hilft das nicht, teilen Sie die Schweißung mit der Projektleitung.',
  },
  loadFailedTitle: 'Die Warteschlange ist nicht lesbar',
  loadFailed:
    'In dieser Liste können gespeicherte Schweißungen fehlen. Es wurde nichts gelöscht. Tippen Sie auf „Alle erneut senden“ oder starten Sie das Telefon neu.',
  unreadableTitle: 'Eine gespeicherte Schweißung ist nicht lesbar',
  unreadable:
    'Sie ist noch auf diesem Telefon. Tippen Sie auf „Alle erneut senden“ oder starten Sie das Telefon neu. Hilft das nicht, teilen Sie sie mit der Projektleitung.',
  share: 'Als Dateien teilen',
  shareFailed:
    'Die Dateien konnten nicht geteilt werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
  delete: 'Löschen',
  deleteTitle: 'Schweißung {{weldNo}} vom Telefon löschen?',
  deleteUnreadableTitle: 'Diese Schweißung vom Telefon löschen?',
  deleteMessage:
    'Dies ist die einzige Kopie von Datensatz und Fotos. Teilen Sie sie vorher als Dateien, falls jemand sie noch braucht.',
  deletePhotosMessage:
    'Der Datensatz bleibt im Projekt, aber die nicht gesendeten Fotos gehen endgültig verloren. Teilen Sie sie vorher als Dateien, falls jemand sie noch braucht.',
  confirmDelete: 'Endgültig löschen',
  keep: 'Behalten',
  deleteFailed:
    'Die Schweißung konnte nicht gelöscht werden. Versuchen Sie es erneut.',
  banner: {
    synced_one: '{{count, number}} Schweißung gesendet',
    synced_other: '{{count, number}} Schweißungen gesendet',
    failedTitle: 'Noch nicht gesendet',
    failed:
      'Alles ist auf diesem Telefon gesichert. Die App versucht es weiter.',
    rejectedTitle: 'Eine Schweißung ließ sich nicht senden',
    rejected:
      'Sie bleibt auf diesem Telefon. In der Warteschlange steht, was zu tun ist.',
  },
};
