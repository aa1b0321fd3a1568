import { fireEvent, screen, within } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../src/design-system';
import { buildSquad } from '../builders';
import {
  chooseMemberOption,
  closeSheet,
  getListedGroups,
  openForeignPlayers,
} from '../quotaActions';
import { pressControl, renderApp } from '../renderApp';

async function enableRuleWithElevenForeignPlayers() {
  const squad = buildSquad({ foreignCount: 11, foreignRule: null });
  await renderApp({ squads: [squad] });
  await pressControl(squad.name);
  await pressControl('Foreign rule');
  await pressControl('Count foreign players', 'switch');
  await pressControl(/^League,/);
  await pressControl(/^Süper Lig 2026-27,/, 'radio');
  await pressControl('Home nation, Türkiye');
  fireEvent.changeText(screen.getByLabelText('Search nations'), 'engl');
  await pressControl('England', 'radio');
  await closeSheet();
}

it('acceptance check 4: 11 foreign players under 10+4 turn the chip red', async () => {
  await enableRuleWithElevenForeignPlayers();

  const [pill] = within(screen.getByTestId('quota-chip')).UNSAFE_getAllByProps({ tone: 'error' });
  expect(pill.findByType('View')).toHaveStyle({ backgroundColor: LIGHT_COLORS.error });
});

it('acceptance check 4: 11 foreign players under 10+4 show the warning', async () => {
  await enableRuleWithElevenForeignPlayers();

  await pressControl(/^Foreign players: 11 of 10\./);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /1 over the quota.*Foreign: let 1 player go\./,
  );
});

it('acceptance check 5: a player born after the threshold is listed under young foreign', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 1, youngForeignCount: 1 }));

  expect(getListedGroups()).toEqual({
    'YOUNG FOREIGN · 1': ['young-1'],
    'FOREIGN · 1': ['foreign-1'],
    'DOMESTIC · 0': [],
  });
});

it('acceptance check 5: an override to domestic moves the player and updates the counters', async () => {
  await openForeignPlayers(buildSquad({ youngForeignCount: 1 }));

  await chooseMemberOption('young-1', 'Domestic');

  expect(getListedGroups()).toMatchObject({ 'YOUNG FOREIGN · 0': [], 'DOMESTIC · 1': ['young-1'] });
  expect(screen.getByLabelText('Young foreign players: 0 of 4.')).toBeVisible();
});

it('counts every foreign player who has no status', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 3 }));

  expect(screen.getByLabelText('Foreign players: 3 of 10.')).toBeVisible();
});

it('acceptance check 6: setting a foreign player to outgoing lowers the foreign count by 1', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 3 }));

  await chooseMemberOption('foreign-1', 'Outgoing');

  expect(screen.getByLabelText('Foreign players: 2 of 10.')).toBeVisible();
});
