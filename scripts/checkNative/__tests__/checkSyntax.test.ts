import { findSyntaxErrorLines } from '../checkSyntax';

describe.each([
  { language: 'swift', keyword: 'func' },
  { language: 'kotlin', keyword: 'fun' },
] as const)('findSyntaxErrorLines for $language', ({ language, keyword }) => {
  it('accepts valid source', () => {
    expect(findSyntaxErrorLines(language, `${keyword} run() {\n  print(1)\n}\n`)).toEqual([]);
  });

  it('reports the line of an unexpected token', () => {
    expect(findSyntaxErrorLines(language, `${keyword} run() {\n  print(1))\n}\n`)).toContain(2);
  });

  it('reports a missing closing brace', () => {
    expect(findSyntaxErrorLines(language, `${keyword} run() {\n  print(1)\n`)).not.toEqual([]);
  });
});
