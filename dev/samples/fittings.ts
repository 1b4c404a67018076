/** Synthetic ISO 13950 codes. They describe no real product. */
export const SAMPLE_FITTINGS = {
  coupler: {
    barcode: '950107321103408521190378',
    componentType: 'coupler',
    diameterMm: 110,
    manufacturerCode: 'AG',
  },
  largeCoupler: {
    barcode: '310203041603401204240336',
    componentType: 'coupler',
    diameterMm: 160,
    manufacturerCode: 'ABCD',
  },
  elbow: {
    barcode: '920706310633403104065539',
    componentType: 'elbow',
    diameterMm: 63,
    manufacturerCode: 'GF',
  },
  reducer: {
    barcode: '931612212863402104120440',
    componentType: 'reducer',
    diameterMm: 90,
    manufacturerCode: 'PL',
  },
  tee: {
    barcode: '910107321103407922203377',
    componentType: 'tee',
    diameterMm: 110,
    manufacturerCode: 'AG',
  },
  saddle: {
    barcode: '940706311103402640955532',
    componentType: 'saddle',
    diameterMm: 110,
    manufacturerCode: 'GF',
  },
} as const;

export type SampleFittingName = keyof typeof SAMPLE_FITTINGS;

export const SAMPLE_TRACEABILITY_CODE = '01070311040826014521130417';
