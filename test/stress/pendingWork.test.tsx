import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { navigateToComposer, typeComposerText } from '../composerActions';
import { openEditor, pressSlot } from '../editorActions';
import { typeText } from '../pickerActions';
import { buildNumberedSquads } from '../proFixtures';
import { pressControl, renderApp } from '../renderApp';
import { createSyntheticSnapshot } from '../syntheticSnapshot';
import { renderAppWithFaults } from './storageFaults';
import {
  changeAppState,
  expirePro,
  getRouteNames,
  openBadgeEditor,
  openDeleteDialog,
  openEditPlayerForm,
  openSquadAction,
  SQUAD,
} from './stressActions';

describe('leaving during pending work', () => {
  it.each([
    ['Auto-fill', 'Back'],
    ['Add to bench', 'Done'],
  ])(
    'stays in the editor when the read of %s fails after its screen has closed',
    async (buttonName, exitName) => {
      const { faults } = await renderAppWithFaults({ squads: [SQUAD] });
      await openEditor(SQUAD.name);
      const read = faults.suspendCalls(/^selectRows/);
      await pressControl(buttonName);

      await pressControl(exitName);
      await read.fail();

      expect(getRouteNames()).toEqual(['Squads', 'SquadEditor']);
    },
  );

  it('stores the badge and stays in the editor', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    await openBadgeEditor();
    await pressControl(/Add a photo/);
    const photoImport = app.faults.suspendCalls(/^importPhoto/);
    await pressControl('Save badge');

    await pressControl('Close');
    await pressControl('Discard');
    await photoImport.resume();

    expect((await app.loadStoredSquads())[0].badge.photoFileName).not.toBeNull();
    expect(getRouteNames()).toEqual(['Squads', 'SquadEditor']);
  });

  it("reports a custom player's failed deletion", async () => {
    const { faults } = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditPlayerForm();
    const deletion = faults.suspendCalls(/^executeBatch/);
    await pressControl('Delete player');
    await pressControl('Delete');

    await pressControl('Close');
    await deletion.fail();

    expect(screen.getByText("The player couldn't be deleted. Try again.")).toBeOnTheScreen();
  });

  it("reports a custom player's failed save", async () => {
    const { faults } = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditPlayerForm();
    await typeText('Name', 'Sam Renamed');
    const save = faults.suspendCalls(/^executeBatch/);
    await pressControl('Save');

    await pressControl('Close');
    await pressControl('Discard');
    await save.fail();

    expect(screen.getByText("The player couldn't be saved. Try again.")).toBeOnTheScreen();
  });

  it('reports a setting that was not stored', async () => {
    const { faults } = await renderAppWithFaults();
    await pressControl('Settings');
    const write = faults.suspendCalls(/^setItem settings/);
    await pressControl('Imperial', 'radio');

    await pressControl('Back');
    await write.fail();

    expect(screen.getByText("This setting wasn't saved")).toBeOnTheScreen();
  });

  it('offers no card for a squad that is being deleted', async () => {
    const { faults } = await renderAppWithFaults({ squads: [SQUAD] });
    faults.suspendCalls(/^executeBatch/);
    await openDeleteDialog();

    await pressControl('Delete');

    expect(screen.queryByRole('button', { name: SQUAD.name })).toBeNull();
  });
});

describe('closing the app immediately after an edit', () => {
  beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

  it('keeps a status', async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    await pressSlot('GK');

    await pressControl('Injured', 'radio');
    await app.relaunch();

    await openEditor(SQUAD.name);
    expect(screen.getByTestId('slot-GK')).toHaveAccessibleName(/Injured/);
  });

  it('retries a failed write when the app state changes to background', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    const clearFaults = app.faults.failCalls(/^executeBatch/);
    await openSquadAction('Duplicate');
    clearFaults();

    await changeAppState('background');

    expect(await app.loadStoredSquads()).toHaveLength(2);
  });

  it("stores an image's title without waiting for a timer", async () => {
    const app = await renderApp({ squads: [SQUAD] });
    await navigateToComposer(SQUAD.name);
    await typeComposerText('Title', 'Derby day');

    await changeAppState('background');

    expect((await app.loadStoredSquads())[0].imagePrefs.squad.title).toBe('Derby day');
  });
});

describe('when Pro lapses', () => {
  async function createSquadAfterLapse() {
    const app = await renderApp({ squads: buildNumberedSquads(3), isPro: true });
    await pressControl('New squad');
    await typeText('Squad name', 'Cup side');
    await expirePro(app);
    await pressControl('Create squad');
    return app;
  }

  it('creates the squad of the open sheet after a new purchase', async () => {
    const app = await createSquadAfterLapse();

    await pressControl('Purchase');
    await screen.findByText('Pro is unlocked');

    expect((await app.loadStoredSquads()).map(({ name }) => name).slice(3)).toEqual(['Cup side']);
  });

  it('keeps the typed name when the Paywall is closed', async () => {
    await createSquadAfterLapse();

    await pressControl('Close');
    await pressControl('New squad');
    await pressControl('Purchase');

    expect(await screen.findByLabelText('Squad name')).toHaveDisplayValue('Cup side');
  });

  it('finishes a refresh that has started', async () => {
    const app = await renderAppWithFaults({ isPro: true });
    app.fakes.backend.snapshot = createSyntheticSnapshot(25, 1);
    const download = app.faults.suspendCalls(/^downloadText/);
    await pressControl('Settings');
    await pressControl('Refresh');

    await expirePro(app);
    await download.resume();

    expect(await screen.findByText('Database updated')).toBeOnTheScreen();
  });
});
