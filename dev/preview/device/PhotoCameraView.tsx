import {useImperativeHandle, useMemo, useState} from 'react';

import type {PhotoCameraViewProps} from '../../../services/device/cameraViews';
import {
  drawJointPhotoSvg,
  getSvgDataUri,
  PHOTO_HEIGHT,
  PHOTO_WIDTH,
} from '../../samples/drawings';

let captureCount = 0;

async function renderJpeg(imageUri: string): Promise<Blob> {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
}

export function PhotoCameraView({ref, isTorchOn}: PhotoCameraViewProps) {
  const [variant, setVariant] = useState(captureCount);
  const imageUri = useMemo(
    () => getSvgDataUri(drawJointPhotoSvg(variant)),
    [variant],
  );

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const jpeg = await renderJpeg(imageUri);
      captureCount += 1;
      setVariant(captureCount);
      return URL.createObjectURL(jpeg);
    },
  }));

  return (
    <div className="camera" data-torch={isTorchOn}>
      <img className="camera-scene" src={imageUri} alt="" />
    </div>
  );
}
