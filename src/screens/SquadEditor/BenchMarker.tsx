import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerMarker } from '../../components/PlayerMarker';
import { COMPACT_MAX_TEXT_SCALE, SPACING, useTheme } from '../../design-system';
import { isNewSigning } from '../../engine/transfer/selectors';
import type { Kit } from '../../types/badge';
import type { SquadMember } from '../../types/squad';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { BENCH_LIST_HEIGHT } from './drag/boardGeometry';
import { DropHighlight } from './drag/DropHighlight';
import { DraggablePlayer } from './DraggablePlayer';

interface BenchMarkerProps {
  member: SquadMember;
  isCaptain: boolean;
  name: string;
  label: string;
  kit: Kit;
  width: number;
  onAction: (name: PlayerActionName, playerId: string) => void;
}

const SHIRT_SIZE = 40;
const FONT_SIZE = 13;

export const BenchMarker = memo(function BenchMarker({
  member,
  isCaptain,
  name,
  label,
  kit,
  width,
  onAction,
}: BenchMarkerProps): ReactElement {
  const { textScale } = useTheme();
  const { player, kitNumber, status } = member;
  return (
    <View>
      <DropHighlight
        target={{ type: 'benchPlayer', playerId: player.id }}
        style={StyleSheet.absoluteFill}
      />
      <DraggablePlayer
        playerId={player.id}
        slotIndex={null}
        label={label}
        isCaptain={isCaptain}
        testID={`bench-${player.id}`}
        style={[styles.control, { width }]}
        onAction={onAction}
      >
        <PlayerMarker
          name={name}
          kit={kit}
          kitNumber={kitNumber}
          status={status}
          isCaptain={isCaptain}
          isSigning={isNewSigning(member)}
          isDimmed={status === 'outgoing'}
          isGoalkeeper={player.position === 'GK'}
          shirtSize={SHIRT_SIZE}
          fontSize={FONT_SIZE * Math.min(textScale, COMPACT_MAX_TEXT_SCALE)}
          labelWidth={width - SPACING.xs}
        />
      </DraggablePlayer>
    </View>
  );
});

const styles = StyleSheet.create({
  control: { alignItems: 'center', height: BENCH_LIST_HEIGHT },
});
