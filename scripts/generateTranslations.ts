// Writes the translations in the form that the app bundles, which does not repeat their keys.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { packTranslations, type TextTree } from '../src/i18n/packedLocales/packTranslations';
import { LANGUAGE_CODES } from '../src/types/settings';
import { readJson } from './checkNative/projectFiles';

const I18N_DIRECTORY = path.join(__dirname, '../src/i18n');

function writePackedFile(name: string, value: unknown): void {
  const filePath = path.join(I18N_DIRECTORY, `packedLocales/${name}.generated.json`);
  writeFileSync(filePath, `${JSON.stringify(value)}\n`);
}

const languages = LANGUAGE_CODES.filter((language) => language !== 'en');
const { keyTree, textLists } = packTranslations(
  languages.map((language) =>
    readJson<TextTree>(path.join(I18N_DIRECTORY, `locales/${language}.json`)),
  ),
);

writePackedFile('keys', keyTree);
languages.forEach((language, index) => writePackedFile(language, textLists[index]));
