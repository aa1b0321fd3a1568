import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getQuotaChipLabel, QuotaChip } from '../../components/QuotaChip';
import { COMPACT_MAX_TEXT_SCALE, MIN_TOUCH_SIZE, Pressable, useTheme } from '../../design-system';
import { estimateTextWidth } from '../../graphics/text/estimateTextWidth';
import type { QuotaSummary } from '../../types/quota';

interface QuotaButtonProps {
  /** Null while the rule is off. */
  summary: QuotaSummary | null;
  /** The chip drops the counters' names when it would be wider than this. */
  maxWidth: number;
  onPress: () => void;
}

const CHIP_FONT_SIZE = 13;
/** The chip's icon, padding and outline. */
const CHIP_FRAME_WIDTH = 44;
/** Fixed counters, so that the chip keeps its form while the squad changes. */
const SAMPLE_COUNTERS = { foreignCounter: '10/10', youngCounter: '4/4' };

/** The quota chip as a control. It announces each change of the counters to screen readers. */
export function QuotaButton({ summary, maxWidth, onPress }: QuotaButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { textScale } = useTheme();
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
  const fontSize = CHIP_FONT_SIZE * Math.min(textScale, COMPACT_MAX_TEXT_SCALE);
  const fullWidth = estimateTextWidth(fullText, 'textBold', fontSize) + CHIP_FRAME_WIDTH;
  return (
    <Pressable label={label} testID="quota-chip" onPress={onPress} style={styles.button}>
      <QuotaChip summary={summary} isCompact={fullWidth > maxWidth} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
