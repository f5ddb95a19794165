import { parseJsonObject } from '../../../engines/mongodb/json/parseJsonObject';
import { tabulateDocuments } from './tabulateDocuments';

function listCells(...texts: string[]): unknown[] {
  const { columns, rows } = tabulateDocuments(texts.map(parseJsonObject));
  return rows.map(({ cells }) => columns.map((_, index) => cells[index]));
}

test('the grid tells a missing field from null', () => {
  expect(listCells('{"a": null}', '{"b": "x"}')).toEqual([
    [null, undefined],
    [undefined, 'x'],
  ]);
});

test('the grid quotes a string in a column of mixed types', () => {
  expect(listCells('{"a": "true"}', '{"a": true}')).toEqual([['"true"'], ['true']]);
});
