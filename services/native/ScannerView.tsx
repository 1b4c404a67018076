import type {ScannerViewProps} from '../device/cameraViews';
import {BackCamera} from './BackCamera';
import {useScannerOutput} from './useScannerOutput';

export function ScannerView({
  onCodesScanned,
  ...cameraProps
}: ScannerViewProps) {
  const output = useScannerOutput(codes => {
    if (codes.length > 0) {
      onCodesScanned(codes);
    }
  });
  return <BackCamera {...cameraProps} output={output} />;
}
