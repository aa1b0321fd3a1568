import type { LanguageCode } from '../../src/types/settings';
import { SCENES } from '../scenes';
import { findTextFaults } from './findTextFaults';
import { getRequestedLanguages } from './getRequestedLanguages';
import { expect, test } from './previewApp';
import { waitForStableDom } from './waitForStableDom';

// The export scenes visit no state. The composer's scenes check the text of the images.
const SCREEN_SCENES = Object.entries(SCENES).filter(([name]) => !name.startsWith('exports'));

/** The longest texts (fr), the longest words (de), wide scripts (el, ru) and right-to-left (ar). */
const DEFAULT_CHECKED_LANGUAGES: LanguageCode[] = ['de', 'el', 'fr', 'ru', 'ar'];

const LARGE_TEXT_SCALE = 2;

const languages = getRequestedLanguages(DEFAULT_CHECKED_LANGUAGES);

/**
 * Runs in the page, which shows English at largeTextScale before and after the call. Switching in
 * each state is much faster than running each scene once per language.
 */
async function findFaultsInLanguages({ helpers, areaSelector, languages, largeTextScale }) {
  async function switchText(language: LanguageCode, textScale: number) {
    window.switchLanguage(language);
    window.previewSwitches.device.setState({ textScale });
    await helpers.waitForStableDom();
  }

  function findFaults(label: string) {
    const area = document.querySelector(areaSelector);
    return helpers.findTextFaults(area).map((fault: string) => `${label}: ${fault}`);
  }

  const faults = findFaults('at 200%');
  // A page that is clipped away has the same layout, and takes no time to draw.
  document.documentElement.style.clipPath = 'inset(50%)';
  for (const language of languages) {
    await switchText(language, 1);
    faults.push(...findFaults(`in ${language}`));
  }
  await switchText('en', largeTextScale);
  document.documentElement.style.clipPath = '';
  return faults;
}

test.describe(`text fits in ${languages.join(' ')} at 100% and in en at 200%`, () => {
  test.describe.configure({ timeout: 600_000 });
  test.use({
    textScale: LARGE_TEXT_SCALE,
    viewport: { width: 360, height: 640 },
    contextOptions: { reducedMotion: 'reduce' },
  });

  for (const [sceneName, runScene] of SCREEN_SCENES) {
    test(sceneName, async ({ app, page }) => {
      const faults: string[] = [];

      await runScene({
        app,
        async visitState(name, areaSelector = 'body') {
          await app.waitForTransitions();
          const stateFaults = await page.evaluate(findFaultsInLanguages, {
            helpers: await page.evaluateHandle(
              `({ findTextFaults: ${findTextFaults}, waitForStableDom: ${waitForStableDom} })`,
            ),
            areaSelector,
            languages,
            largeTextScale: LARGE_TEXT_SCALE,
          });
          faults.push(...stateFaults.map((fault) => `${name} ${fault}`));
        },
        visitExport: async () => undefined,
      });

      expect(faults).toEqual([]);
    });
  }
});
