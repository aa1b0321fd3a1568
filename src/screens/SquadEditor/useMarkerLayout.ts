import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getPitchStyle } from '../../data/pitchStyles';
import { useTheme } from '../../design-system';
import { layoutMarkers, type MarkerLayout } from '../../graphics/pitch/layoutMarkers';
import type { Squad } from '../../types/squad';

/** Returns the previous value for as long as value is deeply equal to it. */
function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) {
    setPreviousValue(stableValue);
  }
  return stableValue;
}

/** Returns the same layout after a swap, so that the other markers do not render again. */
export function useMarkerLayout(
  { pitchStyleId, slots }: Squad,
  { width, height }: { width: number; height: number },
): MarkerLayout {
  const { textScale } = useTheme();
  const options = useStableValue({
    formation: { slots: slots.map(({ x, y }) => ({ x, y })) },
    hasBackupLine: slots.map((slot) => slot.backupPlayerIds.length > 0),
    pitchStyle: getPitchStyle(pitchStyleId),
    width,
    height,
    textScale,
  });
  return useMemo(() => layoutMarkers(options), [options]);
}
