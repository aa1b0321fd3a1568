import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import type { FittedBackupLabel } from '../../graphics/pitch/fitBackupLabel';
import type { MemberStatus } from '../../types/squad';
import { GraphicText } from '../Graphic/GraphicText';
import { StatusIcon } from '../StatusIcon';

interface BackupLabelProps {
  label: FittedBackupLabel;
  /** The first backup's status. */
  status: MemberStatus;
  maxWidth: number;
}

export function BackupLabel({ label, status, maxWidth }: BackupLabelProps): ReactElement {
  const { lines, suffix, nameFontSize, horizontalPadding } = label;
  return (
    <View
      testID="marker-backup"
      style={[
        styles.plate,
        {
          maxWidth,
          height: label.height,
          gap: label.gap,
          paddingHorizontal: horizontalPadding,
          paddingBottom: nameFontSize * 0.1,
          borderBottomLeftRadius: horizontalPadding,
          borderBottomRightRadius: horizontalPadding,
        },
      ]}
    >
      <StatusIcon status={status} size={label.iconSize} />
      <View style={styles.name}>
        <GraphicText
          font="heading"
          fontSize={nameFontSize}
          lineHeight={nameFontSize}
          lineCount={lines.length}
          color={PAPER}
        >
          {lines.join('\n')}
        </GraphicText>
      </View>
      {suffix !== '' && (
        <GraphicText font="heading" fontSize={nameFontSize} color={LIGHT_COLORS.highlight}>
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
