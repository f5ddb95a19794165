import { parseJsonObject } from '../../../engines/mongodb/json/parseJsonObject';
import { type FieldLine, listFieldLines } from './listFieldLines';
import { tabulateDocuments } from './tabulateDocuments';

function describeLine(line: FieldLine): string {
  return line.kind === 'more' ? `${line.hiddenCount} more` : line.path.join('/');
}

function listCells(...texts: string[]): unknown[] {
  const { columns, rows } = tabulateDocuments(texts.map(parseJsonObject));
  return rows.map(({ cells }) => columns.map((_, index) => cells[index]));
}

test('a card counts the fields and elements that it does not show', () => {
  const document = parseJsonObject('{"a": [1, 2, 3], "b": {"c": 1}, "d": 1}');

  expect(listFieldLines(document, { '["a"]': 1 }, 2).map(describeLine)).toEqual(['a', 'a/0', '2 more', 'b', '1 more']);
});

test('the grid tells a missing field from null', () => {
  expect(listCells('{"a": null}', '{"b": "x"}')).toEqual([
    [null, undefined],
    [undefined, 'x'],
  ]);
});

test('the grid quotes a string in a column of mixed types', () => {
  expect(listCells('{"a": "true"}', '{"a": true}')).toEqual([['"true"'], ['true']]);
});
