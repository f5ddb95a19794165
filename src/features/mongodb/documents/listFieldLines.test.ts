import { parseJsonObject } from '../../../engines/mongodb/json/parseJsonObject';
import { type FieldLine, listFieldLines } from './listFieldLines';

function describeLine(line: FieldLine): string {
  return line.kind === 'more' ? `${line.hiddenCount} more` : line.path.join('/');
}

test('a card counts the fields and elements that it does not show', () => {
  const document = parseJsonObject('{"a": [1, 2, 3], "b": {"c": 1}, "d": 1}');

  expect(listFieldLines(document, { '["a"]': 1 }, 2).map(describeLine)).toEqual(['a', 'a/0', '2 more', 'b', '1 more']);
});
