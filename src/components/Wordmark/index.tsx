import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS, useTheme } from '../../design-system';

/** The app's name is never translated. */
const NAME_PARTS = ['SQUAD', 'SHEET'] as const;

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <Text role="heading" allowFontScaling={false} style={[styles.wordmark, { color: colors.text }]}>
      {NAME_PARTS[0]}
      <Text style={{ color: colors.primary }}>{NAME_PARTS[1]}</Text>
    </Text>
  );
}

const { fontSize } = TEXT_VARIANTS.display;
const LINE_HEIGHT_RATIO = 1.25;

const styles = StyleSheet.create({
  wordmark: {
    fontFamily: FONT_FAMILIES.display,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
  },
});
