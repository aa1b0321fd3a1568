import type { LanguageCode } from '../../src/types/settings';
import { SCENES } from '../scenes';
import { findTextFaults } from './findTextFaults';
import { getRequestedLanguages } from './getRequestedLanguages';
import { expect, test } from './previewApp';

// The export scenes visit no state. The composer's scenes check the text of the images.
const SCREEN_SCENES = Object.entries(SCENES).filter(([name]) => !name.startsWith('exports'));

/** The longest texts (fr), the longest words (de), wide scripts (el, ru) and right-to-left (ar). */
const DEFAULT_CHECKED_LANGUAGES: LanguageCode[] = ['de', 'el', 'fr', 'ru', 'ar'];

const LARGE_TEXT_SCALE = 2;

const languages = getRequestedLanguages(DEFAULT_CHECKED_LANGUAGES);

test.describe(`text fits in ${languages.join(' ')} at 100% and in en at 200%`, () => {
  test.describe.configure({ timeout: 600_000 });
  test.use({
    textScale: LARGE_TEXT_SCALE,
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
          async function collectFaults(label: string) {
            const stateFaults = await area.evaluate(findTextFaults);
            faults.push(...stateFaults.map((fault) => `${name} ${label}: ${fault}`));
          }

          await app.waitForTransitions();
          await collectFaults('at 200%');
          // Switching in each state is much faster than running each scene once per language.
          for (const language of languages) {
            await app.switchText(language, 1);
            await collectFaults(`in ${language}`);
          }
          await app.switchText('en', LARGE_TEXT_SCALE);
        },
        visitExport: async () => undefined,
      });

      expect(faults).toEqual([]);
    });
  }
});
