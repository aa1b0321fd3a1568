/**
 * The app icon and launch logo as SVG documents. Coordinates follow Android's adaptive icon: a
 * 108-unit canvas, of which launchers show the central 72 and never mask the central 66 circle.
 */

export const FONT_FAMILY = 'BarlowCondensed-ExtraBold';

const NEAR_BLACK = '#16150F';
const OFF_WHITE = '#F3EEE2';
const YELLOW = '#FFD12E';
const GREEN = '#0A7A3A';
const LIGHT_GREEN = '#128C46';
const DARK_THEME_GREEN = '#35C770';
const DARK_THEME_OUTLINE = '#77746A';

const FULL_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';

const SHIRT_PATH = 'M47 33Q53 39 59 33L68 36L77 48L69.5 54L66 49.5V74H40V49.5L36.5 54L29 48L38 36Z';
const SLEEVES_PATH = 'M68 36L77 48L69.5 54L66 49.5ZM38 36L29 48L36.5 54L40 49.5Z';
const OUTLINE = 'stroke-width="2.2" stroke-linejoin="round"';

function drawNumber(color: string): string {
  return `<text x="53" y="66.5" text-anchor="middle" font-family="${FONT_FAMILY}" font-size="27" letter-spacing="0.5" fill="${color}">11</text>`;
}

function drawPitchLines(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="1.8">
    <circle cx="54" cy="54" r="30"/><path d="M0 54H24M84 54H108"/>
  </g>`;
}

const PITCH = `<rect width="108" height="108" fill="${GREEN}"/>
  <path d="M0 0H108M0 24H108M0 48H108M0 72H108M0 96H108" stroke="${LIGHT_GREEN}" stroke-width="12"/>
  ${drawPitchLines(OFF_WHITE)}`;

const SHIRT = `<g stroke="${NEAR_BLACK}" ${OUTLINE}>
    <path d="${SHIRT_PATH}" fill="${NEAR_BLACK}" transform="translate(2.4 2.4)"/>
    <path d="${SHIRT_PATH}" fill="${YELLOW}"/>
    <path d="${SLEEVES_PATH}" fill="${OFF_WHITE}"/>
  </g>
  ${drawNumber(NEAR_BLACK)}`;

/** White with the number and seams cut out: the system supplies the color. */
const SHIRT_SILHOUETTE = `<mask id="cutouts">
    <rect width="108" height="108" fill="white"/>
    <path d="M68.5 33L66 49.5M37.5 33L40 49.5" stroke="black" stroke-width="1.6" stroke-linecap="round"/>
    ${drawNumber('black')}
  </mask>
  <g transform="translate(1 0.5)">
    <path d="${SHIRT_PATH}" fill="white" stroke="white" ${OUTLINE} mask="url(#cutouts)"/>
  </g>`;

function wrapSvg(viewBox: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

function drawClippedIcon(cornerRadius: number): string {
  return `<clipPath id="shape"><rect x="18" y="18" width="72" height="72" rx="${cornerRadius}"/></clipPath>
    <g clip-path="url(#shape)">${PITCH}${SHIRT}</g>`;
}

export const ICON_SVG = {
  square: wrapSvg(VISIBLE_VIEW_BOX, PITCH + SHIRT),
  dark: wrapSvg(VISIBLE_VIEW_BOX, drawPitchLines(DARK_THEME_GREEN) + SHIRT),
  tinted: wrapSvg(
    VISIBLE_VIEW_BOX,
    `<rect width="108" height="108"/>${drawPitchLines('gray')}${SHIRT_SILHOUETTE}`,
  ),
  rounded: wrapSvg('15 15 78 78', drawClippedIcon(12)),
  round: wrapSvg('15 15 78 78', drawClippedIcon(36)),
  background: wrapSvg(FULL_VIEW_BOX, PITCH),
  foreground: wrapSvg(FULL_VIEW_BOX, SHIRT),
  monochrome: wrapSvg(FULL_VIEW_BOX, SHIRT_SILHOUETTE),
};

export const LAUNCH_LOGO_SIZE_PT = 200;

export function drawLaunchLogo(isDark: boolean): string {
  const outlineColor = isDark ? DARK_THEME_OUTLINE : NEAR_BLACK;
  const frame = 'x="18" y="18" width="72" height="72" rx="5"';
  return wrapSvg(
    '-9 4 128 128',
    `<rect ${frame} fill="${outlineColor}" stroke="${outlineColor}" stroke-width="1.5" transform="translate(2.4 2.4)"/>
    ${drawClippedIcon(5)}
    <rect ${frame} fill="none" stroke="${outlineColor}" stroke-width="1.5"/>
    <text x="55" y="117" text-anchor="middle" font-family="${FONT_FAMILY}" font-size="21" fill="${isDark ? OFF_WHITE : NEAR_BLACK}">SQUAD<tspan fill="${isDark ? DARK_THEME_GREEN : GREEN}">SHEET</tspan></text>`,
  );
}
