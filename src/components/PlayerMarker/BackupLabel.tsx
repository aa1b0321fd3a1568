import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import { LABEL_RATIOS } from '../../graphics/pitch/markerMetrics';
import { fitFontSize } from '../../graphics/text/fitText';
import type { MemberStatus } from '../../types/squad';
import { GraphicText } from '../Graphic/GraphicText';
import { StatusIcon } from '../StatusIcon';

interface BackupLabelProps {
  /** The first backup's name. */
  name: string;
  /** The first backup's status. */
  status: MemberStatus;
  /** All backups of the slot, the named one included. */
  backupCount: number;
  maxWidth: number;
  /** The font size of the marker's name label. */
  fontSize: number;
}

export function BackupLabel({
  name,
  status,
  backupCount,
  maxWidth,
  fontSize,
}: BackupLabelProps): ReactElement {
  const suffix = backupCount > 1 ? `+${backupCount - 1}` : '';
  const padding = fontSize * 0.24;
  const maxFontSize = fontSize * LABEL_RATIOS.backupFontSize;
  const iconSize = status === 'none' ? 0 : maxFontSize;
  const fittedFontSize = fitFontSize({
    text: `${name} ${suffix}`,
    font: 'heading',
    maxWidth: maxWidth - 2 * padding - iconSize,
    maxFontSize,
    minFontSize: maxFontSize * 0.7,
  });
  return (
    <View
      testID="marker-backup"
      style={[
        styles.plate,
        {
          maxWidth,
          height: fontSize * LABEL_RATIOS.backupHeight,
          gap: fittedFontSize * 0.2,
          paddingHorizontal: padding,
          paddingBottom: fontSize * 0.08,
          borderBottomLeftRadius: padding,
          borderBottomRightRadius: padding,
        },
      ]}
    >
      <StatusIcon status={status} size={iconSize} />
      <View style={styles.name}>
        <GraphicText font="heading" fontSize={fittedFontSize} color={PAPER}>
          {name}
        </GraphicText>
      </View>
      {suffix !== '' && (
        <GraphicText font="heading" fontSize={fittedFontSize} color={LIGHT_COLORS.highlight}>
          {suffix}
        </GraphicText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexDirection: 'row', alignItems: 'center', backgroundColor: INK },
  name: { flexShrink: 1 },
});
