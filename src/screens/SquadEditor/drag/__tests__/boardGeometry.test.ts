import { buildPlayers } from '../../../../../test/builders';
import { getFormation } from '../../../../data/formations';
import { getPitchStyle } from '../../../../data/pitchStyles';
import { layoutMarkers } from '../../../../graphics/pitch/layoutMarkers';
import {
  BENCH_LIST_INSET,
  findDropTarget,
  getBenchItemWidth,
  getPitchSize,
  PITCH_ORIGIN,
} from '../boardGeometry';

const markerLayout = layoutMarkers({
  formation: getFormation('4-3-3'),
  pitchStyle: getPitchStyle('stripes'),
  ...getPitchSize(390, 600),
});
const geometry = {
  width: 390,
  height: 600,
  markerLayout,
  benchPlayerIds: buildPlayers(20).map(({ id }) => id),
  isBenchMirrored: false,
};
const mirroredGeometry = { ...geometry, isBenchMirrored: true };
const BENCH_ITEM_WIDTH = getBenchItemWidth(geometry.width);
const FIRST_ITEM = { x: BENCH_LIST_INSET + 10, y: 570 };

it.each([geometry, mirroredGeometry])(
  'finds a slot at its shirt when isBenchMirrored is $isBenchMirrored',
  (boardGeometry) => {
    const { centerX, centerY } = markerLayout.slots[1];
    const point = { x: PITCH_ORIGIN.x + centerX, y: PITCH_ORIGIN.y + centerY };

    expect(findDropTarget(boardGeometry, 0, point, true)).toEqual({ type: 'slot', slotIndex: 1 });
  },
);

it.each([320, 360, 375, 390, 412, 430])('shows half of a bench item at a width of %i', (width) => {
  const visibleItemCount = (width - BENCH_LIST_INSET) / getBenchItemWidth(width);

  expect(Math.abs((visibleItemCount % 1) - 0.5)).toBeLessThan(0.1);
});

it('adds the scroll offset when it finds a bench player', () => {
  expect(findDropTarget(geometry, 7 * BENCH_ITEM_WIDTH, FIRST_ITEM, true)).toEqual({
    type: 'benchPlayer',
    playerId: 'player-8',
  });
});

it('counts bench players from the right when the bench is mirrored', () => {
  const point = { ...FIRST_ITEM, x: geometry.width - FIRST_ITEM.x };

  expect(findDropTarget(mirroredGeometry, BENCH_ITEM_WIDTH, point, true)).toEqual({
    type: 'benchPlayer',
    playerId: 'player-2',
  });
});

it('treats the add button of a scrolled bench as the bench', () => {
  expect(findDropTarget(geometry, 500, { x: 30, y: 570 }, true)).toEqual({ type: 'bench' });
});

it('treats the space after the last player as the bench', () => {
  expect(findDropTarget({ ...geometry, benchPlayerIds: [] }, 0, FIRST_ITEM, true)).toEqual({
    type: 'bench',
  });
});

it('finds no target on the toolbar', () => {
  expect(findDropTarget(geometry, 0, { x: 200, y: 620 }, true)).toBeNull();
});

describe('on open pitch space', () => {
  const point = { x: 30, y: 290 };

  it('finds the position on the field for a starter', () => {
    expect(findDropTarget(geometry, 0, point, true)).toEqual({
      type: 'pitch',
      position: { x: expect.closeTo(0, 1), y: expect.closeTo(0.6, 1) },
    });
  });

  it('finds no target for a substitute who is far from any slot', () => {
    expect(findDropTarget(geometry, 0, { x: 20, y: 490 }, false)).toBeNull();
  });
});
