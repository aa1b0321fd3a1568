import type { PNG } from 'pngjs';

import { buildPlayers, buildSquad } from '../builders';
import {
  buildFortyPlayerSquad,
  buildLongNameSquad,
  buildSquadWithUncountedMembers,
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
      if (Math.abs(difference) > MAX_BLOCK_DIFFERENCE) {
        blockCount++;
      }
    }
  }
  return blockCount;
}

async function exportSquadWithBirthDate(
  app,
  birthDate: string,
  { showAges }: { showAges: boolean },
) {
  const starters = buildPlayers(11, 'starter', { birthDate });
  await openComposer(app, buildSquad({ starters, bench: buildPlayers(5, 'sub', { birthDate }) }));
  if (!showAges) {
    await app.tapControl('Ages', 'checkbox');
  }
  return (await saveImage(app)).png;
}

test('acceptance check 7: with ages on, birth dates change the exported pixels', async ({
  app,
}) => {
  const olderImage = await exportSquadWithBirthDate(app, '1988-01-01', { showAges: true });
  const youngerImage = await exportSquadWithBirthDate(app, '2006-01-01', { showAges: true });

  expect(olderImage.data.equals(youngerImage.data)).toBe(false);
});

test('acceptance check 7: with ages off, birth dates change no exported pixel', async ({ app }) => {
  const olderImage = await exportSquadWithBirthDate(app, '1988-01-01', { showAges: false });
  const youngerImage = await exportSquadWithBirthDate(app, '2006-01-01', { showAges: false });

  expect(olderImage.data.equals(youngerImage.data)).toBe(true);
});

for (const [description, buildLargeSquad] of [
  ['long names', buildLongNameSquad],
  ['40 players', buildFortyPlayerSquad],
] as const) {
  test(`clips no text in the images of a squad with ${description}`, async ({ app }) => {
    await openComposer(app, buildLargeSquad());

    const faults: string[] = [];
    for (const kind of ['squad', 'depthChart', 'squadList', 'foreign'] as const) {
      await selectImageKind(app, kind);
      const kindFaults = await app.page.locator('body').evaluate(findTextFaults);
      faults.push(...kindFaults.map((fault) => `${kind}: ${fault}`));
    }

    expect(faults).toEqual([]);
  });
}

for (const [format, expectedSize] of [
  ['story', [1080, 1920]],
  ['wide', [1920, 1080]],
] as const) {
  test(`exports a ${format} image of ${expectedSize.join('×')}`, async ({ app }) => {
    await openComposer(app, buildSquadWithUncountedMembers());

    await selectImageFormat(app, format);
    const { png } = await saveImage(app);

    expect([png.width, png.height]).toEqual(expectedSize);
  });
}

test('shows the kind, format, pitch style and theme without scrolling', async ({ app }) => {
  await openComposer(app, buildSquadWithUncountedMembers());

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
    const squad = buildSquadWithUncountedMembers();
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
