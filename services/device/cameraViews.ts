import type {Ref} from 'react';

/** One unvalidated read. `itf` is Interleaved 2 of 5. */
export type ScannedCode = {symbology: 'itf' | 'other'; value: string};

export type CameraProps = {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called when the phone has no usable camera or it fails to start. */
  onUnavailable: () => void;
};

/** The live picture of a scanner. It fills its parent and draws no controls. */
export type ScannerViewProps = CameraProps & {
  /** Called for each frame that holds codes, with all of them. */
  onCodesScanned: (codes: ScannedCode[]) => void;
};

export type PhotoCamera = {
  /** Captures a JPEG with a long edge of about 1,920 px. Returns its temporary URI. */
  takePhoto(): Promise<string>;
};

/** The live picture of the photo camera. It fills its parent and draws no controls. */
export type PhotoCameraViewProps = CameraProps & {ref: Ref<PhotoCamera>};
