import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSmallSided } from '../../data/formations';
import { getPitchStyle } from '../../data/pitchStyles';
import { getRoleLabel } from '../../data/roles';
import { DirectionView } from '../../design-system';
import { layoutMarkers } from '../../graphics/pitch/layoutMarkers';
import { getDisplayNames } from '../../engine/squad/displayNames';
import { findMember, getSlot, getSlotRole } from '../../engine/squad/selectors';
import { isNewSigning } from '../../engine/transfer/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';
import { Pitch } from '../Pitch';
import { EmptySlotMarker, PlayerMarker } from '../PlayerMarker';
import { MarkerHalo } from './MarkerHalo';

interface LineupPitchProps {
  squad: Squad;
  width: number;
  height: number;
  showBackups?: boolean;
  highlightedPlayerIds?: readonly string[];
}

/** A read-only pitch with the starters, never mirrored. A small-sided one omits empty slots. */
export const LineupPitch = memo(function LineupPitch({
  squad,
  width,
  height,
  showBackups = true,
  highlightedPlayerIds = [],
}: LineupPitchProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { slots } = squad;
  const pitchStyle = getPitchStyle(squad.pitchStyleId);
  const hasBackupLine = useMemo(
    () => squad.slots.map((slot) => showBackups && slot.backupPlayerIds.length > 0),
    [squad.slots, showBackups],
  );
  const layout = useMemo(
    () =>
      layoutMarkers({
        formation: { slots },
        pitchStyle,
        width,
        height,
        hasBackupLine,
      }),
    [slots, pitchStyle, width, height, hasBackupLine],
  );
  const displayNames = getDisplayNames(squad, language);

  return (
    <DirectionView direction="ltr" testID="lineup-pitch" style={{ width, height }}>
      <Pitch pitchStyleId={pitchStyle.id} width={width} height={height} kit={squad.badge} />
      {layout.slots.map((box, slotIndex) => {
        const { playerId, backupPlayerIds } = getSlot(squad, slotIndex);
        const member = findMember(squad, playerId);
        if (!member && isSmallSided(squad)) {
          return null;
        }
        const role = getSlotRole(squad, slotIndex);
        const roleLabel = t(`common.role.${getRoleLabel(role)}`);
        const [firstBackupId] = backupPlayerIds;
        const markerProps = {
          testID: `lineup-marker-${role}`,
          shirtSize: layout.shirtSize,
          fontSize: layout.fontSize,
          labelWidth: box.width,
          backupName:
            showBackups && firstBackupId !== undefined ? displayNames[firstBackupId] : null,
          backupStatus: findMember(squad, firstBackupId ?? null)?.status,
          backupCount: backupPlayerIds.length,
        };
        return (
          <View key={role} style={[styles.slot, { start: box.left, top: box.top }]}>
            {member && highlightedPlayerIds.includes(member.player.id) && (
              <MarkerHalo shirtSize={layout.shirtSize} />
            )}
            {member ? (
              <PlayerMarker
                {...markerProps}
                name={displayNames[member.player.id] ?? member.player.shortName}
                kit={squad.badge}
                kitNumber={member.kitNumber}
                isGoalkeeper={role === 'GK'}
                isCaptain={member.player.id === squad.captainId}
                status={member.status}
                isSigning={isNewSigning(member)}
              />
            ) : (
              <EmptySlotMarker
                {...markerProps}
                roleLabel={roleLabel}
                color={pitchStyle.foregroundColor}
              />
            )}
          </View>
        );
      })}
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
});
