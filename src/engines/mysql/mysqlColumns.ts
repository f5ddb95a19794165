import type { Column, ColumnType } from '../sql/catalog/Catalog';
import { isNumericCategory } from '../sql/catalog/catalogLookup';
import type { ResultRecord } from '../sql/catalog/queryRecords';
import { quoteText } from '../sql/quoteText';
import { readMysqlType } from './mysqlTypes';
import { unescapeExpression } from './unescapeExpression';

/** Returns the default of a row of information_schema.COLUMNS as an SQL expression. */
export type DefaultReader = (record: ResultRecord, type: ColumnType) => string | null;

/** MySQL reports a constant default without quotes, and marks an expression in EXTRA. */
export const readMysqlDefault: DefaultReader = (record, { category }) => {
  const text = record.findText('COLUMN_DEFAULT');
  if (text === null) return null;
  const isExpression =
    record.getText('EXTRA').includes('DEFAULT_GENERATED') ||
    (category === 'timestamp' && text.startsWith('CURRENT_TIMESTAMP'));
  if (isExpression) return unescapeExpression(text);
  const isUnquotedLiteral = isNumericCategory(category) || category === 'boolean' || category === 'binary';
  return isUnquotedLiteral ? text : quoteText(text, "'");
};

/** MariaDB reports every default as an expression, so SQL NULL is the unquoted word. */
export const readMariadbDefault: DefaultReader = (record) => {
  const text = record.findText('COLUMN_DEFAULT');
  return text === 'NULL' ? null : text;
};

export function readMysqlColumn(record: ResultRecord, readDefault: DefaultReader): Column {
  const type = readMysqlType(record);
  const extra = record.getText('EXTRA');
  return {
    ...type,
    name: record.getText('COLUMN_NAME'),
    isNullable: record.getText('IS_NULLABLE') === 'YES',
    defaultExpression: readDefault(record, type),
    identity: extra.includes('auto_increment') ? 'byDefault' : null,
    isGenerated: /(VIRTUAL|STORED) GENERATED/.test(extra),
  };
}
