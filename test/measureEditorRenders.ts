import { screen, waitFor } from '@testing-library/react-native';

import { PlayerMarker } from '../src/components/PlayerMarker';
import { buildPlayers, buildSquad } from './builders';
import { launchEditor, LEFT_FLANK, touchPlayer } from './editorActions';

/** Maps every element of the app to its props, which are a new object after each of its renders. */
function capturePropsByElement() {
  return new Map(screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]));
}

function listRenderedElements(previousProps: ReturnType<typeof capturePropsByElement>) {
  return screen.UNSAFE_root.findAll((element) => previousProps.get(element) !== element.props);
}

/** Drags one starter across the bench and the pitch and swaps them with another. Runs under Jest. */
export async function measureEditorRenders() {
  const squad = buildSquad({ starters: buildPlayers(11), bench: buildPlayers(5, 'substitute') });
  await launchEditor(squad);
  await waitFor(() => expect(screen.queryByTestId('tap-blocker')).not.toBeOnTheScreen());

  const gestureController = await touchPlayer('player-2');
  const propsBeforeDrag = capturePropsByElement();
  for (const destination of ['GK', LEFT_FLANK, 'bench', { benchIndex: 1 }, 'ST', 'RB'] as const) {
    await gestureController.moveTo(destination);
  }
  const dragRenderCount = listRenderedElements(propsBeforeDrag).length;

  await gestureController.release();
  const swapMarkerNames = listRenderedElements(propsBeforeDrag)
    .filter((element) => element.type === PlayerMarker.type)
    .map((element) => element.props.name);

  return { dragRenderCount, swapMarkerNames };
}
