import { LANGUAGE_CODES, type LanguageCode } from '../../src/types/settings';
import { SCENES } from '../scenes';
import { findTextFaults } from './findTextFaults';
import { expect, test } from './previewApp';
import { switchLanguage } from './switchLanguage';

// The export scenes visit no state. The composer's scenes check the text of the images.
const SCREEN_SCENES = Object.entries(SCENES).filter(([name]) => !name.startsWith('exports'));

// Switching languages in each state is much faster than running each scene once per language.
const CASES: { language: LanguageCode; textScale: number; checkedLanguages: LanguageCode[] }[] = [
  {
    language: 'en',
    textScale: 1,
    checkedLanguages: LANGUAGE_CODES.filter((code) => code !== 'ar'),
  },
  { language: 'ar', textScale: 1, checkedLanguages: ['ar'] },
  { language: 'en', textScale: 2, checkedLanguages: ['en'] },
];

for (const { language, textScale, checkedLanguages } of CASES) {
  test.describe(`text fits in ${checkedLanguages.join(' ')} at ${textScale * 100}%`, () => {
    test.describe.configure({ timeout: 600_000 });
    test.use({
      language,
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
              await page.evaluate(switchLanguage, checkedLanguage);
              const stateFaults = await area.evaluate(findTextFaults);
              faults.push(...stateFaults.map((fault) => `${name} in ${checkedLanguage}: ${fault}`));
            }
            await page.evaluate(switchLanguage, language);
          },
          visitExport: async () => undefined,
        });

        expect(faults).toEqual([]);
      });
    }
  });
}
