import { parseInteger } from '../digits';

it.each([' 19 ', '١٩', '۱۹', '๑๙', '１９'])('parses "%s" as 19', (text) => {
  expect(parseInteger(text)).toBe(19);
});

it.each(['', '-1', '1.5', '1e3', '0x10', '9'.repeat(20)])('rejects "%s"', (text) => {
  expect(parseInteger(text)).toBeNull();
});
