import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementResult } from '../../../../modules/database-driver/src';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { EmptyState } from '../../../ui/EmptyState';
import { ResultGrid } from '../../data-grid/grid/ResultGrid';
import { ChartView } from '../chart/ChartView';

interface ResultSetViewProps {
  result: StatementResult;
  dialect: SqlDialect;
  isChart: boolean;
}

export function ResultSetView({ result, dialect, isChart }: ResultSetViewProps): ReactNode {
  const { t } = useTranslation(['editor', 'errors']);
  const columns = useMemo(
    () => result.columns.map((column) => ({ ...column, category: dialect.getTypeCategory(column.typeName) })),
    [result, dialect],
  );
  if (isChart) return <ChartView columns={columns} rows={result.rows} />;

  // A truncated result has no rows when its first row alone exceeds the byte limit.
  const message = t(result.isTruncated ? 'errors:rowTooLarge' : 'result.emptyMessage');
  const emptyState = <EmptyState icon={SearchX} title={t('result.emptyTitle')} message={message} />;
  return <ResultGrid columns={columns} rows={result.rows} emptyState={emptyState} />;
}
