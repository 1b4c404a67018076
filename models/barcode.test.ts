import fc from 'fast-check';

import {
  computeCheckDigit,
  findBarcodeProblem,
  formatBarcode,
  isFittingCode,
  normalizeTypedBarcode,
  normalizeTypedTraceabilityCode,
  parseBarcode,
} from './barcode';

const COUPLER = '950107321103408521803377';
const PROPERTY_OPTIONS = {seed: 13950, numRuns: 1000};

/** Pads `prefix` with zeros to 23 digits and appends the check digit. */
function buildCode(prefix: string) {
  const digits = prefix.padEnd(23, '0');
  return digits + computeCheckDigit(digits);
}

const fittingCodes = fc.stringMatching(/^\d{23}$/).map(buildCode);

describe('parseBarcode', () => {
  it.each([
    [COUPLER, 'coupler', 110, 'AG'],
    ['920706310633403104065539', 'elbow', 63, 'GF'],
    ['931612212863402104120440', 'reducer', 90, 'PL'],
    ['310203041603401204240336', 'coupler', 160, 'ABCD'],
  ])(
    'decodes %s as %s',
    (code, componentType, diameterMm, manufacturerCode) => {
      expect(parseBarcode(code)).toMatchObject({
        componentType,
        diameterMm,
        manufacturerCode,
      });
    },
  );

  it('decodes the voltage and the fusion time', () => {
    expect(parseBarcode('920706310633403104065539')).toMatchObject({
      voltageV: 40,
      fusionTimeS: 65,
    });
  });

  it.each([
    ['90', 'unknown'],
    ['91', 'tee'],
    ['94', 'saddle'],
    ['96', 'socket'],
    ['97', 'unknown'],
    ['01', 'saddle'],
    ['61', 'socket'],
  ])('gives prefix %s the type %s', (prefix, componentType) => {
    expect(parseBarcode(buildCode(prefix)).componentType).toBe(componentType);
  });

  it.each([
    ['a value below the millimetre range', '95010732014', null],
    ['a value above the millimetre range', '95010732799', null],
    ['a saddle value that is only a size', '94010732110', 110],
    ['a saddle value that is only a pair', '94010732314', 110],
    ['a saddle value that is both', '94010732063', null],
    ['a saddle value that is neither', '94010732030', null],
  ])('decodes the diameter of %s', (_, prefix, diameterMm) => {
    expect(parseBarcode(buildCode(prefix)).diameterMm).toBe(diameterMm);
  });

  it('leaves padding out of the manufacturer letters', () => {
    expect(parseBarcode(buildCode('31022729')).manufacturerCode).toBe('AB');
  });

  it('gives no manufacturer when a letter is 00', () => {
    expect(parseBarcode(buildCode('950100')).manufacturerCode).toBeNull();
  });

  it('decodes nothing from any text that is not 24 digits', () => {
    const texts = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^\d{0,23}$/),
      fittingCodes.map(code => `${code}\n`),
    );
    fc.assert(
      fc.property(texts, text => {
        expect(parseBarcode(text)).toEqual({
          componentType: 'unknown',
          diameterMm: null,
          manufacturerCode: null,
          voltageV: null,
          fusionTimeS: null,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives only values that the server accepts for any fitting code', () => {
    fc.assert(
      fc.property(fittingCodes, code => {
        const {diameterMm, manufacturerCode} = parseBarcode(code);
        expect(diameterMm ?? 15).toBeGreaterThanOrEqual(15);
        expect(manufacturerCode ?? 'A').toMatch(/^[A-Z]{1,4}$/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects any fitting code with one wrong digit', () => {
    fc.assert(
      fc.property(
        fittingCodes,
        fc.nat(23),
        fc.integer({min: 1, max: 9}),
        (code, index, offset) => {
          const digit = (Number(code[index]) + offset) % 10;
          return !isFittingCode(
            code.slice(0, index) + digit + code.slice(index + 1),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('typed codes', () => {
  it.each([
    ['spaces', formatBarcode(COUPLER)],
    ['dashes', '9501-0732\u20131103\u20114085-2180-3377'],
    ['line ends', '950107321103\r\n408521803377\n'],
    ['invisible characters', `\ufeff\u200e${COUPLER}\u00a0`],
    ['full-width digits', `\uff19${COUPLER.slice(1)}`],
  ])('ignores %s', (_, text) => {
    expect(normalizeTypedBarcode(text)).toBe(COUPLER);
  });

  it.each([
    [COUPLER, null],
    ['A'.repeat(40), null],
    [COUPLER.slice(1), 'length'],
    ['1'.repeat(41), 'length'],
    [`${COUPLER}ü`, 'characters'],
    [`${COUPLER.slice(0, -1)}0`, 'checkDigit'],
  ])('finds in %s the problem %s', (code, problem) => {
    expect(findBarcodeProblem(code)).toBe(problem);
  });

  it('removes the separators of a numeric traceability code', () => {
    expect(
      normalizeTypedTraceabilityCode('0107 0311 0408 2601 4521 1304 17'),
    ).toBe('01070311040826014521130417');
  });

  it('keeps the dashes of a batch name', () => {
    expect(normalizeTypedTraceabilityCode(' 2026-07-14\n')).toBe('2026-07-14');
  });
});
