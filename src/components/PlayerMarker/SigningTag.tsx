import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS } from '../../design-system';
import { MIN_FONT_SIZE } from '../../graphics/text/minFontSize';
import { useFormatters } from '../../i18n/useFormatters';
import { GraphicText } from '../Graphic/GraphicText';

const FONT_TO_HEIGHT_RATIO = 0.66;

/** "New" on a yellow plate, which ignores the theme like the shirt under it. */
export function SigningTag({ minHeight }: { minHeight: number }): ReactElement {
  const { t } = useTranslation();
  const { toUpperCase } = useFormatters();
  const fontSize = Math.max(MIN_FONT_SIZE, minHeight * FONT_TO_HEIGHT_RATIO);
  const height = fontSize / FONT_TO_HEIGHT_RATIO;
  return (
    <View
      testID="signing-tag"
      style={[
        styles.plate,
        {
          height,
          paddingHorizontal: height * 0.18,
          borderWidth: height * 0.09,
          borderRadius: height * 0.2,
        },
      ]}
    >
      <GraphicText font="display" fontSize={fontSize} color={INK}>
        {toUpperCase(t('transfers.new'))}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { justifyContent: 'center', borderColor: INK, backgroundColor: LIGHT_COLORS.highlight },
});
