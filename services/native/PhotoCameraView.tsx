import {useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';

import type {PhotoCameraViewProps} from '../device/cameraViews';
import {BackCamera} from './BackCamera';
import {convertPathToUri} from './filePaths';

export function PhotoCameraView({ref, ...cameraProps}: PhotoCameraViewProps) {
  const output = usePhotoOutput({
    // The default on iOS is a 12 MP HEIC file.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
    quality: 0.8,
  });

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await output.capturePhotoToFile({}, {});
        return convertPathToUri(filePath);
      },
    }),
    [output],
  );

  return <BackCamera {...cameraProps} output={output} />;
}
