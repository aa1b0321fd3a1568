import { joinDetails } from '../details';

it('omits absent details', () => {
  expect(joinDetails(['Arsenal', null, false, undefined, '', 24])).toBe('Arsenal · 24');
});

it('keeps the number 0', () => {
  expect(joinDetails(['GK', 0])).toBe('GK · 0');
});
