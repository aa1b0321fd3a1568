import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { hasTeamLineup } from '../../engine/squad/autoFill';
import type { TeamRoster } from '../../types/snapshot';
import type { Squad } from '../../types/squad';
import { PreviewPitch } from './PreviewPitch';
import { TeamSummary } from './TeamSummary';

interface RosterPreviewProps {
  roster: TeamRoster;
  /** The result of filling a squad from roster. */
  filledSquad: Squad;
}

/** The parent is a scrolling column that grows to its viewport. */
export function RosterPreview({ roster, filledSquad }: RosterPreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TeamSummary roster={roster} lineup={filledSquad} />
      {!hasTeamLineup(roster.team) && roster.players.length > 0 && (
        <Banner tone="notice" icon="autoFill" title={t('autoFill.preview.suggestedNote')} />
      )}
      <PreviewPitch squad={filledSquad} />
    </>
  );
}
