import fc from 'fast-check';

import { buildSquad } from '../../../../test/builders';
import { getLineTexts } from '../../../../test/imageLayout';
import { getCanvas } from '../imageMetrics';
import { layoutFrame, type FrameContent } from '../layoutFrame';
import { getSpansWidth } from '../spans';

function layoutPostFrame(overrides: Partial<FrameContent> = {}) {
  const content = {
    badge: buildSquad().badge,
    title: 'TRANSFER PLAN',
    subtitle: 'January window',
    tag: '4-2-3-1',
    verdict: null,
    wordmark: 'SQUADSHEET',
  };
  return layoutFrame({ ...content, ...overrides }, getCanvas('post'));
}

describe('layoutFrame', () => {
  it('fits any title of 40 characters between the badge and the tag', () => {
    const titleArbitrary = fc.string({
      unit: fc.constantFrom(...'WIAЖ最تก้ -'),
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });

    fc.assert(
      fc.property(titleArbitrary, (title) => {
        const lines = layoutPostFrame({ title }).elements.filter(
          (element) => element.type === 'line',
        );

        for (const { spans, rect } of lines) {
          expect(getSpansWidth(spans)).toBeLessThan(rect.width + 0.01);
        }
      }),
      { seed: 1 },
    );
  });

  it('wraps a long title between words', () => {
    const { elements } = layoutPostFrame({ title: 'WOLVERHAMPTON WANDERERS WINTER WINDOW 27' });

    expect(getLineTexts(elements).slice(0, 2)).toEqual([
      'WOLVERHAMPTON WANDERERS',
      'WINTER WINDOW 27',
    ]);
  });

  it('wraps a long title that has no spaces', () => {
    const { elements } = layoutPostFrame({ title: '最'.repeat(40) });

    expect(getLineTexts(elements).slice(0, 2)).toEqual(['最'.repeat(20), '最'.repeat(20)]);
  });

  it.each([
    ['HẠ LONG', 'HA LONG'],
    ['BEŞİKTAŞ', 'BESIKTAS'],
  ])('gives %s a taller line than %s', (markedTitle, plainTitle) => {
    const getTitleHeight = (title: string) => layoutPostFrame({ title }).elements[1].rect.height;

    expect(getTitleHeight(markedTitle)).toBeGreaterThan(getTitleHeight(plainTitle));
  });

  it.each(['title', 'subtitle'])('gives the space of a blank %s to the content', (name) => {
    expect(layoutPostFrame({ [name]: ' ' }).contentArea.height).toBeGreaterThan(
      layoutPostFrame().contentArea.height,
    );
  });
});
