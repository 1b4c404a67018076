import sharp from 'sharp';

import {drawJointPhotoSvg} from './drawings';

const jpegsByVariant: Record<number, Promise<Buffer>> = {};

/** Runs in Node only. The preview's camera renders the drawing on a canvas. */
export function renderPhotoJpeg(variant: number): Promise<Buffer> {
  jpegsByVariant[variant] ??= sharp(Buffer.from(drawJointPhotoSvg(variant)))
    .jpeg({quality: 70})
    .toBuffer();
  return jpegsByVariant[variant];
}
