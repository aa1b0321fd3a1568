import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { FONT_DIRECTORY, readText } from './projectFiles';

const FONT_PATH = `${FONT_DIRECTORY}/BarlowCondensed-Bold.ttf`;
const CHANGED_CHARACTER = 'Ø';
/** In font units. The upstream value is 554. */
const EXPECTED_ADVANCE_WIDTH = 471;

/** The OFL lets a modified font keep its name unless its copyright notice reserves that name. */
export function checkFontChange(): string {
  const font = createFont(readFileSync(FONT_PATH)) as Font;
  assert.equal(
    font.layout(CHANGED_CHARACTER).advanceWidth,
    EXPECTED_ADVANCE_WIDTH,
    `the advance width of ${CHANGED_CHARACTER} in ${FONT_PATH} must be ${EXPECTED_ADVANCE_WIDTH}`,
  );

  const [licenseNotice] = readText(`${FONT_DIRECTORY}/OFL.txt`).split('This Font Software');
  assert.doesNotMatch(
    `${font.copyright} ${licenseNotice}`,
    /Reserved\s+Font\s+Name/i,
    `${FONT_PATH} is modified, so it must be renamed when its license has a Reserved Font Name`,
  );
  return `${font.postscriptName} has its corrected ${CHANGED_CHARACTER} and no reserved name`;
}
