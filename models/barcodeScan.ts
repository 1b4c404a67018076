import type {ScannedCode} from '../services/device/cameraViews';
import {
  findBarcodeProblem,
  isFittingCode,
  MAX_TRACEABILITY_CODE_LENGTH,
} from './barcode';

export type ScannedLabels = {
  barcode: string | null;
  traceabilityCode: string | null;
};

/** ISO 12176-4 codes have 26 digits on fittings and 40 on pipes. */
function isTraceabilityCode(code: string): boolean {
  return /^(\d{26}|\d{40})$/.test(code);
}

function isRawComponentCode(code: string): boolean {
  const problem = findBarcodeProblem(code);
  return (
    !isTraceabilityCode(code) && (problem === null || problem === 'checkDigit')
  );
}

/** The database cannot store U+0000 in text. */
function isStorableLabel(code: string): boolean {
  return (
    code.trim() !== '' &&
    code.length <= MAX_TRACEABILITY_CODE_LENGTH &&
    !code.includes('\0')
  );
}

/**
 * Returns a function that takes the reads of each camera frame and returns the
 * labels that can be trusted. Interleaved 2 of 5 gives partial and wrong reads,
 * so it needs 24 digits, a correct check digit and two equal reads in a row.
 */
export function createScanFilter(): (codes: ScannedCode[]) => ScannedLabels {
  let previousItfReads: string[] = [];

  return codes => {
    const getValues = (symbology: ScannedCode['symbology']) =>
      codes
        .filter(code => code.symbology === symbology)
        .map(code => code.value);
    const itfReads = getValues('itf');
    const otherReads = getValues('other').filter(isStorableLabel);
    const confirmedReads = [
      ...itfReads.filter(value => previousItfReads.includes(value)),
      ...otherReads,
    ];
    if (itfReads.length > 0) {
      previousItfReads = itfReads;
    }

    const fittingCodes = new Set(
      [...itfReads, ...otherReads].filter(isFittingCode),
    );
    if (fittingCodes.size > 1) {
      // Two different fittings are in view, and either could be the wrong one.
      return {barcode: null, traceabilityCode: null};
    }
    const barcode =
      itfReads.length > 0 || fittingCodes.size > 0
        ? confirmedReads.find(isFittingCode)
        : otherReads.find(isRawComponentCode);
    const secondLabels = otherReads.filter(value => value !== barcode);
    return {
      barcode: barcode ?? null,
      traceabilityCode:
        secondLabels.find(isTraceabilityCode) ?? secondLabels[0] ?? null,
    };
  };
}
