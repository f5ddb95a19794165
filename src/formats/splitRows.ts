/** Takes a few milliseconds to format without a JIT, and is far below every engine's limit on parameters. */
const GROUP_CELL_COUNT = 2000;

export function splitList<Item>(items: readonly Item[], groupLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupLength) }, (_, index) =>
    items.slice(index * groupLength, (index + 1) * groupLength),
  );
}

/** Splits rows into groups that are small enough to process in one step. */
export function splitRows<Row>(rows: readonly Row[], columnCount: number): Row[][] {
  return splitList(rows, Math.ceil(GROUP_CELL_COUNT / Math.max(1, columnCount)));
}
