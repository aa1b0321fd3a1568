import { joinDetails, joinDetailsInDirection } from '../details';

it('omits absent details', () => {
  expect(joinDetails(['Arsenal', null, false, undefined, '', 24])).toBe('Arsenal · 24');
});

it('keeps the number 0', () => {
  expect(joinDetails(['GK', 0])).toBe('GK · 0');
});

describe('joinDetailsInDirection', () => {
  it('starts a right-to-left line with a mark and isolates each detail', () => {
    expect(joinDetailsInDirection(['9 Osimhen', false, 'القائد'], 'rtl')).toBe(
      '\u200f\u20689 Osimhen\u2069 · \u2068القائد\u2069',
    );
  });

  it('adds no control character to a left-to-right line', () => {
    expect(joinDetailsInDirection(['GK', 30], 'ltr')).toBe('GK · 30');
  });

  it('returns empty text when there is no detail', () => {
    expect(joinDetailsInDirection([null], 'rtl')).toBe('');
  });
});
