import { useMemo } from 'react';

import { getFormation } from '../../data/formations';
import { getPitchStyle } from '../../data/pitchStyles';
import { useTheme } from '../../design-system';
import { layoutMarkers, type MarkerLayout } from '../../graphics/pitch/layoutMarkers';
import type { Squad } from '../../types/squad';

/** Returns the same layout after a swap, so that the other markers do not render again. */
export function useMarkerLayout(
  { formationId, pitchStyleId, slots }: Squad,
  { width, height }: { width: number; height: number },
): MarkerLayout {
  const { textScale } = useTheme();
  // A string, because useMemo compares its dependencies by identity.
  const backupFlags = slots.map((slot) => (slot.backupPlayerIds.length > 0 ? '1' : '0')).join('');
  return useMemo(
    () =>
      layoutMarkers({
        formation: getFormation(formationId),
        pitchStyle: getPitchStyle(pitchStyleId),
        width,
        height,
        textScale,
        hasBackupLine: Array.from(backupFlags, (flag) => flag === '1'),
      }),
    [formationId, pitchStyleId, width, height, textScale, backupFlags],
  );
}
