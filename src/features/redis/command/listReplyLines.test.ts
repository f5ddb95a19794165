import { getReplyRow, listReplyLines } from './listReplyLines';

test('a nested reply keeps the position and the type of each item', () => {
  const { lines } = listReplyLines(['1', [{ integer: '1' }, null], []], 10);

  expect(lines.map(getReplyRow)).toEqual([
    ['1', 'string', '1'],
    ['2', 'array', null],
    ['2.1', 'integer', '1'],
    ['2.2', 'nil', null],
    ['3', 'array', null],
  ]);
});

test.each([
  [2, true],
  [3, false],
])('with a limit of %i, isTruncated of three items is %s', (maxLineCount, expected) => {
  const { lines, isTruncated } = listReplyLines(['a', 'b', 'c'], maxLineCount);

  expect([lines.length, isTruncated]).toEqual([maxLineCount, expected]);
});
