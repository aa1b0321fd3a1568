import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '../../design-system';
import { getDisplayNames } from '../../engine/squad/displayNames';
import { getBenchOrder } from '../../engine/squad/selectors';
import type { DropTarget } from '../../engine/squad/resolveDropAction';
import { useFormatters } from '../../i18n/useFormatters';
import type { PlayerDestination } from '../../types/navigation';
import type { Squad } from '../../types/squad';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { BenchStrip } from './BenchStrip';
import { getPitchSize } from './drag/boardGeometry';
import { DragProvider } from './drag/DragProvider';
import { EditorPitch } from './EditorPitch';
import { FillSlotsButton } from './FillSlotsButton';
import { useMarkerLayout } from './useMarkerLayout';

interface BoardProps {
  squad: Squad;
  onPlayerAction: (name: PlayerActionName, playerId: string) => void;
  onDrop: (playerId: string, target: DropTarget) => void;
}

interface BoardSize {
  width: number;
  height: number;
}

/** A smaller board cannot hold eleven markers. */
const MIN_BOARD_HEIGHT = 220;

/** The pitch and the bench, filling the height between the summary and the toolbar. */
export const Board = memo(function Board(props: BoardProps): ReactElement {
  const [size, setSize] = useState<BoardSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers may report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: Math.max(layout.height, MIN_BOARD_HEIGHT) });
    }
  }

  return (
    <View testID="board" onLayout={handleLayout} style={styles.board}>
      {size && <MeasuredBoard {...props} {...size} />}
    </View>
  );
});

function MeasuredBoard({
  squad,
  width,
  height,
  onPlayerAction,
  onDrop,
}: BoardProps & BoardSize): ReactElement {
  const navigation = useAppNavigation();
  const { language } = useFormatters();
  const isBenchMirrored = useTheme().direction === 'rtl';
  const squadId = squad.id;
  const benchPlayerIds = useMemo(() => getBenchOrder(squad), [squad]);
  const markerLayout = useMarkerLayout(squad, getPitchSize(width, height));
  const geometry = useMemo(
    () => ({ width, height, markerLayout, benchPlayerIds, isBenchMirrored }),
    [width, height, markerLayout, benchPlayerIds, isBenchMirrored],
  );
  const displayNames = getDisplayNames(squad, language);

  function openPicker(destination: PlayerDestination): void {
    navigation.navigate('PlayerPicker', { squadId, destination });
  }

  return (
    <DragProvider squad={squad} geometry={geometry} onDrop={onDrop}>
      <EditorPitch
        squad={squad}
        displayNames={displayNames}
        layout={markerLayout}
        onPlayerAction={onPlayerAction}
        onEmptySlotPress={(slotIndex) => openPicker({ kind: 'slot', slotIndex })}
      />
      <FillSlotsButton squad={squad} />
      <BenchStrip
        squad={squad}
        width={width}
        displayNames={displayNames}
        onPlayerAction={onPlayerAction}
        onAddPress={() => openPicker({ kind: 'bench' })}
        onWholeSquadPress={() => navigation.navigate('WholeSquad', { squadId })}
      />
    </DragProvider>
  );
}

const styles = StyleSheet.create({
  // The dragged shirt is drawn above the summary and the toolbar.
  board: { flex: 1, zIndex: 1 },
});
