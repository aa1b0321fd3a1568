import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';

import {
  FONT_FAMILIES,
  INK,
  LIGHT_COLORS,
  OUTLINE_WIDTH,
  PAPER,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { PitchBackdrop } from './PitchBackdrop';
import { ShirtTrio } from './ShirtTrio';

/** The product's name is never translated. */
const NAME_PARTS = ['SQUADSHEET ', 'PRO'] as const;
const MIN_TALL_WINDOW_HEIGHT = 760;
const TALL_SIZES = { shirtHeight: 96, fontSize: 44 };
const SHORT_SIZES = { shirtHeight: 60, fontSize: 34 };

export function ProHero({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { shirtHeight, fontSize } =
    windowHeight >= MIN_TALL_WINDOW_HEIGHT ? TALL_SIZES : SHORT_SIZES;
  return (
    <View style={[styles.hero, { borderColor: colors.outline }]}>
      <PitchBackdrop />
      <ShirtTrio height={shirtHeight} />
      <NativeText
        role="heading"
        aria-label={t('pro.name')}
        allowFontScaling={false}
        style={[styles.name, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {NAME_PARTS[0]}
        <NativeText style={styles.accent}>{NAME_PARTS[1]}</NativeText>
      </NativeText>
      <Text variant="label" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    borderBottomWidth: OUTLINE_WIDTH,
  },
  name: {
    alignSelf: 'stretch',
    marginTop: SPACING.xs,
    fontFamily: FONT_FAMILIES.display,
    textAlign: 'center',
    color: PAPER,
    textShadowColor: INK,
    textShadowOffset: { width: 2, height: 3 },
    // Android draws no text shadow at a radius of 0.
    textShadowRadius: 0.1,
  },
  accent: { color: LIGHT_COLORS.highlight },
  message: { alignSelf: 'stretch', color: PAPER },
});
