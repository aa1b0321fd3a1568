import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { buildSquad } from '../../../test/builders';
import { openEditor } from '../../../test/editorActions';
import { pressControl, renderApp } from '../../../test/renderApp';

const SQUAD = buildSquad();

function getTopScreenProps() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props;
}

describe('the back swipe starts only at the edge', () => {
  beforeEach(async () => {
    await renderApp({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
  });

  it('in the editor, where players are dragged', () => {
    expect(getTopScreenProps().fullScreenSwipeEnabled).toBe(false);
  });

  it.each(['Badge', 'Share'])('on the %s screen, which has color sliders', async (buttonName) => {
    const editorId = getTopScreenProps().screenId;

    await pressControl(buttonName);

    expect(getTopScreenProps().screenId).not.toBe(editorId);
    expect(getTopScreenProps().fullScreenSwipeEnabled).toBe(false);
  });
});
