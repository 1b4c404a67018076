const FITTING_CODE_LENGTH = 24;
const MIN_BARCODE_LENGTH = 24;
const MAX_BARCODE_LENGTH = 40;
export const MAX_TRACEABILITY_CODE_LENGTH = 200;

const TWO_LETTER_FORM_TYPES = [
  'unknown',
  'tee',
  'elbow',
  'reducer',
  'saddle',
  'coupler',
  'socket',
] as const;
const FOUR_LETTER_FORM_TYPES = ['saddle', 'coupler', 'socket'] as const;
const PIPE_SIZES_MM = [
  16, 20, 25, 32, 40, 50, 63, 75, 90, 110, 125, 140, 160, 180, 200, 225, 250,
  280, 315,
];
const SIZE_PAIR_BASE = 31;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export type ParsedBarcode = {
  componentType: (typeof TWO_LETTER_FORM_TYPES)[number];
  diameterMm: number | null;
  manufacturerCode: string | null;
  voltageV: number | null;
  fusionTimeS: number | null;
};

const UNKNOWN_BARCODE: ParsedBarcode = {
  componentType: 'unknown',
  diameterMm: null,
  manufacturerCode: null,
  voltageV: null,
  fusionTimeS: null,
};

/** Computes digit 24 of a fitting code from the first 23 of `digits`. */
export function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits.slice(0, FITTING_CODE_LENGTH - 1)].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return (10 - (weightedSum % 10)) % 10;
}

function hasFittingCodeShape(code: string): boolean {
  return /^\d{24}$/.test(code);
}

/** True for 24 digits with a correct check digit. */
export function isFittingCode(code: string): boolean {
  return (
    hasFittingCodeShape(code) &&
    computeCheckDigit(code) === readNumber(code, 24, 24)
  );
}

/** Positions are 1-based and inclusive, as in docs/barcode.md. */
function readNumber(code: string, first: number, last: number): number {
  return Number(code.slice(first - 1, last));
}

function keepInRange(value: number, min: number, max: number): number | null {
  return value >= min && value <= max ? value : null;
}

function decodeLetters(code: string, pairPositions: number[]): string | null {
  const letterNumbers = pairPositions.map(
    position => readNumber(code, position, position + 1) % 30,
  );
  if (letterNumbers.includes(0)) {
    return null;
  }
  // Numbers 27 to 29 are padding, for which charAt returns an empty string.
  const letters = letterNumbers.map(number => ALPHABET.charAt(number - 1));
  return letters.join('') || null;
}

/** `value` is either one size or a pair of size indexes; null if ambiguous. */
function decodeSizeOrPair(value: number): number | null {
  const largerMm = PIPE_SIZES_MM[Math.floor(value / SIZE_PAIR_BASE) - 1];
  const smallerMm = PIPE_SIZES_MM[(value % SIZE_PAIR_BASE) - 1];
  const isPair =
    largerMm !== undefined && smallerMm !== undefined && largerMm >= smallerMm;
  const isSize = PIPE_SIZES_MM.includes(value);
  if (isPair) {
    return isSize ? null : largerMm;
  }
  return isSize ? value : null;
}

/** Decodes a fitting code. Any other code gives type `unknown` and no values. */
export function parseBarcode(code: string): ParsedBarcode {
  if (!isFittingCode(code)) {
    return UNKNOWN_BARCODE;
  }
  const isTwoLetterForm = code.startsWith('9');
  const componentType = isTwoLetterForm
    ? TWO_LETTER_FORM_TYPES[readNumber(code, 2, 2)]
    : FOUR_LETTER_FORM_TYPES[Math.floor(readNumber(code, 1, 1) / 3)];
  const diameterValue = readNumber(code, 9, 11);
  return {
    componentType: componentType ?? 'unknown',
    diameterMm: /^9[34]/.test(code)
      ? decodeSizeOrPair(diameterValue)
      : keepInRange(diameterValue, 15, 798),
    manufacturerCode: decodeLetters(
      code,
      isTwoLetterForm ? [3, 5] : [1, 3, 5, 7],
    ),
    voltageV: keepInRange(readNumber(code, 13, 14), 1, 89),
    fusionTimeS: keepInRange(readNumber(code, 19, 21), 1, 899),
  };
}

/** Removes the spaces, dashes, line ends and invisible characters of typed or pasted text. */
export function normalizeTypedBarcode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212]/g, '');
}

/** A long numeric code loses its separators. In any other, they may be part of the batch's name. */
export function normalizeTypedTraceabilityCode(text: string): string {
  const code = normalizeTypedBarcode(text);
  return /^\d{26,}$/.test(code) ? code : text.trim();
}

export type BarcodeProblem = 'length' | 'characters' | 'checkDigit';

/** A code with a `checkDigit` problem can still be kept, as type `unknown`. */
export function findBarcodeProblem(code: string): BarcodeProblem | null {
  if (code.length < MIN_BARCODE_LENGTH || code.length > MAX_BARCODE_LENGTH) {
    return 'length';
  }
  if (!/^[ -~]+$/.test(code)) {
    return 'characters';
  }
  return hasFittingCodeShape(code) && !isFittingCode(code)
    ? 'checkDigit'
    : null;
}

/** Groups a numeric code in fours, for comparing it with the label. */
export function formatBarcode(code: string): string {
  return /^\d+$/.test(code) ? code.replace(/(\d{4})(?=\d)/g, '$1 ') : code;
}
