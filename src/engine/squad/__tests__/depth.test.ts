import fc from 'fast-check';
import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { getRolePosition } from '../../../data/roles';
import { ROLE_LABELS, type RoleLabel, type SlotRole } from '../../../types/formation';
import { MEMBER_STATUSES, type MemberStatus, type Squad } from '../../../types/squad';
import { promoteBackup } from '../backupEdits';
import { hasCover, rankSubstitutes, suggestBackups } from '../depth';
import { getBackupSlotIndexes } from '../selectors';

function buildSubstitute(
  id: string,
  role: RoleLabel,
  marketValue = 1,
  status: MemberStatus = 'none',
) {
  const player = buildPlayer({ id, roles: [role], position: getRolePosition(role), marketValue });
  return buildMember({ player, status });
}

function getBackupIds(squad: Squad, role: SlotRole) {
  return squad.slots.find((slot) => slot.role === role)?.backupPlayerIds;
}

describe('suggestBackups', () => {
  it('links a substitute to the slot of their role', () => {
    const bench = [buildSubstitute('right', 'RB'), buildSubstitute('left', 'LB')];

    const squad = suggestBackups(buildSquad({ bench }));

    expect([getBackupIds(squad, 'LB'), getBackupIds(squad, 'RB')]).toEqual([['left'], ['right']]);
  });

  it('orders equal fits by value', () => {
    const bench = [buildSubstitute('third', 'GK', 1), buildSubstitute('second', 'GK', 2)];

    expect(getBackupIds(suggestBackups(buildSquad({ bench })), 'GK')).toEqual(['second', 'third']);
  });

  it('gives two centre-back slots a backup each', () => {
    const bench = [buildSubstitute('first', 'CB', 2), buildSubstitute('second', 'CB', 1)];

    const squad = suggestBackups(buildSquad({ bench }));

    expect([getBackupIds(squad, 'LCB'), getBackupIds(squad, 'RCB')]).toEqual([
      ['first'],
      ['second'],
    ]);
  });

  it('shares the only centre-back between both slots', () => {
    const squad = suggestBackups(buildSquad({ bench: [buildSubstitute('only', 'CB')] }));

    expect([getBackupIds(squad, 'LCB'), getBackupIds(squad, 'RCB')]).toEqual([['only'], ['only']]);
  });

  it('covers a wing with a striker when no winger is available', () => {
    const squad = suggestBackups(buildSquad({ bench: [buildSubstitute('striker', 'ST')] }));

    expect([getBackupIds(squad, 'ST'), getBackupIds(squad, 'LW')]).toEqual([
      ['striker'],
      ['striker'],
    ]);
  });

  it('prefers a shared winger to a striker for a wing', () => {
    const bench = [buildSubstitute('striker', 'ST', 2), buildSubstitute('winger', 'RW', 1)];

    expect(getBackupIds(suggestBackups(buildSquad({ bench })), 'LW')).toEqual(['winger']);
  });

  it('links no backup to a slot that no substitute fits', () => {
    const squad = suggestBackups(buildSquad({ bench: [buildSubstitute('striker', 'ST')] }));

    expect(getBackupIds(squad, 'LB')).toEqual([]);
  });

  it("appends to the user's injured backup", () => {
    const bench = [buildSubstitute('fit', 'GK'), buildSubstitute('injured', 'GK', 1, 'injured')];

    const squad = suggestBackups(buildSquad({ bench, backupIdsBySlotIndex: { 0: ['injured'] } }));

    expect(getBackupIds(squad, 'GK')).toEqual(['injured', 'fit']);
  });

  const RUN_OPTIONS = { seed: 1, numRuns: 50 };
  const anySquad = fc
    .array(fc.tuple(fc.constantFrom(...ROLE_LABELS), fc.constantFrom(...MEMBER_STATUSES)), {
      minLength: 8,
    })
    .map((entries) =>
      buildSquad({
        bench: entries.map(([role, status], index) =>
          buildSubstitute(`id-${index}`, role, 1, status),
        ),
      }),
    );

  it('links exactly the available substitutes', () => {
    fc.assert(
      fc.property(anySquad.map(suggestBackups), (squad) => {
        const linkedIds = squad.benchPlayerIds.filter(
          (id) => getBackupSlotIndexes(squad, id).length > 0,
        );
        expect(linkedIds).toEqual(
          squad.benchPlayerIds.filter((id) => squad.membersById[id].status === 'none'),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('changes nothing when repeated', () => {
    fc.assert(
      fc.property(anySquad.map(suggestBackups), (squad) => {
        expect(suggestBackups(squad)).toBe(squad);
      }),
      RUN_OPTIONS,
    );
  });
});

it.each([
  ['none', true],
  ['injured', false],
  ['outgoing', false],
  ['outOfSquad', false],
] as const)('counts a backup with the status %s as cover: %s', (status, expectedCover) => {
  const bench = [buildSubstitute('backup', 'GK', 1, status)];

  expect(hasCover(buildSquad({ bench, backupIdsBySlotIndex: { 0: ['backup'] } }), 0)).toBe(
    expectedCover,
  );
});

it('ranks substitutes by fit and then by value', () => {
  const bench = [
    buildSubstitute('striker', 'ST', 3),
    buildSubstitute('third', 'GK', 1),
    buildSubstitute('second', 'GK', 2),
  ];

  const ids = rankSubstitutes(buildSquad({ bench }), 0).map(({ player }) => player.id);

  expect(ids).toEqual(['second', 'third', 'striker']);
});

describe('promoteBackup', () => {
  const squad = buildSquad({
    bench: buildPlayers(3),
    backupIdsBySlotIndex: { 0: ['player-1', 'player-2', 'player-3'] },
  });

  it('swaps a backup with the one before', () => {
    expect(getBackupIds(promoteBackup(squad, 'player-3', 0), 'GK')).toEqual([
      'player-1',
      'player-3',
      'player-2',
    ]);
  });

  it('ignores the first backup', () => {
    expect(promoteBackup(squad, 'player-1', 0)).toBe(squad);
  });
});
