import type { Cell } from '../../../../modules/database-driver/src';
import type { TypeCategory } from '../../../engines/sql/catalog/Catalog';
import { groupSlices, positionPoints, readChartPoints, suggestChartSpec } from './chartData';

function suggestSpec(categories: Record<string, TypeCategory>, rows: Cell[][]) {
  return suggestChartSpec({
    columns: Object.entries(categories).map(([name, category]) => ({ name, category })),
    rows,
  });
}

function readPoints(...rows: Cell[][]) {
  return readChartPoints(rows, { type: 'bar', labelColumnIndex: 0, valueColumnIndex: 1 });
}

test('plots a measure, not a key, by the text column', () => {
  const spec = suggestSpec({ id: 'integer', name: 'text', paid: 'decimal', ownerId: 'integer' }, [
    ['1', 'a', '2', '3'],
  ]);

  expect(spec).toEqual({ type: 'bar', labelColumnIndex: 1, valueColumnIndex: 2 });
});

test('suggests a line for untyped SQLite columns of months and numbers', () => {
  const rows = ['2026-01', '2026-02'].map((month) => [month, { integer: '4' }]);

  expect(suggestSpec({ month: 'other', total: 'other' }, rows)?.type).toBe('line');
});

test('suggests no chart when the only digits are text', () => {
  expect(suggestSpec({ postal_code: 'text' }, [['00420']])).toBeNull();
});

test('leaves out NULL and NaN instead of plotting them as zero', () => {
  expect(readPoints(['a', null], ['b', 'NaN'], ['c', '7.50'])).toEqual([{ label: 'c', value: 7.5, valueText: '7.50' }]);
});

test('orders and spaces a line by time', () => {
  const points = readPoints(['1970-01-01 00:00:04+00', '1'], ['1970-01-01 00:00:01+00', '1'], ['1970-01-01', '1']);

  expect(positionPoints(points).map((point) => point.position)).toEqual([0, 1000, 4000]);
});

test('merges equal labels and the smallest slices of a pie', () => {
  const points = readPoints(['a', '1'], ['b', '3'], ['c', '2'], ['b', '4']);

  expect(groupSlices(points, 2, 'Other')).toEqual([
    { label: 'b', value: 7 },
    { label: 'Other', value: 3 },
  ]);
});
