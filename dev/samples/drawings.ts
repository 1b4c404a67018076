import {SAMPLE_FITTINGS} from './fittings';
import {createRandom} from './random';

export const PHOTO_WIDTH = 1920;
export const PHOTO_HEIGHT = 1440;

/** Interleaved 2 of 5 element widths, indexed by digit. */
const ITF_PATTERNS = [
  '11331',
  '31113',
  '13113',
  '33111',
  '11313',
  '31311',
  '13311',
  '11133',
  '31131',
  '13131',
];
const SOIL_COLORS = ['#9b7f5c', '#b09672', '#876c4e', '#a58b6b'];
const STONE_COLORS = ['#6f5940', '#c9b595', '#7d766c', '#d8cbb4', '#54442f'];

function getElementWidths(digits: string): number[] {
  const patterns = [...digits].map(digit => ITF_PATTERNS[Number(digit)] ?? '');
  let widths = '1111';
  for (let index = 0; index < patterns.length; index += 2) {
    const [bars = '', spaces = ''] = patterns.slice(index, index + 2);
    widths += [...bars].map((bar, offset) => bar + spaces[offset]).join('');
  }
  return [...`${widths}311`].map(Number);
}

/** Returns an SVG fragment of 260 x 100 units, centred on the origin. */
function drawLabel(digits: string): string {
  const widths = getElementWidths(digits);
  const unitWidth = 228 / widths.reduce((sum, width) => sum + width, 0);
  let x = -114;
  const bars = widths.map((width, index) => {
    const bar = `M${x} -38h${width * unitWidth}v60H${x}z`;
    x += width * unitWidth;
    return index % 2 === 0 ? bar : '';
  });
  return `<rect x="-130" y="-50" width="260" height="100" rx="3" fill="#f2f2ee"/>
    <path d="${bars.join('')}" fill="#111"/>
    <text y="39" text-anchor="middle" font-family="monospace" font-size="13" fill="#111">${digits}</text>`;
}

export function drawBarcodeLabelSvg(digits: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-130 -50 260 100">${drawLabel(
    digits,
  )}</svg>`;
}

function drawStones(getRandom: () => number): string {
  return Array.from({length: 700}, (_, index) => {
    const radius = 3 + Math.round(getRandom() ** 5 * 26);
    const x = Math.round(getRandom() * PHOTO_WIDTH);
    const y = Math.round(getRandom() * PHOTO_HEIGHT);
    const color = STONE_COLORS[index % STONE_COLORS.length];
    return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${
      radius * 0.75
    }" fill="${color}" opacity=".6"/>`;
  }).join('');
}

const drawCylinderGradient = (id: string, light: string, dark: string) =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${dark}"/><stop offset=".28" stop-color="${light}"/><stop offset="1" stop-color="${dark}"/></linearGradient>`;

const drawClamp = (x: number) =>
  `<rect x="${
    x - 42
  }" y="-196" width="84" height="392" rx="14" fill="url(#steel)"/>
    <rect x="${x - 15}" y="-262" width="30" height="70" fill="#7c858c"/>
    <rect x="${
      x - 62
    }" y="-286" width="124" height="30" rx="15" fill="#c7362b"/>`;

const drawTerminal = (x: number) =>
  `<path d="M${x} -300C${x} -520 ${x * 2.4} -560 ${
    x * 2
  } -1100" fill="none" stroke="#15171a" stroke-width="26"/>
    <rect x="${
      x - 34
    }" y="-330" width="68" height="130" rx="16" fill="#e8b322"/>`;

/** Draws a clamped coupler in a trench. Each `variant` gives another view. */
export function drawJointPhotoSvg(variant: number): string {
  const getRandom = createRandom(variant);
  const stones = drawStones(getRandom);
  const angle = ((variant * 37 + 14) % 60) - 30;
  const scale = 0.95 + getRandom() * 0.45;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}" viewBox="0 0 ${PHOTO_WIDTH} ${PHOTO_HEIGHT}">
    <defs>
      ${drawCylinderGradient('pipe', '#3f83d6', '#123a70')}
      ${drawCylinderGradient('fitting', '#474d54', '#0d0f11')}
      ${drawCylinderGradient('steel', '#e3e7ea', '#646c73')}
    </defs>
    <rect width="100%" height="100%" fill="${
      SOIL_COLORS[variant % SOIL_COLORS.length]
    }"/>
    ${stones}
    <g transform="translate(960 740) rotate(${angle}) scale(${scale})">
      <rect x="-1500" y="-110" width="3000" height="370" fill="#241a0e" opacity=".35"/>
      <rect x="-1500" y="-170" width="3000" height="340" fill="url(#pipe)"/>
      <rect x="-430" y="-170" width="860" height="340" fill="#fff" opacity=".22"/>
      <path d="M-345 -150v300M345 -150v300" stroke="#f4f4f0" stroke-width="9"/>
      ${drawClamp(-600)}${drawClamp(600)}
      ${drawTerminal(-215)}${drawTerminal(215)}
      <rect x="-320" y="-228" width="640" height="456" rx="44" fill="url(#fitting)"/>
      <g transform="scale(1.35)">${drawLabel(
        SAMPLE_FITTINGS.coupler.barcode,
      )}</g>
    </g>
  </svg>`;
}

export function getSvgDataUri(svg: string): string {
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
