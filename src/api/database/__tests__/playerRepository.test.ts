import fc from 'fast-check';
import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { CUSTOM_PLAYER, ODEGAARD, SAKA } from '../../../../test/fixtures/sampleData';
import { createCustomCopy } from '../../../engine/player/createCustomCopy';
import { applyPlayerEdit } from '../../../engine/squad/applyPlayerEdit';
import { openSampleStorage, openStorage } from './openStorage';

it('finds a player with the club name and a value above 2^31', async () => {
  const { players } = await openSampleStorage();

  expect(await players.findPlayer(SAKA.id)).toEqual(SAKA);
});

it('returns null for an unknown player', async () => {
  const { players } = await openSampleStorage();

  expect(await players.findPlayer('unknown')).toBeNull();
});

it("lists a club's players in rank order", async () => {
  const { players } = await openSampleStorage();

  expect(await players.listClubPlayers('arsenal')).toEqual([SAKA, ODEGAARD]);
});

describe('saveCustomPlayer', () => {
  it('stores a player before any snapshot is installed', async () => {
    const { players } = await openStorage();

    await players.saveCustomPlayer(CUSTOM_PLAYER);

    expect(await players.findPlayer(CUSTOM_PLAYER.id)).toEqual(CUSTOM_PLAYER);
  });

  it('stores a name that has no searchable word', async () => {
    const { players } = await openStorage();
    const player = { ...CUSTOM_PLAYER, name: '???', shortName: '?' };

    await players.saveCustomPlayer(player);

    expect(await players.findPlayer(player.id)).toEqual(player);
  });

  it('updates the player in the squads that hold them', async () => {
    const { players, squads } = await openSampleStorage();

    await players.saveCustomPlayer({ ...CUSTOM_PLAYER, name: 'Zico' });

    const [squad] = await squads.loadSquads(['squad-1']);
    expect(squad?.membersById[CUSTOM_PLAYER.id]?.player.name).toBe('Zico');
  });

  it('changes stored kit numbers as applyPlayerEdit does', async () => {
    const { players, squads } = await openStorage();
    const teammate = { ...CUSTOM_PLAYER, id: 'custom:teammate' };
    await players.saveCustomPlayer(teammate);
    const kitNumber = fc.constantFrom(null, 0, 9);
    const memberNumbers = fc
      .tuple(kitNumber, kitNumber)
      .filter(([first, second]) => first === null || first !== second);

    await fc.assert(
      fc.asyncProperty(
        kitNumber,
        kitNumber,
        fc.tuple(memberNumbers, memberNumbers),
        async (oldNumber, newNumber, numbersBySquad) => {
          const player = { ...CUSTOM_PLAYER, kitNumber: oldNumber };
          const editedPlayer = { ...player, kitNumber: newNumber };
          const storedSquads = numbersBySquad.map(([playerNumber, teammateNumber], index) =>
            buildSquad({
              id: `squad-${index}`,
              bench: [
                buildMember({ player, kitNumber: playerNumber }),
                buildMember({ player: teammate, kitNumber: teammateNumber }),
              ],
            }),
          );
          await players.saveCustomPlayer(player);
          for (const squad of storedSquads) {
            await squads.saveSquad(squad);
          }

          await players.saveCustomPlayer(editedPlayer);

          for (const squad of storedSquads) {
            expect(await squads.loadSquads([squad.id])).toEqual([
              applyPlayerEdit(squad, editedPlayer),
            ]);
          }
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });

  it("keeps a stored kit number when another member has the player's new one", async () => {
    const { players, squads } = await openSampleStorage();
    const player = { ...CUSTOM_PLAYER, kitNumber: 45 };
    await players.saveCustomPlayer(player);
    await squads.saveSquad(
      buildSquad({ bench: [player, buildMember({ player: SAKA, kitNumber: 9 })] }),
    );

    await players.saveCustomPlayer({ ...player, kitNumber: 9 });

    const [squad] = await squads.loadSquads(['squad-1']);
    expect(squad?.membersById[player.id]?.kitNumber).toBe(45);
  });

  it('replaces the old name in the search index', async () => {
    const { players, searchIds } = await openSampleStorage();

    await players.saveCustomPlayer({ ...CUSTOM_PLAYER, name: 'Zico' });

    expect(await searchIds('zico')).toEqual([CUSTOM_PLAYER.id]);
    expect(await searchIds('oneil')).toEqual([]);
  });

  it.each([
    ['db', "player.source must be 'custom'"],
    ['custom', 'CHECK constraint failed'],
  ] as const)(
    'never overwrites a database player, given source %s',
    async (source, expectedMessage) => {
      const { players } = await openSampleStorage();

      await expect(players.saveCustomPlayer({ ...SAKA, source, name: 'Zico' })).rejects.toThrow(
        expectedMessage,
      );

      expect(await players.findPlayer(SAKA.id)).toEqual(SAKA);
    },
  );
});

describe('deleteCustomPlayer', () => {
  it('removes the player from every slot, bench and backup list', async () => {
    const { players, squads } = await openSampleStorage();
    const backupIdsBySlotIndex = { 3: [CUSTOM_PLAYER.id] };
    await squads.saveSquad(buildSquad({ bench: [CUSTOM_PLAYER, SAKA], backupIdsBySlotIndex }));
    await squads.saveSquad(buildSquad({ id: 'squad-2', starters: [CUSTOM_PLAYER] }));

    await players.deleteCustomPlayer(CUSTOM_PLAYER.id);

    expect(await squads.loadSquads(['squad-1', 'squad-2'])).toEqual([
      buildSquad({ bench: [SAKA] }),
      buildSquad({ id: 'squad-2' }),
    ]);
  });

  it('does not index the next custom player under the deleted name', async () => {
    const { players, searchIds } = await openSampleStorage();

    await players.deleteCustomPlayer(CUSTOM_PLAYER.id);
    await players.saveCustomPlayer(buildPlayer({ id: 'custom-2', source: 'custom' }));

    expect(await searchIds('oneil')).toEqual([]);
  });

  it('ignores a database player', async () => {
    const { players, squads } = await openSampleStorage();

    await players.deleteCustomPlayer(SAKA.id);

    expect(await squads.listSummariesWithPlayer(SAKA.id)).toHaveLength(1);
  });
});

describe('resolvePlayers', () => {
  it('prefers the player, falls back to the copy and omits the rest', async () => {
    const { players } = await openSampleStorage();
    const copy = createCustomCopy(buildPlayer({ id: 'retired' }));
    await players.saveCustomPlayer(copy);
    await players.saveCustomPlayer(createCustomCopy(SAKA));

    const playersById = await players.resolvePlayers([SAKA.id, 'retired', 'unknown']);

    expect(Object.fromEntries(playersById)).toEqual({ saka: SAKA, retired: copy });
  });

  it('accepts more ids than one statement can bind', async () => {
    const { players } = await openSampleStorage();
    const ids = [...buildPlayers(1_200), SAKA].map(({ id }) => id);

    expect([...(await players.resolvePlayers(ids)).keys()]).toEqual([SAKA.id]);
  });
});

describe('findLastCustomNationality', () => {
  it('is null without custom players', async () => {
    const { players } = await openStorage();

    expect(await players.findLastCustomNationality()).toBeNull();
  });

  it('is that of the newest custom player that is not a copy', async () => {
    const { players } = await openSampleStorage();
    await players.saveCustomPlayer({ ...CUSTOM_PLAYER, id: 'custom-2', nationalityCode: 'BRA' });
    await players.saveCustomPlayer(createCustomCopy(ODEGAARD));

    expect(await players.findLastCustomNationality()).toBe('BRA');
  });
});
