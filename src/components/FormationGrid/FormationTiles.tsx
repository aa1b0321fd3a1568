import type { ReactElement } from 'react';

import { getFormation } from '../../data/formations';
import type { Kit } from '../../types/badge';
import type { Formation } from '../../types/formation';
import { PitchThumbnail } from '../PitchThumbnail';
import { ThumbnailGrid } from '../ThumbnailGrid';

export interface FormationChoiceProps {
  selectedId: string;
  onSelect: (formationId: string) => void;
  pitchStyleId: string;
  kit?: Kit;
}

interface FormationTilesProps extends FormationChoiceProps {
  label: string;
  formations: readonly Formation[];
  minTileWidth: number;
}

export function FormationTiles({
  formations,
  pitchStyleId,
  kit,
  ...gridProps
}: FormationTilesProps): ReactElement {
  return (
    <ThumbnailGrid
      {...gridProps}
      options={formations}
      labelVariant="numeral"
      renderThumbnail={(formationId, size) => (
        <PitchThumbnail
          {...size}
          slots={getFormation(formationId).slots}
          pitchStyleId={pitchStyleId}
          kit={kit}
        />
      )}
    />
  );
}
