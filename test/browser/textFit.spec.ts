import type { LanguageCode } from '../../src/types/settings';
import { SCENES } from '../scenes';
import { findTextFaults } from './findTextFaults';
import { getRequestedLanguages } from './getRequestedLanguages';
import { expect, test } from './previewApp';

// The export scenes visit no state. The composer's scenes check the text of the images.
const SCREEN_SCENES = Object.entries(SCENES).filter(([name]) => !name.startsWith('exports'));

/** The longest texts (fr), the longest words (de), wide scripts (el, ru) and right-to-left (ar). */
const DEFAULT_CHECKED_LANGUAGES: LanguageCode[] = ['de', 'el', 'fr', 'ru', 'ar'];

const languages = getRequestedLanguages(DEFAULT_CHECKED_LANGUAGES);
// Switching these in each state is much faster than running each scene once for each of them.
const TEXT_SETTINGS = [
  ...languages.map((language) => ({ language, textScale: 1 })),
  { language: 'en', textScale: 2 },
] as const;

test.describe(`text fits in ${languages.join(' ')} at 100% and in en at 200%`, () => {
  test.describe.configure({ timeout: 600_000 });
  test.use({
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
          await app.waitForStableDom();
          for (const { language, textScale } of TEXT_SETTINGS) {
            await app.switchText(language, textScale);
            const stateFaults = await area.evaluate(findTextFaults);
            const label = `${name} in ${language} at ${textScale * 100}%`;
            faults.push(...stateFaults.map((fault) => `${label}: ${fault}`));
          }
          await app.switchText('en', 1);
        },
        visitExport: async () => undefined,
      });

      expect(faults).toEqual([]);
    });
  }
});
