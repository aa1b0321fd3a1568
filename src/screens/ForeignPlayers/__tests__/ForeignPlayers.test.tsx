import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildMember, buildPlayer, buildRule, buildSquad } from '../../../../test/builders';
import {
  chooseMemberOption,
  closeSheet,
  getListedGroups,
  openForeignPlayers,
} from '../../../../test/quotaActions';
import { pressControl } from '../../../../test/renderApp';
import { getRealSnapshot } from '../../../../test/seedDatabase';
import { findFlagXml } from '../../../components/Flag';

const HIDDEN = { includeHiddenElements: true };

describe('with the home nation ENG and players from the four UK nations', () => {
  const nationCodes = ['ENG', 'SCO', 'WAL', 'NIR'];
  const squad = buildSquad({
    foreignRule: buildRule(),
    bench: nationCodes.map((code) => buildPlayer({ id: code, nationalityCode: code })),
  });

  it('counts 1 domestic and 3 foreign', async () => {
    await openForeignPlayers(squad);

    expect(getListedGroups()).toMatchObject({
      'FOREIGN · 3': ['SCO', 'WAL', 'NIR'],
      'DOMESTIC · 1': ['ENG'],
    });
  });

  it('shows four different flags', async () => {
    await openForeignPlayers(squad);

    const flagXmls = nationCodes.map((code) => {
      const row = screen.getByRole('button', { name: new RegExp(`^${code},`) });
      return within(row)
        .getByTestId(`flag-${code}`, HIDDEN)
        .findByProps({ xml: findFlagXml(code) }).props.xml;
    });

    expect(new Set(flagXmls).size).toBe(4);
  });
});

it.each([
  [12, 0, 'Foreign: let 2 players go.'],
  [8, 6, /^The young places are full, so 2 young players take open foreign places\./],
])(
  'explains %i foreign and %i young players',
  async (foreignCount, youngForeignCount, expectedMessage) => {
    await openForeignPlayers(buildSquad({ foreignCount, youngForeignCount }));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  },
);

it('draws surplus young players in unused foreign cells, and no excess', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 8, youngForeignCount: 6 }));

  for (const meterFrame of screen.getAllByTestId('quota-meter-frame')) {
    fireEvent(meterFrame, 'layout', { nativeEvent: { layout: { width: 240 } } });
  }

  expect(screen.getAllByTestId('meter-cell-youngOverflow', HIDDEN)).toHaveLength(2);
  expect(screen.queryByTestId('meter-cell-excess', HIDDEN)).toBeNull();
});

it('lists all foreign players together when youngForeignMax is 0', async () => {
  const foreignRule = buildRule({ youngForeignMax: 0, youngThreshold: null });

  await openForeignPlayers(buildSquad({ foreignCount: 1, youngForeignCount: 1, foreignRule }));

  expect(getListedGroups()).toEqual({
    'FOREIGN · 2': ['foreign-1', 'young-1'],
    'DOMESTIC · 0': [],
  });
});

it("reads a row as the player's name, position, age and nation", async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 1 }));

  expect(
    screen.getByRole('button', { name: 'foreign-1, Midfielder, Age 30, Brazil' }),
  ).toBeVisible();
});

it('marks a foreign player without a birth date', async () => {
  const player = buildPlayer({ nationalityCode: 'BRA', birthDate: null });

  await openForeignPlayers(buildSquad({ bench: [player], foreignRule: buildRule() }));

  expect(screen.getByText('Brazil · Birth date unknown')).toBeVisible();
});

it("delivers the first tap to the header's nationality sheet while the keyboard is open", async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 1 }));

  expect(screen.getByTestId('quota-list')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});

it('releases a player in one tap', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 11 }));

  await pressControl('Let foreign-1 go');

  expect(screen.getByText('Within the quota')).toBeVisible();
});

it('restores the previous status of a released player who is kept', async () => {
  const player = buildPlayer({ nationalityCode: 'BRA' });
  const bench = [buildMember({ player, status: 'injured' })];
  await openForeignPlayers(buildSquad({ bench, foreignRule: buildRule() }));
  await pressControl('Let player-1 go');

  await pressControl('Keep player-1');

  expect(screen.getByText('Brazil · Injured')).toBeVisible();
});

it('marks an override', async () => {
  const member = buildMember({ countAs: 'foreign' });

  await openForeignPlayers(buildSquad({ bench: [member], foreignRule: buildRule() }));

  expect(screen.getByText('England · Set by you')).toBeVisible();
});

it('lists uncounted players in a separate group', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 2 }));

  await chooseMemberOption('foreign-1', 'Out of squad');

  expect(getListedGroups()).toMatchObject({
    'FOREIGN · 1': ['foreign-2'],
    'NOT COUNTED · 1': ['foreign-1'],
  });
});

it('names the season of the database', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 1 }));

  const { season } = getRealSnapshot().dbMeta;
  expect(screen.getByText(`Player data from the ${season} season`)).toBeVisible();
});

it('renders only part of a 200-player squad', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 200 }));

  expect(screen.getAllByRole('button', { name: /^foreign-/ }).length).toBeLessThan(50);
});

it('opens the foreign-players image from Share', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 1 }));

  await pressControl('Share');

  expect(await screen.findByRole('radio', { name: /foreign/i, checked: true })).toBeVisible();
});

it('returns to the pitch when the squad has no players', async () => {
  await openForeignPlayers(buildSquad({ foreignRule: buildRule() }));

  await pressControl('Back to the pitch');

  expect(await screen.findByTestId('board')).toBeVisible();
});

it('offers to switch the rule on again once it is off', async () => {
  await openForeignPlayers(buildSquad({ foreignCount: 1 }));
  await pressControl('Foreign rule');
  await pressControl('Count foreign players', 'switch');
  await closeSheet();

  await pressControl('Switch on the rule');

  expect(await screen.findByLabelText('Foreign players: 1 of 10.')).toBeVisible();
});
