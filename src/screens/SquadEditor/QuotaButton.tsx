import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { QuotaChip, useQuotaChipLabel } from '../../components/QuotaChip';
import { MIN_TOUCH_SIZE, Pressable, useContentColumn, useTheme } from '../../design-system';
import type { QuotaSummary } from '../../types/quota';

interface QuotaButtonProps {
  /** Null while the rule is off. */
  summary: QuotaSummary | null;
  onPress: () => void;
}

/** Below this window width, relative to the text scale, the chip omits the counters' names. */
const MIN_WIDTH_FOR_NAMES = 560;

/** The quota chip as a control. It announces each change of the counters to screen readers. */
export function QuotaButton({ summary, onPress }: QuotaButtonProps): ReactElement | null {
  const getQuotaChipLabel = useQuotaChipLabel();
  const { textScale } = useTheme();
  const isCompact = useContentColumn().width / textScale < MIN_WIDTH_FOR_NAMES;
  const label = summary && getQuotaChipLabel(summary);
  const announcedLabelRef = useRef(label);

  useEffect(() => {
    if (label !== null && label !== announcedLabelRef.current) {
      AccessibilityInfo.announceForAccessibility(label);
    }
    announcedLabelRef.current = label;
  }, [label]);

  if (summary === null || label === null) {
    return null;
  }
  return (
    <Pressable label={label} testID="quota-chip" onPress={onPress} style={styles.button}>
      <QuotaChip summary={summary} isCompact={isCompact} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
});
