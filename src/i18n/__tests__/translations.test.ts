import { findSourceStrings } from '../../../test/findSourceStrings';
import { LANGUAGE_CODES } from '../../types/settings';
import { createI18n } from '../createI18n';
import { getTranslations } from '../translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenTexts(tree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getPlaceholders(text: string): string[] {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = new Map(flattenTexts(getTranslations('en')));

it('has no key that the source does not use', () => {
  const sourceStrings = findSourceStrings();

  const unusedKeys = [...englishTexts.keys()].filter(
    (key) => !sourceStrings.has(key.replace(PLURAL_SUFFIX_PATTERN, '')),
  );

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const texts = flattenTexts(getTranslations(language));

  it('matches its source file, or else run `npm run generate:translations`', () => {
    const sourceTexts = flattenTexts(jest.requireActual(`../locales/${language}.json`));

    expect(Object.fromEntries(texts)).toEqual(Object.fromEntries(sourceTexts));
  });

  it('has every English key, with the plural forms of the language and nothing else', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English text', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      // A form for one exact number may spell the number out.
      const optionalCount =
        /_(zero|one|two)$/.test(key) && englishText.includes('{{count}}') ? '{{count}}' : '';
      return getPlaceholders(text + optionalCount).join() !== getPlaceholders(englishText).join();
    });

    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each([
  ['pl', 22, 'few'],
  ['ru', 21, 'one'],
  ['ru', 11, 'many'],
  ['ar', 2, 'two'],
])('picks the %s plural of %i without a built-in Intl.PluralRules', (language, count, category) => {
  const { exactUsedKey } = createI18n(language).t('common.playerCount', {
    count,
    returnDetails: true,
  });

  expect(exactUsedKey).toBe(`common.playerCount_${category}`);
});

it('loads only the active language and English', () => {
  expect(Object.keys(createI18n('tr').store.data)).toEqual(['en', 'tr']);
});

it("keeps a user's text that looks like a placeholder or a key as text", () => {
  expect(createI18n('en').t('squads.copyName', { name: '$t(common.back) {{x}} <b>' })).toBe(
    '$t(common.back) {{x}} <b> copy',
  );
});
