import type { Cell, DriverError, Statement } from '../../../modules/database-driver/src';
import type { Column, Table } from '../sql/catalog/Catalog';
import { formatInsertTarget } from '../sql/import/formatInsertTarget';
import type { ImportDialect, ImportTarget, RowInserter, RowRejection } from '../sql/import/ImportDialect';
import type { NewColumnCategory } from '../sql/import/NewTable';

const REJECTION_CODES: Record<string, RowRejection['code']> = {
  '1048': 'required', // ER_BAD_NULL_ERROR
  '1062': 'duplicate', // ER_DUP_ENTRY
  '1118': 'rejected', // ER_TOO_BIG_ROWSIZE
  '1153': 'rowTooLarge', // ER_NET_PACKET_TOO_LARGE, which the driver reports without sending the statement
  '1216': 'missingReference', // ER_NO_REFERENCED_ROW
  '1263': 'required', // ER_WARN_NULL_TO_NOTNULL
  '1264': 'rejected', // ER_WARN_DATA_OUT_OF_RANGE
  '1265': 'rejected', // WARN_DATA_TRUNCATED
  '1292': 'rejected', // ER_TRUNCATED_WRONG_VALUE
  '1364': 'required', // ER_NO_DEFAULT_FOR_FIELD
  '1365': 'rejected', // ER_DIVISION_BY_ZERO
  '1366': 'rejected', // ER_TRUNCATED_WRONG_VALUE_FOR_FIELD
  '1406': 'rejected', // ER_DATA_TOO_LONG
  '1416': 'rejected', // ER_CANT_CREATE_GEOMETRY_OBJECT
  '1452': 'missingReference', // ER_NO_REFERENCED_ROW_2
  '1526': 'rejected', // ER_NO_PARTITION_FOR_GIVEN_VALUE
  '1644': 'rejected', // ER_SIGNAL_EXCEPTION
  '1690': 'rejected', // ER_DATA_OUT_OF_RANGE
  '3140': 'rejected', // ER_INVALID_JSON_TEXT
  '3819': 'rejected', // ER_CHECK_CONSTRAINT_VIOLATED
  '4025': 'rejected', // ER_CONSTRAINT_FAILED on MariaDB
};
const TYPE_NAMES: Record<Exclude<NewColumnCategory, 'decimal'>, string> = {
  text: 'LONGTEXT',
  integer: 'BIGINT',
  float: 'DOUBLE',
  boolean: 'BOOLEAN',
  date: 'DATE',
  time: 'TIME(6)',
  timestamp: 'DATETIME(6)',
};
const TIMESTAMP_WITH_OFFSET = /^([\d-]+[ T][\d:.]+)(?:Z|([+-]\d\d:\d\d))$/;

function findColumnName(message: string, table: Table): string | null {
  const index = table.indexes.find(({ name }) =>
    [name, `${table.name}.${name}`].some((keyName) => message.endsWith(`for key '${keyName}'`)),
  );
  if (index) return index.keys.map((key) => key.text).join(', ');
  const [, columnName] =
    /FOREIGN KEY \((.+?)\) REFERENCES/.exec(message) ?? /(?:column|field) '(.+?)'/i.exec(message) ?? [];
  return columnName?.replaceAll('`', '') ?? null;
}

function readRowRejection({ engineCode = '', message }: DriverError, table: Table): RowRejection | null {
  const code = REJECTION_CODES[engineCode];
  return code ? { code, columnName: findColumnName(message, table) } : null;
}

function isTimestampColumn(column: Column): boolean {
  return column.shortTypeName === 'timestamp';
}

/** A TIMESTAMP is read in the session's time zone, and MariaDB accepts no offset in a literal. */
function formatInstant(text: string): string | null {
  const [, localTime, offset = '+00:00'] = TIMESTAMP_WITH_OFFSET.exec(text) ?? [];
  if (!localTime) return null;
  return `CONVERT_TZ('${localTime}' - INTERVAL '${offset}' HOUR_MINUTE, '+00:00', @@session.time_zone)`;
}

function createInserter(target: ImportTarget): RowInserter {
  const { dialect, columns } = target;
  const insertTarget = formatInsertTarget(target);

  function formatCell(column: Column, cell: Cell): string {
    const instant = typeof cell === 'string' && isTimestampColumn(column) ? formatInstant(cell) : null;
    return instant ?? dialect.values.formatValue(column, cell, dialect.formatLiteral);
  }
  function formatRow(row: Cell[]): string {
    return `(${columns.map((column, index) => formatCell(column, row[index] ?? null)).join(',')})`;
  }
  const buildBulkInsert = (rows: Cell[][]): Statement => ({
    sql: `INSERT INTO ${insertTarget} VALUES ${rows.map(formatRow).join(',')}`,
  });

  return {
    batchLength: 2_000_000,
    buildBulkInsert,
    buildRowInsert: (row) => buildBulkInsert([row]),
    deferredConstraints: null,
  };
}

export const mysqlImport: ImportDialect = {
  // Strict mode refuses a value that the server would otherwise alter, and an id of 0 stays 0. Without autocommit,
  // the INSERTs that were sent before a deadlock rolled the transaction back cannot commit on their own.
  setupStatements: [
    { sql: 'SET @import_sql_mode = @@sql_mode, @import_autocommit = @@autocommit' },
    { sql: "SET sql_mode = CONCAT_WS(',', 'STRICT_ALL_TABLES,NO_AUTO_VALUE_ON_ZERO', @@sql_mode), autocommit = 0" },
  ],
  restoreStatements: [
    {
      sql: 'SET sql_mode = COALESCE(@import_sql_mode, @@sql_mode), autocommit = (COALESCE(@import_autocommit, @@autocommit) = 1)',
    },
  ],
  convertsUtcOffset: isTimestampColumn,
  createInserter: async (_executor, target) => createInserter(target),
  needsRowSavepoints: false,
  canContinueAfterError: true,
  readRowRejection,
  formatColumnType: ({ category, scale }) =>
    category === 'decimal' ? `DECIMAL(65,${Math.min(scale, 30)})` : TYPE_NAMES[category],
  hasTimeZoneType: false,
  tableOptions: ' ENGINE = InnoDB CHARACTER SET utf8mb4',
  canRollBackCreateTable: false,
};
