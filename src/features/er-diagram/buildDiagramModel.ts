import type { Catalog, ForeignKey, Table, TableName } from '../../engines/sql/catalog/Catalog';
import { groupBy } from '../../engines/sql/catalog/groupBy';
import type { DiagramModel, Entity, EntityColumn, Relationship } from './Diagram';

/** Beyond this many columns, a box shows only those that belong to a key. */
const MAX_COLUMN_COUNT = 12;

/** The part that one table has in a foreign key. */
interface KeyUsage {
  table: TableName;
  columnNames: string[];
  isReferencing: boolean;
}

export function getEntityId(table: TableName): string {
  return JSON.stringify([table.schemaName, table.name]);
}

function getKeyKind(columnName: string, primaryKey: string[], usages: KeyUsage[]): EntityColumn['key'] {
  if (primaryKey.includes(columnName)) return 'primary';
  return usages.some((usage) => usage.isReferencing && usage.columnNames.includes(columnName)) ? 'foreign' : null;
}

function createEntity(table: Table, usages: KeyUsage[]): Entity {
  const keyNames = new Set([...table.primaryKey, ...usages.flatMap((usage) => usage.columnNames)]);
  const columns = table.columns
    .filter((column, index) => index < MAX_COLUMN_COUNT || keyNames.has(column.name))
    .map(({ name, shortTypeName }) => ({
      name,
      typeName: shortTypeName,
      key: getKeyKind(name, table.primaryKey, usages),
    }));
  return {
    id: getEntityId(table),
    table: { schemaName: table.schemaName, name: table.name },
    title: table.name,
    columns,
    hiddenColumnCount: table.columns.length - columns.length,
  };
}

/** Of a table that is not in the catalog, only the columns that foreign keys name are known. */
function createExternalEntity(usages: [KeyUsage, ...KeyUsage[]]): Entity {
  const { table } = usages[0];
  const columnNames = new Set(usages.flatMap((usage) => usage.columnNames));
  return {
    id: getEntityId(table),
    table,
    title: `${table.schemaName}.${table.name}`,
    columns: Array.from(columnNames, (name) => ({ name, typeName: '', key: getKeyKind(name, [], usages) })),
    hiddenColumnCount: 0,
  };
}

function areColumnsUnique(table: Table, columnNames: string[]): boolean {
  const uniqueKeys = table.indexes
    .filter((index) => index.isUnique && index.predicate === null)
    .map((index) => index.keys.map((key) => key.text));
  return [table.primaryKey, ...uniqueKeys].some(
    (key) => key.length > 0 && key.every((name) => columnNames.includes(name)),
  );
}

function createRelationship(foreignKey: ForeignKey, childTable: Table | undefined): Relationship {
  const { columnNames, referencedColumnNames } = foreignKey;
  const isRequired = childTable?.columns.every((column) => !column.isNullable || !columnNames.includes(column.name));
  return {
    parent: {
      entityId: getEntityId(foreignKey.referencedTable),
      columnName: referencedColumnNames[0] ?? '',
      cardinality: isRequired ? 'one' : 'zeroOrOne',
    },
    child: {
      entityId: getEntityId(foreignKey.table),
      columnName: columnNames[0] ?? '',
      cardinality: childTable && areColumnsUnique(childTable, columnNames) ? 'zeroOrOne' : 'many',
    },
  };
}

export function buildDiagramModel({ tables, foreignKeys }: Pick<Catalog, 'tables' | 'foreignKeys'>): DiagramModel {
  const tablesById = new Map(
    tables.filter((table) => table.kind === 'table').map((table) => [getEntityId(table), table]),
  );
  const usagesById = groupBy<KeyUsage, string>(
    foreignKeys.flatMap((foreignKey) => [
      { table: foreignKey.table, columnNames: foreignKey.columnNames, isReferencing: true },
      { table: foreignKey.referencedTable, columnNames: foreignKey.referencedColumnNames, isReferencing: false },
    ]),
    (usage) => getEntityId(usage.table),
  );
  return {
    entities: [
      ...Array.from(tablesById, ([id, table]) => createEntity(table, usagesById.get(id) ?? [])),
      ...[...usagesById].filter(([id]) => !tablesById.has(id)).map(([, usages]) => createExternalEntity(usages)),
    ],
    relationships: foreignKeys.map((key) => createRelationship(key, tablesById.get(getEntityId(key.table)))),
  };
}

export function isRelationshipOf({ parent, child }: Relationship, entityId: string | null): boolean {
  return parent.entityId === entityId || child.entityId === entityId;
}

/** Keeps one entity, the entities that share a foreign key with it, and the relationships among them. */
export function selectNeighborhood({ entities, relationships }: DiagramModel, entityId: string): DiagramModel {
  const ownRelationships = relationships.filter((relationship) => isRelationshipOf(relationship, entityId));
  const ids = new Set([
    entityId,
    ...ownRelationships.flatMap(({ parent, child }) => [parent.entityId, child.entityId]),
  ]);
  return {
    entities: entities.filter((entity) => ids.has(entity.id)),
    relationships: relationships.filter(({ parent, child }) => ids.has(parent.entityId) && ids.has(child.entityId)),
  };
}
