import type { Statement } from '../../../modules/database-driver/src';
import type { Column, ForeignKey, Index, Table } from '../sql/catalog/Catalog';
import { groupBy } from '../sql/catalog/groupBy';
import { queryRecords, type ResultRecord } from '../sql/catalog/queryRecords';
import type { SqlDialect } from '../sql/SqlDialect';
import { buildMysqlCatalogStatements } from './buildMysqlCatalogStatements';
import { readMysqlColumn, type DefaultReader } from './mysqlColumns';
import { quoteMysqlIdentifier } from './mysqlQuoting';
import { unescapeExpression } from './unescapeExpression';

function readIndexes(keyRecords: ResultRecord[]): Index[] {
  return Array.from(
    groupBy(keyRecords, (record) => record.getText('INDEX_NAME')),
    ([name, records]) => ({
      name,
      keys: records.map((record) => ({
        text: record.findText('COLUMN_NAME') ?? unescapeExpression(record.getText('EXPRESSION')),
        isDescending: record.getText('COLLATION') === 'D',
      })),
      isUnique: !records[0].getBoolean('NON_UNIQUE'),
      isPrimary: name === 'PRIMARY',
      predicate: null,
    }),
  );
}

function getConstraintKey(record: ResultRecord): string {
  return JSON.stringify(['CONSTRAINT_SCHEMA', 'TABLE_NAME', 'CONSTRAINT_NAME'].map((name) => record.getText(name)));
}

function readForeignKeys(columnRecords: ResultRecord[], actionRecords: ResultRecord[]): ForeignKey[] {
  const actions = new Map(actionRecords.map((record) => [getConstraintKey(record), record]));
  return Array.from(groupBy(columnRecords, getConstraintKey), ([constraintKey, records]) => ({
    table: { schemaName: records[0].getText('CONSTRAINT_SCHEMA'), name: records[0].getText('TABLE_NAME') },
    columnNames: records.map((record) => record.getText('COLUMN_NAME')),
    referencedTable: {
      schemaName: records[0].getText('REFERENCED_TABLE_SCHEMA'),
      name: records[0].getText('REFERENCED_TABLE_NAME'),
    },
    referencedColumnNames: records.map((record) => record.getText('REFERENCED_COLUMN_NAME')),
    onUpdate: actions.get(constraintKey)?.getText('UPDATE_RULE') ?? null,
    onDelete: actions.get(constraintKey)?.getText('DELETE_RULE') ?? null,
  }));
}

interface CatalogVariant {
  readDefault: DefaultReader;
  /** MariaDB's JSON type is LONGTEXT with a `json_valid` check, which only this statement reveals. */
  buildJsonCheckStatement?: (schemaName: string | null) => Statement;
}

function applyJsonCheck(column: Column, checkRecords: ResultRecord[] = []): Column {
  const clause = `json_valid(${quoteMysqlIdentifier(column.name)})`;
  const isJson = checkRecords.some((record) => record.getText('CHECK_CLAUSE') === clause);
  return isJson ? { ...column, shortTypeName: 'json', category: 'json' } : column;
}

export function createMysqlCatalogLoader({
  readDefault,
  buildJsonCheckStatement,
}: CatalogVariant): SqlDialect['loadCatalog'] {
  return async (executor, requestedSchemaName) => {
    const records = await queryRecords(executor, {
      ...buildMysqlCatalogStatements(requestedSchemaName),
      jsonChecks: buildJsonCheckStatement?.(requestedSchemaName),
    });
    const databaseName = records.session[0]?.findText('DATABASE_NAME') ?? null;
    const schemaName = requestedSchemaName ?? databaseName ?? '';
    const columnsByTable = groupBy(records.columns, (record) => record.getText('TABLE_NAME'));
    const indexKeysByTable = groupBy(records.indexKeys, (record) => record.getText('TABLE_NAME'));
    const jsonChecksByTable = groupBy(records.jsonChecks, (record) => record.getText('TABLE_NAME'));

    const tables = records.tables.map((record): Table => {
      const name = record.getText('TABLE_NAME');
      const isView = record.getText('TABLE_TYPE').endsWith('VIEW');
      const columns = (columnsByTable.get(name) ?? []).map((column) =>
        applyJsonCheck(readMysqlColumn(column, readDefault), jsonChecksByTable.get(name)),
      );
      const indexes = readIndexes(indexKeysByTable.get(name) ?? []);
      const keyNames = indexes.find((index) => index.isPrimary)?.keys.map((key) => key.text) ?? [];
      return {
        schemaName,
        name,
        kind: isView ? 'view' : 'table',
        columns,
        // The key of a system-versioned MariaDB table includes the hidden column row_end.
        primaryKey: keyNames.filter((keyName) => columns.some((column) => column.name === keyName)),
        rowIdExpressions: [],
        indexes,
        estimatedRowCount: isView ? null : record.findNumber('TABLE_ROWS'),
        isRowCountExact: false,
        canRollBack: isView || record.getBoolean('HAS_TRANSACTIONS'),
      };
    });

    return {
      databaseName,
      databaseNames: records.databases.map((record) => record.getText('SCHEMA_NAME')),
      schemaName,
      // Another database is a second schema only while a foreign key has led to it.
      schemaNames: [...new Set([databaseName ?? '', schemaName])].filter((name) => name !== ''),
      defaultSchemaName: databaseName,
      tables,
      foreignKeys: readForeignKeys(records.foreignKeyColumns, records.actions),
    };
  };
}
