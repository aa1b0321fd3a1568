import { useMemo, type ReactElement } from 'react';

import { createDefaultBadge } from '../../engine/squad/defaultBadge';
import { applyTeamDesign } from '../../engine/squad/teamBadge';
import type { Club, NationalTeam } from '../../types/snapshot';
import { TeamBadge } from '../TeamBadge';

interface CatalogBadgeProps {
  team: Club | NationalTeam;
  size: number;
}

/** The badge that a squad gets when it is filled from the team. */
export function CatalogBadge({ team, size }: CatalogBadgeProps): ReactElement {
  const badge = useMemo(
    () => applyTeamDesign(createDefaultBadge(team.id, team.initials, 0), team),
    [team],
  );
  return <TeamBadge badge={badge} size={size} />;
}
