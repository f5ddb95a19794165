import type { Statement } from '../../../modules/database-driver/src';
import type { Catalog, Column, ForeignKey, Index, Table } from '../sql/catalog/Catalog';
import { groupBy } from '../sql/catalog/groupBy';
import { queryRecords, readRecords, type ResultRecord } from '../sql/catalog/queryRecords';
import { quoteStandardIdentifier } from '../sql/quoteText';
import type { SqlExecutor } from '../sql/SqlExecutor';
import { parseIndexSql } from './parseIndexSql';
import { parseSqliteType } from './sqliteTypes';

const SCHEMA_NAME = 'main';
const ROW_ID_NAMES = ['rowid', '_rowid_', 'oid'];
/** SQLite keeps no row statistics. A table is counted up to this size and estimated from its rowids beyond it. */
const MAX_COUNTED_ROWS = 100_000;

const OBJECTS_SQL = `SELECT name, type, wr AS is_without_rowid FROM pragma_table_list
  WHERE schema = 'main' AND name NOT GLOB 'sqlite_*' ORDER BY name COLLATE NOCASE`;
const COLUMNS_SQL = `SELECT * FROM pragma_table_xinfo(?1, 'main') WHERE hidden <> 1`;
const FOREIGN_KEY_COLUMNS_SQL = `SELECT * FROM pragma_foreign_key_list(?1, 'main') ORDER BY id DESC, seq`;
/** `sqlite_schema` has no index, so it is scanned only for an expression or a predicate, which no pragma reports. */
const INDEX_KEYS_SQL = `SELECT i.name, i."unique", i.origin, k.name AS column_name, k."desc",
    CASE WHEN i.partial OR k.name IS NULL
      THEN (SELECT sql FROM main.sqlite_schema WHERE type = 'index' AND name = i.name) END AS sql
  FROM pragma_index_list(?1, 'main') i JOIN pragma_index_xinfo(i.name, 'main') k
  WHERE k.key ORDER BY i.origin <> 'pk', i.name, k.seqno`;

interface TableRecords {
  object: ResultRecord;
  columns: ResultRecord[];
  indexKeys: ResultRecord[];
  foreignKeyColumns: ResultRecord[];
  boundedRowCount: number | null;
  rowIdSpan: number | null;
}

function buildTableStatements(tableName: string): Statement[] {
  const table = `main.${quoteStandardIdentifier(tableName)}`;
  return [
    ...[COLUMNS_SQL, INDEX_KEYS_SQL, FOREIGN_KEY_COLUMNS_SQL].map((sql) => ({ sql, parameters: [tableName] })),
    { sql: `SELECT count(*) AS row_count FROM (SELECT 1 FROM ${table} LIMIT ${MAX_COUNTED_ROWS})` },
    // A row takes at least 6 bytes, so a larger span means sparse rowids, which say nothing about the count.
    {
      sql: `SELECT (SELECT max(_rowid_) FROM ${table}) - (SELECT min(_rowid_) FROM ${table}) + 1 AS row_count
        FROM pragma_page_count, pragma_page_size WHERE row_count <= page_count * page_size / 6`,
    },
  ];
}

/** A view of a dropped table or a virtual table of a missing module fails its statements, and is listed empty. */
async function queryTableRecords(executor: SqlExecutor, object: ResultRecord): Promise<TableRecords> {
  const statements = buildTableStatements(object.getText('name'));
  const isView = object.getText('type') === 'view';
  const { results, errors } = await executor.query(isView ? statements.slice(0, 1) : statements);
  const [columns = [], indexKeys = [], foreignKeyColumns = [], counts, spans] = results.map(readRecords);
  if (errors[0] && object.getText('type') === 'table' && !counts) throw errors[0];
  return {
    object,
    columns,
    indexKeys,
    foreignKeyColumns,
    boundedRowCount: counts?.[0]?.findNumber('row_count') ?? null,
    rowIdSpan: spans?.[0]?.findNumber('row_count') ?? null,
  };
}

function readIndexes(keyRecords: ResultRecord[]): Index[] {
  return Array.from(
    groupBy(keyRecords, (record) => record.getText('name')),
    ([name, records]) => {
      const sql = records.map((record) => record.findText('sql')).find((text) => text !== null);
      const { keyTexts, predicate } = parseIndexSql(sql ?? '');
      const keys = records.map((record, keyIndex) => ({
        text: record.findText('column_name') ?? keyTexts[keyIndex] ?? '',
        isDescending: record.getBoolean('desc'),
      }));
      const isPrimary = records[0].getText('origin') === 'pk';
      return { name, keys, isUnique: records[0].getBoolean('unique'), isPrimary, predicate };
    },
  );
}

function readColumn(record: ResultRecord, isRowIdAlias: boolean): Column {
  const defaultExpression = record.findText('dflt_value');
  return {
    ...parseSqliteType(record.getText('type')),
    name: record.getText('name'),
    isNullable: !record.getBoolean('notnull') && !isRowIdAlias,
    defaultExpression: defaultExpression?.toUpperCase() === 'NULL' ? null : defaultExpression,
    identity: isRowIdAlias ? 'byDefault' : null,
    isGenerated: record.getText('hidden') !== '0',
  };
}

function readTable({ object, columns, indexKeys, boundedRowCount, rowIdSpan }: TableRecords): Table {
  const isView = object.getText('type') === 'view';
  const indexes = readIndexes(indexKeys);
  const keyColumns = columns
    .filter((record) => record.getText('pk') !== '0')
    .sort((first, second) => Number(first.getText('pk')) - Number(second.getText('pk')));
  // Every primary key has an index, except an INTEGER PRIMARY KEY, which is the rowid.
  const rowIdAlias = indexes.some((index) => index.isPrimary) ? undefined : keyColumns[0];
  const columnNames = columns.map((record) => record.getText('name').toLowerCase());
  const rowIdNames = isView || object.getBoolean('is_without_rowid') ? [] : ROW_ID_NAMES;
  const isRowCountExact = boundedRowCount !== null && boundedRowCount < MAX_COUNTED_ROWS;
  return {
    schemaName: SCHEMA_NAME,
    name: object.getText('name'),
    kind: isView ? 'view' : 'table',
    columns: columns.map((record) => readColumn(record, record === rowIdAlias)),
    primaryKey: keyColumns.map((record) => record.getText('name')),
    rowIdExpressions: rowIdNames.filter((name) => !columnNames.includes(name)).slice(0, 1),
    indexes,
    estimatedRowCount: isRowCountExact ? boundedRowCount : rowIdSpan,
    isRowCountExact,
    canRollBack: true,
  };
}

function findColumn(table: Table | undefined, name: string): Column | undefined {
  return table?.columns.find((column) => column.name.toLowerCase() === name.toLowerCase());
}

/** A REFERENCES clause is reported as it was typed: in any letter case, and without columns for the primary key. */
function readForeignKeys(
  { object, foreignKeyColumns }: TableRecords,
  tablesByLowercaseName: Map<string, Table>,
): ForeignKey[] {
  return Array.from(groupBy(foreignKeyColumns, (record) => record.getText('id')).values(), (records) => {
    const referencedTable = tablesByLowercaseName.get(records[0].getText('table').toLowerCase());
    return {
      table: { schemaName: SCHEMA_NAME, name: object.getText('name') },
      columnNames: records.map((record) => record.getText('from')),
      referencedTable: { schemaName: SCHEMA_NAME, name: referencedTable?.name ?? records[0].getText('table') },
      referencedColumnNames: records.map((record, keyIndex) => {
        const name = record.findText('to') ?? referencedTable?.primaryKey[keyIndex] ?? '';
        return findColumn(referencedTable, name)?.name ?? name;
      }),
      onUpdate: records[0].getText('on_update'),
      onDelete: records[0].getText('on_delete'),
    };
  });
}

/** Sends a batch for each table, so that one unreadable object cannot fail the rest. A file has no round trips. */
export async function loadSqliteCatalog(executor: SqlExecutor): Promise<Catalog> {
  const { objects } = await queryRecords(executor, { objects: { sql: OBJECTS_SQL } });
  const tableRecords = await Promise.all(objects.map((object) => queryTableRecords(executor, object)));
  const tables = tableRecords.map(readTable);
  const tablesByLowercaseName = new Map(tables.map((table) => [table.name.toLowerCase(), table]));
  return {
    databaseName: null,
    databaseNames: [],
    schemaName: SCHEMA_NAME,
    schemaNames: [SCHEMA_NAME],
    defaultSchemaName: SCHEMA_NAME,
    tables,
    foreignKeys: tableRecords.flatMap((records) => readForeignKeys(records, tablesByLowercaseName)),
  };
}
