import { type ReactNode, useMemo } from 'react';
import type { StatementResult } from '../../../../modules/database-driver/src';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { ResultGrid } from '../../data-grid/grid/ResultGrid';
import { ChartView } from '../chart/ChartView';

interface ResultSetViewProps {
  result: StatementResult;
  dialect: SqlDialect;
  isChart: boolean;
}

export function ResultSetView({ result, dialect, isChart }: ResultSetViewProps): ReactNode {
  const columns = useMemo(
    () => result.columns.map((column) => ({ ...column, category: dialect.getTypeCategory(column.typeName) })),
    [result, dialect],
  );
  return isChart ? (
    <ChartView columns={columns} rows={result.rows} />
  ) : (
    <ResultGrid columns={columns} rows={result.rows} />
  );
}
