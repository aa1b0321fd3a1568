import type { RuleValues } from '../../types/quota';

/** Returns "10+4", or "10" without a young limit, or null when foreignMax is unlimited. */
export function formatLimits({ foreignMax, youngForeignMax }: RuleValues): string | null {
  if (foreignMax === null) {
    return null;
  }
  return youngForeignMax ? `${foreignMax}+${youngForeignMax}` : String(foreignMax);
}
