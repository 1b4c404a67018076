import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type {ScannedCode} from '../device/cameraViews';

// A new array would recreate the output.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'itf',
  'code-128',
  'qr-code',
  'aztec',
  'data-matrix',
];

/** Scans with ML Kit, whose package throws on import where it is not linked. */
export function useScannerOutput(onFrame: (codes: ScannedCode[]) => void) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // The bars of a 24-digit code are too narrow for the preview's resolution.
    outputResolution: 'full',
    onBarcodeScanned: barcodes =>
      onFrame(
        barcodes.flatMap(({format, rawValue}) => {
          const symbology = format === 'itf' ? 'itf' : 'other';
          return rawValue ? [{symbology, value: rawValue}] : [];
        }),
      ),
    // An error concerns one frame, and scanning continues with the next.
    onError: () => {},
  });
}
