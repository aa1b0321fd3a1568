import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { getBarlowLineHeightRatio } from '../../src/design-system/themes/getTextStyle';
import { FONT_FAMILIES, type FontRole } from '../../src/design-system/tokens/typography';
import { getTextBleed } from '../../src/graphics/text/getTextBleed';
import { FONT_DIRECTORY } from './projectFiles';

/** In ems, from tighter than any wrapped name or image title to looser than any label. */
const LINE_HEIGHT_RATIOS = [1, 1.02, 1.04, 1.2, 1.25, 1.6];

/** Returns each platform's distance from the top of a line to its baseline, in font units. */
function getBaselineOffsets({ ascent, descent }: Font, lineHeight: number): Record<string, number> {
  const centeredOffset = (lineHeight + ascent + descent) / 2;
  return {
    android: centeredOffset,
    // RCTAttributedTextUtils.mm centers a line only when it is at least as tall as its font.
    ios: lineHeight < ascent - descent ? lineHeight + descent : centeredOffset,
  };
}

function checkDrawingText(font: Font): void {
  for (const ratio of LINE_HEIGHT_RATIOS) {
    const lineHeight = font.unitsPerEm * ratio;
    const { top, bottom } = getTextBleed(font.unitsPerEm, lineHeight);
    for (const [platform, offset] of Object.entries(getBaselineOffsets(font, lineHeight))) {
      assert.ok(
        Math.round(top + offset) >= font.bbox.maxY &&
          Math.round(bottom + lineHeight - offset) >= -font.bbox.minY,
        `${platform} clips the glyphs of ${font.postscriptName} at a line height of ${ratio} em`,
      );
    }
  }
}

function checkScreenText(font: Font, fontRole: FontRole): void {
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    const { minY, maxY } = font.glyphForCodePoint(codePoint).bbox;
    const lineHeight = font.unitsPerEm * getBarlowLineHeightRatio(fontRole, character);
    for (const [platform, offset] of Object.entries(getBaselineOffsets(font, lineHeight))) {
      assert.ok(
        Math.round(offset) >= maxY && Math.round(lineHeight - offset) >= -minY,
        `${platform} clips "${character}" of ${font.postscriptName} in Text`,
      );
    }
  }
}

export function checkGlyphBounds(): string {
  const fontRoles = Object.keys(FONT_FAMILIES) as FontRole[];
  for (const fontRole of fontRoles) {
    const fontPath = `${FONT_DIRECTORY}/${FONT_FAMILIES[fontRole]}.ttf`;
    const font = createFont(readFileSync(fontPath)) as Font;
    checkDrawingText(font);
    checkScreenText(font, fontRole);
  }
  return `no glyph of ${fontRoles.length} fonts is clipped`;
}
