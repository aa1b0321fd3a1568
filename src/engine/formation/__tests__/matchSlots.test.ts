import fc from 'fast-check';
import { buildPlayers, buildSquad } from '../../../../test/builders';
import { getFormation } from '../../../data/formations';
import { matchSlots } from '../matchSlots';

const slotCount = fc.integer({ min: 5, max: 11 });
const targetSlots = getFormation('3-5-2').slots;

it('fills as many distinct slots as the shorter slot list has', () => {
  const squad = buildSquad({ starters: buildPlayers(11) });

  fc.assert(
    fc.property(slotCount, slotCount, (sourceCount, targetCount) => {
      const matches = matchSlots(
        { ...squad, slots: squad.slots.slice(0, sourceCount) },
        targetSlots.slice(0, targetCount),
      );

      expect(new Set(matches.filter(Boolean)).size).toBe(Math.min(sourceCount, targetCount));
    }),
    { seed: 1, numRuns: 50 },
  );
});

it('drops empty slots before occupied ones', () => {
  const squad = buildSquad({ starters: [...Array(7).fill(null), ...buildPlayers(4)] });

  const matches = matchSlots(squad, targetSlots.slice(0, 5));

  expect(matches.filter((slot) => slot?.playerId)).toHaveLength(4);
});
