import path from 'node:path';

import {ROOT_DIRECTORY} from '../../dev/stack/stackConfig';

export const SCREEN_SIZES = {
  '320': {width: 320, height: 640},
  '390': {width: 390, height: 844},
  tablet: {width: 768, height: 1024},
};

export type Variant = {
  name: string;
  colorScheme: 'light' | 'dark';
  size: {width: number; height: number};
};

const readPattern = (variable: string) =>
  new RegExp(process.env[variable] ?? '');

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const PORT = Number(process.env.SCREENSHOTS_PORT ?? 5190);
export const LANGUAGE_TAGS = (process.env.LANGUAGES ?? 'en-GB,de-DE').split(
  ',',
);
/** Labels, roles and colours do not depend on the language, so one language is checked. */
export const CHECKED_LANGUAGE_TAG =
  process.env.ACCESSIBILITY === 'off' ? undefined : LANGUAGE_TAGS[0];
export const PIXEL_RATIO = Number(process.env.PIXEL_RATIO ?? 1);
export const SCENE_PATTERN = readPattern('SCENES');

export const VARIANTS: Variant[] = Object.entries(SCREEN_SIZES)
  .flatMap(([sizeName, size]) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${sizeName}-${colorScheme}`,
      colorScheme,
      size,
    })),
  )
  .filter(({name}) => readPattern('VARIANTS').test(name));
