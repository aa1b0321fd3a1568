import fc from 'fast-check';
import { fitNameLabel } from '../fitNameLabel';

const OPTIONS = { maxWidth: 60, fontSize: 12 };

describe('fitNameLabel', () => {
  it('keeps a short name within the reserved height', () => {
    expect(fitNameLabel({ ...OPTIONS, name: 'Saka' }).excessHeight).toBe(0);
  });

  it('wraps a long name rather than shrink it below 10 pt', () => {
    expect(fitNameLabel({ ...OPTIONS, name: 'Alexander-Arnold' })).toMatchObject({
      lines: ['Alexander-', 'Arnold'],
      nameFontSize: 10,
    });
  });

  it('never draws a name below 10 pt', () => {
    const optionsArbitrary = fc.record({
      name: fc.string({ unit: 'grapheme', maxLength: 40 }),
      maxWidth: fc.integer({ min: 30, max: 140 }),
      fontSize: fc.integer({ min: 9, max: 20 }),
    });

    fc.assert(
      fc.property(optionsArbitrary, (labelOptions) => {
        expect(fitNameLabel(labelOptions).nameFontSize).toBeGreaterThanOrEqual(10);
      }),
      { seed: 1 },
    );
  });
});
