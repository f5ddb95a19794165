import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import { EmptyState } from '../../../ui/EmptyState';
import { ResultGrid } from '../../data-grid/grid/ResultGrid';
import { ChartView } from '../chart/ChartView';
import type { ScriptResult } from './SqlOutput';

interface ResultSetViewProps {
  result: ScriptResult;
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

  // A truncated result has no rows when its first row exceeds the byte limit or what is left of the run's budget.
  const truncatedMessage = t(result.isOverBudget ? 'result.overBudgetMessage' : 'errors:rowTooLarge');
  const message = result.isTruncated ? truncatedMessage : t('result.emptyMessage');
  const title = t(result.isTruncated ? 'result.truncated' : 'result.emptyTitle');
  const emptyState = <EmptyState icon={SearchX} title={title} message={message} />;
  return <ResultGrid columns={columns} rows={result.rows} emptyState={emptyState} />;
}
