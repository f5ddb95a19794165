import type { Cell } from '../../../../modules/database-driver/src';
import { getCellPreview, isNumberCell } from '../../../encoding/cells';
import type { TypeCategory } from '../../../engines/sql/catalog/Catalog';
import { isNumericCategory } from '../../../engines/sql/catalog/catalogLookup';

export const CHART_TYPES = ['bar', 'line', 'pie'] as const;

export interface ChartTable {
  columns: { name: string; category: TypeCategory }[];
  rows: Cell[][];
}

export interface ChartSpec {
  type: (typeof CHART_TYPES)[number];
  labelColumnIndex: number;
  valueColumnIndex: number;
}

export interface ChartPoint {
  label: string;
  value: number;
  /** The exact text of the cell, of which `value` is the nearest double. */
  valueText: string;
}

const IDENTIFIER_NAME_PATTERN = /(?:^|_)(?:id|ID)$|(?:^|[a-z])I[dD]$/;
const DATE_PATTERN = /^(\d{4})-(0[1-9]|1[0-2])(?:-(\d\d)(?:[ T](\d\d):(\d\d)(?::(\d\d))?.*)?)?$/;

function getText(cell: Cell | undefined): string {
  return cell === null || cell === undefined ? 'NULL' : getCellPreview(cell);
}

/** Hermes cannot parse the timestamp formats of the engines, so the fields are read here. */
function parseTime(label: string): number {
  const fields = DATE_PATTERN.exec(label)?.slice(1).filter(Boolean).map(Number) ?? [];
  const [year = NaN, month = 1, day = 1, ...time] = fields;
  return Date.UTC(year, month - 1, day, ...time);
}

export function listNumericColumnIndexes({ columns, rows }: ChartTable): number[] {
  return columns.flatMap(({ category }, index) => {
    const cells = rows.map((row) => row[index] ?? null).filter((cell) => cell !== null);
    // A SQLite expression has no declared type, but its cells keep their storage class.
    return cells.length > 0 && (isNumericCategory(category) || cells.every(isNumberCell)) ? [index] : [];
  });
}

/** Plots the last measure by the first text or date column. Returns null when no column is numeric. */
export function suggestChartSpec(table: ChartTable): ChartSpec | null {
  const numericIndexes = listNumericColumnIndexes(table);
  const measureIndexes = numericIndexes.filter(
    (index) => !IDENTIFIER_NAME_PATTERN.test(table.columns[index]?.name ?? ''),
  );
  const valueColumnIndex = measureIndexes.at(-1) ?? numericIndexes.at(-1);
  if (valueColumnIndex === undefined) return null;

  const otherIndexes = [...table.columns.keys()].filter((index) => index !== valueColumnIndex);
  const labelColumnIndex = otherIndexes.find((index) => !numericIndexes.includes(index)) ?? otherIndexes[0] ?? 0;
  const isTimeSeries =
    table.rows.length > 1 && table.rows.every((row) => DATE_PATTERN.test(getText(row[labelColumnIndex])));
  return { type: isTimeSeries ? 'line' : 'bar', labelColumnIndex, valueColumnIndex };
}

/** Leaves out the rows whose value is NULL or not a finite number. */
export function readChartPoints(rows: Cell[][], { labelColumnIndex, valueColumnIndex }: ChartSpec): ChartPoint[] {
  return rows.flatMap((row) => {
    const valueText = getText(row[valueColumnIndex]);
    const value = valueText.trim() === '' ? NaN : Number(valueText);
    return Number.isFinite(value) ? { label: getText(row[labelColumnIndex]), value, valueText } : [];
  });
}

/** Spaces points by their labels where all are dates or all are numbers, and otherwise evenly in row order. */
export function positionPoints(points: ChartPoint[]): (ChartPoint & { position: number })[] {
  const parsePosition = [parseTime, Number].find((parse) => points.every(({ label }) => Number.isFinite(parse(label))));
  return points
    .map((point, index) => ({ ...point, position: parsePosition?.(point.label) ?? index }))
    .sort((first, second) => first.position - second.position);
}

/** Sums the values of equal labels, and merges the smallest slices into one so that `maxSliceCount` remain. */
export function groupSlices(
  points: ChartPoint[],
  maxSliceCount: number,
  otherLabel: string,
): Pick<ChartPoint, 'label' | 'value'>[] {
  const totals = new Map<string, number>();
  for (const { label, value } of points) totals.set(label, (totals.get(label) ?? 0) + value);
  const slices = Array.from(totals, ([label, value]) => ({ label, value })).sort(
    (first, second) => second.value - first.value,
  );
  if (slices.length <= maxSliceCount) return slices;
  const otherValue = slices.slice(maxSliceCount - 1).reduce((total, slice) => total + slice.value, 0);
  return [...slices.slice(0, maxSliceCount - 1), { label: otherLabel, value: otherValue }];
}

/** The value axis always includes zero, so that lengths compare truthfully. */
export function getValueDomain(points: ChartPoint[]): [number, number] {
  return points.reduce<[number, number]>(
    ([min, max], { value }) => [Math.min(min, value), Math.max(max, value)],
    [0, 0],
  );
}
