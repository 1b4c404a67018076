import {execSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import {ROOT_DIRECTORY} from '../../dev/stack/stackConfig';
import {OUTPUT_DIRECTORY, SCREEN_SIZES} from './options';

const LANGUAGE_TAG = 'en-GB';
const PIXEL_RATIO = 2;
const CORNER_RADIUS = 36;
const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');

const IMAGES = [
  {name: 'projects', scene: 'projects', variant: '390-light'},
  {name: 'live', scene: 'live', variant: '390-light'},
  {name: 'weld-step', scene: 'wizard-weld', variant: '390-light'},
  {name: 'weld-detail', scene: 'weld', variant: '390-light'},
  {name: 'statistics-dark', scene: 'statistics', variant: '390-dark'},
];

function captureScenes() {
  execSync('npm run screenshots', {
    stdio: 'inherit',
    env: {
      ...process.env,
      ACCESSIBILITY: 'off',
      LANGUAGES: LANGUAGE_TAG,
      PIXEL_RATIO: String(PIXEL_RATIO),
      SCENES: `^(${IMAGES.map(({scene}) => scene).join('|')})$`,
      VARIANTS: '^390-',
    },
  });
}

function drawFrame(paint: string): Buffer {
  const {width, height} = SCREEN_SIZES[390];
  return Buffer.from(
    `<svg width="${width * PIXEL_RATIO}" height="${
      height * PIXEL_RATIO
    }" viewBox="0 0 ${width} ${height}"><rect width="${width}" height="${height}" rx="${CORNER_RADIUS}" ${paint}/></svg>`,
  );
}

async function writeReadmeImages() {
  captureScenes();
  mkdirSync(IMAGE_DIRECTORY, {recursive: true});
  for (const {name, scene, variant} of IMAGES) {
    await sharp(
      path.join(OUTPUT_DIRECTORY, LANGUAGE_TAG, variant, `${scene}.png`),
    )
      .composite([
        {input: drawFrame('fill="none" stroke="#8496A4" stroke-width="2"')},
        {input: drawFrame('fill="black"'), blend: 'dest-in'},
      ])
      .png({palette: true, effort: 10})
      .toFile(path.join(IMAGE_DIRECTORY, `${name}.png`));
  }
}

void writeReadmeImages();
