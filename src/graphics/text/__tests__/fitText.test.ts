import fc from 'fast-check';
import { estimateTextWidth } from '../estimateTextWidth';
import { fitFontSize, fitTextLines } from '../fitText';

const BACK_FIVE_LABEL = {
  font: 'heading',
  maxWidth: 52,
  maxFontSize: 11,
  minFontSize: 10,
} as const;

describe('estimateTextWidth', () => {
  it('measures an accented letter like its base letter', () => {
    expect(estimateTextWidth('Gündoğan', 'heading', 20)).toBe(
      estimateTextWidth('Gundogan', 'heading', 20),
    );
  });

  it.each(['三笘薫', '손흥민'])('allows at least one em for each character of %s', (text) => {
    expect(estimateTextWidth(text, 'heading', 20)).toBeGreaterThanOrEqual(60);
  });
});

describe('fitFontSize', () => {
  it('returns a size at which the text fits', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (text) => {
        const fontSize = fitFontSize({ text, font: 'display', maxWidth: 600, maxFontSize: 90 });
        expect(estimateTextWidth(text, 'display', fontSize)).toBeLessThan(600.001);
      }),
      { seed: 1 },
    );
  });

  it('stops at minFontSize', () => {
    expect(fitFontSize({ ...BACK_FIVE_LABEL, text: 'Alexander-Arnold' })).toBe(10);
  });
});

describe('fitTextLines', () => {
  it('leaves a short name at full size', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'Saka' })).toEqual({
      lines: ['Saka'],
      fontSize: 11,
    });
  });

  it('wraps a long name after its hyphen', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'Alexander-Arnold' }).lines).toEqual([
      'Alexander-',
      'Arnold',
    ]);
  });

  it('wraps at the space that balances the lines', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'Jan van der Heijden' }).lines).toEqual([
      'Jan van',
      'der Heijden',
    ]);
  });

  it.each([
    ['Mamardashvili', ['Mamar-', 'dashvili']],
    ['Van Wermeskerken', ['Van Wer-', 'meskerken']],
    ['Κουρμπέλης', ['Κουρμ-', 'πέλης']],
  ])('hyphenates %s, which has a word wider than maxWidth', (text, expectedLines) => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text }).lines).toEqual(expectedLines);
  });

  it('wraps a katakana name after its middle dot', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'キム・テヒョン' }).lines).toEqual([
      'キム・',
      'テヒョン',
    ]);
  });

  it('breaks a katakana word without a hyphen', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'ペトコヴィッチ' }).lines).toEqual([
      'ペトコ',
      'ヴィッチ',
    ]);
  });

  it('truncates a name at minFontSize when canWrap is false', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'Papastathopoulos', canWrap: false })).toEqual({
      lines: ['Papastatho…'],
      fontSize: 10,
    });
  });

  it('truncates only the line that is too wide, when no hyphenation fits', () => {
    expect(fitTextLines({ ...BACK_FIVE_LABEL, text: 'Sokratis Papastathopoulos' }).lines).toEqual([
      'Sokratis',
      'Papastatho…',
    ]);
  });

  it('fits every line in maxWidth', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (text) => {
        const { lines, fontSize } = fitTextLines({ ...BACK_FIVE_LABEL, text });
        const widths = lines.map((line) => estimateTextWidth(line, 'heading', fontSize));
        expect(Math.max(...widths)).toBeLessThan(52.001);
      }),
      { seed: 1 },
    );
  });
});
