import { isReadOnlyCommandText } from './isReadOnlyCommand';

test.each([
  ['{"find":"a","filter":{"drop":"$out"}}', true],
  ['{"find":"a","1":1}', true],
  ['{"explain":{"find":"a"}}', true],
  ['{"drop":"a","find":"a"}', false],
  ['{"findAndModify":"a"}', false],
  ['{"unknownCommand":1}', false],
  ['{"explain":{"delete":"a"}}', false],
  ['{"aggregate":"a","pipeline":[{"$facet":{"x":[{"$merge":"b"}]}}]}', false],
  ['{"aggregate":"a","pipeline":[],"pipeline":[{"$out":"b"}]}', false],
])('%s is a read: %s', (text, isRead) => {
  expect(isReadOnlyCommandText(text)).toBe(isRead);
});
