import type { ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, type FontRole } from '../../design-system';
import { needsSystemFont } from '../../graphics/text/needsSystemFont';
import { getTextBleed } from '../../graphics/text/getTextBleed';
import { MIN_FONT_SIZE } from '../../graphics/text/minFontSize';

interface GraphicTextProps {
  font: FontRole;
  fontSize: number;
  color: string;
  lineHeight?: number;
  lineCount?: number;
  children: string | number;
}

/**
 * Android rounds a font size up to a whole pixel, which would widen text that was fitted. It is
 * rounded down instead, unless that would take it below MIN_FONT_SIZE.
 */
function getRenderedFontSize(fontSize: number): number {
  if (Platform.OS !== 'android') {
    return fontSize;
  }
  const pixelRatio = PixelRatio.get();
  const pixelSize = fontSize * pixelRatio;
  const wouldCrossMinimum =
    fontSize >= MIN_FONT_SIZE && Math.floor(pixelSize) < MIN_FONT_SIZE * pixelRatio;
  const pixelCount = wouldCrossMinimum ? Math.ceil(pixelSize) : Math.floor(pixelSize);
  return (pixelCount - 0.01) / pixelRatio;
}

/** Text inside a drawing. The caller fits it, so it ignores the system's text scale. */
export function GraphicText({
  font,
  fontSize,
  color,
  lineHeight = fontSize * 1.2,
  lineCount = 1,
  children,
}: GraphicTextProps): ReactElement {
  // The padding keeps accents and descenders inside the text's box, and the margin cancels its size.
  const { top, bottom } = getTextBleed(fontSize, lineHeight);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[
        styles.text,
        needsSystemFont(String(children)) ? styles.systemFont : { fontFamily: FONT_FAMILIES[font] },
        { fontSize: getRenderedFontSize(fontSize), lineHeight, color },
        { paddingTop: top, marginTop: -top, paddingBottom: bottom, marginBottom: -bottom },
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0, textAlign: 'center', includeFontPadding: false },
  systemFont: { fontWeight: '700' },
});
