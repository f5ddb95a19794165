import type { Catalog, Column, ColumnType, ForeignKey, Table, TableKind } from '../sql/catalog/Catalog';
import { groupBy } from '../sql/catalog/groupBy';
import { queryRecords, type ResultRecord } from '../sql/catalog/queryRecords';
import type { SqlExecutor } from '../sql/SqlExecutor';
import {
  COLUMNS_SQL,
  FOREIGN_KEYS_SQL,
  INDEX_KEYS_SQL,
  NAMES_SQL,
  TABLES_SQL,
  TYPES_SQL,
} from './postgresqlCatalogSql';
import { readPostgresqlType } from './postgresqlTypes';

const VIEW_KINDS: Record<string, TableKind> = { v: 'view', m: 'materializedView' };
const IDENTITY_KINDS: Record<string, Column['identity']> = { a: 'always', d: 'byDefault' };
const REFERENTIAL_ACTIONS: Record<string, string> = {
  a: 'NO ACTION',
  r: 'RESTRICT',
  c: 'CASCADE',
  n: 'SET NULL',
  d: 'SET DEFAULT',
};

/** The server prints a constant default with a cast that the column's type implies: `'new'::text`. */
const CAST_LITERAL_PATTERN = /^('(?:[^']|'')*')::[\w ."[\]]+$/;

function createColumnReader(typeRecords: ResultRecord[]): (record: ResultRecord) => Column {
  const typeRecordsByKey = new Map(typeRecords.map((typeRecord) => [typeRecord.getText('type_key'), typeRecord]));
  const typesByKey = new Map<string, ColumnType>();

  function getTypeRecord(typeKey: string): ResultRecord {
    const typeRecord = typeRecordsByKey.get(typeKey);
    if (!typeRecord) throw new Error(`type ${typeKey} changed while the catalog was loading`);
    return typeRecord;
  }

  function getType(typeKey: string): ColumnType {
    const type = typesByKey.get(typeKey) ?? readPostgresqlType(getTypeRecord(typeKey), getType);
    typesByKey.set(typeKey, type);
    return type;
  }

  return (record) => {
    const typeKey = record.getText('type_key');
    const typeRecord = getTypeRecord(typeKey);
    const defaultExpression = record.findText('default_expression') ?? typeRecord.findText('default_expression');
    const serialIdentity = defaultExpression?.startsWith('nextval(') ? 'byDefault' : null;
    return {
      ...getType(typeKey),
      name: record.getText('name'),
      isNullable: !record.getBoolean('is_not_null') && !typeRecord.getBoolean('is_not_null'),
      defaultExpression: defaultExpression?.replace(CAST_LITERAL_PATTERN, '$1') ?? null,
      identity: IDENTITY_KINDS[record.getText('identity_kind')] ?? serialIdentity,
      isGenerated: record.getBoolean('is_generated'),
    };
  };
}

function readIndexes(keyRecords: ResultRecord[]): Table['indexes'] {
  return Array.from(
    groupBy(keyRecords, (record) => record.getText('name')),
    ([name, records]) => ({
      name,
      keys: records.map((record) => ({
        text: record.getText('key_text'),
        isDescending: record.getBoolean('is_descending'),
      })),
      isUnique: records[0].getBoolean('is_unique'),
      isPrimary: records[0].getBoolean('is_primary'),
      predicate: records[0].findText('predicate'),
    }),
  );
}

function readRowIdExpressions(record: ResultRecord): string[] {
  if (['v', 'f'].includes(record.getText('kind'))) return [];
  return record.getBoolean('has_children') ? ['tableoid', 'ctid'] : ['ctid'];
}

function readForeignKey(record: ResultRecord): ForeignKey {
  return {
    table: { schemaName: record.getText('schema_name'), name: record.getText('table_name') },
    columnNames: record.getList('column_names'),
    referencedTable: {
      schemaName: record.getText('referenced_schema_name'),
      name: record.getText('referenced_table_name'),
    },
    referencedColumnNames: record.getList('referenced_column_names'),
    onUpdate: REFERENTIAL_ACTIONS[record.getText('update_action')] ?? null,
    onDelete: REFERENTIAL_ACTIONS[record.getText('delete_action')] ?? null,
  };
}

export async function loadPostgresqlCatalog(
  executor: SqlExecutor,
  requestedSchemaName: string | null,
): Promise<Catalog> {
  const parameters = [requestedSchemaName];
  const records = await queryRecords(executor, {
    names: { sql: NAMES_SQL, parameters },
    tables: { sql: TABLES_SQL, parameters },
    columns: { sql: COLUMNS_SQL, parameters },
    types: { sql: TYPES_SQL, parameters },
    indexKeys: { sql: INDEX_KEYS_SQL, parameters },
    foreignKeys: { sql: FOREIGN_KEYS_SQL, parameters },
  });
  const [names] = records.names;
  const schemaName = names?.findText('schema_name') ?? requestedSchemaName ?? '';
  const readColumn = createColumnReader(records.types);
  const columnsByTable = groupBy(records.columns, (record) => record.getText('table_oid'));
  const indexKeysByTable = groupBy(records.indexKeys, (record) => record.getText('table_oid'));

  const tables = records.tables.map((record): Table => {
    const tableOid = record.getText('table_oid');
    const indexes = readIndexes(indexKeysByTable.get(tableOid) ?? []);
    return {
      schemaName,
      name: record.getText('name'),
      kind: VIEW_KINDS[record.getText('kind')] ?? 'table',
      columns: columnsByTable.get(tableOid)?.map(readColumn) ?? [],
      primaryKey: indexes.find((index) => index.isPrimary)?.keys.map((key) => key.text) ?? [],
      rowIdExpressions: readRowIdExpressions(record),
      indexes,
      estimatedRowCount: record.findNumber('row_count'),
      isRowCountExact: false,
      canRollBack: true,
    };
  });

  return {
    databaseName: names?.findText('database_name') ?? null,
    databaseNames: names?.getList('database_names') ?? [],
    schemaName,
    schemaNames: names?.getList('schema_names') ?? [],
    defaultSchemaName: names?.findText('default_schema_name') ?? null,
    tables,
    foreignKeys: records.foreignKeys.map(readForeignKey),
  };
}
