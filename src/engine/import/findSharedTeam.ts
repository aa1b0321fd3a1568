import type { Player } from '../../types/player';
import type { PlayerMatch } from '../search/playerQuery';

/** A name with more matches is common, so it is weak evidence for any one team. */
const MAX_RARE_MATCH_COUNT = 2;
const COMMON_NAME_WEIGHT = 0.4;
const MIN_SCORE = 2.5;
const MIN_SCORE_PER_NAME = 0.35;

export function isWholeWordMatch({ quality }: PlayerMatch): boolean {
  return quality === 'exact' || quality === 'word';
}

/**
 * Returns the team that most names share, or null when its score is below minScore. listTeams
 * returns the teams of a player, and must return the same value for the same team.
 */
export function findSharedTeam<Team>(
  matchLists: readonly (readonly PlayerMatch[])[],
  listTeams: (player: Player) => Team[],
): Team | null {
  const scoresByTeam = new Map<Team, number>();
  for (const matches of matchLists) {
    const players = matches.filter(isWholeWordMatch).map(({ player }) => player);
    const weight = players.length <= MAX_RARE_MATCH_COUNT ? 1 : COMMON_NAME_WEIGHT;
    for (const team of new Set(players.flatMap(listTeams))) {
      scoresByTeam.set(team, (scoresByTeam.get(team) ?? 0) + weight);
    }
  }
  const [bestEntry] = [...scoresByTeam].sort(([, first], [, second]) => second - first);
  const minScore = Math.max(MIN_SCORE, MIN_SCORE_PER_NAME * matchLists.length);
  if (!bestEntry) {
    return null;
  }
  const [team, score] = bestEntry;
  return score >= minScore ? team : null;
}
