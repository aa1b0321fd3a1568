import path from 'node:path';

import { openSync, type Font } from 'fontkit';

it('leaves no wider gap after Ø than after O in the font of player names', () => {
  const fontPath = path.join(__dirname, '../../../assets/fonts/BarlowCondensed-Bold.ttf');
  const font = openSync(fontPath) as Font;
  const getRightBearing = (character: string) => {
    const { advanceWidth, bbox } = font.glyphForCodePoint(character.charCodeAt(0));
    return advanceWidth - bbox.maxX;
  };

  expect(getRightBearing('Ø')).toBeLessThanOrEqual(getRightBearing('O'));
});
