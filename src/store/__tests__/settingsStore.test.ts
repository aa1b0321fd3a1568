import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createSettingsStore, SETTINGS_KEY } from '../settingsStore';

const TURKISH_LOCALE = {
  languageCodes: ['tr'],
  regionCode: 'TR',
  currencyCodes: ['TRY'],
  usesMetricSystem: true,
};
const TURKISH_DEFAULTS = { locale: 'tr', units: 'metric', currency: 'TRY', appearance: 'system' };

async function loadStore(keyValueStorage = createMemoryStorage(), localeOverrides = {}) {
  const deviceLocale = { ...TURKISH_LOCALE, ...localeOverrides };
  const store = createSettingsStore({ keyValueStorage, deviceLocale });
  await store.getState().loadSettings();
  return store;
}

describe('on first launch', () => {
  it("takes every default from the device's locale", async () => {
    expect((await loadStore()).getState().settings).toEqual(TURKISH_DEFAULTS);
  });

  it.each([
    ['the first supported language', { languageCodes: ['ca', 'es', 'en'] }, { locale: 'es' }],
    ['English for an unsupported language', { languageCodes: ['is'] }, { locale: 'en' }],
    ['euros for an unsupported currency', { currencyCodes: ['ISK'] }, { currency: 'EUR' }],
    ['imperial units on a non-metric device', { usesMetricSystem: false }, { units: 'imperial' }],
  ])('selects %s', async (_description, localeOverrides, expectedSettings) => {
    const store = await loadStore(createMemoryStorage(), localeOverrides);

    expect(store.getState().settings).toMatchObject(expectedSettings);
  });
});

it('loads a stored change in preference to the defaults', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).getState().updateSettings({ currency: 'GBP' });

  expect((await loadStore(storage)).getState().settings.currency).toBe('GBP');
});

it.each(['', '{"locale":', 'null', '[]', '7'])('uses the defaults for %j', async (storedText) => {
  const store = await loadStore(createMemoryStorage({ [SETTINGS_KEY]: storedText }));

  expect(store.getState().settings).toEqual(TURKISH_DEFAULTS);
});

it('keeps the valid fields when others are invalid or missing', async () => {
  const storedText = JSON.stringify({ locale: 'de', units: 'cubits', currency: 7 });

  const store = await loadStore(createMemoryStorage({ [SETTINGS_KEY]: storedText }));

  expect(store.getState().settings).toEqual({ ...TURKISH_DEFAULTS, locale: 'de' });
});

it('applies a change that cannot be stored, and rejects', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  const store = await loadStore(storage);

  await expect(store.getState().updateSettings({ units: 'imperial' })).rejects.toThrow('ENOSPC');

  expect(store.getState().settings.units).toBe('imperial');
});
