import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

import type {PhotoCameraViewProps} from '../device/cameraViews';

type Props = Omit<PhotoCameraViewProps, 'ref'> & {output: CameraOutput};

export function BackCamera({
  output,
  isActive,
  isTorchOn,
  onUnavailable,
}: Props) {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const outputs = useMemo(() => [output], [output]);

  // The `torchMode` prop would report a missing torch, or a session that has
  // not started yet, through onError, like a camera that failed.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      // The system refuses the torch while the phone is hot. The camera still works.
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={outputs}
      isActive={isActive}
      // Android's default SurfaceView ignores the parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
