import type { DisplayCurrency } from '../src/engine/transfer/convertMoney';
import type { SourceTeam } from '../src/types/squad';
import type { Money, TransferTerms } from '../src/types/transfer';

const RATES = [{ currencyCode: 'GBP', unitsPerEuro: 0.86 }];

export const EUROS: DisplayCurrency = { currencyCode: 'EUR', rates: RATES };
export const POUNDS: DisplayCurrency = { currencyCode: 'GBP', rates: RATES };

/** The club of buildClub(). */
export const SOURCE_CLUB: SourceTeam = {
  kind: 'club',
  id: 'club-1',
  nationCode: 'ENG',
  competitionId: 'competition-1',
  season: '2025/26',
};

export function buildMoney(millions: number, currencyCode = 'EUR'): Money {
  return { cents: Math.round(millions * 1e8), currencyCode };
}

/** A permanent transfer with an unknown fee and club. */
export function buildTerms(overrides: Partial<TransferTerms> = {}): TransferTerms {
  return { kind: 'permanent', fee: null, clubName: null, ...overrides };
}
