import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK, PAPER } from '../../design-system';
import type { FittedNameLabel } from '../../graphics/pitch/fitNameLabel';
import { GraphicText } from '../Graphic/GraphicText';

interface NameLabelProps {
  label: FittedNameLabel;
  maxWidth: number;
  fontSize: number;
}

export function NameLabel({ label, maxWidth, fontSize }: NameLabelProps): ReactElement {
  const { lines, nameFontSize, lineHeight } = label;
  return (
    <View
      testID="marker-name"
      style={[
        styles.plate,
        {
          maxWidth,
          height: label.height,
          borderWidth: label.borderWidth,
          borderRadius: fontSize * 0.22,
          paddingBottom: fontSize * 0.02,
          paddingHorizontal: label.horizontalPadding,
        },
      ]}
    >
      <GraphicText
        font="heading"
        fontSize={nameFontSize}
        lineHeight={lineHeight}
        lineCount={lines.length}
        color={INK}
      >
        {lines.join('\n')}
      </GraphicText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { justifyContent: 'center', borderColor: INK, backgroundColor: PAPER },
});
