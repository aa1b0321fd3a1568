import { collapseWhitespace, preventLineBreaks, validateRequiredText } from '../text';

it.each(['\u200B', '\u200B \u200D', '\u200F', '\u2060\uFEFF', '\u3164', '\u2800', '\uFE0F'])(
  'rejects the invisible text %j as empty',
  (text) => {
    expect(validateRequiredText(text, 40)).toBe('required');
  },
);

it.each(['👨\u200D👩\u200D👧', 'علی\u200Cرضا', '❤\uFE0F'])(
  'keeps the joiners inside %s',
  (text) => {
    expect(collapseWhitespace(text)).toBe(text);
  },
);

it('joins every word with a no-break space', () => {
  expect(preventLineBreaks('30 Sept 2026')).toBe('30\u00a0Sept\u00a02026');
});
