import { screen, within } from '@testing-library/react-native';

import { getMembers } from '../../src/engine/squad/selectors';
import { buildPlayer, buildPlayers, buildPresetRule, buildSquad } from '../builders';
import { launchEditor } from '../editorActions';
import { openBenchPicker, typeText } from '../pickerActions';
import { closeSheet, getListedGroups, openForeignPlayers } from '../quotaActions';
import { flushPendingWork, pressControl, renderApp } from '../renderApp';
import { buildClubSquad } from '../seedDatabase';

const INCLUDE_HIDDEN_ELEMENTS = { includeHiddenElements: true };

const buildBrazilians = (count: number, idPrefix = 'brazilian') =>
  buildPlayers(count, idPrefix, { nationalityCode: 'BRA' });

describe('Galatasaray', () => {
  it('is within the 2025-26 rule', async () => {
    await openForeignPlayers(buildClubSquad('galatasaray'));

    expect(screen.getByText('Within the quota')).toBeVisible();
    expect(screen.getByText('Home nation: Türkiye · Süper Lig 2025-26')).toBeVisible();
  });

  it('lists Yusuf Demir as young foreign', async () => {
    await openForeignPlayers(buildClubSquad('galatasaray'));

    expect(getListedGroups()['YOUNG FOREIGN · 1']).toEqual(['Yusuf Demir']);
  });

  it('lists Gündoğan as registered as domestic', async () => {
    await openForeignPlayers(buildClubSquad('galatasaray'));

    expect(
      screen.getByRole('button', { name: /^İlkay Gündoğan,.*Registered as domestic$/ }),
    ).toBeVisible();
  });

  it('shows 10/10 + 1/4 after a switch to the 2026-27 rule', async () => {
    await launchEditor(buildClubSquad('galatasaray'));
    await pressControl('Foreign rule');

    await pressControl('Use the 2026-27 rule');
    await closeSheet();

    expect(screen.getByTestId('quota-chip')).toHaveTextContent(/10\/10.*1\/4/);
  });
});

describe('Barcelona', () => {
  it('counts only Rashford as non-EU', async () => {
    await openForeignPlayers(buildClubSquad('barcelona'));

    expect(getListedGroups()['NON-EU · 1']).toEqual(['Marcus Rashford']);
  });

  it('names the second passports that exempt players', async () => {
    await openForeignPlayers(buildClubSquad('barcelona'));

    expect(screen.getByText('Uruguay · Spanish passport')).toBeVisible();
    expect(screen.getByText('Brazil · Italian passport')).toBeVisible();
  });
});

it('is within the Premier League rule when the 18th is born on the threshold date', async () => {
  const bench = [
    ...buildBrazilians(17),
    buildPlayer({ nationalityCode: 'BRA', birthDate: '2004-01-01' }),
  ];

  await openForeignPlayers(
    buildSquad({ bench, foreignRule: buildPresetRule('premier-league-2025-26') }),
  );

  expect(screen.getByLabelText('Not home-grown: 17 of 17.')).toBeVisible();
  expect(screen.getByText('Within the quota')).toBeVisible();
});

describe("one starter over Russia's limit on the pitch", () => {
  const squad = buildSquad({
    starters: [...buildBrazilians(9), buildPlayer({ nationalityCode: 'BLR' })],
    bench: buildBrazilians(4, 'substitute'),
    foreignRule: buildPresetRule('russian-premier-league-2025-26'),
  });

  it('is reported with its fix', async () => {
    await openForeignPlayers(squad);

    expect(screen.getByRole('alert')).toHaveTextContent(/1 over on the pitch.*bench 1 player\.$/);
  });

  it('is cleared by benching one starter', async () => {
    await openForeignPlayers(squad);

    await pressControl('Bench brazilian-1');

    expect(screen.getByText('Within the quota')).toBeVisible();
  });
});

it('says without a warning that one J1 player must sit out', async () => {
  await openForeignPlayers(
    buildSquad({
      starters: [...buildBrazilians(5), buildPlayer({ nationalityCode: 'THA' })],
      foreignCount: 1,
      foreignRule: buildPresetRule('j1-league-2025'),
    }),
  );

  expect(screen.getByText('1 must sit out each match.')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('marks only the starters who count as foreign', async () => {
  await launchEditor(buildClubSquad('galatasaray'));

  const queryForeignMark = (name: RegExp) =>
    within(screen.getByRole('button', { name })).queryByTestId(
      'quota-mark-foreign',
      INCLUDE_HIDDEN_ELEMENTS,
    );

  expect(queryForeignMark(/Victor Osimhen.*Foreign$/)).not.toBeNull();
  expect(queryForeignMark(/İlkay Gündoğan/)).toBeNull();
});

it('warns in the picker only about a player who would exceed a limit', async () => {
  await launchEditor(buildSquad({ foreignCount: 10 }));

  await pressControl('Add to bench');

  expect(
    await screen.findByRole('button', { name: /^Erling Haaland,.*Over the quota$/ }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Jude Bellingham,.*Domestic$/ })).toBeEnabled();
});

describe('the custom player form', () => {
  async function addCustomPlayer(chooseFields: () => Promise<void>) {
    const squad = buildSquad();
    const app = await renderApp({ squads: [squad] });
    await openBenchPicker(squad.name);
    await pressControl('Add custom player');
    await typeText('Name', 'Trialist');
    await chooseFields();
    await pressControl('Save');
    await flushPendingWork();
    return getMembers((await app.loadStoredSquads())[0])[0].player;
  }

  it('stores a second passport', async () => {
    const player = await addCustomPlayer(async () => {
      await pressControl('Second passport, None');
      await pressControl('Albania', 'radio');
    });

    expect(player.secondNationalityCode).toBe('ALB');
  });

  it('stores a registration as domestic', async () => {
    const player = await addCustomPlayer(async () => {
      await pressControl('Registered as domestic, None');
      await pressControl('Albania', 'checkbox');
      await closeSheet();
    });

    expect(player.domesticNationCodes).toEqual(['ALB']);
  });
});

describe('Bayern Munich', () => {
  it('has no quota chip', async () => {
    await launchEditor(buildClubSquad('bayern-munich'));

    expect(await screen.findByTestId('board')).toBeVisible();
    expect(screen.queryByTestId('quota-chip')).toBeNull();
  });

  it('has no Count as on the player sheet', async () => {
    await launchEditor(buildClubSquad('bayern-munich'));

    await pressControl(/^Striker, Harry Kane/);

    expect(await screen.findByRole('radio', { name: 'Injured' })).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Domestic' })).toBeNull();
  });
});
