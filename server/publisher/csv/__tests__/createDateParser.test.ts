import { createDateParser } from '../createDateParser';

function parseInColumn(cell: string, otherCells: string[] = []) {
  return createDateParser([cell, ...otherCells])(cell);
}

it.each([
  '1998-12-29',
  '1998/12/29',
  '19981229',
  '1998-12-29 00:00:00',
  '1998-12-29T00:00:00.000Z',
  '29.12.1998',
  '12/29/1998',
  '12/29/1998 12:00:00 AM',
  '29-Dec-1998',
  '29th December 1998',
  'Dec 29, 1998',
])('reads %s', (cell) => {
  expect(parseInColumn(cell)).toBe('1998-12-29');
});

it.each(['2003-02-29', '2003-13-01', '12/29/98', '36158', '29 Foo 1998', '1998-12-28T21:00:00Z'])(
  'rejects %s',
  (cell) => {
    expect(() => parseInColumn(cell)).toThrow('must be a valid date');
  },
);

it('reads a date whose day equals its month', () => {
  expect(parseInColumn('07/07/2000')).toBe('2000-07-07');
});

it('names both interpretations of an ambiguous date', () => {
  expect(() => parseInColumn('01/02/2003')).toThrow('write 2003-02-01 or 2003-01-02');
});

it.each([
  ['day first', '29/12/1998', '2003-02-01'],
  ['month first', '12/29/1998', '2003-01-02'],
])('reads a column that is only valid %s', (_order, otherCell, expectedDate) => {
  expect(parseInColumn('01/02/2003', [otherCell])).toBe(expectedDate);
});

it.each([
  ['both orders', ['29/12/1998', '12/29/1998']],
  ['several formats', ['29/12/1998', '1998-12-29']],
])('rejects an ambiguous date in a column with %s', (_description, otherCells) => {
  expect(() => parseInColumn('01/02/2003', otherCells)).toThrow('is ambiguous');
});
