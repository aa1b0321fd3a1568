import { DEFAULT_INPUT_DIRECTORY } from '../../../server/directories';
import { buildSnapshot } from '../../../server/publisher/buildSnapshot';
import { findReferenceProblems } from '../../../src/engine/snapshot/findReferenceProblems';
import { createSecondSnapshot } from '../createSecondSnapshot';

const firstSnapshot = buildSnapshot(DEFAULT_INPUT_DIRECTORY);
const secondSnapshot = createSecondSnapshot(firstSnapshot);
const secondClubIds = new Map(secondSnapshot.players.map(({ id, clubId }) => [id, clubId]));

it('keeps every line-up complete', () => {
  expect(findReferenceProblems(secondSnapshot)).toEqual([]);
});

it('removes three Galatasaray starters', () => {
  const lineup = firstSnapshot.clubs.find(({ id }) => id === 'galatasaray')?.lastLineup;

  expect(lineup?.filter(({ playerId }) => !secondClubIds.has(playerId))).toHaveLength(3);
});

it('transfers five players', () => {
  const transferredPlayers = firstSnapshot.players.filter(
    ({ id, clubId }) => secondClubIds.has(id) && secondClubIds.get(id) !== clubId,
  );

  expect(transferredPlayers).toHaveLength(5);
});
