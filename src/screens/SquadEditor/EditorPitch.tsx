import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pitch } from '../../components/Pitch';
import { EmptySlotMarker } from '../../components/PlayerMarker';
import { getPitchStyle } from '../../data/pitchStyles';
import { getRoleLabel } from '../../data/roles';
import { Card, DirectionView, MIN_TOUCH_SIZE, Pressable, RADII } from '../../design-system';
import type { MarkerLayout } from '../../graphics/pitch/layoutMarkers';
import { findForeignCategory } from '../../engine/quota/quotaSummary';
import { findMember, getSlot, getSlotRole } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';
import { getSlotLabel } from '../../i18n/lineupLabels';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { PITCH_MARGIN } from './drag/boardGeometry';
import { DropHighlight } from './drag/DropHighlight';
import { StarterMarker } from './StarterMarker';

interface EditorPitchProps {
  squad: Squad;
  displayNames: Readonly<Record<string, string>>;
  layout: MarkerLayout;
  onPlayerAction: (name: PlayerActionName, playerId: string) => void;
  onEmptySlotPress: (slotIndex: number) => void;
}

/** The highlight is larger than the dragged shirt, so that it is visible around the pointer. */
const HIGHLIGHT_TO_SHIRT_RATIO = 2;

const SlotHighlights = memo(function SlotHighlights({
  layout,
}: {
  layout: MarkerLayout;
}): ReactElement[] {
  const size = layout.shirtSize * HIGHLIGHT_TO_SHIRT_RATIO;
  return layout.slots.map(({ centerX, centerY }, slotIndex) => (
    <DropHighlight
      key={slotIndex}
      target={{ type: 'slot', slotIndex }}
      style={{
        start: centerX - size / 2,
        top: centerY - size / 2,
        width: size,
        height: size,
        borderRadius: RADII.pill,
      }}
    />
  ));
});

export function EditorPitch({
  squad,
  displayNames,
  layout,
  onPlayerAction,
  onEmptySlotPress,
}: EditorPitchProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { width, height } = layout;
  return (
    <Card style={styles.card}>
      <DirectionView direction="ltr" testID="editor-pitch" style={{ width, height }}>
        <Pitch pitchStyleId={squad.pitchStyleId} width={width} height={height} kit={squad.badge} />
        <SlotHighlights layout={layout} />
        {layout.slots.map((box, slotIndex) => {
          const { playerId, backupPlayerIds } = getSlot(squad, slotIndex);
          const member = findMember(squad, playerId);
          const role = getSlotRole(squad, slotIndex);
          const label = getSlotLabel(squad, slotIndex, t, language);
          const [firstBackupId] = backupPlayerIds;
          const backupProps = {
            backupName: firstBackupId && displayNames[firstBackupId],
            backupStatus: findMember(squad, firstBackupId ?? null)?.status,
            backupCount: backupPlayerIds.length,
          };
          return member ? (
            <StarterMarker
              key={`player-${member.player.id}`}
              {...backupProps}
              member={member}
              isCaptain={member.player.id === squad.captainId}
              name={displayNames[member.player.id] ?? member.player.shortName}
              label={label}
              foreignCategory={findForeignCategory(squad, member)}
              kit={squad.badge}
              role={role}
              slotIndex={slotIndex}
              layout={layout}
              box={box}
              onAction={onPlayerAction}
            />
          ) : (
            <Pressable
              key={role}
              label={label}
              testID={`slot-${role}`}
              onPress={() => onEmptySlotPress(slotIndex)}
              style={[styles.emptySlot, { start: box.left, top: box.top }]}
            >
              <EmptySlotMarker
                {...backupProps}
                testID="pitch-marker"
                roleLabel={t(`common.role.${getRoleLabel(role)}`)}
                color={getPitchStyle(squad.pitchStyleId).foregroundColor}
                shirtSize={layout.shirtSize}
                fontSize={layout.fontSize}
                labelWidth={box.width}
              />
            </Pressable>
          );
        })}
      </DirectionView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PITCH_MARGIN },
  emptySlot: { position: 'absolute', minHeight: MIN_TOUCH_SIZE },
});
