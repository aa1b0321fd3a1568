import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DirectionView, OPACITIES } from '../../design-system';
import { fitBackupLabel, type BackupContent } from '../../graphics/pitch/fitBackupLabel';
import { fitNameLabel } from '../../graphics/pitch/fitNameLabel';
import { fitPlayerMarker } from '../../graphics/pitch/fitPlayerMarker';
import { fitShirtText } from '../../graphics/pitch/fitShirtText';
import type { Kit } from '../../types/badge';
import { ROLE_LABELS } from '../../types/formation';
import type { ForeignCategory } from '../../types/quota';
import type { MemberStatus } from '../../types/squad';
import { CaptainIcon } from '../CaptainIcon';
import { EmptyShirt, Shirt } from '../Shirt';
import { StatusIcon } from '../StatusIcon';
import { BackupLabel } from './BackupLabel';
import { NameLabel } from './NameLabel';
import { QuotaMark } from './QuotaMark';
import { SigningTag } from './SigningTag';

interface MarkerProps {
  shirtSize: number;
  labelWidth: number;
  fontSize: number;
  backupName?: string | null;
  backupStatus?: MemberStatus;
  /** All backups of the slot, the named one included. */
  backupCount?: number;
  testID?: string;
}

interface PlayerMarkerProps extends MarkerProps {
  name: string;
  kit: Kit;
  kitNumber: number | null;
  isGoalkeeper?: boolean;
  isCaptain?: boolean;
  isSigning?: boolean;
  /** Dims the shirt only, so that the name keeps its contrast. */
  isDimmed?: boolean;
  status?: MemberStatus;
  foreignCategory?: ForeignCategory | null;
}

function getBackupContent(
  name: string | null,
  status: MemberStatus,
  backupCount: number,
): BackupContent | null {
  return name === null ? null : { name, hasStatusIcon: status !== 'none', backupCount };
}

/** A shirt above its labels, labelWidth wide and at most getMarkerHeight() tall. */
export const PlayerMarker = memo(function PlayerMarker({
  name,
  kit,
  kitNumber,
  shirtSize,
  labelWidth,
  fontSize,
  isGoalkeeper = false,
  isCaptain = false,
  isSigning = false,
  isDimmed = false,
  status = 'none',
  foreignCategory = null,
  backupName = null,
  backupStatus = 'none',
  backupCount = 1,
  testID,
}: PlayerMarkerProps): ReactElement {
  const {
    nameLabel,
    backupLabel,
    shirtSize: fittedShirtSize,
    visibleShirtHeight,
  } = fitPlayerMarker({
    name,
    backup: getBackupContent(backupName, backupStatus, backupCount),
    maxShirtSize: shirtSize,
    maxWidth: labelWidth,
    fontSize,
  });
  const overhang = Math.min(shirtSize * 0.2, Math.max(0, (labelWidth - shirtSize) / 2));
  const iconSize = Math.max(
    fittedShirtSize * 0.38,
    Math.min(fontSize * 1.3, fittedShirtSize * 0.55),
  );
  return (
    <DirectionView direction="ltr" testID={testID} style={[styles.marker, { width: labelWidth }]}>
      <View style={{ height: visibleShirtHeight }}>
        <View style={isDimmed && styles.dimmed}>
          <Shirt
            kit={kit}
            size={fittedShirtSize}
            kitNumber={kitNumber}
            isGoalkeeper={isGoalkeeper}
          />
        </View>
        {foreignCategory !== null && (
          <View style={[styles.accessory, { end: -overhang * 0.3, top: fittedShirtSize * 0.52 }]}>
            <QuotaMark category={foreignCategory} size={fittedShirtSize * 0.36} />
          </View>
        )}
        {isCaptain && (
          <View style={[styles.accessory, { start: -overhang * 0.7 }]}>
            <CaptainIcon size={iconSize} />
          </View>
        )}
        {(isSigning || status !== 'none') && (
          <View style={[styles.accessory, styles.marks, { end: -overhang * 0.7 }]}>
            {isSigning && <SigningTag minHeight={iconSize * 0.85} />}
            <StatusIcon status={status} size={iconSize} />
          </View>
        )}
      </View>
      <NameLabel label={nameLabel} maxWidth={labelWidth} fontSize={fontSize} />
      {backupLabel && (
        <BackupLabel label={backupLabel} status={backupStatus} maxWidth={labelWidth} />
      )}
    </DirectionView>
  );
});

interface EmptySlotMarkerProps extends MarkerProps {
  roleLabel: string;
  color: string;
}

/** A slot with no starter, which may still have backups. */
export const EmptySlotMarker = memo(function EmptySlotMarker({
  roleLabel,
  color,
  shirtSize,
  labelWidth,
  fontSize,
  backupName = null,
  backupStatus = 'none',
  backupCount = 1,
  testID,
}: EmptySlotMarkerProps): ReactElement {
  const { t } = useTranslation();
  // Every role is checked, so that all empty slots of a pitch place their roles alike.
  const isRoleOnShirt = ROLE_LABELS.every(
    (role) => fitShirtText(t(`common.role.${role}`), 'role', shirtSize) !== null,
  );
  const backup = getBackupContent(backupName, backupStatus, backupCount);
  // An extra line and a role below the shirt both need the height of the name label.
  const backupLabel =
    backup && fitBackupLabel({ ...backup, maxWidth: labelWidth, fontSize, canWrap: isRoleOnShirt });
  return (
    <DirectionView direction="ltr" testID={testID} style={[styles.marker, { width: labelWidth }]}>
      <EmptyShirt size={shirtSize} color={color} label={isRoleOnShirt ? roleLabel : undefined} />
      {!isRoleOnShirt && (
        <NameLabel
          label={fitNameLabel({ name: roleLabel, maxWidth: labelWidth, fontSize })}
          maxWidth={labelWidth}
          fontSize={fontSize}
        />
      )}
      {backupLabel && (
        <BackupLabel label={backupLabel} status={backupStatus} maxWidth={labelWidth} />
      )}
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  marker: { alignItems: 'center', pointerEvents: 'none' },
  accessory: { position: 'absolute' },
  dimmed: { opacity: OPACITIES.muted },
  marks: { flexDirection: 'row' },
});
