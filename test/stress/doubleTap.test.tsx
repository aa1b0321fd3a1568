import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSquad } from '../builders';
import { navigateToComposer } from '../composerActions';
import { openEditor, pressSlot } from '../editorActions';
import { doublePressControl, typeText } from '../pickerActions';
import { buildNumberedSquads } from '../proFixtures';
import { pressControl, renderApp } from '../renderApp';
import { createStorageFaults, renderAppWithFaults } from './storageFaults';
import {
  getRouteNames,
  openBadgeEditor,
  openDeleteDialog,
  openEditPlayerForm,
  openNewPlayerForm,
  triplePressControl,
  SQUAD,
} from './stressActions';

describe('repeated taps', () => {
  it('create one squad', async () => {
    const app = await renderApp();
    await triplePressControl('New squad');

    await triplePressControl('Create squad');

    expect(await app.loadStoredSquads()).toHaveLength(1);
  });

  it('open no Paywall over the third free squad', async () => {
    await renderApp({ squads: buildNumberedSquads(2) });
    await pressControl('New squad');

    await triplePressControl('Create squad');

    expect(getRouteNames()).toEqual(['Squads', 'SquadEditor']);
  });

  it('create one duplicate', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await pressControl('Options for Current team');

    await triplePressControl('Duplicate');

    expect(await app.loadStoredSquads()).toHaveLength(2);
  });

  it('create one duplicate from the swipe actions', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    // Without a layout engine the row cannot open, and fireEvent skips its closed actions.
    const { onPress } = screen.UNSAFE_getByProps({ 'aria-label': 'Duplicate' }).props;

    await act(async () => {
      onPress();
      onPress();
    });

    expect(await app.loadStoredSquads()).toHaveLength(2);
  });

  it('delete one squad', async () => {
    const app = await renderApp({ squads: [SQUAD, buildSquad({ id: 'other', name: 'Other' })] });
    await openDeleteDialog();

    await triplePressControl('Delete');

    expect(await app.loadStoredSquads()).toMatchObject([{ name: 'Other' }]);
  });

  it('remove a member in one undo step', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    await pressSlot('GK');

    await triplePressControl('Remove');
    await pressControl('Undo');

    expect(await app.loadStoredSquads()).toMatchObject([{ slots: SQUAD.slots }]);
  });

  it('add one player with Save and add another', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await openNewPlayerForm();
    await typeText('Name', 'Alex New');

    await triplePressControl('Save and add another');

    expect((await app.loadStoredSquads())[0].benchPlayerIds).toHaveLength(1);
  });

  it('delete a custom player and close only the form', async () => {
    await renderApp({ squads: [SQUAD] });
    await openEditPlayerForm();
    await pressControl('Delete player');

    await triplePressControl('Delete');

    expect(getRouteNames()).toEqual(['Squads', 'SquadEditor', 'PlayerPicker']);
  });

  it('discard a draft and close only its screen', async () => {
    await renderApp({ squads: [SQUAD] });
    await openBadgeEditor();
    await typeText('Initials', 'ABC');
    await triplePressControl('Close');

    await triplePressControl('Discard');

    expect(getRouteNames()).toEqual(['Squads', 'SquadEditor']);
  });

  it('open one photo picker', async () => {
    const { fakes } = await renderApp({ squads: [SQUAD] });
    fakes.pickPhoto.mockReturnValue(new Promise(() => undefined));
    await openBadgeEditor();

    await triplePressControl(/Add a photo/);

    expect(fakes.pickPhoto).toHaveBeenCalledTimes(1);
  });

  it('import a badge photo once', async () => {
    const { services } = await renderApp({ squads: [SQUAD] });
    const importPhoto = jest.spyOn(services.fileStorage, 'importPhoto');
    await openBadgeEditor();
    await pressControl(/Add a photo/);

    await triplePressControl('Save badge');

    expect(importPhoto).toHaveBeenCalledTimes(1);
  });

  it('open one share sheet', async () => {
    const { fakes } = await renderApp({ squads: [SQUAD] });
    await navigateToComposer(SQUAD.name);

    await triplePressControl('Share');

    await waitFor(() => expect(fakes.storedValues.get('exportCount')).toBe('1'));
    expect(fakes.shareImage).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Restore purchases', 'restore'],
    ['Manage subscription', 'manage'],
  ] as const)('on %s call the store once', async (buttonName, methodName) => {
    const { fakes } = await renderApp({ isPro: true });
    const method = jest.spyOn(fakes.billing, methodName).mockReturnValue(new Promise(jest.fn()));
    await pressControl('Settings');

    await triplePressControl(buttonName);

    expect(method).toHaveBeenCalledTimes(1);
  });

  it('retry a failed first launch once', async () => {
    const faults = createStorageFaults();
    const clearFaults = faults.failCalls(/^executeBatch|^selectRows/);
    const { services } = await renderAppWithFaults({}, faults);
    clearFaults();
    const getItem = jest.spyOn(services.keyValueStorage, 'getItem');

    await triplePressControl('Try again');

    expect(getItem.mock.calls.filter(([key]) => key === 'settings')).toHaveLength(1);
  });
});

describe('a double tap', () => {
  it.each([
    ['Settings', ['Settings', 'Licences']],
    ['a comparison', ['Compare squads', 'Share ins and outs']],
    ['auto-fill', ['Plan 1', 'Auto-fill', /^Süper Lig,/, /^Galatasaray,/]],
    ['the composer', ['Plan 1', 'Share']],
  ])('pushes and pops one screen at a time through %s', async (_, buttonNames) => {
    await renderApp({ squads: buildNumberedSquads(2) });
    const routeCounts = [];

    for (const buttonName of buttonNames) {
      await doublePressControl(buttonName);
      routeCounts.push(getRouteNames().length);
    }
    await doublePressControl('Back');

    expect(routeCounts).toEqual(buttonNames.map((_name, index) => index + 2));
    expect(getRouteNames()).toHaveLength(buttonNames.length);
  });
});
