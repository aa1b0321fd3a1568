import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMON_FORMATION_IDS, getFormation } from '../../data/formations';
import { SPACING, useContentColumn } from '../../design-system';
import { FormationTiles, type FormationChoiceProps } from './FormationTiles';

const COMMON_FORMATIONS = COMMON_FORMATION_IDS.map(getFormation);

/** The common formations in one row. */
export function CommonFormationGrid(props: FormationChoiceProps): ReactElement {
  const { t } = useTranslation();
  const rowWidth = useContentColumn().width - 2 * SPACING.lg;
  return (
    <FormationTiles
      {...props}
      label={t('squads.start.commonFormations')}
      formations={COMMON_FORMATIONS}
      minTileWidth={rowWidth / COMMON_FORMATIONS.length - SPACING.sm}
    />
  );
}
