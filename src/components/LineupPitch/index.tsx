import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSmallSided } from '../../data/formations';
import { getPitchStyle } from '../../data/pitchStyles';
import { getRoleLabel } from '../../data/roles';
import { DirectionView } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetails } from '../../engine/formatting/details';
import { layoutMarkers } from '../../graphics/pitch/layoutMarkers';
import { getDisplayNames } from '../../engine/squad/displayNames';
import { findMember, getSlot, getSlotRole } from '../../engine/squad/selectors';
import { isNewSigning } from '../../engine/transfer/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { CalendarDate, Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { Pitch } from '../Pitch';
import { EmptySlotMarker, PlayerMarker } from '../PlayerMarker';
import { MarkerHalo } from './MarkerHalo';

interface LineupPitchProps {
  squad: Squad;
  width: number;
  height: number;
  /** The date on which ages are computed. showAges has no effect without it. */
  today?: CalendarDate;
  showAges?: boolean;
  showPositions?: boolean;
  showFlags?: boolean;
  showBackups?: boolean;
  minFontSize?: number;
  highlightedPlayerIds?: readonly string[];
}

/** A read-only pitch with the starters, never mirrored. A small-sided one omits empty slots. */
export const LineupPitch = memo(function LineupPitch({
  squad,
  width,
  height,
  today,
  showAges = false,
  showPositions = false,
  showFlags = false,
  showBackups = true,
  minFontSize,
  highlightedPlayerIds = [],
}: LineupPitchProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { slots } = squad;
  const pitchStyle = getPitchStyle(squad.pitchStyleId);
  const hasDetailLine = showAges || showPositions;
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
        hasDetailLine,
        hasBackupLine,
        minFontSize,
      }),
    [slots, pitchStyle, width, height, hasDetailLine, hasBackupLine, minFontSize],
  );
  const displayNames = getDisplayNames(squad, language);

  function formatDetail({ birthDate }: Player, roleLabel: string): string | null {
    const age = showAges && today && birthDate ? getAge(birthDate, today) : null;
    return joinDetails([showPositions && roleLabel, age]) || null;
  }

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
                minFontSize={layout.minFontSize}
                hasDetailLine={layout.hasDetailLine}
                detail={formatDetail(member.player, roleLabel)}
                flagCode={showFlags ? member.player.nationalityCode : null}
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
