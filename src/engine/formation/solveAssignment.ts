/**
 * Returns the column of each row in the minimum-cost one-to-one assignment of a square cost matrix.
 * Dynamic programming over the subsets of columns: 2^n states, which suits the 11 slots of a team.
 */
export function solveAssignment(costs: readonly (readonly number[])[]): number[] {
  const size = costs.length;
  const fullMask = (1 << size) - 1;
  // Each array is indexed by a bit mask of the k columns assigned to the first k rows.
  const minCosts = new Float64Array(fullMask + 1);
  const lastColumns = new Uint8Array(fullMask + 1);
  const rowCounts = new Uint8Array(fullMask + 1);

  for (let mask = 1; mask <= fullMask; mask += 1) {
    const rowIndex = rowCounts[mask & (mask - 1)] ?? 0;
    const rowCosts = costs[rowIndex] ?? [];
    let minCost = Infinity;
    for (let column = 0; column < size; column += 1) {
      const bit = 1 << column;
      if (mask & bit) {
        const cost = (minCosts[mask ^ bit] ?? 0) + (rowCosts[column] ?? Infinity);
        if (cost < minCost) {
          minCost = cost;
          lastColumns[mask] = column;
        }
      }
    }
    minCosts[mask] = minCost;
    rowCounts[mask] = rowIndex + 1;
  }

  const columns: number[] = [];
  for (let mask = fullMask; mask > 0;) {
    const column = lastColumns[mask] ?? 0;
    columns.unshift(column);
    mask ^= 1 << column;
  }
  return columns;
}
