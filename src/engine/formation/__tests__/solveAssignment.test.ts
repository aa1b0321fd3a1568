import fc from 'fast-check';
import { solveAssignment } from '../solveAssignment';

function listPermutations(items: number[]): number[][] {
  return items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );
}

it('finds the same minimum cost as an exhaustive search', () => {
  const permutations = listPermutations([0, 1, 2, 3, 4]);
  const size = { minLength: 5, maxLength: 5 };

  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(50), size), size), (costs) => {
      const sumCosts = (columns: number[]) =>
        columns.reduce((sum, column, row) => sum + (costs[row]?.[column] ?? NaN), 0);

      const columns = solveAssignment(costs);

      expect(permutations).toContainEqual(columns);
      expect(sumCosts(columns)).toBe(Math.min(...permutations.map(sumCosts)));
    }),
    { seed: 1, numRuns: 50 },
  );
});
