import type { Cell, Statement } from '../../../modules/database-driver/src';
import type { SqlDialect } from './SqlDialect';

/** Returns the SQL that stands for `cell`: a placeholder or a literal. */
export type BindValue = (cell: Cell) => string;

/** SQL text with values. `buildStatement` makes it executable; `template(dialect.formatLiteral)` makes it readable. */
export type SqlTemplate = (bind: BindValue) => string;

export function buildStatement(dialect: SqlDialect, template: SqlTemplate): Statement {
  const { formatPlaceholder } = dialect;
  if (!formatPlaceholder) return { sql: template(dialect.formatLiteral) };

  const parameters: Cell[] = [];
  const sql = template((cell) => {
    parameters.push(cell);
    return formatPlaceholder(parameters.length);
  });
  return { sql, parameters };
}
