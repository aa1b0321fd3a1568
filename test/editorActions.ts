import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { getFormation } from '../src/data/formations';
import {
  BENCH_HEADER_HEIGHT,
  BENCH_LIST_HEIGHT,
  BENCH_LIST_INSET,
  getBenchItemWidth,
  PITCH_ORIGIN,
  type Point,
} from '../src/screens/SquadEditor/drag/boardGeometry';
import { EditorPitch } from '../src/screens/SquadEditor/EditorPitch';
import type { SlotRole } from '../src/types/formation';
import type { Squad, SquadSlot } from '../src/types/squad';
import { flushPendingWork, pressControl, renderApp } from './renderApp';

const BOARD_SIZE = { width: 390, height: 600 };
const BENCH_LIST_TOP = BOARD_SIZE.height - BENCH_LIST_HEIGHT;

/** An empty point on the left flank of a 4-3-3, in the wing-back's zone. */
export const LEFT_FLANK: Point = { x: 45, y: 255 };

/** A slot, the bench player at an index of the unscrolled bench, the bench's header, or a point. */
type DragDestination = SlotRole | { benchIndex: number } | 'bench' | Point;

export function getSlotIndex(formationId: string, role: SlotRole) {
  return getFormation(formationId).slots.findIndex((slot) => slot.role === role);
}

/** Jest has no layout engine, so the pitch and the bench appear only after this. */
export async function fireBoardLayout() {
  const board = await screen.findByTestId('board');
  await act(async () => fireEvent(board, 'layout', { nativeEvent: { layout: BOARD_SIZE } }));
}

export async function openEditor(squadName: string) {
  await pressControl(squadName);
  await fireBoardLayout();
}

export async function pressSlot(role: SlotRole) {
  await act(async () => fireEvent.press(screen.getByTestId(`slot-${role}`)));
}

export async function pressSubstitute(playerId: string) {
  await act(async () => fireEvent.press(screen.getByTestId(`bench-${playerId}`)));
}

/** Returns the top center of the slot's box, which is read from the rendered pitch's layout. */
function getSlotOrigin(role: SlotRole): Point {
  const { squad, layout } = screen.UNSAFE_getByType(EditorPitch).props;
  const box = layout.slots[squad.slots.findIndex((slot: SquadSlot) => slot.role === role)];
  return { x: PITCH_ORIGIN.x + box.centerX, y: PITCH_ORIGIN.y + box.top };
}

function getBoardPoint(destination: DragDestination): Point {
  if (destination === 'bench') {
    return { x: BOARD_SIZE.width / 2, y: BENCH_LIST_TOP - BENCH_HEADER_HEIGHT / 2 };
  }
  if (typeof destination === 'string') {
    const { x, y } = getSlotOrigin(destination);
    return { x, y: y + 20 };
  }
  return 'benchIndex' in destination
    ? {
        x: BENCH_LIST_INSET + (destination.benchIndex + 0.5) * getBenchItemWidth(BOARD_SIZE.width),
        y: BENCH_LIST_TOP + BENCH_LIST_HEIGHT / 2,
      }
    : destination;
}

/** Begins the drag gesture of playerId, a starter or a substitute, and returns its controller. */
export async function touchPlayer(playerId: string) {
  const gesture = createGestureController(`drag-${playerId}`);
  const [marker] = screen.UNSAFE_queryAllByProps({ playerId }).filter(({ props }) => props.testID);
  const role = marker?.props.testID.match(/^slot-(.+)/)?.[1];
  const viewTop = role ? getSlotOrigin(role).y : BENCH_LIST_TOP;
  let isActive = false;

  async function dispatchGestureEvent(sendEvent: () => void) {
    await act(async () => sendEvent());
    await flushPendingWork();
  }
  await dispatchGestureEvent(() => gesture.begin());

  return {
    async moveTo(destination: DragDestination) {
      const { x, y } = getBoardPoint(destination);
      const event = { absoluteX: x, y: y - viewTop };
      await dispatchGestureEvent(() =>
        isActive ? gesture.update(event) : gesture.activate(event),
      );
      isActive = true;
    },
    release: () => dispatchGestureEvent(() => gesture.end()),
    cancel: () => dispatchGestureEvent(() => gesture.cancel()),
  };
}

export async function dragPlayer(playerId: string, destination: DragDestination) {
  const gestureController = await touchPlayer(playerId);
  await gestureController.moveTo(destination);
  await gestureController.release();
}

/** Runs one of a control's screen-reader actions. */
export async function runAccessibilityAction(testID: string, actionName: string) {
  await act(async () =>
    fireEvent(screen.getByTestId(testID), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Launches the app with one squad and opens it. */
export async function launchEditor(squad: Squad) {
  const app = await renderApp({ squads: [squad] });
  await openEditor(squad.name);
  return { ...app, loadSquad: async () => (await app.loadStoredSquads())[0] };
}
