import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design-system';
import { getMeterCells } from '../../engine/quota/meterCells';
import type { QuotaSummary } from '../../types/quota';
import { QuotaCounter } from './QuotaCounter';

interface QuotaCountersProps {
  summary: QuotaSummary;
  /** Puts the counters side by side, in smaller type. */
  isCompact?: boolean;
}

/** A rule without young capacity has one counter. */
export function QuotaCounters({ summary, isCompact = false }: QuotaCountersProps): ReactElement {
  const cells = getMeterCells(summary);
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <QuotaCounter
        category="foreign"
        count={summary.foreignCount}
        maxCount={summary.foreignMax}
        cells={cells.foreign}
        isCompact={isCompact}
      />
      {cells.youngForeign && (
        <QuotaCounter
          category="youngForeign"
          count={summary.youngForeignCount}
          maxCount={summary.youngForeignMax}
          cells={cells.youngForeign}
          isCompact={isCompact}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.md },
});
