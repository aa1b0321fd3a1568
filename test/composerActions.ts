import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Squad } from '../src/types/squad';
import { pressControl, renderApp, type RenderOptions } from './renderApp';

export async function navigateToComposer(squadName: string) {
  await pressControl(squadName);
  await pressControl('Share');
}

export async function renderComposer(squad: Squad, options: RenderOptions = {}) {
  const app = await renderApp({ squads: [squad], ...options });
  await navigateToComposer(squad.name);
  return app;
}

/** Every text of the view that an export captures, in drawing order. */
export function getImageTexts(root = screen.getByTestId('capture-target')): string[] {
  return within(root)
    .queryAllByText(/./, { includeHiddenElements: true })
    .map((element) => element.children.join(''));
}

export function queryImageElements(testID: string | RegExp) {
  return within(screen.getByTestId('capture-target')).queryAllByTestId(testID, {
    includeHiddenElements: true,
  });
}

/** Title and Subtitle each label both a field and a switch. */
export async function typeComposerText(label: string, text: string) {
  const field = screen.getAllByLabelText(label).find(({ props }) => props.onChangeText);
  await act(async () => fireEvent.changeText(field, text));
}
