import { countries } from 'country-flag-icons';
import * as flagIcons from 'country-flag-icons/string/3x2';
import * as v from 'valibot';
import type { NationCode } from '../../src/types/player';
import type { LanguageCode } from '../../src/types/settings';
import { NATION_NAME_OVERRIDES } from './nationNameOverrides';
import { readCldrValue, STRING_TABLE_SCHEMA } from './readCldrValue';

/** GB is replaced by ENG, SCO, WAL and NIR, and the other regions have no permanent population. */
const EXCLUDED_REGIONS = ['GB', 'AQ', 'BV', 'GS', 'HM', 'IO', 'TF', 'UM'];
const NON_ISO_FLAG_CODES = {
  ENG: 'GB-ENG',
  SCO: 'GB-SCT',
  WAL: 'GB-WLS',
  NIR: 'GB-NIR',
  XKX: 'XK',
};
/** ISO 3166-1 leaves the numeric codes from this one upward to private use. */
const MIN_PRIVATE_NUMERIC_CODE = 900;
/** Their CLDR short names omit an administrative title, such as "SAR China". */
const SHORT_NAME_REGIONS = ['HK', 'MO', 'PS'];
const MYANMAR_FORMER_NAME_PATTERN = /\s*\(.*\)$/;

/** Maps each nation code to its country-flag-icons code. */
export function buildFlagCodeTable(): Record<NationCode, string> {
  const codeMappings = readCldrValue(
    'cldr-core/supplemental/codeMappings.json',
    ['supplemental', 'codeMappings'],
    v.record(v.string(), STRING_TABLE_SCHEMA),
  );
  const isoEntries = countries
    .filter((region) => !EXCLUDED_REGIONS.includes(region))
    .flatMap((region): [NationCode, string][] => {
      const { _alpha3: nationCode, _numeric: numericCode } = codeMappings[region] ?? {};
      return nationCode && Number(numericCode) < MIN_PRIVATE_NUMERIC_CODE
        ? [[nationCode, region]]
        : [];
    });
  return Object.fromEntries([...isoEntries, ...Object.entries(NON_ISO_FLAG_CODES)].sort());
}

/** Maps each nation code to its 3:2 flag as SVG text. */
export function buildFlagXmlTable(
  flagCodeTable: Record<NationCode, string>,
): Record<NationCode, string | undefined> {
  const xmlByExportName: Readonly<Record<string, string>> = flagIcons;
  return Object.fromEntries(
    Object.entries(flagCodeTable).map(([nationCode, flagCode]) => [
      nationCode,
      xmlByExportName[flagCode.replace('-', '_')],
    ]),
  );
}

export function buildNationNames(
  language: LanguageCode,
  flagCodeTable: Record<NationCode, string>,
): Record<NationCode, string> {
  const territories = readCldrValue(
    `cldr-localenames-full/main/${language}/territories.json`,
    ['main', language, 'localeDisplayNames', 'territories'],
    STRING_TABLE_SCHEMA,
  );
  const subdivisions = readCldrValue(
    `cldr-subdivisions-full/subdivisions/${language}/${language}.json`,
    ['subdivisions', 'localeDisplayNames', 'subdivisions'],
    STRING_TABLE_SCHEMA,
  );
  return Object.fromEntries(
    Object.entries(flagCodeTable).map(([nationCode, flagCode]) => {
      const name =
        NATION_NAME_OVERRIDES[language][nationCode] ??
        territories[SHORT_NAME_REGIONS.includes(flagCode) ? `${flagCode}-alt-short` : flagCode] ??
        subdivisions[flagCode.replace('-', '').toLowerCase()];
      if (name === undefined) {
        throw new Error(`CLDR has no name for nation ${nationCode} in language ${language}`);
      }
      return [
        nationCode,
        nationCode === 'MMR' ? name.replace(MYANMAR_FORMER_NAME_PATTERN, '') : name,
      ];
    }),
  );
}
