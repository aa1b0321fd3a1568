import { screen } from '@testing-library/react-native';

import { buildPlayer, buildRule, buildSquad } from '../../../../test/builders';
import { openEditor } from '../../../../test/editorActions';
import { GALATASARAY_LIST } from '../../../../test/fixtures/teamLists';
import { pasteList } from '../../../../test/pasteActions';
import { openBenchPicker, typeText } from '../../../../test/pickerActions';
import { flushPendingWork, pressControl, renderApp } from '../../../../test/renderApp';
import { getBenchMembers, getMembers, getStarters } from '../../../engine/squad/selectors';

const AMATEUR_LIST = '1. Dave Smith\n2) Big Tom (c)\nSubs:\n12 - Chris P';
const AL_MOSS = buildPlayer({ id: 'custom:moss', source: 'custom', name: 'Al Moss' });
const BO_HILL = buildPlayer({ id: 'custom:hill', source: 'custom', name: 'Bo Hill' });
const ROVERS = buildSquad({ name: 'Rovers', starters: [null, AL_MOSS, BO_HILL] });

async function chooseTarget(squadName: string) {
  await pressControl('Squad, New squad');
  await pressControl(squadName, 'radio');
}

it('starts a squad of new players with no database', async () => {
  const app = await renderApp({ hasDatabase: false, device: { isOffline: true } });

  await pasteList(AMATEUR_LIST);
  await pressControl('Use 3 players');

  const [squad] = await app.loadStoredSquads();
  expect(getStarters(squad).map(({ player }) => player.name)).toEqual(['Dave Smith', 'Big Tom']);
  expect(squad.membersById[squad.captainId ?? ''].player.name).toBe('Big Tom');
  expect(getBenchMembers(squad)).toMatchObject([
    { kitNumber: 12, player: { shortName: 'Chris P', nationalityCode: null } },
  ]);
});

it('places a professional line-up by role', async () => {
  const app = await renderApp();

  await pasteList(GALATASARAY_LIST);
  await pressControl('Use 11 players');

  const [{ slots }] = await app.loadStoredSquads();
  expect(Object.fromEntries(slots.map(({ role, playerId }) => [role, playerId]))).toMatchObject({
    GK: 'ugurcan-cakir',
    LB: 'eren-elmali',
    RB: 'roland-sallai',
    AM: 'ilkay-gundogan',
    ST: 'victor-osimhen',
  });
});

it('names a new squad after the club of its players', async () => {
  const app = await renderApp();
  await pasteList(GALATASARAY_LIST);
  await screen.findByText('11 names: 11 found, 0 new');
  await flushPendingWork();

  await pressControl('Use 11 players');

  expect(await app.loadStoredSquads()).toMatchObject([{ name: 'Galatasaray' }]);
});

it('requires a choice for an ambiguous name before the list is applied', async () => {
  const app = await renderApp();
  await pasteList('Silva, Osimhen, Haaland, Bellingham');

  await pressControl('Choose 1 player');
  await pressControl(/^Bernardo Silva,/);
  await pressControl('Use 4 players');

  const [squad] = await app.loadStoredSquads();
  expect(Object.keys(squad.membersById)).toContain('bernardo-silva');
});

it('makes every player new with one switch', async () => {
  await renderApp();
  await pasteList(GALATASARAY_LIST);

  await pressControl('All are new players', 'switch');

  expect(screen.getByText('11 names: 0 found, 11 new')).toBeOnTheScreen();
});

it('marks a name that is listed twice', async () => {
  await renderApp();

  await pasteList('Al Moss\nAl Moss');

  expect(await screen.findByText('Listed more than once, added once')).toBeOnTheScreen();
});

it('shows a line that it cannot read', async () => {
  await renderApp();

  await pasteList('Kick-off 14:30\nAl Moss');

  expect(
    await screen.findByRole('button', { name: /^Kick-off 14:30, Not read/ }),
  ).toBeOnTheScreen();
});

it('rejects a text over MAX_TEXT_LENGTH and shows the limit', async () => {
  await renderApp();

  await pasteList('Al Moss\n'.repeat(3000));

  expect(screen.getByRole('alert')).toHaveTextContent(/20,000 characters/);
});

it('lists the members that a replacement removes', async () => {
  await renderApp({ squads: [ROVERS] });
  await pasteList('Al Moss\nCy Day');
  await chooseTarget('Rovers');

  await pressControl('Replace squad', 'radio');

  expect(screen.getByText('1 player leaves')).toBeOnTheScreen();
  expect(screen.getByText('Bo Hill')).toBeOnTheScreen();
});

it('undoes a replacement in one step', async () => {
  const app = await renderApp({ squads: [ROVERS] });
  await pasteList('Al Moss\nCy Day\nEd Fox');
  await chooseTarget('Rovers');
  await pressControl('Replace squad', 'radio');
  await pressControl('Use 3 players');

  await pressControl('Undo');

  const [squad] = await app.loadStoredSquads();
  expect(getMembers(squad).map(({ player }) => player.name)).toEqual(['Al Moss', 'Bo Hill']);
});

it('stores a new squad and its new players in one transaction', async () => {
  const { services } = await renderApp();
  await pasteList(AMATEUR_LIST);
  const executeBatch = jest.spyOn(services.sqlDatabase, 'executeBatch');

  await pressControl('Use 3 players');
  await flushPendingWork();

  expect(executeBatch).toHaveBeenCalledTimes(1);
});

it('stores the new players when a failed save is retried', async () => {
  const app = await renderApp();
  await pasteList(AMATEUR_LIST);
  jest
    .spyOn(app.services.sqlDatabase, 'executeBatch')
    .mockRejectedValueOnce(new Error('disk is full'));
  await pressControl('Use 3 players');

  await pressControl('Try again');

  expect(getMembers((await app.loadStoredSquads())[0])).toHaveLength(3);
});

it('adds no fourth squad for a free user', async () => {
  const squads = ['A', 'B', 'C'].map((name) => buildSquad({ id: name, name }));
  const app = await renderApp({ squads });
  await pasteList(AMATEUR_LIST);

  await pressControl('Use 3 players');

  expect(await app.loadStoredSquads()).toHaveLength(3);
});

it('opens Paste for a multi-line text in the search field of the picker', async () => {
  await renderApp({ squads: [ROVERS] });
  await openBenchPicker('Rovers');

  await typeText('Name, club or nation', 'Cy Day\nEd Fox');

  expect(await screen.findByLabelText('Names or a squad code')).toHaveDisplayValue(
    /Cy Day\sEd Fox/,
  );
});

describe('an unknown nationality', () => {
  const squad = buildSquad({
    name: 'Rovers',
    bench: [AL_MOSS, BO_HILL].map((player) => ({ ...player, nationalityCode: null })),
    foreignRule: buildRule({ homeNation: 'ENG' }),
  });

  async function openForeignPlayers() {
    const app = await renderApp({ squads: [squad] });
    await openEditor('Rovers');
    await pressControl(/^Foreign players/);
    return app;
  }

  it('is flagged on the Foreign players page', async () => {
    await openForeignPlayers();

    expect(await screen.findByText('2 players have no nationality')).toBeOnTheScreen();
  });

  it('can be set for every player at once', async () => {
    const app = await openForeignPlayers();

    await pressControl('Set nationality');
    await pressControl('Same for 1 other player', 'switch');
    await pressControl('England', 'radio');

    const [storedSquad] = await app.loadStoredSquads();
    expect(getMembers(storedSquad).map(({ player }) => player.nationalityCode)).toEqual([
      'ENG',
      'ENG',
    ]);
  });
});
