import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { FONT_DIRECTORY, readText } from './projectFiles';

const CHANGED_CHARACTER = 'Ø';
/** In font units. The upstream values are 554 and 517. */
const EXPECTED_ADVANCE_WIDTHS = {
  'BarlowCondensed-Bold.ttf': 471,
  'BarlowCondensed-ExtraBold.ttf': 476,
};

/** The OFL lets a modified font keep its name unless its copyright notice reserves that name. */
export function checkFontChange(): string {
  const [licenseNotice] = readText(`${FONT_DIRECTORY}/OFL.txt`).split('This Font Software');
  for (const [fileName, expectedWidth] of Object.entries(EXPECTED_ADVANCE_WIDTHS)) {
    const font = createFont(readFileSync(`${FONT_DIRECTORY}/${fileName}`)) as Font;
    assert.equal(
      font.layout(CHANGED_CHARACTER).advanceWidth,
      expectedWidth,
      `the advance width of ${CHANGED_CHARACTER} in ${fileName} must be ${expectedWidth}`,
    );
    assert.doesNotMatch(
      `${font.copyright} ${licenseNotice}`,
      /Reserved\s+Font\s+Name/i,
      `${fileName} is modified, so it must be renamed when its license has a Reserved Font Name`,
    );
  }
  return `the modified fonts have their corrected ${CHANGED_CHARACTER} and no reserved name`;
}
