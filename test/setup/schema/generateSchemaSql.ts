const HUB_TABLE_COUNT = 5;

/**
 * Returns CREATE TABLE statements with the shape of a large real schema: half of the foreign keys go to a few hub
 * tables, and the others to a table that was created shortly before.
 */
export function generateSchemaSql(tableCount: number, foreignKeyCount: number): string[] {
  const columnLists = Array.from({ length: tableCount }, (_, tableIndex) => [
    'id integer PRIMARY KEY',
    ...Array.from({ length: tableIndex % 5 }, (_, index) => `attribute_${index} text`),
  ]);
  for (let keyIndex = 0; keyIndex < foreignKeyCount; keyIndex++) {
    const childIndex = 1 + Math.floor((keyIndex * (tableCount - 1)) / foreignKeyCount);
    const nearbyIndex = Math.max(0, childIndex - 1 - ((keyIndex * 7919) % 41));
    const parentIndex = keyIndex % 2 === 0 ? keyIndex % Math.min(childIndex, HUB_TABLE_COUNT) : nearbyIndex;
    columnLists[childIndex]?.push(`reference_${keyIndex} integer REFERENCES table_${parentIndex} (id)`);
  }
  return columnLists.map((columns, tableIndex) => `CREATE TABLE table_${tableIndex} (${columns.join(', ')})`);
}
