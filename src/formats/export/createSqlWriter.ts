import type { Cell } from '../../../modules/database-driver/src';
import type { TypeCategory } from '../../engines/sql/catalog/Catalog';
import { isNumericCategory } from '../../engines/sql/catalog/catalogLookup';
import type { SqlDialect } from '../../engines/sql/SqlDialect';
import { isNumberText } from '../../engines/sql/values/decimals';
import { getUniqueNames } from '../columns/getUniqueNames';
import type { ExportLayout, RowWriter } from './RowWriter';

/** A number is unquoted, because MySQL stores a string in BIT as its bytes. Unquoted, `-0` would lose its sign. */
function formatValue(dialect: SqlDialect, cell: Cell, category: TypeCategory): string {
  const isNumericColumn = isNumericCategory(category) || category === 'boolean';
  const isNumber = isNumericColumn && typeof cell === 'string' && isNumberText(cell) && cell !== '-0';
  return isNumber ? cell : dialect.formatLiteral(cell);
}

/** Writes one INSERT a row. The table name has no schema, so that the script can restore into any. */
export function createSqlWriter({ name, columns, dialect }: ExportLayout): RowWriter {
  if (!dialect) throw new Error('dialect must not be null for the SQL format');
  const names = getUniqueNames(columns.map((column) => column.name)).map(dialect.quoteIdentifier);
  const storedColumns = columns.map((column, index) => ({ ...column, index })).filter((column) => !column.isGenerated);
  const nameList = storedColumns.map(({ index }) => names[index]).join(', ');
  const override = columns.some((column) => column.identity === 'always') ? ' OVERRIDING SYSTEM VALUE' : '';
  const prefix = `INSERT INTO ${dialect.quoteIdentifier(name)} (${nameList})${override} VALUES`;

  return {
    header: dialect.export?.scriptHeader ?? '',
    footer: dialect.export?.scriptFooter,
    formatRow(row) {
      const values = storedColumns.map(({ index, category }) => formatValue(dialect, row[index] ?? null, category));
      return `${prefix} (${values.join(', ')});\n`;
    },
  };
}
