import { screen } from '@testing-library/react-native';

import { getMembers } from '../../src/engine/squad/selectors';
import { getImageTexts, navigateToComposer, typeComposerText } from '../composerActions';
import { openBenchPicker, typeText } from '../pickerActions';
import { pressControl, renderApp } from '../renderApp';
import {
  openBadgeEditor,
  openNewPlayerForm,
  openSquadAction,
  pressControls,
  SQUAD,
} from './stressActions';

const MIXED_TEXT = `🦁 علي "O'Neil" %;--`;
const TEMPLATE_TEXT = '{{name}} $t(x) $& <b>';
const LONG_TEXT = '🦁علي x'.repeat(2000);
const SEARCH_TEXTS = {
  'emoji, Arabic and quotes': MIXED_TEXT,
  'template syntax': TEMPLATE_TEXT,
  'pattern syntax': '\\ ( [ \u0000',
  'very long input': LONG_TEXT,
};
const MULTILINE_SEARCH_TEXTS = { ...SEARCH_TEXTS, 'a line break': 'a\nb' };

describe.each([
  ['emoji, Arabic and quotes', MIXED_TEXT, MIXED_TEXT],
  ['template syntax', TEMPLATE_TEXT, TEMPLATE_TEXT],
  ['a pasted line break', 'Derby\r\nday', 'Derby day'],
])('text with %s', (_, text, expectedText) => {
  it('names a squad and its duplicate', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await openSquadAction('Rename');
    await typeText('Squad name', text);
    await pressControl('Save');

    await pressControl(`Options for ${expectedText}`);
    await pressControl('Duplicate');

    const names = (await app.loadStoredSquads()).map(({ name }) => name);
    expect(names).toEqual([expectedText, `${expectedText} copy`]);
  });

  it('names a custom player', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await openNewPlayerForm();
    await typeText('Name', text);
    await typeText('Short name', text.slice(0, 10));

    await pressControl('Save');

    const [squad] = await app.loadStoredSquads();
    expect(getMembers(squad).map(({ player }) => player.name)).toContain(expectedText);
  });

  it('titles an image', async () => {
    await renderApp({ squads: [SQUAD] });
    await navigateToComposer(SQUAD.name);

    await typeComposerText('Subtitle', text);

    expect(getImageTexts().map((imageText) => imageText.toLowerCase())).toContain(
      expectedText.toLowerCase(),
    );
  });
});

it.each(['🦁⚽🔥', 'علي', `"'%`])('stores the initials %s', async (initials) => {
  const app = await renderApp({ squads: [SQUAD] });
  await openBadgeEditor();
  await typeText('Initials', initials);

  await pressControl('Save badge');

  expect((await app.loadStoredSquads())[0].badge.initials).toBe(initials);
});

it.each([
  ['Name', LONG_TEXT, /^Too long/],
  ['Number', MIXED_TEXT, 'Use 0 to 99.'],
])("explains unusable text in a player's %s", async (label, text, expectedError) => {
  await renderApp({ squads: [SQUAD] });
  await openNewPlayerForm();
  await typeText(label, text);

  await pressControl('Save');

  expect(await screen.findAllByText(expectedError)).not.toHaveLength(0);
});

it('shortens a very long image title without splitting an emoji', async () => {
  const app = await renderApp({ squads: [SQUAD] });
  await navigateToComposer(SQUAD.name);

  await typeComposerText('Title', '🦁'.repeat(5000));
  await pressControl('Back');

  expect((await app.loadStoredSquads())[0].imagePrefs.squad.title).toMatch(/^🦁{1,100}$/u);
});

describe.each([
  // Several lines in the picker's field open the Paste screen instead.
  ['Name, club or nation', /No player found/i, () => openBenchPicker(SQUAD.name), SEARCH_TEXTS],
  [
    'Club or national team',
    /No team found/i,
    () => pressControls(SQUAD.name, 'Auto-fill'),
    MULTILINE_SEARCH_TEXTS,
  ],
  [
    'Search nations',
    /No nation found/i,
    () => pressControls(SQUAD.name, 'Badge', /^Flag/),
    MULTILINE_SEARCH_TEXTS,
  ],
  [
    'Search currencies',
    /No currency found/i,
    () => pressControls('Settings', /^Currency/),
    MULTILINE_SEARCH_TEXTS,
  ],
])('the field "%s"', (label, expectedText, openSearch, textsByDescription) => {
  it.each(Object.keys(textsByDescription))('treats %s as text', async (description) => {
    await renderApp({ squads: [SQUAD] });
    await openSearch();

    await typeText(label, `${textsByDescription[description]} qqq`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
