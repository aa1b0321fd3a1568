// Writes the nation table, the flags, and each language's nation names and formats.
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LocaleData } from '../src/i18n/localeData/types';
import { LANGUAGE_CODES } from '../src/types/settings';
import { buildFormats } from './cldr/formats';
import { buildFlagCodeTable, buildFlagXmlTable, buildNationNames } from './cldr/nations';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const LOCALE_DATA_DIRECTORY = path.join(SOURCE_DIRECTORY, 'i18n/localeData');

function writeJsonFile(filePath: string, value: unknown): void {
  writeFileSync(filePath, `${JSON.stringify(value)}\n`);
}

const flagCodeTable = buildFlagCodeTable();
writeJsonFile(path.join(SOURCE_DIRECTORY, 'data/nations.generated.json'), flagCodeTable);
writeJsonFile(
  path.join(SOURCE_DIRECTORY, 'components/Flag/flags.generated.json'),
  buildFlagXmlTable(flagCodeTable),
);

for (const language of LANGUAGE_CODES) {
  const localeData: LocaleData = {
    nationNames: buildNationNames(language, flagCodeTable),
    ...buildFormats(language),
  };
  writeJsonFile(path.join(LOCALE_DATA_DIRECTORY, `${language}.generated.json`), { localeData });
}

copyFileSync(
  require.resolve('cldr-core/LICENSE'),
  path.join(LOCALE_DATA_DIRECTORY, 'UNICODE-LICENSE.txt'),
);
