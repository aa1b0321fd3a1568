import { fireEvent, screen } from '@testing-library/react-native';

import { buildSquad } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';

async function typeSquadName(name: string) {
  fireEvent.changeText(await screen.findByLabelText('Squad name'), name);
}

function runCardAction(squadName: string, actionName: string) {
  fireEvent(screen.getByRole('button', { name: squadName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('New squad sheet', () => {
  it('stores a squad with the trimmed name and the chosen formation', async () => {
    const app = await renderApp();

    await pressControl('New squad');
    await typeSquadName('  Derby day ');
    await pressControl('3-5-2', 'radio');
    await pressControl('Create squad');

    expect(await app.loadStoredSquads()).toMatchObject([
      { name: 'Derby day', formationId: '3-5-2' },
    ]);
  });

  it('offers the other formations on request', async () => {
    const app = await renderApp();

    await pressControl('New squad');
    await pressControl('All formations');
    await pressControl('5-4-1', 'radio');
    await pressControl('Create squad');

    expect(await app.loadStoredSquads()).toMatchObject([{ formationId: '5-4-1' }]);
  });

  it('suggests a name that no squad has', async () => {
    await renderApp({ squads: [buildSquad({ name: 'Current team' })] });

    await pressControl('New squad');

    expect(await screen.findByLabelText('Squad name')).toHaveDisplayValue('Transfer plan');
  });

  it.each([
    ['   ', 'Give your squad a name.'],
    ['x'.repeat(41), 'Keep it to 40 characters or fewer.'],
  ])('rejects the name "%s"', async (name, expectedError) => {
    await renderApp();

    await pressControl('New squad');
    await typeSquadName(name);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create squad' })).toBeDisabled();
  });

  it('keeps a typed name after the sheet was dismissed', async () => {
    await renderApp();
    await pressControl('New squad');
    await typeSquadName('Cup side');

    await pressControl('Close');
    await pressControl('New squad');

    expect(await screen.findByLabelText('Squad name')).toHaveDisplayValue('Cup side');
  });
});

describe('squad actions', () => {
  it('renames a squad', async () => {
    const app = await renderApp({ squads: [buildSquad({ name: 'Old' })] });

    runCardAction('Old', 'rename');
    await typeSquadName('New');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'New' })).toBeVisible();
    expect(await app.loadStoredSquads()).toMatchObject([{ name: 'New' }]);
  });

  it('duplicates a squad with its members', async () => {
    const app = await renderApp({ squads: [buildSquad({ name: 'Plan', foreignCount: 2 })] });

    runCardAction('Plan', 'duplicate');

    const [original, duplicate] = await app.loadStoredSquads();
    expect(duplicate).toMatchObject({ name: 'Plan copy', membersById: original.membersById });
  });

  it('keeps the squad when the deletion is cancelled', async () => {
    const app = await renderApp({ squads: [buildSquad({ name: 'Plan' })] });

    runCardAction('Plan', 'delete');
    await pressControl('Cancel');

    expect(await app.loadStoredSquads()).toHaveLength(1);
  });

  it('reports a failed deletion and keeps the card', async () => {
    await renderApp({ squads: [buildSquad({ name: 'Plan' })], device: { isStorageFull: true } });

    runCardAction('Plan', 'delete');
    await pressControl('Delete');

    expect(await screen.findByText(/couldn't be deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plan' })).toBeVisible();
  });
});

it('gives each duplicate of a squad its own name', async () => {
  const app = await renderApp({ squads: [buildSquad({ name: 'Plan' })] });

  await pressControl('Options for Plan');
  await pressControl('Duplicate');
  await pressControl('Options for Plan');
  await pressControl('Duplicate');

  const names = (await app.loadStoredSquads()).map(({ name }) => name);
  expect(names).toEqual(['Plan', 'Plan copy', 'Plan copy 2']);
});
