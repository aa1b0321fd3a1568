import { wrapName } from '../wrapName';

it.each([
  ['Saka', ['Saka']],
  ['Alexander-Arnold', ['Alexander-', 'Arnold']],
  ['ファン・ダイク', ['ファン・', 'ダイク']],
  ['レヴァンドフスキ', ['レヴァンド', 'フスキ']],
])('wraps %s as %j', (name, expectedLines) => {
  expect(wrapName(name, 13, 70)).toEqual(expectedLines);
});
