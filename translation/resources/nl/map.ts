export const map = {
  filterLabel: 'Lassen tonen op resultaat',
  filters: {
    all: 'Alle',
    ok: 'OK',
    failed: 'Mislukt',
    invalid: 'Ongeldig',
  },
  pins: {
    ok: 'Las OK',
    failed: 'Mislukte las',
    aborted: 'Afgebroken las',
    invalid: 'Ongeldige las',
  },
  inaccuratePin: '{{label}}, positie onnauwkeurig',
  cluster:
    'Groep van {{pinCount, number}} lassen, {{failedCount, number}} mislukt',
  ownPosition: 'Uw positie',
  showAll: 'Alle markeringen tonen',
  showSatellite: 'Satellietbeeld tonen',
  showStandard: 'Stratenkaart tonen',
  showOwnPosition: 'Mijn positie tonen',
  locationDenied:
    'Geef Trenchlog in de instellingen toegang tot uw locatie om uw positie te zien.',
  locationUnavailable: 'Zet locatievoorzieningen aan om uw positie te zien.',
  noMatch: 'Geen enkele las op de kaart heeft dit resultaat.',
  withoutPosition_one: '{{count, number}} las zonder positie',
  withoutPosition_other: '{{count, number}} lassen zonder positie',
  withoutPositionTitle: 'Zonder positie',
  spotTitle: 'Op deze plek',
  emptyTitle: 'De kaart is nog leeg',
  emptyMessage: 'Elke las met een positie verschijnt hier als markering.',
  unavailableTitle: 'De kaart is niet beschikbaar',
  unavailableMessage:
    'Deze versie van de app heeft geen kaart. Bij elke las staan wel de coördinaten.',
  showList: 'Alle lassen tonen',
  allWeldsTitle: 'Alle lassen',
};
