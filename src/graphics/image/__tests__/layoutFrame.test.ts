import fc from 'fast-check';

import { estimateTextWidth } from '../../text/estimateTextWidth';
import { CONTENT_WIDTH } from '../imageMetrics';
import { FRAME, layoutFrame } from '../layoutFrame';

const TEXTS = { title: 'TRANSFER PLAN', subtitle: 'January window', tag: '4-2-3-1' };

describe('layoutFrame', () => {
  it('fits any title of 40 characters between the badge and the tag', () => {
    const title = fc.string({
      unit: fc.constantFrom(...'WIAЖ最تก้ -'),
      minLength: 1,
      maxLength: 40,
      size: 'max',
    });
    const tagWidth = estimateTextWidth(TEXTS.tag, 'display', FRAME.tagFontSize);

    fc.assert(
      fc.property(
        title.filter((text) => text.trim() !== ''),
        (text) => {
          const layout = layoutFrame({ ...TEXTS, title: text });

          for (const line of layout.title.lines) {
            expect(estimateTextWidth(line, 'display', layout.title.fontSize)).toBeLessThan(
              CONTENT_WIDTH - layout.badgeSize - tagWidth,
            );
          }
        },
      ),
      { seed: 1 },
    );
  });

  it('wraps a long title between words', () => {
    const { title } = layoutFrame({ ...TEXTS, title: 'WOLVERHAMPTON WANDERERS WINTER WINDOW 27' });

    expect(title.lines).toEqual(['WOLVERHAMPTON WANDERERS', 'WINTER WINDOW 27']);
  });

  it('wraps a long title that has no spaces', () => {
    const { title } = layoutFrame({ ...TEXTS, title: '最'.repeat(40) });

    expect(title.lines).toEqual(['最'.repeat(20), '最'.repeat(20)]);
  });

  it.each(['title', 'subtitle'])('gives the space of a blank %s to the content', (name) => {
    expect(layoutFrame({ ...TEXTS, [name]: ' ' }).contentHeight).toBeGreaterThan(
      layoutFrame(TEXTS).contentHeight,
    );
  });
});
