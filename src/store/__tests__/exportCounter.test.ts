import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createExportCounter, EXPORT_COUNT_KEY } from '../exportCounter';

function setUpCounter({ isPro = false, keyValueStorage = createMemoryStorage() } = {}) {
  const showInterstitial = jest.fn().mockResolvedValue(undefined);
  const adSlot = { Banner: () => null, InterstitialHost: () => null, showInterstitial };
  const logger = { logError: jest.fn() };
  const { recordExport } = createExportCounter({ keyValueStorage, adSlot, logger }, () => isPro);

  /** Returns the numbers, counted from 1, of the exports that an interstitial followed. */
  async function recordExports(exportCount: number) {
    const exportNumbers = [];
    for (let exportNumber = 1; exportNumber <= exportCount; exportNumber++) {
      showInterstitial.mockClear();
      await recordExport();
      if (showInterstitial.mock.calls.length > 0) {
        exportNumbers.push(exportNumber);
      }
    }
    return exportNumbers;
  }

  return { keyValueStorage, showInterstitial, recordExports };
}

it('shows the interstitial after every third export', async () => {
  expect(await setUpCounter().recordExports(10)).toEqual([3, 6, 9]);
});

it('continues the count after a restart', async () => {
  const { keyValueStorage, recordExports } = setUpCounter();
  await recordExports(2);

  expect(await setUpCounter({ keyValueStorage }).recordExports(4)).toEqual([1, 4]);
});

it('never shows the interstitial to a Pro user', async () => {
  expect(await setUpCounter({ isPro: true }).recordExports(6)).toEqual([]);
});

it('resolves, and waits three more exports, when the ad fails', async () => {
  const { showInterstitial, recordExports } = setUpCounter();
  showInterstitial.mockRejectedValue(new Error('The interstitial failed to load'));

  expect(await recordExports(6)).toEqual([3, 6]);
});

it('shows no interstitial while the count cannot be stored', async () => {
  const { keyValueStorage, recordExports } = setUpCounter();
  await recordExports(2);
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  expect(await recordExports(3)).toEqual([]);
});

it.each(['-1', '1.5', 'two'])('restarts the count from the stored value %s', async (storedText) => {
  const keyValueStorage = createMemoryStorage({ [EXPORT_COUNT_KEY]: storedText });

  expect(await setUpCounter({ keyValueStorage }).recordExports(3)).toEqual([3]);
});
