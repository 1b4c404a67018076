export const sync = {
  title: 'Wachtrij',
  titleWithCount: 'Wachtrij, {{count, number}} te verzenden',
  toSend: '{{count, number}} te verzenden',
  weldsToSend_one: '{{count, number}} las te verzenden',
  weldsToSend_other: '{{count, number}} lassen te verzenden',
  unsentWelds_one:
    '{{count, number}} las op deze telefoon is niet volledig verzonden',
  unsentWelds_other:
    '{{count, number}} lassen op deze telefoon zijn niet volledig verzonden',
  sending: 'Verzenden',
  offline: 'Offline. U ziet wat op deze telefoon is opgeslagen.',
  offlineWithUnsent:
    'Offline. Uw lassen worden verzonden zodra u weer bereik hebt.',
  sessionExpired:
    'Uw sessie is verlopen. Log opnieuw in met hetzelfde e-mailadres, dan worden wachtende lassen verzonden.',
  emptyTitle: 'Niets te verzenden',
  emptyMessage:
    'Lassen en foto’s die u zonder bereik opslaat, wachten hier tot ze op kantoor zijn.',
  sendingCount: '{{position, number}} van {{total, number}} verzenden',
  megabytesLeft: 'Nog {{megabytes}} MB',
  safe: 'Alles hier staat veilig op deze telefoon.',
  photoTitle: 'Foto {{photoNo}} van las {{weldNo}}',
  sendingPercent: 'Verzenden, {{percent}}',
  waiting: 'Bijna aan de beurt',
  waitingForWeld: 'Wacht op de las',
  waitingForNetwork: 'Wacht op bereik',
  nextTrySeconds: 'Nieuwe poging over {{seconds}} s',
  nextTryMinutes: 'Nieuwe poging over {{minutes}} min',
  retryAll: 'Alles opnieuw',
  retryWeld: 'Las {{weldNo}} opnieuw verzenden',
  retryPhoto: 'Foto {{photoNo}} van las {{weldNo}} opnieuw verzenden',
  failures: {
    unreachable: 'Server niet bereikbaar',
    timeout: 'Verbinding te traag',
    portal: 'Deze wifi vraagt mogelijk om in te loggen',
    busy: 'Server is bezet',
    server: 'Server heeft een storing',
  },
  reasons: {
    completed: 'Project is afgerond',
    removed: 'U zit niet meer in dit project',
    viewer: 'U kunt dit project alleen bekijken',
    duplicate: 'Al opgeslagen als andere las',
    conflict: 'Wijkt af van de opgeslagen las',
    photo: 'Foto ontbreekt of is beschadigd',
    other: 'Geweigerd door de server',
  },
  rejectedTitle: 'Las {{weldNo}} blijft op deze telefoon',
  remedies: {
    completed:
      'Vraag een projectleider het project te heropenen en tik dan op ‘Opnieuw’.',
    removed:
      'Vraag een projectleider u weer als lasser uit te nodigen en tik dan op ‘Opnieuw’.',
    viewer:
      'Vraag een projectleider u weer lasser te maken en tik dan op ‘Opnieuw’.',
    duplicate:
      'Deze registratie van het apparaat staat al in het project. Deel deze kopie met uw projectleider voordat u die verwijdert.',
    conflict:
      'In het project staat een andere versie van deze las. Deel deze met uw projectleider voordat u die verwijdert.',
    photo:
      'De registratie is binnen, maar deze foto kan niet worden verzonden. Deel wat er nog is met uw projectleider.',
    other:
      'Werk de app bij en tik op ‘Opnieuw’. Helpt dat niet, deel de las dan met uw projectleider.',
  },
  loadFailedTitle: 'De wachtrij is niet leesbaar',
  loadFailed:
    'Er kunnen opgeslagen lassen in deze lijst ontbreken. Er is niets verwijderd. Tik op ‘Alles opnieuw’ of herstart de telefoon.',
  unreadableTitle: 'Een opgeslagen las is niet leesbaar',
  unreadable:
    'De las staat nog op deze telefoon. Tik op ‘Alles opnieuw’ of herstart de telefoon. Helpt dat niet, deel de las dan met uw projectleider.',
  share: 'Delen als bestanden',
  shareFailed:
    'De bestanden konden niet worden gedeeld. Maak opslag vrij en probeer het opnieuw.',
  delete: 'Verwijderen',
  deleteTitle: 'Las {{weldNo}} van deze telefoon verwijderen?',
  deleteUnreadableTitle: 'Deze las van de telefoon verwijderen?',
  deleteMessage:
    'Dit is de enige kopie van de registratie en de foto’s. Deel ze eerst als bestanden als iemand ze nodig kan hebben.',
  deletePhotosMessage:
    'De registratie blijft in het project, maar de niet-verzonden foto’s gaan voorgoed verloren. Deel ze eerst als bestanden als iemand ze nodig kan hebben.',
  confirmDelete: 'Definitief verwijderen',
  keep: 'Bewaren',
  deleteFailed: 'De las kon niet worden verwijderd. Probeer het opnieuw.',
  banner: {
    synced_one: '{{count, number}} las verzonden',
    synced_other: '{{count, number}} lassen verzonden',
    failedTitle: 'Nog niet verzonden',
    failed: 'Alles staat veilig op deze telefoon. De app blijft het proberen.',
    rejectedTitle: 'Een las kon niet worden verzonden',
    rejected:
      'De las blijft op deze telefoon. In de wachtrij staat wat u kunt doen.',
  },
};
