import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Squad } from '../src/types/squad';
import { pressControl, renderApp, type RenderOptions } from './renderApp';

/** Launches the app and opens the Foreign players page of a squad whose rule is on. */
export async function openForeignPlayers(squad: Squad, options: RenderOptions = {}) {
  const app = await renderApp({ ...options, squads: [squad] });
  await pressControl(squad.name);
  await act(async () => fireEvent.press(await screen.findByTestId('quota-chip')));
  await screen.findByRole('heading', { name: /^foreign players$/i });
  return app;
}

/** Presses Done, and waits until the sheet's exit transition has ended. */
export async function closeSheet() {
  await pressControl('Done');
  await waitFor(() => expect(screen.UNSAFE_queryByType('Modal')).not.toBeOnTheScreen());
}

/** Presses one option of Set status or Count as in the player's sheet, and closes the sheet. */
export async function chooseMemberOption(playerName: string, optionName: string) {
  await pressControl(new RegExp(`^${playerName},`));
  await pressControl(optionName, 'radio');
  await closeSheet();
}

/** The player names on the page, by the heading that they are listed under. */
export function getListedGroups() {
  // The list recycles its rows, so the order of the tree is not the order on screen.
  const cells = screen
    .getByTestId('quota-list')
    .findAll((node) => 'renderItem' in node.props && 'item' in node.props, { deep: false })
    .sort((first, second) => first.props.index - second.props.index);
  const groups: Record<string, string[]> = {};
  let playerNames: string[] = [];
  for (const cell of cells) {
    const heading = within(cell).queryByRole('heading');
    if (heading) {
      playerNames = [];
      groups[heading.props.children] = playerNames;
    } else {
      playerNames.push(
        within(cell).getAllByRole('button')[0].props.accessibilityLabel.split(',')[0],
      );
    }
  }
  return groups;
}
