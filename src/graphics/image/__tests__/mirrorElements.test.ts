import { buildPlayers, buildSquad } from '../../../../test/builders';
import { findPitch, layoutImage } from '../../../../test/imageLayout';
import { applyImagePrefs } from '../../../../test/scenes/exportSquads';
import { getCanvas } from '../imageMetrics';
import { mirrorElements } from '../mirrorElements';

describe('mirrorElements', () => {
  const squad = applyImagePrefs(buildSquad({ starters: buildPlayers(11) }), { showSubs: false });
  const elements = layoutImage({ squad, language: 'ar' });
  const { width } = getCanvas('post');

  it('moves the badge to the right', () => {
    const badge = mirrorElements(elements, width).find(({ type }) => type === 'badge');

    expect(badge.rect.x).toBeGreaterThan(width / 2);
  });

  it('keeps the positions on the pitch', () => {
    expect(findPitch(mirrorElements(elements, width)).children).toEqual(
      findPitch(elements).children,
    );
  });
});
