import { fitNameLabel } from '../fitNameLabel';

const OPTIONS = {
  name: 'Saka',
  detail: 'RW · 25',
  hasDetailLine: false,
  maxWidth: 190,
  fontSize: 28,
  minFontSize: 26,
};

describe('fitNameLabel', () => {
  it('puts the detail beside a short name when the layout has no detail line', () => {
    expect(fitNameLabel(OPTIONS)).toMatchObject({ isDetailInline: true, excessHeight: 0 });
  });

  it('puts the detail below the name when the layout has a detail line', () => {
    expect(fitNameLabel({ ...OPTIONS, hasDetailLine: true })).toMatchObject({
      isDetailInline: false,
      excessHeight: 0,
    });
  });

  it('moves the detail below a long name rather than shrink the name past minFontSize', () => {
    const label = fitNameLabel({ ...OPTIONS, name: 'Lewandowski' });

    expect(label).toMatchObject({ isDetailInline: false, nameFontSize: 28 });
  });
});
