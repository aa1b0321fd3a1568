import type { LanguageCode } from '../../src/types/settings';
import { SCENES } from '../scenes';
import { findTextFaults } from './findTextFaults';
import { getRequestedLanguages } from './getRequestedLanguages';
import { expect, test } from './previewApp';

// The export scenes visit no state. The composer's scenes check the text of the images.
const SCREEN_SCENES = Object.entries(SCENES).filter(([name]) => !name.startsWith('exports'));

/** The longest texts (fr), the longest words (de), wide scripts (el, ru) and right-to-left (ar). */
const HARDEST_LANGUAGES: LanguageCode[] = ['de', 'el', 'fr', 'ru', 'ar'];

// Switching languages in each state is much faster than running each scene once per language.
const CASES: { textScale: number; checkedLanguages: readonly LanguageCode[] }[] = [
  { textScale: 1, checkedLanguages: getRequestedLanguages(HARDEST_LANGUAGES) },
  { textScale: 2, checkedLanguages: ['en'] },
];

for (const { textScale, checkedLanguages } of CASES) {
  test.describe(`text fits in ${checkedLanguages.join(' ')} at ${textScale * 100}%`, () => {
    test.describe.configure({ timeout: 600_000 });
    test.use({
      textScale,
      viewport: { width: 360, height: 640 },
      deviceScaleFactor: 1,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [sceneName, runScene] of SCREEN_SCENES) {
      test(sceneName, async ({ app, page }) => {
        const faults: string[] = [];

        await runScene({
          app,
          async visitState(name, area = page.locator('body')) {
            await app.waitForTransitions();
            for (const checkedLanguage of checkedLanguages) {
              await app.switchLanguage(checkedLanguage);
              const stateFaults = await area.evaluate(findTextFaults);
              faults.push(...stateFaults.map((fault) => `${name} in ${checkedLanguage}: ${fault}`));
            }
            await app.switchLanguage('en');
          },
          visitExport: async () => undefined,
        });

        expect(faults).toEqual([]);
      });
    }
  });
}
