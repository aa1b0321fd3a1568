import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';

import { getQuotaChipLabel, QuotaChip } from '../../components/QuotaChip';
import { MIN_TOUCH_SIZE, Pressable, useTheme } from '../../design-system';
import { estimateTextWidth } from '../../engine/text/estimateTextWidth';
import type { QuotaSummary } from '../../types/quota';

interface QuotaButtonProps {
  /** Null while the rule is off. */
  summary: QuotaSummary | null;
  onPress: () => void;
}

const CHIP_FONT_SIZE = 14;
/** The margins, the badge, the statistics and the chip's own icon and padding. */
const RESERVED_WIDTH = 225;
const SAMPLE_COUNTERS = { foreignCounter: '10/10', youngCounter: '4/4' };

/** The quota chip as a control. It announces each change of the counters to screen readers. */
export function QuotaButton({ summary, onPress }: QuotaButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const label = summary && getQuotaChipLabel(summary, t);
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
  const fullText = t('common.quotaChip.foreignAndYoung', SAMPLE_COUNTERS);
  const fullTextWidth = estimateTextWidth(fullText, 'textBold', CHIP_FONT_SIZE * textScale);
  return (
    <Pressable label={label} testID="quota-chip" onPress={onPress} style={styles.button}>
      <QuotaChip summary={summary} isCompact={fullTextWidth > windowWidth - RESERVED_WIDTH} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
