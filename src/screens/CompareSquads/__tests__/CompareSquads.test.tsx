import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlayer, buildSquad } from '../../../../test/builders';
import { pressControl, renderApp } from '../../../../test/renderApp';

const retainedPlayer = buildPlayer({ id: 'retained' });
const beforeSquad = buildSquad({
  id: 'a',
  name: 'Before',
  bench: [retainedPlayer, buildPlayer({ id: 'removed' })],
});
const afterSquad = buildSquad({
  id: 'b',
  name: 'After',
  bench: [
    retainedPlayer,
    buildPlayer({ id: 'added-1', marketValue: 500_000_000 }),
    buildPlayer({ id: 'added-2' }),
  ],
});

async function openComparison(squads = [beforeSquad, afterSquad]) {
  await renderApp({ squads, isPro: true });
  await pressControl('Compare squads');
}

it('counts the added and removed players', async () => {
  await openComparison();

  expect(screen.getByText('IN · 2')).toBeVisible();
  expect(screen.getByText('OUT · 1')).toBeVisible();
});

it('shows the change in value', async () => {
  await openComparison();

  expect(screen.getByText('+€5M')).toBeVisible();
});

it('names the starters who differ', async () => {
  const starters = [buildPlayer({ id: 'goalkeeper' }), buildPlayer({ id: 'Signing' })];
  await openComparison([
    buildSquad({ id: 'a', name: 'Before', starters: starters.slice(0, 1) }),
    buildSquad({ id: 'b', name: 'After', starters }),
  ]);

  expect(screen.getByLabelText('Line-up of After. Differences: Signing')).toBeVisible();
});

it('swaps the sides when one side is set to the squad of the other', async () => {
  await openComparison();

  await pressControl('From, Before');
  await pressControl('After', 'radio');

  expect(screen.getByRole('button', { name: 'To, Before' })).toBeVisible();
});

it('loads a squad that launch did not load', async () => {
  const emptySquads = Array.from({ length: 30 }, (_, index) =>
    buildSquad({ id: `empty-${index}`, name: `Empty ${index}` }),
  );
  await openComparison([...emptySquads, afterSquad]);

  await pressControl('To, Empty 1');
  fireEvent.scroll(screen.getByTestId('squad-choices'), {
    nativeEvent: { contentOffset: { x: 0, y: 1500 } },
  });
  await pressControl('After', 'radio');

  expect(await screen.findByText('IN · 3')).toBeVisible();
});

it('shows the empty state when only one squad exists', async () => {
  await openComparison([beforeSquad]);

  expect(screen.getByText(/it takes two squads/i)).toBeVisible();
});
