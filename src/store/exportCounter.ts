import * as v from 'valibot';

import type { AppServices } from '../services/appServices';
import { readStoredValue, writeStoredValue } from './storedValue';

export const EXPORT_COUNT_KEY = 'exportCount';

const EXPORTS_PER_INTERSTITIAL = 3;
const exportCountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export interface ExportCounter {
  /**
   * Counts a finished export of a free user, and shows an interstitial after every
   * EXPORTS_PER_INTERSTITIAL exports. Never rejects.
   */
  recordExport: () => Promise<void>;
}

export function createExportCounter(
  { keyValueStorage, adSlot, logger }: Pick<AppServices, 'keyValueStorage' | 'adSlot' | 'logger'>,
  getIsPro: () => boolean,
): ExportCounter {
  return {
    async recordExport() {
      if (getIsPro()) {
        return;
      }
      try {
        const exportCount =
          ((await readStoredValue(keyValueStorage, EXPORT_COUNT_KEY, exportCountSchema)) ?? 0) + 1;
        await writeStoredValue(keyValueStorage, EXPORT_COUNT_KEY, exportCount);
        if (exportCount % EXPORTS_PER_INTERSTITIAL === 0) {
          await adSlot.showInterstitial();
        }
      } catch (error) {
        // A failed count or ad means that no ad is shown. The export itself has succeeded.
        logger.logError('recordExport', error);
      }
    },
  };
}
