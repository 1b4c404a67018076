import {
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type {ScannedCode} from '../device/cameraViews';

// A new array would recreate the output. `itf-14` reads only 14-digit codes.
const CODE_TYPES: ScannedObjectType[] = [
  'interleaved-2-of-5',
  'code-128',
  'qr',
  'aztec',
  'data-matrix',
];

/** Scans with AVFoundation on iOS. Android has useScannerOutput.android.ts. */
export function useScannerOutput(onFrame: (codes: ScannedCode[]) => void) {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned: objects =>
      onFrame(
        objects.filter(isScannedCode).flatMap(({type, value}) => {
          const symbology = type === 'interleaved-2-of-5' ? 'itf' : 'other';
          return value ? [{symbology, value}] : [];
        }),
      ),
  });
}
