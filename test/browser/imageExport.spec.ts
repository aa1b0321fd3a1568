import type { PNG } from 'pngjs';

import { buildPlayers, buildSquad } from '../builders';
import {
  buildFortyPlayerSquad,
  buildLongNameSquad,
  buildPlannedSquad,
} from '../scenes/exportSquads';
import { openComposer, saveImage, selectImageFormat, selectImageKind } from './composerActions';
import { findTextFaults } from './findTextFaults';
import { createPreviewApp, expect, test } from './previewApp';

const BLOCK_SIZE_PX = 10;
/** In brightness levels of 255. Antialiasing differs by less, a moved or missing word by more. */
const MAX_BLOCK_DIFFERENCE = 48;

function getBlockBrightness(png: PNG, left: number, top: number) {
  let sum = 0;
  for (let y = top; y < top + BLOCK_SIZE_PX; y++) {
    for (let x = left; x < left + BLOCK_SIZE_PX; x++) {
      const offset = (y * png.width + x) * 4;
      sum += png.data[offset] + png.data[offset + 1] + png.data[offset + 2];
    }
  }
  return sum / (3 * BLOCK_SIZE_PX ** 2);
}

function countDifferentBlocks(first: PNG, second: PNG) {
  let blockCount = 0;
  for (let top = 0; top < first.height; top += BLOCK_SIZE_PX) {
    for (let left = 0; left < first.width; left += BLOCK_SIZE_PX) {
      const difference =
        getBlockBrightness(first, left, top) - getBlockBrightness(second, left, top);
      blockCount += Number(Math.abs(difference) > MAX_BLOCK_DIFFERENCE);
    }
  }
  return blockCount;
}

async function exportSquadBornOn(app, birthDate: string, showAges: boolean) {
  const starters = buildPlayers(11, 'starter', { birthDate });
  await openComposer(app, buildSquad({ starters, bench: buildPlayers(5, 'sub', { birthDate }) }));
  if (!showAges) {
    await app.tapControl('Ages', 'checkbox');
  }
  return (await saveImage(app)).png;
}

for (const showAges of [true, false]) {
  const title = showAges
    ? 'with ages on, birth dates change the exported pixels'
    : 'with ages off, birth dates leave no trace in the exported pixels';

  test(`acceptance check 7: ${title}`, async ({ app }) => {
    const olderImage = await exportSquadBornOn(app, '1988-01-01', showAges);
    const youngerImage = await exportSquadBornOn(app, '2006-01-01', showAges);

    expect(olderImage.data.equals(youngerImage.data)).toBe(!showAges);
  });
}

for (const buildLargeSquad of [buildLongNameSquad, buildFortyPlayerSquad]) {
  test(`clips no text in the images of ${buildLargeSquad.name}`, async ({ app }) => {
    await openComposer(app, buildLargeSquad());

    for (const kind of ['squad', 'depthChart', 'squadList', 'foreign'] as const) {
      await selectImageKind(app, kind);
      expect(await app.page.locator('body').evaluate(findTextFaults)).toEqual([]);
    }
  });
}

for (const [format, expectedSize] of [
  ['story', [1080, 1920]],
  ['wide', [1920, 1080]],
] as const) {
  test(`exports a ${format} image of ${expectedSize.join('×')}`, async ({ app }) => {
    await openComposer(app, buildPlannedSquad());

    await selectImageFormat(app, format);
    const { png } = await saveImage(app);

    expect([png.width, png.height]).toEqual(expectedSize);
  });
}

test('shows the kind, format, pitch style and theme without scrolling', async ({ app }) => {
  await openComposer(app, buildPlannedSquad());

  for (const name of ['Depth chart', 'Story', 'Navy']) {
    await expect(app.getControl(name, 'radio')).toBeInViewport({ ratio: 1 });
  }
  await expect(app.getControl('Pitch style')).toBeInViewport({ ratio: 1 });
});

const DEVICES = {
  'a pixel ratio of 2.75': { deviceScaleFactor: 2.75 },
  'a pixel ratio of 3': { deviceScaleFactor: 3 },
  'dark mode and 200% text on a small screen': {
    colorScheme: 'dark',
    viewport: { width: 320, height: 568 },
    textScale: 2,
  },
} as const;

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`exports the same 1080×1350 image with ${deviceName}`, async ({ app, browser }) => {
    const squad = buildPlannedSquad();
    await openComposer(app, squad);
    const expectedImage = (await saveImage(app)).png;
    const { textScale, ...contextOptions } = { textScale: 1, ...device };
    const context = await browser.newContext(contextOptions);
    const otherApp = createPreviewApp(await context.newPage(), 'en', textScale);
    await openComposer(otherApp, squad);

    const { png } = await saveImage(otherApp);
    await context.close();

    expect([png.width, png.height]).toEqual([1080, 1350]);
    expect(countDifferentBlocks(png, expectedImage)).toBe(0);
  });
}
