import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SqlDialect } from '../../../engines/sql/SqlDialect';
import type { ClassifiedStatement } from '../../../engines/sql/syntax/classifyStatement';
import { useFormatters } from '../../../i18n/useFormatters';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useExportSheet } from '../../export/useExportSheet';
import { PlanView } from '../plan/PlanView';
import { ResultBar } from '../run/ResultBar';
import { canAnalyze, canExplain, type ExplainMode } from './explainStatement';
import { ResultSetView } from './ResultSetView';
import type { ScriptResult, StatementPlan } from './SqlOutput';
import { useResultSummary } from './useResultSummary';

type ViewName = 'rows' | 'chart' | 'plan';

interface StatementViewProps {
  statement: ClassifiedStatement;
  /** Undefined when the statement was only explained. */
  result: ScriptResult | undefined;
  plan: StatementPlan | undefined;
  dialect: SqlDialect;
  onLoadPlan(mode: ExplainMode): void;
}

/** The rows, chart and plan of one statement. */
export function StatementView({ statement, result, plan, dialect, onLoadPlan }: StatementViewProps): ReactNode {
  const { t } = useTranslation('editor');
  const { formatDecimal, formatDuration } = useFormatters();
  const summarizeResult = useResultSummary();
  const [viewName, setViewName] = useState<ViewName>(plan ? 'plan' : 'rows');
  const { openExport, exportSheet } = useExportSheet('result', dialect);
  const visibleResult = viewName === 'plan' ? undefined : result;

  function summarizePlan(): string {
    if (plan?.totalTimeMs !== undefined) return t('plan.totalTime', { time: formatDuration(plan.totalTimeMs) });
    return plan?.totalCost === undefined ? '' : t('plan.totalCost', { cost: formatDecimal(plan.totalCost) });
  }

  return (
    <>
      <ResultBar
        summary={visibleResult ? summarizeResult(visibleResult) : summarizePlan()}
        isTruncated={visibleResult?.isTruncated}
        onExport={visibleResult && (() => openExport({ result }))}
      >
        <SegmentedControl<ViewName>
          shouldFitContent
          label={t('result.view')}
          value={viewName}
          options={[
            { value: 'rows', label: t('result.rowsView'), isDisabled: !result },
            { value: 'chart', label: t('chart.view'), isDisabled: !result },
            { value: 'plan', label: t('plan.view'), isDisabled: !canExplain(statement) },
          ]}
          onChange={(name) => (name === 'plan' && !plan ? onLoadPlan('explain') : setViewName(name))}
        />
      </ResultBar>
      {visibleResult && <ResultSetView result={visibleResult} dialect={dialect} isChart={viewName === 'chart'} />}
      {viewName === 'plan' && plan && (
        <PlanView
          plan={plan}
          syntax={dialect.syntax}
          onAnalyze={canAnalyze(statement, dialect) ? () => onLoadPlan('analyze') : undefined}
        />
      )}
      {exportSheet}
    </>
  );
}
