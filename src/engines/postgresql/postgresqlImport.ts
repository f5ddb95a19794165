import type { Cell, DriverError, Statement } from '../../../modules/database-driver/src';
import { convertBase64ToHex } from '../../encoding/bytes';
import { getCellText, isBytesCell } from '../../encoding/cells';
import { buildStatement } from '../sql/buildStatement';
import { formatInsertTarget } from '../sql/import/formatInsertTarget';
import type {
  DeferredConstraints,
  ImportDialect,
  ImportTarget,
  RowInserter,
  RowRejection,
} from '../sql/import/ImportDialect';
import type { NewColumnCategory } from '../sql/import/NewTable';

const COPY_ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
const COPY_SPECIAL_CHARACTER = /[\\\t\n\r]/;
const REJECTION_CODES: Record<string, RowRejection['code']> = {
  '23502': 'required',
  '23503': 'missingReference',
  '23505': 'duplicate',
};
/** The SQLSTATEs of a data exception, a constraint violation, an oversized index entry and a trigger's RAISE. */
const ROW_ERROR_STATE = /^(22|23|54000|P0)/;
const TYPE_NAMES: Record<NewColumnCategory, string> = {
  text: 'text',
  integer: 'bigint',
  decimal: 'numeric',
  float: 'double precision',
  boolean: 'boolean',
  date: 'date',
  time: 'time',
  timestamp: 'timestamp',
};
const CHECK_CONSTRAINTS: Statement = { sql: 'SET CONSTRAINTS ALL IMMEDIATE' };

function formatCopyField(cell: Cell): string {
  if (typeof cell === 'string' && !COPY_SPECIAL_CHARACTER.test(cell)) return cell;
  if (cell === null) return '\\N';
  if (isBytesCell(cell)) return `\\\\x${convertBase64ToHex(cell.bytes)}`;
  return getCellText(cell).replace(
    new RegExp(COPY_SPECIAL_CHARACTER, 'g'),
    (character) => COPY_ESCAPES[character] ?? character,
  );
}

function readRowRejection({ engineCode = '', message, detail = '' }: DriverError): RowRejection | null {
  if (!ROW_ERROR_STATE.test(engineCode)) return null;
  const [, columnName] = /^\S+ \((.+?)\)=\(/.exec(detail) ?? /column "(.+?)"/.exec(message) ?? [];
  return { code: REJECTION_CODES[engineCode] ?? 'rejected', columnName: columnName?.replaceAll('"', '') ?? null };
}

const deferredConstraints: DeferredConstraints = {
  async hasViolation(executor) {
    const [error] = (await executor.query([CHECK_CONSTRAINTS])).errors;
    if (error && !readRowRejection(error)) throw error;
    return error !== undefined;
  },
  checkImmediatelyStatements: [CHECK_CONSTRAINTS],
  restoreStatements: [],
};

function createInserter(target: ImportTarget): RowInserter {
  const insertTarget = formatInsertTarget(target);
  return {
    batchLength: 4_000_000,
    buildBulkInsert: (rows) => ({
      sql: `COPY ${insertTarget} FROM STDIN`,
      copyData: rows.map((row) => `${row.map(formatCopyField).join('\t')}\n`).join(''),
    }),
    buildRowInsert: (row) =>
      buildStatement(target.dialect, (bind) => {
        // The other engines number a row whose identity column is NULL.
        const values = row.map((cell, index) =>
          cell === null && target.columns[index]?.identity ? 'DEFAULT' : bind(cell),
        );
        return `INSERT INTO ${insertTarget} OVERRIDING SYSTEM VALUE VALUES (${values.join(', ')})`;
      }),
    deferredConstraints,
  };
}

export const postgresqlImport: ImportDialect = {
  setupStatements: [],
  restoreStatements: [],
  createInserter: async (_executor, target) => createInserter(target),
  needsRowSavepoints: true,
  canContinueAfterError: true,
  readRowRejection,
  formatColumnType: ({ category, hasTimeZone }) =>
    category === 'timestamp' && hasTimeZone ? 'timestamptz' : TYPE_NAMES[category],
  hasTimeZoneType: true,
  tableOptions: '',
  canRollBackCreateTable: true,
};
