import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { PRO_ENTITLEMENT } from '../../dev/fakes/createFakeBilling';
import { renderComposer } from '../composerActions';
import { launchEditor, pressSlot } from '../editorActions';
import { openBenchPicker, typeText } from '../pickerActions';
import { flushPendingWork, pressControl, renderApp } from '../renderApp';
import { changeAppState, expirePro, openNewPlayerForm, SQUAD } from './stressActions';

const SAVE_FAILED_TEXT = 'Changes not saved yet';
const PHOTOS_DENIED_TEXT = "Can't save to Photos";

function queryTextIncludingHidden(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

describe('the confirmation of an edit', () => {
  it('ends when the edit is undone', async () => {
    await launchEditor(SQUAD);
    await pressSlot('GK');
    await pressControl('Remove');
    await screen.findByText(/left the squad/, { includeHiddenElements: true });

    await pressControl('Undo');

    expect(queryTextIncludingHidden(/left the squad/)).toBeNull();
  });

  it('is not shown for a removal that could not be saved', async () => {
    const { fakes } = await launchEditor(SQUAD);
    await act(async () => fakes.device.setState({ isStorageFull: true }));
    await pressSlot('GK');

    await pressControl('Remove');

    await screen.findByText(SAVE_FAILED_TEXT);
    expect(queryTextIncludingHidden(/left the squad/)).toBeNull();
  });

  it('is not shown in the picker for an addition that could not be saved', async () => {
    const { fakes } = await renderApp({ squads: [SQUAD] });
    await openBenchPicker(SQUAD.name);
    await act(async () => fakes.device.setState({ isStorageFull: true }));

    await pressControl(/^Erling Haaland,/);

    await screen.findByText(SAVE_FAILED_TEXT);
    expect(queryTextIncludingHidden(/added/i)).toBeNull();
  });

  it('stays after a new custom player has been saved', async () => {
    await renderApp({ squads: [SQUAD] });
    await openNewPlayerForm();
    await typeText('Name', 'Alex');

    await pressControl('Save and add another');
    await flushPendingWork();

    expect(queryTextIncludingHidden(/added/i)).toBeOnTheScreen();
  });
});

describe('the outcome of a restore', () => {
  it('hides "Nothing to restore" once the entitlement is Pro', async () => {
    const { fakes } = await renderApp();
    await pressControl('Settings');
    await pressControl('Restore purchases');
    await screen.findByText('Nothing to restore');

    await act(async () => fakes.billing.switches.setState({ entitlement: PRO_ENTITLEMENT }));

    expect(queryTextIncludingHidden('Nothing to restore')).toBeNull();
  });

  it('hides "Purchases restored" once Pro has expired', async () => {
    const app = await renderApp({ isPro: true });
    await pressControl('Settings');
    await pressControl('Restore purchases');
    await screen.findByText('Purchases restored');

    await expirePro(app);

    expect(queryTextIncludingHidden('Purchases restored')).toBeNull();
  });
});

describe('denied photo access', () => {
  beforeEach(async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderComposer(SQUAD, { device: { isPhotoAccessDenied: true } });
    await pressControl('Save to Photos');
    await screen.findByText(PHOTOS_DENIED_TEXT);
  });

  it('can be dismissed', async () => {
    await pressControl('Dismiss');

    expect(queryTextIncludingHidden(PHOTOS_DENIED_TEXT)).toBeNull();
  });

  it('is no longer reported after a visit to the system settings', async () => {
    await changeAppState('background');
    await changeAppState('active');

    expect(queryTextIncludingHidden(PHOTOS_DENIED_TEXT)).toBeNull();
  });

  it('is still reported after the permission prompt has closed', async () => {
    await changeAppState('active');

    expect(queryTextIncludingHidden(PHOTOS_DENIED_TEXT)).toBeOnTheScreen();
  });
});

describe('an empty player search', () => {
  it('names an active filter as its cause', async () => {
    await renderApp({ squads: [SQUAD] });
    await openBenchPicker(SQUAD.name);
    await pressControl(/^Goalkeeper/, 'checkbox');

    await typeText('Name, club or nation', 'Haaland');

    expect(await screen.findByText('Nobody matches with these filters on.')).toBeOnTheScreen();
  });

  it('names a missing database as its cause', async () => {
    await renderApp({ squads: [SQUAD], hasDatabase: false, device: { isOffline: true } });
    await openBenchPicker(SQUAD.name);

    await typeText('Name, club or nation', 'Haaland');

    expect(await screen.findByText(/^Until the player database has downloaded/)).toBeOnTheScreen();
  });
});
