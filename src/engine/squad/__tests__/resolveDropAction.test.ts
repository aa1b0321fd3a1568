import { buildPlayers, buildSquad } from '../../../../test/builders';
import {
  applyDropAction,
  resolveDropAction,
  type DragSource,
  type DropAction,
  type DropTarget,
} from '../resolveDropAction';

const squad = buildSquad({ starters: buildPlayers(2, 'starter'), bench: buildPlayers(2, 'bench') });
const starter: DragSource = { type: 'slot', slotIndex: 0 };
const emptySlot: DragSource = { type: 'slot', slotIndex: 9 };
const substitute: DragSource = { type: 'benchPlayer', playerId: 'bench-2' };

it.each<[string, DragSource, DropTarget | null, DropAction]>([
  [
    'a starter on a filled slot',
    starter,
    { type: 'slot', slotIndex: 1 },
    { type: 'swap', sourceSlotIndex: 0, targetSlotIndex: 1 },
  ],
  [
    'a starter on an empty slot',
    starter,
    emptySlot,
    { type: 'swap', sourceSlotIndex: 0, targetSlotIndex: 9 },
  ],
  [
    'a starter on a bench player',
    starter,
    substitute,
    { type: 'start', playerId: 'bench-2', slotIndex: 0 },
  ],
  ['a starter on the bench', starter, { type: 'bench' }, { type: 'bench', playerId: 'starter-1' }],
  ['a starter on their own slot', starter, starter, { type: 'none' }],
  ['a starter elsewhere', starter, null, { type: 'none' }],
  ['an empty slot', emptySlot, starter, { type: 'none' }],
  [
    'a bench player on a filled slot',
    substitute,
    starter,
    { type: 'prompt', playerId: 'bench-2', slotIndex: 0 },
  ],
  [
    'a bench player on an empty slot',
    substitute,
    emptySlot,
    { type: 'prompt', playerId: 'bench-2', slotIndex: 9 },
  ],
  ['a bench player on the bench', substitute, { type: 'bench' }, { type: 'none' }],
])('resolves dropping %s', (_description, source, target, expectedAction) => {
  expect(resolveDropAction(squad, source, target)).toEqual(expectedAction);
});

it('changes nothing until a prompt is answered', () => {
  expect(applyDropAction(squad, { type: 'prompt', playerId: 'bench-1', slotIndex: 1 })).toBe(squad);
});

it.each([
  ['start', { playerId: 'bench-1', backupPlayerIds: [] }],
  ['backup', { playerId: 'starter-2', backupPlayerIds: ['bench-1'] }],
] as const)('applies the answer %s', (type, expectedSlot) => {
  expect(
    applyDropAction(squad, { type, playerId: 'bench-1', slotIndex: 1 }).slots[1],
  ).toMatchObject(expectedSlot);
});
