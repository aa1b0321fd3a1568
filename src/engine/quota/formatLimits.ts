import type { ForeignRule } from '../../types/quota';

/** Returns "10+4", or "10" for a rule without young capacity. */
export function formatLimits({
  foreignMax,
  youngForeignMax,
}: Pick<ForeignRule, 'foreignMax' | 'youngForeignMax'>): string {
  return youngForeignMax === 0 ? String(foreignMax) : `${foreignMax}+${youngForeignMax}`;
}
