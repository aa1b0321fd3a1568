import { getPitchStyle } from '../../../data/pitchStyles';
import { createProjection, unprojectPoint } from '../projection';

describe('createProjection', () => {
  it.each([
    [90, 110],
    [398, 520],
    [1000, 760],
  ])('keeps circles round on a flat %i × %i pitch', (width, height) => {
    const { projectPoint, aspectRatio } = createProjection(getPitchStyle('stripes'), width, height);
    const center = projectPoint(0.5, 0.5);

    const horizontalRadius = projectPoint(0.6, 0.5).x - center.x;
    const verticalRadius = projectPoint(0.5, 0.5 + 0.1 * aspectRatio).y - center.y;

    expect(verticalRadius).toBeCloseTo(horizontalRadius);
  });

  it('draws the far goal line shorter than the near one in perspective', () => {
    const { projectPoint } = createProjection(getPitchStyle('stadium'), 398, 520);
    const getLineLength = (y: number) => projectPoint(1, y).x - projectPoint(0, y).x;

    expect(getLineLength(0)).toBeLessThan(getLineLength(1));
  });
});

it.each(['stripes', 'stadium'])('inverts the projection of the %s style', (styleId) => {
  const point = createProjection(getPitchStyle(styleId), 360, 480).projectPoint(0.2, 0.7);
  const view = { width: 360, height: 480, hasPerspective: styleId === 'stadium' };

  expect(unprojectPoint(view, point)).toEqual({ x: expect.closeTo(0.2), y: expect.closeTo(0.7) });
});
