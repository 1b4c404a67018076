import {useEffect} from 'react';
import {create} from 'zustand';

import type {
  ScannedCode,
  ScannerViewProps,
} from '../../../services/device/cameraViews';
import {drawBarcodeLabelSvg, getSvgDataUri} from '../../samples/drawings';
import {SAMPLE_FITTINGS} from '../../samples/fittings';

const FRAME_INTERVAL_MS = 120;
const FRAMES_PER_SCAN = 4;

const useLabel = create<{codes: ScannedCode[]; remainingFrameCount: number}>(
  () => ({codes: [], remainingFrameCount: 0}),
);

/** The active scanner, or the next one to open, reads `codes` for a few frames. */
export function presentCodes(codes: ScannedCode[]) {
  useLabel.setState({codes, remainingFrameCount: FRAMES_PER_SCAN});
}

export function ScannerView({
  isActive,
  isTorchOn,
  onCodesScanned,
}: ScannerViewProps) {
  const {codes, remainingFrameCount} = useLabel();

  useEffect(() => {
    if (!isActive || remainingFrameCount === 0) {
      return;
    }
    const timerId = setTimeout(() => {
      useLabel.setState({remainingFrameCount: remainingFrameCount - 1});
      onCodesScanned(codes);
    }, FRAME_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [isActive, codes, remainingFrameCount, onCodesScanned]);

  useEffect(
    () => () => {
      if (useLabel.getState().remainingFrameCount < FRAMES_PER_SCAN) {
        useLabel.setState({codes: [], remainingFrameCount: 0});
      }
    },
    [],
  );

  const digits = codes[0]?.value ?? SAMPLE_FITTINGS.coupler.barcode;
  return (
    <div className="camera" data-torch={isTorchOn}>
      <img
        className="camera-label"
        data-focused={codes.length > 0}
        src={getSvgDataUri(drawBarcodeLabelSvg(digits))}
        alt=""
      />
    </div>
  );
}
