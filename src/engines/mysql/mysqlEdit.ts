import type { EditDialect } from '../sql/edit/EditDialect';

/** Warnings that mean that the stored value differs from the given one. Strict mode turns most into errors. */
const DATA_LOSS_WARNING_CODES = new Set([
  '1048', // ER_BAD_NULL_ERROR
  '1263', // ER_WARN_NULL_TO_NOTNULL
  '1264', // ER_WARN_DATA_OUT_OF_RANGE
  '1265', // WARN_DATA_TRUNCATED
  '1292', // ER_TRUNCATED_WRONG_VALUE
  '1299', // ER_WARN_INVALID_TIMESTAMP
  '1364', // ER_NO_DEFAULT_FOR_FIELD
  '1366', // ER_TRUNCATED_WRONG_VALUE_FOR_FIELD
  '1406', // ER_DATA_TOO_LONG
]);

export const mysqlEdit: EditDialect = {
  beginSql: 'START TRANSACTION',
  rowLockClause: 'FOR UPDATE',
  defaultValuesClause: '() VALUES ()',
  warningCheck: {
    sql: 'SHOW WARNINGS',
    findDataLoss: (warnings) =>
      warnings.find((warning) => DATA_LOSS_WARNING_CODES.has(warning.getText('Code')))?.getText('Message') ?? null,
  },
};
