import type { Cell, DriverError, Statement } from '../../../modules/database-driver/src';
import type { ForeignKey, Table } from '../sql/catalog/Catalog';
import { queryRecords } from '../sql/catalog/queryRecords';
import { formatInsertTarget } from '../sql/import/formatInsertTarget';
import type {
  DeferredConstraints,
  ImportDialect,
  ImportTarget,
  RowInserter,
  RowRejection,
} from '../sql/import/ImportDialect';
import type { NewColumnCategory } from '../sql/import/NewTable';
import { quoteTableName } from '../sql/quoteTableName';
import type { SqlDialect } from '../sql/SqlDialect';
import { runStatement, type SqlExecutor } from '../sql/SqlExecutor';

const REJECTION_CODES: Record<string, RowRejection['code']> = {
  UNIQUE: 'duplicate',
  'FOREIGN KEY': 'missingReference',
  'NOT NULL': 'required',
};
/** SQLITE_TOOBIG, SQLITE_CONSTRAINT and SQLITE_MISMATCH: the low byte of an extended result code. */
const ROW_RESULT_CODES = [18, 19, 20];
const TYPE_NAMES: Record<NewColumnCategory, string> = {
  text: 'TEXT',
  integer: 'INTEGER',
  decimal: 'NUMERIC',
  float: 'REAL',
  boolean: 'BOOLEAN',
  date: 'DATE',
  time: 'TIME',
  timestamp: 'DATETIME',
};
const TABLE_TRAITS_SQL = `SELECT sql LIKE '%conflict%' AS has_conflict_clause,
    sql LIKE '%deferred%' AND (SELECT foreign_keys FROM pragma_foreign_keys) AS has_deferred_key
  FROM main.sqlite_schema WHERE type = 'table' AND name = ?1`;

function readRowRejection({ engineCode = '', message }: DriverError, table: Table): RowRejection | null {
  if (!ROW_RESULT_CODES.includes(Number(engineCode) & 0xff)) return null;
  const [, constraint = '', columns] =
    /^(UNIQUE|FOREIGN KEY|NOT NULL) constraint failed(?:: (.+))?/.exec(message) ?? [];
  return {
    code: REJECTION_CODES[constraint] ?? 'rejected',
    columnName: columns?.replaceAll(`${table.name}.`, '') ?? null,
  };
}

function formatReferenceCheck(dialect: SqlDialect, foreignKey: ForeignKey): string {
  const values = foreignKey.columnNames.map((name) => `NEW.${dialect.quoteIdentifier(name)}`);
  const matches = foreignKey.referencedColumnNames.map(
    (name, index) => `${dialect.quoteIdentifier(name)} = ${values[index]}`,
  );
  const message = dialect.formatLiteral(`FOREIGN KEY constraint failed: ${foreignKey.columnNames.join(', ')}`);
  return `SELECT RAISE(ABORT, ${message}) WHERE ${values.map((value) => `${value} IS NOT NULL`).join(' AND ')}
    AND NOT EXISTS (SELECT 1 FROM ${quoteTableName(dialect, foreignKey.referencedTable)} WHERE ${matches.join(' AND ')});`;
}

/** SQLite cannot make a deferred foreign key immediate, so a temporary trigger checks each row. */
function createDeferredConstraints({ dialect, table, foreignKeys }: ImportTarget): DeferredConstraints {
  const checks = foreignKeys.map((foreignKey) => formatReferenceCheck(dialect, foreignKey));
  return {
    async hasViolation(executor) {
      const sql = "SELECT 1 FROM pragma_foreign_key_check(?1, 'main') LIMIT 1";
      return (await runStatement(executor, { sql, parameters: [table.name] })).rows.length > 0;
    },
    checkImmediatelyStatements: [
      {
        sql: `CREATE TEMP TRIGGER import_check AFTER INSERT ON ${quoteTableName(dialect, table)} BEGIN ${checks.join(' ')} END`,
      },
    ],
    restoreStatements: [{ sql: 'DROP TRIGGER temp.import_check' }],
  };
}

async function createInserter(executor: SqlExecutor, target: ImportTarget): Promise<RowInserter> {
  const { traits } = await queryRecords(executor, {
    traits: { sql: TABLE_TRAITS_SQL, parameters: [target.table.name] },
  });
  // A table's ON CONFLICT clause can drop the row, replace another or end the transaction. OR ABORT overrides it,
  // but also overrides the clauses inside the table's triggers, so other tables get a plain INSERT.
  const prefix = `INSERT${traits[0]?.getBoolean('has_conflict_clause') ? ' OR ABORT' : ''} INTO ${formatInsertTarget(target)}`;
  const placeholders = `(${target.columns.map(() => '?').join(',')})`;
  const hasDeferredKey = target.foreignKeys.length > 0 && traits[0]?.getBoolean('has_deferred_key');
  const buildBulkInsert = (rows: Cell[][]): Statement => ({
    sql: `${prefix} VALUES ${rows.map(() => placeholders).join(',')}`,
    parameters: rows.flat(),
  });

  return {
    batchLength: 200_000,
    buildBulkInsert,
    buildRowInsert: (row) => buildBulkInsert([row]),
    deferredConstraints: hasDeferredKey ? createDeferredConstraints(target) : null,
  };
}

export const sqliteImport: ImportDialect = {
  setupStatements: [],
  restoreStatements: [],
  createInserter,
  // A trigger's RAISE(FAIL) keeps the row, and its RAISE(ROLLBACK) ends the transaction.
  needsRowSavepoints: true,
  canContinueAfterError: false,
  readRowRejection,
  formatColumnType: ({ category }) => TYPE_NAMES[category],
  hasTimeZoneType: true,
  tableOptions: '',
  canRollBackCreateTable: true,
};
