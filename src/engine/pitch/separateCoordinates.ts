export interface AxisConstraints<Item> {
  getTarget: (item: Item) => number;
  /** Called for each pair whose targets differ, with the lower target first. */
  getMinDistance: (lower: Item, upper: Item) => number;
  min: number;
  max: number;
}

/** Raises each coordinate just enough to clear those with lower targets, stopping at its limit. */
function pushUpward<Item>(
  items: readonly Item[],
  { getTarget, getMinDistance, min, max }: AxisConstraints<Item>,
): Map<Item, number> {
  const ascendingItems = [...items].sort((first, second) => getTarget(first) - getTarget(second));

  // The highest coordinate that leaves room for every item with a higher target.
  const limits = new Map<Item, number>();
  for (const item of [...ascendingItems].reverse()) {
    const upperLimits = [...limits]
      .filter(([upper]) => getTarget(upper) > getTarget(item))
      .map(([upper, limit]) => limit - getMinDistance(item, upper));
    limits.set(item, Math.min(max, ...upperLimits));
  }

  const coordinates = new Map<Item, number>();
  for (const [item, limit] of [...limits].reverse()) {
    const lowerLimits = [...coordinates]
      .filter(([lower]) => getTarget(lower) < getTarget(item))
      .map(([lower, coordinate]) => coordinate + getMinDistance(lower, item));
    coordinates.set(item, Math.min(limit, Math.max(min, getTarget(item), ...lowerLimits)));
  }
  return coordinates;
}

const TOLERANCE = 1e-6;

/**
 * Returns one coordinate per item, near its target and within min and max, that keeps every
 * minimum distance. Returns null when there is no such arrangement.
 */
export function separateCoordinates<Item>(
  items: readonly Item[],
  constraints: AxisConstraints<Item>,
): number[] | null {
  const { getTarget, getMinDistance, min, max } = constraints;
  const raised = pushUpward(items, constraints);
  if (Math.min(...raised.values()) < min - TOLERANCE) {
    return null;
  }
  const mirrored = pushUpward(items, {
    getTarget: (item) => -getTarget(item),
    getMinDistance: (lower, upper) => getMinDistance(upper, lower),
    min: -max,
    max: -min,
  });
  // The constraints are linear, so the mean of two solutions is one too, and it has no bias.
  return items.map((item) => ((raised.get(item) ?? 0) - (mirrored.get(item) ?? 0)) / 2);
}
