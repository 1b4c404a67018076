import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';

import type {
  PhotoCameraViewProps,
  ScannedCode,
  ScannerViewProps,
} from '../../services/device/cameraViews';
import {createListeners} from './listeners';

export function createFakeCamera() {
  const frameListeners = createListeners<ScannedCode[]>();
  let isAvailable = true;
  let lastIsTorchOn = false;
  let captureCount = 0;

  function useCameraHardware(isTorchOn: boolean, onUnavailable: () => void) {
    useEffect(() => {
      lastIsTorchOn = isTorchOn;
    }, [isTorchOn]);
    useEffect(() => {
      if (!isAvailable) {
        onUnavailable();
      }
    }, [onUnavailable]);
  }

  function ScannerView(props: ScannerViewProps) {
    const {isActive, onCodesScanned} = props;
    useCameraHardware(props.isTorchOn, props.onUnavailable);
    useEffect(
      () => (isActive ? frameListeners.addListener(onCodesScanned) : undefined),
      [isActive, onCodesScanned],
    );
    return <View testID="scanner-view" />;
  }

  function PhotoCameraView({ref, ...props}: PhotoCameraViewProps) {
    useCameraHardware(props.isTorchOn, props.onUnavailable);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        captureCount += 1;
        return `file:///temporary/capture-${captureCount}.jpg`;
      },
    }));
    return <View testID="photo-camera-view" />;
  }

  return {
    ScannerView,
    PhotoCameraView,
    /** Delivers one frame to the active scanner. */
    emitFrame: frameListeners.emitValue,
    /** Takes effect when a camera view mounts. */
    setAvailable(newIsAvailable: boolean) {
      isAvailable = newIsAvailable;
    },
    getIsTorchOn: () => lastIsTorchOn,
  };
}
