import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import turkish from '../../src/i18n/locales/tr.json';
import { ENTITLEMENT_KEY } from '../../src/store/proStore';
import { SETTINGS_KEY } from '../../src/store/settingsStore';
import { buildPlayer, buildSquad } from '../builders';
import { createTestDatabase } from '../createTestDatabase';
import { fireBoardLayout, openEditor, pressSlot } from '../editorActions';
import releasedValues from '../fixtures/key-values-v1.json';
import { flushPendingWork, pressControl, renderApp } from '../renderApp';

const SQUAD_NAME = `الزعيم's "XI" 🏆`;
const AD_TEXT = 'Advertisement';

/** The store is unreachable, so only the stored entitlement can grant Pro. */
function launchWithReleasedData(changedValues: Record<string, string> = {}) {
  return renderApp({
    hasDatabase: false,
    async beforeLaunch({ services, fakes }) {
      const bytes = readFileSync('test/fixtures/database-v1.sqlite');
      services.sqlDatabase = (await createTestDatabase(bytes)).sqlDatabase;
      Object.entries({ ...releasedValues, ...changedValues }).forEach(([key, value]) =>
        fakes.storedValues.set(key, value),
      );
      fakes.photoUrisByFileName.set('photo-1.jpg', 'file:///tmp/picked.jpg');
      fakes.billing.switches.setState({ isReachable: false });
    },
  });
}

describe('a launch on the data of version 1', () => {
  it('shows a stored player in the stored language, units and currency', async () => {
    await launchWithReleasedData();
    await pressControl(SQUAD_NAME);
    await fireBoardLayout();

    await pressSlot('LB');

    expect(await screen.findByText(turkish.editor.member.replace)).toBeOnTheScreen();
    expect(screen.getByText(/5′10″/)).toBeOnTheScreen();
    expect(screen.getAllByText(/₺/)).not.toHaveLength(0);
  });

  it('applies the appearance', async () => {
    const { services } = await launchWithReleasedData();

    expect(services.applyAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('keeps Pro', async () => {
    await launchWithReleasedData();

    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });

  it('keeps the badge photo', async () => {
    const { fakes } = await launchWithReleasedData();

    expect([...fakes.photoUrisByFileName.keys()]).toEqual(['photo-1.jpg']);
  });

  it('continues the export count', async () => {
    const { fakes } = await launchWithReleasedData({
      [ENTITLEMENT_KEY]: 'null',
      [SETTINGS_KEY]: '{}',
    });
    await pressControl('New squad');
    await pressControl('Create squad');
    await pressControl('Share');

    await pressControl('Save to Photos');

    await waitFor(() => expect(fakes.storedValues.get('exportCount')).toBe('3'));
  });
});

it('deletes a squad whose rows are unreadable', async () => {
  const app = await renderApp({
    squads: [buildSquad()],
    beforeLaunch: ({ services }) =>
      services.sqlDatabase.executeBatch([{ sql: "UPDATE squads SET budget_json = '{'" }]),
  });
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Cancel' });

  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  await flushPendingWork();
  expect(await app.services.sqlDatabase.selectRows('SELECT id FROM squads')).toEqual([]);
});

it('opens the sheet of a player whose stored birth date is invalid', async () => {
  await renderApp({
    squads: [buildSquad({ starters: [buildPlayer()] })],
    beforeLaunch: ({ services }) =>
      services.sqlDatabase.executeBatch([{ sql: "UPDATE players SET birth_date = 'x'" }]),
  });
  await openEditor('Current team');

  await pressSlot('GK');

  expect(await screen.findByRole('button', { name: 'Replace' })).toBeOnTheScreen();
});

it('does not overwrite an unknown stored value when the squad is opened', async () => {
  const { services } = await renderApp({
    squads: [buildSquad()],
    beforeLaunch: ({ services }) =>
      services.sqlDatabase.executeBatch([{ sql: "UPDATE badges SET layout = 'hexagon'" }]),
  });

  await pressControl('Current team');
  await fireBoardLayout();

  await flushPendingWork();
  expect(await services.sqlDatabase.selectRows('SELECT layout FROM badges')).toEqual([
    { layout: 'hexagon' },
  ]);
});

describe('the squads open after the corruption of', () => {
  it.each(['locale', 'units', 'currency', 'appearance'])('the setting %s', async (name) => {
    const settings = { ...JSON.parse(releasedValues.settings), [name]: '__proto__' };

    await launchWithReleasedData({ [SETTINGS_KEY]: JSON.stringify(settings) });

    expect(screen.getByRole('button', { name: SQUAD_NAME })).toBeOnTheScreen();
  });

  it.each(Object.entries(releasedValues))('the value %s', async (key, value) => {
    await launchWithReleasedData({ [key]: `${value.slice(0, 20)}\u0000` });

    expect(screen.getByRole('button', { name: SQUAD_NAME })).toBeOnTheScreen();
  });
});
