import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildPlayer, buildSquad } from '../../../../test/builders';
import {
  getImageTexts,
  navigateToComposer,
  queryImageElements,
  renderComposer,
  typeComposerText,
} from '../../../../test/composerActions';
import { pressControl } from '../../../../test/renderApp';
import { layoutContent } from '../../../graphics/image/layoutContent';

jest.mock('../../../graphics/image/layoutContent', () => {
  const actualExports = jest.requireActual('../../../graphics/image/layoutContent');
  return { ...actualExports, layoutContent: jest.fn(actualExports.layoutContent) };
});

const squad = buildSquad({ starters: [buildPlayer({ id: 'Valcourt' })], foreignCount: 2 });

function setKeyboardVisible(isVisible: boolean) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible }));
}

afterEach(() => setKeyboardVisible(false));

describe('title and subtitle', () => {
  it('draws a typed title', async () => {
    await renderComposer(squad);

    await typeComposerText('Title', 'Derby day');

    expect(getImageTexts()).toContain('DERBY DAY');
  });

  it('keeps the case of a title that capitals would misspell', async () => {
    await renderComposer(squad);

    await typeComposerText('Title', 'Beşiktaş');

    expect(getImageTexts()).toContain('Beşiktaş');
  });

  it('does not redraw the players for a keystroke', async () => {
    await renderComposer(squad);
    jest.mocked(layoutContent).mockClear();

    await typeComposerText('Title', 'Derby');

    expect(layoutContent).not.toHaveBeenCalled();
  });

  it('hides the export buttons while the keyboard is open', async () => {
    await renderComposer(squad);

    setKeyboardVisible(true);
    await typeComposerText('Title', 'Derby day');

    expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull();
  });

  it('draws no title when the field is emptied', async () => {
    await renderComposer(squad);

    await typeComposerText('Title', '');

    expect(getImageTexts()).not.toContain('CURRENT TEAM');
  });

  it('returns to the squad name on reset', async () => {
    await renderComposer(squad);
    await typeComposerText('Title', '');

    await pressControl('Reset title and subtitle');

    expect(getImageTexts()).toContain('CURRENT TEAM');
  });

  it('stores text typed just before leaving', async () => {
    const app = await renderComposer(squad);
    await typeComposerText('Subtitle', 'January window');

    await pressControl('Back');

    const [{ imagePrefs }] = await app.loadStoredSquads();
    expect(imagePrefs.squad).toMatchObject({ title: null, subtitle: 'January window' });
  });

  it('keeps typed text with the kind of image that it was typed for', async () => {
    const app = await renderComposer(squad);
    await typeComposerText('Title', 'Derby day');

    await pressControl('Foreign players', 'radio');

    const [{ imagePrefs }] = await app.loadStoredSquads();
    expect([imagePrefs.squad.title, imagePrefs.foreign]).toEqual(['Derby day', undefined]);
  });
});

describe('toggles', () => {
  describe.each([
    ['Title', 'CURRENT TEAM'],
    ['Subtitle', 'Starting eleven'],
    ['Ages', '30'],
    ['Substitutes', 'foreign-1'],
  ])('%s', (toggleName, text) => {
    it('draws its text by default', async () => {
      await renderComposer(squad);

      expect(getImageTexts()).toContain(text);
    });

    it('removes its text when turned off', async () => {
      await renderComposer(squad);

      await pressControl(toggleName, 'checkbox');

      expect(getImageTexts()).not.toContain(text);
    });
  });

  it('adds the positions, which start off', async () => {
    await renderComposer(squad);

    await pressControl('Positions', 'checkbox');

    expect(getImageTexts()).toContain('GK · 30');
  });

  it('removes the flags', async () => {
    await renderComposer(squad);

    await pressControl('Flags', 'checkbox');

    expect(queryImageElements(/^flag-/)).toHaveLength(0);
  });

  it('restores a toggle after a restart', async () => {
    const app = await renderComposer(squad);
    await pressControl('Ages', 'checkbox');

    await app.relaunch();
    await navigateToComposer(squad.name);

    expect(screen.getByRole('checkbox', { name: 'Ages' })).not.toBeChecked();
  });
});

describe('formats', () => {
  it.each([
    ['Story', [1080, 1920]],
    ['Wide', [1920, 1080]],
  ])('exports %s at %j pixels', async (formatName, expectedSize) => {
    const { fakes } = await renderComposer(squad);

    await pressControl(formatName, 'radio');
    await pressControl('Save to Photos');

    await screen.findByText('Saved to Photos');
    expect(fakes.capturePng.mock.calls[0].slice(1)).toEqual(expectedSize);
  });

  it('restores the format after a restart', async () => {
    const app = await renderComposer(squad);
    await pressControl('Story', 'radio');

    await app.relaunch();
    await navigateToComposer(squad.name);

    expect(screen.getByRole('radio', { name: 'Story' })).toBeChecked();
  });

  it('offers Wide for the line-up only', async () => {
    await renderComposer(squad);

    await pressControl('Depth chart', 'radio');

    expect(screen.queryByRole('radio', { name: 'Wide' })).toBeNull();
  });
});

it('stores a pitch style chosen in the composer', async () => {
  const app = await renderComposer(squad);

  await pressControl('Pitch style');
  await pressControl('Snow', 'radio');

  expect((await app.loadStoredSquads())[0].pitchStyleId).toBe('snow');
});

it('opens the preview full screen', async () => {
  await renderComposer(squad);

  await pressControl('Preview of the image “Current team”');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

describe('themes', () => {
  it('starts with the squad colors', async () => {
    await renderComposer(squad);

    expect(screen.getByRole('radio', { name: 'Squad colours' })).toBeChecked();
  });

  it('stores a chosen theme', async () => {
    const app = await renderComposer(squad);

    await pressControl('Navy', 'radio');

    expect((await app.loadStoredSquads())[0].imagePrefs.squad.themeId).toBe('navy');
  });

  it('stores a typed color', async () => {
    const app = await renderComposer(squad);
    await pressControl('Any colour');

    await typeComposerText('Colour code', '0e7c86');
    await pressControl('Back');

    expect((await app.loadStoredSquads())[0].imagePrefs.squad.themeId).toBe('#0E7C86');
  });

  it('explains an incomplete color code', async () => {
    await renderComposer(squad);
    await pressControl('Any colour');

    await typeComposerText('Colour code', '#0E7');

    expect(screen.getByText('Enter six characters, like #C8102E.')).toBeOnTheScreen();
  });

  it('lets a screen reader adjust a color slider', async () => {
    await renderComposer(squad);
    await pressControl('White', 'radio');
    await pressControl('Any colour');

    fireEvent(screen.getByRole('adjustable', { name: 'Brightness' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByDisplayValue('#F2F2F2')).toBeOnTheScreen();
  });
});
