import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { getChangedRowCount, hasResultSet, type ScriptResult } from './SqlOutput';

/** Returns a function that describes a result, as in `38 rows · 412 ms`. */
export function useResultSummary(): (result: ScriptResult) => string {
  const { t } = useTranslation('editor');
  const { formatDuration } = useFormatters();

  function describeEffect(result: ScriptResult): string {
    const changedRowCount = getChangedRowCount(result);
    if (changedRowCount !== null) return t('result.rowsChanged', { count: changedRowCount });
    if (hasResultSet(result)) return t('result.rows', { count: result.rows.length });
    return result.commandTag ?? t('result.done');
  }

  function describeDuration({ durationMs, batchSize }: ScriptResult): string {
    const duration = formatDuration(durationMs).replace(' ', '\u00a0');
    return batchSize > 1 ? t('result.batchDuration', { duration, batchSize }) : duration;
  }

  return (result) => `${describeEffect(result)} · ${describeDuration(result)}`;
}
