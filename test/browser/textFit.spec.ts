import { LANGUAGE_CODES } from '../../src/types/settings';
import { SCENES } from '../scenes';
import { findTextFaults } from './findTextFaults';
import { expect, test } from './previewApp';

// The export scenes visit no state. The composer's scenes check the text of the images.
const SCREEN_SCENES = Object.entries(SCENES).filter(([name]) => !name.startsWith('exports'));

const CASES = [
  ...LANGUAGE_CODES.map((language) => ({ language, textScale: 1 })),
  { language: 'en', textScale: 2 },
] as const;

for (const { language, textScale } of CASES) {
  test.describe(`text fits in ${language} at ${textScale * 100}%`, () => {
    test.use({
      language,
      textScale,
      viewport: { width: 360, height: 640 },
      deviceScaleFactor: 1,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [sceneName, runScene] of SCREEN_SCENES) {
      test(sceneName, async ({ app }) => {
        const faults: string[] = [];

        await runScene({
          app,
          async visitState(name, area = app.page.locator('body')) {
            await app.waitForTransitions();
            faults.push(
              ...(await area.evaluate(findTextFaults)).map((fault) => `${name}: ${fault}`),
            );
          },
          visitExport: async () => undefined,
        });

        expect(faults).toEqual([]);
      });
    }
  });
}
