import { useMemo, type ReactElement } from 'react';

import { TeamBadge } from '../TeamBadge';
import { createDefaultBadge } from '../../engine/squad/defaultBadge';
import type { Club } from '../../types/snapshot';

/** A plain shield in the club's colors. The database holds no real crests. */
export function ClubBadge({ club, size }: { club: Club; size: number }): ReactElement {
  const badge = useMemo(
    () => ({
      ...createDefaultBadge(club.id, club.initials, 0),
      primary: club.primaryColor,
      secondary: club.secondaryColor,
      kitPattern: club.kitPattern,
    }),
    [club],
  );
  return <TeamBadge badge={badge} size={size} />;
}
