// Writes the advance widths of the bundled fonts, which estimateTextWidth reads.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { create as createFont, type Font } from 'fontkit';

import { FONT_FAMILIES } from '../src/design-system/tokens/typography';
import {
  FIRST_CODE_POINT,
  LAST_CODE_POINT,
  UNITS_PER_EM,
} from '../src/graphics/text/advanceWidths';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

function readAdvanceWidths(family: string): number[] {
  const fontPath = path.join(SOURCE_DIRECTORY, `assets/fonts/${family}.ttf`);
  const font = createFont(readFileSync(fontPath)) as Font;
  return Array.from({ length: LAST_CODE_POINT - FIRST_CODE_POINT + 1 }, (_, index) => {
    const { advanceWidth } = font.glyphForCodePoint(FIRST_CODE_POINT + index);
    return Math.round((advanceWidth / font.unitsPerEm) * UNITS_PER_EM);
  });
}

const widthsByRole = Object.fromEntries(
  Object.entries(FONT_FAMILIES).map(([role, family]) => [role, readAdvanceWidths(family)]),
);
writeFileSync(
  path.join(SOURCE_DIRECTORY, 'graphics/text/advanceWidths.generated.json'),
  `${JSON.stringify(widthsByRole)}\n`,
);
