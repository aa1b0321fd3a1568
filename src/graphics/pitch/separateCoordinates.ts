interface AxisConstraints<Item> {
  getTarget: (item: Item) => number;
  /** Called for each pair whose targets differ, with the lower target first. */
  getMinDistance: (lower: Item, upper: Item) => number;
  getMin: (item: Item) => number;
  getMax: (item: Item) => number;
}

/**
 * Raises each coordinate to its minimum distance from those with lower targets, up to its limit.
 */
function raiseCoordinates<Item>(
  items: readonly Item[],
  { getTarget, getMinDistance, getMin, getMax }: AxisConstraints<Item>,
): Map<Item, number> {
  const ascendingItems = [...items].sort((first, second) => getTarget(first) - getTarget(second));

  // The highest coordinate at which every item with a higher target is still within its limits.
  const limits = new Map<Item, number>();
  for (const item of [...ascendingItems].reverse()) {
    const upperLimits = [...limits]
      .filter(([upper]) => getTarget(upper) > getTarget(item))
      .map(([upper, limit]) => limit - getMinDistance(item, upper));
    limits.set(item, Math.min(getMax(item), ...upperLimits));
  }

  const coordinates = new Map<Item, number>();
  for (const [item, limit] of [...limits].reverse()) {
    const lowerLimits = [...coordinates]
      .filter(([lower]) => getTarget(lower) < getTarget(item))
      .map(([lower, coordinate]) => coordinate + getMinDistance(lower, item));
    coordinates.set(item, Math.min(limit, Math.max(getMin(item), getTarget(item), ...lowerLimits)));
  }
  return coordinates;
}

const TOLERANCE = 1e-6;

/**
 * Returns one coordinate per item, near its target and within its limits, that keeps every
 * minimum distance. Returns null when there is no such arrangement.
 */
export function separateCoordinates<Item>(
  items: readonly Item[],
  constraints: AxisConstraints<Item>,
): number[] | null {
  const { getTarget, getMinDistance, getMin, getMax } = constraints;
  const raisedCoordinates = raiseCoordinates(items, constraints);
  if ([...raisedCoordinates].some(([item, coordinate]) => coordinate < getMin(item) - TOLERANCE)) {
    return null;
  }
  const mirroredCoordinates = raiseCoordinates(items, {
    getTarget: (item) => -getTarget(item),
    getMinDistance: (lower, upper) => getMinDistance(upper, lower),
    getMin: (item) => -getMax(item),
    getMax: (item) => -getMin(item),
  });
  // The constraints are linear, so the mean of two solutions is a solution, biased to neither end.
  return items.map(
    (item) => ((raisedCoordinates.get(item) ?? 0) - (mirroredCoordinates.get(item) ?? 0)) / 2,
  );
}
