import type {TextStyle} from 'react-native';

const sharedColors = {
  primary: '#0B6BB3',
  /** Text and icons on `bar`, `primary`, `viewfinder` and every solid tone. */
  onSolid: '#FFFFFF',
  onSolidMuted: '#E3F0FA',
  barHighlight: 'rgba(255, 255, 255, 0.22)',
  create: '#FFC53D',
  onCreate: '#10212E',
  viewfinder: '#1B1F24',
  scrim: 'rgba(4, 8, 12, 0.66)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  bar: '#0B6BB3',
  accent: '#0B6BB3',
  background: '#FFFFFF',
  surface: '#EAF3FA',
  /** A secondary button, on `background` and on `raised`. */
  tint: '#E3EFF9',
  /** Dialogs, menus and controls that float over the map. */
  raised: '#FFFFFF',
  text: '#10212E',
  secondary: '#526472',
  separator: '#D9E2E9',
  /** The border of an unselected option. */
  outline: '#BFCDD8',
  inputBorder: '#8496A4',
  ok: '#14753C',
  okBackground: '#E3F4E9',
  failed: '#C22424',
  failedBackground: '#FCE9E9',
  warning: '#8A5A00',
  warningBackground: '#FFF3D6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  bar: '#0A4673',
  accent: '#6DBDF5',
  background: '#0B1116',
  surface: '#16232E',
  tint: 'rgba(109, 189, 245, 0.14)',
  raised: '#1E2D3A',
  text: '#EEF4F8',
  secondary: '#9DB0BF',
  separator: '#24333F',
  outline: '#425666',
  inputBorder: '#5A6E7E',
  ok: '#63D68E',
  okBackground: '#12301E',
  failed: '#FF8A8A',
  failedBackground: '#3A1717',
  warning: '#FFCB5C',
  warningBackground: '#382A0B',
};

export type Tone = 'accent' | 'ok' | 'failed' | 'warning' | 'neutral';

/** The text colour and background of each tone. */
export const TONE_COLORS: Record<
  Tone,
  {color: ColorName; background: ColorName}
> = {
  accent: {color: 'accent', background: 'surface'},
  ok: {color: 'ok', background: 'okBackground'},
  failed: {color: 'failed', background: 'failedBackground'},
  warning: {color: 'warning', background: 'warningBackground'},
  neutral: {color: 'secondary', background: 'surface'},
};

/** Fills under `onSolid`. They are the same in light and dark. */
export const SOLID_COLORS: Record<Tone, string> = {
  accent: lightColors.primary,
  ok: lightColors.ok,
  failed: lightColors.failed,
  warning: '#A86500',
  neutral: lightColors.secondary,
};

/** The area in which a weld with an inaccurate position may lie. */
export const ACCURACY_FILL_COLOR = 'rgba(168, 101, 0, 0.16)';

export const TYPOGRAPHY = {
  display: {fontSize: 34, lineHeight: 40, fontWeight: '800'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  subtitle: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  heading: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 17, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 17, fontWeight: '400'},
} satisfies Record<string, TextStyle>;

/** As in the systems' own type scales, big text grows less than body text, so that its words still fit a line. */
export const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> =
  {
    display: 1.3,
    title: 1.5,
    subtitle: 1.7,
    heading: 1.9,
  };

export const PAGE_MARGIN = 16;
export const RADIUS = 12;
export const TOUCH_TARGET = 48;
export const LARGE_TOUCH_TARGET = 56;
export const MAX_CONTENT_WIDTH = 720;
export const FLOATING_SHADOW = '0 2px 8px rgba(8, 14, 20, 0.28)';
/** Text that does not scroll, as in the header and the tab bar, stops growing here, so that the content keeps its room. */
export const MAX_BAR_FONT_SCALE = 1.3;
