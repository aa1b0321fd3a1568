import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { PlayerMarker } from '../../components/PlayerMarker';
import { DURATIONS_MS, MIN_TOUCH_SIZE } from '../../design-system';
import { isNewSigning } from '../../engine/transfer/selectors';
import type { MarkerBox, MarkerLayout } from '../../graphics/pitch/layoutMarkers';
import type { Kit } from '../../types/badge';
import type { SlotRole } from '../../types/formation';
import type { ForeignCategory } from '../../types/quota';
import type { MemberStatus, SquadMember } from '../../types/squad';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { PITCH_ORIGIN, type Point } from './drag/boardGeometry';
import { DraggablePlayer } from './DraggablePlayer';

interface StarterMarkerProps {
  member: SquadMember;
  isCaptain: boolean;
  name: string;
  label: string;
  foreignCategory: ForeignCategory | null;
  kit: Kit;
  role: SlotRole;
  slotIndex: number;
  layout: MarkerLayout;
  box: MarkerBox;
  backupName: string | undefined;
  backupStatus: MemberStatus | undefined;
  backupCount: number;
  onAction: (name: PlayerActionName, playerId: string) => void;
}

const RETURN_DELAY_MS = DURATIONS_MS.sheet;
const MOVE_TIMING = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };

/** Keyed by player, so that it animates to its new box after a swap or a formation change. */
export const StarterMarker = memo(function StarterMarker({
  member,
  isCaptain,
  name,
  label,
  foreignCategory,
  kit,
  role,
  slotIndex,
  layout,
  box,
  backupName,
  backupStatus,
  backupCount,
  onAction,
}: StarterMarkerProps): ReactElement {
  const centerX = useSharedValue(box.centerX);
  const top = useSharedValue(box.top);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: centerX.get() }, { translateY: top.get() }],
  }));

  useEffect(() => {
    centerX.set(withTiming(box.centerX, MOVE_TIMING));
    top.set(withTiming(box.top, MOVE_TIMING));
  }, [centerX, top, box.centerX, box.top]);

  const moveToDropPosition = (position: Point): void => {
    'worklet';
    centerX.set(position.x - PITCH_ORIGIN.x);
    top.set(position.y - PITCH_ORIGIN.y - layout.shirtSize / 2);
    // A drop that leaves box unchanged does not run the effect, so schedule the return here.
    centerX.set(withDelay(RETURN_DELAY_MS, withTiming(box.centerX, MOVE_TIMING)));
    top.set(withDelay(RETURN_DELAY_MS, withTiming(box.top, MOVE_TIMING)));
  };

  const width = Math.max(box.width, MIN_TOUCH_SIZE);
  return (
    <Animated.View style={[styles.anchor, { start: -width / 2 }, positionStyle]}>
      <DraggablePlayer
        playerId={member.player.id}
        slotIndex={slotIndex}
        label={label}
        isCaptain={isCaptain}
        testID={`slot-${role}`}
        style={[styles.control, { width }]}
        onAction={onAction}
        onPitchDrop={moveToDropPosition}
      >
        <PlayerMarker
          testID="pitch-marker"
          name={name}
          kit={kit}
          kitNumber={member.kitNumber}
          status={member.status}
          isSigning={isNewSigning(member)}
          isCaptain={isCaptain}
          foreignCategory={foreignCategory}
          isGoalkeeper={role === 'GK'}
          shirtSize={layout.shirtSize}
          fontSize={layout.fontSize}
          labelWidth={box.width}
          backupName={backupName}
          backupStatus={backupStatus}
          backupCount={backupCount}
        />
      </DraggablePlayer>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0 },
  control: { alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});
