import { DEFAULT_FORMATION_ID } from '../../src/data/formations';
import { findTeamPreset } from '../../src/engine/quota/presets';
import { getQuotaSummary } from '../../src/engine/quota/quotaSummary';
import { getClubRoster } from '../../src/engine/snapshot/getClubRoster';
import { autoFill } from '../../src/engine/squad/autoFill';
import { createSquad } from '../../src/engine/squad/createSquad';
import type { LimitResult } from '../../src/types/quota';
import type { Snapshot } from '../../src/types/snapshot';

export interface ClubVerdict {
  clubId: string;
  /** Null when the club's league and season have no preset. */
  presetId: string | null;
  excessCount: number;
  limits: readonly LimitResult[];
}

const EMPTY_SQUAD = createSquad({
  id: 'report',
  name: 'Report',
  formationId: DEFAULT_FORMATION_ID,
  createdAt: '1970-01-01T00:00:00.000Z',
});

/** Fills an empty squad from each club as the app does, and checks it against the rule it gets. */
export function listClubVerdicts(snapshot: Snapshot): ClubVerdict[] {
  return snapshot.clubs.map((club) => {
    const squad = autoFill(EMPTY_SQUAD, getClubRoster(snapshot, club.id));
    const summary = getQuotaSummary(squad);
    return {
      clubId: club.id,
      presetId: findTeamPreset(squad.sourceTeam)?.id ?? null,
      excessCount: summary?.excessCount ?? 0,
      limits: summary?.limits ?? [],
    };
  });
}
