import { mkdir, writeFile } from 'node:fs/promises';

import { getRequestedLanguages } from '../browser/getRequestedLanguages';
import { test } from '../browser/previewApp';
import { SCENES } from '../scenes';

const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  large: { viewport: { width: 430, height: 932 } },
  wide: { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 },
  'large-text': { textScale: 2 },
} as const;

const languages = getRequestedLanguages(['en']);
const variantNames = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

for (const language of languages) {
  for (const variantName of variantNames) {
    test.describe(`${language} ${variantName}`, () => {
      test.use({ language, ...VARIANTS[variantName] });
      const outputDirectory = `screenshots/${language}-${variantName}`;

      for (const [sceneName, runScene] of Object.entries(SCENES)) {
        test(sceneName, async ({ app }) => {
          await mkdir(outputDirectory, { recursive: true });
          await runScene({
            app,
            async visitState(name) {
              await app.waitForTransitions();
              await app.page.screenshot({ path: `${outputDirectory}/${name}.png` });
            },
            visitExport: async (name, getBytes) =>
              writeFile(`${outputDirectory}/export-${name}.png`, await getBytes()),
          });
        });
      }
    });
  }
}
