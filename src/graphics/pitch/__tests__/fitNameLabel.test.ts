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
});
